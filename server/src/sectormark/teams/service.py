"""Teams, their codes and their incidents. The caller commits."""

import re
import secrets
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.errors import ApiError, ErrorCode
from sectormark.teams.models import Incident, Membership, Team
from sectormark.teams.schemas import IncidentInput, MembershipState, Role

# Without 0, 1, I, L and O, which are misread.
TEAM_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
TEAM_CODE_LENGTH = 8


def generate_team_code() -> str:
    return "".join(secrets.choice(TEAM_CODE_ALPHABET) for _ in range(TEAM_CODE_LENGTH))


def normalize_team_code(code: str) -> str:
    return re.sub(r"[\W_]", "", code).upper()


async def lock_team(session: AsyncSession, team_id: UUID) -> Team:
    """Serialize with every other writer of this team until the transaction ends."""
    return await session.get_one(
        Team, team_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def create_team(
    session: AsyncSession, name: str, admin_user_id: UUID, first_incident: IncidentInput
) -> Team:
    now = datetime.now(UTC)
    team = Team(name=name, code=generate_team_code(), current_incident_id=uuid4())
    session.add(team)
    await session.flush()
    session.add(
        Incident(
            id=team.current_incident_id,
            team_id=team.id,
            name=first_incident.name,
            is_exercise=first_incident.is_exercise,
        )
    )
    session.add(
        Membership(
            user_id=admin_user_id,
            team_id=team.id,
            state=MembershipState.APPROVED,
            role=Role.TEAM_ADMIN,
            requested_at=now,
            decided_at=now,
            updated_at=now,
        )
    )
    return team


async def start_next_incident(
    session: AsyncSession, team_id: UUID, details: IncidentInput
) -> Incident:
    team = await lock_team(session, team_id)
    incident = Incident(
        id=uuid4(),
        team_id=team_id,
        name=details.name,
        is_exercise=details.is_exercise,
        started_at=datetime.now(UTC),
    )
    session.add(incident)
    team.current_incident_id = incident.id
    return incident


async def get_incident(session: AsyncSession, team_id: UUID, incident_id: UUID) -> Incident:
    """Return the incident only if it is this team's, which makes its id safe to filter by."""
    incident = await session.scalar(
        select(Incident).where(Incident.id == incident_id, Incident.team_id == team_id)
    )
    if incident is None:
        raise ApiError(ErrorCode.INCIDENT_NOT_FOUND, "The team has no incident with this id.")
    return incident
