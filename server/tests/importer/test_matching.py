import pytest

from tests.importer.support import LON, build_node, build_place, get_names, get_venues, move_north


def get_ids(engine):
    return [venue.id for venue in get_venues(engine)]


@pytest.mark.parametrize(("meters", "expected_count"), [(0, 1), (74, 1), (76, 2), (300, 2)])
def test_same_name_in_one_file_is_one_venue_within_75_meters(engine, import_osm, meters, expected_count):
    import_osm(build_node(1), build_node(2, lat=move_north(meters)))

    assert len(get_venues(engine)) == expected_count


@pytest.mark.parametrize(("lon_offset", "expected_count"), [(0.00105, 1), (0.00112, 2)])
def test_distance_east_accounts_for_the_latitude(engine, import_osm, lon_offset, expected_count):
    # At this latitude the offsets are 73 m and 78 m.
    import_osm(build_node(1), build_node(2, lon=LON + lon_offset))

    assert len(get_venues(engine)) == expected_count


@pytest.mark.parametrize(("meters", "expected_count"), [(74, 1), (76, 2)])
def test_same_name_in_two_datasets_is_one_venue_within_75_meters(
    engine, import_osm, import_csv, meters, expected_count
):
    import_osm(build_node())
    import_csv({"name": "The BAAN Restaurant", "lat": move_north(meters)})

    assert len(get_venues(engine)) == expected_count


def test_different_names_at_one_position_stay_apart(engine, import_csv):
    import_csv({"name": "Baan"}, {"name": "Siam"})

    assert get_names(engine) == ["Baan", "Siam"]


def test_row_of_branches_does_not_collapse_into_one_venue(engine, import_csv):
    import_csv(*({"lat": move_north(meters)} for meters in (0, 70, 140, 210, 280)))

    assert get_venues(engine)[-1].lat == move_north(280)


def test_record_between_two_branches_joins_the_nearer(engine, import_osm, import_csv):
    import_osm(build_node(1), build_node(2, lat=move_north(100)))
    import_csv({"lat": move_north(60), "rating": 4})

    assert [venue.rating for venue in get_venues(engine)] == [None, 4]


def test_two_branches_around_a_stored_record_stay_two(engine, import_osm, import_csv):
    import_csv({"lat": move_north(60), "rating": 4})
    import_osm(build_node(1), build_node(2, lat=move_north(100)))

    assert [venue.rating for venue in get_venues(engine)] == [None, 4]


def test_merged_count_includes_duplicates_in_the_file_and_in_other_datasets(import_osm, import_csv):
    import_osm(build_node(name="Baan"))

    summary = import_csv({"name": "Baan"}, {"name": "Siam"}, {"name": "Siam"}, {"name": "Isan"})

    assert (summary.imported_count, summary.merged_count) == (4, 2)


def test_ids_survive_a_reimport_in_another_order(engine, import_csv):
    import_csv({"name": "Baan"}, {"name": "Siam"})
    original_ids = get_ids(engine)

    import_csv({"name": "Zaap"}, {"name": "Siam", "rating": 4}, {"name": "Baan"}, replace=True)

    assert get_ids(engine)[:2] == original_ids


@pytest.mark.parametrize(
    "changed_node",
    [
        pytest.param(build_node(1, name="Baan Soho"), id="renamed"),
        pytest.param(build_node(1, lat=move_north(500)), id="moved"),
        pytest.param(build_node(2, lat=move_north(20)), id="mapped again"),
    ],
)
def test_id_survives_a_change_in_the_source(engine, import_osm, changed_node):
    import_osm(build_node(1))
    original_ids = get_ids(engine)

    import_osm(changed_node, replace=True)

    assert get_ids(engine) == original_ids


def test_id_survives_another_dataset(engine, import_osm, import_overture):
    import_overture(build_place())
    original_ids = get_ids(engine)

    import_osm(build_node())

    assert get_ids(engine) == original_ids


def test_unchanged_record_keeps_its_id_beside_another_venue(engine, import_osm, import_csv):
    import_osm(build_node())
    import_csv({"lat": move_north(100)})
    import_csv({"lat": move_north(40)}, dataset_name="between")
    original_ids = get_ids(engine)

    import_csv({"lat": move_north(100)}, replace=True)

    assert get_ids(engine) == original_ids


def test_corrected_position_merges_on_reimport(engine, import_osm, import_csv):
    import_osm(build_node())
    import_csv({"lat": move_north(90), "rating": 4})

    import_csv({"lat": move_north(60), "rating": 4}, replace=True)

    assert [venue.rating for venue in get_venues(engine)] == [4]


def test_new_restaurant_in_the_same_premises_does_not_inherit_a_rating(engine, import_osm, import_csv):
    import_osm(build_node(name="Baan"))
    import_csv({"name": "Baan", "rating": 4})

    import_osm(build_node(name="Luigi"), replace=True)

    assert [(venue.name, venue.rating) for venue in get_venues(engine)] == [("Baan", 4), ("Luigi", None)]
