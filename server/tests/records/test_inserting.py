"""A batch of new records is planned before the team is locked, so its assumptions can go stale."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import pytest

from sectormark.records import ingest
from sectormark.records.inserting import insert_new_records
from sectormark.records.writing import BatchWriter
from tests.support.api import Member, Team
from tests.support.records import (
    create_form,
    create_photo_reference,
    create_waypoint,
    revise_record,
)


def test_numbers_new_records_consecutively_after_earlier_ones(member: Member) -> None:
    member.store_records(create_form())
    cursor = member.get_json("/changes")["nextCursor"]
    records = [create_form(), create_waypoint(), create_form()]

    member.store_records(*records)

    page = member.get_json("/changes", cursor=cursor)
    assert [item["recordId"] for item in page["changes"]] == [item["recordId"] for item in records]
    assert page["nextCursor"] == cursor + len(records)


def test_stores_a_new_record_that_shares_a_batch_with_a_replay(member: Member) -> None:
    replayed_form, new_form = create_form(), create_form()
    member.store_records(replayed_form)

    member.store_records(replayed_form, new_form)

    record_ids = [change["recordId"] for change in member.list_changes()]
    assert record_ids == [replayed_form["recordId"], new_form["recordId"]]


def test_gives_a_photo_to_one_of_several_simultaneous_records(member: Member) -> None:
    photos = [create_photo_reference()]
    forms = [create_form(photos=photos) for _ in range(6)]

    with ThreadPoolExecutor() as executor:
        outcomes = sorted(executor.map(member.get_outcomes, forms))

    assert outcomes == [["accepted"]] + [["invalid_payload"]] * 5
    assert len(member.list_changes()) == 1


def test_stamps_the_incident_that_became_current_during_the_request(
    team: Team, member: Member, monkeypatch: pytest.MonkeyPatch
) -> None:
    incident_ids = []

    async def start_incident_then_insert(*arguments: Any) -> bool:
        incident_ids.append(await asyncio.to_thread(team.start_incident))
        return await insert_new_records(*arguments)

    monkeypatch.setattr(ingest, "insert_new_records", start_incident_then_insert)
    form = create_form()

    member.store_records(form)

    assert [member.read_record(form)["incidentId"]] == incident_ids


def test_writes_nothing_when_a_batch_fails_under_the_lock(
    member: Member, monkeypatch: pytest.MonkeyPatch
) -> None:
    form = create_form(photos=[create_photo_reference()])
    member.store_records(form)

    async def fail_to_write(_: BatchWriter) -> None:
        raise RuntimeError("write_batch failed")

    monkeypatch.setattr(BatchWriter, "write_batch", fail_to_write)
    body = {"mutations": [revise_record(form, photos=[])]}

    assert member.send_request("POST", "/mutations", json=body).status_code == 500
    assert len(member.read_record(form)["photos"]) == 1
