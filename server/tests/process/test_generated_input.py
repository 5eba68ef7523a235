"""Drives every operation with valid and invalid input generated from the OpenAPI document.

The input is the same on each run. For a longer search on new input, set FUZZ_EXAMPLE_COUNT.
"""

import os
from typing import Any

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from sectormark.api import create_api
from tests.support import records
from tests.support.api import Team, create_test_team
from tests.support.process import ServerProcess

EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT")

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": bool(EXAMPLE_COUNT)}}})
schema = schemathesis.openapi.from_dict(create_api().openapi(), config=config)


@pytest.fixture(scope="module")
def fuzzed_team(server: ServerProcess) -> Team:
    return create_test_team(server.client, server.settings)


@pytest.fixture(scope="module")
def existing_ids(fuzzed_team: Team) -> dict[str, str]:
    """Ids for path parameters, without which nearly every request would end at 403 or 404."""
    photo, track = records.create_photo_reference(), records.create_track()
    form = records.create_form(photos=[photo])
    fuzzed_team.admin.store_records(form, track)
    return {
        "teamId": fuzzed_team.id,
        "incidentId": fuzzed_team.incident_id,
        "membershipId": fuzzed_team.add_applicant().membership_id,
        "recordId": form["recordId"],
        "trackId": track["recordId"],
        "photoId": photo["id"],
    }


@schema.parametrize()
@hypothesis.settings(
    max_examples=int(EXAMPLE_COUNT or 8),
    derandomize=EXAMPLE_COUNT is None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_answers_as_documented_and_never_with_500(
    case: schemathesis.Case[Any],
    server: ServerProcess,
    fuzzed_team: Team,
    existing_ids: dict[str, str],
) -> None:
    case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}
    headers = {
        "Authorization": f"Bearer {fuzzed_team.admin.account.access_token}",
        "Origin": server.url,
    }

    case.call_and_validate(
        base_url=server.url,
        headers=headers,
        checks=[not_a_server_error, response_schema_conformance],
    )
