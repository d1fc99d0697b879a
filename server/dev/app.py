"""The application with its development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.sample_venues import PREVIEW_CITY
from forkflip_server.api.app import create_app
from forkflip_server.api.models import Position
from forkflip_server.settings import Settings

LOCAL_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:\d+)?"


class FixedIpLocator:
    """Locates every client at the preview's position, since a local IP address has none."""

    attribution = None

    def find_position(self, ip_address: str) -> Position:
        return Position(lat=PREVIEW_CITY.lat, lon=PREVIEW_CITY.lon)


def create_dev_app(database_url: str) -> FastAPI:
    app = create_app(Settings(database_url=database_url), FixedIpLocator())
    # Lets a local page on another port call this server directly. The preview goes through Metro's proxy.
    app.add_middleware(CORSMiddleware, allow_origin_regex=LOCAL_ORIGIN_PATTERN)
    return app
