"""The API's error codes and the exception that carries one."""

from collections.abc import Sequence
from enum import StrEnum

from fastapi import HTTPException
from pydantic_core import ErrorDetails

from sectormark.schemas import ApiModel


class ErrorCode(StrEnum):
    """Stable codes. Clients choose the text that users see from these."""

    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_ENCODING = "unsupported_encoding"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    STORAGE_FULL = "storage_full"
    STORAGE_UNAVAILABLE = "storage_unavailable"

    NOT_AUTHENTICATED = "not_authenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_REFRESH_TOKEN = "invalid_refresh_token"
    INVALID_ORIGIN = "invalid_origin"
    EMAIL_TAKEN = "email_taken"
    WRONG_PASSWORD = "wrong_password"
    INVALID_RESET_CODE = "invalid_reset_code"
    MAIL_NOT_CONFIGURED = "mail_not_configured"

    UNKNOWN_TEAM_CODE = "unknown_team_code"
    MEMBERSHIP_NOT_FOUND = "membership_not_found"
    NOT_APPROVED_MEMBER = "not_approved_member"
    ADMIN_REQUIRED = "admin_required"
    LAST_ADMIN = "last_admin"
    INVALID_MEMBERSHIP_CHANGE = "invalid_membership_change"
    INCIDENT_NOT_FOUND = "incident_not_found"

    INVALID_MUTATION = "invalid_mutation"
    INVALID_PAYLOAD = "invalid_payload"
    NOT_RECORD_AUTHOR = "not_record_author"
    RECORD_DELETED = "record_deleted"
    REVISION_CONFLICT = "revision_conflict"
    RECORD_NOT_FOUND = "record_not_found"
    TEMPLATE_NOT_FOUND = "template_not_found"

    PHOTO_NOT_FOUND = "photo_not_found"
    PHOTO_PENDING = "photo_pending"
    INVALID_PHOTO = "invalid_photo"
    PHOTO_TOO_LARGE = "photo_too_large"


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_ENCODING: 415,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_FULL: 507,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_REFRESH_TOKEN: 401,
    ErrorCode.INVALID_ORIGIN: 403,
    ErrorCode.EMAIL_TAKEN: 409,
    # Not 401, which makes a client refresh its token and send the request again.
    ErrorCode.WRONG_PASSWORD: 400,
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.MAIL_NOT_CONFIGURED: 409,
    ErrorCode.UNKNOWN_TEAM_CODE: 404,
    ErrorCode.MEMBERSHIP_NOT_FOUND: 404,
    ErrorCode.NOT_APPROVED_MEMBER: 403,
    ErrorCode.ADMIN_REQUIRED: 403,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.INVALID_MEMBERSHIP_CHANGE: 409,
    ErrorCode.INCIDENT_NOT_FOUND: 404,
    ErrorCode.INVALID_MUTATION: 422,
    ErrorCode.INVALID_PAYLOAD: 422,
    ErrorCode.NOT_RECORD_AUTHOR: 403,
    ErrorCode.RECORD_DELETED: 410,
    ErrorCode.REVISION_CONFLICT: 409,
    ErrorCode.RECORD_NOT_FOUND: 404,
    ErrorCode.TEMPLATE_NOT_FOUND: 404,
    ErrorCode.PHOTO_NOT_FOUND: 404,
    ErrorCode.PHOTO_PENDING: 404,
    ErrorCode.INVALID_PHOTO: 415,
    ErrorCode.PHOTO_TOO_LARGE: 413,
}


class ErrorBody(ApiModel):
    code: ErrorCode
    detail: str


class ApiError(HTTPException):
    """A refusal. `detail` is technical English and never contains a submitted value."""

    def __init__(
        self, code: ErrorCode, detail: str, *, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(HTTP_STATUS_BY_CODE[code], detail, headers)
        self.code = code

    @property
    def body(self) -> ErrorBody:
        return ErrorBody(code=self.code, detail=self.detail)


MAX_DESCRIBED_ERROR_COUNT = 3
LIMIT_CONTEXT_KEYS = ("min_length", "max_length", "ge", "le")


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each error's location, type and limit. Pydantic's own messages can quote the input."""
    descriptions = []
    for error in errors[:MAX_DESCRIBED_ERROR_COUNT]:
        # A part with "[" is the label of a union member, not a key.
        location = ".".join(str(part)[:40] for part in error["loc"] if "[" not in str(part))
        context = error.get("ctx", {})
        limits = "".join(f" ({key} {context[key]})" for key in LIMIT_CONTEXT_KEYS if key in context)
        descriptions.append(f"{location or 'value'}: {error['type']}{limits}")
    return "; ".join(descriptions).encode("ascii", "backslashreplace").decode()
