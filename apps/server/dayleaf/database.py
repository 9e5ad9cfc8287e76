from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine from a standard `postgresql://` URL."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    # hide_parameters keeps journal text out of logged database errors.
    return create_async_engine(url, hide_parameters=True)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(request.app.state.engine, expire_on_commit=False) as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(open_session)]
