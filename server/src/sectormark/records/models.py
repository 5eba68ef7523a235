"""One table for the content of each record type, and one that tracks the versions of all."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, PrimaryKeyConstraint, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sectormark.database import Base
from sectormark.records.payloads import AnnotationStatus
from sectormark.records.schemas import RecordType


class RecordVersion(Base):
    """The latest revision of a record, its position in the change feed, and its tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (
        PrimaryKeyConstraint("id", "team_id"),
        Index(None, "team_id", "change_sequence", unique=True),
        Index(None, "incident_id", "change_sequence"),
    )

    id: Mapped[UUID]
    team_id: Mapped[UUID]
    record_type: Mapped[RecordType]
    # Null on the tombstone of a record that never arrived.
    author_id: Mapped[UUID | None]
    incident_id: Mapped[UUID]
    revision: Mapped[int]
    is_deleted: Mapped[bool]
    content_hash: Mapped[bytes | None]
    # The size of the record in the feed, which bounds a page by bytes.
    byte_count: Mapped[int]
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class StoredRecord(Base):
    """The columns of every record type. Ids come from phones and are unique within a team."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    team_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    revision: Mapped[int]
    # The arrival of the first revision, and of the latest.
    received_at: Mapped[datetime]
    revised_at: Mapped[datetime]
    # Values of `RecordFlag`.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The phone's clock minus the server's, if the phone sent it.
    device_clock_offset_seconds: Mapped[int | None] = mapped_column(BigInteger)


class SearchableRecord(StoredRecord):
    """A record that the manager finds by any part of its text.

    Adding a row to a trigram index costs more than the rest of its upload, so the index holds only
    the rows that `index_pending_records` has marked. A search scans the few others.
    """

    __abstract__ = True

    search_text: Mapped[str]
    is_search_indexed: Mapped[bool]


def create_search_indexes(table_name: str, *text_columns: str) -> tuple[Index, Index]:
    return (
        Index(
            f"ix_{table_name}_search",
            *text_columns,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(text_columns, "gin_trgm_ops"),
            postgresql_where=text("is_search_indexed"),
        ),
        Index(
            f"ix_{table_name}_search_pending",
            "incident_id",
            postgresql_where=text("NOT is_search_indexed"),
        ),
    )


class Form(SearchableRecord):
    """`shared_values` is what every member may read, and the only source of `search_text`."""

    __tablename__ = "forms"
    __table_args__ = (
        Index(None, "incident_id", "received_at", "id"),
        Index(None, "incident_id", "template_id", "received_at", "id"),
        Index(None, "incident_id", "worksite_sort_key", "id"),
        Index(
            "ix_forms_flagged",
            "incident_id",
            "received_at",
            "id",
            postgresql_where=text("flags <> '{}'"),
        ),
        Index("ix_forms_triage_category", text("(shared_values ->> 'triageCategory')")),
        *create_search_indexes("forms", "search_text", "restricted_search_text"),
        # A full form passes the default of 2 kB, above which PostgreSQL compresses each row.
        {"postgresql_with": {"toast_tuple_target": 4080}},
    )

    template_id: Mapped[str]
    template_version: Mapped[int]
    shared_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # All answers, for the author and admins. Null when none is sensitive or unknown.
    restricted_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The template rules that the answers break, as {path, code}.
    violations: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    # The text of `restricted_values`, for an admin who asks to search it.
    restricted_search_text: Mapped[str | None]
    worksite_sort_key: Mapped[str]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    address: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Waypoint(SearchableRecord):
    __tablename__ = "waypoints"
    __table_args__ = (
        Index(None, "incident_id", "received_at", "id"),
        Index(None, "incident_id", "name", "id"),
        *create_search_indexes("waypoints", "search_text"),
    )

    icon_id: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    note: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    accuracy_m: Mapped[float | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Track(SearchableRecord):
    __tablename__ = "tracks"
    __table_args__ = (
        Index(None, "incident_id", "received_at", "id"),
        *create_search_indexes("tracks", "search_text"),
    )

    name: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    distance_m: Mapped[float]
    point_count: Mapped[int]
    simplified_line: Mapped[list[list[list[float]]]] = mapped_column(JSON)
    # Points arrive and leave as one document, so they are stored as one.
    points: Mapped[list[Any]] = mapped_column(JSON, deferred=True, deferred_raiseload=True)


class Marking(SearchableRecord):
    __tablename__ = "markings"
    __table_args__ = (
        Index(None, "incident_id", "received_at", "id"),
        Index(None, "form_id"),
        *create_search_indexes("markings", "search_text"),
    )

    # Not a foreign key: it can name a draft that the server has never seen.
    form_id: Mapped[UUID | None]
    # The payload as JSON, since each kind has its own fields.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)


class Message(SearchableRecord):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "team_id", "received_at", unique=True),
        Index(None, "incident_id", "received_at", "id"),
        *create_search_indexes("messages", "search_text"),
    )

    text: Mapped[str]
    sent_at: Mapped[datetime]


class Annotation(StoredRecord):
    __tablename__ = "annotations"
    __table_args__ = (Index(None, "target_record_id"),)

    target_record_id: Mapped[UUID]
    status: Mapped[AnnotationStatus]
    note: Mapped[str]
    created_at: Mapped[datetime]


MODEL_BY_RECORD_TYPE: dict[RecordType, type[StoredRecord]] = {
    RecordType.FORM: Form,
    RecordType.WAYPOINT: Waypoint,
    RecordType.TRACK: Track,
    RecordType.MARKING: Marking,
    RecordType.MESSAGE: Message,
    RecordType.ANNOTATION: Annotation,
}
