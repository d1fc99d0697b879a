import pytest

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.records import SkippedRecord, SkipReason
from tests.importer.support import build_place, read_file, write_parquet


@pytest.fixture
def read_places(tmp_path):
    return lambda *places: read_file(write_parquet(tmp_path / "places.parquet", *places))


def test_place_is_read(read_places):
    place = build_place(
        phones=["+442079460001", "+442079460002"],
        websites=["https://baan.example"],
        addresses=[{"freeform": "4 Mill St", "country": "GB"}],
    )

    [record] = read_places(place)

    assert (record.source_id, record.name, record.lat, record.lon) == ("place-1", "Baan", 51.5, -0.12)
    assert (record.street, record.phone, record.website) == ("4 Mill St", "+442079460001", "https://baan.example")


@pytest.mark.parametrize(
    ("codes", "expected_cuisines"),
    [
        (["mediterranean_restaurant", "italian_restaurant", "pizza_restaurant"], ["pizza"]),
        (["mediterranean_restaurant"], ["mediterranean"]),
        (["asian_restaurant", "chinese_restaurant", "fujian_restaurant"], ["fujian"]),
        (["asian_restaurant", "chinese_restaurant", "jiangsu_restaurant"], ["jiangsu", "chinese"]),
        (["african_restaurant", "ethiopian_restaurant"], ["ethiopian", "african"]),
        (["latin_american_restaurant", "caribbean_restaurant", "jamaican_restaurant"], ["jamaican", "caribbean"]),
        (["middle_eastern_restaurant", "georgian_restaurant"], ["georgian"]),
    ],
)
def test_cuisines_run_from_the_primary_code_to_the_first_built_in_one(read_places, codes, expected_cuisines):
    assert read_places(build_place("restaurant", *codes))[0].cuisines == expected_cuisines


def test_pub_takes_its_cuisine_from_its_alternate_codes(read_places):
    taxonomy = {"hierarchy": ["food_and_drink", "bar", "pub"], "alternates": ["beer_garden", "thai_restaurant"]}

    [record] = read_places(build_place(taxonomy=taxonomy))

    assert (record.requires_dinner_cuisine, record.cuisines) == (True, ["thai"])


def test_fast_food_requires_no_cuisine(read_places):
    assert not read_places(build_place("casual_eatery", "fast_food_restaurant"))[0].requires_dinner_cuisine


@pytest.mark.parametrize(
    ("columns", "expected_reason"),
    [
        ({"operating_status": "permanently_closed"}, SkipReason.CLOSED),
        ({"operating_status": "temporarily_closed"}, SkipReason.CLOSED),
        ({"confidence": 0.1}, SkipReason.LOW_CONFIDENCE),
    ],
)
def test_closed_or_doubtful_place_is_skipped(read_places, columns, expected_reason):
    assert read_places(build_place(**columns)) == [SkippedRecord(expected_reason)]


def test_place_with_unknown_status_and_confidence_is_kept(read_places):
    assert read_places(build_place(operating_status=None, confidence=None))[0].name == "Baan"


def test_other_places_are_counted(read_places):
    results = read_places(build_place(taxonomy={"hierarchy": ["shopping"]}), build_place(taxonomy=None))

    assert results == [SkippedRecord(SkipReason.NOT_A_RESTAURANT, record_count=2)]


def test_foursquare_record_carries_its_notice(read_places):
    [record] = read_places(build_place(sources=[{"dataset": "Foursquare", "license": "Apache-2.0"}]))

    assert [attribution.text for attribution in record.attributions] == [
        "Overture Maps Foundation",
        "© 2024 Foursquare Labs, Inc. (Apache 2.0)",
    ]


def test_other_parquet_file_is_refused(read_places):
    with pytest.raises(DatasetError, match="lacks the columns geometry, names, taxonomy"):
        read_places({"id": "1"})
