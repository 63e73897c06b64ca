"""Structured logs: one JSON object a line, with no coordinates, tokens or addresses."""

import logging
import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, ExcInfo, Processor

logger = logging.getLogger(__name__)


def configure_logging(level: str) -> None:
    """Write the records of the standard `logging` module, with their `extra` fields, to stderr."""
    processors: list[Processor] = [
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.stdlib.ExtraAdder(),
        structlog.processors.ExceptionRenderer(_describe_exception),
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        _remove_color_message,
        structlog.processors.JSONRenderer(),
    ]
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(processors=processors))
    # Libraries log URLs, which can hold purchase tokens, at the levels below `warning`.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("ahi_viene").setLevel(level.upper())
    logging.getLogger("uvicorn.error").setLevel(level.upper())


def _describe_exception(exc_info: ExcInfo) -> str:
    """Return the stack and type of an exception. Its message may quote a rider's data."""
    error_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), error_type.__qualname__])


def _remove_color_message(_logger: object, _name: str, event: EventDict) -> EventDict:
    event.pop("color_message", None)
    return event


class RequestLogMiddleware:
    """Logs a request's route template, never its URL: failures at `info`, others at `debug`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        started_at = time.perf_counter()
        status = 500

        async def record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            return await self._app(scope, receive, record_status)
        finally:
            level = logging.DEBUG if status < 400 else logging.INFO
            if logger.isEnabledFor(level):
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status": status,
                    "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
                }
                logger.log(level, "request", extra=fields)
