from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.boxes.errors import BoxCodeNotFoundError, BoxNotFoundError
from dayleaf.boxes.models import Box, BoxMember
from dayleaf.boxes.schemas import BoxMemberResponse, BoxResponse


async def list_boxes(session: AsyncSession, *, user_id: UUID) -> list[BoxResponse]:
    box_ids = select(BoxMember.box_id).where(BoxMember.user_id == user_id)
    return await load_boxes(session, col(Box.id).in_(box_ids))


async def get_box(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> BoxResponse:
    boxes = await load_boxes(session, col(Box.id) == box_id)
    if not boxes or user_id not in boxes[0].member_ids:
        raise BoxNotFoundError(f"user_id={user_id} is not a member of box_id={box_id}")
    return boxes[0]


async def get_box_by_code(session: AsyncSession, *, code: str) -> BoxResponse:
    boxes = await load_boxes(session, col(Box.join_code) == code)
    if not boxes:
        raise BoxCodeNotFoundError("code is not the current join code of a box")
    return boxes[0]


async def load_boxes(session: AsyncSession, condition: ColumnElement[bool]) -> list[BoxResponse]:
    rows = await session.exec(
        select(Box, BoxMember, Profile.display_name)
        .join(BoxMember, col(BoxMember.box_id) == Box.id)
        .join(Profile, col(Profile.id) == BoxMember.user_id)
        .where(condition)
        .order_by(col(Box.created_at), col(BoxMember.joined_at))
        # A box read again after its lock must replace the copy that the session holds.
        .execution_options(populate_existing=True)
    )
    boxes: dict[UUID, BoxResponse] = {}
    for box, membership, display_name in rows:
        if box.id not in boxes:
            boxes[box.id] = BoxResponse(**box.model_dump(), members=[])
        boxes[box.id].members.append(
            BoxMemberResponse(
                user_id=membership.user_id,
                display_name=display_name,
                role="owner" if membership.user_id == box.owner_id else "member",
                joined_at=membership.joined_at,
            )
        )
    return list(boxes.values())
