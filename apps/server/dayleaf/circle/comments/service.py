from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.activity.models import Activity
from dayleaf.circle.comments.errors import CommentDeletionForbiddenError, CommentIdConflictError
from dayleaf.circle.comments.models import Comment
from dayleaf.circle.comments.queries import load_comment
from dayleaf.circle.days.access import require_day_access
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.friends.blocks import build_not_blocked_condition


async def add_comment(
    session: AsyncSession, *, day: DayKey, comment_id: UUID, author_id: UUID, text: str
) -> tuple[Comment, list[Activity]]:
    """A repeated `comment_id` causes no activity, and takes `text`, which may have been edited."""
    await require_day_access(session, day=day, viewer_id=author_id)
    comment = Comment(**day._asdict(), id=comment_id, author_id=author_id, text=text)
    result = await session.exec(
        insert(Comment).values(comment.model_dump()).on_conflict_do_nothing()
    )
    if result.rowcount == 1:
        return comment, await build_comment_activities(session, day=day, comment=comment)

    stored = await session.get_one(Comment, comment_id)
    if stored.author_id != author_id or DayKey(stored.owner_id, stored.date) != day:
        raise CommentIdConflictError(comment_id=comment_id)
    stored.text = text
    return stored, []


async def build_comment_activities(
    session: AsyncSession, *, day: DayKey, comment: Comment
) -> list[Activity]:
    """Notify the day's owner, and earlier commenters who still have access."""
    commenter_ids = select(Comment.author_id).filter_by(**day._asdict())
    participant_ids = await session.exec(
        select(DayShare.recipient_id)
        .filter_by(**day._asdict())
        .where(
            col(DayShare.recipient_id).in_(commenter_ids),
            build_not_blocked_condition(
                user_id=comment.author_id, blocker_ids=[col(DayShare.recipient_id)]
            ),
        )
    )
    return [
        Activity(
            **day._asdict(),
            type="comment",
            recipient_id=recipient_id,
            actor_id=comment.author_id,
            comment_id=comment.id,
        )
        for recipient_id in {day.owner_id, *participant_ids} - {comment.author_id}
    ]


async def delete_comment(
    session: AsyncSession, *, day: DayKey, comment_id: UUID, user_id: UUID
) -> Comment:
    await require_day_access(session, day=day, viewer_id=user_id)
    comment = await load_comment(session, day=day, comment_id=comment_id)
    if user_id not in (comment.author_id, day.owner_id):
        raise CommentDeletionForbiddenError(comment_id=comment_id)
    await session.delete(comment)
    return comment
