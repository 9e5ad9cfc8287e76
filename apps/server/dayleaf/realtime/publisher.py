from collections.abc import Collection, Iterable
from uuid import UUID

import socketio

from dayleaf.realtime.rooms import build_box_room, build_session_room, build_user_room
from dayleaf.realtime.schemas import BoxReference
from dayleaf.schemas import ApiModel


class EventPublisher:
    """Sends events to connected devices. Call it after the commit; delivery is best effort."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server

    async def publish_push_message(self, user_ids: Iterable[UUID], message: ApiModel) -> None:
        await self._emit("push:message", message, list(map(build_user_room, user_ids)))

    async def publish_sync_available(
        self, user_ids: Iterable[UUID], *, origin_session_id: UUID | None = None
    ) -> None:
        """Ask the users' devices to pull, except the one that holds `origin_session_id`."""
        skipped_room = build_session_room(origin_session_id) if origin_session_id else None
        await self._emit("sync:available", None, list(map(build_user_room, user_ids)), skipped_room)

    async def publish_day_changed(self, user_ids: Iterable[UUID]) -> None:
        """Announce a change to a shared day, a response or a name that `user_ids` see."""
        await self._emit("day:changed", None, list(map(build_user_room, user_ids)))

    async def publish_box_changed(self, box_id: UUID, user_ids: Collection[UUID]) -> None:
        """Announce a change to a box's name, code or members. A pull updates the scope list."""
        rooms = list(map(build_user_room, user_ids))
        await self._emit("box:changed", BoxReference(box_id=box_id), rooms)
        await self.publish_sync_available(user_ids)

    async def publish_to_box(
        self, event: str, body: ApiModel, *, box_id: UUID, user_ids: Iterable[UUID]
    ) -> None:
        await self._emit(event, body, [build_box_room(box_id, user_id) for user_id in user_ids])

    async def disconnect_session(self, session_id: UUID) -> None:
        await self._server.close_room(build_session_room(session_id))

    async def disconnect_user(self, user_id: UUID) -> None:
        await self._server.close_room(build_user_room(user_id))

    async def _emit(
        self, event: str, body: ApiModel | None, rooms: list[str], skipped_room: str | None = None
    ) -> None:
        # python-socketio treats to=[] as a broadcast to every socket.
        if rooms:
            data = body.model_dump(mode="json") if body else None
            await self._server.emit(event, data, to=rooms, skip_sid=skipped_room)
