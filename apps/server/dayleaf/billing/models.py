from datetime import datetime
from uuid import UUID

from sqlalchemy import Enum, Index, Text
from sqlmodel import Field, SQLModel

from dayleaf.billing.verifier import Store, SubscriptionStatus
from dayleaf.columns import create_timestamp_column


class Subscription(SQLModel, table=True):
    """The last verified state of one store subscription. Its key allows only one account."""

    __table_args__ = (Index("ix_subscription_next_verification_at", "next_verification_at"),)

    store: Store = Field(sa_type=Enum(Store, native_enum=False), primary_key=True)
    # Apple's originalTransactionId or Google's purchase token.
    provider_ref: str = Field(sa_type=Text, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    is_sandbox: bool
    status: SubscriptionStatus = Field(sa_type=Enum(SubscriptionStatus, native_enum=False))
    current_period_end: datetime = Field(sa_column=create_timestamp_column())
    pro_until: datetime | None = Field(sa_column=create_timestamp_column(nullable=True))
    # The subscription that this one replaced, which no longer grants access.
    replaced_provider_ref: str | None = Field(sa_type=Text, index=True)
    verified_at: datetime = Field(sa_column=create_timestamp_column())
    next_verification_at: datetime = Field(sa_column=create_timestamp_column())
