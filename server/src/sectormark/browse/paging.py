"""Keyset paging: a page costs the same at any depth, and arrivals do not shift it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sectormark.browse.schemas import ListQuery, SortDirection
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.models import Photo
from sectormark.records.models import StoredRecord
from sectormark.schemas import Instant, constrain_text

RowT = TypeVar("RowT", bound=StoredRecord | Photo)
SortColumn = InstrumentedAttribute[Any]

# A cursor is the sort value and the id of a row. Clients can edit it, so it is validated.
CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(tuple[Instant, UUID]),
    str: TypeAdapter(tuple[Annotated[str, constrain_text(200)], UUID]),
    float: TypeAdapter(tuple[FiniteFloat, UUID]),
}


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    rows: list[RowT]
    previous_cursor: str | None
    next_cursor: str | None


def encode_cursor(row: StoredRecord | Photo, sort_column: SortColumn) -> str:
    return urlsafe_b64encode(to_json([getattr(row, sort_column.key), row.id])).decode()


def decode_cursor(cursor: str, sort_column: SortColumn) -> tuple[Any, UUID]:
    adapter = CURSOR_ADAPTERS[sort_column.type.python_type]
    try:
        sort_value, row_id = adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The cursor is not one of this sort.") from error
    return sort_value, row_id


async def load_page(
    session: AsyncSession, statement: Select[RowT], sort_column: SortColumn, query: ListQuery
) -> RowPage[RowT]:
    if query.after and query.before:
        raise ApiError(ErrorCode.INVALID_REQUEST, "after and before exclude each other.")
    cursor = query.after or query.before
    is_backward = bool(query.before)
    reads_descending = (query.direction is SortDirection.DESCENDING) != is_backward
    # The id orders rows with one sort value, such as those of one batch.
    columns = (sort_column, sort_column.class_.id)

    page_statement = statement.order_by(
        *(column.desc() if reads_descending else column.asc() for column in columns)
    )
    if cursor:
        sort_value, row_id = decode_cursor(cursor, sort_column)
        position = tuple_(*columns)
        boundary = tuple_(literal(sort_value, sort_column.type), literal(row_id))
        page_statement = page_statement.where(
            position < boundary if reads_descending else position > boundary
        )
    candidates = (await session.scalars(page_statement.limit(query.limit + 1))).all()
    has_more = len(candidates) > query.limit

    if is_backward and not has_more:
        # The start of the list: return a full first page rather than the remainder.
        first_page_query = query.model_copy(update={"before": None})
        return await load_page(session, statement, sort_column, first_page_query)

    rows = list(candidates[: query.limit])
    if is_backward:
        rows.reverse()
    return RowPage(
        rows=rows,
        previous_cursor=encode_cursor(rows[0], sort_column) if rows and cursor else None,
        next_cursor=encode_cursor(rows[-1], sort_column) if has_more else None,
    )
