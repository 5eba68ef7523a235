"""Checks of one answer against its field's type and bounds. Mirrors `answer-checks.ts`."""

import math
import re
from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import Literal, TypeGuard

from sectormark.templates.schemas import TemplateField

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
AnswerCheck = Callable[[object], ErrorCode | None]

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


def create_answer_check(field: TemplateField) -> AnswerCheck:
    match field.type:
        case "text":
            return partial(_check_text, field.max_length)
        case "number":
            return partial(_check_number, field.is_integer, field.min, field.max)
        case "select":
            return partial(_check_select, field.option_values)
        case "multiselect":
            return partial(_check_multiselect, field.option_values)
        case "datetime":
            return _check_datetime
        case "position":
            return _check_position
        case "boolean":
            return _check_boolean


def _check_text(max_length: int, value: object) -> ErrorCode | None:
    if not isinstance(value, str):
        return "invalidType"
    return "tooLong" if len(value) > max_length else None


def _check_number(
    is_integer: bool, minimum: float | None, maximum: float | None, value: object
) -> ErrorCode | None:
    if not is_number(value):
        return "invalidType"
    if is_integer and value % 1 != 0:
        return "notInteger"
    if minimum is not None and value < minimum:
        return "belowMin"
    if maximum is not None and value > maximum:
        return "aboveMax"
    return None


def _check_select(option_values: frozenset[str], value: object) -> ErrorCode | None:
    if not isinstance(value, str):
        return "invalidType"
    return None if value in option_values else "unknownOption"


def _check_multiselect(option_values: frozenset[str], value: object) -> ErrorCode | None:
    if not isinstance(value, list) or not all(isinstance(item, str) for item in value):
        return "invalidType"
    return None if option_values.issuperset(value) else "unknownOption"


def _check_datetime(value: object) -> ErrorCode | None:
    return None if parse_instant(value) else "invalidDatetime"


def _check_position(value: object) -> ErrorCode | None:
    if not isinstance(value, dict):
        return "invalidPosition"
    lat, lon = value.get("lat"), value.get("lon")
    is_valid = is_number(lat) and is_number(lon) and abs(lat) <= 90 and abs(lon) <= 180
    return None if is_valid else "invalidPosition"


def _check_boolean(value: object) -> ErrorCode | None:
    return None if isinstance(value, bool) else "invalidType"
