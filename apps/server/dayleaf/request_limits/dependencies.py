"""Per-route rate limits, for a route's `dependencies` list."""

from collections.abc import Callable

from fastapi import Request, params

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.config import Settings
from dayleaf.dependencies import AppRateLimiter, AppSettings


def create_user_rate_limit(
    namespace: str, get_rate_limit: Callable[[Settings], str]
) -> params.Depends:
    """Require a session and limit its user's requests. Each `namespace` has one counter."""

    async def enforce_user_rate_limit(
        profile: AuthenticatedProfile, settings: AppSettings, rate_limiter: AppRateLimiter
    ) -> None:
        await rate_limiter.enforce_limit(
            get_rate_limit(settings), namespace=namespace, key=str(profile.id)
        )

    return params.Depends(enforce_user_rate_limit)


async def enforce_sign_in_rate_limit(
    request: Request, settings: AppSettings, rate_limiter: AppRateLimiter
) -> None:
    client_address = request.client.host if request.client else ""
    await rate_limiter.enforce_limit(
        settings.sign_in_rate_limit, namespace="sign-in", key=client_address
    )


SIGN_IN_RATE_LIMIT = params.Depends(enforce_sign_in_rate_limit)
INVITE_CODE_RATE_LIMIT = create_user_rate_limit(
    "invite-code", lambda settings: settings.invite_code_rate_limit
)
