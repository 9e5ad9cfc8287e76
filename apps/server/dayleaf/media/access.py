from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.boxes.models import BoxMember
from dayleaf.circle.days.access import select_shared_boards
from dayleaf.media.errors import MediaNotFoundError
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media
from dayleaf.sync.models import Board, Card, build_media_condition


async def require_media_access(session: AsyncSession, *, key: MediaKey, viewer_id: UUID) -> None:
    query = select(Media.id).where(Media.owner_id == key.owner_id, Media.id == key.media_id)
    if viewer_id != key.owner_id:
        query = query.where(build_shared_media_condition(key, viewer_id))
    if (await session.exec(query)).first() is None:
        raise MediaNotFoundError(key)


def build_shared_media_condition(key: MediaKey, viewer_id: UUID) -> ColumnElement[bool]:
    """Only the owner's cards count: anyone can list any media id in a card of their own."""
    is_on_shared_day = and_(
        Card.scope_id == key.owner_id,
        select_shared_boards(viewer_id)
        .where(Board.scope_id == key.owner_id, Board.date == Card.date)
        .exists(),
    )
    is_in_viewers_box = and_(
        Card.author_id == key.owner_id,
        col(Card.scope_id).in_(select(BoxMember.box_id).where(BoxMember.user_id == viewer_id)),
    )
    return exists().where(
        build_media_condition(key.media_id),
        col(Card.deleted_at).is_(None),
        or_(is_on_shared_day, is_in_viewers_box),
    )
