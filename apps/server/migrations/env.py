import asyncio
import importlib

from alembic import context
from sqlalchemy import Connection, func, select
from sqlmodel import SQLModel

from dayleaf.config import DatabaseSettings
from dayleaf.database import create_database_engine

MIGRATION_LOCK_ID = 1

# Importing the application registers every table with SQLModel.metadata.
importlib.import_module("dayleaf.app")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        # Serializes processes that migrate at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
