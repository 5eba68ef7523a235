from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sectormark.schemas import API_PREFIX, ApiModel, Instant

PixelCount = Annotated[int, Field(ge=1, le=65_535, strict=True)]


class PhotoSize(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


class PhotoReference(ApiModel):
    id: UUID
    width: PixelCount
    height: PixelCount
    taken_at: Instant


class PhotoRecord(PhotoReference):
    """`remotePath` is null until the file has arrived."""

    remote_path: str | None


class PhotoUploadResult(ApiModel):
    remote_path: str


def build_remote_path(team_id: UUID, photo_id: UUID) -> str:
    return f"{API_PREFIX}/teams/{team_id}/photos/{photo_id}"
