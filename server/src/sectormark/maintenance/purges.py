"""Purges of expired rows and orphaned files. An advisory lock lets one worker run them."""

import asyncio
import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import AttemptCounter, AuthSession, PasswordResetCode
from sectormark.bulk import match_ids
from sectormark.database import SessionFactory
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage

PURGE_LOCK_ID = 1
# Covers an upload that has yet to commit, and leaves time to notice a restore of the wrong dump.
ORPHAN_GRACE_PERIOD = timedelta(days=7)
# An empty file beside an orphan. Its modification time is when the orphan was first found.
MARKER_SUFFIX = ".orphan"

logger = structlog.get_logger(__name__)


async def run_purges(session_factory: SessionFactory, storage: PhotoStorage) -> None:
    async with session_factory.begin() as session:
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(PURGE_LOCK_ID))):
            return
        file_count = await purge_orphaned_files(session, storage)
        await purge_expired_rows(session)
    logger.info("purge_finished", deleted_file_count=file_count)


async def purge_expired_rows(session: AsyncSession) -> None:
    for model in (AuthSession, PasswordResetCode, AttemptCounter):
        await session.execute(delete(model).where(model.expires_at < func.now()))


async def purge_orphaned_files(session: AsyncSession, storage: PhotoStorage) -> int:
    """Delete files that no photo row has named for `ORPHAN_GRACE_PERIOD`; return their count."""
    file_count = 0
    for directory in await asyncio.to_thread(storage.list_directories):
        file_ids = await asyncio.to_thread(map_file_ids, directory)
        referenced_ids = set(
            await session.scalars(
                select(Photo.file_id).where(match_ids(Photo.file_id, file_ids.values()))
            )
        )
        orphan_paths = [path for path, file_id in file_ids.items() if file_id not in referenced_ids]
        file_count += await asyncio.to_thread(expire_orphans, directory, orphan_paths)
    return file_count


def map_file_ids(directory: Path) -> dict[Path, UUID]:
    """Map each file to the id in its name. Markers and files that we did not name are left out."""
    file_ids = {}
    for path in directory.iterdir():
        with suppress(ValueError):
            file_ids[path] = UUID(path.stem)
    return file_ids


def expire_orphans(directory: Path, orphan_paths: list[Path]) -> int:
    """Mark each new orphan, delete those with an old marker, and return the count deleted.

    A file's own age cannot decide: after a restore of the wrong dump, every old file is an orphan.
    """
    orphans_by_marker = {path.with_name(path.name + MARKER_SUFFIX): path for path in orphan_paths}
    for marker in directory.glob(f"*{MARKER_SUFFIX}"):
        if marker not in orphans_by_marker:
            marker.unlink()

    cutoff = time.time() - ORPHAN_GRACE_PERIOD.total_seconds()
    file_count = 0
    for marker, path in orphans_by_marker.items():
        if not marker.exists():
            # A full disk must not stop the deletions that would free it.
            with suppress(OSError):
                marker.touch()
        elif marker.stat().st_mtime < cutoff:
            path.unlink(missing_ok=True)
            marker.unlink()
            file_count += 1
    return file_count
