"""Attempt limits for each account. Not for each address: a team shares one satellite link."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import AttemptCounter
from sectormark.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Throttle:
    action: str
    max_attempt_count: int
    window: timedelta

    def build_key(self, account: str) -> bytes:
        return hashlib.sha256(f"{self.action}:{account}".encode()).digest()

    async def count_attempt(self, session: AsyncSession, account: str) -> None:
        """Count an attempt before it is checked, and commit, so parallel guesses all count."""
        now = datetime.now(UTC)
        is_expired = AttemptCounter.expires_at <= now
        result = await session.execute(
            insert(AttemptCounter)
            .values(key=self.build_key(account), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key],
                set_={
                    "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=AttemptCounter.expires_at
                    ),
                },
            )
            .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        await session.commit()
        if attempt_count > self.max_attempt_count:
            raise ApiError(
                ErrorCode.TOO_MANY_ATTEMPTS,
                f"More than {self.max_attempt_count} {self.action} attempts for this account.",
                headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
            )

    async def refund_attempt(self, session: AsyncSession, account: str) -> None:
        """Take back one successful attempt and keep the failed ones."""
        await session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == self.build_key(account))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )

    async def clear_attempts(self, session: AsyncSession, account: str) -> None:
        await session.execute(
            delete(AttemptCounter).where(AttemptCounter.key == self.build_key(account))
        )


SIGN_IN_THROTTLE = Throttle("sign-in", 10, timedelta(minutes=5))
PASSWORD_CHECK_THROTTLE = Throttle("password", 10, timedelta(minutes=5))
RESET_REQUEST_THROTTLE = Throttle("reset request", 5, timedelta(hours=1))
RESET_CODE_THROTTLE = Throttle("reset code", 5, timedelta(minutes=15))
TEAM_CODE_THROTTLE = Throttle("team code", 10, timedelta(minutes=15))
