"""The SQL statement that answers a search, and its parameters."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    ScalarSelect,
    Select,
    Table,
    Text,
    and_,
    bindparam,
    exists,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from forkflip_server.search.area import MAX_RADIUS_KM, calculate_bounding_box, calculate_haversine
from forkflip_server.tables import dataset, venue, venue_category

MAX_VENUE_COUNT = 1000
# 0.1 mm. PostgreSQL raises an underflow error when it squares a difference as small as 1e-200.
COORDINATE_DECIMALS = 9


def build_search_statement() -> Select[*tuple[Any, ...]]:
    """Return a statement whose single row has the fields of `SearchResult`, in order."""
    # MATERIALIZED makes PostgreSQL build the array once, although three columns read it.
    venues_array = func.array(_select_nearest_venues(), type_=ARRAY(Text)).label("venues")
    venues = select(venues_array).cte("matches").prefix_with("MATERIALIZED").c.venues
    joined_venues = func.array_to_string(venues[_inline(1) : _inline(MAX_VENUE_COUNT)], _inline(","))
    return select(
        func.convert_to(joined_venues, _inline("UTF8")).label("joined_venues"),
        (func.cardinality(venues) > _inline(MAX_VENUE_COUNT)).label("is_truncated"),
        or_(func.cardinality(venues) > _inline(0), _build_coverage_test()).label("has_coverage"),
        _select_attributions().label("attributions"),
    )


def create_search_parameters(category_key: str, lat: float, lon: float, radius_km: float) -> dict[str, str | float]:
    lat, lon = round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS)
    coverage_box = calculate_bounding_box(lat, lon, MAX_RADIUS_KM)
    return {
        "category_key": category_key,
        "lat": lat,
        "lon": lon,
        "max_haversine": calculate_haversine(radius_km),
        **calculate_bounding_box(lat, lon, radius_km)._asdict(),
        **{f"coverage_{edge}": value for edge, value in coverage_box._asdict().items()},
    }


def _select_nearest_venues() -> ScalarSelect[str]:
    """Select the JSON of the matching venues, nearest first. A row past the limit signals truncation."""
    candidates = (
        select(venue_category.c.venue_id, _build_haversine(venue_category).label("haversine"))
        .where(venue_category.c.category_key == bindparam("category_key"), _build_box_test(venue_category))
        .order_by("haversine", venue_category.c.venue_id)
        .limit(_inline(MAX_VENUE_COUNT + 1))
        .subquery("candidates")
    )
    # Unlike a join, this subquery keeps the candidates' order, so the wide rows are never sorted.
    venue_json = select(venue.c.api_json).where(venue.c.id == candidates.c.venue_id).scalar_subquery()
    return (
        select(venue_json)
        .where(candidates.c.haversine <= bindparam("max_haversine"))
        .order_by(candidates.c.haversine, candidates.c.venue_id)
        .scalar_subquery()
    )


def _build_coverage_test() -> ColumnElement[bool]:
    is_within_radius = _build_haversine(venue) <= _inline(calculate_haversine(MAX_RADIUS_KM))
    return exists().where(_build_box_test(venue, parameter_prefix="coverage_"), is_within_radius)


def _select_attributions() -> ScalarSelect[Any]:
    attribution = func.jsonb_array_elements(dataset.c.attributions).column_valued("attribution", joins_implicitly=True)
    attributions = func.coalesce(func.jsonb_agg(attribution.distinct()), _inline("[]"))
    return select(attributions).select_from(dataset).scalar_subquery()


def _build_haversine(table: Table) -> ColumnElement[float]:
    """Return the haversine of the angle between a row of `table` and the search's centre."""
    lat, lon = bindparam("lat", type_=Double), bindparam("lon", type_=Double)
    lat_term = func.power(func.sin(func.radians(table.c.lat - lat) * _inline(0.5)), _inline(2))
    lon_term = func.power(func.sin(func.radians(table.c.lon - lon) * _inline(0.5)), _inline(2))
    return lat_term + func.cos(func.radians(lat)) * func.cos(func.radians(table.c.lat)) * lon_term


def _build_box_test(table: Table, parameter_prefix: str = "") -> ColumnElement[bool]:
    return and_(
        table.c.lat.between(bindparam(f"{parameter_prefix}south"), bindparam(f"{parameter_prefix}north")),
        table.c.lon.between(bindparam(f"{parameter_prefix}west"), bindparam(f"{parameter_prefix}east")),
    )


def _inline(constant: float | str) -> ColumnElement[Any]:
    """Return `constant` as part of the SQL text, so that no request has to bind it."""
    return literal_column(repr(constant))
