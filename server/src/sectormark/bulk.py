"""Statements over many rows whose text, and so whose prepared plan, is the same for any count."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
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
    """Inserts or updates any number of rows with one statement and one JSON parameter."""

    def __init__(self, model: type[Base], *, insert_only: Collection[str] = ()) -> None:
        mapper = inspect(model)
        column_names = [column.name for column in mapper.columns]
        rows = func.json_populate_recordset(
            literal_column(f"NULL::{model.__tablename__}"),
            cast(bindparam("rows", type_=Text), JSON),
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

    async def write_rows(
        self, connection: AsyncConnection, rows: Sequence[Mapping[str, Any]]
    ) -> None:
        """A column that a row lacks is null. No two rows may have the same primary key."""
        if rows:
            await connection.execute(self.statement, {"rows": to_json(rows).decode()})
