"""Security and cache headers for every response."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAPBOX_ORIGIN = "https://api.mapbox.com"
IMMUTABLE = "max-age=31536000, immutable"

# Kept short, because a phone receives these with every response on a slow link.
API_HEADERS = {
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
}


def build_manager_headers(*, allows_mapbox: bool) -> dict[str, str]:
    tile_source = f" {MAPBOX_ORIGIN}" if allows_mapbox else ""
    directives = (
        "default-src 'self'",
        f"connect-src 'self'{tile_source}",
        # MapLibre decodes tiles through blob URLs, and its stylesheet embeds icons.
        f"img-src 'self' data: blob:{tile_source}",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    )
    return {
        **API_HEADERS,
        "content-security-policy": "; ".join(directives),
        "cross-origin-opener-policy": "same-origin",
        "permissions-policy": "camera=(), geolocation=(), microphone=()",
        # Mapbox checks the origin of a URL-restricted token against the referrer.
        "referrer-policy": "strict-origin",
    }


def choose_cache_control(path: str, status_code: int) -> str:
    if path.startswith("/api/"):
        return "no-store"
    # The names of the manager's assets contain a hash of their content.
    return IMMUTABLE if path.startswith("/assets/") and status_code == 200 else "no-cache"


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp, *, allows_mapbox: bool) -> None:
        self.app = app
        self.manager_headers = build_manager_headers(allows_mapbox=allows_mapbox)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        path: str = scope["path"]

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(API_HEADERS if path.startswith("/api/") else self.manager_headers)
                headers.setdefault("cache-control", choose_cache_control(path, message["status"]))
                if scope["scheme"] == "https":
                    headers["strict-transport-security"] = "max-age=31536000"
            await send(message)

        await self.app(scope, receive, send_with_headers)
