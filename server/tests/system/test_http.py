import gzip
import json
from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from pydantic import SecretStr

from sectormark.app import create_app
from sectormark.errors import HTTP_STATUS_BY_CODE, ErrorCode
from sectormark.settings import Settings
from sectormark.templates.registry import DEFINITIONS_DIRECTORY
from tests.support.api import Member, get_error
from tests.support.ports import find_free_port
from tests.support.records import create_form

PAGE_HEADERS = {"Accept": "text/html"}
INDEX_HTML = "<!doctype html><title>Sectormark</title>"
BATCH = json.dumps({"mutations": [create_form()]}).encode()


@pytest.fixture(scope="module")
def manager_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    directory = tmp_path_factory.mktemp("manager")
    (directory / "index.html").write_text(INDEX_HTML)
    (directory / "assets").mkdir()
    (directory / "assets" / "index-1a2b.js").write_text("export {};")
    return directory


@pytest.fixture(scope="module")
def browser(settings: Settings, manager_directory: Path) -> TestClient:
    return TestClient(create_app(settings, manager_directory))


@pytest.fixture(scope="module")
def client_without_database(settings: Settings) -> Iterator[TestClient]:
    database_url = SecretStr(f"postgresql://127.0.0.1:{find_free_port()}/absent")
    with TestClient(
        create_app(settings.model_copy(update={"database_url": database_url}))
    ) as client:
        yield client


def post_encoded(member: Member, content: bytes, encoding: str) -> Response:
    headers = {"Content-Type": "application/json", "Content-Encoding": encoding}
    return member.send_request("POST", "/mutations", content=content, headers=headers)


def test_every_error_code_has_a_status() -> None:
    assert set(HTTP_STATUS_BY_CODE) == set(ErrorCode)


def test_is_healthy_without_the_database(client_without_database: TestClient) -> None:
    assert client_without_database.get("/api/v1/health").json() == {"service": "sectormark"}


def test_is_ready_with_database_and_media(client: TestClient) -> None:
    assert client.get("/api/v1/ready").status_code == 200


def test_is_not_ready_without_the_database(client_without_database: TestClient) -> None:
    assert get_error(client_without_database.get("/api/v1/ready")) == (503, "database_unavailable")


def test_is_not_ready_without_a_media_directory(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "media_directory", Path(__file__))

    assert get_error(client.get("/api/v1/ready")) == (503, "storage_unavailable")


def test_serves_the_templates_as_they_are_defined(client: TestClient) -> None:
    paths = sorted(DEFINITIONS_DIRECTORY.iterdir())

    assert client.get("/api/v1/templates").json() == [
        json.loads(path.read_bytes()) for path in paths
    ]


def test_gives_routing_errors_a_code(client: TestClient) -> None:
    assert get_error(client.get("/api/v1/absent")) == (404, "not_found")
    assert get_error(client.delete("/api/v1/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [gzip.compress(BATCH), BATCH], ids=["gzip", "mislabelled JSON"])
def test_reads_a_request_labelled_gzip(member: Member, content: bytes) -> None:
    [result] = post_encoded(member, content, "gzip").json()["results"]

    assert result["status"] == "accepted"


@pytest.mark.parametrize(
    "content",
    [b"neither", gzip.compress(BATCH)[:-4], gzip.compress(BATCH) * 2],
    ids=["garbage", "truncated", "two streams"],
)
def test_refuses_a_damaged_gzip_request(member: Member, content: bytes) -> None:
    assert get_error(post_encoded(member, content, "gzip")) == (422, "invalid_request")


def test_refuses_another_encoding(member: Member) -> None:
    assert get_error(post_encoded(member, BATCH, "br")) == (415, "unsupported_encoding")


@pytest.mark.parametrize(
    "content",
    [BATCH[:-9], b"\xff\xfe\xfd", b"[" * 50_000],
    ids=["truncated", "binary", "deeply nested"],
)
def test_refuses_a_body_that_is_not_json(member: Member, content: bytes) -> None:
    assert get_error(post_encoded(member, content, "identity")) == (422, "invalid_request")


def test_compresses_a_response(member: Member) -> None:
    member.store_records(create_form())

    assert member.send_request("GET", "/changes").headers["Content-Encoding"] == "gzip"


def test_forbids_caching_of_records(member: Member) -> None:
    assert member.send_request("GET", "/changes").headers["Cache-Control"] == "no-store"


def test_serves_the_manager_for_a_deep_link(browser: TestClient) -> None:
    response = browser.get("/forms/123", headers=PAGE_HEADERS)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


def test_lets_browsers_keep_a_hashed_asset(browser: TestClient) -> None:
    assert "immutable" in browser.get("/assets/index-1a2b.js").headers["Cache-Control"]


def test_answers_a_missing_asset_with_404(browser: TestClient) -> None:
    assert browser.get("/assets/index-old.js").status_code == 404


def test_confines_the_manager_to_its_own_origin(browser: TestClient) -> None:
    policy = browser.get("/").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self'; connect-src 'self';")
    assert "unsafe" not in policy


def test_allows_mapbox_only_with_a_token(settings: Settings, manager_directory: Path) -> None:
    app = create_app(settings.model_copy(update={"mapbox_token": "pk.test"}), manager_directory)

    policy = TestClient(app).get("/").headers["Content-Security-Policy"]

    assert "connect-src 'self' https://api.mapbox.com;" in policy


def test_pins_https_only_when_it_is_in_use(browser: TestClient) -> None:
    assert "Strict-Transport-Security" in browser.get("https://testserver/").headers
    assert "Strict-Transport-Security" not in browser.get("http://testserver/").headers
