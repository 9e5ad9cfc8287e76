from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from dayleaf.columns import build_sparse_index, create_timestamp_column


class Media(SQLModel, table=True):
    """A stored photo. Devices choose `id`, so it is unique only per owner."""

    __table_args__ = (build_sparse_index("ix_media_purge", "purge_at"),)

    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    width: int
    height: int
    is_reduced: bool
    # When to delete the photo if no card lists it then.
    purge_at: datetime | None = Field(sa_column=create_timestamp_column(nullable=True))
