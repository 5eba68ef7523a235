"""Account deletion. The team keeps the records, under an anonymous author."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import PasswordResetCode
from sectormark.auth.sessions import revoke_user_sessions
from sectormark.records.authors import remove_author_answers, republish_author_records
from sectormark.teams.memberships import check_other_admin_exists
from sectormark.teams.models import Membership
from sectormark.teams.service import lock_team
from sectormark.users.models import User


async def anonymize_user(session: AsyncSession, user: User) -> None:
    """Erase the account's personal data. Raises `last_admin` if a team depends on it."""
    team_ids = await session.scalars(
        # A fixed order, so that two deletions cannot deadlock.
        select(Membership.team_id).where(Membership.user_id == user.id).order_by(Membership.team_id)
    )
    for team_id in team_ids.all():
        await lock_team(session, team_id)
        await check_other_admin_exists(session, team_id, user.id)
        await remove_author_answers(session, team_id, user.id)
        await republish_author_records(session, team_id, user.id)

    await session.execute(delete(Membership).where(Membership.user_id == user.id))
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    await revoke_user_sessions(session, user.id)
    user.email = user.display_name = user.password_hash = None
