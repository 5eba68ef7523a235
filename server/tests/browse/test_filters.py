import pytest

from tests.support.api import Member, Team
from tests.support.lists import get_ids, list_ids
from tests.support.records import (
    create_extrication,
    create_form,
    create_jpeg,
    create_marking,
    create_photo_reference,
    create_track,
    create_triage,
    create_waypoint,
)

LIST_PATHS = ["/forms", "/waypoints", "/tracks", "/markings", "/photos"]


def store_one_of_each(member: Member) -> None:
    form = create_form(photos=[create_photo_reference()])
    member.store_records(form, create_waypoint(), create_track(), create_marking())


@pytest.mark.parametrize("path", LIST_PATHS)
def test_lists_the_current_incident_by_default(team: Team, path: str) -> None:
    store_one_of_each(team.admin)
    team.start_incident()

    assert list_ids(team.admin, path) == []


@pytest.mark.parametrize("path", LIST_PATHS)
def test_lists_a_past_incident_on_request(team: Team, path: str) -> None:
    store_one_of_each(team.admin)
    team.start_incident()

    assert len(list_ids(team.admin, path, incidentId=team.incident_id)) == 1


@pytest.mark.parametrize("path", LIST_PATHS)
def test_lists_nothing_of_another_teams_incident(team: Team, other_team: Team, path: str) -> None:
    store_one_of_each(other_team.admin)

    assert list_ids(team.admin, path, incidentId=other_team.incident_id) == []


def test_filters_by_author(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records(form)
    team.admin.store_records(create_form())

    assert list_ids(team.admin, "/forms", authorId=member.account.id) == get_ids(form)


def test_filters_forms_by_template(member: Member) -> None:
    extrication = create_extrication()
    member.store_records(create_triage(), extrication)

    assert list_ids(member, "/forms", templateId="victim-extrication") == get_ids(extrication)


def test_filters_forms_by_triage_category(member: Member) -> None:
    triage = create_triage(isRescueUnder12Hours=False, triageCategory="B")
    member.store_records(create_triage(), triage)

    assert list_ids(member, "/forms", triageCategory="B") == get_ids(triage)


def test_filters_flagged_records(member: Member) -> None:
    flagged_form = create_triage(triageCategory="D")
    member.store_records(create_triage(), flagged_form)

    assert list_ids(member, "/forms", isFlagged=True) == get_ids(flagged_form)


def test_filters_waypoints_by_icon(member: Member) -> None:
    fire = create_waypoint(iconId="sar-fire")
    member.store_records(create_waypoint(), fire)

    assert list_ids(member, "/waypoints", iconId="sar-fire") == get_ids(fire)


def test_filters_markings_by_kind(member: Member) -> None:
    victim_marking = create_marking(kind="victim", liveCounts=[2], deadCounts=[])
    member.store_records(create_marking(), victim_marking)

    assert list_ids(member, "/markings", kind="victim") == get_ids(victim_marking)


def test_filters_photos_by_owner_type(member: Member) -> None:
    photo = create_photo_reference()
    member.store_records(
        create_form(photos=[create_photo_reference()]), create_waypoint(photos=[photo])
    )

    assert list_ids(member, "/photos", ownerType="waypoint") == [photo["id"]]


def test_filters_pending_photos(member: Member) -> None:
    uploaded_photo, pending_photo = create_photo_reference(), create_photo_reference()
    member.store_records(create_form(photos=[uploaded_photo, pending_photo]))
    member.upload_photo(uploaded_photo["id"], create_jpeg()).raise_for_status()

    assert list_ids(member, "/photos", isPending=True) == [pending_photo["id"]]


def test_search_ignores_case_and_accents(member: Member) -> None:
    form = create_triage(address="Kahramanmaraş, İstiklal Sokak")
    member.store_records(create_triage(), form)

    assert list_ids(member, "/forms", search="KAHRAMANMARAS") == get_ids(form)


def test_search_requires_every_word_in_any_order(member: Member) -> None:
    form = create_triage(address="Fatih Sokak 3")
    member.store_records(create_triage(address="Fatih Caddesi"), form)

    assert list_ids(member, "/forms", search=" sokak  fatih ") == get_ids(form)


@pytest.mark.parametrize("character", ["%", "_", "\\", "/"])
def test_search_takes_pattern_characters_literally(member: Member, character: str) -> None:
    track = create_track(name=f"Sweep {character}")
    member.store_records(create_track(), track)

    assert list_ids(member, "/tracks", search=character) == get_ids(track)


def test_search_finds_an_unnamed_waypoint_by_its_icon(member: Member) -> None:
    bridge = create_waypoint(iconId="ocha-bridge-destroyed", name="", note="")
    member.store_records(create_waypoint(), bridge)

    assert list_ids(member, "/waypoints", search="bridge") == get_ids(bridge)


def test_search_finds_a_marking_by_its_hazards(member: Member) -> None:
    marking = create_marking(hazards="Asbestos")
    member.store_records(create_marking(), marking)

    assert list_ids(member, "/markings", search="asbestos") == get_ids(marking)


def test_search_finds_a_photo_by_its_owner(member: Member) -> None:
    photo = create_photo_reference()
    member.store_records(
        create_form(photos=[photo]), create_waypoint(photos=[create_photo_reference()])
    )

    assert list_ids(member, "/photos", search="0056") == [photo["id"]]
