import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, Text
from sqlmodel import Field, SQLModel

from dayleaf.circle.activity.schemas import ActivityType
from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Activity(SQLModel, table=True):
    """An event that its recipient has not seen. The row is deleted once it is seen."""

    __table_args__ = (Index("ix_activity_recipient", "recipient_id", "created_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    type: ActivityType = Field(sa_type=Text)
    recipient_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    actor_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    owner_id: UUID | None = Field(
        default=None, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    date: datetime.date | None = None
    comment_id: UUID | None = Field(
        default=None, foreign_key="comment.id", ondelete="CASCADE", index=True
    )
    created_at: datetime.datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
