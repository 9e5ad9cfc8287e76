from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import DBAPIError
from sqlmodel import select

from dayleaf.database import DatabaseSession
from dayleaf.errors import DomainError
from dayleaf.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


class DatabaseUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    try:
        await session.exec(select(1))
    except (OSError, DBAPIError) as error:
        raise DatabaseUnavailableError("the database at DATABASE_URL is unreachable") from error
    return HealthResponse(status="ok")
