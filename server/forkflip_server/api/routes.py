"""The API's endpoints."""

from typing import Annotated, Any

from fastapi import APIRouter, HTTPException, Query, Request, Response

from forkflip_server.api.models import ErrorResponse, Health, Position, VenueSearchResponse
from forkflip_server.api.search_query import SearchQuery, SearchRoute
from forkflip_server.category_key import normalize_category_key
from forkflip_server.ip_locator import IpLocator
from forkflip_server.search.repository import SearchResult, VenueRepository

# A cache would store the position in a search's URL, or give one client's position to another.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

UNAVAILABLE_RESPONSE: dict[str, Any] = {
    "model": ErrorResponse,
    "description": "The database is unavailable (JSON), or the server is at its concurrency limit (text).",
    "content": {"text/plain": {"schema": {"type": "string"}}},
}


def create_router(repository: VenueRepository, ip_locator: IpLocator | None) -> APIRouter:
    router = APIRouter(responses={503: UNAVAILABLE_RESPONSE})

    async def search_venues(query: Annotated[SearchQuery, Query()]) -> Response:
        """Return the venues of one cuisine within `radiusKm` of a position: nearest first, at most 1,000."""
        category_key = normalize_category_key(query.category_key)
        result = await repository.search_venues(category_key, query.lat, query.lon, query.radius_km)
        body = _render_search_response(result, ip_locator)
        return Response(body, media_type="application/json", headers=NO_STORE_HEADERS)

    router.add_api_route(
        "/venues",
        search_venues,
        operation_id="searchVenues",
        response_model=VenueSearchResponse,
        route_class_override=SearchRoute,
    )

    @router.get(
        "/locate",
        operation_id="locateClient",
        responses={404: {"model": ErrorResponse, "description": "No position is known, or no IP database is set."}},
    )
    async def locate_client(request: Request, response: Response) -> Position:
        """Return the approximate position of the request's IP address."""
        position = ip_locator.find_position(request.client.host) if ip_locator and request.client else None
        if position is None:
            raise HTTPException(404, "No position is known for the client's IP address.", NO_STORE_HEADERS)
        response.headers.update(NO_STORE_HEADERS)
        return position

    @router.get("/health", operation_id="checkHealth")
    async def check_health() -> Health:
        """Succeed when the database is reachable and migrated."""
        await repository.check_database()
        return Health(status="ok")

    return router


def _render_search_response(result: SearchResult, ip_locator: IpLocator | None) -> bytes:
    """Return a `VenueSearchResponse` as JSON, without parsing the venues that PostgreSQL has rendered."""
    locator_attributions = [ip_locator.attribution] if ip_locator and ip_locator.attribution else []
    empty_response = VenueSearchResponse(
        venues=[],
        is_truncated=result.is_truncated,
        has_coverage=result.has_coverage,
        attributions=[*result.attributions, *locator_attributions],
    )
    prefix, key, suffix = empty_response.model_dump_json(by_alias=True).encode().partition(b'"venues":[')
    return b"".join([prefix, key, result.joined_venues, suffix])
