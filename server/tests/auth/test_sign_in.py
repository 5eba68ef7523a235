import pytest
from fastapi.testclient import TestClient

from tests.support.api import PASSWORD, Account, create_unique_email, get_error, sign_in, sign_up
from tests.support.postgres import run_sql


def fail_sign_ins(client: TestClient, email: str, attempt_count: int) -> None:
    for _ in range(attempt_count):
        assert sign_in(client, email, "wrong password").status_code == 401


def test_returns_the_user_on_sign_in(client: TestClient, account: Account) -> None:
    user = sign_in(client, account.email).json()["user"]

    assert (
        user.items() >= {"id": account.id, "displayName": "Aroha Ngata", "role": "member"}.items()
    )


def test_ignores_case_and_spaces_in_the_email(client: TestClient, account: Account) -> None:
    assert sign_in(client, f" {account.email.upper()} ").status_code == 200


def test_refuses_a_second_account_for_an_email(client: TestClient, account: Account) -> None:
    body = {"email": account.email.upper(), "password": PASSWORD, "displayName": "Other"}

    assert get_error(client.post("/api/v1/auth/sign-up", json=body)) == (409, "email_taken")


@pytest.mark.parametrize(
    "invalid_field", [{"email": "no at sign"}, {"password": "7 chars"}, {"displayName": "  "}]
)
def test_refuses_an_invalid_sign_up(client: TestClient, invalid_field: dict[str, str]) -> None:
    body = {"email": create_unique_email(), "password": PASSWORD, "displayName": "Aroha"}

    response = client.post("/api/v1/auth/sign-up", json={**body, **invalid_field})

    assert get_error(response) == (422, "invalid_request")


def test_stores_the_password_as_argon2id(account: Account, database_url: str) -> None:
    [user] = run_sql(database_url, "SELECT password_hash FROM users WHERE id = $1", account.id)

    assert user["password_hash"].startswith("$argon2id$")


def test_answers_a_wrong_password_like_an_unknown_email(
    client: TestClient, account: Account
) -> None:
    wrong_password = sign_in(client, account.email, "wrong password")
    unknown_email = sign_in(client, create_unique_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_throttles_an_account_after_ten_failures(client: TestClient, account: Account) -> None:
    fail_sign_ins(client, account.email, 10)

    response = sign_in(client, account.email)

    assert get_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 300


def test_does_not_throttle_a_teammate_on_the_same_address(
    client: TestClient, account: Account
) -> None:
    fail_sign_ins(client, account.email, 10)

    assert sign_in(client, sign_up(client).email).status_code == 200


def test_lifts_the_throttle_when_its_window_ends(
    client: TestClient, account: Account, database_url: str
) -> None:
    fail_sign_ins(client, account.email, 10)

    run_sql(database_url, "UPDATE attempt_counters SET expires_at = now()")

    assert sign_in(client, account.email).status_code == 200
