"""The SQL of push and pull, built once.

Rows cross the driver as JSON and ids as arrays, so a statement's text is independent of the
batch size and no ORM object is created.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Integer,
    Text,
    Update,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    column,
    func,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.types import TypeEngine
from sqlmodel import col

from dayleaf.boxes.models import BoxMember
from dayleaf.sync.models import (
    AppliedChange,
    Board,
    Card,
    ProfileSettings,
    Routine,
    Scope,
    ScopedEntity,
)

ENTITY_MODELS: list[type[ScopedEntity]] = [Card, Board, Routine, ProfileSettings]


def bind_array(name: str, item_type: type[TypeEngine[Any]]) -> ColumnElement[Sequence[Any]]:
    """Hides the array's length. With a known length, PostgreSQL plans every execution anew."""
    array_type = ARRAY(item_type)
    return cast(select(bindparam(name, type_=array_type)).scalar_subquery(), array_type)


def build_upsert(model: type[ScopedEntity]) -> Insert:
    table = model.metadata.tables[str(model.__tablename__)]
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(rows))
    values: dict[str, ColumnElement[object]] = dict(statement.excluded)
    if "purge_at" in table.columns:
        # A later change to a deleted row does not postpone its purge.
        purge_at = statement.excluded.purge_at
        values["purge_at"] = case((purge_at.is_not(None), func.least(table.c.purge_at, purge_at)))
    return statement.on_conflict_do_update(index_elements=table.primary_key, set_=values)


def build_save(model: type[ScopedEntity]) -> Update:
    """Upsert rows, and advance each scope's counter to its highest revision among them."""
    saved = build_upsert(model).returning(col(model.scope_id), col(model.revision)).cte()
    latest = (
        select(saved.c.scope_id, func.max(saved.c.revision).label("revision"))
        .group_by(saved.c.scope_id)
        .subquery()
    )
    return (
        update(Scope)
        .where(col(Scope.id) == latest.c.scope_id)
        .values(revision=func.greatest(Scope.revision, latest.c.revision))
    )


RECORDS = union_all(
    *(
        select(col(model.scope_id), col(model.id), col(model.revision), col(model.record_json))
        for model in ENTITY_MODELS
    )
).subquery()

ROW_KEYS = (
    func.unnest(bind_array("scope_ids", Uuid), bind_array("entity_ids", Uuid))
    .table_valued("scope_id", "id")
    .render_derived()
)

# A subquery per key yields its record or NULL. For a join, the planner scans the whole scope.
SELECT_RECORDS_BY_KEY = select(
    select(RECORDS.c.record_json)
    .where(RECORDS.c.scope_id == ROW_KEYS.c.scope_id, RECORDS.c.id == ROW_KEYS.c.id)
    .scalar_subquery()
).select_from(ROW_KEYS)

RECORD_PAGE = (
    select(func.convert_to(RECORDS.c.record_json, "UTF8"))
    .where(RECORDS.c.scope_id == bindparam("scope_id"))
    .where(RECORDS.c.revision > bindparam("after_revision"))
    .order_by(RECORDS.c.revision)
    # With a known limit above its row estimate, the planner sorts the scope for every page.
    .limit(select(bindparam("limit", type_=Integer)).scalar_subquery())
)

# One array of bytes, so that Python neither builds a row per record nor decodes its text.
SELECT_RECORDS_BY_REVISION = select(func.array(RECORD_PAGE.scalar_subquery()))

SAVE_ROWS = {model: build_save(model) for model in ENTITY_MODELS}

SELECT_USER_SCOPES = union_all(
    select(col(Scope.id), col(Scope.revision)).where(col(Scope.id) == bindparam("user_id")),
    select(col(Scope.id), col(Scope.revision))
    .join(BoxMember, col(BoxMember.box_id) == Scope.id)
    .where(col(BoxMember.user_id) == bindparam("user_id")),
)

# Locking in id order prevents deadlocks between transactions that share several scopes.
LOCK_SCOPES = (
    select(col(Scope.id), col(Scope.revision))
    .where(col(Scope.id) == any_(bind_array("scope_ids", Uuid)))
    .order_by(col(Scope.id))
    .with_for_update(key_share=True)
)

INSERT_APPLIED_CHANGES = (
    insert(AppliedChange)
    .from_select(
        ["user_id", "change_id"],
        select(
            bindparam("user_id", type_=Uuid),
            func.unnest(bind_array("change_ids", Uuid)),
        ),
    )
    .on_conflict_do_nothing()
    .returning(col(AppliedChange.change_id))
)
