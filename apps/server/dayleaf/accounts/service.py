from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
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
