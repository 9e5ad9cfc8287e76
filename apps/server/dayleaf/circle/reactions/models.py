import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from dayleaf.circle.reactions.schemas import ReactionEmoji
from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Reaction(SQLModel, table=True):
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    date: datetime.date = Field(primary_key=True)
    user_id: UUID = Field(
        foreign_key="profile.id", ondelete="CASCADE", primary_key=True, index=True
    )
    emoji: ReactionEmoji = Field(sa_type=Text)
    created_at: datetime.datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
