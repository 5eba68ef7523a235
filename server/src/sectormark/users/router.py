from fastapi import APIRouter

from sectormark.auth.dependencies import Claims, CurrentUser
from sectormark.database import DatabaseSession
from sectormark.users.deletion import anonymize_user
from sectormark.users.schemas import AccountDeletion, PasswordChange, ProfileUpdate, UserProfile
from sectormark.users.service import build_profile, confirm_password, set_password

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserProfile:
    return await build_profile(session, user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: DatabaseSession
) -> UserProfile:
    user.display_name = body.display_name
    await session.commit()
    return await build_profile(session, user)


@router.post("/change-password", status_code=204)
async def change_password(
    body: PasswordChange, user: CurrentUser, claims: Claims, session: DatabaseSession
) -> None:
    """Set the password and revoke every session except the caller's."""
    await confirm_password(session, user, body.current_password)
    await set_password(session, user, body.new_password, except_session_id=claims.session_id)
    await session.commit()


@router.post("/delete", status_code=204)
async def delete_account(
    body: AccountDeletion, user: CurrentUser, session: DatabaseSession
) -> None:
    """Erase the account and keep its records. Refused for a team's last admin."""
    await confirm_password(session, user, body.password)
    await anonymize_user(session, user)
    await session.commit()
