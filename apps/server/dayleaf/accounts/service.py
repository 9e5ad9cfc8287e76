from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.identity import Identity
from dayleaf.accounts.models import Profile
from dayleaf.accounts.schemas import MAX_DISPLAY_NAME_LENGTH

DEFAULT_DISPLAY_NAME = "Dayleaf friend"


async def get_or_create_profile(session: AsyncSession, *, identity: Identity) -> Profile:
    display_name = identity.name.strip()[:MAX_DISPLAY_NAME_LENGTH] or DEFAULT_DISPLAY_NAME
    new_profile = Profile(auth_user_id=identity.subject, display_name=display_name)
    await session.exec(insert(Profile).values(new_profile.model_dump()).on_conflict_do_nothing())
    result = await session.exec(select(Profile).where(Profile.auth_user_id == identity.subject))
    return result.one()


async def lock_profiles(session: AsyncSession, *, user_ids: list[UUID]) -> set[UUID]:
    """Serialize changes to these users' friends and boxes. Returns the ids that exist."""
    locked_ids = await session.exec(
        select(Profile.id)
        .where(col(Profile.id).in_(user_ids))
        .order_by(col(Profile.id))
        .with_for_update(key_share=True)
    )
    return set(locked_ids)
