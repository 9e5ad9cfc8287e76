"""Keeps request URLs out of logs: they hold coordinates, saved links, keys and purchase tokens."""

import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


def configure_log_redaction() -> None:
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    # Below WARNING, httpx logs the URL of every outgoing request and httpcore its host.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("httpcore").setLevel(logging.WARNING)
