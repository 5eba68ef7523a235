"""Logs each request, and answers for an exception that no handler took."""

import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sectormark.middleware.error_responses import create_error_response, report_server_error

logger = structlog.get_logger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        scope.setdefault("state", {})["started_at"] = started_at
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            if status_code is not None:
                # The server then aborts the connection, so a partial download cannot look whole.
                raise
            response = create_error_response(report_server_error(error))
            await response(scope, receive, send_and_record_status)
        finally:
            # The query string is left out: it can hold a search term or a position.
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                user_id=scope["state"].get("user_id"),
            )
