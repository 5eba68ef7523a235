"""Sessions and their refresh tokens. The caller commits."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import AuthSession, RefreshToken
from sectormark.errors import ApiError, ErrorCode

# Counted from the last refresh, and longer than a deployment without signal.
PHONE_SESSION_LIFETIME = timedelta(days=90)
BROWSER_SESSION_LIFETIME = timedelta(days=14)


def hash_refresh_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def start_session(session: AsyncSession, user_id: UUID, lifetime: timedelta) -> AuthSession:
    auth_session = AuthSession(user_id=user_id, expires_at=datetime.now(UTC) + lifetime)
    session.add(auth_session)
    await session.flush()
    return auth_session


def issue_refresh_token(session: AsyncSession, session_id: UUID, generation: int) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=hash_refresh_token(token), session_id=session_id, generation=generation
        )
    )
    return token


async def rotate_refresh_token(session: AsyncSession, token: str) -> tuple[AuthSession, str]:
    """Issue generation n + 1 for a token of generation n, and revoke only those below n.

    `token` stays valid until a later generation is used, so a lost response signs nobody out.
    """
    now = datetime.now(UTC)
    result = await session.execute(
        select(AuthSession, RefreshToken.generation)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == hash_refresh_token(token), AuthSession.expires_at > now)
        .with_for_update(of=AuthSession)
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refreshToken is unknown or expired.")
    auth_session, generation = row
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == auth_session.id, RefreshToken.generation < generation
        )
    )
    auth_session.expires_at = now + PHONE_SESSION_LIFETIME
    return auth_session, issue_refresh_token(session, auth_session.id, generation + 1)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))


async def revoke_session_of_token(session: AsyncSession, token: str) -> None:
    session_id = await session.scalar(
        select(RefreshToken.session_id).where(RefreshToken.token_hash == hash_refresh_token(token))
    )
    if session_id:
        await revoke_session(session, session_id)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(except_session_id)
        )
    )
