"""Builds the table rows of a planned batch."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sectormark.bulk import Rows
from sectormark.database import Base
from sectormark.photos.models import Photo
from sectormark.records.models import MODEL_BY_RECORD_TYPE, RecordVersion
from sectormark.records.parsing import Content
from sectormark.records.planning import BatchPlan
from sectormark.records.schemas import RecordFlag

# Wide enough for a request that took minutes on a slow link.
MAX_CLOCK_OFFSET_SECONDS = 600


@dataclass(frozen=True)
class RowBuilder:
    plan: BatchPlan
    clock_offset_seconds: int | None
    received_at: datetime

    def build_rows(self, sequences: Iterable[int]) -> dict[type[Base], Rows]:
        """Return the rows of each table that has any. Each write takes one of `sequences`."""
        rows_by_model: dict[type[Base], Rows] = defaultdict(list)
        writes = self.plan.writes.items()
        for (record_id, content), sequence in zip(writes, sequences, strict=False):
            version_row = self.build_version_row(record_id, content, sequence)
            rows_by_model[RecordVersion].append(version_row)
            if content is None:
                continue
            model = MODEL_BY_RECORD_TYPE[self.plan.states[record_id].record_type]
            rows_by_model[model].append(self.build_content_row(record_id, content))
            if content.photos:
                rows_by_model[Photo] += self.build_photo_rows(record_id, content)
        return dict(rows_by_model)

    def build_version_row(
        self, record_id: UUID, content: Content | None, sequence: int
    ) -> dict[str, Any]:
        state = self.plan.states[record_id]
        return {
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
            "change_sequence": sequence,
        }

    def build_content_row(self, record_id: UUID, content: Content) -> dict[str, Any]:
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
            "received_at": self.received_at,
            "revised_at": self.received_at,
            "flags": flags,
            "is_search_indexed": False,
            "device_clock_offset_seconds": self.clock_offset_seconds,
        }

    def build_photo_rows(self, record_id: UUID, content: Content) -> Rows:
        state = self.plan.states[record_id]
        return [
            {
                **photo.model_dump(by_alias=False),
                "team_id": self.plan.access.team_id,
                "owner_type": state.record_type,
                "owner_id": record_id,
                "author_id": self.plan.access.user_id,
                "incident_id": state.incident_id,
                "list_index": list_index,
            }
            for list_index, photo in enumerate(content.photos)
        ]
