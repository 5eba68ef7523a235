"""Accounts and their passwords. The caller commits."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import PasswordResetCode
from sectormark.auth.passwords import hash_password, verify_password
from sectormark.auth.sessions import revoke_user_sessions
from sectormark.auth.throttle import PASSWORD_CHECK_THROTTLE, SIGN_IN_THROTTLE
from sectormark.errors import ApiError, ErrorCode
from sectormark.teams.memberships import find_current_membership
from sectormark.teams.schemas import Role
from sectormark.users.models import User
from sectormark.users.schemas import UserProfile


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def create_user(session: AsyncSession, email: str, display_name: str, password: str) -> User:
    password_hash = await hash_password(password)
    user = await session.scalar(
        insert(User)
        .values(email=email, display_name=display_name, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.")
    return user


async def authenticate_user(session: AsyncSession, email: str, password: str) -> User:
    user = await find_user_by_email(session, email)
    # This commits, so no connection is held while the password waits to be hashed.
    await SIGN_IN_THROTTLE.count_attempt(session, email)
    is_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong.")
    await SIGN_IN_THROTTLE.clear_attempts(session, email)
    return user


async def confirm_password(session: AsyncSession, user: User, password: str) -> None:
    await PASSWORD_CHECK_THROTTLE.count_attempt(session, str(user.id))
    if not await verify_password(password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "The current password is wrong.")
    await PASSWORD_CHECK_THROTTLE.clear_attempts(session, str(user.id))


async def set_password(
    session: AsyncSession, user: User, password: str, *, except_session_id: UUID | None = None
) -> None:
    """Replace the password, lift a sign-in lockout, and revoke sessions and the reset code."""
    user.password_hash = await hash_password(password)
    await revoke_user_sessions(session, user.id, except_session_id=except_session_id)
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    if user.email:
        await SIGN_IN_THROTTLE.clear_attempts(session, user.email)


async def build_profile(session: AsyncSession, user: User) -> UserProfile:
    membership = await find_current_membership(session, user.id)
    return UserProfile(
        id=user.id,
        email=user.email or "",
        display_name=user.display_name or "",
        role=membership.role if membership else Role.MEMBER,
        created_at=user.created_at,
    )
