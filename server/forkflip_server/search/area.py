"""The geometry of a search: a circle on the Earth's surface."""

from math import asin, cos, degrees, radians, sin
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
MAX_RADIUS_KM = 10


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float
    east: float


def calculate_bounding_box(lat: float, lon: float, radius_km: float) -> BoundingBox:
    """Return the box around a circle. It spans all longitudes if the circle contains a pole or the antimeridian."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    south, north = lat - degrees(angular_radius), lat + degrees(angular_radius)
    if south > -90 and north < 90:
        half_width = degrees(asin(min(1, sin(angular_radius) / cos(radians(lat)))))
        if abs(lon) + half_width < 180:
            return BoundingBox(south, north, lon - half_width, lon + half_width)
    return BoundingBox(south, north, -180.0, 180.0)


def calculate_haversine(distance_km: float) -> float:
    """Return the haversine of the angle that `distance_km` subtends. It increases with the distance."""
    return sin(distance_km / EARTH_RADIUS_KM / 2) ** 2
