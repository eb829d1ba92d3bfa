"""One request budget per client, shared by all processes through Redis."""

import logging
import time
from collections import Counter

from limits import RateLimitItemPerMinute
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter

WINDOW_SECONDS = 60
# A call to Redis costs a third of a search, so each one also reserves this share of the budget.
RESERVED_SHARE = 0.002
REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


class ClientBudgets:
    """A process spends only the units that it has already counted against the budget."""

    def __init__(self, units_per_minute: int, redis_url: str | None) -> None:
        storage = storage_from_string(
            redis_url or "memory://",
            wrap_exceptions=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._limit = RateLimitItemPerMinute(units_per_minute)
        self._reserved_units = int(units_per_minute * RESERVED_SHARE)
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._fallback_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time = 0.0
        self._balance_by_client: Counter[str] = Counter()
        self._balance_expiry_time = 0.0

    def spend_units(self, client_key: str, cost: int) -> bool:
        """Return whether the budget of `client_key` covers `cost`."""
        if time.monotonic() >= self._balance_expiry_time:
            self._balance_by_client.clear()
            self._balance_expiry_time = time.monotonic() + WINDOW_SECONDS
        if self._balance_by_client[client_key] >= cost:
            self._balance_by_client[client_key] -= cost
            return True
        if not self._count_units(client_key, cost + self._reserved_units):
            return False
        self._balance_by_client[client_key] += self._reserved_units
        return True

    def _count_units(self, client_key: str, unit_count: int) -> bool:
        if time.monotonic() >= self._redis_retry_time:
            try:
                return self._shared_limiter.hit(self._limit, client_key, cost=unit_count)
            except StorageError:
                logger.warning("Redis is unavailable. Rate limits are counted in this process.")
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return self._fallback_limiter.hit(self._limit, client_key, cost=unit_count)
