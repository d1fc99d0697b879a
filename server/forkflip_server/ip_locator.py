"""Approximate positions for IP addresses."""

from pathlib import Path
from typing import Any, Protocol

import maxminddb

from forkflip_server.api.models import Attribution, Position


class IpLocator(Protocol):
    @property
    def attribution(self) -> Attribution | None:
        """The credit that the locator's data requires."""

    def find_position(self, ip_address: str) -> Position | None:
        """Return the approximate position of `ip_address`, or None when it is unknown."""


class MmdbIpLocator:
    """Reads a city database in MaxMind DB format, such as DB-IP City Lite or GeoLite2 City."""

    def __init__(self, database_path: Path) -> None:
        self._reader = maxminddb.open_database(database_path)
        self.attribution = _get_attribution(self._reader.metadata().database_type)

    def find_position(self, ip_address: str) -> Position | None:
        try:
            record: Any = self._reader.get(ip_address)
        except ValueError:  # A malformed address, or an IPv6 address in an IPv4-only database.
            return None
        match record:
            case {"location": {"latitude": lat, "longitude": lon}}:
                return Position(lat=lat, lon=lon)
        return None


def _get_attribution(database_type: str) -> Attribution:
    if database_type.startswith("DBIP"):
        return Attribution(text="IP Geolocation by DB-IP", url="https://db-ip.com")
    if database_type.startswith(("GeoLite", "GeoIP")):
        return Attribution(text="IP geolocation data created by MaxMind", url="https://www.maxmind.com")
    return Attribution(text=f"IP geolocation by {database_type}", url=None)
