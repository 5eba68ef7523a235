"""The content of each record type, as a phone sends it."""

from enum import StrEnum
from typing import Annotated, Literal, NotRequired
from uuid import UUID

from pydantic import AfterValidator, Field
from typing_extensions import TypeAliasType, TypedDict

from sectormark.photos.schemas import PhotoReference
from sectormark.records.answers import AnswerText, FormValues
from sectormark.schemas import (
    MAX_INT32,
    MAX_SAFE_INTEGER,
    ApiModel,
    Instant,
    InstantText,
    Latitude,
    Longitude,
    Meters,
    constrain_text,
)

MAX_PHOTO_COUNT = 10
MAX_TRACK_POINT_COUNT = 50_000
MAX_LINE_POSITION_COUNT = 1_000


def check_unique_photo_ids(photos: list[PhotoReference]) -> list[PhotoReference]:
    if len({photo.id for photo in photos}) != len(photos):
        raise ValueError("photo ids must be unique")
    return photos


def check_line_length(segments: list[list[list[float]]]) -> list[list[list[float]]]:
    if sum(map(len, segments)) > MAX_LINE_POSITION_COUNT:
        raise ValueError(f"line has more than {MAX_LINE_POSITION_COUNT} positions")
    return segments


def check_line_latitude(position: list[float]) -> list[float]:
    if abs(position[1]) > 90:
        raise ValueError("latitude must be between -90 and 90")
    return position


Count = Annotated[int, Field(ge=0, le=MAX_INT32, strict=True)]
Identifier = Annotated[str, constrain_text(100, min_length=1)]
Note = Annotated[str, constrain_text(500)]
PhotoReferences = Annotated[
    list[PhotoReference], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(check_unique_photo_ids)
]
# [lon, lat]. Not a tuple, which TypeScript clients would have to cast to.
LinePosition = Annotated[
    list[Longitude], Field(min_length=2, max_length=2), AfterValidator(check_line_latitude)
]
LineSegment = Annotated[
    list[LinePosition], Field(max_length=MAX_LINE_POSITION_COUNT, fail_fast=True)
]


class FormContent(ApiModel):
    template_id: Identifier
    template_version: Count
    values: FormValues
    lat: Latitude | None = None
    lon: Longitude | None = None
    address: AnswerText | None = None
    created_at: Instant
    updated_at: Instant


class FormPayload(FormContent):
    photos: PhotoReferences


class WaypointContent(ApiModel):
    icon_id: Identifier
    name: Annotated[str, constrain_text(60)]
    note: Note
    lat: Latitude
    lon: Longitude
    accuracy_m: Meters | None = None
    created_at: Instant
    updated_at: Instant


class WaypointPayload(WaypointContent):
    photos: PhotoReferences


# A TypedDict: 50,000 model instances would take several times the memory.
class TrackPoint(TypedDict):
    seq: Count
    segmentIndex: Count
    lat: Latitude
    lon: Longitude
    ele: NotRequired[
        Annotated[float, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER, strict=True)] | None
    ]
    time: InstantText
    accuracyM: Meters


class TrackContent(ApiModel):
    name: Annotated[str, constrain_text(120)]
    started_at: Instant
    ended_at: Instant
    distance_m: Meters
    simplified_line: Annotated[
        list[LineSegment],
        Field(max_length=MAX_LINE_POSITION_COUNT, fail_fast=True),
        AfterValidator(check_line_length),
    ]


class TrackPayload(TrackContent):
    points: Annotated[list[TrackPoint], Field(max_length=MAX_TRACK_POINT_COUNT, fail_fast=True)]


class ArrowDirection(StrEnum):
    UP = "up"
    DOWN = "down"
    LEFT = "left"
    RIGHT = "right"


TeamIdLabel = Annotated[str, constrain_text(20)]
Hazards = Annotated[str, constrain_text(120)]
WorksiteId = Annotated[str, constrain_text(60)]
CountHistory = Annotated[list[Count], Field(max_length=4)]


class MarkingContent(ApiModel):
    form_id: UUID | None = None
    created_at: Instant
    updated_at: Instant


class SearchMarkingPayload(MarkingContent):
    """A null count means unknown."""

    kind: Literal["search"]
    team_id_label: TeamIdLabel
    time_in: InstantText
    time_out: InstantText | None = None
    hazards: Hazards
    live_count: Count | None = None
    dead_count: Count | None = None
    complete: bool
    searched_area: Annotated[str, constrain_text(20)]
    worksite_id: WorksiteId | None = None


class AsrRow(ApiModel):
    team_id_label: TeamIdLabel
    asr_level: Annotated[int, Field(ge=1, le=5, strict=True)]
    completed_at: InstantText


class WorksiteMarkingPayload(MarkingContent):
    kind: Literal["worksite"]
    worksite_id: WorksiteId
    hazards: Hazards
    triage_category: Literal["A", "B", "C", "D", "none"] | None = None
    asr_rows: Annotated[list[AsrRow], Field(max_length=6)]
    is_no_further_work: bool
    arrow: ArrowDirection | None = None


class VictimMarkingPayload(MarkingContent):
    """Every count of a history except the last is drawn struck through."""

    kind: Literal["victim"]
    live_counts: CountHistory
    dead_counts: CountHistory
    arrow: ArrowDirection | None = None
    worksite_id: WorksiteId | None = None


class ClearanceMarkingPayload(MarkingContent):
    kind: Literal["clearance"]
    letter: Literal["C", "D"]
    team_id_label: TeamIdLabel
    cleared_at: InstantText
    worksite_id: WorksiteId | None = None


MarkingPayload = TypeAliasType(
    "MarkingPayload",
    Annotated[
        SearchMarkingPayload
        | WorksiteMarkingPayload
        | VictimMarkingPayload
        | ClearanceMarkingPayload,
        Field(discriminator="kind"),
    ],
)


class MessagePayload(ApiModel):
    text: Annotated[str, constrain_text(1_000, min_length=1)]
    sent_at: Instant


class AnnotationStatus(StrEnum):
    RESOLVED = "resolved"
    DUPLICATE = "duplicate"
    VOID = "void"
    ACTIVE = "active"


class AnnotationPayload(ApiModel):
    target_record_id: UUID
    status: AnnotationStatus
    note: Note
    created_at: Instant
