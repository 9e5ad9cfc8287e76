from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from dayleaf.accounts.schemas import UserSummary
from dayleaf.schemas import ApiModel, UserText
from dayleaf.timestamps import Timestamp


class CommentRequest(ApiModel):
    id: UUID = Field(description="Chosen by the device. A retry with the same id adds no comment.")
    text: Annotated[
        UserText, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)
    ]


class CommentResponse(ApiModel):
    id: UUID
    author: UserSummary
    text: str
    created_at: Timestamp
