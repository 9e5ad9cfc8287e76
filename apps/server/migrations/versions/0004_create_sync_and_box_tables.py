"""Create sync and box tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "applied_change",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "change_id"),
    )
    op.create_table(
        "box",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["profile.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("join_code"),
    )
    op.create_index(op.f("ix_box_owner_id"), "box", ["owner_id"], unique=False)
    op.create_table(
        "box_member",
        sa.Column("box_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["box_id"], ["box.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["profile.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("box_id", "user_id"),
    )
    op.create_index(op.f("ix_box_member_user_id"), "box_member", ["user_id"], unique=False)
    op.create_table(
        "scope",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("box_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id = coalesce(profile_id, box_id)", name="ck_scope_id"),
        sa.ForeignKeyConstraint(["box_id"], ["box.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["profile_id"], ["profile.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("box_id"),
        sa.UniqueConstraint("profile_id"),
    )
    op.create_table(
        "board",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_json", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("background", sa.Text(), nullable=False),
        sa.Column("card_style", sa.Text(), nullable=False),
        sa.Column("shared_with_circle", sa.Boolean(), nullable=False),
        sa.Column("shared_with", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sharing_change_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["scope_id"], ["scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id", "id"),
    )
    op.create_index("ix_board_date", "board", ["date", "scope_id"], unique=True)
    op.create_index(
        "ix_board_revision",
        "board",
        ["scope_id", "revision"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_table(
        "card",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_json", sa.Text(), nullable=False),
        sa.Column("board_id", sa.Uuid(), nullable=True),
        sa.Column("box_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("w", sa.Integer(), nullable=False),
        sa.Column("h", sa.Integer(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("conflict_texts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["profile.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["scope_id"], ["scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id", "id"),
    )
    op.create_index(
        "ix_card_author",
        "card",
        ["author_id"],
        unique=False,
        postgresql_where=sa.text("author_id IS NOT NULL"),
    )
    op.create_index("ix_card_date", "card", ["date", "scope_id"], unique=False)
    op.create_index(
        "ix_card_media",
        "card",
        ["payload"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"payload": "jsonb_path_ops"},
        postgresql_where=sa.text("type = 'photo'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_card_personal",
        "card",
        ["box_id", "author_id", "date", "type"],
        unique=True,
        postgresql_where=sa.text(
            "box_id IS NOT NULL AND type IN ('mood', 'weather', 'wakeup', 'bedtime', 'spending')"
        ),
    )
    op.create_index(
        "ix_card_purge",
        "card",
        ["purge_at"],
        unique=False,
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.create_index(
        "ix_card_revision",
        "card",
        ["scope_id", "revision"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_table(
        "profile_settings",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_json", sa.Text(), nullable=False),
        sa.Column("default_currency", sa.Text(), nullable=True),
        sa.Column("reminder_time", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["scope_id"], ["scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id", "id"),
    )
    op.create_table(
        "routine",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_json", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["scope_id"], ["scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id", "id"),
    )
    op.create_index(
        "ix_routine_revision",
        "routine",
        ["scope_id", "revision"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_routine_revision", table_name="routine")
    op.drop_table("routine")
    op.drop_table("profile_settings")
    op.drop_index("ix_card_revision", table_name="card")
    op.drop_index(
        "ix_card_purge", table_name="card", postgresql_where=sa.text("purge_at IS NOT NULL")
    )
    op.drop_index(
        "ix_card_personal",
        table_name="card",
        postgresql_where=sa.text(
            "box_id IS NOT NULL AND type IN ('mood', 'weather', 'wakeup', 'bedtime', 'spending')"
        ),
    )
    op.drop_index(
        "ix_card_media",
        table_name="card",
        postgresql_using="gin",
        postgresql_ops={"payload": "jsonb_path_ops"},
        postgresql_where=sa.text("type = 'photo'"),
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index("ix_card_date", table_name="card")
    op.drop_index(
        "ix_card_author", table_name="card", postgresql_where=sa.text("author_id IS NOT NULL")
    )
    op.drop_table("card")
    op.drop_index("ix_board_revision", table_name="board")
    op.drop_index("ix_board_date", table_name="board")
    op.drop_table("board")
    op.drop_table("scope")
    op.drop_index(op.f("ix_box_member_user_id"), table_name="box_member")
    op.drop_table("box_member")
    op.drop_index(op.f("ix_box_owner_id"), table_name="box")
    op.drop_table("box")
    op.drop_table("applied_change")
