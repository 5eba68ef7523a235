"""Sends notices over SMTP after the response, so a slow mail server delays nobody."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

import structlog
from fastapi import BackgroundTasks, Depends
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from sectormark.mail.notices import Notice
from sectormark.settings import AppSettings, Settings

SMTP_TIMEOUT_SECONDS = 30

logger = structlog.get_logger(__name__)


def build_connection_config(settings: Settings) -> ConnectionConfig | None:
    if settings.smtp_host is None or settings.smtp_from is None:
        return None
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Sectormark",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def send_notice(config: ConnectionConfig, recipient: str, notice: Notice) -> None:
    """Log a failure and give up: the app and the manager show the same facts."""
    try:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            # A line break in a name would otherwise end the header.
            subject=" ".join(notice.subject.split()),
            body=notice.body,
            subtype=MessageType.plain,
        )
        await FastMail(config).send_message(message)
    except Exception as error:
        logger.error("mail_failed", smtp_host=config.MAIL_SERVER, exc_info=error)


@dataclass(frozen=True)
class Mailer:
    settings: Settings
    background_tasks: BackgroundTasks

    def queue_notice(self, recipients: Sequence[str], notice: Notice) -> None:
        """Do nothing on a server without SMTP settings."""
        config = build_connection_config(self.settings)
        if config is None:
            return
        for recipient in recipients:
            self.background_tasks.add_task(send_notice, config, recipient, notice)


async def get_mailer(settings: AppSettings, background_tasks: BackgroundTasks) -> Mailer:
    return Mailer(settings, background_tasks)


RequestMailer = Annotated[Mailer, Depends(get_mailer)]
