from collections.abc import Callable
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import Json, Member, Team, get_error
from tests.support.lists import get_ids, store_in_order
from tests.support.records import (
    create_annotation,
    create_delete,
    create_form,
    create_marking,
    create_photo_reference,
    create_track,
    create_triage,
    create_waypoint,
)

RecordFactory = Callable[[], Json]
for_each_record_type = pytest.mark.parametrize(
    "create_record", [create_form, create_waypoint, create_track, create_marking]
)


def get_detail_path(mutation: Json) -> str:
    return f"/{mutation['recordType']}s/{mutation['recordId']}"


@for_each_record_type
def test_holds_the_record_as_the_feed_does(member: Member, create_record: RecordFactory) -> None:
    record = create_record()
    member.store_records(record)

    assert member.get_json(get_detail_path(record))["record"] == member.read_record(record)


@for_each_record_type
def test_does_not_find_another_teams_record(
    team: Team, other_team: Team, create_record: RecordFactory
) -> None:
    record = create_record()
    other_team.admin.store_records(record)

    response = team.admin.send_request("GET", get_detail_path(record))

    assert get_error(response) == (404, "record_not_found")


def test_does_not_find_a_deleted_record(member: Member) -> None:
    form = create_form()
    store_in_order(member, form, create_delete(form))

    response = member.send_request("GET", get_detail_path(form))

    assert get_error(response) == (404, "record_not_found")


def test_lists_annotations_oldest_first_with_their_authors(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records(form)
    store_in_order(team.admin, create_annotation(form, "void"), create_annotation(form, "active"))

    annotations = member.get_json(get_detail_path(form))["annotations"]

    assert [(item["status"], item["authorName"]) for item in annotations] == [
        ("void", "Mere Tahana"),
        ("active", "Mere Tahana"),
    ]


def test_holds_the_markings_saved_to_the_form(member: Member) -> None:
    form = create_form()
    marking = create_marking(formId=form["recordId"])
    member.store_records(form, marking, create_marking())

    markings = member.get_json(get_detail_path(form))["markings"]

    assert [item["id"] for item in markings] == get_ids(marking)


def test_names_the_answer_that_breaks_a_rule(member: Member) -> None:
    form = create_triage(floorCount=900)
    member.store_records(form)

    detail = member.get_json(get_detail_path(form))

    assert detail["flags"] == ["templateRuleBroken"]
    assert detail["violations"] == [{"path": "floorCount", "code": "aboveMax"}]


def test_reports_how_far_the_device_clock_was_off(member: Member) -> None:
    waypoint = create_waypoint()
    device_time = datetime.now(UTC) + timedelta(days=2)
    member.send_mutations(waypoint, headers={"X-Device-Time": device_time.isoformat()})

    detail = member.get_json(get_detail_path(waypoint))

    assert detail["flags"] == ["deviceClock"]
    assert detail["deviceClockOffsetSeconds"] == pytest.approx(2 * 86_400, rel=0.01)


def test_a_photo_item_holds_its_owner(member: Member) -> None:
    waypoint = create_waypoint(photos=[create_photo_reference()])
    member.store_records(waypoint)

    [photo] = member.get_json("/photos")["items"]

    assert (photo["ownerId"], photo["form"]) == (waypoint["recordId"], None)
    assert photo["waypoint"] == member.read_record(waypoint)
