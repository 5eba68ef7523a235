"""Authentication for phones, with tokens, and for the manager, with a cookie."""

from contextlib import suppress
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth import sessions
from sectormark.auth.dependencies import SESSION_COOKIE_NAME, cookie_scheme, require_same_origin
from sectormark.auth.models import AuthSession
from sectormark.auth.password_reset import RESET_CODE_LIFETIME, issue_reset_code, redeem_reset_code
from sectormark.auth.schemas import (
    AuthTokens,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
)
from sectormark.auth.tokens import decode_access_token, encode_access_token
from sectormark.database import DatabaseSession
from sectormark.errors import ApiError, ErrorCode
from sectormark.mail.mailer import RequestMailer
from sectormark.mail.notices import compose_reset_code_notice
from sectormark.settings import AppSettings, Settings
from sectormark.users.models import User
from sectormark.users.schemas import UserProfile
from sectormark.users.service import authenticate_user, build_profile, create_user, set_password

COOKIE_PATH = "/api"

router = APIRouter(prefix="/auth", tags=["auth"])
browser_router = APIRouter(
    prefix="/auth/browser", tags=["auth"], dependencies=[Depends(require_same_origin)]
)


async def commit_tokens(
    session: AsyncSession, settings: Settings, auth_session: AuthSession, refresh_token: str
) -> AuthTokens:
    profile = await build_profile(session, await session.get_one(User, auth_session.user_id))
    await session.commit()
    lifetime = timedelta(seconds=settings.access_token_lifetime_seconds)
    return AuthTokens(
        access_token=encode_access_token(settings, auth_session, lifetime),
        refresh_token=refresh_token,
        user=profile,
    )


async def start_phone_session(session: AsyncSession, settings: Settings, user: User) -> AuthTokens:
    auth_session = await sessions.start_session(session, user.id, sessions.PHONE_SESSION_LIFETIME)
    refresh_token = sessions.issue_refresh_token(session, auth_session.id, generation=1)
    return await commit_tokens(session, settings, auth_session, refresh_token)


async def start_browser_session(
    request: Request, response: Response, session: AsyncSession, settings: Settings, user: User
) -> UserProfile:
    lifetime = sessions.BROWSER_SESSION_LIFETIME
    auth_session = await sessions.start_session(session, user.id, lifetime)
    profile = await build_profile(session, user)
    await session.commit()
    response.set_cookie(
        SESSION_COOKIE_NAME,
        encode_access_token(settings, auth_session, lifetime),
        max_age=int(lifetime.total_seconds()),
        path=COOKIE_PATH,
        # The page's origin, because a proxy may have terminated TLS without telling us.
        secure=request.headers["origin"].startswith("https://"),
        httponly=True,
        samesite="strict",
    )
    return profile


@router.post("/sign-up", status_code=201)
async def sign_up(
    body: SignUpRequest, session: DatabaseSession, settings: AppSettings
) -> AuthTokens:
    user = await create_user(session, body.email, body.display_name, body.password)
    return await start_phone_session(session, settings, user)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings
) -> AuthTokens:
    user = await authenticate_user(session, body.email, body.password)
    return await start_phone_session(session, settings, user)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> AuthTokens:
    auth_session, refresh_token = await sessions.rotate_refresh_token(session, body.refresh_token)
    return await commit_tokens(session, settings, auth_session, refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await sessions.revoke_session_of_token(session, body.refresh_token)
    await session.commit()


@router.post("/forgot-password", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: RequestMailer,
) -> None:
    """Mail an eight-digit code. The response is the same whether or not the account exists."""
    if settings.smtp_host is None:
        raise ApiError(ErrorCode.MAIL_NOT_CONFIGURED, "The server has no SMTP_HOST.")
    code = await issue_reset_code(session, settings, body.email)
    await session.commit()
    if code:
        mailer.queue_notice([body.email], compose_reset_code_notice(code, RESET_CODE_LIFETIME))


@router.post("/reset-password", status_code=204)
async def reset_password(
    body: PasswordResetConfirmation, session: DatabaseSession, settings: AppSettings
) -> None:
    """Set the password and revoke every session of the account."""
    user = await redeem_reset_code(session, settings, body.email, body.code)
    await set_password(session, user, body.new_password)
    await session.commit()


@browser_router.post("/sign-up", status_code=201)
async def sign_up_browser(
    body: SignUpRequest,
    request: Request,
    response: Response,
    session: DatabaseSession,
    settings: AppSettings,
) -> UserProfile:
    user = await create_user(session, body.email, body.display_name, body.password)
    return await start_browser_session(request, response, session, settings, user)


@browser_router.post("/sign-in")
async def sign_in_browser(
    body: SignInRequest,
    request: Request,
    response: Response,
    session: DatabaseSession,
    settings: AppSettings,
) -> UserProfile:
    user = await authenticate_user(session, body.email, body.password)
    return await start_browser_session(request, response, session, settings, user)


@browser_router.post("/sign-out", status_code=204)
async def sign_out_browser(
    cookie: Annotated[str | None, Depends(cookie_scheme)],
    response: Response,
    session: DatabaseSession,
    settings: AppSettings,
) -> None:
    # An expired or missing cookie has no session left to revoke.
    with suppress(ApiError):
        claims = decode_access_token(settings, cookie or "", is_browser=True)
        await sessions.revoke_session(session, claims.session_id)
        await session.commit()
    response.delete_cookie(SESSION_COOKIE_NAME, path=COOKIE_PATH)
