from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Friendship(SQLModel, table=True):
    """One direction of a friendship. Both directions are created and deleted together."""

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    friend_id: UUID = Field(
        foreign_key="profile.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )


class EndedFriendship(SQLModel, table=True):
    """Outlasts a new invite, so that sharing edits from the earlier friendship are recognized."""

    __tablename__ = "ended_friendship"

    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    friend_id: UUID = Field(
        foreign_key="profile.id", ondelete="CASCADE", primary_key=True, index=True
    )
    ended_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )


class Block(SQLModel, table=True):
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", primary_key=True)
    blocked_user_id: UUID = Field(
        foreign_key="profile.id", ondelete="CASCADE", primary_key=True, index=True
    )
