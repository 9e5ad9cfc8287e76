from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from dayleaf.accounts.dependencies import AuthenticatedProfile, SessionToken
from dayleaf.accounts.sessions import decode_session_id
from dayleaf.database import DatabaseSession
from dayleaf.dependencies import AppSettings
from dayleaf.realtime.dependencies import AppPublisher
from dayleaf.sync import pull, push
from dayleaf.sync.errors import ForbiddenChangesResponse, InvalidPushResponse
from dayleaf.sync.events import publish_push_events
from dayleaf.sync.push_route import PushRoute
from dayleaf.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], route_class=PushRoute)


@router.post(
    "/push",
    responses={
        HTTPStatus.FORBIDDEN: {"model": ForbiddenChangesResponse},
        HTTPStatus.UNPROCESSABLE_ENTITY: {"model": InvalidPushResponse},
    },
)
async def push_changes(
    body: PushRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    token: SessionToken,
    settings: AppSettings,
    publisher: AppPublisher,
    background_tasks: BackgroundTasks,
) -> PushResponse:
    result = await push.push_changes(session, user_id=profile.id, changes=body.changes)
    await session.commit()
    background_tasks.add_task(
        publish_push_events,
        publisher,
        result=result,
        user_id=profile.id,
        session_id=decode_session_id(token, settings),
    )
    return PushResponse(records=result.current_records)


@router.get("/pull")
async def pull_records(
    session: DatabaseSession, profile: AuthenticatedProfile, since: str | None = None
) -> PullResponse:
    response = await pull.pull_records(session, user_id=profile.id, cursor=since)
    # Releases the connection before a slow device downloads the page.
    await session.commit()
    return response
