"""Moves a record to another incident. The caller commits."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.bulk import match_ids
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.models import Photo
from sectormark.records.models import MODEL_BY_RECORD_TYPE, Annotation, Marking, RecordVersion
from sectormark.records.schemas import RecordType
from sectormark.records.sequence import republish_records
from sectormark.teams.service import get_incident, lock_team

MOVABLE_TYPES = {RecordType.FORM, RecordType.WAYPOINT, RecordType.TRACK, RecordType.MARKING}


async def move_record_to_incident(
    session: AsyncSession, team_id: UUID, record_id: UUID, incident_id: UUID
) -> None:
    """Take along the record's photos and annotations, and the markings saved to it."""
    await get_incident(session, team_id, incident_id)
    await lock_team(session, team_id)
    version = await session.get(RecordVersion, {"id": record_id, "team_id": team_id})
    if version is None or version.is_deleted or version.record_type not in MOVABLE_TYPES:
        raise ApiError(ErrorCode.RECORD_NOT_FOUND, "The team has no movable record with this id.")

    record_model = MODEL_BY_RECORD_TYPE[version.record_type]
    moved_ids: list[UUID] = []
    for model, reference in (
        (record_model, record_model.id),
        (Marking, Marking.form_id),
        (Annotation, Annotation.target_record_id),
    ):
        moved_ids += await session.scalars(
            update(model)
            .where(model.team_id == team_id, reference == record_id)
            .values(incident_id=incident_id)
            .returning(model.id)
        )
    await session.execute(
        update(Photo)
        .where(Photo.team_id == team_id, Photo.owner_id == record_id)
        .values(incident_id=incident_id)
    )
    await session.execute(
        update(RecordVersion)
        .where(RecordVersion.team_id == team_id, match_ids(RecordVersion.id, moved_ids))
        .values(incident_id=incident_id)
    )
    await republish_records(session, team_id, moved_ids)
