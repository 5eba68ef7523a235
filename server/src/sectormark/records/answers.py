"""The structure and limits of form answers. Template rules are in `sectormark.templates`."""

from typing import Annotated, NotRequired

from pydantic import BeforeValidator, Field, SerializeAsAny, Strict
from typing_extensions import TypeAliasType, TypedDict

from sectormark.schemas import MAX_SAFE_INTEGER, Latitude, Longitude, Meters, constrain_text

MAX_ANSWER_LENGTH = 4_000
MAX_ANSWER_COUNT = 300
MAX_ROW_COUNT = 500
MAX_CHOICE_COUNT = 100


class Position(TypedDict):
    lat: Latitude
    lon: Longitude
    accuracyM: NotRequired[Meters | None]


def drop_null_answers(values: object) -> object:
    """Treat a null answer as an absent one: both mean unknown."""
    if isinstance(values, dict) and None in values.values():
        return {key: value for key, value in values.items() if value is not None}
    return values


AnswerKey = Annotated[str, constrain_text(80, min_length=1)]
AnswerText = Annotated[str, Strict(), constrain_text(MAX_ANSWER_LENGTH)]
NUMBER_RANGE = Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER, strict=True)
# Without fail_fast, a body of invalid answers makes millions of error objects.
ANSWER_MAP_LIMITS = Field(max_length=MAX_ANSWER_COUNT, fail_fast=True)

# The members are strict, so at most one matches and the rest need not be tried.
FIRST_MATCH = Field(union_mode="left_to_right")

Answer = TypeAliasType(
    "Answer",
    Annotated[
        AnswerText
        | Annotated[int, NUMBER_RANGE]
        | Annotated[bool, Strict()]
        | Annotated[float, NUMBER_RANGE]
        | Annotated[list[AnswerText], Field(max_length=MAX_CHOICE_COUNT, fail_fast=True)]
        | Position,
        FIRST_MATCH,
    ],
)
AnswerRow = Annotated[
    dict[AnswerKey, Answer], ANSWER_MAP_LIMITS, BeforeValidator(drop_null_answers)
]
AnswerRows = Annotated[list[AnswerRow], Field(max_length=MAX_ROW_COUNT, fail_fast=True)]
FormValues = Annotated[
    dict[AnswerKey, Annotated[Answer | AnswerRows, FIRST_MATCH]],
    ANSWER_MAP_LIMITS,
    BeforeValidator(drop_null_answers),
    # Answers are plain JSON values, so serializing them need not search the union.
    SerializeAsAny(),
]
