"""The tests here reach a real `sectormark serve` process over TCP."""

import pytest

from tests.support.api import Team, create_test_team
from tests.support.process import ServerProcess


@pytest.fixture
def team(server: ServerProcess) -> Team:
    return create_test_team(server.client, server.settings)
