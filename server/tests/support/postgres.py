"""Temporary databases on the PostgreSQL that TEST_DATABASE_URL names."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from pydantic import SecretStr

from sectormark.database import open_database
from sectormark.migrations import upgrade_schema
from sectormark.settings import Settings

POSTGRES_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
SECRET_KEY = "a secret key that only the tests use"


def run_sql(database_url: str, statement: str, *parameters: object) -> list[Any]:
    async def fetch_rows() -> list[Any]:
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *parameters)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


@contextmanager
def create_empty_database() -> Iterator[str]:
    name = f"sectormark_test_{uuid4().hex}"
    run_sql(POSTGRES_URL, f"CREATE DATABASE {name}")
    try:
        yield urlsplit(POSTGRES_URL)._replace(path=f"/{name}").geturl()
    finally:
        run_sql(POSTGRES_URL, f"DROP DATABASE {name} WITH (FORCE)")


def create_settings(database_url: str, media_directory: Path) -> Settings:
    """Skips the environment, so that a developer's SMTP or Mapbox settings cannot reach a test."""
    return Settings.model_construct(
        database_url=SecretStr(database_url),
        secret_key=SecretStr(SECRET_KEY),
        media_directory=media_directory,
    )


def migrate_database(settings: Settings) -> None:
    async def run_upgrade() -> None:
        async with open_database(settings) as session_factory, session_factory.begin() as session:
            await upgrade_schema(session)

    asyncio.run(run_upgrade())
