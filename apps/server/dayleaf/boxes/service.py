"""Box management.

Every change to a box locks its scope, as a push does, so the two never interleave. A change that
adds a membership first locks the user's profile, which serializes the count of their boxes.
"""

from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.service import lock_profiles
from dayleaf.boxes import queries
from dayleaf.boxes.errors import BoxFullError, BoxLimitReachedError, BoxOwnerRequiredError
from dayleaf.boxes.models import Box, BoxMember
from dayleaf.boxes.schemas import BoxPreviewResponse, BoxResponse
from dayleaf.errors import InvalidRequestError
from dayleaf.invite_codes import generate_invite_code
from dayleaf.media.purge import release_card_media
from dayleaf.plan_limits import get_plan_limits
from dayleaf.sync.models import Card, Scope
from dayleaf.sync.store import lock_scopes

MAX_MEMBER_COUNT = 8


async def create_box(session: AsyncSession, *, profile: Profile, name: str) -> BoxResponse:
    await lock_profiles(session, user_ids=[profile.id])
    await enforce_box_limit(session, profile=profile)
    box = Box(name=name, owner_id=profile.id)
    session.add(box)
    await session.flush()
    session.add(Scope(id=box.id, box_id=box.id))
    session.add(BoxMember(box_id=box.id, user_id=profile.id))
    return await queries.get_box(session, box_id=box.id, user_id=profile.id)


async def preview_box(session: AsyncSession, *, user_id: UUID, code: str) -> BoxPreviewResponse:
    box = await queries.get_box_by_code(session, code=code)
    return BoxPreviewResponse(
        id=box.id,
        name=box.name,
        owner_name=next(member.display_name for member in box.members if member.role == "owner"),
        member_count=len(box.members),
        is_member=user_id in box.member_ids,
        is_full=len(box.members) >= MAX_MEMBER_COUNT,
    )


async def join_box(session: AsyncSession, *, profile: Profile, code: str) -> BoxResponse:
    await lock_profiles(session, user_ids=[profile.id])
    unlocked_box = await queries.get_box_by_code(session, code=code)
    await lock_scopes(session, scope_ids=[unlocked_box.id])
    # The members and the code can have changed during the wait for the lock.
    box = await queries.get_box_by_code(session, code=code)
    if profile.id in box.member_ids:
        return box
    if len(box.members) >= MAX_MEMBER_COUNT:
        raise BoxFullError(f"box_id={box.id} already has {MAX_MEMBER_COUNT} members")
    await enforce_box_limit(session, profile=profile)
    session.add(BoxMember(box_id=box.id, user_id=profile.id))
    return await queries.get_box(session, box_id=box.id, user_id=profile.id)


async def rename_box(
    session: AsyncSession, *, box_id: UUID, user_id: UUID, name: str
) -> BoxResponse:
    await lock_owned_box(session, box_id=box_id, user_id=user_id)
    await update_box(session, box_id, name=name)
    return await queries.get_box(session, box_id=box_id, user_id=user_id)


async def renew_join_code(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> BoxResponse:
    await lock_owned_box(session, box_id=box_id, user_id=user_id)
    await update_box(session, box_id, join_code=generate_invite_code())
    return await queries.get_box(session, box_id=box_id, user_id=user_id)


async def remove_member(
    session: AsyncSession, *, box_id: UUID, user_id: UUID, member_id: UUID
) -> list[UUID]:
    """Remove a member and renew the join code, which they know. Returns the earlier members."""
    box = await lock_owned_box(session, box_id=box_id, user_id=user_id)
    if member_id == user_id:
        raise InvalidRequestError("member_id is the owner, who must leave or delete the box")
    if member_id in box.member_ids:
        await delete_membership(session, box_id=box_id, user_id=member_id)
        await update_box(session, box_id, join_code=generate_invite_code())
    return box.member_ids


async def leave_box(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> list[UUID]:
    """Leave, passing ownership on or deleting an emptied box. Returns the earlier members."""
    box = await lock_box(session, box_id=box_id, user_id=user_id)
    remaining_ids = [member_id for member_id in box.member_ids if member_id != user_id]
    if not remaining_ids:
        return await delete_box(session, box_id=box_id, user_id=user_id)
    await delete_membership(session, box_id=box_id, user_id=user_id)
    if box.owner_id == user_id:
        await update_box(session, box_id, owner_id=remaining_ids[0])
    return box.member_ids


async def delete_box(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> list[UUID]:
    """Delete the box with its cards. Returns the earlier members."""
    box = await lock_owned_box(session, box_id=box_id, user_id=user_id)
    await release_card_media(session, card_condition=col(Card.scope_id) == box_id)
    await session.exec(delete(Box).where(col(Box.id) == box_id))
    return box.member_ids


async def lock_box(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> BoxResponse:
    await lock_scopes(session, scope_ids=[box_id])
    return await queries.get_box(session, box_id=box_id, user_id=user_id)


async def lock_owned_box(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> BoxResponse:
    box = await lock_box(session, box_id=box_id, user_id=user_id)
    if box.owner_id != user_id:
        raise BoxOwnerRequiredError(f"user_id={user_id} is not the owner of box_id={box_id}")
    return box


async def enforce_box_limit(session: AsyncSession, *, profile: Profile) -> None:
    max_box_count = get_plan_limits(is_pro=profile.is_pro).max_box_count
    if len(await queries.list_boxes(session, user_id=profile.id)) >= max_box_count:
        raise BoxLimitReachedError(f"the caller's plan has max_box_count={max_box_count}")


async def update_box(session: AsyncSession, box_id: UUID, **values: object) -> None:
    await session.exec(update(Box).where(col(Box.id) == box_id).values(values))


async def delete_membership(session: AsyncSession, *, box_id: UUID, user_id: UUID) -> None:
    await session.exec(delete(BoxMember).filter_by(box_id=box_id, user_id=user_id))
