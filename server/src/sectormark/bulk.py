"""Statements over many rows whose text, and so whose prepared plan, is the same for any count."""

from collections.abc import Collection, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    inspect,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.database import Base


def match_ids(column: SQLColumnExpression[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """`column = ANY(ids)`. `IN` would make a new statement for each length of `ids`."""
    return column == any_(bindparam(None, list(ids), ARRAY(Uuid)))


def match_id_parameter(column: SQLColumnExpression[Any], name: str) -> ColumnElement[bool]:
    """`match_ids` for a statement that is built once and receives its ids as parameter `name`."""
    return column == any_(bindparam(name, type_=ARRAY(Uuid)))


class BulkUpsert:
    """Inserts or updates any number of rows of one table, given as one JSON parameter."""

    def __init__(self, model: type[Base], *, insert_only: Collection[str] = ()) -> None:
        self.parameter_name = f"{model.__tablename__}_rows"
        mapper = inspect(model)
        column_names = [column.name for column in mapper.columns]
        rows = func.json_populate_recordset(
            literal_column(f"NULL::{model.__tablename__}"),
            cast(bindparam(self.parameter_name, type_=Text), JSON),
        ).table_valued(*column_names)
        statement = insert(model).from_select(column_names, select(rows))
        self.statement = statement.on_conflict_do_update(
            index_elements=mapper.primary_key,
            set_={
                column.name: statement.excluded[column.name]
                for column in mapper.columns
                if not column.primary_key and column.name not in insert_only
            },
        )


RowsByUpsert = Mapping[BulkUpsert, Sequence[Mapping[str, Any]]]


@cache
def combine_upserts(upserts: frozenset[BulkUpsert]) -> Executable:
    return select(true()).add_cte(*(upsert.statement.cte() for upsert in upserts))


async def write_rows(connection: AsyncConnection, rows_by_upsert: RowsByUpsert) -> None:
    """Write to all the tables in one round trip. A column that a row lacks is null.

    No two rows of a table may have the same primary key.
    """
    upserts = frozenset(upsert for upsert, rows in rows_by_upsert.items() if rows)
    parameters = {
        upsert.parameter_name: to_json(rows_by_upsert[upsert]).decode() for upsert in upserts
    }
    await connection.execute(combine_upserts(upserts), parameters)
