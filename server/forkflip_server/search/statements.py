"""The search's SQL. Its bound parameters are `category_key` and the fields of `SearchArea`."""

from sqlalchemy import ColumnElement, Double, Table, Text, and_, bindparam, exists, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from forkflip_server.tables import dataset, venue, venue_category

MAX_VENUE_COUNT = 1000

_TWO = literal_column("2", Double)


def _bind_number(name: str) -> ColumnElement[float]:
    return bindparam(name, type_=Double)


def _build_haversine(table: Table) -> ColumnElement[float]:
    """Return the haversine of the angle between a row and the centre. It increases with the distance."""
    lat, lon = _bind_number("lat"), _bind_number("lon")
    lat_term = func.power(func.sin(func.radians(table.c.lat - lat) / _TWO), _TWO)
    lon_term = func.power(func.sin(func.radians(table.c.lon - lon) / _TWO), _TWO)
    return lat_term + func.cos(func.radians(lat)) * func.cos(func.radians(table.c.lat)) * lon_term


def _build_box_filter(table: Table) -> ColumnElement[bool]:
    return and_(
        table.c.lat.between(_bind_number("south"), _bind_number("north")),
        table.c.lon.between(_bind_number("west"), _bind_number("east")),
    )


# An index-only scan. The row past the limit tells that the result is truncated.
_nearest = (
    select(venue_category.c.venue_id, _build_haversine(venue_category).label("haversine"))
    .where(venue_category.c.category_key == bindparam("category_key"), _build_box_filter(venue_category))
    .order_by("haversine", venue_category.c.venue_id)
    .limit(literal_column(str(MAX_VENUE_COUNT + 1)))
    .subquery("nearest")
)

_ordered_venues = (
    select(select(venue.c.api_json).where(venue.c.id == _nearest.c.venue_id).scalar_subquery())
    .where(_nearest.c.haversine <= _bind_number("max_haversine"))
    .order_by(_nearest.c.haversine, _nearest.c.venue_id)
    .scalar_subquery()
)

# MATERIALIZED makes PostgreSQL build the array once, although two columns read it.
_matches = (
    select(func.array(_ordered_venues, type_=ARRAY(Text)).label("venues")).cte("matches").prefix_with("MATERIALIZED")
)

_attribution = func.jsonb_array_elements(dataset.c.attributions).column_valued("attribution", joins_implicitly=True)
_attributions = select(func.jsonb_agg(_attribution.distinct(), type_=JSONB)).select_from(dataset).scalar_subquery()

SELECT_NEAREST_VENUES = select(
    func.array_to_string(_matches.c.venues[1:MAX_VENUE_COUNT], ",").label("joined_venues"),
    func.cardinality(_matches.c.venues).label("match_count"),
    _attributions.label("attributions"),
)

SELECT_HAS_ANY_VENUE = select(
    exists().where(_build_box_filter(venue), _build_haversine(venue) <= _bind_number("max_haversine"))
)
