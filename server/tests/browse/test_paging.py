from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.support.api import Json, Member, get_error
from tests.support.lists import get_ids, get_page_ids, list_ids, store_in_order
from tests.support.records import (
    create_delete,
    create_form,
    create_track,
    create_triage,
    create_waypoint,
)


def list_all_ids(member: Member, path: str, **parameters: object) -> list[str]:
    page = member.get_json(path, limit=2, **parameters)
    if page["nextCursor"] is None:
        return get_page_ids(page)
    later_ids = list_all_ids(member, path, **{**parameters, "after": page["nextCursor"]})
    return get_page_ids(page) + later_ids


@pytest.fixture
def forms(member: Member) -> list[Json]:
    """Five stored forms, newest first."""
    forms = [create_form() for _ in range(5)]
    store_in_order(member, *reversed(forms))
    return forms


def test_lists_the_newest_record_first(member: Member, forms: list[Json]) -> None:
    assert list_all_ids(member, "/forms") == get_ids(*forms)


def test_lists_the_oldest_record_first_when_ascending(member: Member, forms: list[Json]) -> None:
    assert list_all_ids(member, "/forms", direction="ascending") == get_ids(*reversed(forms))


def test_lists_each_record_of_one_batch_once(member: Member) -> None:
    forms = [create_form() for _ in range(7)]
    member.store_records(*forms)

    assert sorted(list_all_ids(member, "/forms")) == sorted(get_ids(*forms))


def test_a_single_page_has_no_cursors(member: Member, forms: list[Json]) -> None:
    page = member.get_json("/forms", limit=len(forms))

    assert (page["previousCursor"], page["nextCursor"]) == (None, None)


def test_an_arrival_does_not_shift_the_next_page(member: Member, forms: list[Json]) -> None:
    cursor = member.get_json("/forms", limit=2)["nextCursor"]
    member.store_records(create_form())

    assert list_ids(member, "/forms", limit=2, after=cursor) == get_ids(*forms[2:4])


def test_a_cursor_outlives_its_record(member: Member, forms: list[Json]) -> None:
    cursor = member.get_json("/forms", limit=2)["nextCursor"]
    member.store_records(create_delete(forms[1]))

    assert list_ids(member, "/forms", limit=2, after=cursor) == get_ids(*forms[2:4])


def test_the_previous_cursor_returns_the_page_before(member: Member, forms: list[Json]) -> None:
    cursor = member.get_json("/forms", limit=4)["nextCursor"]
    last_page = member.get_json("/forms", limit=2, after=cursor)

    previous_ids = list_ids(member, "/forms", limit=2, before=last_page["previousCursor"])

    assert previous_ids == get_ids(*forms[2:4])


def test_paging_back_to_the_start_returns_a_full_page(member: Member, forms: list[Json]) -> None:
    cursor = member.get_json("/forms", limit=1)["nextCursor"]
    second_page = member.get_json("/forms", limit=2, after=cursor)

    first_page = member.get_json("/forms", limit=2, before=second_page["previousCursor"])

    assert get_page_ids(first_page) == get_ids(*forms[:2])
    assert first_page["previousCursor"] is None


def test_sorts_forms_by_worksite_id_in_any_case(member: Member) -> None:
    forms = [create_triage(worksiteId=text) for text in ("aus01-0009", "NZL01-0001", "nzl01-0002")]
    member.store_records(*forms)

    ids = list_all_ids(member, "/forms", sort="worksiteId", direction="ascending")

    assert ids == get_ids(*forms)


def test_sorts_waypoints_by_name(member: Member) -> None:
    waypoints = [create_waypoint(name=name) for name in ("Bakery", "Pharmacy", "School")]
    member.store_records(*waypoints)

    ids = list_all_ids(member, "/waypoints", sort="name", direction="ascending")

    assert ids == get_ids(*waypoints)


def test_sorts_tracks_by_distance(member: Member) -> None:
    tracks = [create_track(distanceM=distance_m) for distance_m in (1200.5, 300, 20.25)]
    member.store_records(*tracks)

    assert list_all_ids(member, "/tracks", sort="distanceM") == get_ids(*tracks)


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64 é",
        urlsafe_b64encode(b"[]").decode(),
        urlsafe_b64encode(f'["a\\u0000", "{uuid4()}"]'.encode()).decode(),
    ],
)
@pytest.mark.parametrize("sort", ["receivedAt", "worksiteId"])
def test_refuses_an_edited_cursor(member: Member, cursor: str, sort: str) -> None:
    response = member.send_request("GET", "/forms", params={"after": cursor, "sort": sort})

    assert get_error(response) == (422, "invalid_request")


def test_refuses_two_cursors(member: Member, forms: list[Json]) -> None:
    cursor = member.get_json("/forms", limit=2)["nextCursor"]

    response = member.send_request("GET", "/forms", params={"after": cursor, "before": cursor})

    assert get_error(response) == (422, "invalid_request")
