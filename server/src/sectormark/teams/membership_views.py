"""Memberships as their user and as the team's admins read them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sectormark.teams.models import Incident, Membership, Team
from sectormark.teams.schemas import (
    CurrentMembership,
    IncidentSummary,
    Role,
    TeamMember,
    TeamSummary,
)
from sectormark.users.models import User


async def describe_membership(session: AsyncSession, membership: Membership) -> CurrentMembership:
    result = await session.execute(
        select(Team.name, Incident)
        .join(Incident, Incident.id == Team.current_incident_id)
        .where(Team.id == membership.team_id)
    )
    team_name, incident = result.one()
    return CurrentMembership(
        id=membership.id,
        state=membership.state,
        role=membership.role,
        decline_reason=membership.decline_reason,
        admin_requested_at=membership.admin_requested_at,
        updated_at=membership.updated_at,
        team=TeamSummary(
            id=membership.team_id,
            name=team_name,
            current_incident=IncidentSummary.model_validate(incident),
        ),
    )


async def list_team_members(
    session: AsyncSession, team_id: UUID, *, membership_id: UUID | None = None
) -> list[TeamMember]:
    decider = aliased(User)
    query = (
        select(
            *Membership.__table__.columns,
            User.display_name,
            User.email,
            decider.display_name.label("decided_by_name"),
        )
        .join(User, User.id == Membership.user_id)
        .outerjoin(decider, decider.id == Membership.decided_by)
        .where(Membership.team_id == team_id)
        .order_by(User.display_name, Membership.id)
    )
    if membership_id:
        query = query.where(Membership.id == membership_id)
    return [TeamMember.model_validate(row) for row in await session.execute(query)]


async def list_admin_emails(session: AsyncSession, team_id: UUID) -> list[str]:
    emails = await session.scalars(
        select(User.email)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.team_id == team_id, Membership.role == Role.TEAM_ADMIN)
    )
    return [email for email in emails if email]
