"""Statements over many rows whose text, and so whose prepared plan, is the same for any count."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    CTE,
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    TableValuedAlias,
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
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB, insert

from sectormark.database import Base

Rows = list[dict[str, Any]]


def match_ids(column: SQLColumnExpression[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """`column = ANY(ids)`. `IN` would make a new statement for each length of `ids`."""
    return column == any_(bindparam(None, list(ids), ARRAY(Uuid)))


def match_id_parameter(column: SQLColumnExpression[Any], name: str) -> ColumnElement[bool]:
    """`match_ids` for a statement that is built once and receives its ids as parameter `name`."""
    return column == any_(bindparam(name, type_=ARRAY(Uuid)))


def look_up_rows(model: type[Base], name: str) -> Subquery:
    """The rows of any team whose id is in parameter `name`, by one index lookup for each id.

    Given `team_id = x AND id = ANY(ids)`, PostgreSQL reads all of a team's rows through another
    index until its statistics know the team, which is during the team's first burst of uploads.
    """
    ids = func.unnest(bindparam(name, type_=ARRAY(Uuid))).table_valued("id").render_derived()
    # OFFSET 0 keeps the planner from merging the subquery with the conditions around it.
    rows = select(model).where(inspect(model).columns.id == ids.c.id).offset(0).lateral()
    return select(rows).join_from(ids, rows, true()).subquery()


def expand_row_parameter(model: type[Base]) -> TableValuedAlias:
    """The rows of `model` that `encode_row_parameters` passes as one JSON array."""
    columns = inspect(model).columns
    row_type: ColumnElement[Any] = literal_column(f"NULL::{model.__tablename__}")
    rows_json = bindparam(f"{model.__tablename__}_rows", type_=Text)
    # As JSONB the text is parsed only once, but a JSON column would not keep its text as sent.
    if any(isinstance(column.type, JSONB) for column in columns):
        rows = func.jsonb_populate_recordset(row_type, cast(rows_json, JSONB))
    else:
        rows = func.json_populate_recordset(row_type, cast(rows_json, JSON))
    return rows.table_valued(*(column.name for column in columns))


def encode_row_parameters(rows_by_model: Mapping[type[Base], Rows]) -> dict[str, str]:
    """A column that a row lacks is null. No two rows of a table may have the same primary key."""
    # `default` is for asyncpg's subclass of UUID, which orjson does not take for one.
    return {
        f"{model.__tablename__}_rows": orjson.dumps(rows, default=str).decode()
        for model, rows in rows_by_model.items()
    }


def build_upsert(model: type[Base], *, insert_only: Collection[str] = ()) -> CTE:
    """Insert or update any number of rows. An update keeps the columns in `insert_only`."""
    mapper = inspect(model)
    rows = expand_row_parameter(model)
    statement = insert(model).from_select(rows.c.keys(), select(rows))
    return statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in mapper.columns
            if not column.primary_key and column.name not in insert_only
        },
    ).cte()
