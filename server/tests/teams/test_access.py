"""Walks every team route in the OpenAPI document, so that a new route is covered unasked."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from sectormark.api import create_api
from sectormark.settings import Settings
from tests.support import records
from tests.support.api import Account, Json, Member, Team, create_test_team, get_error, sign_up

TEAM_PREFIX = "/api/v1/teams/{teamId}"
TEAM_ROUTES = [
    (method.upper(), path.removeprefix(TEAM_PREFIX))
    for path, operations in create_api().openapi()["paths"].items()
    if "{teamId}" in path
    for method in operations
]
ADMIN_ROUTES = {
    ("GET", "/code"),
    ("POST", "/code"),
    ("GET", "/memberships"),
    ("PATCH", "/memberships/{membershipId}"),
    ("POST", "/incidents"),
    ("PUT", "/incidents/{incidentId}"),
    ("PUT", "/records/{recordId}/incident"),
}
PUBLIC_PATHS = {"/api/v1/health", "/api/v1/ready", "/api/v1/config", "/api/v1/templates"}


@dataclass
class PopulatedTeam:
    """A team with one record of each type, so that every request names something that exists."""

    team: Team
    photo_id: str
    record_ids: dict[str, str]

    def call_route(self, caller: Member, method: str, path: str) -> Response:
        record_type = path.split("/")[1].removesuffix("s")
        filled_path = path.format(
            recordId=self.record_ids.get(record_type, self.record_ids["form"]),
            trackId=self.record_ids["track"],
            photoId=self.photo_id,
            incidentId=self.team.incident_id,
            membershipId=self.team.admin.membership_id,
        )
        if (method, path) == ("PUT", "/photos/{photoId}"):
            return caller.upload_photo(self.photo_id, records.create_jpeg())
        body: Json = {
            "mutations": [],
            "name": "Aftershock",
            "isExercise": False,
            "incidentId": self.team.incident_id,
        }
        return caller.send_request(
            method,
            filled_path,
            params={"templateId": "structure-triage"},
            json=None if method == "GET" else body,
        )


@pytest.fixture(scope="module")
def populated_team(shared_client: TestClient, settings: Settings) -> PopulatedTeam:
    team = create_test_team(shared_client, settings)
    photo = records.create_photo_reference()
    mutations = [
        records.create_form(photos=[photo]),
        records.create_waypoint(),
        records.create_track(),
        records.create_marking(),
        records.create_message(),
    ]
    team.admin.store_records(*mutations)
    team.admin.upload_photo(photo["id"], records.create_jpeg())
    record_ids = {mutation["recordType"]: mutation["recordId"] for mutation in mutations}
    return PopulatedTeam(team, photo["id"], record_ids)


def create_declined(team: Team, _: Team) -> Account:
    applicant = team.add_applicant()
    team.update_membership(applicant, state="declined").raise_for_status()
    return applicant.account


def create_removed_admin(team: Team, _: Team) -> Account:
    member = team.add_member()
    team.update_membership(member, role="teamAdmin").raise_for_status()
    team.update_membership(member, state="removed").raise_for_status()
    return member.account


OUTSIDERS: dict[str, Callable[[Team, Team], Account]] = {
    "pending": lambda team, _: team.add_applicant().account,
    "declined": create_declined,
    "removed": create_removed_admin,
    "admin of another team": lambda _, other_team: other_team.admin.account,
    "without a team": lambda team, _: sign_up(team.admin.account.client),
}


def test_an_admin_can_use_every_route(populated_team: PopulatedTeam) -> None:
    """Shows that the requests below fail for access alone."""
    failed_routes = [
        route
        for route in TEAM_ROUTES
        if not populated_team.call_route(populated_team.team.admin, *route).is_success
    ]

    assert failed_routes == []


@pytest.mark.parametrize("outsider", OUTSIDERS)
def test_an_outsider_gets_nothing(
    populated_team: PopulatedTeam, other_team: Team, outsider: str
) -> None:
    caller = replace(
        populated_team.team.admin, account=OUTSIDERS[outsider](populated_team.team, other_team)
    )

    errors = {route: get_error(populated_team.call_route(caller, *route)) for route in TEAM_ROUTES}

    assert errors == dict.fromkeys(TEAM_ROUTES, (403, "not_approved_member"))


def test_a_plain_member_is_refused_exactly_the_admin_routes(populated_team: PopulatedTeam) -> None:
    member = populated_team.team.add_member()

    refused_routes = {
        route
        for route in TEAM_ROUTES
        if "admin_required" in populated_team.call_route(member, *route).text
    }

    assert refused_routes == ADMIN_ROUTES


def test_our_ids_find_nothing_under_another_team(
    populated_team: PopulatedTeam, other_team: Team
) -> None:
    routes = [route for route in TEAM_ROUTES if "{" in route[1]]

    statuses = {
        route: populated_team.call_route(other_team.admin, *route).status_code for route in routes
    }

    assert statuses == dict.fromkeys(routes, 404)


def test_our_incident_id_selects_nothing_under_another_team(
    populated_team: PopulatedTeam, other_team: Team
) -> None:
    parameters = {"incidentId": populated_team.team.incident_id, "templateId": "structure-triage"}
    paths = [path for method, path in TEAM_ROUTES if method == "GET" and "{" not in path]

    bodies = "".join(
        other_team.admin.send_request("GET", path, params=parameters).text for path in paths
    )

    assert not any(record_id in bodies for record_id in populated_team.record_ids.values())


def test_every_other_route_needs_a_token_unless_it_is_public(client: TestClient) -> None:
    statuses = {
        (method, path): client.request(method, path).status_code
        for path, operations in create_api().openapi()["paths"].items()
        if path not in PUBLIC_PATHS and not path.startswith("/api/v1/auth/")
        for method in operations
    }

    assert statuses == dict.fromkeys(statuses, 401)
