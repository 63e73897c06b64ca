"""Limits on request size and rate. Rates are counted in the memory of each server process."""

import math
import threading
from collections import Counter

from anyio import CapacityLimiter
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ahi_viene.clock import Clock
from ahi_viene.errors import ApiError
from ahi_viene.settings import Settings

WINDOW_SECONDS = 60
PASSWORD_THREAD_COUNT = 4


class RateLimiter:
    """Counts requests per key in one-minute windows. Memory is released at each new window."""

    def __init__(self, limit: int, clock: Clock) -> None:
        self._limit = limit
        self._clock = clock
        self._lock = threading.Lock()
        self._window_start = -math.inf
        self._counts: Counter[str] = Counter()

    def count_request(self, key: str) -> None:
        """Count one request of `key`, and raise a 429 error past the limit."""
        now = self._clock.now().timestamp()
        with self._lock:
            if not 0 <= now - self._window_start < WINDOW_SECONDS:
                self._window_start = now
                self._counts.clear()
            self._counts[key] += 1
            if self._counts[key] > self._limit:
                raise ApiError(
                    429,
                    "too_many_requests",
                    f"The limit is {self._limit} requests in {WINDOW_SECONDS} s.",
                    math.ceil(self._window_start + WINDOW_SECONDS - now),
                )


class RateLimits:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.requests = RateLimiter(settings.requests_per_minute_per_address, clock)
        self.sign_ins = RateLimiter(settings.sign_ins_per_minute_per_address, clock)
        self.writes = RateLimiter(settings.writes_per_minute_per_session, clock)
        # Password hashing has its own few threads, so that it cannot starve other requests.
        self.password_threads = CapacityLimiter(PASSWORD_THREAD_COUNT)


def get_client_address(scope: Scope) -> str:
    """Return the client's address, which Uvicorn takes from a trusted proxy's headers."""
    client: tuple[str, int] | None = scope.get("client")
    return client[0] if client else ""


class RequestLimitMiddleware:
    """Refuses a request past its address's rate or past MAX_REQUEST_BYTES, before reading it."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        context = scope["app"].state.context
        max_bytes = context.settings.max_request_bytes
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        try:
            context.rate_limits.requests.count_request(get_client_address(scope))
            _check_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
        except ApiError as error:
            return await error.to_response()(scope, receive, send)
        return await self._app(scope, receive_within_limit, send)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise ApiError(413, "request_too_large", f"The request body exceeds {max_bytes} bytes.")
