from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from dayleaf.columns import create_timestamp_column
from dayleaf.timestamps import get_current_time


class Profile(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_user_id: str = Field(sa_type=Text, unique=True)
    display_name: str = Field(sa_type=Text)
    pro_until: datetime | None = Field(
        default=None, sa_column=create_timestamp_column(nullable=True)
    )
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=create_timestamp_column()
    )

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > get_current_time()


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_column=create_timestamp_column())
    # The device has pushed every sharing edit that it made before this time.
    sharing_synced_at: datetime | None = Field(
        default=None, sa_column=create_timestamp_column(nullable=True)
    )
