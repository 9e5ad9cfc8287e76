from datetime import UTC, datetime

from sqlalchemy import Column, DateTime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_timestamp_column(*, nullable: bool = False) -> Column[datetime]:
    return Column(DateTime(timezone=True), nullable=nullable)
