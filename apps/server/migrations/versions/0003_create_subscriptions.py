"""Create subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "subscription",
        sa.Column(
            "store", sa.Enum("APPLE", "GOOGLE", name="store", native_enum=False), nullable=False
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ACTIVE", "PAST_DUE", "CANCELED", name="subscriptionstatus", native_enum=False),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_provider_ref", sa.Text(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("store", "provider_ref"),
    )
    op.create_index(
        "ix_subscription_next_verification_at",
        "subscription",
        ["next_verification_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subscription_replaced_provider_ref"),
        "subscription",
        ["replaced_provider_ref"],
        unique=False,
    )
    op.create_index(op.f("ix_subscription_user_id"), "subscription", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_subscription_user_id"), table_name="subscription")
    op.drop_index(op.f("ix_subscription_replaced_provider_ref"), table_name="subscription")
    op.drop_index("ix_subscription_next_verification_at", table_name="subscription")
    op.drop_table("subscription")
