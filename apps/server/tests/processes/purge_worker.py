"""Runs one purge of the database at DATABASE_URL."""

import asyncio

from obstore.store import MemoryStore

from dayleaf.config import DatabaseSettings
from dayleaf.database import create_database_engine
from dayleaf.media.storage import MediaStorage
from dayleaf.sync.purge import purge_expired_content

if __name__ == "__main__":
    engine = create_database_engine(DatabaseSettings().database_url)
    asyncio.run(purge_expired_content(engine, MediaStorage(MemoryStore())))
