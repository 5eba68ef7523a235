"""Writes a file so that its path never holds part of it, and a power cut does not lose it."""

import asyncio
import os
import sys
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO, Self
from uuid import uuid4

import aiofiles.os

# A write costs a thread switch, and a slow link delivers a photo in hundreds of chunks.
WRITE_BUFFER_BYTES = 256 * 1024
# The mode that `open` uses, before the umask.
FILE_MODE = 0o666

ContentCheck = Callable[[BinaryIO], None]


class PendingFile:
    """A file that gets the name `path` once it is whole. It is deleted on exit unless published.

    It holds no file descriptor between writes, so slow uploads cannot exhaust them.
    """

    def __init__(self, path: Path) -> None:
        self.path = path
        self.temporary_path = path.with_name(f"{uuid4()}.tmp")
        self.buffer = bytearray()
        self.is_published = False

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_: object) -> None:
        if not self.is_published:
            with suppress(OSError):
                await aiofiles.os.remove(self.temporary_path)

    async def write(self, chunk: bytes) -> None:
        self.buffer += chunk
        if len(self.buffer) >= WRITE_BUFFER_BYTES:
            await asyncio.to_thread(self._append_buffer)

    async def publish(self, check_content: ContentCheck | None = None) -> None:
        """Flush and rename the file, unless `check_content` raises."""
        await asyncio.to_thread(self._sync_and_rename, check_content)

    def _open_for_appending(self) -> BinaryIO:
        return open(self.temporary_path, "a+b", opener=open_with_parents)

    def _append_buffer(self) -> None:
        with self._open_for_appending() as file:
            file.write(self.buffer)
        self.buffer.clear()

    def _sync_and_rename(self, check_content: ContentCheck | None) -> None:
        with self._open_for_appending() as file:
            file.write(self.buffer)
            file.flush()
            if check_content:
                file.seek(0)
                check_content(file)
            os.fsync(file.fileno())
            if sys.platform == "linux":
                # A burst of photos would otherwise fill the page cache, which PostgreSQL needs.
                os.posix_fadvise(file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)
        self.temporary_path.replace(self.path)
        sync_directory(self.path.parent)
        self.is_published = True


def open_with_parents(path: str, flags: int) -> int:
    """An `opener` for `open` that creates missing directories."""
    try:
        return os.open(path, flags, FILE_MODE)
    except FileNotFoundError:
        Path(path).parent.mkdir(parents=True, exist_ok=True)
        return os.open(path, flags, FILE_MODE)


def sync_directory(directory: Path) -> None:
    # Windows cannot open a directory, and its file system journals a rename.
    if os.name != "posix":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file_atomically(path: Path, content: bytes) -> None:
    async with PendingFile(path) as file:
        await file.write(content)
        await file.publish()
