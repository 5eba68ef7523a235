"""Structured logs: one JSON object a line on standard error."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def replace_exception_with_stack(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack, but not its message, which can quote an answer."""
    exception_info = event.pop("exc_info", None)
    error = exception_info[1] if isinstance(exception_info, tuple) else exception_info
    if isinstance(error, BaseException):
        event["exception_type"] = type(error).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging(level: str) -> None:
    """Send this package's events and those of libraries through one JSON formatter."""
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        replace_exception_with_stack,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors, processor=structlog.processors.JSONRenderer()
        )
    )
    # Libraries stay at WARNING: their debug output can contain request and mail bodies.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("sectormark", "uvicorn.error"):
        logging.getLogger(name).setLevel(level)
