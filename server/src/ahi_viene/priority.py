"""Keeps position writes flowing while polls saturate the event loop.

A thread gives up the GIL at every SQLite call and waits milliseconds to regain it from a busy
event loop, so a 1 ms transaction takes 30 ms and the writes fall behind for good.
"""

import asyncio
from collections.abc import Callable
from concurrent import futures
from typing import Any, TypeVar

MAX_PAUSE_SECONDS = 0.02

T = TypeVar("T")


class PriorityRunner:
    """Runs short jobs one at a time in a thread, and pauses the event loop while each runs.

    The loop resumes after `MAX_PAUSE_SECONDS`, so a job that waits for a lock stalls no reads.
    """

    def __init__(self) -> None:
        self._executor = futures.ThreadPoolExecutor(max_workers=1)
        self._slow_job: asyncio.Future[Any] | None = None

    async def run_job(self, function: Callable[[], T]) -> T:
        while self._slow_job and not self._slow_job.done():
            await asyncio.wait([self._slow_job])
        job = self._executor.submit(function)
        if futures.wait([job], timeout=MAX_PAUSE_SECONDS).done:
            return job.result()
        self._slow_job = slow_job = asyncio.wrap_future(job)
        return await slow_job
