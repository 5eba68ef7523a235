import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import Account, Json, Member, Team, get_error


def find_member(team: Team, member: Member) -> Json:
    members: list[Json] = team.admin.get_json("/memberships")
    return next(item for item in members if item["id"] == member.membership_id)


def test_has_no_current_membership_before_joining(account: Account) -> None:
    response = account.send_request("GET", "/memberships/current")

    assert get_error(response) == (404, "membership_not_found")


def test_leaves_a_join_request_pending(team: Team, account: Account) -> None:
    membership = account.join_team(team.code).json()

    assert (membership["state"], membership["team"]["name"]) == ("pending", "NZL01 Heavy USAR")


def test_ignores_case_spaces_and_dashes_in_the_code(team: Team, account: Account) -> None:
    typed_code = f" {team.code[:4]}-{team.code[4:]} ".lower()

    assert account.join_team(typed_code).json()["team"]["id"] == team.id


def test_answers_an_unknown_code_with_404(account: Account) -> None:
    assert get_error(account.join_team("NOSUCH00")) == (404, "unknown_team_code")


def test_throttles_code_guesses_even_around_a_right_one(team: Team, account: Account) -> None:
    for code in ["NOSUCH00"] * 5 + [team.code] + ["NOSUCH00"] * 5:
        assert account.join_team(code).status_code != 429

    assert get_error(account.join_team("NOSUCH00")) == (429, "too_many_attempts")


def test_keeps_an_approved_member_who_enters_the_code_again(team: Team, member: Member) -> None:
    assert member.account.join_team(team.code).json()["state"] == "approved"


def test_returns_to_a_team_after_entering_another_code(
    team: Team, other_team: Team, member: Member
) -> None:
    member.account.join_team(other_team.code)

    member.account.join_team(team.code)

    membership = member.account.get_membership()
    assert (membership["state"], membership["team"]["id"]) == ("approved", team.id)


def test_shows_the_applicant_the_decline_reason(team: Team) -> None:
    applicant = team.add_applicant()

    team.update_membership(applicant, state="declined", declineReason="Not on the roster")

    membership = applicant.account.get_membership()
    assert (membership["state"], membership["declineReason"]) == ("declined", "Not on the roster")


def test_lets_a_declined_applicant_ask_again(team: Team) -> None:
    applicant = team.add_applicant()
    team.update_membership(applicant, state="declined", declineReason="Not on the roster")

    membership = applicant.account.join_team(team.code).json()

    assert (membership["state"], membership["declineReason"]) == ("pending", None)


def test_records_who_decided_and_when(team: Team, member: Member) -> None:
    entry = find_member(team, member)

    assert (entry["decidedBy"], entry["decidedByName"]) == (team.admin.account.id, "Mere Tahana")
    assert entry["decidedAt"] >= entry["requestedAt"]


def test_records_the_last_sync(team: Team, member: Member) -> None:
    assert find_member(team, member)["lastSyncAt"] is None

    member.list_changes()

    assert find_member(team, member)["lastSyncAt"] is not None


def test_takes_the_admin_role_from_a_removed_member(team: Team, member: Member) -> None:
    team.update_membership(member, role="teamAdmin")
    team.update_membership(member, state="removed")

    assert team.update_membership(member, state="approved").json()["role"] == "member"


@pytest.mark.parametrize("state", ["pending", "declined"])
def test_lets_an_approved_member_only_be_removed(team: Team, member: Member, state: str) -> None:
    response = team.update_membership(member, state=state)

    assert get_error(response) == (409, "invalid_membership_change")


def test_refuses_the_admin_role_for_an_applicant(team: Team) -> None:
    response = team.update_membership(team.add_applicant(), role="teamAdmin")

    assert get_error(response) == (409, "invalid_membership_change")


def test_hides_the_memberships_of_another_team(team: Team, other_team: Team) -> None:
    response = team.update_membership(other_team.add_applicant(), state="approved")

    assert get_error(response) == (404, "membership_not_found")


def test_shows_admins_a_request_for_the_role(team: Team, member: Member) -> None:
    member.send_request("POST", "/admin-request")

    assert find_member(team, member)["adminRequestedAt"] is not None


@pytest.mark.parametrize("role", ["teamAdmin", "member"])
def test_closes_a_role_request_with_either_answer(team: Team, member: Member, role: str) -> None:
    member.send_request("POST", "/admin-request")

    team.update_membership(member, role=role)

    membership = member.account.get_membership()
    assert (membership["role"], membership["adminRequestedAt"]) == (role, None)


@pytest.mark.parametrize("change", [{"role": "member"}, {"state": "removed"}])
def test_keeps_the_last_admin(team: Team, change: Json) -> None:
    assert get_error(team.update_membership(team.admin, **change)) == (409, "last_admin")


def test_keeps_an_admin_when_two_step_down_at_once(team: Team, member: Member) -> None:
    team.update_membership(member, role="teamAdmin")

    def step_down(admin: Member) -> int:
        path = f"/memberships/{admin.membership_id}"
        return admin.send_request("PATCH", path, json={"role": "member"}).status_code

    with ThreadPoolExecutor() as executor:
        assert sorted(executor.map(step_down, [team.admin, member])) == [200, 409]


def test_generates_a_code_of_upper_case_letters_and_digits(team: Team) -> None:
    assert re.fullmatch(r"[A-Z0-9]{6,10}", team.admin.get_json("/code")["code"])


def test_accepts_only_the_new_code_after_a_replacement(team: Team, account: Account) -> None:
    new_code = team.admin.send_request("POST", "/code").json()["code"]

    assert account.join_team(team.code).status_code == 404
    assert account.join_team(new_code).status_code == 200
