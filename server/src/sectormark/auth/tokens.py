"""Signed access tokens. A phone sends one as a bearer token, a browser as a cookie."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from sectormark.auth.models import AuthSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.settings import Settings

ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 1024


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


# A client sends the same token for minutes, and PyJWT checks each character of it in Python.
@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def verify_signature(token: str, secret_key: SecretStr) -> tuple[UUID, UUID, int]:
    """Return the user id, the session id and the expiry time, which the caller must check."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise create_authentication_error("The access token is invalid.") from error
    return UUID(claims["sub"]), UUID(claims["sid"]), claims["exp"]


def decode_access_token(
    settings: Settings, token: str, *, is_browser: bool, leeway_seconds: float = 0
) -> TokenClaims:
    user_id, session_id, expires_at = verify_signature(token, settings.secret_key)
    if expires_at <= time.time() - leeway_seconds:
        raise create_authentication_error("The access token has expired.")
    return TokenClaims(user_id, session_id, is_browser)
