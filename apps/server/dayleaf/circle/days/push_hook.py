"""Connects the circle to `POST /sync/push`, which carries sharing as fields of a board."""

from collections.abc import AsyncIterator

from fastapi import Request, params

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.activity.service import commit_with_activities
from dayleaf.circle.days.sharing import reconcile_sharing
from dayleaf.database import DatabaseSession
from dayleaf.realtime.dependencies import AppPublisher
from dayleaf.sync.schemas import BoardChange


async def reconcile_sharing_after_push(
    request: Request,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> AsyncIterator[None]:
    yield
    if request.method == "POST" and (changes := await list_sharing_changes(request)):
        result = await reconcile_sharing(session, owner_id=profile.id, changes=changes)
        await commit_with_activities(
            session, publisher, actor=profile, activities=result.activities
        )
        if result.has_modified_boards:
            await publisher.publish_sync_available([profile.id])


async def list_sharing_changes(request: Request) -> list[BoardChange]:
    """Return the changes of a valid push request to boards that are or were shared."""
    board_changes = (
        BoardChange.model_validate(change)
        for change in (await request.json())["changes"]
        if change.get("entityType") == "board"
    )
    return [
        change
        for change in board_changes
        if change.after.shared_with or change.after.sharing_change_id
    ]


# scope="function" runs the code after `yield` once the push has succeeded, and before the response.
# If it fails, nobody gains access, and the device repeats the push.
SHARING_PUSH_HOOK = params.Depends(reconcile_sharing_after_push, scope="function")
