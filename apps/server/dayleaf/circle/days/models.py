import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field, SQLModel


class DayShare(SQLModel, table=True):
    """The server's approval of one entry in a board's `shared_with`, which devices write."""

    __tablename__ = "day_share"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "recipient_id"],
            ["friendship.user_id", "friendship.friend_id"],
            ondelete="CASCADE",
        ),
        Index("ix_day_share_feed", "recipient_id", "date", "owner_id"),
        Index("ix_day_share_friendship", "owner_id", "recipient_id", "date"),
    )

    owner_id: UUID = Field(primary_key=True)
    date: datetime.date = Field(primary_key=True)
    recipient_id: UUID = Field(primary_key=True)
