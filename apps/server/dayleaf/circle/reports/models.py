import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Report(SQLModel, table=True):
    """`content` copies the comment's text or the day's cards, which their author can delete."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reporter_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    reported_user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    owner_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    date: datetime.date
    comment_id: UUID | None
    reason: str = Field(sa_type=Text)
    content: JsonValue = Field(sa_type=JSONB, nullable=False)
    created_at: datetime.datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
