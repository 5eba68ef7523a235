import re

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.api import Account, create_unique_email, get_error, refresh_tokens, sign_in
from tests.support.postgres import run_sql
from tests.support.smtp import Inbox, get_text

NEW_PASSWORD = "a brand new password"


def request_reset(client: TestClient, email: str) -> Response:
    return client.post("/api/v1/auth/forgot-password", json={"email": email})


def receive_code(account: Account, inbox: Inbox) -> str:
    account.client.post("/api/v1/auth/forgot-password", json={"email": account.email})
    [code] = re.findall(r"\d{8}", get_text(inbox.list_messages(account.email)[-1]))
    return str(code)


def reset_password(account: Account, code: str) -> Response:
    body = {"email": account.email, "code": code, "newPassword": NEW_PASSWORD}
    return account.client.post("/api/v1/auth/reset-password", json=body)


@pytest.fixture
def code(account: Account, inbox: Inbox) -> str:
    return receive_code(account, inbox)


def test_sets_the_password_with_the_mailed_code(account: Account, code: str) -> None:
    reset_password(account, f" {code[:4]} {code[4:]} ")

    assert sign_in(account.client, account.email, NEW_PASSWORD).status_code == 200


def test_revokes_existing_sessions(account: Account, code: str) -> None:
    reset_password(account, code)

    assert refresh_tokens(account.client, account.refresh_token).status_code == 401


def test_accepts_a_code_only_once(account: Account, code: str) -> None:
    reset_password(account, code)

    assert get_error(reset_password(account, code)) == (400, "invalid_reset_code")


def test_refuses_an_expired_code(account: Account, code: str, database_url: str) -> None:
    run_sql(database_url, "UPDATE password_reset_codes SET expires_at = now()")

    assert get_error(reset_password(account, code)) == (400, "invalid_reset_code")


def test_refuses_a_code_that_a_newer_one_replaced(
    account: Account, code: str, inbox: Inbox
) -> None:
    receive_code(account, inbox)

    assert get_error(reset_password(account, code)) == (400, "invalid_reset_code")


def test_throttles_guesses_after_five(account: Account, code: str) -> None:
    for _ in range(5):
        reset_password(account, "wrong")

    assert get_error(reset_password(account, code)) == (429, "too_many_attempts")


def test_mails_at_most_five_codes_an_hour(
    client: TestClient, account: Account, inbox: Inbox
) -> None:
    for _ in range(6):
        request_reset(client, account.email)

    assert len(inbox.list_messages(account.email)) == 5


def test_does_not_reveal_that_an_email_has_no_account(client: TestClient, inbox: Inbox) -> None:
    assert request_reset(client, create_unique_email()).status_code == 204
    assert inbox.messages == []


def test_says_when_the_server_has_no_mail(client: TestClient, account: Account) -> None:
    assert get_error(request_reset(client, account.email)) == (409, "mail_not_configured")
