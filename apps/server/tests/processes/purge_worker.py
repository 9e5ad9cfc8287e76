"""Runs one purge of the database at DATABASE_URL. An argument is appended to its name."""

import asyncio
import sys

from obstore.store import MemoryStore

from dayleaf.database import create_database_engine
from dayleaf.media.storage import MediaStorage
from dayleaf.sync.purge import purge_expired_content
from dev.database import get_database_url

if __name__ == "__main__":
    engine = create_database_engine(get_database_url(*sys.argv[1:]))
    asyncio.run(purge_expired_content(engine, MediaStorage(MemoryStore())))
