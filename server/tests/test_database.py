from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from sectormark.app import create_app
from sectormark.settings import Settings
from tests.support.api import Member, create_test_team
from tests.support.postgres import create_empty_database, create_settings, migrate_database, run_sql
from tests.support.process import wait_until
from tests.support.records import create_form, create_jpeg, create_message, create_photo_reference

RECORD_VERSION_READS_QUERY = """
    SELECT indexrelname, idx_tup_read FROM pg_stat_user_indexes WHERE relname = 'record_versions'
    UNION ALL
    SELECT 'table scan', seq_tup_read FROM pg_stat_user_tables WHERE relname = 'record_versions'
"""


@pytest.fixture
def empty_settings(tmp_path: Path) -> Iterator[Settings]:
    """The settings of a migrated database that no other test uses."""
    with create_empty_database() as database_url:
        settings = create_settings(database_url, tmp_path)
        migrate_database(settings)
        yield settings


def list_used_access_paths(database_url: str) -> list[str]:
    rows = run_sql(database_url, RECORD_VERSION_READS_QUERY)
    return [name for name, row_count in rows if row_count > 0]


def test_accepts_mutations_while_every_other_connection_is_in_use(
    member: Member, settings: Settings
) -> None:
    app = create_app(settings.model_copy(update={"database_pool_size": 1}))

    with TestClient(app) as client:
        member.account.client = client
        with client.portal.wrap_async_context_manager(app.state.session_factory()) as session:
            client.portal.call(session.connection)

            assert member.get_outcomes(create_form(), create_message()) == ["accepted"] * 2


def test_serves_the_first_request_after_postgresql_has_closed_the_connections(
    empty_settings: Settings,
) -> None:
    with TestClient(create_app(empty_settings)) as client:
        admin = create_test_team(client, empty_settings).admin
        admin.store_records(create_form())
        run_sql(
            empty_settings.database_url.get_secret_value(),
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()",
        )

        assert admin.get_outcomes(create_form()) == ["accepted"]


def test_uploads_read_by_primary_key_with_plans_made_for_empty_tables(
    empty_settings: Settings,
) -> None:
    database_url = empty_settings.database_url.get_secret_value()
    run_sql(database_url, "VACUUM ANALYZE")
    photo = create_photo_reference()

    with TestClient(create_app(empty_settings)) as client:
        admin = create_test_team(client, empty_settings).admin
        admin.store_records(create_form(photos=[photo]))
        admin.store_records(create_form())
        admin.store_records(create_message())
        admin.upload_photo(photo["id"], create_jpeg()).raise_for_status()

    # A connection reports its statistics when it closes.
    wait_until(lambda: bool(list_used_access_paths(database_url)))
    assert list_used_access_paths(database_url) == ["pk_record_versions"]
