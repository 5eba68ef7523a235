"""Builds the API's records from stored rows, for the feed and for every other reader."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.bulk import match_ids
from sectormark.messages.schemas import MessageRecord
from sectormark.photos.models import Photo
from sectormark.photos.schemas import PhotoRecord, build_remote_path
from sectormark.records.models import (
    Annotation,
    Form,
    Marking,
    Message,
    StoredRecord,
    Track,
    Waypoint,
)
from sectormark.records.schemas import (
    AnnotationRecord,
    FormRecord,
    MarkingRecord,
    TrackRecord,
    WaypointRecord,
)
from sectormark.users.models import User

MARKING_ADAPTER: TypeAdapter[MarkingRecord] = TypeAdapter(MarkingRecord)


def build_photo_record(photo: Photo) -> PhotoRecord:
    return PhotoRecord(
        id=photo.id,
        width=photo.width,
        height=photo.height,
        taken_at=photo.taken_at,
        remote_path=build_remote_path(photo.team_id, photo.id) if photo.file_id else None,
    )


@dataclass(frozen=True)
class RecordBuilder:
    """Holds the author names and photos of one page of rows. See `load_record_builder`."""

    author_names: dict[UUID, str | None]
    photos_by_owner: dict[UUID, list[PhotoRecord]]

    def collect_fields(self, row: StoredRecord) -> dict[str, Any]:
        """The row's loaded columns with its author and photos. A schema takes those it has."""
        return {
            **vars(row),
            "author_name": self.author_names[row.author_id],
            "photos": self.photos_by_owner.get(row.id, []),
        }

    def build_form(self, form: Form, *, includes_sensitive: bool) -> FormRecord:
        values = (form.restricted_values if includes_sensitive else None) or form.shared_values
        return FormRecord.model_validate({**self.collect_fields(form), "values": values})

    def build_waypoint(self, waypoint: Waypoint) -> WaypointRecord:
        return WaypointRecord.model_validate(self.collect_fields(waypoint))

    def build_track(self, track: Track) -> TrackRecord:
        return TrackRecord.model_validate(self.collect_fields(track))

    def build_marking(self, marking: Marking) -> MarkingRecord:
        return MARKING_ADAPTER.validate_python({**self.collect_fields(marking), **marking.content})

    def build_message(self, message: Message) -> MessageRecord:
        return MessageRecord.model_validate(self.collect_fields(message))

    def build_annotation(self, annotation: Annotation) -> AnnotationRecord:
        return AnnotationRecord.model_validate(self.collect_fields(annotation))


async def load_record_builder(
    session: AsyncSession, team_id: UUID, rows: Sequence[StoredRecord]
) -> RecordBuilder:
    """Load what `rows`, of any types, refer to, in at most two queries."""
    author_names: dict[UUID, str | None] = {}
    if rows:
        authors = await session.execute(
            select(User.id, User.display_name).where(
                match_ids(User.id, {row.author_id for row in rows})
            )
        )
        author_names = {author.id: author.display_name for author in authors}

    photos_by_owner: dict[UUID, list[PhotoRecord]] = defaultdict(list)
    if owner_ids := [row.id for row in rows if isinstance(row, Form | Waypoint)]:
        photos = await session.scalars(
            select(Photo)
            .where(Photo.team_id == team_id, match_ids(Photo.owner_id, owner_ids))
            .order_by(Photo.list_index)
        )
        for photo in photos:
            photos_by_owner[photo.owner_id].append(build_photo_record(photo))
    return RecordBuilder(author_names, photos_by_owner)
