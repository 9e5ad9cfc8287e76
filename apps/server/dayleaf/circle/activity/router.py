from http import HTTPStatus

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.activity import service
from dayleaf.circle.activity.schemas import ActivityListResponse, SeenActivityRequest
from dayleaf.database import DatabaseSession

router = APIRouter(prefix="/activity")


@router.get("")
async def list_unseen_activity(
    session: DatabaseSession, profile: AuthenticatedProfile
) -> ActivityListResponse:
    activities = await service.list_unseen_activity(session, user_id=profile.id)
    return ActivityListResponse(activities=activities)


@router.post("/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_activity_seen(
    body: SeenActivityRequest, session: DatabaseSession, profile: AuthenticatedProfile
) -> None:
    await service.mark_activity_seen(session, user_id=profile.id, activity_ids=body.activity_ids)
    await session.commit()
