from math import asin, atan2, cos, degrees, radians, sin, sqrt

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from forkflip_server.tables import venue
from tests.support import get_venue_names, insert_venues, search_venues

EARTH_RADIUS_KM = 6371.0088
TOLERANCE_KM = 1e-6

latitudes = st.floats(-90, 90) | st.floats(89.8, 90) | st.floats(-90, -89.8)
longitudes = st.floats(-180, 180) | st.floats(179.8, 180) | st.floats(-180, -179.8)
# Bearings in degrees, and distances as multiples of the radius.
offsets = st.lists(st.tuples(st.integers(0, 359), st.floats(0, 1.5) | st.floats(0.99, 1.01)), min_size=10, max_size=30)


def calculate_distance_km(start, end):
    lat_term = sin(radians(end[0] - start[0]) / 2) ** 2
    lon_term = cos(radians(start[0])) * cos(radians(end[0])) * sin(radians(end[1] - start[1]) / 2) ** 2
    return 2 * EARTH_RADIUS_KM * asin(sqrt(lat_term + lon_term))


def calculate_destination(start, bearing_degrees, distance_km):
    lat, bearing, angle = radians(start[0]), radians(bearing_degrees), distance_km / EARTH_RADIUS_KM
    end_lat = asin(max(-1, min(1, sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(bearing))))
    lon_change = atan2(sin(bearing) * sin(angle), cos(lat) * cos(angle) - sin(lat) * sin(angle) * cos(bearing))
    return round(degrees(end_lat), 7), round((start[1] + degrees(lon_change) + 180) % 360 - 180, 7)


@settings(max_examples=200, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(centre=st.tuples(latitudes, longitudes), radius_km=st.floats(0.01, 10), offsets=offsets)
def test_search_agrees_with_brute_force_haversine(engine, client, centre, radius_km, offsets):
    positions = [calculate_destination(centre, bearing, multiple * radius_km) for bearing, multiple in offsets]
    distances_km = {position: calculate_distance_km(centre, position) for position in positions}
    # Rounding decides a venue on the boundary either way.
    positions = [position for position in positions if abs(distances_km[position] - radius_km) > TOLERANCE_KM]
    with engine.begin() as connection:
        connection.execute(delete(venue))
    insert_venues(engine, [{"lat": lat, "lon": lon} for lat, lon in positions])

    response = search_venues(client, lat=centre[0], lon=centre[1], radiusKm=radius_km)

    actual_km = [distances_km[found["lat"], found["lon"]] for found in response.json()["venues"]]
    expected_km = sorted(distances_km[position] for position in positions if distances_km[position] < radius_km)
    assert actual_km == pytest.approx(expected_km, abs=TOLERANCE_KM)


@pytest.mark.parametrize(
    ("centre", "position"),
    [
        pytest.param((-16.8, 179.99), (-16.8, -179.99), id="east across the antimeridian"),
        pytest.param((-16.8, -179.99), (-16.8, 179.99), id="west across the antimeridian"),
        pytest.param((89.99, 10), (89.99, -170), id="across the north pole"),
        pytest.param((-90, 0), (-89.99, 120), id="from the south pole"),
        pytest.param((1e-200, 5e-324), (0, 0), id="from a position that would underflow"),
    ],
)
def test_finds_a_venue_at_a_coordinate_extreme(engine, client, centre, position):
    insert_venues(engine, [{"lat": position[0], "lon": position[1]}])

    assert get_venue_names(search_venues(client, lat=centre[0], lon=centre[1])) == ["Baan Thai"]
