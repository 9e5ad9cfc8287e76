from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.boxes.models import BoxMember


async def load_member_ids(
    session: AsyncSession, *, box_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Return the user ids of each box's members, longest-standing first."""
    member_ids: dict[UUID, list[UUID]] = {box_id: [] for box_id in box_ids}
    if box_ids:
        memberships = await session.exec(
            select(BoxMember.box_id, BoxMember.user_id)
            .where(col(BoxMember.box_id).in_(box_ids))
            .order_by(col(BoxMember.joined_at))
        )
        for box_id, user_id in memberships:
            member_ids[box_id].append(user_id)
    return member_ids
