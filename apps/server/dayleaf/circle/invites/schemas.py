from uuid import UUID

from pydantic import ConfigDict

from dayleaf.accounts.schemas import UserSummary
from dayleaf.invite_codes import InviteCodeInput
from dayleaf.schemas import ApiModel
from dayleaf.timestamps import Timestamp


class InviteResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    code: str
    expires_at: Timestamp


class InviteCodeRequest(ApiModel):
    code: InviteCodeInput


class InviterResponse(ApiModel):
    inviter: UserSummary
