from datetime import UTC, datetime, timedelta
from typing import Any

import pytest

from tests.support.api import Json, Member
from tests.support.postgres import run_sql
from tests.support.records import create_form, create_triage, create_waypoint, revise_record


def read_column(database_url: str, record: Json, column: str) -> Any:
    statement = f"SELECT {column} FROM {record['recordType']}s WHERE id = $1"
    [[value]] = run_sql(database_url, statement, record["recordId"])
    return value


@pytest.mark.parametrize(
    ("record", "expected_flags"),
    [
        (create_form(), []),
        (create_waypoint(), []),
        (create_triage(triageCategory="D"), ["templateRuleBroken"]),
        (create_form(templateVersion=99), ["unknownTemplate"]),
        (create_form(templateId="flood-survey"), ["unknownTemplate"]),
        (create_waypoint(iconId="sar-from-a-newer-app"), ["unknownIcon"]),
    ],
)
def test_stores_and_flags_what_it_cannot_vouch_for(
    member: Member, database_url: str, record: Json, expected_flags: list[str]
) -> None:
    member.store_records(record)

    assert read_column(database_url, record, "flags") == expected_flags


def test_clears_the_flag_when_the_form_is_corrected(member: Member, database_url: str) -> None:
    form = create_triage(triageCategory="D")
    member.store_records(form)

    member.store_records(revise_record(form, values=create_triage()["payload"]["values"]))

    assert read_column(database_url, form, "flags") == []


@pytest.mark.parametrize(
    ("clock_offset", "expected_flags"),
    [
        (timedelta(minutes=-5), []),
        (timedelta(days=2), ["deviceClock"]),
        (timedelta(days=-365 * 100), ["deviceClock"]),
    ],
)
def test_flags_a_device_clock_that_is_far_off(
    member: Member, database_url: str, clock_offset: timedelta, expected_flags: list[str]
) -> None:
    form = create_form()
    device_time = (datetime.now(UTC) + clock_offset).isoformat()

    member.send_mutations(form, headers={"X-Device-Time": device_time})

    assert read_column(database_url, form, "flags") == expected_flags


@pytest.mark.parametrize("device_time", ["Invalid Date", "2027-01-10T08:15:00"])
def test_accepts_records_with_an_unreadable_device_time(member: Member, device_time: str) -> None:
    [result] = member.send_mutations(create_form(), headers={"X-Device-Time": device_time})

    assert result["status"] == "accepted"


def test_keeps_sensitive_answers_out_of_the_search_text(member: Member, database_url: str) -> None:
    form = create_triage(victimName="Ayşe Demir", address="Kahramanmaraş")

    member.store_records(form)

    search_text = read_column(database_url, form, "search_text")
    assert ("kahramanmaras" in search_text, "demir" in search_text) == (True, False)
