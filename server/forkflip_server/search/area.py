"""The circle on the Earth's surface that a search covers."""

from math import asin, cos, degrees, radians, sin
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
MAX_RADIUS_KM = 10
# 0.1 mm. PostgreSQL raises an underflow error when it squares a difference as small as 1e-200.
COORDINATE_DECIMALS = 9


class SearchArea(NamedTuple):
    """A circle, as its centre, its bounding box and the haversine of its angular radius."""

    lat: float
    lon: float
    south: float
    north: float
    west: float
    east: float
    max_haversine: float


def create_search_area(lat: float, lon: float, radius_km: float) -> SearchArea:
    """Return the circle around (`lat`, `lon`).

    The bounding box spans all longitudes when the circle contains a pole or crosses the antimeridian.
    """
    lat, lon = round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS)
    angular_radius = radius_km / EARTH_RADIUS_KM
    south, north = lat - degrees(angular_radius), lat + degrees(angular_radius)

    west, east = -180.0, 180.0
    if south > -90 and north < 90:
        half_width = degrees(asin(min(1, sin(angular_radius) / cos(radians(lat)))))
        if abs(lon) + half_width < 180:
            west, east = lon - half_width, lon + half_width

    return SearchArea(lat, lon, south, north, west, east, max_haversine=sin(angular_radius / 2) ** 2)
