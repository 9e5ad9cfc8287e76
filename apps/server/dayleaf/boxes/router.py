from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.boxes import queries, service
from dayleaf.boxes.schemas import BoxCodeRequest, BoxNameRequest, BoxPreviewResponse, BoxResponse
from dayleaf.database import DatabaseSession
from dayleaf.realtime.dependencies import AppPublisher
from dayleaf.request_limits.dependencies import INVITE_CODE_RATE_LIMIT

router = APIRouter(prefix="/boxes", tags=["boxes"])


@router.get("")
async def list_boxes(session: DatabaseSession, profile: AuthenticatedProfile) -> list[BoxResponse]:
    return await queries.list_boxes(session, user_id=profile.id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_box(
    body: BoxNameRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> BoxResponse:
    box = await service.create_box(session, profile=profile, name=body.name)
    await session.commit()
    await publisher.publish_box_changed(box.id, box.member_ids)
    return box


# POST keeps the code out of access logs.
@router.post("/preview", dependencies=[INVITE_CODE_RATE_LIMIT])
async def preview_box(
    body: BoxCodeRequest, session: DatabaseSession, profile: AuthenticatedProfile
) -> BoxPreviewResponse:
    return await service.preview_box(session, user_id=profile.id, code=body.code)


@router.post("/join", dependencies=[INVITE_CODE_RATE_LIMIT])
async def join_box(
    body: BoxCodeRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> BoxResponse:
    box = await service.join_box(session, profile=profile, code=body.code)
    await session.commit()
    await publisher.publish_box_changed(box.id, box.member_ids)
    return box


@router.patch("/{box_id}")
async def rename_box(
    box_id: UUID,
    body: BoxNameRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> BoxResponse:
    box = await service.rename_box(session, box_id=box_id, user_id=profile.id, name=body.name)
    await session.commit()
    await publisher.publish_box_changed(box_id, box.member_ids)
    return box


@router.post("/{box_id}/code")
async def renew_box_code(
    box_id: UUID, session: DatabaseSession, profile: AuthenticatedProfile, publisher: AppPublisher
) -> BoxResponse:
    box = await service.renew_join_code(session, box_id=box_id, user_id=profile.id)
    await session.commit()
    await publisher.publish_box_changed(box_id, box.member_ids)
    return box


@router.delete("/{box_id}/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_box_member(
    box_id: UUID,
    member_id: UUID,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> None:
    member_ids = await service.remove_member(
        session, box_id=box_id, user_id=profile.id, member_id=member_id
    )
    await session.commit()
    await publisher.publish_box_changed(box_id, member_ids)


@router.post("/{box_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_box(
    box_id: UUID,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> None:
    member_ids = await service.leave_box(session, box_id=box_id, user_id=profile.id)
    await session.commit()
    await publisher.publish_box_changed(box_id, member_ids)


@router.delete("/{box_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_box(
    box_id: UUID,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    publisher: AppPublisher,
) -> None:
    member_ids = await service.delete_box(session, box_id=box_id, user_id=profile.id)
    await session.commit()
    await publisher.publish_box_changed(box_id, member_ids)
