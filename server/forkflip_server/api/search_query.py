"""The query parameters of `/venues`, and their validation."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic import BaseModel, ConfigDict, Field, ValidationError

from forkflip_server.search.area import MAX_RADIUS_KM

MAX_CATEGORY_KEY_LENGTH = 100


class SearchQuery(BaseModel):
    model_config = ConfigDict(allow_inf_nan=False)

    category_key: str = Field(
        alias="categoryKey",
        min_length=1,
        max_length=MAX_CATEGORY_KEY_LENGTH,
        pattern=r"^[^\x00]*$",
        description="A cuisine in any script. Case, accents and punctuation are ignored.",
    )
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    radius_km: float = Field(alias="radiusKm", gt=0, le=MAX_RADIUS_KM)


class SearchRoute(APIRoute):
    """A route whose endpoint takes only a `SearchQuery` and returns a `Response`.

    It skips FastAPI's dependency resolution, which takes about 15% of a typical search's CPU time.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                query = SearchQuery.model_validate(dict(request.query_params))
            except ValidationError:
                return await default_handler(request)  # Produces the standard 422.
            response: Response = await self.endpoint(query)
            return response

        return handle_request
