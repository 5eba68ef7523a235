"""Turns every exception into a `{code, detail}` response."""

import errno

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from sectormark.database import DatabaseConnectionError
from sectormark.errors import ApiError, ErrorCode, describe_validation_errors

logger = structlog.get_logger(__name__)

DISK_FULL_SQLSTATE = "53100"
# Connection exception, insufficient resources, operator intervention, system error.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57", "58")
CODE_BY_FRAMEWORK_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(mode="json"), error.status_code, error.headers)


def report_server_error(error: BaseException) -> ApiError:
    """Log `error` and return what the client is told, so that it knows whether to retry."""
    sqlstate = getattr(error.orig, "sqlstate", None) if isinstance(error, exc.DBAPIError) else None
    error_number = error.errno if isinstance(error, OSError) else None

    if sqlstate == DISK_FULL_SQLSTATE or error_number in (errno.ENOSPC, errno.EDQUOT):
        api_error = ApiError(ErrorCode.STORAGE_FULL, "The server's storage is full.")
    elif (
        isinstance(error, DatabaseConnectionError | ConnectionError | exc.TimeoutError)
        or (isinstance(error, exc.DBAPIError) and error.connection_invalidated)
        or (sqlstate or "").startswith(UNAVAILABLE_SQLSTATE_CLASSES)
    ):
        api_error = ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
    elif isinstance(error, OSError):
        api_error = ApiError(ErrorCode.STORAGE_UNAVAILABLE, "The media storage is unavailable.")
    else:
        api_error = ApiError(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly.")

    logger.error(
        "request_failed", code=api_error.code, sqlstate=sqlstate, errno=error_number, exc_info=error
    )
    return api_error


def convert_http_exception(error: HTTPException) -> ApiError:
    if isinstance(error, ApiError):
        return error
    # FastAPI reports a failure to spool an upload to disk as the client's mistake.
    if isinstance(error.__cause__, OSError):
        return report_server_error(error.__cause__)
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return ApiError(code, error.detail, headers=dict(error.headers or {}))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(convert_http_exception(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, detail))
