from httpx2 import Response

from tests.support.api import PASSWORD, Account, Member, Team, get_error, refresh_tokens, sign_in
from tests.support.postgres import run_sql
from tests.support.records import create_extrication, create_form

NEW_PASSWORD = "a brand new password"


def change_password(account: Account, current_password: str = PASSWORD) -> Response:
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.send_request("POST", "/users/me/change-password", json=body)


def delete_account(account: Account, password: str = PASSWORD) -> Response:
    return account.send_request("POST", "/users/me/delete", json={"password": password})


def test_changes_the_display_name(account: Account) -> None:
    account.send_request("PATCH", "/users/me", json={"displayName": " Aroha Parata "})

    assert account.send_request("GET", "/users/me").json()["displayName"] == "Aroha Parata"


def test_derives_the_role_from_the_current_membership(team: Team, other_team: Team) -> None:
    account = team.admin.account
    assert account.send_request("GET", "/users/me").json()["role"] == "teamAdmin"

    account.join_team(other_team.code)

    assert account.send_request("GET", "/users/me").json()["role"] == "member"


def test_changes_the_password(account: Account) -> None:
    change_password(account)

    assert sign_in(account.client, account.email, NEW_PASSWORD).status_code == 200


def test_needs_the_current_password_to_change_it(account: Account) -> None:
    assert get_error(change_password(account, "wrong password")) == (400, "wrong_password")


def test_keeps_only_the_session_that_changed_the_password(account: Account) -> None:
    other_token = sign_in(account.client, account.email).json()["refreshToken"]

    change_password(account)

    assert refresh_tokens(account.client, account.refresh_token).status_code == 200
    assert refresh_tokens(account.client, other_token).status_code == 401


def test_needs_the_password_to_delete_the_account(account: Account) -> None:
    assert get_error(delete_account(account, "wrong password")) == (400, "wrong_password")


def test_signs_a_deleted_account_out_for_good(account: Account) -> None:
    delete_account(account)

    assert account.send_request("GET", "/users/me").status_code == 401
    assert sign_in(account.client, account.email).status_code == 401


def test_sends_teammates_the_records_again_without_the_name(team: Team, member: Member) -> None:
    member.store_records(create_form())
    cursor = team.admin.get_json("/changes")["nextCursor"]

    delete_account(member.account)

    [change] = team.admin.list_changes(cursor)
    assert change["payload"]["authorName"] is None
    assert change["payload"]["values"]["confirmedLiveCount"] == 2


def test_erases_the_name_from_the_forms(member: Member, database_url: str) -> None:
    member.store_records(create_form(), create_extrication())

    delete_account(member.account)

    statement = "SELECT forms::text ILIKE '%ngata%' FROM forms WHERE author_id = $1"
    assert [row[0] for row in run_sql(database_url, statement, member.account.id)] == [False, False]


def test_refuses_to_delete_the_last_admin(team: Team) -> None:
    assert get_error(delete_account(team.admin.account)) == (409, "last_admin")


def test_deletes_an_admin_who_is_not_the_last(team: Team, member: Member) -> None:
    team.update_membership(member, role="teamAdmin")

    delete_account(team.admin.account)

    assert [item["id"] for item in member.get_json("/memberships")] == [member.membership_id]
