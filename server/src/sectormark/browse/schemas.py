from enum import StrEnum
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field

from sectormark.photos.schemas import PhotoRecord
from sectormark.records.schemas import (
    AnnotationRecord,
    ChangePage,
    FormRecord,
    MarkingRecord,
    RecordFlag,
    TrackRecord,
    WaypointRecord,
)
from sectormark.schemas import ApiModel, Instant, constrain_text

ItemT = TypeVar("ItemT")
FilterText = Annotated[str, constrain_text(100)]
CursorText = Annotated[str, constrain_text(1_000)]


class SortDirection(StrEnum):
    ASCENDING = "ascending"
    DESCENDING = "descending"


class ListQuery(ApiModel):
    """`after` takes a page's `nextCursor` and `before` its `previousCursor`."""

    incident_id: Annotated[UUID | None, Field(description="Defaults to the current one.")] = None
    search: Annotated[FilterText, Field(description="Every word must occur.")] = ""
    author_id: UUID | None = None
    direction: SortDirection = SortDirection.DESCENDING
    after: CursorText | None = None
    before: CursorText | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class RecordListQuery(ListQuery):
    is_flagged: bool = False


class FormListQuery(RecordListQuery):
    sort: Literal["receivedAt", "worksiteId"] = "receivedAt"
    template_id: FilterText | None = None
    triage_category: FilterText | None = None
    search_sensitive: Annotated[bool, Field(description="For admins only.")] = False


class WaypointListQuery(RecordListQuery):
    sort: Literal["receivedAt", "name"] = "receivedAt"
    icon_id: FilterText | None = None


class TrackListQuery(RecordListQuery):
    sort: Literal["receivedAt", "name", "startedAt", "distanceM"] = "receivedAt"


class MarkingListQuery(RecordListQuery):
    kind: Literal["search", "worksite", "victim", "clearance"] | None = None


class PhotoListQuery(ListQuery):
    """Sorted by `takenAt`. `search` applies to the form or waypoint that lists the photo."""

    owner_type: Literal["form", "waypoint"] | None = None
    is_pending: bool = False


class ListPage(ApiModel, Generic[ItemT]):
    """A cursor is null when there is no page in its direction."""

    items: list[ItemT]
    previous_cursor: str | None
    next_cursor: str | None


class RecordItem(ApiModel):
    """What the server knows about a record besides its content."""

    id: UUID
    revision: int
    revised_at: Instant
    flags: list[RecordFlag]
    device_clock_offset_seconds: int | None
    annotations: Annotated[list[AnnotationRecord], Field(description="Oldest first.")]


class FormItem(RecordItem):
    record: FormRecord


class WaypointItem(RecordItem):
    record: WaypointRecord


class TrackItem(RecordItem):
    record: TrackRecord


class MarkingItem(RecordItem):
    record: MarkingRecord


class PhotoItem(PhotoRecord):
    """Exactly one of `form` and `waypoint` is set."""

    owner_id: UUID
    form: FormRecord | None
    waypoint: WaypointRecord | None


class RuleViolation(ApiModel):
    path: str
    code: str


class FormDetail(FormItem):
    """`hasWithheldAnswers` is true when `record` lacks answers that only admins may read."""

    has_withheld_answers: bool
    violations: list[RuleViolation]
    markings: list[MarkingItem]


class FormPage(ListPage[FormItem]):
    pass


class WaypointPage(ListPage[WaypointItem]):
    pass


class TrackPage(ListPage[TrackItem]):
    pass


class MarkingPage(ListPage[MarkingItem]):
    pass


class PhotoPage(ListPage[PhotoItem]):
    pass


class IncidentChangePage(ChangePage):
    """After the last page, follow the team's feed from the first page's `teamCursor`."""

    team_cursor: int
