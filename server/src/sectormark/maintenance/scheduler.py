"""The periodic jobs. Every worker schedules them."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sectormark.database import SessionFactory
from sectormark.maintenance.purges import run_purges
from sectormark.maintenance.search_index import index_pending_records
from sectormark.photos.storage import PhotoStorage

PURGE_INTERVAL_SECONDS = 3600
SEARCH_INDEX_INTERVAL_SECONDS = 60


@contextmanager
def run_scheduler(session_factory: SessionFactory, storage: PhotoStorage) -> Iterator[None]:
    # A laptop that was asleep runs each job once when it wakes.
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    scheduler.add_job(
        run_purges,
        "interval",
        args=(session_factory, storage),
        seconds=PURGE_INTERVAL_SECONDS,
        jitter=PURGE_INTERVAL_SECONDS // 10,
    )
    scheduler.add_job(
        index_pending_records,
        "interval",
        args=(session_factory,),
        seconds=SEARCH_INDEX_INTERVAL_SECONDS,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
