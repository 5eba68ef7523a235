"""Alembic's entry point, for `sectormark migrate` and for the `alembic` command."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from sectormark.database import open_database
from sectormark.migrations.metadata import metadata
from sectormark.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    async with open_database(Settings()) as session_factory, session_factory.begin() as session:
        connection = await session.connection()
        await connection.run_sync(run_migrations)


if given_connection := context.config.attributes.get("connection"):
    run_migrations(given_connection)
else:
    asyncio.run(connect_and_run_migrations())
