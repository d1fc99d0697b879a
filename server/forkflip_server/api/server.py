"""The HTTP server and its privacy settings."""

from collections.abc import Callable

import uvicorn
from starlette.types import ASGIApp

MAX_CONCURRENT_CONNECTIONS = 512


def run_server(app_factory: str | Callable[[], ASGIApp], host: str, port: int, worker_count: int = 1) -> None:
    """Serve until interrupted. With several workers, `app_factory` must be an import string."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        limit_concurrency=MAX_CONCURRENT_CONNECTIONS,
        server_header=False,
        # The access log and the WebSocket handshake log both contain the client address and the query string.
        access_log=False,
        ws="none",
    )
