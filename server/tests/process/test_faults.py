import json
import socket
from pathlib import Path

from httpx2 import Request

from tests.support.api import Member, create_test_team, get_error
from tests.support.ingest_load import run_ingest_load
from tests.support.postgres import create_empty_database, create_settings, migrate_database, run_sql
from tests.support.process import ServerProcess, run_server, wait_until
from tests.support.records import (
    VICTIM_NAME,
    create_extrication,
    create_form,
    create_jpeg,
    create_photo_reference,
)


def test_loses_nothing_acknowledged_when_the_server_is_killed(
    server: ServerProcess, member: Member
) -> None:
    with run_ingest_load(member) as load:
        server.kill_process()
        server.start_process()

    load.assert_stored_exactly_once()


def test_loses_nothing_acknowledged_when_database_connections_die(tmp_path: Path) -> None:
    with create_empty_database() as database_url:
        settings = create_settings(database_url, tmp_path)
        migrate_database(settings)
        with run_server(settings, tmp_path / "server.log") as server:
            with run_ingest_load(create_test_team(server.client, settings).admin) as load:
                run_sql(
                    database_url,
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND pid <> pg_backend_pid()",
                )

            load.assert_stored_exactly_once()
            assert load.errors <= {(503, "database_unavailable")}


def test_accepts_a_photo_again_after_the_connection_is_cut_at_60_percent(
    server: ServerProcess, member: Member
) -> None:
    photo, jpeg = create_photo_reference(), create_jpeg()
    member.store_records(create_form(photos=[photo]))
    path = f"/api/v1/teams/{member.team_id}/photos/{photo['id']}"
    request = Request("PUT", server.url + path, files={"file": ("photo.jpg", jpeg)})
    request.headers["Authorization"] = f"Bearer {member.account.access_token}"
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    body = request.read()

    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(f"PUT {path} HTTP/1.1\r\n{headers}\r\n".encode())
        connection.sendall(body[: len(body) * 6 // 10])

    assert get_error(member.send_request("GET", f"/photos/{photo['id']}")) == (404, "photo_pending")
    member.upload_photo(photo["id"], jpeg)
    assert member.send_request("GET", f"/photos/{photo['id']}").content == jpeg


def test_logs_a_database_failure_as_json_without_answers_or_tokens(
    server: ServerProcess, member: Member, database_url: str
) -> None:
    # PostgreSQL quotes the whole failing row in the message of a check violation.
    constraint = f"CONSTRAINT refuse_team CHECK (team_id <> '{member.team_id}')"
    run_sql(database_url, f"ALTER TABLE forms ADD {constraint}")
    response = member.send_request("POST", "/mutations", json={"mutations": [create_extrication()]})
    run_sql(database_url, "ALTER TABLE forms DROP CONSTRAINT refuse_team")
    wait_until(lambda: '"status": 500' in server.log_path.read_text())

    events = [json.loads(line) for line in server.log_path.read_text().splitlines()]

    assert get_error(response) == (500, "internal_error")
    assert any(event.get("exception_type") == "IntegrityError" for event in events)
    secrets = (VICTIM_NAME, "NZL01-0056", member.account.access_token)
    assert not any(secret in str(events) + response.text for secret in secrets)
