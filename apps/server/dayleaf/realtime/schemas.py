from uuid import UUID

from dayleaf.schemas import ApiModel, UserText


class SocketCredentials(ApiModel):
    token: UserText


class BoxReference(ApiModel):
    box_id: UUID
