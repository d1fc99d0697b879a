import pytest

from forkflip_server.importer.readers.osm_tags import convert_element
from forkflip_server.importer.records import SkipReason
from tests.importer.support import LAT, LON, RESTAURANT_TAGS


def convert_tags(tags):
    return convert_element((RESTAURANT_TAGS | tags).get, [(LON, LAT)], element_id="node/1", label="node/1")


@pytest.mark.parametrize(
    ("amenity", "expected_requirement"), [("restaurant", False), ("fast_food", False), ("cafe", True), ("pub", True)]
)
def test_only_cafes_and_pubs_require_a_dinner_cuisine(amenity, expected_requirement):
    assert convert_tags({"amenity": amenity}).requires_dinner_cuisine is expected_requirement


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"amenity": "bank"}, SkipReason.NOT_A_RESTAURANT),
        ({"disused": "yes"}, SkipReason.CLOSED),
        ({"disused:amenity": "restaurant"}, SkipReason.CLOSED),
        ({"end_date": "2019-03"}, SkipReason.CLOSED),
        ({"access": "private"}, SkipReason.PRIVATE),
    ],
)
def test_element_is_skipped_for_its_tags(tags, expected_reason):
    assert convert_tags(tags).reason == expected_reason


@pytest.mark.parametrize("tags", [{"disused:amenity": "pub"}, {"disused": "no"}, {"end_date": "2999"}])
def test_open_venue_with_lifecycle_tags_is_kept(tags):
    assert convert_tags(tags).name == "Baan"


@pytest.mark.parametrize(("value", "expected_diets"), [("yes", ["vegan"]), ("only", ["vegan"]), ("no", [])])
def test_diet_counts_only_when_offered(value, expected_diets):
    assert convert_tags({"diet:vegan": value}).diets == expected_diets


def test_contact_tags_are_read():
    record = convert_tags({"contact:phone": "020 7946 0001", "contact:website": "baan.example"})

    assert (record.phone, record.website) == ("020 7946 0001", "baan.example")


def test_first_of_several_names_is_used():
    assert convert_tags({"name": "Baan;Baan Thai Soho"}).name == "Baan"


def test_house_number_without_a_street_is_dropped():
    assert convert_tags({"addr:housenumber": "4"}).house_number == ""
