"""Random, expiring, single-use codes for "Forgot password"."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import PasswordResetCode
from sectormark.auth.throttle import RESET_CODE_THROTTLE, RESET_REQUEST_THROTTLE
from sectormark.errors import ApiError, ErrorCode
from sectormark.settings import Settings
from sectormark.users.models import User
from sectormark.users.service import find_user_by_email

RESET_CODE_DIGIT_COUNT = 8
RESET_CODE_LIFETIME = timedelta(minutes=30)


def hash_reset_code(settings: Settings, code: str) -> bytes:
    # Keyed, because eight digits could be recovered from a plain hash in a leaked backup.
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, "".join(code.split()).encode(), "sha256")


async def issue_reset_code(session: AsyncSession, settings: Settings, email: str) -> str | None:
    """Replace the account's code and return the new one, or None if `email` has no account."""
    await RESET_REQUEST_THROTTLE.count_attempt(session, email)
    user = await find_user_by_email(session, email)
    if user is None:
        return None
    code = f"{secrets.randbelow(10**RESET_CODE_DIGIT_COUNT):0{RESET_CODE_DIGIT_COUNT}}"
    columns = {
        "code_hash": hash_reset_code(settings, code),
        "expires_at": datetime.now(UTC) + RESET_CODE_LIFETIME,
    }
    await session.execute(
        insert(PasswordResetCode)
        .values(user_id=user.id, **columns)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=columns)
    )
    return code


async def redeem_reset_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> User:
    await RESET_CODE_THROTTLE.count_attempt(session, email)
    user = await find_user_by_email(session, email)
    is_redeemed = user and await session.scalar(
        delete(PasswordResetCode)
        .where(
            PasswordResetCode.user_id == user.id,
            PasswordResetCode.code_hash == hash_reset_code(settings, code),
            PasswordResetCode.expires_at > datetime.now(UTC),
        )
        .returning(PasswordResetCode.user_id)
    )
    if user is None or not is_redeemed:
        raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is wrong, expired or already used.")
    await RESET_CODE_THROTTLE.clear_attempts(session, email)
    return user
