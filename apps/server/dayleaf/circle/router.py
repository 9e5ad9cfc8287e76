from fastapi import APIRouter

from dayleaf.circle.activity.router import router as activity_router
from dayleaf.circle.comments.router import router as comments_router
from dayleaf.circle.days.router import router as days_router
from dayleaf.circle.friends.router import router as friends_router
from dayleaf.circle.invites.router import router as invites_router
from dayleaf.circle.reactions.router import router as reactions_router
from dayleaf.circle.reports.router import router as reports_router

router = APIRouter(tags=["circle"])
for child_router in (
    friends_router,
    invites_router,
    days_router,
    reactions_router,
    comments_router,
    reports_router,
    activity_router,
):
    router.include_router(child_router, prefix="/circle")
