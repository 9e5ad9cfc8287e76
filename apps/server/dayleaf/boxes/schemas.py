from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from dayleaf.invite_codes import InviteCodeInput
from dayleaf.schemas import ApiModel, UserText
from dayleaf.timestamps import Timestamp


class BoxNameRequest(ApiModel):
    name: Annotated[UserText, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]


class BoxCodeRequest(ApiModel):
    code: InviteCodeInput


class BoxMemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    role: Literal["owner", "member"]
    joined_at: Timestamp


class BoxResponse(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    join_code: str
    created_at: Timestamp
    members: list[BoxMemberResponse] = Field(description="Longest-standing first.")

    @property
    def member_ids(self) -> list[UUID]:
        return [member.user_id for member in self.members]


class BoxPreviewResponse(ApiModel):
    id: UUID
    name: str
    owner_name: str
    member_count: int
    is_member: bool
    is_full: bool
