"""Session tokens. Expiry is stored in the database, so renewal never changes a token."""

from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.errors import InvalidSessionError
from dayleaf.accounts.models import AuthSession
from dayleaf.config import Settings
from dayleaf.timestamps import get_current_time

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_SESSION = select(AuthSession.user_id, AuthSession.expires_at).where(
    AuthSession.id == bindparam("session_id")
)


class Caller(NamedTuple):
    user_id: UUID
    session_id: UUID


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, *, user_id: UUID, settings: Settings) -> str:
    now = get_current_time()
    await session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user_id, col(AuthSession.expires_at) <= now
        )
    )
    auth_session = AuthSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    signing_key = load_signing_key(settings.session_secret)
    return jwt.encode({"sid": str(auth_session.id)}, signing_key, TOKEN_ALGORITHM)


# A token holds no expiry, so the result depends only on the arguments.
@lru_cache(maxsize=4096)
def decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError("the session token is malformed or wrongly signed") from error
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Caller:
    """Return the holder of `token`, and renew its expiry. Raises InvalidSessionError."""
    session_id = decode_session_id(token, settings.session_secret)
    now = get_current_time()
    connection = await session.connection()
    row = (await connection.execute(SELECT_SESSION, {"session_id": session_id})).first()
    if row is None or row.expires_at <= now:
        raise InvalidSessionError("the session is expired or revoked")
    if row.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        await session.exec(
            update(AuthSession).filter_by(id=session_id).values(expires_at=now + SESSION_LIFETIME)
        )
        await session.commit()
    return Caller(row.user_id, session_id)


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
