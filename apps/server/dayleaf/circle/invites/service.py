from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.service import lock_profiles
from dayleaf.circle.friends.blocks import build_not_blocked_condition
from dayleaf.circle.friends.models import Block, Friendship
from dayleaf.circle.friends.service import (
    MAX_FRIEND_COUNT,
    add_friendship,
    is_circle_full,
)
from dayleaf.circle.invites import errors
from dayleaf.circle.invites.models import Invite
from dayleaf.circle.invites.schemas import InviteResponse
from dayleaf.timestamps import get_current_time

INVITE_LIFETIME = timedelta(days=7)


async def list_pending_invites(session: AsyncSession, *, inviter_id: UUID) -> list[InviteResponse]:
    invites = await session.exec(
        select(Invite)
        .filter_by(inviter_id=inviter_id, is_used=False)
        .where(Invite.expires_at > get_current_time())
        .order_by(col(Invite.expires_at).desc())
    )
    return [InviteResponse.model_validate(invite) for invite in invites]


async def create_invite(session: AsyncSession, *, inviter_id: UUID) -> Invite:
    await lock_profiles(session, user_ids=[inviter_id])
    await require_circle_capacity(session, user_id=inviter_id)
    if len(await list_pending_invites(session, inviter_id=inviter_id)) >= MAX_FRIEND_COUNT:
        raise errors.TooManyInvitesError(f"the caller has {MAX_FRIEND_COUNT} pending invites")
    invite = Invite(inviter_id=inviter_id, expires_at=get_current_time() + INVITE_LIFETIME)
    session.add(invite)
    return invite


async def revoke_invite(session: AsyncSession, *, invite_id: UUID, inviter_id: UUID) -> None:
    await lock_profiles(session, user_ids=[inviter_id])
    result = await session.exec(
        delete(Invite).filter_by(id=invite_id, inviter_id=inviter_id, is_used=False)
    )
    if result.rowcount == 0:
        raise errors.InviteNotFoundError(f"the caller has no unused invite_id={invite_id}")


async def preview_invite(session: AsyncSession, *, code: str, user_id: UUID) -> Profile:
    """Return the inviter, or raise the error that `accept_invite` would raise."""
    invite = await load_invite(session, code=code, user_id=user_id)
    await require_acceptable_invite(session, invite=invite, user_id=user_id)
    return await session.get_one(Profile, invite.inviter_id)


async def accept_invite(session: AsyncSession, *, code: str, user_id: UUID) -> Profile:
    """Create the friendship and return the inviter."""
    inviter_id = (await load_invite(session, code=code, user_id=user_id)).inviter_id
    await lock_profiles(session, user_ids=[user_id, inviter_id])
    # The previous holder of the lock may have used or revoked the invite.
    invite = await load_invite(session, code=code, user_id=user_id)
    await require_acceptable_invite(session, invite=invite, user_id=user_id)
    invite.is_used = True
    add_friendship(session, user_id=user_id, friend_id=inviter_id)
    return await session.get_one(Profile, inviter_id)


async def load_invite(session: AsyncSession, *, code: str, user_id: UUID) -> Invite:
    """To a user whom the inviter blocked, the invite does not exist, which hides the block."""
    result = await session.exec(
        select(Invite)
        .where(
            Invite.code == code,
            build_not_blocked_condition(user_id=user_id, blocker_ids=[col(Invite.inviter_id)]),
        )
        .execution_options(populate_existing=True)
    )
    invite = result.first()
    if invite is None:
        raise errors.InviteNotFoundError("no invite has this code")
    return invite


async def require_acceptable_invite(
    session: AsyncSession, *, invite: Invite, user_id: UUID
) -> None:
    if invite.inviter_id == user_id:
        raise errors.OwnInviteError("the caller created this invite")
    if await session.get(Friendship, (user_id, invite.inviter_id)):
        raise errors.AlreadyFriendsError("the caller and the inviter are already friends")
    if invite.is_used:
        raise errors.InviteUsedError("the invite was already accepted")
    if invite.expires_at <= get_current_time():
        raise errors.InviteExpiredError(f"the invite expired at {invite.expires_at.isoformat()}")
    if await session.get(Block, (user_id, invite.inviter_id)):
        raise errors.InviterBlockedError("the caller blocked the inviter")
    await require_circle_capacity(session, user_id=user_id)
    if await is_circle_full(session, user_id=invite.inviter_id):
        raise errors.InviterCircleFullError(f"the inviter has {MAX_FRIEND_COUNT} friends")


async def require_circle_capacity(session: AsyncSession, *, user_id: UUID) -> None:
    if await is_circle_full(session, user_id=user_id):
        raise errors.CircleFullError(f"the caller has {MAX_FRIEND_COUNT} friends")
