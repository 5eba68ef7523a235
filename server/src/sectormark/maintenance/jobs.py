"""Periodic purges. Every worker schedules them, and an advisory lock lets one run at a time."""

import asyncio
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, timedelta
from pathlib import Path
from uuid import UUID

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.auth.models import AttemptCounter, AuthSession, PasswordResetCode
from sectormark.bulk import match_ids
from sectormark.database import SessionFactory
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage

PURGE_LOCK_ID = 1
PURGE_INTERVAL_SECONDS = 3600
# Covers an upload that has yet to commit, and leaves time to notice a restore of the wrong dump.
ORPHAN_MIN_AGE = timedelta(days=7)

logger = structlog.get_logger(__name__)


@contextmanager
def run_scheduler(session_factory: SessionFactory, storage: PhotoStorage) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_purges,
        "interval",
        args=(session_factory, storage),
        seconds=PURGE_INTERVAL_SECONDS,
        jitter=PURGE_INTERVAL_SECONDS // 10,
        # A laptop that was asleep runs the job once when it wakes.
        coalesce=True,
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)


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
    """Delete old files that no photo row names, and return their count."""
    file_count = 0
    for directory in await asyncio.to_thread(storage.list_directories):
        old_files = await asyncio.to_thread(list_old_files, directory)
        referenced_ids = set(
            await session.scalars(
                select(Photo.file_id).where(match_ids(Photo.file_id, old_files.values()))
            )
        )
        for path, file_id in old_files.items():
            if file_id not in referenced_ids:
                await asyncio.to_thread(path.unlink, missing_ok=True)
                file_count += 1
    return file_count


def list_old_files(directory: Path) -> dict[Path, UUID]:
    """Map each old file to the id in its name. A file that we did not name is left alone."""
    cutoff = time.time() - ORPHAN_MIN_AGE.total_seconds()
    old_files = {}
    for path in directory.iterdir():
        with suppress(FileNotFoundError, ValueError):
            if path.stat().st_mtime < cutoff:
                old_files[path] = UUID(path.stem)
    return old_files
