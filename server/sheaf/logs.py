"""The production log, which names what failed and where, but not the data."""

import logging
from traceback import format_tb


def format_exception_chain(error: BaseException) -> str:
    """Omit the messages, in which PostgreSQL quotes a failing row and Pydantic an invalid value."""
    error_type = type(error)
    text = "".join(
        [f"{error_type.__module__}.{error_type.__qualname__}\n", *format_tb(error.__traceback__)]
    )
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    return text if cause is None else f"{text}Caused by {format_exception_chain(cause)}"


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # On its later lines, asyncio prints a failed task together with the exception's message.
        first_line, _, _ = record.getMessage().partition("\n")
        summary = f"{self.formatTime(record)} {record.levelname} {record.name}: {first_line}"
        error = record.exc_info[1] if record.exc_info else None
        return summary if error is None else f"{summary}\n{format_exception_chain(error)}"


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At level INFO, Uvicorn logs the IP address of every request and socket.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
}
