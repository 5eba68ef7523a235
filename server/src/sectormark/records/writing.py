"""Writes a planned batch, with multi-row statements."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.bulk import BulkUpsert, match_ids, write_rows
from sectormark.photos.models import Photo
from sectormark.records.models import MODEL_BY_RECORD_TYPE, RecordVersion
from sectormark.records.parsing import Content
from sectormark.records.planning import BatchPlan
from sectormark.records.schemas import RecordFlag, RecordType
from sectormark.records.sequence import Reservation
from sectormark.teams.models import Team

# Wide enough for a request that took minutes on a slow link.
MAX_CLOCK_OFFSET_SECONDS = 600
# JavaScript dates resolve milliseconds, and clients send `receivedAt` back as a cursor.
MESSAGE_TIME_STEP = timedelta(milliseconds=1)

Rows = list[dict[str, Any]]

VERSION_UPSERT = BulkUpsert(RecordVersion)
PHOTO_UPSERT = BulkUpsert(Photo, insert_only={"file_id", "uploaded_at"})
CONTENT_UPSERTS = {
    record_type: BulkUpsert(model, insert_only={"received_at"})
    for record_type, model in MODEL_BY_RECORD_TYPE.items()
}


@dataclass(frozen=True)
class BatchWriter:
    connection: AsyncConnection
    plan: BatchPlan
    reservation: Reservation
    clock_offset_seconds: int | None

    async def write_batch(self) -> None:
        now = datetime.now(UTC)
        rows_by_type = self.build_content_rows(now)
        if RecordType.MESSAGE in rows_by_type:
            await self.assign_message_times(rows_by_type[RecordType.MESSAGE], now)
        await self.delete_contents()
        await write_rows(
            self.connection,
            {
                VERSION_UPSERT: self.build_version_rows(),
                PHOTO_UPSERT: self.build_photo_rows(),
                **{
                    CONTENT_UPSERTS[record_type]: rows for record_type, rows in rows_by_type.items()
                },
            },
        )

    def build_version_rows(self) -> Rows:
        rows = []
        sequences = iter(self.reservation.sequences)
        for record_id, content in self.plan.writes.items():
            state = self.plan.states[record_id]
            rows.append(
                {
                    "id": record_id,
                    "team_id": self.plan.access.team_id,
                    "record_type": state.record_type,
                    "author_id": state.author_id,
                    "incident_id": state.incident_id,
                    "revision": state.revision,
                    "is_deleted": state.is_deleted,
                    # PostgreSQL's text form of bytea.
                    "content_hash": f"\\x{content.content_hash.hex()}" if content else None,
                    "byte_count": content.byte_count if content else 0,
                    "change_sequence": next(sequences),
                }
            )
        return rows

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

    def build_content_rows(self, now: datetime) -> dict[RecordType, Rows]:
        rows_by_type: dict[RecordType, Rows] = defaultdict(list)
        for record_id, content in self.plan.writes.items():
            if content is not None:
                row = self.build_content_row(record_id, content, now)
                rows_by_type[self.plan.states[record_id].record_type].append(row)
        return rows_by_type

    def build_content_row(self, record_id: UUID, content: Content, now: datetime) -> dict[str, Any]:
        state = self.plan.states[record_id]
        flags = content.columns.get("flags", [])
        if abs(self.clock_offset_seconds or 0) > MAX_CLOCK_OFFSET_SECONDS:
            flags = [*flags, RecordFlag.DEVICE_CLOCK]
        return {
            **content.columns,
            "id": record_id,
            "team_id": self.plan.access.team_id,
            "incident_id": state.incident_id,
            "author_id": state.author_id,
            "revision": state.revision,
            "received_at": now,
            "revised_at": now,
            "flags": flags,
            "device_clock_offset_seconds": self.clock_offset_seconds,
        }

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

    def build_photo_rows(self) -> Rows:
        return [
            {
                **photo.model_dump(by_alias=False),
                "team_id": self.plan.access.team_id,
                "owner_type": self.plan.states[record_id].record_type,
                "owner_id": record_id,
                "author_id": self.plan.access.user_id,
                "incident_id": self.plan.states[record_id].incident_id,
                "list_index": list_index,
            }
            for record_id, content in self.plan.writes.items()
            if content is not None
            for list_index, photo in enumerate(content.photos)
        ]
