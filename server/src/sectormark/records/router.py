from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Query, Request, Response
from pydantic import BeforeValidator
from sqlalchemy import Text, cast, select

from sectormark.auth.dependencies import Claims
from sectormark.concurrency import ConcurrencyLimit
from sectormark.database import DatabaseSession, get_upload_engine
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.storage import get_storage
from sectormark.records.feed import list_changes
from sectormark.records.ingest import apply_mutations
from sectormark.records.models import Track
from sectormark.records.moving import move_record_to_incident
from sectormark.records.mutation_schemas import MutationBatch, MutationResults
from sectormark.records.schemas import ChangePage, RecordMove, TrackPoints
from sectormark.schemas import MAX_SAFE_INTEGER
from sectormark.teams.access import (
    TEAM_PREFIX,
    AdminAccess,
    MemberAccess,
    TeamId,
    load_team_access,
)
from sectormark.teams.memberships import record_sync

router = APIRouter(prefix=TEAM_PREFIX, tags=["records"])


def compute_clock_offset_seconds(device_time: str | None) -> int | None:
    """Return None for a missing or unreadable time, which is no reason to refuse records."""
    try:
        return round(
            (datetime.fromisoformat(device_time or "") - datetime.now(UTC)).total_seconds()
        )
    except (TypeError, ValueError):
        return None


@router.post("/mutations")
async def submit_mutations(
    request: Request,
    team_id: TeamId,
    body: MutationBatch,
    claims: Claims,
    device_time: Annotated[str | None, Header(alias="X-Device-Time")] = None,
) -> MutationResults:
    """Create, update and delete records. Safe to repeat. The body may be gzip-encoded."""
    offset_seconds = compute_clock_offset_seconds(device_time)
    storage = await get_storage(request)
    async with get_upload_engine(request).connect() as connection:
        access = await load_team_access(connection, team_id, claims)
        await record_sync(connection, access)
        results = await apply_mutations(connection, storage, access, body.mutations, offset_seconds)
    return MutationResults(results=results)


@router.get("/changes", dependencies=[Depends(ConcurrencyLimit(2), scope="function")])
async def get_changes(
    access: MemberAccess,
    session: DatabaseSession,
    cursor: Annotated[
        int, Query(ge=0, le=MAX_SAFE_INTEGER), BeforeValidator(lambda text: text or 0)
    ] = 0,
    limit: Annotated[int, Query(ge=1, le=1000)] = 200,
) -> ChangePage:
    """Records of every incident that changed after `cursor`, the caller's own included."""
    await record_sync(session, access)
    return await list_changes(session, access, cursor, limit)


@router.put("/records/{recordId}/incident", status_code=204)
async def move_record(
    record_id: Annotated[UUID, Path(alias="recordId")],
    body: RecordMove,
    access: AdminAccess,
    session: DatabaseSession,
) -> None:
    """Move a form, waypoint, track or marking, with what is attached to it."""
    await move_record_to_incident(session, access.team_id, record_id, body.incident_id)
    await session.commit()


@router.get("/tracks/{trackId}/points", response_model=TrackPoints)
async def get_track_points(
    track_id: Annotated[UUID, Path(alias="trackId")], access: MemberAccess, session: DatabaseSession
) -> Response:
    # Read as text: the points were validated on arrival and need not be parsed again.
    points_json = await session.scalar(
        select(cast(Track.points, Text)).where(
            Track.team_id == access.team_id, Track.id == track_id
        )
    )
    if points_json is None:
        raise ApiError(ErrorCode.RECORD_NOT_FOUND, "The team has no track with this id.")
    return Response(f'{{"points":{points_json}}}', media_type="application/json")
