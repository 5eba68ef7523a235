"""Writes a planned batch, with multi-row statements, under the team's lock."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import CTE, Executable, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.bulk import Rows, build_upsert, encode_row_parameters, match_ids
from sectormark.database import Base
from sectormark.photos.models import Photo
from sectormark.records.models import MODEL_BY_RECORD_TYPE, Message, RecordVersion
from sectormark.records.planning import BatchPlan
from sectormark.records.rows import RowBuilder
from sectormark.records.schemas import RecordType
from sectormark.records.sequence import Reservation
from sectormark.teams.models import Team

# JavaScript dates resolve milliseconds, and clients send `receivedAt` back as a cursor.
MESSAGE_TIME_STEP = timedelta(milliseconds=1)

UPSERTS_BY_MODEL: dict[type[Base], CTE] = {
    RecordVersion: build_upsert(RecordVersion),
    Photo: build_upsert(Photo, insert_only={"file_id", "uploaded_at"}),
    **{
        model: build_upsert(model, insert_only={"received_at"})
        for model in MODEL_BY_RECORD_TYPE.values()
    },
}


@cache
def combine_upserts(models: frozenset[type[Base]]) -> Executable:
    """Write to all the tables in one round trip."""
    return select(true()).add_cte(*(UPSERTS_BY_MODEL[model] for model in models))


@dataclass(frozen=True)
class BatchWriter:
    connection: AsyncConnection
    plan: BatchPlan
    reservation: Reservation
    clock_offset_seconds: int | None

    async def write_batch(self) -> None:
        now = datetime.now(UTC)
        row_builder = RowBuilder(self.plan, self.clock_offset_seconds, now)
        rows = row_builder.build_rows(self.reservation.sequences)
        if Message in rows:
            await self.assign_message_times(rows[Message], now)
        await self.delete_contents()
        await self.connection.execute(combine_upserts(frozenset(rows)), encode_row_parameters(rows))

    async def delete_contents(self) -> None:
        ids_by_type: dict[RecordType, list[UUID]] = defaultdict(list)
        for record_id, content in self.plan.writes.items():
            if content is None:
                ids_by_type[self.plan.states[record_id].record_type].append(record_id)
        for record_type, record_ids in ids_by_type.items():
            model = MODEL_BY_RECORD_TYPE[record_type]
            await self.connection.execute(
                delete(model).where(
                    model.team_id == self.plan.access.team_id, match_ids(model.id, record_ids)
                )
            )

    async def assign_message_times(self, rows: Rows, now: datetime) -> None:
        """Make `received_at` increase strictly in the team, even if our clock goes back."""
        received_at = max(now, self.reservation.last_message_at)
        received_at -= timedelta(microseconds=received_at.microsecond % 1000)
        for row in rows:
            received_at += MESSAGE_TIME_STEP
            row["received_at"] = received_at
        await self.connection.execute(
            update(Team)
            .where(Team.id == self.plan.access.team_id)
            .values(last_message_at=received_at)
        )
