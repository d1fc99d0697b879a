import pytest
from sqlalchemy import update

from forkflip_server.api.models import VenueSearchResponse
from forkflip_server.ip_locator import MmdbIpLocator
from forkflip_server.tables import venue
from tests.support import (
    create_client,
    get_venue_names,
    insert_dataset,
    insert_venues,
    search_venues,
    write_ip_database,
)

HOURS = {"text": "Mo 18:00-02:00", "timeZone": "Europe/London", "periods": [{"startMinute": 1080, "endMinute": 1560}]}
DETAILS = {
    "address": "4 Mill St",
    "rating": 4.4,
    "review_count": 212,
    "phone": "+44 20 7946 0000",
    "website": "https://baan.example",
    "hours": HOURS,
}
OSM_ATTRIBUTION = {"text": "© OpenStreetMap contributors", "url": "https://www.openstreetmap.org/copyright"}


def test_returns_every_field_of_a_venue(engine, client):
    insert_venues(engine, [{"id": 81, **DETAILS}])

    assert search_venues(client).json()["venues"] == [
        {
            "id": "v_81",
            "name": "Baan Thai",
            "lat": 51.5072,
            "lon": -0.1276,
            "address": "4 Mill St",
            "rating": 4.4,
            "reviewCount": 212,
            "categoryKeys": ["thai"],
            "phone": "+44 20 7946 0000",
            "website": "https://baan.example",
            "hours": HOURS,
        }
    ]


def test_unknown_details_are_null_except_the_address(engine, client):
    insert_venues(engine, [{}])

    [found] = search_venues(client).json()["venues"]

    assert found["address"] == ""
    assert [found[field] for field in ["rating", "reviewCount", "phone", "website", "hours"]] == [None] * 5


def test_response_matches_the_declared_model(engine, client):
    insert_venues(engine, [DETAILS])
    insert_dataset(engine, "london", [OSM_ATTRIBUTION])

    response = search_venues(client)

    validated = VenueSearchResponse.model_validate_json(response.content, strict=True)
    assert validated.model_dump(by_alias=True) == response.json()


@pytest.mark.parametrize("name", ['The "Best" \\ Café', "寿司 🍣", "Line\nbreak", '"venues":[]'])
def test_name_is_returned_unchanged(engine, client, name):
    insert_venues(engine, [{"name": name}])

    assert get_venue_names(search_venues(client)) == [name]


def test_updated_venue_is_returned_with_its_new_values(engine, client):
    insert_venues(engine, [{"name": "Old"}])
    with engine.begin() as connection:
        connection.execute(update(venue).values(name="New"))

    assert get_venue_names(search_venues(client)) == ["New"]


def test_returns_the_nearest_venue_first(engine, client):
    insert_venues(
        engine, [{"name": "Far", "lat": 51.49}, {"name": "Near", "lat": 51.508}, {"name": "Mid", "lat": 51.5}]
    )

    assert get_venue_names(search_venues(client)) == ["Near", "Mid", "Far"]


def test_excludes_a_venue_in_the_corner_of_the_bounding_box(engine, client):
    insert_venues(engine, [{"name": "2.9 km", "lat": 51.5333}, {"name": "3.6 km", "lat": 51.53, "lon": -0.09}])

    assert get_venue_names(search_venues(client, radiusKm=3)) == ["2.9 km"]


def test_returns_only_the_requested_category(engine, client):
    insert_venues(engine, [{"name": "Thai"}, {"name": "Ramen", "category_keys": ["japanese", "ramen"]}])

    assert get_venue_names(search_venues(client, categoryKey="ramen")) == ["Ramen"]


@pytest.mark.parametrize(
    ("category_key", "stored_key"),
    [("Middle Eastern", "middle_eastern"), ("crêpe", "crepe"), ("fish_&_chips", "fish_and_chips"), ("한식", "한식")],
)
def test_category_key_is_normalized(engine, client, category_key, stored_key):
    insert_venues(engine, [{"category_keys": [stored_key]}])

    assert get_venue_names(search_venues(client, categoryKey=category_key)) == ["Baan Thai"]


@pytest.mark.parametrize("category_key", ["martian", "🍕🍕", "!?", "%%", "____", "thai'_or_'1'='1", "İ".lower() * 30])
def test_unknown_category_key_returns_an_empty_list(engine, client, category_key):
    insert_venues(engine, [{}])

    assert search_venues(client, categoryKey=category_key).json()["venues"] == []


@pytest.mark.parametrize(("venue_count", "expected_is_truncated"), [(1000, False), (1001, True)])
def test_is_truncated_only_past_1000_matches(engine, client, venue_count, expected_is_truncated):
    insert_venues(engine, [{}] * venue_count)

    assert search_venues(client).json()["isTruncated"] is expected_is_truncated


def test_truncation_keeps_the_nearest_1000(engine, client):
    insert_venues(engine, [{"name": "Far", "lat": 51.5}] * 5 + [{"name": "Near"}] * 1000)

    assert get_venue_names(search_venues(client)) == ["Near"] * 1000


@pytest.mark.parametrize(
    ("columns", "expected_has_coverage"),
    [
        pytest.param({}, True, id="a match"),
        pytest.param({"category_keys": ["pizza"], "lat": 51.596}, True, id="another cuisine at 9.9 km"),
        pytest.param({"category_keys": []}, True, id="no cuisine"),
        pytest.param({"lat": 51.598}, False, id="10.1 km north"),
        pytest.param({"lat": 51.58, "lon": -0.01}, False, id="11.5 km north-east"),
    ],
)
def test_has_coverage_when_any_venue_is_within_10_km(engine, client, columns, expected_has_coverage):
    insert_venues(engine, [columns])

    assert search_venues(client, radiusKm=1).json()["hasCoverage"] is expected_has_coverage


def test_empty_database_returns_an_empty_response(client):
    assert search_venues(client).json() == {
        "venues": [],
        "isTruncated": False,
        "hasCoverage": False,
        "attributions": [],
    }


def test_lists_each_attribution_once(engine, client):
    insert_dataset(engine, "london", [OSM_ATTRIBUTION])
    insert_dataset(engine, "boston", [OSM_ATTRIBUTION, {"text": "Own survey", "url": None}])

    attributions = search_venues(client).json()["attributions"]

    assert sorted(attributions, key=str) == [{"text": "Own survey", "url": None}, OSM_ATTRIBUTION]


def test_attributions_end_with_the_ip_database(engine, database_url, tmp_path):
    insert_dataset(engine, "london", [OSM_ATTRIBUTION])

    with create_client(database_url, MmdbIpLocator(write_ip_database(tmp_path / "city.mmdb"))) as client:
        attributions = search_venues(client).json()["attributions"]

    assert attributions == [OSM_ATTRIBUTION, {"text": "IP Geolocation by DB-IP", "url": "https://db-ip.com"}]


def test_large_response_is_gzipped(engine, client):
    insert_venues(engine, [{}] * 10)

    assert search_venues(client).headers["Content-Encoding"] == "gzip"


def test_response_forbids_caching(client):
    assert search_venues(client).headers["Cache-Control"] == "no-store"


def test_response_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers
