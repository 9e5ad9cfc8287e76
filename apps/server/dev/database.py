"""Creates, migrates and drops databases for development and tests."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///dayleaf"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, or the default, with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    with suppress(asyncpg.DuplicateDatabaseError):
        asyncio.run(execute_database_statement(database_url, "CREATE DATABASE %I"))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    asyncio.run(execute_database_statement(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)"))


async def execute_database_statement(database_url: str, template: str) -> None:
    """Run `template` on the maintenance database, with `%I` replaced by the database's name."""
    url = make_url(database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    connection = await asyncpg.connect(maintenance_url, timeout=5)
    try:
        statement = await connection.fetchval("SELECT format($1, $2::text)", template, url.database)
        await connection.execute(statement)
    finally:
        await connection.close()
