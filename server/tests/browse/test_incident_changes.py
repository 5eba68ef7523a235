from tests.support.api import Json, Team, get_error
from tests.support.lists import get_ids
from tests.support.records import create_form


def get_record_ids(changes: list[Json]) -> list[str]:
    return [change["recordId"] for change in changes]


def test_leaves_out_other_incidents(team: Team) -> None:
    past_form = create_form()
    team.admin.store_records(past_form)
    team.start_incident()
    team.admin.store_records(create_form())

    page = team.admin.get_json(f"/incidents/{team.incident_id}/changes")

    assert get_record_ids(page["changes"]) == get_ids(past_form)


def test_the_team_feed_reports_a_move_made_during_the_load(team: Team) -> None:
    moved_form = create_form()
    team.admin.store_records(moved_form, create_form())
    first_page = team.admin.get_json(f"/incidents/{team.incident_id}/changes", limit=1)
    team.admin.send_request(
        "PUT",
        f"/records/{moved_form['recordId']}/incident",
        json={"incidentId": team.start_incident()},
    ).raise_for_status()

    later_changes = team.admin.list_changes(first_page["teamCursor"])

    assert get_record_ids(later_changes) == get_ids(moved_form)


def test_refuses_another_teams_incident(team: Team, other_team: Team) -> None:
    response = team.admin.send_request("GET", f"/incidents/{other_team.incident_id}/changes")

    assert get_error(response) == (404, "incident_not_found")
