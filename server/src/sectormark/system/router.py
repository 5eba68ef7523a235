from importlib.metadata import version
from uuid import uuid4

import aiofiles.os
from fastapi import APIRouter
from sqlalchemy import select

from sectormark.addresses.lookup import has_addresses
from sectormark.database import DatabaseSession
from sectormark.photos.pending_file import write_file_atomically
from sectormark.settings import AppSettings
from sectormark.system.schemas import ClientConfig, Health
from sectormark.teams.models import Team
from sectormark.templates.registry import list_templates
from sectormark.templates.schemas import FormTemplate

SERVER_VERSION = version("sectormark")

router = APIRouter(tags=["system"])


@router.get("/health")
async def get_health() -> Health:
    """Answer without touching the database. Phones use this as their connectivity probe."""
    return Health(service="sectormark")


@router.get("/ready")
async def get_readiness(session: DatabaseSession, settings: AppSettings) -> Health:
    """Succeed only if the database answers and the media directory takes a file."""
    await session.execute(select(Team.id).limit(1))
    probe_path = settings.media_directory / f"{uuid4()}.probe"
    await write_file_atomically(probe_path, b"ready")
    await aiofiles.os.remove(probe_path)
    return Health(service="sectormark")


@router.get("/config")
async def get_config(session: DatabaseSession, settings: AppSettings) -> ClientConfig:
    """Which optional features this server has."""
    return ClientConfig(
        version=SERVER_VERSION,
        mapbox_token=settings.mapbox_token,
        is_mail_configured=settings.smtp_host is not None,
        has_addresses=await has_addresses(session),
    )


@router.get("/templates", response_model_exclude_unset=True)
async def get_templates() -> list[FormTemplate]:
    """Every version of every form template."""
    return list(list_templates())
