"""Receives a photo into the media directory, where a rename later publishes it."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import Request

from sectormark.auth.dependencies import Claims
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.images import check_jpeg_header
from sectormark.photos.multipart import stream_file_part
from sectormark.photos.storage import MAX_PHOTO_BYTES, MediaStorage, PendingFile


@dataclass(frozen=True)
class PhotoUpload:
    file_id: UUID
    file: PendingFile

    async def publish_jpeg(self) -> None:
        """Make the file durable under `file_id`. Raises `ApiError` if it is not a valid JPEG."""

        def check_and_publish() -> None:
            with self.file.temporary_path.open("rb") as content:
                check_jpeg_header(content)
            self.file.publish()

        await asyncio.to_thread(check_and_publish)


async def receive_photo(
    request: Request, storage: MediaStorage, _: Claims
) -> AsyncIterator[PhotoUpload]:
    """Yield the upload, then delete it unless it was published.

    The token is checked first, so that an anonymous caller cannot write to the media directory.
    """
    file_id = uuid4()
    async with PendingFile(storage.get_photo_path(file_id)) as file:
        byte_count = 0
        async with file.open_for_writing() as output:
            async for chunk in stream_file_part(request):
                byte_count += await output.write(chunk)
        if byte_count > MAX_PHOTO_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
        yield PhotoUpload(file_id, file)
