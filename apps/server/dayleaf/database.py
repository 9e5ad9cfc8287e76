import logging
from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import Dialect, ExceptionContext, event, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.errors import RetryableError

POOL_SIZE = 10
CONNECTION_TIMEOUT_SECONDS = 10
# Connection failure, deadlock, insufficient resources (a full disk) and operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(RetryableError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"

    def __init__(self) -> None:
        super().__init__("the database at DATABASE_URL is unavailable", retry_after_seconds=5)


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine from a standard `postgresql://` URL.

    The engine raises DatabaseUnavailableError for every failure that a retry can resolve.
    """
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        # Keeps journal text out of logged database errors.
        hide_parameters=True,
        pool_size=POOL_SIZE,
        # Overflow connections are closed after use, so a busy server would keep reconnecting.
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={"timeout": CONNECTION_TIMEOUT_SECONDS},
    )
    event.listen(engine.sync_engine, "do_connect", open_driver_connection)
    event.listen(engine.sync_engine, "handle_error", translate_transient_error)
    return engine


def open_driver_connection(
    dialect: Dialect, _record: object, arguments: tuple[object, ...], options: dict[str, object]
) -> object:
    try:
        return dialect.connect(*arguments, **options)
    except (OSError, asyncpg.PostgresError, dialect.loaded_dbapi.Error) as error:
        logger.warning("Cannot connect to DATABASE_URL: %r", error)
        raise DatabaseUnavailableError from error


def translate_transient_error(context: ExceptionContext) -> None:
    error = context.original_exception
    sqlstate = getattr(error, "sqlstate", None) or ""
    # SQLAlchemy also reports the cancellation of a task, a BaseException, as a disconnect.
    is_disconnect = context.is_disconnect and isinstance(error, Exception)
    if is_disconnect or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
        logger.warning("A statement failed because the database is unavailable: %r", error)
        raise DatabaseUnavailableError


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    try:
        async with AsyncSession(request.app.state.engine, expire_on_commit=False) as session:
            yield session
    except exc.TimeoutError as pool_timeout:
        raise DatabaseUnavailableError from pool_timeout


DatabaseSession = Annotated[AsyncSession, Depends(open_session)]
