"""One database and one app serve the whole run. Each test works in a new team of its own."""

from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient

from sectormark.app import create_app
from sectormark.settings import Settings
from tests.support.api import Member, Team, create_test_team
from tests.support.postgres import create_empty_database, create_settings, migrate_database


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
