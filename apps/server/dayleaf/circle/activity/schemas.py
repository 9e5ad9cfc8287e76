import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dayleaf.accounts.schemas import UserSummary
from dayleaf.schemas import ApiModel
from dayleaf.timestamps import Timestamp

ACTIVITY_PAGE_SIZE = 200

ActivityType = Literal["dayShared", "reaction", "comment", "inviteAccepted"]


class ActivityResponse(ApiModel):
    """Also the body of the `push:message` socket event."""

    id: UUID
    type: ActivityType
    actor: UserSummary
    owner_id: UUID | None = Field(description="The day's owner; null for `inviteAccepted`.")
    date: datetime.date | None
    created_at: Timestamp


class ActivityListResponse(ApiModel):
    activities: list[ActivityResponse] = Field(description="Unseen activity, newest first.")


class SeenActivityRequest(ApiModel):
    activity_ids: list[UUID] = Field(max_length=ACTIVITY_PAGE_SIZE)
