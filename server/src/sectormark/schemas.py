"""The base model and the scalar types that every request and response schema shares."""

from datetime import MAXYEAR, MINYEAR, UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

API_PREFIX = "/api/v1"
MAX_INT32 = 2**31 - 1
MAX_SAFE_INTEGER = 2**53 - 1
DATE_TIME_SCHEMA: dict[str, Any] = {"type": "string", "format": "date-time"}


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Unknown keys are ignored, for version skew."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def constrain_text(
    max_length: int, *, min_length: int = 0, strip: bool = False
) -> StringConstraints:
    """Limit a string to what PostgreSQL stores: no NUL. Pydantic refuses unpaired surrogates."""
    return StringConstraints(
        min_length=min_length,
        max_length=max_length,
        pattern=r"^[^\x00]*$",
        strip_whitespace=strip,
    )


def convert_to_utc(value: datetime) -> datetime:
    # The margin keeps the conversion inside the range of `datetime`.
    if not MINYEAR < value.year < MAXYEAR:
        raise ValueError("year must be between 2 and 9998")
    return value.astimezone(UTC)


def format_instant(value: datetime) -> str:
    """Format `value` as JavaScript's `Date.prototype.toISOString` does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_instant_text(value: str) -> str:
    if datetime.fromisoformat(value).tzinfo is None:
        raise ValueError("instant has no UTC offset")
    return value


Instant = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema(DATE_TIME_SCHEMA),
]
# An instant that is stored and returned as sent, so that it keeps its UTC offset.
InstantText = Annotated[
    str, constrain_text(40), AfterValidator(check_instant_text), WithJsonSchema(DATE_TIME_SCHEMA)
]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True)]
Meters = Annotated[float, Field(ge=0, le=MAX_SAFE_INTEGER, strict=True)]
