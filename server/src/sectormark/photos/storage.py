"""Photo files under `MEDIA_DIRECTORY`, which all workers share."""

import asyncio
import os
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractAsyncContextManager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Self
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from aiofiles.threadpool.binary import AsyncBufferedIOBase
from fastapi import Depends, Request

from sectormark.photos.images import render_thumbnail

MAX_PHOTO_BYTES = 10 * 1024 * 1024
# The mode that `open` uses, before the umask.
FILE_MODE = 0o666
# One at a time: a progressive JPEG of 40 megapixels takes over 100 MB to decode.
THUMBNAIL_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="thumbnail")


def sync_to_disk(path: Path, flags: int = os.O_RDWR) -> None:
    descriptor = os.open(path, flags)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class PendingFile:
    """A file that gets the name `path` once it is whole. It is deleted on exit unless published."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.temporary_path = path.with_name(f"{uuid4()}.tmp")
        self.is_published = False

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_: object) -> None:
        if not self.is_published:
            with suppress(OSError):
                await aiofiles.os.remove(self.temporary_path)

    def open_for_writing(self) -> AbstractAsyncContextManager[AsyncBufferedIOBase]:
        return aiofiles.open(self.temporary_path, "wb", opener=open_with_parents)

    def publish(self) -> None:
        """Rename the file and flush it with its directory entry, to survive a power cut. Blocks."""
        sync_to_disk(self.temporary_path)
        self.temporary_path.replace(self.path)
        # Windows cannot open a directory, and its file system journals the rename.
        if os.name == "posix":
            sync_to_disk(self.path.parent, os.O_RDONLY)
        self.is_published = True


def open_with_parents(path: str, flags: int) -> int:
    """An `opener` for `open` that creates missing directories."""
    try:
        return os.open(path, flags, FILE_MODE)
    except FileNotFoundError:
        Path(path).parent.mkdir(parents=True, exist_ok=True)
        return os.open(path, flags, FILE_MODE)


async def write_file_atomically(path: Path, content: bytes) -> None:
    """`path` never holds a partial file, and a failed write leaves nothing behind."""
    async with PendingFile(path) as file:
        async with file.open_for_writing() as output:
            await output.write(content)
        await asyncio.to_thread(file.publish)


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
