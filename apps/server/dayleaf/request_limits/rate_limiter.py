import logging
import math
import time
from functools import cache
from http import HTTPStatus

import limits
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from dayleaf.errors import RetryableError

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)
parse_rate_limit = cache(limits.parse)


class RateLimitExceededError(RetryableError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class RateLimiter:
    """Counts requests in Redis, or in process memory if `redis_url` is None or unreachable."""

    def __init__(self, redis_url: str | None) -> None:
        self._memory_strategy = FixedWindowRateLimiter(MemoryStorage())
        self._redis_strategy = create_redis_strategy(redis_url) if redis_url else None
        self._redis_retry_time = 0.0

    async def enforce_limit(self, rate_limit: str, *, namespace: str, key: str) -> None:
        """Count one request for `key`. Raises RateLimitExceededError above `rate_limit`."""
        if self._redis_strategy and time.monotonic() >= self._redis_retry_time:
            try:
                return await count_request(self._redis_strategy, rate_limit, namespace, key)
            except StorageError:
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
                logger.warning("REDIS_URL is unreachable; rate limits apply per process")
        return await count_request(self._memory_strategy, rate_limit, namespace, key)


def create_redis_strategy(redis_url: str) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


async def count_request(
    strategy: FixedWindowRateLimiter, rate_limit: str, namespace: str, key: str
) -> None:
    item = parse_rate_limit(rate_limit)
    if await strategy.hit(item, namespace, key):
        return
    window = await strategy.get_window_stats(item, namespace, key)
    raise RateLimitExceededError(
        f"the {namespace} rate limit of {rate_limit} is exceeded",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
