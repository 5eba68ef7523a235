"""The ASGI application: the API, its middleware, the scheduled jobs and the web manager."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from sectormark.api import create_api
from sectormark.database import open_database, open_upload_engine
from sectormark.logs import configure_logging
from sectormark.maintenance.scheduler import run_scheduler
from sectormark.middleware.error_responses import add_error_handlers
from sectormark.middleware.request_body import RequestBodyMiddleware
from sectormark.middleware.request_log import RequestLogMiddleware
from sectormark.middleware.response_headers import ResponseHeadersMiddleware
from sectormark.photos.storage import PhotoStorage
from sectormark.settings import Settings

MANAGER_DIRECTORY = Path(__file__).parent / "static"
# Higher levels cost more CPU than they save in bytes.
GZIP_LEVEL = 4
# At the default of 700, the collector scans a batch of mutations many times while it is in use.
GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger(__name__)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with open_database(settings) as session_factory, open_upload_engine(settings) as engine:
        app.state.upload_engine = engine
        app.state.session_factory = session_factory
        with run_scheduler(session_factory, PhotoStorage(settings.media_directory)):
            yield


def create_app(settings: Settings, manager_directory: Path = MANAGER_DIRECTORY) -> FastAPI:
    app = create_api(lifespan)
    app.state.settings = settings
    app.state.semaphores = {}
    add_error_handlers(app)
    # Innermost first.
    app.add_middleware(RequestBodyMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(ResponseHeadersMiddleware, allows_mapbox=settings.mapbox_token is not None)

    if (manager_directory / "index.html").is_file():
        app.frontend("/", directory=manager_directory, fallback="index.html")
    else:
        logger.warning("manager_not_built", directory=str(manager_directory))
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each Uvicorn worker calls."""
    settings = Settings()
    configure_logging(settings.log_level)
    app = create_app(settings)
    # What exists by now lives as long as the process, so the collector need not scan it again.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
