from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from dayleaf.schemas import ApiModel, UserText
from dayleaf.timestamps import Timestamp

MAX_DISPLAY_NAME_LENGTH = 40


class SignInRequest(ApiModel):
    id_token: Annotated[UserText, Field(max_length=8192)]


class ProfileResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    display_name: str
    is_pro: bool
    pro_until: Timestamp | None
    created_at: Timestamp


class SignInResponse(ApiModel):
    session_token: str
    profile: ProfileResponse


class ProfileUpdateRequest(ApiModel):
    model_config = ConfigDict(extra="forbid")

    display_name: Annotated[
        UserText,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    ]


class UserSummary(ApiModel):
    """The fields of a profile that other users may see."""

    model_config = ConfigDict(from_attributes=True)

    id: UUID
    display_name: str
