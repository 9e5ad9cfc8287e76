from http import HTTPStatus

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.days.events import commit_response_change
from dayleaf.circle.days.keys import PathDayKey
from dayleaf.circle.reactions import service
from dayleaf.circle.reactions.schemas import ReactionRequest
from dayleaf.database import DatabaseSession
from dayleaf.realtime.dependencies import AppPublisher

router = APIRouter(prefix="/days/{owner_id}/{date}/reaction")


@router.put("", status_code=HTTPStatus.NO_CONTENT)
async def set_reaction(
    day: PathDayKey,
    body: ReactionRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> None:
    activities = await service.set_reaction(session, day=day, user_id=profile.id, emoji=body.emoji)
    await commit_response_change(
        session, publisher, day=day, author_id=profile.id, activities=activities
    )


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_reaction(
    day: PathDayKey,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> None:
    await service.delete_reaction(session, day=day, user_id=profile.id)
    await commit_response_change(session, publisher, day=day, author_id=profile.id, activities=[])
