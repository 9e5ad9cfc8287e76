import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI

from dayleaf.accounts.router import router as accounts_router
from dayleaf.billing.router import router as billing_router
from dayleaf.billing.service import REVERIFICATION_INTERVAL, reverify_all_users
from dayleaf.boxes.router import router as boxes_router
from dayleaf.cache_control import NoStoreMiddleware
from dayleaf.circle.router import router as circle_router
from dayleaf.config import Settings
from dayleaf.database import create_database_engine
from dayleaf.errors import ErrorResponse, register_error_handlers
from dayleaf.health.router import router as health_router
from dayleaf.link_previews.router import router as link_previews_router
from dayleaf.log_redaction import configure_log_redaction
from dayleaf.media.router import router as media_router
from dayleaf.media.storage import create_media_storage
from dayleaf.periodic_tasks import run_periodic_task
from dayleaf.realtime.server import SESSION_CHECK_INTERVAL, RealtimeServer
from dayleaf.request_limits.rate_limiter import RateLimiter
from dayleaf.services import Services
from dayleaf.sync.purge import PURGE_INTERVAL, purge_expired_content
from dayleaf.sync.router import router as sync_router
from dayleaf.weather.router import router as weather_router

# A push holds tens of thousands of objects. At Python's default threshold, the garbage collector
# scans them, and every long-lived object, several times per batch.
GC_ALLOCATION_THRESHOLD = 50_000

# Routes are matched in order, and most requests are for sync.
ROUTERS = [
    sync_router,
    accounts_router,
    billing_router,
    boxes_router,
    circle_router,
    health_router,
    link_previews_router,
    weather_router,
]


def set_request_dependencies(app: FastAPI, settings: Settings, services: Services) -> None:
    """Store the objects that `dayleaf.dependencies` provides to routes."""
    app.state.settings = settings
    app.state.services = services
    app.state.rate_limiter = RateLimiter(settings.redis_url)
    app.state.media_storage = create_media_storage(settings)


def create_app(settings: Settings, services: Services) -> FastAPI:
    configure_log_redaction()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    engine = create_database_engine(settings.database_url)
    realtime = RealtimeServer(engine, settings)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with (
            run_periodic_task(
                partial(reverify_all_users, engine, services.receipt_verifiers),
                interval=REVERIFICATION_INTERVAL,
            ),
            run_periodic_task(
                partial(purge_expired_content, engine, app.state.media_storage),
                interval=PURGE_INTERVAL,
            ),
            run_periodic_task(
                realtime.disconnect_invalid_sessions, interval=SESSION_CHECK_INTERVAL
            ),
        ):
            yield
        await realtime.shut_down()
        await engine.dispose()

    app = FastAPI(
        title="Dayleaf API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        max_body_size=settings.max_request_bytes,
        docs_url=None,
        redoc_url=None,
    )
    app.state.engine = engine
    app.state.realtime = realtime
    app.add_middleware(NoStoreMiddleware)
    set_request_dependencies(app, settings, services)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.include_router(media_router, max_body_size=settings.max_upload_bytes)
    app.mount("/socket.io", realtime.asgi_app)
    return app
