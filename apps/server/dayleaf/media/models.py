from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column, get_current_time


class Media(SQLModel, table=True):
    """A stored photo. Devices choose `id`, so it is unique only per owner."""

    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    width: int
    height: int
    is_reduced: bool
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
