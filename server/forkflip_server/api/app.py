"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from forkflip_server.api.errors import RedactedErrorMiddleware, handle_database_error
from forkflip_server.api.routes import create_router
from forkflip_server.ip_locator import IpLocator, MmdbIpLocator
from forkflip_server.search.pool import DatabaseUnavailableError, ReadPool
from forkflip_server.search.repository import VenueRepository
from forkflip_server.settings import Settings


def create_app(settings: Settings, ip_locator: IpLocator | None = None) -> FastAPI:
    """Return the application. It first connects to the database when a request needs it."""
    pool = ReadPool(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await pool.close()

    app = FastAPI(
        title="Forkflip API",
        version=version("forkflip-server"),
        lifespan=manage_lifespan,
        # The interactive documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry would record query strings, client addresses and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(create_router(VenueRepository(pool), ip_locator))
    app.add_exception_handler(DatabaseUnavailableError, handle_database_error)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RedactedErrorMiddleware)
    return app


def create_app_from_environment() -> FastAPI:
    """Return the application that each worker of `forkflip-server serve` runs."""
    settings = Settings()
    ip_locator = MmdbIpLocator(settings.geoip_database_path) if settings.geoip_database_path else None
    return create_app(settings, ip_locator)
