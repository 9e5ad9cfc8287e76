from datetime import UTC, datetime, timedelta

from dayleaf.sync.rows import CardRowBase, PurgedCardRow
from dayleaf.timestamps import get_current_time

PURGE_DELAY = timedelta(days=30)
# The `deleted_at` with which a device asks for a card to be purged without delay.
ERASURE_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def calculate_purge_time(card: CardRowBase) -> datetime | None:
    """Uses the server's clock, because `deleted_at` comes from a device that may be behind."""
    if card.deleted_at is None or isinstance(card, PurgedCardRow):
        return None
    return get_current_time() + (timedelta() if card.deleted_at == ERASURE_TIME else PURGE_DELAY)
