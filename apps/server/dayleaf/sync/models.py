"""The synchronized tables. Write them only through `dayleaf.sync.store`, which sets revisions."""

import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Column, Index, Text, Uuid, column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from dayleaf.columns import build_sparse_index, create_timestamp_column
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
    """A synchronized row. Subclasses copy into columns only the fields that queries need."""

    scope_id: UUID = Field(primary_key=True, foreign_key="scope.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    # A `dayleaf.sync.schemas.Record`, as text, so that a pull sends it without parsing.
    record_json: str = Field(sa_type=Text)


class Board(ScopedEntity, table=True):
    __table_args__ = (
        build_revision_index("ix_board_revision"),
        Index("ix_board_date", "date", "scope_id", unique=True),
    )

    date: datetime.date
    background: str = Field(sa_type=Text)
    card_style: str = Field(sa_type=Text)
    shared_with: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))


class Card(ScopedEntity, table=True):
    __table_args__ = (
        build_revision_index("ix_card_revision"),
        Index("ix_card_date", "date", "scope_id"),
        build_sparse_index("ix_card_author", "author_id"),
        Index(
            "ix_card_personal",
            "scope_id",
            "author_id",
            "date",
            "type",
            unique=True,
            postgresql_where=column("author_id").is_not(None)
            & column("type").in_(PERSONAL_CARD_TYPES),
        ),
        Index(
            "ix_card_media",
            "media_ids",
            postgresql_using="gin",
            postgresql_where=column("media_ids").is_not(None),
            # Every lookup would scan the list of pending entries that fastupdate keeps.
            postgresql_with={"fastupdate": "off"},
        ),
        build_sparse_index("ix_card_purge", "purge_at"),
    )

    author_id: UUID | None = Field(foreign_key="profile.id", ondelete="CASCADE")
    date: datetime.date
    type: str = Field(sa_type=Text)
    # Null if the card lists no photo, which keeps it out of ix_card_media.
    media_ids: list[UUID] | None = Field(sa_column=Column(ARRAY(Uuid)))
    is_deleted: bool
    purge_at: datetime.datetime | None = Field(sa_column=create_timestamp_column(nullable=True))


class Routine(ScopedEntity, table=True):
    __table_args__ = (
        build_revision_index("ix_routine_revision"),
        build_sparse_index("ix_routine_purge", "purge_at"),
    )

    purge_at: datetime.datetime | None = Field(sa_column=create_timestamp_column(nullable=True))


class ProfileSettings(ScopedEntity, table=True):
    __tablename__ = "profile_settings"


class AppliedChange(SQLModel, table=True):
    __tablename__ = "applied_change"

    user_id: UUID = Field(primary_key=True, foreign_key="profile.id", ondelete="CASCADE")
    change_id: UUID = Field(primary_key=True)
