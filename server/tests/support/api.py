"""Accounts and teams that call the real API."""

import asyncio
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from httpx2 import Client, Response

from sectormark.database import open_database
from sectormark.settings import Settings
from sectormark.teams.schemas import IncidentInput
from sectormark.teams.service import create_team

Json = dict[str, Any]

PASSWORD = "correct horse battery"


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def create_unique_email() -> str:
    return f"user-{uuid4().hex}@example.org"


@dataclass
class Account:
    client: Client
    id: str
    email: str
    access_token: str
    refresh_token: str

    def send_request(self, method: str, path: str, **options: Any) -> Response:
        """Call `/api/v1{path}` with this account's bearer token."""
        headers = {"Authorization": f"Bearer {self.access_token}", **options.pop("headers", {})}
        return self.client.request(method, f"/api/v1{path}", headers=headers, **options)

    def get_membership(self) -> Json:
        membership: Json = self.send_request("GET", "/memberships/current").json()
        return membership

    def join_team(self, team_code: str) -> Response:
        return self.send_request("POST", "/memberships", json={"teamCode": team_code})


def sign_up(client: Client, display_name: str = "Aroha Ngata") -> Account:
    email = create_unique_email()
    body = {"email": email, "password": PASSWORD, "displayName": display_name}
    tokens = client.post("/api/v1/auth/sign-up", json=body).raise_for_status().json()
    return Account(
        client, tokens["user"]["id"], email, tokens["accessToken"], tokens["refreshToken"]
    )


@dataclass
class Member:
    """An account and its membership, in any state, of one team."""

    account: Account
    team_id: str
    membership_id: str

    def send_request(self, method: str, path: str, **options: Any) -> Response:
        """Call `/api/v1/teams/{teamId}{path}`."""
        return self.account.send_request(method, f"/teams/{self.team_id}{path}", **options)

    def get_json(self, path: str, **parameters: object) -> Any:
        return self.send_request("GET", path, params=parameters).raise_for_status().json()

    def send_mutations(self, *mutations: object, **options: Any) -> list[Json]:
        response = self.send_request("POST", "/mutations", json={"mutations": mutations}, **options)
        results: list[Json] = response.raise_for_status().json()["results"]
        return results

    def get_outcomes(self, *mutations: object) -> list[str]:
        """Send `mutations` and return "accepted" or the error code for each."""
        results = self.send_mutations(*mutations)
        return [result["error"]["code"] if result["error"] else "accepted" for result in results]

    def store_records(self, *mutations: Json) -> None:
        assert self.get_outcomes(*mutations) == ["accepted"] * len(mutations)

    def list_changes(self, cursor: int = 0) -> list[Json]:
        """Read the feed to its end."""
        page = self.get_json("/changes", cursor=cursor)
        later_changes = self.list_changes(page["nextCursor"]) if page["hasMore"] else []
        return [*page["changes"], *later_changes]

    def read_record(self, mutation: Json) -> Json:
        """Return the feed's payload for the record of `mutation`."""
        [change] = [
            item for item in self.list_changes() if item["recordId"] == mutation["recordId"]
        ]
        payload: Json = change["payload"]
        return payload

    def upload_photo(self, photo_id: str, content: bytes) -> Response:
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        return self.send_request("PUT", f"/photos/{photo_id}", files=files)


@dataclass
class Team:
    id: str
    code: str
    incident_id: str
    admin: Member

    def add_applicant(self, display_name: str = "Aroha Ngata") -> Member:
        account = sign_up(self.admin.account.client, display_name)
        membership = account.join_team(self.admin.get_json("/code")["code"]).json()
        return Member(account, self.id, membership["id"])

    def add_member(self, display_name: str = "Aroha Ngata") -> Member:
        member = self.add_applicant(display_name)
        self.update_membership(member, state="approved").raise_for_status()
        return member

    def update_membership(self, member: Member, **change: object) -> Response:
        return self.admin.send_request("PATCH", f"/memberships/{member.membership_id}", json=change)

    def start_incident(self, name: str = "Aftershock", *, is_exercise: bool = False) -> str:
        body = {"name": name, "isExercise": is_exercise}
        incident_id: str = self.admin.send_request("POST", "/incidents", json=body).json()["id"]
        return incident_id


def create_test_team(client: Client, settings: Settings) -> Team:
    admin = sign_up(client, "Mere Tahana")

    async def insert_team() -> str:
        incident = IncidentInput(name="Hatay earthquake", is_exercise=False)
        async with open_database(settings) as session_factory, session_factory.begin() as session:
            return (await create_team(session, "NZL01 Heavy USAR", UUID(admin.id), incident)).code

    code = asyncio.run(insert_team())
    membership = admin.get_membership()
    team = membership["team"]
    return Team(
        team["id"], code, team["currentIncident"]["id"], Member(admin, team["id"], membership["id"])
    )


def sign_in(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/api/v1/auth/sign-in", json={"email": email, "password": password})


def refresh_tokens(client: Client, refresh_token: str) -> Response:
    return client.post("/api/v1/auth/refresh", json={"refreshToken": refresh_token})
