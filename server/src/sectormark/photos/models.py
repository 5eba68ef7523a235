from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sectormark.database import Base
from sectormark.records.schemas import RecordType


class Photo(Base):
    """A photo that a form or waypoint lists. It is pending while `file_id` is null."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "owner_id"), Index(None, "incident_id", "taken_at", "id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    team_id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_type: Mapped[RecordType] = mapped_column(index=True)
    owner_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(index=True)
    incident_id: Mapped[UUID]
    list_index: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    taken_at: Mapped[datetime]
    # Names the file. New for each upload, so deleting an old file cannot hit a newer one.
    file_id: Mapped[UUID | None] = mapped_column(index=True)
    uploaded_at: Mapped[datetime | None]
