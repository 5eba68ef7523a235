import asyncio
import random
from pathlib import Path
from typing import BinaryIO

import pytest

from sectormark.photos.pending_file import WRITE_BUFFER_BYTES, ContentCheck, PendingFile

CHUNK_BYTES = 10_000
CONTENT = random.Random(1).randbytes(3 * WRITE_BUFFER_BYTES + 1)


def publish_in_chunks(path: Path, check_content: ContentCheck | None = None) -> None:
    async def write_and_publish() -> None:
        async with PendingFile(path) as file:
            for start in range(0, len(CONTENT), CHUNK_BYTES):
                await file.write(CONTENT[start : start + CHUNK_BYTES])
            await file.publish(check_content)

    asyncio.run(write_and_publish())


def test_stores_content_that_spans_several_buffers(tmp_path: Path) -> None:
    path = tmp_path / "new_directory" / "photo.jpg"

    publish_in_chunks(path)

    assert path.read_bytes() == CONTENT


def test_gives_the_check_the_whole_content(tmp_path: Path) -> None:
    checked_contents = []

    publish_in_chunks(tmp_path / "photo.jpg", lambda file: checked_contents.append(file.read()))

    assert checked_contents == [CONTENT]


def test_leaves_no_file_when_the_check_fails(tmp_path: Path) -> None:
    def reject_content(_: BinaryIO) -> None:
        raise ValueError("content is invalid")

    with pytest.raises(ValueError, match="content is invalid"):
        publish_in_chunks(tmp_path / "photo.jpg", reject_content)

    assert list(tmp_path.iterdir()) == []
