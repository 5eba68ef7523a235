"""Every route of the API, and the OpenAPI document that describes them."""

from fastapi import APIRouter, FastAPI
from starlette.types import Lifespan

from sectormark.addresses.router import router as addresses_router
from sectormark.auth.router import browser_router
from sectormark.auth.router import router as auth_router
from sectormark.browse.router import router as browse_router
from sectormark.errors import ErrorBody
from sectormark.exports.router import router as exports_router
from sectormark.messages.router import router as messages_router
from sectormark.photos.router import router as photos_router
from sectormark.records.router import router as records_router
from sectormark.schemas import API_PREFIX
from sectormark.system.router import SERVER_VERSION
from sectormark.system.router import router as system_router
from sectormark.teams.membership_router import router as memberships_router
from sectormark.teams.router import router as teams_router
from sectormark.users.router import router as users_router

# Routes are matched in order, so those that every sync uses come first.
ROUTERS: tuple[APIRouter, ...] = (
    records_router,
    photos_router,
    messages_router,
    memberships_router,
    system_router,
    auth_router,
    browser_router,
    users_router,
    teams_router,
    browse_router,
    addresses_router,
    exports_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes without settings, a database or middleware. See `create_app`."""
    api = FastAPI(
        lifespan=lifespan,
        title="Sectormark",
        version=SERVER_VERSION,
        openapi_url=f"{API_PREFIX}/openapi.json",
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Otherwise each request looks for an OpenTelemetry provider, and none is configured.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    for router in ROUTERS:
        api.include_router(router, prefix=API_PREFIX)
    return api
