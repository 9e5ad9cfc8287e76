from typing import Literal

from dayleaf.accounts.schemas import UserSummary
from dayleaf.schemas import ApiModel

ReactionEmoji = Literal["❤️", "😂", "😮", "😢", "👏", "🤗"]


class ReactionRequest(ApiModel):
    emoji: ReactionEmoji


class ReactionResponse(ApiModel):
    user: UserSummary
    emoji: ReactionEmoji
