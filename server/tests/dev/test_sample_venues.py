import pytest

from dev.sample_names import NAME_PARTS
from dev.sample_venues import PREVIEW_CITY, generate_rows, import_sample_venues
from tests.support import create_client, search_venues


@pytest.fixture
def client(engine, database_url):
    import_sample_venues(engine)
    with create_client(database_url) as client:
        yield client


@pytest.mark.parametrize(("lat", "lon"), [(51.5072, -0.1276), (37.7858, -122.4064), (37.4220, -122.0840)])
def test_all_20_cuisines_have_venues_near_a_default_position(client, lat, lon):
    responses = [search_venues(client, categoryKey=key, lat=lat, lon=lon) for key in NAME_PARTS]

    assert [len(response.json()["venues"]) >= 12 for response in responses] == [True] * 20


def test_each_detail_is_present_in_some_venues_and_absent_in_others(client):
    venues = search_venues(client, radiusKm=10).json()["venues"]

    for field in ["address", "rating", "reviewCount", "phone", "website", "hours"]:
        assert {bool(venue[field]) for venue in venues} == {True, False}, field


def test_rows_are_the_same_on_each_call():
    assert list(generate_rows(PREVIEW_CITY, "thai")) == list(generate_rows(PREVIEW_CITY, "thai"))
