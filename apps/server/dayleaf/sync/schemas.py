from functools import cached_property
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic_core import to_json

from dayleaf.schemas import ApiModel
from dayleaf.sync.rows import BoardRow, CardRow, ProfileSettingsRow, PurgedCardRow, RoutineRow

MAX_BATCH_SIZE = 500


class ChangeBase(ApiModel):
    change_id: UUID
    scope_id: UUID
    entity_id: UUID


class CardChange(ChangeBase):
    entity_type: Literal["card"]
    before: CardRow | None
    after: CardRow


class BoardChange(ChangeBase):
    entity_type: Literal["board"]
    before: BoardRow | None
    after: BoardRow


class RoutineChange(ChangeBase):
    entity_type: Literal["routine"]
    before: RoutineRow | None
    after: RoutineRow


class ProfileSettingsChange(ChangeBase):
    entity_type: Literal["profileSettings"]
    before: ProfileSettingsRow | None
    after: ProfileSettingsRow


Change = Annotated[
    CardChange | BoardChange | RoutineChange | ProfileSettingsChange,
    Field(discriminator="entity_type"),
]


class RecordBase(ApiModel):
    scope_id: UUID
    revision: int

    @cached_property
    def encoded_json(self) -> bytes:
        return to_json(self)


class CardRecord(RecordBase):
    entity_type: Literal["card"]
    row: CardRow


class PurgedCardRecord(RecordBase):
    entity_type: Literal["purgedCard"]
    row: PurgedCardRow


class BoardRecord(RecordBase):
    entity_type: Literal["board"]
    row: BoardRow


class RoutineRecord(RecordBase):
    entity_type: Literal["routine"]
    row: RoutineRow


class ProfileSettingsRecord(RecordBase):
    entity_type: Literal["profileSettings"]
    row: ProfileSettingsRow


Record = Annotated[
    CardRecord | PurgedCardRecord | BoardRecord | RoutineRecord | ProfileSettingsRecord,
    Field(discriminator="entity_type"),
]


class PushRequest(ApiModel):
    changes: list[Change] = Field(max_length=MAX_BATCH_SIZE)


class PushResponse(ApiModel):
    records: list[Record] = Field(description="The current version of each row in the batch.")


class PullProgress(ApiModel):
    cursor: str = Field(description="The value of `since` for the next pull.")
    has_more: bool
    scope_ids: list[UUID] = Field(description="The caller's journal and current boxes.")


class PullResponse(PullProgress):
    records: list[Record]
