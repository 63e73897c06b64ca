"""The periodic jobs of each server process."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from functools import partial

import anyio
from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool

from ahi_viene.context import AppContext
from ahi_viene.maintenance import run_maintenance

CATALOGUE_REFRESH_SECONDS = 1
MAINTENANCE_INTERVAL_SECONDS = 30

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    await run_in_threadpool(context.catalogue.refresh)
    async with anyio.create_task_group() as jobs:
        jobs.start_soon(repeat_job, context.catalogue.refresh, CATALOGUE_REFRESH_SECONDS)
        maintain = partial(run_maintenance, context.database, context.clock)
        jobs.start_soon(repeat_job, maintain, MAINTENANCE_INTERVAL_SECONDS)
        yield
        jobs.cancel_scope.cancel()


async def repeat_job(job: Callable[[], object], interval_seconds: float) -> None:
    while True:
        await anyio.sleep(interval_seconds)
        try:
            await run_in_threadpool(job)
        except Exception:
            logger.exception("background_job_failed")
