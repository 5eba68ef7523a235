"""Identifies the caller from a bearer token or the manager's cookie."""

import time
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from sectormark.auth.models import AuthSession
from sectormark.auth.tokens import TokenClaims, create_authentication_error, decode_access_token
from sectormark.database import DatabaseSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.settings import get_settings
from sectormark.users.models import User

SESSION_COOKIE_NAME = "sectormark_session"
REVOKED_SESSION_DETAIL = "The session has been revoked."

bearer_scheme = HTTPBearer(auto_error=False)
cookie_scheme = APIKeyCookie(name=SESSION_COOKIE_NAME, auto_error=False)


async def require_same_origin(request: Request) -> None:
    """Refuse a state-changing request that another site's page made with our cookie."""
    if request.method in ("GET", "HEAD"):
        return
    _, _, origin_host = request.headers.get("origin", "").partition("://")
    if origin_host != request.headers.get("host"):
        raise ApiError(ErrorCode.INVALID_ORIGIN, "The Origin header does not match Host.")


async def read_token_claims(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    cookie: Annotated[str | None, Depends(cookie_scheme)],
) -> TokenClaims:
    """Check the token's signature and expiry. The caller must check that its session exists."""
    settings = await get_settings(request)
    if bearer:
        # This runs after the body has arrived. On a slow link, a photo can outlast any token, so
        # the token need only have been valid when the request began.
        elapsed_seconds = time.perf_counter() - request.state.started_at
        claims = decode_access_token(
            settings, bearer.credentials, is_browser=False, leeway_seconds=elapsed_seconds
        )
    elif cookie:
        await require_same_origin(request)
        claims = decode_access_token(settings, cookie, is_browser=True)
    else:
        raise create_authentication_error("The request has no access token.")
    request.state.user_id = str(claims.user_id)
    return claims


Claims = Annotated[TokenClaims, Depends(read_token_claims)]


async def require_user(claims: Claims, session: DatabaseSession) -> User:
    user = await session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == claims.session_id)
    )
    if user is None:
        raise create_authentication_error(REVOKED_SESSION_DETAIL)
    return user


CurrentUser = Annotated[User, Depends(require_user)]
