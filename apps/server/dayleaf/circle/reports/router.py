from http import HTTPStatus

from fastapi import APIRouter

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.days.keys import PathDayKey
from dayleaf.circle.reports import service
from dayleaf.circle.reports.schemas import ReportRequest
from dayleaf.database import DatabaseSession
from dayleaf.request_limits.dependencies import create_user_rate_limit

REPORT_RATE_LIMIT = create_user_rate_limit("report", lambda settings: settings.report_rate_limit)

router = APIRouter(prefix="/days/{owner_id}/{date}/reports")


@router.post("", status_code=HTTPStatus.NO_CONTENT, dependencies=[REPORT_RATE_LIMIT])
async def add_report(
    day: PathDayKey, body: ReportRequest, session: DatabaseSession, profile: AuthenticatedProfile
) -> None:
    await service.add_report(
        session, day=day, comment_id=body.comment_id, reporter_id=profile.id, reason=body.reason
    )
    await session.commit()
