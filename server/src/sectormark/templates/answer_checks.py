"""Checks of one answer against its field's type and bounds. Mirrors `answer-checks.ts`."""

import math
import re
from collections.abc import Callable
from datetime import datetime
from typing import Literal, TypeGuard

from sectormark.templates.schemas import FieldType, TemplateField

ErrorCode = Literal[
    "required",
    "invalidType",
    "tooLong",
    "notInteger",
    "belowMin",
    "aboveMax",
    "unknownOption",
    "invalidDatetime",
    "notAfter",
    "invalidPosition",
    "tooManyRows",
    "categoryMismatch",
    "liveContactsRemain",
]

_INSTANT_PATTERN = re.compile(
    r"[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,6})?)?"
    r"(Z|[+-]([01]\d|2[0-3]):[0-5]\d)",
    re.ASCII,
)


def is_answered(value: object) -> bool:
    """Zero and false are answers; null, blank text and an empty list are not."""
    if isinstance(value, str):
        return value.strip() != ""
    return value is not None and value != []


def is_number(value: object) -> TypeGuard[float]:
    # bool is a subclass of int, so the exact type is compared.
    return type(value) is int or (type(value) is float and math.isfinite(value))


def parse_instant(value: object) -> datetime | None:
    """Returns None unless `value` is an ISO 8601 date and time with a UTC offset."""
    if not isinstance(value, str) or not _INSTANT_PATTERN.fullmatch(value):
        return None
    try:
        return datetime.fromisoformat(value)
    except ValueError:
        return None


def check_answer(field: TemplateField, value: object) -> ErrorCode | None:
    return _CHECKS_BY_TYPE[field.type](field, value)


def _check_text(field: TemplateField, value: object) -> ErrorCode | None:
    if not isinstance(value, str):
        return "invalidType"
    return "tooLong" if len(value) > field.max_length else None


def _check_number(field: TemplateField, value: object) -> ErrorCode | None:
    if not is_number(value):
        return "invalidType"
    if field.is_integer and value % 1 != 0:
        return "notInteger"
    if field.min is not None and value < field.min:
        return "belowMin"
    if field.max is not None and value > field.max:
        return "aboveMax"
    return None


def _check_select(field: TemplateField, value: object) -> ErrorCode | None:
    if not isinstance(value, str):
        return "invalidType"
    return None if value in field.option_values else "unknownOption"


def _check_multiselect(field: TemplateField, value: object) -> ErrorCode | None:
    if not isinstance(value, list) or not all(isinstance(item, str) for item in value):
        return "invalidType"
    return None if field.option_values.issuperset(value) else "unknownOption"


def _check_datetime(_field: TemplateField, value: object) -> ErrorCode | None:
    return None if parse_instant(value) else "invalidDatetime"


def _check_position(_field: TemplateField, value: object) -> ErrorCode | None:
    if not isinstance(value, dict):
        return "invalidPosition"
    lat, lon = value.get("lat"), value.get("lon")
    is_valid = is_number(lat) and is_number(lon) and abs(lat) <= 90 and abs(lon) <= 180
    return None if is_valid else "invalidPosition"


def _check_boolean(_field: TemplateField, value: object) -> ErrorCode | None:
    return None if isinstance(value, bool) else "invalidType"


_CHECKS_BY_TYPE: dict[FieldType, Callable[[TemplateField, object], ErrorCode | None]] = {
    "text": _check_text,
    "number": _check_number,
    "select": _check_select,
    "multiselect": _check_multiselect,
    "datetime": _check_datetime,
    "position": _check_position,
    "boolean": _check_boolean,
}
