import json
from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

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
    response_model=PushResponse,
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
) -> Response:
    result = await push.push_changes(session, user_id=profile.id, changes=body.changes)
    await session.commit()
    background_tasks.add_task(
        publish_push_events,
        publisher,
        result=result,
        user_id=profile.id,
        session_id=decode_session_id(token, settings),
    )
    return build_records_response([record.json_text for record in result.current_records])


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    session: DatabaseSession, profile: AuthenticatedProfile, since: str | None = None
) -> Response:
    record_texts, progress = await pull.pull_records(session, user_id=profile.id, cursor=since)
    # Releases the connection before a slow device downloads the page.
    await session.commit()
    return build_records_response(record_texts, **progress.model_dump(mode="json"))


def build_records_response(record_texts: list[str], **fields: object) -> Response:
    """Respond with `fields` and with `records`, whose items are already serialized."""
    members = {"records": f"[{','.join(record_texts)}]"}
    members |= {name: json.dumps(value) for name, value in fields.items()}
    body = ",".join(f'"{name}":{value}' for name, value in members.items())
    return Response(f"{{{body}}}", media_type="application/json")
