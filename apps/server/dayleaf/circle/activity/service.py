from uuid import UUID

from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.circle.activity.models import Activity
from dayleaf.circle.activity.schemas import ACTIVITY_PAGE_SIZE, ActivityResponse
from dayleaf.realtime.publisher import EventPublisher


async def commit_with_activities(
    session: AsyncSession, publisher: EventPublisher, *, activities: list[Activity]
) -> None:
    """Commit the open transaction together with `activities`, then notify their recipients."""
    actor_ids = {activity.actor_id for activity in activities}
    actors = {actor_id: await session.get_one(Profile, actor_id) for actor_id in actor_ids}
    session.add_all(activities)
    await session.commit()
    for activity in activities:
        message = build_activity_response(activity, actors[activity.actor_id])
        await publisher.publish_push_message([activity.recipient_id], message)


def build_activity_response(activity: Activity, actor: Profile) -> ActivityResponse:
    return ActivityResponse.model_validate(activity.model_dump() | {"actor": actor})


async def list_unseen_activity(session: AsyncSession, *, user_id: UUID) -> list[ActivityResponse]:
    rows = await session.exec(
        select(Activity, Profile)
        .join(Profile, col(Profile.id) == Activity.actor_id)
        .where(Activity.recipient_id == user_id)
        .order_by(col(Activity.created_at).desc())
        .limit(ACTIVITY_PAGE_SIZE)
    )
    return [build_activity_response(activity, actor) for activity, actor in rows]


async def mark_activity_seen(
    session: AsyncSession, *, user_id: UUID, activity_ids: list[UUID]
) -> None:
    await session.exec(
        delete(Activity).filter_by(recipient_id=user_id).where(col(Activity.id).in_(activity_ids))
    )


async def delete_activity_between(session: AsyncSession, *, user_ids: list[UUID]) -> None:
    """Delete each user's activity that comes from the other or concerns a day of the other."""
    concerns_other_users_day = and_(
        col(Activity.owner_id).in_(user_ids), Activity.owner_id != Activity.recipient_id
    )
    await session.exec(
        delete(Activity).where(
            col(Activity.recipient_id).in_(user_ids),
            or_(col(Activity.actor_id).in_(user_ids), concerns_other_users_day),
        )
    )
