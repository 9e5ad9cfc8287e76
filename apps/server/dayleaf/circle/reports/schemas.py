from typing import Annotated
from uuid import UUID

from pydantic import Field

from dayleaf.schemas import ApiModel, UserText


class ReportRequest(ApiModel):
    comment_id: UUID | None = Field(description="Null reports the day itself.")
    reason: Annotated[UserText, Field(max_length=500)]
