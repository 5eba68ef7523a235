from fastapi.testclient import TestClient

from sectormark.app import create_app
from sectormark.settings import Settings
from tests.support.api import Member, create_test_team
from tests.support.postgres import create_empty_database, create_settings, migrate_database, run_sql
from tests.support.records import create_form, create_message


def test_accepts_mutations_while_every_other_connection_is_in_use(
    member: Member, settings: Settings
) -> None:
    app = create_app(settings.model_copy(update={"database_pool_size": 1}))

    with TestClient(app) as client:
        member.account.client = client
        with client.portal.wrap_async_context_manager(app.state.session_factory()) as session:
            client.portal.call(session.connection)

            assert member.get_outcomes(create_form(), create_message()) == ["accepted"] * 2


def test_serves_the_first_request_after_postgresql_has_closed_the_connections(tmp_path) -> None:
    with create_empty_database() as database_url:
        settings = create_settings(database_url, tmp_path)
        migrate_database(settings)
        with TestClient(create_app(settings)) as client:
            admin = create_test_team(client, settings).admin
            admin.store_records(create_form())
            run_sql(
                database_url,
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()",
            )

            assert admin.get_outcomes(create_form()) == ["accepted"]
