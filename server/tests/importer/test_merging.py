from itertools import permutations

import pytest

from tests.importer.support import LAT, build_node, build_place, get_venues, move_north
from tests.support import create_client, get_venue_names, search_venues


@pytest.mark.parametrize("import_order", list(permutations(["osm", "overture", "csv"])), ids="-".join)
def test_venue_has_the_best_of_each_source(engine, import_osm, import_overture, import_csv, import_order):
    imports = {
        "osm": lambda: import_osm(build_node(opening_hours="24/7", phone="020 7946 0001")),
        "overture": lambda: import_overture(build_place(names={"primary": "Baan Ltd"}, phones=["+442079460002"])),
        "csv": lambda: import_csv({"name": "BAAN", "lat": move_north(30), "rating": 4.4, "review_count": 212}),
    }

    for source in import_order:
        imports[source]()

    assert [
        (venue.name, venue.lat, venue.hours["text"], venue.phone, venue.rating, venue.review_count)
        for venue in get_venues(engine)
    ] == [("Baan", LAT, "24/7", "+44 20 7946 0002", 4.4, 212)]


def test_open_data_has_no_rating(engine, import_osm, import_overture):
    import_osm(build_node(stars="4", rating="4"))
    import_overture(build_place())

    assert [(venue.rating, venue.review_count) for venue in get_venues(engine)] == [(None, None)]


def test_rating_comes_from_the_record_with_most_reviews(engine, import_csv):
    import_csv({"rating": 5, "review_count": 2}, {"rating": 4.1, "review_count": 90}, {"review_count": 500})

    assert [(venue.rating, venue.review_count) for venue in get_venues(engine)] == [(4.1, 90)]


def test_hours_with_periods_win_over_text(engine, import_osm, import_csv):
    import_osm(build_node(opening_hours="24/7"))
    import_csv({"opening_hours": "until late"})

    assert get_venues(engine)[0].hours["text"] == "24/7"


def test_address_with_a_house_number_wins(engine, import_osm, import_csv):
    import_osm(build_node(**{"addr:street": "Mill St"}))
    import_csv({"address": "4 Mill St"})

    assert get_venues(engine)[0].address == "4 Mill St"


def test_tagged_categories_are_united(engine, import_osm, import_csv):
    import_osm(build_node(cuisine="thai", **{"diet:vegan": "yes"}))
    import_csv({"cuisine": "thai;laotian"})

    assert get_venues(engine)[0].category_keys == ["laotian", "thai", "vegan"]


def test_tag_in_one_dataset_overrules_the_name_in_another(engine, import_osm, import_csv):
    import_osm(build_node(name="Siam Pasta", cuisine="thai"))
    import_csv({"name": "Siam Pasta"})

    assert get_venues(engine)[0].category_keys == ["thai"]


@pytest.mark.parametrize(
    ("category_key", "expected_names"),
    [("japanese", ["Menya"]), ("ramen", ["Menya"]), ("Ethiopian", ["Addis"]), ("pizza", ["Pizzeria Uno"])],
)
def test_search_finds_imported_venues(database_url, import_osm, category_key, expected_names):
    import_osm(
        build_node(1, name="Menya", cuisine="ramen"),
        build_node(2, name="Addis", cuisine="ethiopian"),
        build_node(3, name="Pizzeria Uno"),
    )

    with create_client(database_url) as client:
        assert get_venue_names(search_venues(client, categoryKey=category_key)) == expected_names


def test_search_does_not_find_a_replaced_category(database_url, import_osm):
    import_osm(build_node(cuisine="thai"))
    import_osm(build_node(cuisine="pizza"), replace=True)

    with create_client(database_url) as client:
        assert get_venue_names(search_venues(client, categoryKey="thai")) == []


def test_search_returns_the_credit_of_each_dataset(database_url, import_osm, import_csv):
    import_osm(build_node(cuisine="thai"))
    import_csv({}, attribution="Ratings © Example Guide")

    with create_client(database_url) as client:
        attributions = search_venues(client).json()["attributions"]

    assert {item["text"]: item["url"] for item in attributions} == {
        "© OpenStreetMap contributors": "https://www.openstreetmap.org/copyright",
        "Ratings © Example Guide": None,
    }
