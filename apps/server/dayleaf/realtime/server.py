from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import socketio
from pydantic import ValidationError
from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.errors import InvalidSessionError
from dayleaf.accounts.models import AuthSession
from dayleaf.accounts.sessions import authenticate_token, decode_session_id
from dayleaf.columns import get_current_time
from dayleaf.config import Settings
from dayleaf.errors import DomainError
from dayleaf.realtime.managers import LocalManager, RedisManager
from dayleaf.realtime.publisher import EventPublisher
from dayleaf.realtime.rooms import build_box_room, build_session_room, build_user_room
from dayleaf.realtime.schemas import BoxReference, SocketCredentials

MAX_CLIENT_MESSAGE_BYTES = 4096
SESSION_CHECK_INTERVAL = timedelta(minutes=1)


class SocketIdentity(NamedTuple):
    user_id: UUID
    session_id: UUID


class RealtimeServer:
    """Authenticates sockets and puts them in the rooms to which `publisher` emits."""

    def __init__(self, engine: AsyncEngine, settings: Settings) -> None:
        self._engine = engine
        self._settings = settings
        self._identities: dict[str, SocketIdentity] = {}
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
        self._server.on("disconnect", self._forget_socket)
        self._server.on("box:join", self._join_box)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)
        self.publisher = EventPublisher(self._server)

    async def disconnect_invalid_sessions(self) -> None:
        """Disconnect sessions that expired, or whose revocation Redis failed to relay."""
        session_ids = list({identity.session_id for identity in self._identities.values()})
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
            identity = await self._authenticate_socket(auth)
        except DomainError as error:
            body = error.build_response_body().model_dump(mode="json")
            raise socketio.exceptions.ConnectionRefusedError(error.code, body) from error
        self._identities[socket_id] = identity
        await self._server.enter_room(socket_id, build_user_room(identity.user_id))
        await self._server.enter_room(socket_id, build_session_room(identity.session_id))

    async def _authenticate_socket(self, auth: object) -> SocketIdentity:
        try:
            token = SocketCredentials.model_validate(auth).token
        except ValidationError as error:
            raise InvalidSessionError("auth.token must be a session token") from error
        async with AsyncSession(self._engine, expire_on_commit=False) as session:
            profile = await authenticate_token(session, token=token, settings=self._settings)
        return SocketIdentity(profile.id, decode_session_id(token, self._settings))

    async def _forget_socket(self, socket_id: str, _reason: str) -> None:
        self._identities.pop(socket_id, None)

    async def _join_box(self, socket_id: str, body: object = None) -> dict[str, bool]:
        """Needs no membership check: events go only to the rooms of current members."""
        try:
            box_id = BoxReference.model_validate(body).box_id
        except ValidationError:
            return {"ok": False}
        identity = self._identities.get(socket_id)
        if identity is not None:
            await self._server.enter_room(socket_id, build_box_room(box_id, identity.user_id))
        return {"ok": identity is not None}
