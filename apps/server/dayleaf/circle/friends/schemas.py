import datetime

from pydantic import Field

from dayleaf.accounts.schemas import UserSummary
from dayleaf.circle.invites.schemas import InviteResponse
from dayleaf.schemas import ApiModel
from dayleaf.timestamps import Timestamp


class FriendResponse(UserSummary):
    friends_since: Timestamp
    last_shared_date: datetime.date | None = Field(
        description="The latest day that this friend shares with the caller."
    )


class CircleResponse(ApiModel):
    friends: list[FriendResponse]
    max_friend_count: int
    pending_invites: list[InviteResponse]
    blocked_users: list[UserSummary]
