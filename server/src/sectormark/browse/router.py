from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sectormark.browse import schemas, service, statements
from sectormark.database import DatabaseSession
from sectormark.records.feed import list_changes
from sectormark.records.models import Marking, Track, Waypoint
from sectormark.schemas import MAX_SAFE_INTEGER
from sectormark.teams.access import TEAM_PREFIX, MemberAccess
from sectormark.teams.service import get_incident

router = APIRouter(prefix=TEAM_PREFIX, tags=["browse"])


@router.get("/incidents/{incidentId}/changes")
async def get_incident_changes(
    incident_id: Annotated[UUID, Path(alias="incidentId")],
    access: MemberAccess,
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
    limit: Annotated[int, Query(ge=1, le=1000)] = 500,
) -> schemas.IncidentChangePage:
    """The feed of one incident, for a first load. It does not report a record that moves out."""
    await get_incident(session, access.team_id, incident_id)
    page = await list_changes(session, access, cursor, limit, incident_id)
    return schemas.IncidentChangePage(**dict(page), team_cursor=access.change_sequence)


@router.get("/forms")
async def list_forms(
    query: Annotated[schemas.FormListQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> schemas.FormPage:
    """Items never hold sensitive answers, not even those that `searchSensitive` matched."""
    statement = statements.select_forms(access, query)
    sort_column = statements.FORM_SORT_COLUMNS[query.sort]
    return await service.list_records(
        session, access, schemas.FormPage, statement, sort_column, query
    )


@router.get("/forms/{recordId}")
async def get_form(
    record_id: Annotated[UUID, Path(alias="recordId")],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.FormDetail:
    """Holds sensitive answers only for an admin."""
    return await service.get_form_detail(session, access, record_id)


@router.get("/waypoints")
async def list_waypoints(
    query: Annotated[schemas.WaypointListQuery, Query()],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.WaypointPage:
    statement = statements.select_waypoints(access, query)
    sort_column = statements.WAYPOINT_SORT_COLUMNS[query.sort]
    return await service.list_records(
        session, access, schemas.WaypointPage, statement, sort_column, query
    )


@router.get("/waypoints/{recordId}")
async def get_waypoint(
    record_id: Annotated[UUID, Path(alias="recordId")],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.WaypointItem:
    return await service.get_record_item(session, access, schemas.WaypointItem, Waypoint, record_id)


@router.get("/tracks")
async def list_tracks(
    query: Annotated[schemas.TrackListQuery, Query()],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.TrackPage:
    statement = statements.select_tracks(access, query)
    sort_column = statements.TRACK_SORT_COLUMNS[query.sort]
    return await service.list_records(
        session, access, schemas.TrackPage, statement, sort_column, query
    )


@router.get("/tracks/{recordId}")
async def get_track(
    record_id: Annotated[UUID, Path(alias="recordId")],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.TrackItem:
    return await service.get_record_item(session, access, schemas.TrackItem, Track, record_id)


@router.get("/markings")
async def list_markings(
    query: Annotated[schemas.MarkingListQuery, Query()],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.MarkingPage:
    statement = statements.select_markings(access, query)
    return await service.list_records(
        session, access, schemas.MarkingPage, statement, Marking.received_at, query
    )


@router.get("/markings/{recordId}")
async def get_marking(
    record_id: Annotated[UUID, Path(alias="recordId")],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.MarkingItem:
    return await service.get_record_item(session, access, schemas.MarkingItem, Marking, record_id)


@router.get("/photos")
async def list_photos(
    query: Annotated[schemas.PhotoListQuery, Query()],
    access: MemberAccess,
    session: DatabaseSession,
) -> schemas.PhotoPage:
    return await service.list_photos(session, access, query)
