from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dayleaf.accounts.errors import InvalidSessionError
from dayleaf.accounts.models import Profile
from dayleaf.accounts.sessions import Caller, authenticate_token
from dayleaf.database import DatabaseSession
from dayleaf.dependencies import AppRateLimiter, AppSettings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_session_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise InvalidSessionError("the Authorization header holds no bearer token")
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_session_token)]


async def authenticate_request(
    token: SessionToken,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> Caller:
    """Leaves the transaction of `session` open, for the route to continue."""
    caller = await authenticate_token(session, token=token, settings=settings)
    await rate_limiter.enforce_limit(
        settings.general_rate_limit, namespace="general", key=str(caller.user_id)
    )
    return caller


AuthenticatedCaller = Annotated[Caller, Depends(authenticate_request)]


async def load_caller_profile(caller: AuthenticatedCaller, session: DatabaseSession) -> Profile:
    profile = await session.get(Profile, caller.user_id)
    if profile is None:
        raise InvalidSessionError("the session's account is deleted")
    # Releases the connection, which a route must not hold while it waits for another service.
    await session.commit()
    return profile


AuthenticatedProfile = Annotated[Profile, Depends(load_caller_profile)]
