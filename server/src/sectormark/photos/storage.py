"""Photo files under `MEDIA_DIRECTORY`, which all workers share."""

import asyncio
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import Depends, Request

from sectormark.photos.images import render_thumbnail
from sectormark.photos.pending_file import write_file_atomically

MAX_PHOTO_BYTES = 10 * 1024 * 1024
# One at a time: a progressive JPEG of 40 megapixels takes over 100 MB to decode.
THUMBNAIL_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="thumbnail")


@dataclass(frozen=True)
class PhotoStorage:
    media_directory: Path

    @property
    def photo_directory(self) -> Path:
        return self.media_directory / "photos"

    @property
    def thumbnail_directory(self) -> Path:
        return self.media_directory / "thumbnails"

    def get_photo_path(self, file_id: UUID) -> Path:
        return self.photo_directory / file_id.hex[:2] / f"{file_id}.jpg"

    def get_thumbnail_path(self, file_id: UUID) -> Path:
        return self.thumbnail_directory / file_id.hex[:2] / f"{file_id}.jpg"

    def list_directories(self) -> list[Path]:
        """The directories that hold files, each a 256th of the photos or of the thumbnails."""
        return [*self.photo_directory.glob("??"), *self.thumbnail_directory.glob("??")]

    async def has_file(self, file_id: UUID | None) -> bool:
        return file_id is not None and await aiofiles.os.path.exists(self.get_photo_path(file_id))

    async def delete_files(self, file_ids: Iterable[UUID]) -> None:
        """Leave a file that cannot be deleted to the purge job."""
        for file_id in file_ids:
            for path in (self.get_photo_path(file_id), self.get_thumbnail_path(file_id)):
                with suppress(OSError):
                    await aiofiles.os.remove(path)

    async def read_thumbnail(self, file_id: UUID) -> bytes | None:
        """Render the thumbnail on first use. Returns None if the photo cannot be decoded."""
        path = self.get_thumbnail_path(file_id)
        with suppress(FileNotFoundError):
            async with aiofiles.open(path, "rb") as file:
                return await file.read()

        thumbnail = await asyncio.get_running_loop().run_in_executor(
            THUMBNAIL_EXECUTOR, render_thumbnail, self.get_photo_path(file_id)
        )
        if thumbnail is not None:
            # The copy on disk is a cache: a full disk must not hide a photo.
            with suppress(OSError):
                await write_file_atomically(path, thumbnail)
        return thumbnail


async def get_storage(request: Request) -> PhotoStorage:
    return PhotoStorage(request.app.state.settings.media_directory)


MediaStorage = Annotated[PhotoStorage, Depends(get_storage)]
