from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import Json, Member, Team
from tests.support.records import (
    SITE_TIME,
    TRIAGE_VALUES,
    create_delete,
    create_form,
    create_marking,
    create_message,
    create_track,
    create_triage,
    create_waypoint,
    revise_record,
)


@pytest.mark.parametrize("create_record", [create_form, create_waypoint, create_marking])
def test_returns_a_record_as_it_was_sent(member: Member, create_record: Callable[[], Json]) -> None:
    record = create_record()

    member.store_records(record)

    assert member.read_record(record).items() >= record["payload"].items()


@pytest.mark.parametrize(
    "fields",
    [
        {
            "kind": "worksite",
            "worksiteId": "C-5",
            "triageCategory": "B",
            "asrRows": [{"teamIdLabel": "AUS01", "asrLevel": 2, "completedAt": SITE_TIME}],
            "isNoFurtherWork": False,
            "arrow": "left",
        },
        {"kind": "victim", "liveCounts": [2, 1], "deadCounts": []},
        {"kind": "clearance", "letter": "C", "clearedAt": SITE_TIME},
    ],
)
def test_stores_each_kind_of_marking(member: Member, fields: Json) -> None:
    marking = create_marking(**fields)

    member.store_records(marking)

    assert member.read_record(marking).items() >= fields.items()


def test_stamps_a_record_with_its_author_and_incident(team: Team, member: Member) -> None:
    form = create_form()

    member.store_records(form)

    expected = {
        "authorId": member.account.id,
        "authorName": "Aroha Ngata",
        "incidentId": team.incident_id,
    }
    assert team.admin.read_record(form).items() >= expected.items()


def test_answers_each_mutation_in_order(member: Member) -> None:
    mutations = [create_waypoint(), create_message(), create_form(), create_track()]

    results = member.send_mutations(*mutations)

    assert results == [
        {"recordId": mutation["recordId"], "revision": 1, "status": "accepted", "error": None}
        for mutation in mutations
    ]


def test_accepts_a_replay_without_a_new_change(member: Member) -> None:
    form = create_form()
    member.store_records(form)
    cursor = member.get_json("/changes")["nextCursor"]

    member.store_records(form, form, form)

    assert member.list_changes(cursor) == []


def test_stores_one_record_for_simultaneous_replays(member: Member) -> None:
    form = create_form()

    with ThreadPoolExecutor() as executor:
        list(executor.map(member.store_records, [form] * 8))

    assert len(member.list_changes()) == 1


def test_ignores_key_order_when_comparing_a_replay(member: Member) -> None:
    form = create_form()
    member.store_records(form)
    reordered = revise_record(form, values=dict(reversed(TRIAGE_VALUES.items())))

    assert member.get_outcomes({**reordered, "revision": 1}) == ["accepted"]


def test_keeps_an_edit_when_the_earlier_revision_arrives_last(member: Member) -> None:
    waypoint = create_waypoint(name="First")
    member.store_records(revise_record(waypoint, name="Edited"))

    member.store_records(waypoint)

    assert member.read_record(waypoint)["name"] == "Edited"


def test_writes_the_last_revision_of_a_batch(member: Member) -> None:
    waypoint = create_waypoint(name="First")

    member.store_records(waypoint, revise_record(waypoint, name="Edited"))

    assert member.read_record(waypoint)["name"] == "Edited"


def test_rejects_the_same_revision_with_other_content(member: Member) -> None:
    waypoint = create_waypoint()
    member.store_records(waypoint)
    conflicting = {**revise_record(waypoint, name="Other"), "revision": 1}

    assert member.get_outcomes(conflicting) == ["revision_conflict"]


def test_checks_the_revision_before_the_payload(member: Member) -> None:
    waypoint = create_waypoint()
    member.store_records(revise_record(waypoint))

    assert member.get_outcomes({**waypoint, "payload": {}}) == ["accepted"]


def test_lets_only_the_author_write_a_record(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records(form)

    assert team.admin.get_outcomes(revise_record(form)) == ["not_record_author"]


def test_keeps_the_same_id_apart_in_two_teams(member: Member, other_team: Team) -> None:
    waypoint = create_waypoint(name="Ours")
    member.store_records(waypoint)

    other_team.admin.store_records(revise_record(waypoint, name="Theirs"))

    assert member.read_record(waypoint)["name"] == "Ours"


def test_rejects_an_id_that_belongs_to_another_record_type(member: Member) -> None:
    form = create_form()
    member.store_records(form)
    waypoint = {**create_waypoint(), "recordId": form["recordId"], "revision": 2}

    assert member.get_outcomes(waypoint) == ["invalid_mutation"]


@pytest.mark.parametrize(
    ("invalid_mutation", "expected_code"),
    [
        (create_waypoint(lat=90.1), "invalid_payload"),
        (create_waypoint(lat="36.2"), "invalid_payload"),
        (create_waypoint(createdAt="2027-01-10T08:15:00"), "invalid_payload"),
        (create_waypoint(createdAt="0001-01-01T00:00:00+14:00"), "invalid_payload"),
        (create_triage(position={"lat": 0, "lon": 181}), "invalid_payload"),
        (create_triage(hazardNotes={"nested": {"too": "deep"}}), "invalid_payload"),
        (create_marking(timeIn="yesterday"), "invalid_payload"),
        (create_track(simplifiedLine=[[[10, 91]]]), "invalid_payload"),
        ({**create_form(), "payload": None}, "invalid_payload"),
        ({**create_form(), "recordType": "sketch"}, "invalid_mutation"),
        ({**create_form(), "recordId": "7"}, "invalid_mutation"),
        ({**create_form(), "revision": 2**31}, "invalid_mutation"),
        ("not an object", "invalid_mutation"),
    ],
)
def test_accepts_the_rest_of_a_batch_with_an_invalid_item(
    member: Member, invalid_mutation: object, expected_code: str
) -> None:
    outcomes = member.get_outcomes(create_form(), invalid_mutation, create_form())

    assert outcomes == ["accepted", expected_code, "accepted"]


def test_names_the_field_but_not_the_answer_in_a_rejection(member: Member) -> None:
    [result] = member.send_mutations(create_waypoint(lat=99))

    assert result["error"]["detail"] == "lat: less_than_equal (le 90.0)"


def test_does_not_echo_an_unknown_discriminator(member: Member) -> None:
    [result] = member.send_mutations(create_marking(kind="Demir"))

    assert "Demir" not in result["error"]["detail"]


def test_keeps_zero_apart_from_unknown(member: Member) -> None:
    form = create_triage(missingCount=0, deceasedCount=None)

    member.store_records(form)

    assert member.read_record(form)["values"] == {**TRIAGE_VALUES, "missingCount": 0}


def test_stores_text_unchanged(member: Member) -> None:
    note = 'A&B <3> ]]> 倒塌 "quoted" \\u0000 \\ {a,b} 🙂\n\x01'
    form, waypoint = create_triage(hazardNotes=note), create_waypoint(note=note)

    member.store_records(form, waypoint)

    assert member.read_record(form)["values"]["hazardNotes"] == note
    assert member.read_record(waypoint)["note"] == note


def test_returns_the_points_of_a_track_on_their_own_route(team: Team, member: Member) -> None:
    track = create_track()
    member.store_records(track)

    body = team.admin.get_json(f"/tracks/{track['recordId']}/points")

    assert body == {"points": track["payload"]["points"]}


def test_replaces_a_deleted_record_with_a_tombstone(member: Member) -> None:
    form = create_form()
    member.store_records(form)

    member.store_records(create_delete(form))

    assert member.list_changes() == [
        {
            "recordType": "form",
            "recordId": form["recordId"],
            "revision": 2,
            "isDeleted": True,
            "payload": None,
        }
    ]


def test_accepts_a_repeated_delete(member: Member) -> None:
    form = create_form()
    member.store_records(form, create_delete(form))

    assert member.get_outcomes(create_delete(form)) == ["accepted"]


def test_rejects_a_create_that_arrives_after_its_delete(member: Member) -> None:
    form = create_form()
    member.store_records(create_delete(form))

    assert member.get_outcomes(form) == ["record_deleted"]


def test_lets_an_admin_delete_at_a_stale_revision(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records({**form, "revision": 5})

    team.admin.store_records(create_delete(form))

    assert member.get_outcomes({**form, "revision": 6}) == ["record_deleted"]


def test_refuses_a_delete_by_another_member(team: Team, member: Member) -> None:
    form = create_form()
    team.admin.store_records(form)

    assert member.get_outcomes(create_delete(form)) == ["not_record_author"]


def test_checks_access_before_the_tombstone(team: Team, member: Member) -> None:
    form = create_form()
    team.admin.store_records(form, create_delete(form))

    assert member.get_outcomes(form) == ["not_record_author"]
