from typing import Annotated

from sectormark.schemas import ApiModel, constrain_text
from sectormark.users.schemas import DisplayName, Email, NewPassword, Password, UserProfile


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SignInRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, constrain_text(256)]


class AuthTokens(ApiModel):
    access_token: str
    refresh_token: str
    user: UserProfile


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: Annotated[str, constrain_text(32)]
    new_password: NewPassword
