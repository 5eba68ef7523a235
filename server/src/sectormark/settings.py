"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends, Request
from pydantic import EmailStr, Field, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path = Path("media")
    database_pool_size: PositiveInt = 6
    access_token_lifetime_seconds: PositiveInt = 900
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    mapbox_token: str | None = None

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return url

    @field_validator("log_level", mode="before")
    @classmethod
    def normalize_log_level(cls, level: str) -> str:
        return level.upper()

    @field_validator("mapbox_token")
    @classmethod
    def check_mapbox_token(cls, token: str | None) -> str | None:
        if token is not None and not token.startswith("pk."):
            raise ValueError("must be a public token (pk.), because browsers receive it")
        return token

    @model_validator(mode="after")
    def check_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
