from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sectormark.auth.dependencies import CurrentUser
from sectormark.database import DatabaseSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.mail import notices
from sectormark.mail.mailer import RequestMailer
from sectormark.teams.access import TEAM_PREFIX, AdminAccess, MemberAccess
from sectormark.teams.membership_views import (
    describe_membership,
    list_admin_emails,
    list_team_members,
)
from sectormark.teams.memberships import (
    decide_membership,
    find_current_membership,
    request_membership,
)
from sectormark.teams.models import Membership, Team
from sectormark.teams.schemas import CurrentMembership, JoinRequest, MembershipUpdate, TeamMember

router = APIRouter(tags=["memberships"])


@router.post("/memberships")
async def join_team(
    body: JoinRequest, user: CurrentUser, session: DatabaseSession, mailer: RequestMailer
) -> CurrentMembership:
    """Request to join. Repeating it for a pending or approved membership changes no state."""
    membership, is_new_request = await request_membership(session, user.id, body.team_code)
    await session.commit()
    description = await describe_membership(session, membership)
    if is_new_request:
        mailer.queue_notice(
            await list_admin_emails(session, membership.team_id),
            notices.compose_join_request_notice(description.team.name, user),
        )
    return description


@router.get("/memberships/current")
async def get_current_membership(user: CurrentUser, session: DatabaseSession) -> CurrentMembership:
    """The membership of the team whose code the user entered last."""
    membership = await find_current_membership(session, user.id)
    if membership is None:
        raise ApiError(ErrorCode.MEMBERSHIP_NOT_FOUND, "The user has not asked to join a team.")
    return await describe_membership(session, membership)


@router.post(f"{TEAM_PREFIX}/admin-request")
async def request_admin_role(
    access: MemberAccess, user: CurrentUser, session: DatabaseSession, mailer: RequestMailer
) -> CurrentMembership:
    membership = await session.get_one(Membership, access.membership_id)
    is_new_request = not access.is_admin and membership.admin_requested_at is None
    if is_new_request:
        membership.admin_requested_at = membership.updated_at = datetime.now(UTC)
        await session.commit()
    description = await describe_membership(session, membership)
    if is_new_request:
        mailer.queue_notice(
            await list_admin_emails(session, access.team_id),
            notices.compose_admin_request_notice(description.team.name, user),
        )
    return description


@router.get(f"{TEAM_PREFIX}/memberships")
async def list_members(access: AdminAccess, session: DatabaseSession) -> list[TeamMember]:
    return await list_team_members(session, access.team_id)


@router.patch(f"{TEAM_PREFIX}/memberships/{{membershipId}}")
async def update_membership(
    membership_id: Annotated[UUID, Path(alias="membershipId")],
    body: MembershipUpdate,
    access: AdminAccess,
    session: DatabaseSession,
    mailer: RequestMailer,
) -> TeamMember:
    membership, is_changed = await decide_membership(session, access, membership_id, body)
    await session.flush()
    [member] = await list_team_members(session, access.team_id, membership_id=membership.id)
    team = await session.get_one(Team, access.team_id)
    await session.commit()
    if is_changed:
        mailer.queue_notice([member.email], notices.compose_decision_notice(team.name, member))
    return member
