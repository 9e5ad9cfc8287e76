import datetime

from pydantic import Field

from dayleaf.accounts.schemas import UserSummary
from dayleaf.circle.comments.schemas import CommentResponse
from dayleaf.circle.days.cards import SharedCard
from dayleaf.circle.reactions.schemas import ReactionResponse
from dayleaf.schemas import ApiModel


class SharedDayBase(ApiModel):
    owner: UserSummary
    date: datetime.date
    background: str
    card_style: str
    cards: list[SharedCard] = Field(description="In reading order.")
    reactions: list[ReactionResponse]


class SharedDayResponse(SharedDayBase):
    comments: list[CommentResponse]


class FeedDay(SharedDayBase):
    comment_count: int


class FeedResponse(ApiModel):
    days: list[FeedDay]
    next_cursor: str | None = Field(description="The `cursor` of the next page; null on the last.")


class OwnDayResponse(ApiModel):
    audience: list[UserSummary]
    reactions: list[ReactionResponse]
    comments: list[CommentResponse]
