from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy import select

from sectormark.database import DatabaseSession
from sectormark.teams.access import TEAM_PREFIX, AdminAccess, MemberAccess
from sectormark.teams.models import Incident, Team
from sectormark.teams.schemas import IncidentInput, IncidentSummary, TeamCode
from sectormark.teams.service import generate_team_code, get_incident, start_next_incident

router = APIRouter(prefix=TEAM_PREFIX, tags=["teams"])


@router.get("/code")
async def get_team_code(access: AdminAccess, session: DatabaseSession) -> TeamCode:
    team = await session.get_one(Team, access.team_id)
    return TeamCode(code=team.code)


@router.post("/code")
async def replace_team_code(access: AdminAccess, session: DatabaseSession) -> TeamCode:
    """Make the old code unknown. Existing memberships are not affected."""
    team = await session.get_one(Team, access.team_id)
    team.code = generate_team_code()
    await session.commit()
    return TeamCode(code=team.code)


@router.get("/incidents")
async def list_incidents(access: MemberAccess, session: DatabaseSession) -> list[IncidentSummary]:
    """Newest first, so the first is the current one."""
    incidents = await session.scalars(
        select(Incident)
        .where(Incident.team_id == access.team_id)
        .order_by((Incident.id == access.current_incident_id).desc(), Incident.started_at.desc())
    )
    return [IncidentSummary.model_validate(incident) for incident in incidents]


@router.post("/incidents", status_code=201)
async def start_incident(
    body: IncidentInput, access: AdminAccess, session: DatabaseSession
) -> IncidentSummary:
    """Start the next incident. Records that first arrive from now on belong to it."""
    incident = await start_next_incident(session, access.team_id, body)
    await session.commit()
    return IncidentSummary.model_validate(incident)


@router.put("/incidents/{incidentId}")
async def update_incident(
    incident_id: Annotated[UUID, Path(alias="incidentId")],
    body: IncidentInput,
    access: AdminAccess,
    session: DatabaseSession,
) -> IncidentSummary:
    incident = await get_incident(session, access.team_id, incident_id)
    incident.name = body.name
    incident.is_exercise = body.is_exercise
    await session.commit()
    return IncidentSummary.model_validate(incident)
