import time
from datetime import timedelta
from types import SimpleNamespace

import jwt
import pytest
from fastapi.testclient import TestClient

from sectormark.auth import tokens
from sectormark.auth.sessions import hash_refresh_token
from sectormark.auth.tokens import ALGORITHM
from sectormark.middleware import request_log
from tests.support.api import Account, Member, get_error, refresh_tokens, sign_in
from tests.support.postgres import SECRET_KEY, run_sql


def sign_again(access_token: str, secret_key: str, **changed_claims: object) -> str:
    claims = jwt.decode(access_token, jwt.Key.load(SECRET_KEY, ALGORITHM), [ALGORITHM])
    return jwt.encode({**claims, **changed_claims}, jwt.Key.load(secret_key, ALGORITHM), ALGORITHM)


def age_session(database_url: str, account: Account, age: timedelta) -> None:
    statement = "UPDATE auth_sessions SET expires_at = expires_at - $2::interval WHERE user_id = $1"
    run_sql(database_url, statement, account.id, age)


def test_answers_an_expired_token_with_401(member: Member) -> None:
    member.account.access_token = sign_again(member.account.access_token, SECRET_KEY, exp=1)

    assert get_error(member.send_request("GET", "/changes")) == (401, "not_authenticated")


def test_refuses_a_token_that_has_expired_since_it_was_last_accepted(
    account: Account, monkeypatch: pytest.MonkeyPatch
) -> None:
    account.send_request("GET", "/users/me").raise_for_status()
    monkeypatch.setattr(tokens, "time", SimpleNamespace(time=lambda: time.time() + 3600))

    assert get_error(account.send_request("GET", "/users/me")) == (401, "not_authenticated")


def test_accepts_a_token_that_expired_while_its_request_was_arriving(
    member: Member, monkeypatch: pytest.MonkeyPatch
) -> None:
    expired_at = int(time.time()) - 600
    member.account.access_token = sign_again(
        member.account.access_token, SECRET_KEY, exp=expired_at
    )
    earlier_clock = SimpleNamespace(perf_counter=lambda: time.perf_counter() - 1200)
    monkeypatch.setattr(request_log, "time", earlier_clock)

    assert member.send_request("POST", "/mutations", json={"mutations": []}).status_code == 200


def test_refuses_a_token_signed_with_another_key(account: Account) -> None:
    account.access_token = sign_again(account.access_token, SECRET_KEY.upper())

    assert get_error(account.send_request("GET", "/users/me")) == (401, "not_authenticated")


def test_issues_a_working_access_token_on_refresh(client: TestClient, account: Account) -> None:
    account.access_token = refresh_tokens(client, account.refresh_token).json()["accessToken"]

    assert account.send_request("GET", "/users/me").status_code == 200


def test_accepts_a_refresh_token_again_after_a_lost_response(
    client: TestClient, account: Account
) -> None:
    refresh_tokens(client, account.refresh_token)

    assert refresh_tokens(client, account.refresh_token).status_code == 200


def test_revokes_a_refresh_token_once_its_successor_is_used(
    client: TestClient, account: Account
) -> None:
    successor = refresh_tokens(client, account.refresh_token).json()["refreshToken"]
    refresh_tokens(client, successor)

    response = refresh_tokens(client, account.refresh_token)

    assert get_error(response) == (401, "invalid_refresh_token")


def test_refreshes_after_31_days_offline(
    client: TestClient, account: Account, database_url: str
) -> None:
    age_session(database_url, account, timedelta(days=31))

    assert refresh_tokens(client, account.refresh_token).status_code == 200


def test_refuses_to_refresh_after_91_days(
    client: TestClient, account: Account, database_url: str
) -> None:
    age_session(database_url, account, timedelta(days=91))

    assert refresh_tokens(client, account.refresh_token).status_code == 401


def test_stores_only_the_hash_of_a_refresh_token(account: Account, database_url: str) -> None:
    [row] = run_sql(
        database_url,
        "SELECT token::text FROM refresh_tokens token WHERE token_hash = $1",
        hash_refresh_token(account.refresh_token),
    )

    assert account.refresh_token not in row["token"]


def test_revokes_both_tokens_on_sign_out(client: TestClient, member: Member) -> None:
    client.post("/api/v1/auth/sign-out", json={"refreshToken": member.account.refresh_token})

    assert member.send_request("GET", "/changes").status_code == 401
    assert refresh_tokens(client, member.account.refresh_token).status_code == 401


def test_keeps_another_phone_signed_in_on_sign_out(client: TestClient, account: Account) -> None:
    other_token = sign_in(client, account.email).json()["refreshToken"]

    client.post("/api/v1/auth/sign-out", json={"refreshToken": other_token})

    assert account.send_request("GET", "/users/me").status_code == 200
