from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from sectormark.schemas import ApiModel, Instant, constrain_text
from sectormark.teams.schemas import Role

Email = Annotated[EmailStr, AfterValidator(str.lower)]
DisplayName = Annotated[str, constrain_text(80, min_length=1, strip=True)]
NewPassword = Annotated[str, constrain_text(256, min_length=8)]
Password = Annotated[str, constrain_text(256)]


class UserProfile(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    created_at: Instant


class ProfileUpdate(ApiModel):
    display_name: DisplayName


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(ApiModel):
    password: Password
