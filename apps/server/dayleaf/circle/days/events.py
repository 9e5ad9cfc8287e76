from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.activity.models import Activity
from dayleaf.circle.activity.service import commit_with_activities
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.viewers import load_day_viewer_ids
from dayleaf.realtime.publisher import EventPublisher


async def commit_response_change(
    session: AsyncSession,
    publisher: EventPublisher,
    *,
    day: DayKey,
    author_id: UUID,
    activities: list[Activity],
) -> None:
    """Commit a change to a comment or reaction of `author_id`, then notify those who see it."""
    viewer_ids = await load_day_viewer_ids(session, day=day, author_id=author_id)
    await commit_with_activities(session, publisher, activities=activities)
    # A push message already makes a device reload its days.
    notified_ids = {activity.recipient_id for activity in activities}
    await publisher.publish_day_changed(viewer_ids - notified_ids)
