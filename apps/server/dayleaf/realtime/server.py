from datetime import timedelta

import socketio
from pydantic import ValidationError
from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.errors import InvalidSessionError
from dayleaf.accounts.models import AuthSession
from dayleaf.accounts.sessions import Caller, authenticate_token
from dayleaf.config import Settings
from dayleaf.errors import DomainError
from dayleaf.realtime.managers import LocalManager, RedisManager
from dayleaf.realtime.publisher import EventPublisher
from dayleaf.realtime.rooms import build_box_room, build_session_room, build_user_room
from dayleaf.realtime.schemas import BoxReference, SocketCredentials
from dayleaf.timestamps import get_current_time

MAX_CLIENT_MESSAGE_BYTES = 4096
SESSION_CHECK_INTERVAL = timedelta(minutes=1)


class RealtimeServer:
    """Authenticates sockets and puts them in the rooms to which `publisher` emits."""

    def __init__(self, engine: AsyncEngine, settings: Settings) -> None:
        self._engine = engine
        self._settings = settings
        self._callers: dict[str, Caller] = {}
        self._manager = RedisManager(settings.redis_url) if settings.redis_url else LocalManager()
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._manager,
            transports=["websocket"],
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
            # Disables the Origin check, which protects only cookies and can refuse Android.
            cors_allowed_origins=[],
        )
        self._server.on("connect", self._accept_socket)
        self._server.on("disconnect", self._remove_socket)
        self._server.on("box:join", self._join_box)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)
        self.publisher = EventPublisher(self._server)

    async def disconnect_invalid_sessions(self) -> None:
        """Disconnect sessions that expired, or whose revocation Redis failed to relay."""
        session_ids = list({caller.session_id for caller in self._callers.values()})
        async with AsyncSession(self._engine) as session:
            valid_ids = await session.exec(
                select(AuthSession.id).where(
                    col(AuthSession.id) == any_(literal(session_ids, ARRAY(Uuid))),
                    AuthSession.expires_at > get_current_time(),
                )
            )
        for session_id in set(session_ids).difference(valid_ids):
            await self.publisher.disconnect_session(session_id)

    async def shut_down(self) -> None:
        await self._server.shutdown()
        await self._manager.close_connections()

    async def _accept_socket(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            caller = await self._authenticate_socket(auth)
        except DomainError as error:
            body = error.build_response_body().model_dump(mode="json")
            raise socketio.exceptions.ConnectionRefusedError(error.code, body) from error
        self._callers[socket_id] = caller
        await self._server.enter_room(socket_id, build_user_room(caller.user_id))
        await self._server.enter_room(socket_id, build_session_room(caller.session_id))

    async def _authenticate_socket(self, auth: object) -> Caller:
        try:
            token = SocketCredentials.model_validate(auth).token
        except ValidationError as error:
            raise InvalidSessionError("auth.token must be a session token") from error
        async with AsyncSession(self._engine) as session:
            return await authenticate_token(session, token=token, settings=self._settings)

    async def _remove_socket(self, socket_id: str, _reason: str) -> None:
        self._callers.pop(socket_id, None)

    async def _join_box(self, socket_id: str, body: object = None) -> dict[str, bool]:
        """Needs no membership check: events go only to the rooms of current members."""
        try:
            box_id = BoxReference.model_validate(body).box_id
        except ValidationError:
            return {"ok": False}
        caller = self._callers.get(socket_id)
        if caller is not None:
            await self._server.enter_room(socket_id, build_box_room(box_id, caller.user_id))
        return {"ok": caller is not None}
