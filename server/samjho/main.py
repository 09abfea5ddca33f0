from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from samjho.api.error_handlers import register_error_handlers
from samjho.api.routers import ROUTERS
from samjho.core.clock import Clock, get_system_time
from samjho.core.connections import ConnectionRegistry
from samjho.core.context import AppContext
from samjho.core.database import Database
from samjho.core.file_storage import FileStorage
from samjho.core.mailer import Mailer, SmtpMailer
from samjho.core.settings import Settings
from samjho.schemas.base import ErrorResponse
from samjho.services.media.images import MAX_IMAGE_MEGABYTES
from samjho.services.media.processed_file import MEGABYTE

MAX_BODY_BYTES = (MAX_IMAGE_MEGABYTES + 1) * MEGABYTE
MAX_CONCURRENT_DECODE_COUNT = 2


def create_app(
    settings: Settings, mailer: Mailer | None = None, clock: Clock = get_system_time
) -> FastAPI:
    """Build the application. `mailer` defaults to SMTP as configured in `settings`."""
    connections = ConnectionRegistry()
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer or SmtpMailer(settings),
        database=Database(settings.database_url, connections),
        connections=connections,
        file_storage=FileStorage(settings.media_directory),
        media_decode_limiter=CapacityLimiter(MAX_CONCURRENT_DECODE_COUNT),
    )

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        context.database.close()

    app = FastAPI(
        title="Samjho",
        version="1.0.0",
        lifespan=run_lifespan,
        # Operation ids become the names of the app's generated hooks.
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Refusal"}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
