"""Requests to join a team, and the admins' decisions on them. The caller commits."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from sectormark.auth.throttle import TEAM_CODE_THROTTLE
from sectormark.errors import ApiError, ErrorCode
from sectormark.teams.access import TeamAccess
from sectormark.teams.models import Membership, Team
from sectormark.teams.schemas import MembershipState, MembershipUpdate, Role
from sectormark.teams.service import lock_team, normalize_team_code

# Phones poll every few seconds; recording each poll would make every read a write.
LAST_SYNC_RESOLUTION = timedelta(seconds=30)

# An approved member is removed, never declined: only `removed` clears the team from a phone.
NEXT_STATES = {
    MembershipState.PENDING: {
        MembershipState.APPROVED,
        MembershipState.DECLINED,
        MembershipState.REMOVED,
    },
    MembershipState.APPROVED: {MembershipState.REMOVED},
    MembershipState.DECLINED: {MembershipState.APPROVED, MembershipState.REMOVED},
    MembershipState.REMOVED: {MembershipState.APPROVED},
}


async def find_current_membership(session: AsyncSession, user_id: UUID) -> Membership | None:
    return await session.scalar(
        select(Membership)
        .where(Membership.user_id == user_id)
        .order_by(Membership.requested_at.desc())
        .limit(1)
    )


async def request_membership(
    session: AsyncSession, user_id: UUID, team_code: str
) -> tuple[Membership, bool]:
    """Make the team with this code the user's current one, and tell if the request is new.

    Memberships of other teams stay as they are, so entering the wrong code loses nothing.
    """
    await TEAM_CODE_THROTTLE.count_attempt(session, str(user_id))
    team_id = await session.scalar(
        select(Team.id).where(Team.code == normalize_team_code(team_code))
    )
    if team_id is None:
        raise ApiError(ErrorCode.UNKNOWN_TEAM_CODE, "No team has this teamCode.")
    await TEAM_CODE_THROTTLE.refund_attempt(session, str(user_id))

    await lock_team(session, team_id)
    membership = await session.scalar(
        select(Membership).where(Membership.user_id == user_id, Membership.team_id == team_id)
    ) or Membership(user_id=user_id, team_id=team_id)
    membership.requested_at = datetime.now(UTC)
    is_new_request = membership.state not in (MembershipState.PENDING, MembershipState.APPROVED)
    if is_new_request:
        membership.state = MembershipState.PENDING
        membership.role = Role.MEMBER
        membership.decline_reason = membership.decided_by = membership.decided_at = None
        membership.updated_at = membership.requested_at
    session.add(membership)
    return membership, is_new_request


async def check_other_admin_exists(session: AsyncSession, team_id: UUID, user_id: UUID) -> None:
    """Raise if `user_id` is the team's only admin. The caller holds the team's lock."""
    admin_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.team_id == team_id, Membership.role == Role.TEAM_ADMIN
        )
    )
    if admin_ids.all() == [user_id]:
        raise ApiError(ErrorCode.LAST_ADMIN, "The team must keep at least one admin.")


def resolve_decision(
    membership: Membership, decision: MembershipUpdate
) -> tuple[MembershipState, Role]:
    """Return the state and role after `decision`. Only an approved member is ever an admin."""
    state = decision.state or membership.state
    if state is not membership.state and state not in NEXT_STATES[membership.state]:
        raise ApiError(
            ErrorCode.INVALID_MEMBERSHIP_CHANGE,
            f"state cannot change from {membership.state} to {state}.",
        )
    if state is MembershipState.APPROVED:
        return state, decision.role or membership.role
    if decision.role is Role.TEAM_ADMIN:
        raise ApiError(
            ErrorCode.INVALID_MEMBERSHIP_CHANGE, "role teamAdmin requires the state approved."
        )
    return state, Role.MEMBER


async def decide_membership(
    session: AsyncSession, access: TeamAccess, membership_id: UUID, decision: MembershipUpdate
) -> tuple[Membership, bool]:
    """Apply an admin's decision, and tell if it changed the state or the role."""
    await lock_team(session, access.team_id)
    membership = await session.get(Membership, membership_id)
    if membership is None or membership.team_id != access.team_id:
        raise ApiError(ErrorCode.MEMBERSHIP_NOT_FOUND, "The team has no membership with this id.")
    state, role = resolve_decision(membership, decision)
    if role is Role.MEMBER:
        await check_other_admin_exists(session, access.team_id, membership.user_id)

    is_changed = (state, role) != (membership.state, membership.role)
    membership.state, membership.role = state, role
    if state is not MembershipState.DECLINED:
        membership.decline_reason = None
    elif decision.decline_reason is not None:
        membership.decline_reason = decision.decline_reason or None
    if decision.role or state is not MembershipState.APPROVED:
        membership.admin_requested_at = None
    if session.is_modified(membership):
        membership.decided_by = access.user_id
        membership.decided_at = membership.updated_at = datetime.now(UTC)
    return membership, is_changed


async def record_sync(database: AsyncSession | AsyncConnection, access: TeamAccess) -> None:
    """Note that the member's phone has reached the server, and commit if that is news."""
    now = datetime.now(UTC)
    is_recent = access.last_sync_at and now - access.last_sync_at < LAST_SYNC_RESOLUTION
    if access.is_browser or is_recent:
        return
    await database.execute(
        update(Membership).where(Membership.id == access.membership_id).values(last_sync_at=now)
    )
    await database.commit()
