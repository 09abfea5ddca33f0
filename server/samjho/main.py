from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from samjho.api.body_limit import BodyLimitMiddleware
from samjho.api.error_handlers import register_error_handlers
from samjho.api.request_log import RequestLogMiddleware
from samjho.api.routers import ROUTERS
from samjho.core.clock import Clock, get_system_time
from samjho.core.connections import ConnectionRegistry
from samjho.core.context import AppContext
from samjho.core.database import Database
from samjho.core.file_storage import FileStorage
from samjho.core.google import GoogleTokenVerifier, GoogleVerifier
from samjho.core.mailer import Mailer, SmtpMailer
from samjho.core.settings import Settings
from samjho.jobs import schedule_jobs
from samjho.schemas.base import ErrorResponse

MAX_CONCURRENT_DECODE_COUNT = 2


def create_app(
    settings: Settings,
    mailer: Mailer | None = None,
    google_verifier: GoogleVerifier | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    """Build the application. `mailer` and `google_verifier` default to the real services."""
    connections = ConnectionRegistry()
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer or SmtpMailer(settings),
        google_verifier=google_verifier or GoogleTokenVerifier(settings.google_client_ids),
        database=Database(settings.database_url, connections),
        connections=connections,
        file_storage=FileStorage(settings.media_directory),
        media_decode_limiter=CapacityLimiter(MAX_CONCURRENT_DECODE_COUNT),
    )

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with schedule_jobs(context):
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
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
