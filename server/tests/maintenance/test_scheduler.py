import asyncio

import pytest

from sectormark.database import open_database
from sectormark.maintenance import scheduler
from sectormark.photos.storage import PhotoStorage
from sectormark.settings import Settings


@pytest.mark.parametrize(
    ("job_name", "interval_name"),
    [
        ("run_purges", "PURGE_INTERVAL_SECONDS"),
        ("index_pending_records", "SEARCH_INDEX_INTERVAL_SECONDS"),
    ],
)
def test_runs_the_job_on_schedule(
    settings: Settings, monkeypatch: pytest.MonkeyPatch, job_name: str, interval_name: str
) -> None:
    has_run = asyncio.Event()

    async def record_run(*_: object) -> None:
        has_run.set()

    async def wait_for_run() -> bool:
        async with open_database(settings) as session_factory:
            with scheduler.run_scheduler(session_factory, PhotoStorage(settings.media_directory)):
                return await asyncio.wait_for(has_run.wait(), timeout=30)

    monkeypatch.setattr(scheduler, interval_name, 0.01)
    monkeypatch.setattr(scheduler, job_name, record_run)

    assert asyncio.run(wait_for_run())
