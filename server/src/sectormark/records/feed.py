"""The change feed: the latest state of each record, in the order of its last change."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.bulk import match_ids
from sectormark.records import models
from sectormark.records.models import MODEL_BY_RECORD_TYPE, RecordVersion, StoredRecord
from sectormark.records.reading import RecordBuilder, load_record_builder
from sectormark.records.schemas import ChangePage, RecordType
from sectormark.schemas import ApiModel
from sectormark.teams.access import TeamAccess

# Keeps a page of tracks or long forms quick on a slow link, and small in the server's memory.
MAX_PAGE_BYTES = 1_000_000


async def list_changes(
    session: AsyncSession,
    access: TeamAccess,
    cursor: int,
    limit: int,
    incident_id: UUID | None = None,
) -> ChangePage:
    """Return one page. With `incident_id`, leave out the records of other incidents."""
    candidates = await load_versions(session, access, cursor, limit + 1, incident_id)
    versions = truncate_to_byte_limit(candidates[:limit])
    has_more = len(versions) < len(candidates)

    rows_by_id = await load_contents(session, access.team_id, versions)
    builder = await load_record_builder(session, access.team_id, list(rows_by_id.values()))
    changes: list[dict[str, Any]] = []
    for version in versions:
        row = rows_by_id.get(version.id)
        # A record deleted since `versions` was read has its tombstone later in the feed.
        if row or version.is_deleted:
            changes.append(
                {
                    "record_type": version.record_type.value,
                    "record_id": version.id,
                    "revision": row.revision if row else version.revision,
                    "is_deleted": version.is_deleted,
                    "payload": build_payload(builder, row, access.user_id) if row else None,
                }
            )
    return ChangePage.model_validate(
        {
            "changes": changes,
            "next_cursor": versions[-1].change_sequence if has_more else access.change_sequence,
            "has_more": has_more,
            "database_epoch": access.database_epoch,
        }
    )


async def load_versions(
    session: AsyncSession, access: TeamAccess, cursor: int, limit: int, incident_id: UUID | None
) -> Sequence[RecordVersion]:
    if cursor >= access.change_sequence:
        return []
    query = (
        select(RecordVersion)
        .where(
            RecordVersion.team_id == access.team_id,
            RecordVersion.change_sequence.between(cursor + 1, access.change_sequence),
            or_(RecordVersion.record_type != RecordType.MESSAGE, RecordVersion.is_deleted),
        )
        .order_by(RecordVersion.change_sequence)
        .limit(limit)
    )
    if incident_id:
        query = query.where(RecordVersion.incident_id == incident_id)
    return (await session.scalars(query)).all()


def truncate_to_byte_limit(versions: Sequence[RecordVersion]) -> Sequence[RecordVersion]:
    """Keep the record that crosses the limit, so that a page is never empty."""
    byte_count = 0
    for record_count, version in enumerate(versions, start=1):
        byte_count += version.byte_count
        if byte_count >= MAX_PAGE_BYTES:
            return versions[:record_count]
    return versions


async def load_contents(
    session: AsyncSession, team_id: UUID, versions: Sequence[RecordVersion]
) -> dict[UUID, StoredRecord]:
    ids_by_type: dict[RecordType, list[UUID]] = defaultdict(list)
    for version in versions:
        if not version.is_deleted:
            ids_by_type[version.record_type].append(version.id)

    rows_by_id: dict[UUID, StoredRecord] = {}
    for record_type, record_ids in ids_by_type.items():
        model = MODEL_BY_RECORD_TYPE[record_type]
        rows = await session.scalars(
            select(model).where(model.team_id == team_id, match_ids(model.id, record_ids))
        )
        rows_by_id.update((row.id, row) for row in rows)
    return rows_by_id


def build_payload(builder: RecordBuilder, row: StoredRecord, reader_id: UUID) -> ApiModel:
    match row:
        case models.Form():
            # Not for admins either: the feed is copied to phones, which get lost.
            return builder.build_form(row, includes_sensitive=row.author_id == reader_id)
        case models.Waypoint():
            return builder.build_waypoint(row)
        case models.Track():
            return builder.build_track(row)
        case models.Marking():
            return builder.build_marking(row)
        case models.Annotation():
            return builder.build_annotation(row)
    raise TypeError(f"row of type {type(row).__name__} does not travel in the feed")
