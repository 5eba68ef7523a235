"""One database and one app serve the whole run. Each test works in a new team of its own."""

import gc
from collections.abc import Iterator

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from sectormark.app import GC_ALLOCATION_THRESHOLD, create_app
from sectormark.auth.passwords import CRYPT_CONTEXT
from sectormark.logs import configure_logging
from sectormark.settings import Settings
from tests.support.api import Account, Member, Team, create_test_team, sign_up
from tests.support.cli import build_environment
from tests.support.ports import find_free_port
from tests.support.postgres import create_empty_database, create_settings, migrate_database
from tests.support.process import ServerProcess, run_server
from tests.support.smtp import Inbox


@pytest.fixture(scope="session", autouse=True)
def use_cheap_password_hashes() -> None:
    """Nearly every test signs users up, and hashing at full cost would be half of its time."""
    CRYPT_CONTEXT.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session", autouse=True)
def use_production_logging() -> None:
    """structlog's default renderer takes seconds to print the local variables of a traceback."""
    configure_logging("INFO")


@pytest.fixture(scope="session", autouse=True)
def use_production_garbage_collection() -> None:
    """As in `serve`, the collector skips the imported modules and runs less often."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_empty_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Settings:
    settings = create_settings(database_url, tmp_path_factory.mktemp("media"))
    migrate_database(settings)
    return settings


@pytest.fixture(scope="session")
def shared_client(settings: Settings) -> Iterator[TestClient]:
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def client(shared_client: TestClient) -> TestClient:
    shared_client.cookies.clear()
    return shared_client


@pytest.fixture
def team(client: TestClient, settings: Settings) -> Team:
    return create_test_team(client, settings)


@pytest.fixture
def other_team(client: TestClient, settings: Settings) -> Team:
    return create_test_team(client, settings)


@pytest.fixture
def member(team: Team) -> Member:
    return team.add_member()


@pytest.fixture
def account(client: TestClient) -> Account:
    """A user without a team."""
    return sign_up(client)


@pytest.fixture
def inbox(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> Iterator[Inbox]:
    """Give the app an SMTP server for the duration of the test."""
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    monkeypatch.setattr(settings, "smtp_host", controller.hostname)
    monkeypatch.setattr(settings, "smtp_port", controller.port)
    monkeypatch.setattr(settings, "smtp_security", "none")
    monkeypatch.setattr(settings, "smtp_from", "sectormark@example.org")
    yield inbox
    controller.stop()


@pytest.fixture
def cli(settings: Settings) -> CliRunner:
    return CliRunner(env=build_environment(settings))


@pytest.fixture(scope="session")
def server(settings: Settings, tmp_path_factory: pytest.TempPathFactory) -> Iterator[ServerProcess]:
    """`sectormark serve` on the shared database, for what needs real sockets or a memory cap."""
    with run_server(settings, tmp_path_factory.mktemp("server") / "server.log") as process:
        yield process
