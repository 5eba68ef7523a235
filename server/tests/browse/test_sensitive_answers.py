import pytest

from tests.support.api import Json, Member, Team, get_error
from tests.support.lists import get_ids, list_ids
from tests.support.records import VICTIM_NAME, create_extrication, create_photo_reference


@pytest.fixture
def extrication(member: Member) -> Json:
    form = create_extrication()
    form["payload"]["photos"] = [create_photo_reference()]
    member.store_records(form)
    return form


def test_an_admin_reads_them_in_the_detail(team: Team, extrication: Json) -> None:
    detail = team.admin.get_json(f"/forms/{extrication['recordId']}")

    assert detail["record"]["values"]["victimName"] == VICTIM_NAME
    assert detail["hasWithheldAnswers"] is False


def test_a_member_learns_only_that_they_exist(team: Team, extrication: Json) -> None:
    response = team.add_member().send_request("GET", f"/forms/{extrication['recordId']}")

    assert VICTIM_NAME not in response.text
    assert response.json()["hasWithheldAnswers"] is True


@pytest.mark.parametrize("path", ["/forms", "/photos", "/incidents/{incident_id}/changes"])
def test_no_list_holds_them_even_for_an_admin(team: Team, extrication: Json, path: str) -> None:
    response = team.admin.send_request("GET", path.format(incident_id=team.incident_id))

    assert extrication["recordId"] in response.text
    assert VICTIM_NAME not in response.text


@pytest.mark.usefixtures("extrication")
@pytest.mark.parametrize("path", ["/forms", "/photos"])
def test_search_leaves_them_out_by_default(team: Team, path: str) -> None:
    assert list_ids(team.admin, path, search=VICTIM_NAME) == []


def test_search_covers_them_when_an_admin_asks(team: Team, extrication: Json) -> None:
    ids = list_ids(team.admin, "/forms", search="ayse 0056", searchSensitive=True)

    assert ids == get_ids(extrication)


def test_a_member_cannot_search_them(member: Member) -> None:
    parameters = {"search": VICTIM_NAME, "searchSensitive": True}

    response = member.send_request("GET", "/forms", params=parameters)

    assert get_error(response) == (403, "admin_required")
