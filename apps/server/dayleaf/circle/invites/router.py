"""Codes travel in request bodies, which no proxy writes to its access log."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.accounts.schemas import UserSummary
from dayleaf.circle.activity.models import Activity
from dayleaf.circle.activity.service import commit_with_activities
from dayleaf.circle.invites import service
from dayleaf.circle.invites.schemas import InviteCodeRequest, InviteResponse, InviterResponse
from dayleaf.database import DatabaseSession
from dayleaf.realtime.dependencies import AppPublisher
from dayleaf.request_limits.dependencies import INVITE_CODE_RATE_LIMIT

router = APIRouter(prefix="/invites")


@router.post("", status_code=HTTPStatus.CREATED)
async def create_invite(session: DatabaseSession, profile: AuthenticatedProfile) -> InviteResponse:
    invite = await service.create_invite(session, inviter_id=profile.id)
    await session.commit()
    return InviteResponse.model_validate(invite)


@router.post("/preview", dependencies=[INVITE_CODE_RATE_LIMIT])
async def preview_invite(
    body: InviteCodeRequest, session: DatabaseSession, profile: AuthenticatedProfile
) -> InviterResponse:
    inviter = await service.preview_invite(session, code=body.code, user_id=profile.id)
    return InviterResponse(inviter=UserSummary.model_validate(inviter))


@router.post("/accept", dependencies=[INVITE_CODE_RATE_LIMIT])
async def accept_invite(
    body: InviteCodeRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> InviterResponse:
    inviter = await service.accept_invite(session, code=body.code, user_id=profile.id)
    activity = Activity(type="inviteAccepted", recipient_id=inviter.id, actor_id=profile.id)
    await commit_with_activities(session, publisher, activities=[activity])
    return InviterResponse(inviter=UserSummary.model_validate(inviter))


@router.delete("/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invite(
    invite_id: UUID, session: DatabaseSession, profile: AuthenticatedProfile
) -> None:
    await service.revoke_invite(session, invite_id=invite_id, inviter_id=profile.id)
    await session.commit()
