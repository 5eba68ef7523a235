import asyncio

from sqlalchemy import select

from sectormark.database import open_database
from sectormark.maintenance.search_index import BATCH_SIZE, index_pending_records
from sectormark.records.models import Form
from sectormark.settings import Settings
from tests.support.api import Member
from tests.support.lists import get_ids, list_ids
from tests.support.postgres import run_sql
from tests.support.records import create_triage


def run_indexing(settings: Settings, *, locked_form_id: str | None = None) -> None:
    async def run_job() -> None:
        async with open_database(settings) as session_factory, session_factory() as upload:
            await upload.execute(select(Form.id).where(Form.id == locked_form_id).with_for_update())
            await asyncio.wait_for(index_pending_records(session_factory), timeout=60)

    asyncio.run(run_job())


def list_pending_ids(database_url: str, member: Member) -> list[str]:
    statement = "SELECT id::text FROM forms WHERE team_id = $1 AND NOT is_search_indexed"
    return [row["id"] for row in run_sql(database_url, statement, member.team_id)]


def test_indexes_more_records_than_one_batch_holds(
    settings: Settings, database_url: str, member: Member
) -> None:
    member.store_records(*(create_triage() for _ in range(BATCH_SIZE + 1)))

    run_indexing(settings)

    assert list_pending_ids(database_url, member) == []


def test_skips_a_record_that_an_upload_has_locked(
    settings: Settings, database_url: str, member: Member
) -> None:
    locked_form = create_triage()
    member.store_records(locked_form, create_triage())

    run_indexing(settings, locked_form_id=locked_form["recordId"])

    assert list_pending_ids(database_url, member) == get_ids(locked_form)


def test_search_finds_indexed_and_pending_records(settings: Settings, member: Member) -> None:
    indexed_form = create_triage(hazardNotes="Leaking gas main")
    pending_form = create_triage(hazardNotes="Leaking tank")
    member.store_records(indexed_form, create_triage())
    run_indexing(settings)
    member.store_records(pending_form)

    assert list_ids(member, "/forms", search="eakin") == get_ids(pending_form, indexed_form)


def test_search_finds_the_new_revision_of_an_indexed_record(
    settings: Settings, member: Member
) -> None:
    form = create_triage(hazardNotes="Leaking gas main")
    member.store_records(form)
    run_indexing(settings)
    correction = create_triage(hazardNotes="Asbestos")
    member.store_records({**correction, "recordId": form["recordId"], "revision": 2})

    assert list_ids(member, "/forms", search="asbestos") == get_ids(form)


def test_indexing_adds_no_change_to_the_feed(settings: Settings, member: Member) -> None:
    member.store_records(create_triage())
    cursor = member.get_json("/changes")["nextCursor"]

    run_indexing(settings)

    assert member.list_changes(cursor) == []
