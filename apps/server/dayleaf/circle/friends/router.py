from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.friends import blocks, service
from dayleaf.circle.friends.schemas import CircleResponse
from dayleaf.circle.invites.service import list_pending_invites
from dayleaf.database import DatabaseSession
from dayleaf.realtime.dependencies import AppPublisher

router = APIRouter()


@router.get("")
async def get_circle(session: DatabaseSession, profile: AuthenticatedProfile) -> CircleResponse:
    return CircleResponse(
        friends=await service.list_friends(session, user_id=profile.id),
        max_friend_count=service.MAX_FRIEND_COUNT,
        pending_invites=await list_pending_invites(session, inviter_id=profile.id),
        blocked_users=await blocks.list_blocked_users(session, user_id=profile.id),
    )


@router.delete("/friends/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_friend(
    user_id: UUID, session: DatabaseSession, profile: AuthenticatedProfile, publisher: AppPublisher
) -> None:
    user_ids = await service.remove_friendship(session, user_id=profile.id, friend_id=user_id)
    await session.commit()
    await publisher.publish_sync_available(user_ids)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    user_id: UUID, session: DatabaseSession, profile: AuthenticatedProfile, publisher: AppPublisher
) -> None:
    user_ids = await blocks.block_user(session, user_id=profile.id, blocked_user_id=user_id)
    await session.commit()
    await publisher.publish_sync_available(user_ids)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(
    user_id: UUID, session: DatabaseSession, profile: AuthenticatedProfile
) -> None:
    await blocks.unblock_user(session, user_id=profile.id, blocked_user_id=user_id)
    await session.commit()
