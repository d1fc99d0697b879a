"""The OpenAPI document, from which the app generates its API types."""

import json

from forkflip_server.api.app import create_app
from forkflip_server.settings import Settings


def render_openapi_document() -> str:
    # Describing the routes opens no connection, so any URL will do.
    app = create_app(Settings(database_url="postgresql://", geoip_database_path=None))
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
