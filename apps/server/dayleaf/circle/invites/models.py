from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.invite_codes import generate_invite_code


class Invite(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    inviter_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    code: str = Field(default_factory=generate_invite_code, sa_type=Text, unique=True)
    expires_at: datetime = Field(sa_column=create_timestamp_column())
    is_used: bool = False
