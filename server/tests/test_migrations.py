import asyncio

from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import Connection

from sectormark.database import open_database
from sectormark.migrations.metadata import metadata
from sectormark.settings import Settings


def compare_schema(connection: Connection) -> object:
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, metadata)


def test_migrations_produce_the_schema_of_the_models(settings: Settings) -> None:
    async def list_differences() -> object:
        async with open_database(settings) as session_factory, session_factory() as session:
            connection = await session.connection()
            return await connection.run_sync(compare_schema)

    assert asyncio.run(list_differences()) == []
