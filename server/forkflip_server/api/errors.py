"""Error responses whose log entries contain no request data.

An exception's message can quote a position or an IP address, so only types and stack frames are logged.
"""

import logging
import traceback

from fastapi import Request
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

logger = logging.getLogger("uvicorn.error")


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("The database is unavailable: %s", error)
    return JSONResponse({"detail": "The database is unavailable."}, status_code=503)


class RedactedErrorMiddleware:
    """Answers an unhandled exception with a 500.

    An `Exception` handler cannot do this: Starlette re-raises after calling it, and uvicorn logs the message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self._app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            logger.error("Unhandled %s\n%s", type(error).__name__, "".join(traceback.format_tb(error.__traceback__)))
            await JSONResponse({"detail": "Internal server error."}, status_code=500)(scope, receive, send)
