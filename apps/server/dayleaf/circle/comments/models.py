import datetime
from uuid import UUID

from sqlalchemy import Index, Text
from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Comment(SQLModel, table=True):
    __table_args__ = (Index("ix_comment_day", "owner_id", "date"),)

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    date: datetime.date
    author_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    text: str = Field(sa_type=Text)
    created_at: datetime.datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
