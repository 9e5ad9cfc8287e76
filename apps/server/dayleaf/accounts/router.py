from http import HTTPStatus

from fastapi import APIRouter

from dayleaf.accounts import deletion, service, sessions
from dayleaf.accounts.dependencies import AuthenticatedCaller, AuthenticatedProfile, SessionToken
from dayleaf.accounts.schemas import (
    ProfileResponse,
    ProfileUpdateRequest,
    SignInRequest,
    SignInResponse,
)
from dayleaf.boxes.queries import list_boxes
from dayleaf.circle.days.viewers import load_author_viewer_ids
from dayleaf.circle.friends.service import list_friends
from dayleaf.database import DatabaseSession
from dayleaf.dependencies import AppMediaStorage, AppServices, AppSettings
from dayleaf.realtime.dependencies import AppPublisher
from dayleaf.request_limits.dependencies import SIGN_IN_RATE_LIMIT

router = APIRouter(tags=["accounts"])


@router.post("/auth/google", dependencies=[SIGN_IN_RATE_LIMIT])
async def sign_in_with_google(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings, services: AppServices
) -> SignInResponse:
    identity = await services.id_token_verifier.verify_id_token(body.id_token)
    profile = await service.get_or_create_profile(session, identity=identity)
    token = await sessions.create_session_token(session, user_id=profile.id, settings=settings)
    await session.commit()
    return SignInResponse(session_token=token, profile=ProfileResponse.model_validate(profile))


@router.post("/auth/signout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    token: SessionToken, session: DatabaseSession, settings: AppSettings, publisher: AppPublisher
) -> None:
    session_id = sessions.decode_session_id(token, settings.session_secret)
    await sessions.revoke_session(session, session_id=session_id)
    await session.commit()
    await publisher.disconnect_session(session_id)


@router.get("/profile")
async def get_profile(profile: AuthenticatedProfile) -> ProfileResponse:
    return ProfileResponse.model_validate(profile)


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdateRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> ProfileResponse:
    profile.display_name = body.display_name
    boxes = await list_boxes(session, user_id=profile.id)
    friends = await list_friends(session, user_id=profile.id)
    viewer_ids = await load_author_viewer_ids(session, author_id=profile.id)
    await session.commit()
    await publisher.publish_day_changed(viewer_ids | {friend.id for friend in friends})
    for box in boxes:
        await publisher.publish_box_changed(box.id, box.member_ids)
    return ProfileResponse.model_validate(profile)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    session: DatabaseSession,
    storage: AppMediaStorage,
    caller: AuthenticatedCaller,
    publisher: AppPublisher,
) -> None:
    viewer_ids = await load_author_viewer_ids(session, author_id=caller.user_id)
    result = await deletion.delete_account(session, storage, user_id=caller.user_id)
    await session.commit()
    # The refusal of their pull tells the user's other devices that backup has ended.
    await publisher.publish_sync_available([caller.user_id], origin_session_id=caller.session_id)
    await publisher.disconnect_user(caller.user_id)
    await publisher.publish_sync_available(result.friend_ids)
    await publisher.publish_day_changed(viewer_ids)
    for box_id, member_ids in result.box_member_ids.items():
        await publisher.publish_box_changed(box_id, member_ids)
