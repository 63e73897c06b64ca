import asyncio
from threading import Event

import pytest

from ahi_viene.priority import PriorityRunner


def test_an_error_reaches_the_caller():
    with pytest.raises(ZeroDivisionError):
        asyncio.run(PriorityRunner().run_job(lambda: 1 / 0))


def test_a_blocked_job_lets_the_event_loop_run_and_delays_later_jobs():
    runner = PriorityRunner()
    is_released = Event()

    async def release():
        is_released.set()

    async def run_jobs():
        blocked_job = runner.run_job(lambda: is_released.wait(timeout=60))
        return await asyncio.gather(blocked_job, runner.run_job(is_released.is_set), release())

    assert asyncio.run(run_jobs()) == [True, True, None]
