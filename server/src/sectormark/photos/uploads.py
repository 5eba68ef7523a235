"""Receives a photo into the media directory, where a rename later publishes it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import Request

from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.images import check_jpeg_header
from sectormark.photos.multipart import stream_file_part
from sectormark.photos.pending_file import PendingFile
from sectormark.photos.storage import MAX_PHOTO_BYTES, PhotoStorage


@dataclass(frozen=True)
class PhotoUpload:
    file_id: UUID
    file: PendingFile

    async def publish_jpeg(self) -> None:
        """Make the file durable under `file_id`. Raises `ApiError` if it is not a valid JPEG."""
        await self.file.publish(check_jpeg_header)


@asynccontextmanager
async def receive_photo(request: Request, storage: PhotoStorage) -> AsyncIterator[PhotoUpload]:
    """Yield the upload, then delete it unless it was published.

    The caller must have checked the token, or an anonymous request could fill the media directory.
    """
    file_id = uuid4()
    async with PendingFile(storage.get_photo_path(file_id)) as file:
        byte_count = 0
        async for chunk in stream_file_part(request):
            byte_count += len(chunk)
            await file.write(chunk)
        if byte_count > MAX_PHOTO_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
        yield PhotoUpload(file_id, file)
