from datetime import datetime

from sqlalchemy import Column, DateTime, Index, column


def create_timestamp_column(*, nullable: bool = False) -> Column[datetime]:
    return Column(DateTime(timezone=True), nullable=nullable)


def build_sparse_index(name: str, column_name: str) -> Index:
    """Index only the rows in which `column_name` is not null."""
    return Index(name, column_name, postgresql_where=column(column_name).is_not(None))
