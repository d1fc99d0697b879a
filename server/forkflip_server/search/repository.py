"""The API's reads from the database."""

from typing import Any, NamedTuple

from sqlalchemy import func, select

from forkflip_server.search.pool import ReadPool
from forkflip_server.search.statement import build_search_statement, create_search_parameters
from forkflip_server.tables import dataset


class SearchResult(NamedTuple):
    # The venues' JSON objects in UTF-8, separated by commas.
    joined_venues: bytes
    is_truncated: bool
    has_coverage: bool
    attributions: list[dict[str, Any]]


class VenueRepository:
    def __init__(self, pool: ReadPool) -> None:
        self._pool = pool
        self._search_statement = pool.compile_statement(build_search_statement())
        self._health_statement = pool.compile_statement(select(func.count()).select_from(dataset))

    async def search_venues(self, category_key: str, lat: float, lon: float, radius_km: float) -> SearchResult:
        parameters = create_search_parameters(category_key, lat, lon, radius_km)
        return SearchResult(*await self._pool.fetch_row(self._search_statement, parameters))

    async def check_database(self) -> None:
        """Raise unless the database is reachable and migrated."""
        await self._pool.fetch_row(self._health_statement, {})
