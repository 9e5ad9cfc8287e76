"""The SQL of push and pull, built once.

Rows cross the driver as JSON and ids as arrays, so a statement's text is independent of the
batch size and no ORM object is created.
"""

from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    Table,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    column,
    func,
    literal,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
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


def get_table(model: type[ScopedEntity]) -> Table:
    return model.metadata.tables[str(model.__tablename__)]


def select_records(
    model: type[ScopedEntity], entity_type: ColumnElement[str]
) -> Select[UUID, UUID, int, str]:
    """Select each row's key, its revision and the JSON text of its record."""
    document = func.json_build_object(
        *("scope_id", model.scope_id),
        *("revision", model.revision),
        *("entity_type", entity_type),
        *("row", get_table(model).table_valued()),
    )
    return select(
        col(model.scope_id),
        col(model.id),
        col(model.revision),
        cast(document, Text).label("document"),
    )


def build_upsert(model: type[ScopedEntity]) -> Insert:
    table = get_table(model)
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(rows))
    values: dict[str, ColumnElement[object]] = dict(statement.excluded)
    if model is Card:
        # A later change to a deleted card does not postpone its purge.
        purge_at = statement.excluded.purge_at
        values["purge_at"] = case((purge_at.is_not(None), func.least(Card.purge_at, purge_at)))
    return statement.on_conflict_do_update(index_elements=table.primary_key, set_=values)


RECORDS = union_all(
    select_records(Card, case((col(Card.is_purged), "purgedCard"), else_="card")),
    select_records(Board, literal("board")),
    select_records(Routine, literal("routine")),
    select_records(ProfileSettings, literal("profileSettings")),
).subquery()

SELECT_RECORDS_BY_ID = select(RECORDS.c.document).where(
    RECORDS.c.scope_id == any_(bindparam("scope_ids", type_=ARRAY(Uuid))),
    RECORDS.c.id == any_(bindparam("entity_ids", type_=ARRAY(Uuid))),
)

SELECT_RECORDS_BY_REVISION = (
    select(RECORDS.c.document)
    .where(RECORDS.c.scope_id == bindparam("scope_id"))
    .where(RECORDS.c.revision > bindparam("after_revision"))
    .order_by(RECORDS.c.revision)
    .limit(bindparam("limit"))
)

UPSERT_ROWS = {model: build_upsert(model) for model in ScopedEntity.__subclasses__()}

SELECT_USER_SCOPES = union_all(
    select(col(Scope.id), col(Scope.revision)).where(col(Scope.id) == bindparam("user_id")),
    select(col(Scope.id), col(Scope.revision))
    .join(BoxMember, col(BoxMember.box_id) == Scope.id)
    .where(col(BoxMember.user_id) == bindparam("user_id")),
)

# Locking in id order prevents deadlocks between transactions that share several scopes.
LOCK_SCOPES = (
    select(col(Scope.id), col(Scope.revision))
    .where(col(Scope.id) == any_(bindparam("scope_ids", type_=ARRAY(Uuid))))
    .order_by(col(Scope.id))
    .with_for_update(key_share=True)
)

UPDATE_SCOPE_REVISION = update(Scope).where(col(Scope.id) == bindparam("scope_id"))

INSERT_APPLIED_CHANGES = (
    insert(AppliedChange)
    .from_select(
        ["user_id", "change_id"],
        select(
            bindparam("user_id", type_=Uuid),
            func.unnest(bindparam("change_ids", type_=ARRAY(Uuid))),
        ),
    )
    .on_conflict_do_nothing()
    .returning(col(AppliedChange.change_id))
)
