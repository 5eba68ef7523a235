"""Stores a batch of new records in one statement that locks the team, writes and commits.

Most batches hold only new records. They need nothing read first, so the team's lock is held for
no round trip to this process, which may be busy validating another batch.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache

from sqlalchemy import CTE, ColumnElement, Executable, bindparam, exists, insert, select, true
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.bulk import encode_row_parameters, expand_row_parameter, look_up_rows
from sectormark.database import Base
from sectormark.records.models import RecordVersion
from sectormark.records.parsing import ParsedMutation
from sectormark.records.planning import BatchPlan
from sectormark.records.rows import RowBuilder
from sectormark.records.schemas import RecordType
from sectormark.records.sequence import RESERVE_STATEMENT
from sectormark.teams.models import Team

# A message depends on the time of the one before it, and an annotation on its target.
DEPENDENT_RECORD_TYPES = (RecordType.MESSAGE, RecordType.ANNOTATION)

VERSIONS = look_up_rows(RecordVersion, "record_ids")
# Has no row unless the database is as the plan assumed. Every insert is joined to it.
RESERVATION = RESERVE_STATEMENT.where(
    Team.current_incident_id == bindparam("expected_incident_id"),
    ~exists().where(VERSIONS.c.team_id == bindparam("reserved_team_id")),
).cte("reservation")


def build_insert(model: type[Base]) -> CTE:
    rows = expand_row_parameter(model)
    values: dict[str, ColumnElement[object]] = dict(rows.c.items())
    if model is RecordVersion:
        values["change_sequence"] = rows.c.change_sequence + RESERVATION.c.change_sequence
    reserved_rows = select(*values.values()).join_from(RESERVATION, rows, true())
    return insert(model).from_select(list(values), reserved_rows).cte()


@cache
def combine_inserts(models: frozenset[type[Base]]) -> Executable:
    return select(RESERVATION.c.id).add_cte(*map(build_insert, models))


def is_independent_upsert(mutation: ParsedMutation) -> bool:
    return mutation.content is not None and mutation.record_type not in DEPENDENT_RECORD_TYPES


async def insert_new_records(
    connection: AsyncConnection,
    plan: BatchPlan,
    mutations: Sequence[ParsedMutation],
    clock_offset_seconds: int | None,
) -> bool:
    """Commit a plan that assumes no stored state. If that is wrong, write nothing and return False.

    `mutations` are those that `plan` has applied, the rejected ones included.
    """
    change_count = len(plan.writes)
    # Relative to the last reserved number, which only the statement knows.
    sequence_offsets = range(1 - change_count, 1)
    rows = RowBuilder(plan, clock_offset_seconds, datetime.now(UTC)).build_rows(sequence_offsets)
    parameters = {
        **encode_row_parameters(rows),
        "reserved_team_id": plan.access.team_id,
        "change_count": change_count,
        "expected_incident_id": plan.current_incident_id,
        "record_ids": [mutation.record_id for mutation in mutations],
    }
    try:
        result = await connection.execute(combine_inserts(frozenset(rows)), parameters)
    except IntegrityError:
        # A photo id is in use, or another request committed a record id while this one waited.
        return False
    await connection.commit()
    return result.first() is not None
