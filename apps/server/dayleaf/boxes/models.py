from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.invite_codes import generate_invite_code
from dayleaf.timestamps import get_current_time


class Box(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str = Field(sa_type=Text)
    owner_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    join_code: str = Field(default_factory=generate_invite_code, sa_type=Text, unique=True)
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )


class BoxMember(SQLModel, table=True):
    """A membership. The owner has one too; the role derives from `Box.owner_id`."""

    __tablename__ = "box_member"

    box_id: UUID = Field(primary_key=True, foreign_key="box.id", ondelete="CASCADE")
    user_id: UUID = Field(
        primary_key=True, foreign_key="profile.id", ondelete="CASCADE", index=True
    )
    joined_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )
