"""Reads an incident's records in pages, for exports of any size in constant memory."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Row,
    SQLColumnExpression,
    Text,
    cast,
    func,
    select,
    tuple_,
    type_coerce,
)
from sqlalchemy.types import NullType

from sectormark.database import AUTOCOMMIT, SessionFactory
from sectormark.photos.models import Photo
from sectormark.records.models import Annotation, Form, StoredRecord
from sectormark.records.payloads import AnnotationStatus
from sectormark.teams.models import Incident
from sectormark.users.models import User

PAGE_SIZE = 500
# The output of `format_instant`. PostgreSQL writes it while the worker formats the previous page.
INSTANT_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

Page = Sequence[Row[*tuple[Any, ...]]]


@dataclass(frozen=True)
class ExportSource:
    session_factory: SessionFactory
    incident: Incident
    includes_sensitive: bool

    @property
    def form_answers(self) -> ColumnElement[dict[str, Any]]:
        """The only way an export reads answers, so restricted ones never leave the database."""
        if self.includes_sensitive:
            return func.coalesce(Form.restricted_values, Form.shared_values).label("answers")
        return Form.shared_values.label("answers")

    async def read_pages(
        self,
        model: type[StoredRecord],
        columns: Sequence[SQLColumnExpression[Any]],
        *conditions: ColumnElement[bool],
        page_size: int = PAGE_SIZE,
    ) -> AsyncIterator[Page]:
        """Yield `columns` with each record's id, arrival, flags, author and status, oldest first.

        Each page uses a connection only briefly, so a slow download holds none.
        """
        latest_status = (
            select(cast(Annotation.status, Text))
            .where(Annotation.target_record_id == model.id, Annotation.team_id == model.team_id)
            .order_by(Annotation.received_at.desc(), Annotation.created_at.desc())
            .limit(1)
            .scalar_subquery()
        )
        author_name = select(User.display_name).where(User.id == model.author_id).scalar_subquery()
        received_at_text = func.to_char(func.timezone("UTC", model.received_at), INSTANT_PATTERN)
        first_query = (
            select(
                model.id,
                model.received_at,
                received_at_text.label("received_at_text"),
                # asyncpg already returns a list, which the ARRAY type would copy for each row.
                type_coerce(model.flags, NullType).label("flags"),
                author_name.label("author_name"),
                func.coalesce(latest_status, AnnotationStatus.ACTIVE.value).label("status"),
                *columns,
            )
            .where(model.incident_id == self.incident.id, *conditions)
            .order_by(model.received_at, model.id)
            .limit(page_size)
        )
        page = await self.fetch_page(first_query)
        while len(page) == page_size:
            last_key = (page[-1].received_at, page[-1].id)
            next_query = first_query.where(tuple_(model.received_at, model.id) > last_key)
            next_page = asyncio.create_task(self.fetch_page(next_query))
            # Lets the task send its query, so that PostgreSQL works while this page is formatted.
            await asyncio.sleep(0)
            yield page
            page = await next_page
        if page:
            yield page

    async def fetch_page(self, query: Executable) -> Page:
        async with self.session_factory() as session:
            connection = await session.connection(execution_options=AUTOCOMMIT)
            return (await connection.execute(query)).all()

    async def list_photos(self) -> Page:
        """The incident's photos whose files have arrived."""
        return await self.fetch_page(
            select(Photo.owner_type, Photo.owner_id, Photo.list_index, Photo.file_id)
            .where(Photo.incident_id == self.incident.id, Photo.file_id.is_not(None))
            .order_by(Photo.owner_id, Photo.list_index)
        )
