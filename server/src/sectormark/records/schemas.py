"""Records as clients read them back, and the change feed that carries them."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SerializeAsAny, SkipValidation
from typing_extensions import TypeAliasType

from sectormark.photos.schemas import PhotoRecord
from sectormark.records import payloads
from sectormark.records.answers import FormValues
from sectormark.schemas import ApiModel, Instant


class RecordType(StrEnum):
    FORM = "form"
    WAYPOINT = "waypoint"
    TRACK = "track"
    MARKING = "marking"
    MESSAGE = "message"
    ANNOTATION = "annotation"


class RecordFlag(StrEnum):
    """Why a stored record needs a coordinator's attention."""

    TEMPLATE_RULE_BROKEN = "templateRuleBroken"
    UNKNOWN_TEMPLATE = "unknownTemplate"
    UNKNOWN_ICON = "unknownIcon"
    DEVICE_CLOCK = "deviceClock"


class RecordOrigin(ApiModel):
    """`authorName` is null once the author has deleted their account."""

    author_id: UUID
    author_name: str | None
    incident_id: UUID
    received_at: Instant


class FormRecord(payloads.FormContent, RecordOrigin):
    # Validated on arrival. Doing so again would be most of the cost of a feed page.
    values: Annotated[FormValues, SkipValidation, SerializeAsAny()]
    photos: list[PhotoRecord]


class WaypointRecord(payloads.WaypointContent, RecordOrigin):
    photos: list[PhotoRecord]


class TrackRecord(payloads.TrackContent, RecordOrigin):
    point_count: int


class SearchMarkingRecord(payloads.SearchMarkingPayload, RecordOrigin):
    pass


class WorksiteMarkingRecord(payloads.WorksiteMarkingPayload, RecordOrigin):
    pass


class VictimMarkingRecord(payloads.VictimMarkingPayload, RecordOrigin):
    pass


class ClearanceMarkingRecord(payloads.ClearanceMarkingPayload, RecordOrigin):
    pass


MarkingRecord = TypeAliasType(
    "MarkingRecord",
    Annotated[
        SearchMarkingRecord | WorksiteMarkingRecord | VictimMarkingRecord | ClearanceMarkingRecord,
        Field(discriminator="kind"),
    ],
)


class AnnotationRecord(payloads.AnnotationPayload, RecordOrigin):
    pass


class ChangeEnvelope(ApiModel):
    """`payload` is null exactly when `isDeleted` is true."""

    record_id: UUID
    revision: int
    is_deleted: bool


class FormChange(ChangeEnvelope):
    record_type: Literal["form"]
    payload: FormRecord | None


class WaypointChange(ChangeEnvelope):
    record_type: Literal["waypoint"]
    payload: WaypointRecord | None


class TrackChange(ChangeEnvelope):
    record_type: Literal["track"]
    payload: TrackRecord | None


class MarkingChange(ChangeEnvelope):
    record_type: Literal["marking"]
    payload: MarkingRecord | None


class AnnotationChange(ChangeEnvelope):
    record_type: Literal["annotation"]
    payload: AnnotationRecord | None


class MessageChange(ChangeEnvelope):
    """Always a deletion: the messages route carries the messages themselves."""

    record_type: Literal["message"]
    payload: None


Change = TypeAliasType(
    "Change",
    Annotated[
        FormChange
        | WaypointChange
        | TrackChange
        | MarkingChange
        | AnnotationChange
        | MessageChange,
        Field(discriminator="record_type"),
    ],
)


class ChangePage(ApiModel):
    changes: list[Change]
    next_cursor: int
    has_more: bool
    database_epoch: UUID


class TrackPoints(ApiModel):
    points: list[payloads.TrackPoint]


class RecordMove(ApiModel):
    incident_id: UUID
