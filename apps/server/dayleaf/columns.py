from datetime import datetime

from sqlalchemy import Column, DateTime


def create_timestamp_column(*, nullable: bool = False) -> Column[datetime]:
    return Column(DateTime(timezone=True), nullable=nullable)
