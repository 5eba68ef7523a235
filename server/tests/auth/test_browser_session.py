import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.api import PASSWORD, Account, create_unique_email, get_error

SAME_ORIGIN = {"Origin": "http://testserver"}


def sign_in_browser(client: TestClient, account: Account, headers: dict[str, str]) -> Response:
    body = {"email": account.email, "password": PASSWORD}
    return client.post("/api/v1/auth/browser/sign-in", json=body, headers=headers)


def test_signs_a_new_account_in_with_a_cookie(client: TestClient) -> None:
    body = {"email": create_unique_email(), "password": PASSWORD, "displayName": "Coordinator"}

    client.post("/api/v1/auth/browser/sign-up", json=body, headers=SAME_ORIGIN)

    assert client.get("/api/v1/users/me").json()["displayName"] == "Coordinator"


def test_hides_the_cookie_from_scripts_and_other_sites(
    client: TestClient, account: Account
) -> None:
    cookie = sign_in_browser(client, account, SAME_ORIGIN).headers["Set-Cookie"]

    assert {"HttpOnly", "SameSite=strict"} <= set(cookie.split("; "))


def test_marks_the_cookie_secure_for_an_https_page(client: TestClient, account: Account) -> None:
    cookie = sign_in_browser(client, account, {"Origin": "https://testserver"}).headers[
        "Set-Cookie"
    ]

    assert "Secure" in cookie.split("; ")


def test_accepts_a_write_from_its_own_origin(client: TestClient, account: Account) -> None:
    sign_in_browser(client, account, SAME_ORIGIN)

    response = client.patch("/api/v1/users/me", json={"displayName": "New"}, headers=SAME_ORIGIN)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "headers",
    [{}, {"Origin": "null"}, {"Origin": "http://example.org"}, {"Origin": "http://testserver:81"}],
)
def test_refuses_a_write_from_any_other_origin(
    client: TestClient, account: Account, headers: dict[str, str]
) -> None:
    sign_in_browser(client, account, SAME_ORIGIN)

    response = client.patch("/api/v1/users/me", json={"displayName": "New"}, headers=headers)

    assert get_error(response) == (403, "invalid_origin")


def test_refuses_a_sign_in_from_another_origin(client: TestClient, account: Account) -> None:
    response = sign_in_browser(client, account, {"Origin": "http://example.org"})

    assert get_error(response) == (403, "invalid_origin")


def test_revokes_a_copied_cookie_on_sign_out(client: TestClient, account: Account) -> None:
    copied_cookies = dict(sign_in_browser(client, account, SAME_ORIGIN).cookies)

    client.post("/api/v1/auth/browser/sign-out", headers=SAME_ORIGIN)

    client.cookies.update(copied_cookies)
    assert client.get("/api/v1/users/me").status_code == 401
