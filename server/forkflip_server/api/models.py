"""The API's response bodies. The app generates its types from them, through openapi.json."""

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MINUTES_PER_WEEK = 7 * 24 * 60


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid", frozen=True)


class Position(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class OpeningPeriod(ApiModel):
    """Minutes since Monday 00:00 in the venue's time zone. A period that crosses Sunday midnight is split."""

    start_minute: int = Field(ge=0, le=MINUTES_PER_WEEK)
    end_minute: int = Field(ge=0, le=MINUTES_PER_WEEK)


class OpeningHours(ApiModel):
    text: str = Field(description="The rule in OpenStreetMap's opening_hours syntax.")
    time_zone: str = Field(description="An IANA time zone name.")
    periods: list[OpeningPeriod] | None = Field(description="Null when the rule is not a plain weekly schedule.")


class Venue(ApiModel):
    id: str = Field(examples=["v_81"])
    name: str
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    address: str = Field(description="Empty when unknown.")
    rating: float | None = Field(ge=0, le=5)
    review_count: int | None = Field(ge=0)
    category_keys: list[str]
    phone: str | None
    website: str | None = Field(description="An http or https URL.")
    hours: OpeningHours | None


class Attribution(ApiModel):
    """A credit that a data licence requires the client to display."""

    text: str
    url: str | None


class VenueSearchResponse(ApiModel):
    venues: list[Venue] = Field(description="Nearest first.")
    is_truncated: bool = Field(description="True when more venues match than the response holds.")
    has_coverage: bool = Field(description="False when no venue of any cuisine lies within 10 km.")
    attributions: list[Attribution]


class Health(ApiModel):
    status: str = Field(examples=["ok"])


class ErrorResponse(ApiModel):
    detail: str
