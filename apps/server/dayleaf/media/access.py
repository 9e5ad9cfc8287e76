from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import array
from sqlmodel import and_, col, exists, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.boxes.models import BoxMember
from dayleaf.circle.days.models import DayShare
from dayleaf.media.errors import MediaNotFoundError
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media
from dayleaf.sync.models import Card

# A journal card has no author, and the id of its scope is its owner's.
CARD_OWNER_ID = func.coalesce(Card.author_id, Card.scope_id)
# Only the owner's cards count: anyone can list any media id in a card of their own.
CARD_LISTS_MEDIA = and_(
    col(Card.media_ids).contains(array([col(Media.id)])), Media.owner_id == CARD_OWNER_ID
)


async def require_media_access(session: AsyncSession, *, key: MediaKey, viewer_id: UUID) -> None:
    query = select(Media.id).where(Media.owner_id == key.owner_id, Media.id == key.media_id)
    if viewer_id != key.owner_id:
        query = query.where(build_shared_media_condition(viewer_id))
    if (await session.exec(query)).first() is None:
        raise MediaNotFoundError(key)


def build_shared_media_condition(viewer_id: UUID) -> ColumnElement[bool]:
    is_on_shared_day = exists().where(
        col(DayShare.owner_id) == Card.scope_id,
        col(DayShare.date) == Card.date,
        col(DayShare.recipient_id) == viewer_id,
    )
    is_in_viewers_box = exists().where(
        col(BoxMember.box_id) == Card.scope_id, col(BoxMember.user_id) == viewer_id
    )
    return exists().where(
        CARD_LISTS_MEDIA, ~col(Card.is_deleted), or_(is_on_shared_day, is_in_viewers_box)
    )
