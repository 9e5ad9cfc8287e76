from sqlalchemy import text

from dev.processes import wait_until

SELECT_BLOCKED_PIDS = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def list_blocked_pids(engine):
    async with engine.connect() as connection:
        return list(await connection.scalars(SELECT_BLOCKED_PIDS))


async def wait_for_blocked_connections(engine, connection_count):
    async def are_all_blocked():
        return len(await list_blocked_pids(engine)) == connection_count

    await wait_until(are_all_blocked)
