from datetime import UTC, datetime, timedelta

from dayleaf.sync.rows import CardRowBase, PurgedCardRow, RoutineRow
from dayleaf.timestamps import get_current_time

PURGE_DELAY = timedelta(days=30)
# The `deleted_at` with which a device asks for a card to be purged without delay.
ERASURE_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def calculate_purge_time(row: CardRowBase | RoutineRow) -> datetime | None:
    """Uses the server's clock, because `deleted_at` comes from a device that may be behind."""
    if row.deleted_at is None or is_purged(row):
        return None
    return get_current_time() + (timedelta() if row.deleted_at == ERASURE_TIME else PURGE_DELAY)


def is_purged(row: CardRowBase | RoutineRow) -> bool:
    return not row.text if isinstance(row, RoutineRow) else isinstance(row, PurgedCardRow)
