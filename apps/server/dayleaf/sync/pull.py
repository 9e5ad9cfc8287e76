from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.sync import statements, store
from dayleaf.sync.cursor import decode_cursor, encode_cursor
from dayleaf.sync.redaction import redact_record
from dayleaf.sync.schemas import PullResponse, Record

PULL_PAGE_SIZE = 1000


async def pull_records(session: AsyncSession, *, user_id: UUID, cursor: str | None) -> PullResponse:
    """Return the next page after `cursor`. `session` must have no open transaction."""
    cursor_revisions = decode_cursor(cursor)
    # One snapshot makes the memberships, the revision counters and the rows agree.
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    scopes = await connection.execute(statements.SELECT_USER_SCOPES, {"user_id": user_id})
    scope_revisions = {user_id: 0} | dict(scopes.all())

    records: list[Record] = []
    next_revisions: dict[UUID, int] = {}
    for scope_id, scope_revision in scope_revisions.items():
        revision = cursor_revisions.get(scope_id, 0)
        if revision > scope_revision:
            # The database was restored from a backup that is older than the cursor.
            revision = 0
        limit = PULL_PAGE_SIZE - len(records)
        if revision < scope_revision and limit > 0:
            page = await store.list_records(
                session, scope_id=scope_id, after_revision=revision, limit=limit
            )
            records += page
            revision = page[-1].revision if len(page) == limit else scope_revision
        next_revisions[scope_id] = revision

    return PullResponse(
        records=[redact_record(record, viewer_id=user_id) for record in records],
        cursor=encode_cursor(next_revisions),
        has_more=next_revisions != scope_revisions,
        scope_ids=list(scope_revisions),
    )
