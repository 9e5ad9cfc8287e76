import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dayleaf.database import DatabaseUnavailableError


async def raise_condition(session, condition):
    await session.exec(text(f"DO $$ BEGIN RAISE {condition}; END $$"))


@pytest.mark.parametrize("condition", ["disk_full", "deadlock_detected", "admin_shutdown"])
async def test_transient_failure_is_reported_as_unavailable(session, condition):
    with pytest.raises(DatabaseUnavailableError):
        await raise_condition(session, condition)


async def test_constraint_violation_is_not_reported_as_unavailable(session):
    with pytest.raises(DBAPIError):
        await raise_condition(session, "unique_violation")
