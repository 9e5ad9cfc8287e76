"""The synchronized tables. Write them only through `dayleaf.sync.store`, which sets revisions."""

import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, ColumnElement, Index, Text, Uuid, column
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel, and_, col

from dayleaf.columns import create_timestamp_column
from dayleaf.sync.rows import PERSONAL_CARD_TYPES


class Scope(SQLModel, table=True):
    """A journal, whose id is its profile's, or a box, whose id is the box's."""

    __table_args__ = (CheckConstraint("id = coalesce(profile_id, box_id)", name="ck_scope_id"),)

    id: UUID = Field(primary_key=True)
    profile_id: UUID | None = Field(
        default=None, foreign_key="profile.id", ondelete="CASCADE", unique=True
    )
    box_id: UUID | None = Field(default=None, foreign_key="box.id", ondelete="CASCADE", unique=True)
    revision: int = Field(default=0, sa_type=BigInteger)


def build_revision_index(name: str) -> Index:
    # The predicate is always true. It hides the index from lookups by (scope_id, id), for which
    # a planner without statistics prefers it to the primary key and then scans the whole scope.
    return Index(name, "scope_id", "revision", postgresql_where=column("revision").is_not(None))


class ScopedEntity(SQLModel):
    scope_id: UUID = Field(primary_key=True, foreign_key="scope.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    # Sync reads only this column, and a pull sends it without parsing. Queries use the others.
    record_json: str = Field(sa_type=Text)


class Board(ScopedEntity, table=True):
    __table_args__ = (
        build_revision_index("ix_board_revision"),
        Index("ix_board_date", "date", "scope_id", unique=True),
    )

    date: datetime.date
    background: str = Field(sa_type=Text)
    card_style: str = Field(sa_type=Text)
    shared_with_circle: bool
    shared_with: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    sharing_change_id: UUID | None
    updated_at: datetime.datetime = Field(sa_column=create_timestamp_column())
    deleted_at: datetime.datetime | None = Field(sa_column=create_timestamp_column(nullable=True))


class Card(ScopedEntity, table=True):
    __table_args__ = (
        build_revision_index("ix_card_revision"),
        Index("ix_card_date", "date", "scope_id"),
        Index("ix_card_author", "author_id", postgresql_where=column("author_id").is_not(None)),
        Index(
            "ix_card_personal",
            "box_id",
            "author_id",
            "date",
            "type",
            unique=True,
            postgresql_where=column("box_id").is_not(None)
            & column("type").in_(PERSONAL_CARD_TYPES),
        ),
        Index(
            "ix_card_media",
            "payload",
            postgresql_using="gin",
            postgresql_ops={"payload": "jsonb_path_ops"},
            postgresql_where=column("type") == "photo",
            # Every lookup would scan the list of pending entries that fastupdate keeps.
            postgresql_with={"fastupdate": "off"},
        ),
        Index("ix_card_purge", "purge_at", postgresql_where=column("purge_at").is_not(None)),
    )

    board_id: UUID | None
    box_id: UUID | None
    author_id: UUID | None = Field(foreign_key="profile.id", ondelete="CASCADE")
    date: datetime.date
    type: str = Field(sa_type=Text)
    x: int
    y: int
    w: int
    h: int
    payload: dict[str, Any] = Field(sa_type=JSONB, description="Keys are camelCase, as in the API.")
    conflict_texts: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    created_at: datetime.datetime = Field(sa_column=create_timestamp_column())
    updated_at: datetime.datetime = Field(sa_column=create_timestamp_column())
    deleted_at: datetime.datetime | None = Field(sa_column=create_timestamp_column(nullable=True))
    purge_at: datetime.datetime | None = Field(
        default=None, sa_column=create_timestamp_column(nullable=True)
    )
    is_purged: bool = False


class Routine(ScopedEntity, table=True):
    __table_args__ = (build_revision_index("ix_routine_revision"),)

    text: str = Field(sa_type=Text)
    active: bool
    start_date: datetime.date
    created_at: datetime.datetime = Field(sa_column=create_timestamp_column())
    updated_at: datetime.datetime = Field(sa_column=create_timestamp_column())
    deleted_at: datetime.datetime | None = Field(sa_column=create_timestamp_column(nullable=True))


class ProfileSettings(ScopedEntity, table=True):
    __tablename__ = "profile_settings"

    default_currency: str | None = Field(sa_type=Text)
    reminder_time: str | None = Field(sa_type=Text)
    updated_at: datetime.datetime = Field(sa_column=create_timestamp_column())


class AppliedChange(SQLModel, table=True):
    __tablename__ = "applied_change"

    user_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    change_id: UUID = Field(primary_key=True)


def build_media_condition(media_id: UUID) -> ColumnElement[bool]:
    """Match the photo cards, deleted or not, that list `media_id`. Uses ix_card_media."""
    return and_(Card.type == "photo", col(Card.payload).contains({"mediaIds": [str(media_id)]}))
