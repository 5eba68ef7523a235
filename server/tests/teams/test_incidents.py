from httpx2 import Response

from tests.support.api import Json, Member, Team, get_error
from tests.support.records import (
    create_annotation,
    create_delete,
    create_form,
    create_marking,
    revise_record,
)


def move_record(team: Team, record: Json, incident_id: str) -> Response:
    path = f"/records/{record['recordId']}/incident"
    return team.admin.send_request("PUT", path, json={"incidentId": incident_id})


def test_makes_the_next_incident_current(team: Team, member: Member) -> None:
    team.start_incident("Drill", is_exercise=True)

    incident = member.account.get_membership()["team"]["currentIncident"]

    assert (incident["name"], incident["isExercise"]) == ("Drill", True)


def test_lists_incidents_newest_first(team: Team, member: Member) -> None:
    team.start_incident("Aftershock")

    names = [incident["name"] for incident in member.get_json("/incidents")]

    assert names == ["Aftershock", "Hatay earthquake"]


def test_renames_an_incident(team: Team) -> None:
    body = {"name": "Antakya", "isExercise": False}

    team.admin.send_request("PUT", f"/incidents/{team.incident_id}", json=body)

    assert team.admin.get_json("/incidents")[0]["name"] == "Antakya"


def test_stamps_a_late_upload_with_the_current_incident(team: Team, member: Member) -> None:
    form = create_form()
    incident_id = team.start_incident()

    member.store_records(form)

    assert member.read_record(form)["incidentId"] == incident_id


def test_keeps_a_corrected_record_in_its_incident(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records(form)
    team.start_incident()

    member.store_records(revise_record(form))

    assert member.read_record(form)["incidentId"] == team.incident_id


def test_moves_a_record_with_its_markings_and_annotations(team: Team) -> None:
    form = create_form()
    attached = [create_marking(formId=form["recordId"]), create_annotation(form, "void")]
    team.admin.store_records(form, *attached, create_marking())
    incident_id = team.start_incident()
    cursor = team.admin.get_json("/changes")["nextCursor"]

    move_record(team, form, incident_id)

    changes = team.admin.list_changes(cursor)
    assert [change["payload"]["incidentId"] for change in changes] == [incident_id] * 3


def test_keeps_a_moved_record_in_place_when_it_is_corrected(team: Team, member: Member) -> None:
    form = create_form()
    team.start_incident()
    member.store_records(form)
    move_record(team, form, team.incident_id)

    member.store_records(revise_record(form))

    assert member.read_record(form)["incidentId"] == team.incident_id


def test_refuses_a_move_to_an_incident_of_another_team(team: Team, other_team: Team) -> None:
    form = create_form()
    team.admin.store_records(form)

    response = move_record(team, form, other_team.incident_id)

    assert get_error(response) == (404, "incident_not_found")


def test_refuses_to_move_a_deleted_record(team: Team) -> None:
    form = create_form()
    team.admin.store_records(form, create_delete(form))

    assert get_error(move_record(team, form, team.incident_id)) == (404, "record_not_found")
