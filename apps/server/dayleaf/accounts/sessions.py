"""Session tokens. Expiry is stored in the database, so renewal never changes a token."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.errors import InvalidSessionError
from dayleaf.accounts.models import AuthSession, Profile
from dayleaf.columns import get_current_time
from dayleaf.config import Settings

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, *, user_id: UUID, settings: Settings) -> str:
    now = get_current_time()
    await session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user_id, col(AuthSession.expires_at) <= now
        )
    )
    auth_session = AuthSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    return jwt.encode({"sid": str(auth_session.id)}, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_session_id(token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError("the session token is malformed or wrongly signed") from error
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Profile:
    """Return the profile of `token` and renew its expiry. Raises InvalidSessionError.

    `session` must have no open transaction, and holds no connection afterwards.
    """
    is_token_session = col(AuthSession.id) == decode_session_id(token, settings)
    now = get_current_time()
    # AUTOCOMMIT saves the BEGIN and COMMIT round trips of every request.
    await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    result = await session.exec(
        select(Profile, AuthSession.expires_at)
        .join(AuthSession)
        .where(is_token_session, AuthSession.expires_at > now)
    )
    row = result.first()
    if row is None:
        raise InvalidSessionError("the session is expired or revoked")
    profile, expires_at = row
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        await session.exec(
            update(AuthSession).where(is_token_session).values(expires_at=now + SESSION_LIFETIME)
        )
    await session.commit()
    return profile


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
