from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from dayleaf.database import DatabaseSession
from dayleaf.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    await session.exec(select(1))
    return HealthResponse(status="ok")
