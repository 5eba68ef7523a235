import asyncio
import os
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sectormark.database import open_database
from sectormark.maintenance import purges
from sectormark.photos.storage import PhotoStorage
from sectormark.settings import Settings
from tests.support.api import Account, Member, refresh_tokens
from tests.support.postgres import run_sql
from tests.support.records import create_form, create_jpeg, create_photo_reference


def run_purges(settings: Settings, *, is_other_worker_purging: bool = False) -> None:
    async def run_job() -> None:
        async with open_database(settings) as session_factory, session_factory() as other_worker:
            if is_other_worker_purging:
                await other_worker.execute(select(func.pg_advisory_xact_lock(purges.PURGE_LOCK_ID)))
            await purges.run_purges(session_factory, PhotoStorage(settings.media_directory))

    asyncio.run(run_job())


def age_files(directory: Path) -> None:
    for path in directory.rglob("*.*"):
        os.utime(path, (0, 0))


@pytest.fixture
def orphan_path(settings: Settings) -> Path:
    path = PhotoStorage(settings.media_directory).get_photo_path(uuid4())
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()
    return path


def test_deletes_a_file_that_no_photo_has_named_for_the_grace_period(
    settings: Settings, orphan_path: Path
) -> None:
    run_purges(settings)
    age_files(settings.media_directory)

    run_purges(settings)

    assert list(orphan_path.parent.glob(f"{orphan_path.stem}*")) == []


def test_keeps_an_old_file_that_a_restored_database_does_not_name(
    settings: Settings, orphan_path: Path
) -> None:
    age_files(settings.media_directory)

    run_purges(settings)
    run_purges(settings)

    assert orphan_path.exists()


def test_restarts_the_grace_period_of_a_file_that_was_named_again(
    settings: Settings, member: Member, database_url: str, orphan_path: Path
) -> None:
    photo = create_photo_reference()
    member.store_records(create_form(photos=[photo]))
    statement = "UPDATE photos SET file_id = $1 WHERE id = $2"
    run_purges(settings)
    run_sql(database_url, statement, orphan_path.stem, photo["id"])
    run_purges(settings)
    run_sql(database_url, statement, None, photo["id"])
    age_files(settings.media_directory)

    run_purges(settings)

    assert orphan_path.exists()


def test_keeps_a_new_file_whose_upload_may_yet_commit(
    settings: Settings, orphan_path: Path
) -> None:
    run_purges(settings)

    assert orphan_path.exists()


def test_keeps_the_old_file_of_a_listed_photo(settings: Settings, member: Member) -> None:
    photo = create_photo_reference()
    member.store_records(create_form(photos=[photo]))
    member.upload_photo(photo["id"], create_jpeg())
    run_purges(settings)
    age_files(settings.media_directory)

    run_purges(settings)

    assert member.send_request("GET", f"/photos/{photo['id']}").status_code == 200


def test_does_nothing_while_another_worker_purges(settings: Settings, orphan_path: Path) -> None:
    run_purges(settings)
    age_files(settings.media_directory)

    run_purges(settings, is_other_worker_purging=True)

    assert orphan_path.exists()


def test_deletes_an_expired_session(
    settings: Settings, account: Account, database_url: str
) -> None:
    statement = "UPDATE auth_sessions SET expires_at = now() WHERE user_id = $1"
    run_sql(database_url, statement, account.id)

    run_purges(settings)

    assert run_sql(database_url, "SELECT FROM auth_sessions WHERE user_id = $1", account.id) == []


def test_keeps_a_current_session(settings: Settings, account: Account) -> None:
    run_purges(settings)

    assert refresh_tokens(account.client, account.refresh_token).status_code == 200
