"""Signed access tokens. A phone sends one as a bearer token, a browser as a cookie."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from sectormark.auth.models import AuthSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    is_browser: bool


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_authentication_error(detail: str) -> ApiError:
    return ApiError(ErrorCode.NOT_AUTHENTICATED, detail, headers={"WWW-Authenticate": "Bearer"})


def encode_access_token(settings: Settings, auth_session: AuthSession, lifetime: timedelta) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": datetime.now(UTC) + lifetime,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key), ALGORITHM)


def decode_access_token(
    settings: Settings, token: str, *, is_browser: bool, leeway_seconds: float = 0
) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.secret_key),
            algorithms=[ALGORITHM],
            leeway=leeway_seconds,
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise create_authentication_error("The access token is invalid or expired.") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), is_browser)
