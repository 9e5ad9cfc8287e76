"""Client managers that can address all sockets of a session, whichever process holds them."""

import socketio

NAMESPACE = "/"
REDIS_CHANNEL = "dayleaf-events"
REDIS_TIMEOUT_SECONDS = 1


class LocalManager(socketio.AsyncManager):
    async def emit(self, event: str, data: object, namespace: str, **options: object) -> None:
        """Emit, with `skip_sid` naming a room. A sid is known only to the process that holds it."""
        if isinstance(skipped_room := options.get("skip_sid"), str):
            options["skip_sid"] = self.list_socket_ids(skipped_room)
        await super().emit(event, data, namespace, **options)

    async def close_room(self, room: str, namespace: str) -> None:
        """Close `room` by disconnecting its sockets."""
        for socket_id in self.list_socket_ids(room):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)

    def list_socket_ids(self, room: str) -> list[str]:
        return [socket_id for socket_id, _ in self.get_participants(NAMESPACE, room)]

    async def close_connections(self) -> None:
        """Release what the manager holds outside the process."""


class RedisManager(socketio.AsyncRedisManager, LocalManager):
    """Relays each `emit` and `close_room` through Redis to the LocalManager of every process."""

    def __init__(self, redis_url: str) -> None:
        redis_options = {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        }
        super().__init__(redis_url, channel=REDIS_CHANNEL, redis_options=redis_options)

    async def close_connections(self) -> None:
        # The subscriber task starts with the first socket, the client with the first message.
        if self.server.manager_initialized:
            self.thread.cancel()
        if self.redis is not None:
            await self.redis.aclose()
