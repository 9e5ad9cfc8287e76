from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response
from pydantic_core import to_json

from dayleaf.accounts.dependencies import AuthenticatedCaller
from dayleaf.circle.activity.service import commit_with_activities
from dayleaf.circle.days.recipients import record_pull
from dayleaf.database import DatabaseSession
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
    caller: AuthenticatedCaller,
    publisher: AppPublisher,
    background_tasks: BackgroundTasks,
) -> Response:
    result = await push.push_changes(session, caller=caller, changes=body.changes)
    await commit_with_activities(session, publisher, activities=result.activities)
    background_tasks.add_task(publish_push_events, publisher, result=result, caller=caller)
    return build_records_response([record.encoded_json for record in result.current_records])


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    session: DatabaseSession, caller: AuthenticatedCaller, since: str | None = None
) -> Response:
    await record_pull(session, session_id=caller.session_id)
    await session.commit()
    encoded_records, progress = await pull.pull_records(
        session, user_id=caller.user_id, cursor=since
    )
    # Releases the connection before a slow device downloads the page.
    await session.commit()
    return build_records_response(encoded_records, **progress.model_dump(mode="json"))


def build_records_response(encoded_records: list[bytes], **fields: object) -> Response:
    """Respond with `fields` and with `records`, whose items are already JSON."""
    members = [b",%b:%b" % (to_json(name), to_json(value)) for name, value in fields.items()]
    body = b"".join([b'{"records":[', b",".join(encoded_records), b"]", *members, b"}"])
    return Response(body, media_type="application/json")
