"""The one check that guards everything under `/teams/{teamId}`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.auth.dependencies import REVOKED_SESSION_DETAIL, Claims
from sectormark.auth.models import AuthSession
from sectormark.auth.tokens import TokenClaims, create_authentication_error
from sectormark.database import DatabaseSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.teams.models import Membership, Team
from sectormark.teams.schemas import MembershipState, Role

TEAM_PREFIX = "/teams/{teamId}"
TeamId = Annotated[UUID, Path(alias="teamId")]

# Session, membership and team in one round trip, since every sync request starts with this.
ACCESS_QUERY = (
    select(
        Membership.id.label("membership_id"),
        Membership.role,
        Membership.last_sync_at,
        Team.current_incident_id,
        Team.change_sequence,
        Team.database_epoch,
    )
    .select_from(AuthSession)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == AuthSession.user_id,
            Membership.team_id == bindparam("team_id"),
            Membership.state == MembershipState.APPROVED,
        ),
    )
    .outerjoin(Team, Team.id == Membership.team_id)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class TeamAccess:
    """An approved member, and the state of their team when the request began."""

    team_id: UUID
    user_id: UUID
    membership_id: UUID
    is_admin: bool
    is_browser: bool
    last_sync_at: datetime | None
    current_incident_id: UUID
    change_sequence: int
    database_epoch: UUID


async def load_team_access(
    connection: AsyncConnection, team_id: UUID, claims: TokenClaims
) -> TeamAccess:
    """The two upload routes call this on the upload engine. The others depend on `MemberAccess`."""
    result = await connection.execute(
        ACCESS_QUERY, {"team_id": team_id, "session_id": claims.session_id}
    )
    row = result.one_or_none()
    if row is None:
        raise create_authentication_error(REVOKED_SESSION_DETAIL)
    if row.membership_id is None:
        raise ApiError(ErrorCode.NOT_APPROVED_MEMBER, "The user is not an approved team member.")
    return TeamAccess(
        team_id=team_id,
        user_id=claims.user_id,
        membership_id=row.membership_id,
        is_admin=row.role is Role.TEAM_ADMIN,
        is_browser=claims.is_browser,
        last_sync_at=row.last_sync_at,
        current_incident_id=row.current_incident_id,
        change_sequence=row.change_sequence,
        database_epoch=row.database_epoch,
    )


async def require_approved_membership(
    team_id: TeamId, claims: Claims, session: DatabaseSession
) -> TeamAccess:
    return await load_team_access(await session.connection(), team_id, claims)


MemberAccess = Annotated[TeamAccess, Depends(require_approved_membership)]


def check_admin(access: TeamAccess) -> None:
    if not access.is_admin:
        raise ApiError(ErrorCode.ADMIN_REQUIRED, "This action requires the teamAdmin role.")


async def require_admin(access: MemberAccess) -> TeamAccess:
    check_admin(access)
    return access


AdminAccess = Annotated[TeamAccess, Depends(require_admin)]
