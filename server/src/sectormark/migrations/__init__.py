"""Schema migrations. They ship inside the package, so an installed wheel can run them."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select
from sqlalchemy.ext.asyncio import AsyncSession

MIGRATIONS_DIRECTORY = Path(__file__).parent
MIGRATION_LOCK_ID = 2


def run_upgrade(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "sectormark:migrations")
    command.upgrade(config, "head")


def read_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


async def upgrade_schema(session: AsyncSession) -> None:
    """Apply pending migrations in the session's transaction. The caller commits."""
    # Several instances may migrate as they start.
    await session.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    connection = await session.connection()
    await connection.run_sync(run_upgrade)


async def is_schema_current(session: AsyncSession) -> bool:
    connection = await session.connection()
    head_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    return await connection.run_sync(read_revision) == head_revision
