import pytest

from forkflip_server.importer.records import SkipReason
from tests.importer.support import normalize_fields


@pytest.mark.parametrize(
    ("cuisine", "expected_keys"),
    [
        ("thai", ["thai"]),
        ("ramen", ["japanese", "ramen"]),
        ("italian_pizza", ["italian", "italian_pizza", "pizza"]),
        ("Thai; Pizza, burger", ["burger", "pizza", "thai"]),
        ("Steak & BBQ", ["steak_and_bbq", "steak_house"]),
        ("한식", ["korean", "한식"]),
        ("ethiopian", ["ethiopian"]),
        ("Georgian", ["georgian"]),
        ("restaurant;;yes", []),
        ("x" * 61, []),
    ],
)
def test_cuisine_values_keep_their_own_key_and_gain_aliased_keys(cuisine, expected_keys):
    assert normalize_fields(cuisines=[cuisine]).tagged_category_keys == expected_keys


@pytest.mark.parametrize(
    ("name", "expected_keys"),
    [
        ("Luigi's PIZZERIA", ["pizza"]),
        ("Bánh Mì Bay", ["vietnamese"]),
        ("Thai Street Food", ["thai"]),
        ("Hanko Sushi", ["japanese", "sushi"]),
        ("博多ラーメン屋", ["japanese"]),
        ("McDonald\N{RIGHT SINGLE QUOTATION MARK}s", ["burger"]),
        ("Phoenix Grill", []),
        ("10 Greek Street", []),
        ("Wendy's Tea Room", []),
    ],
)
def test_name_implies_keys_for_an_untagged_venue(name, expected_keys):
    assert normalize_fields(name=name).inferred_category_keys == expected_keys


def test_name_is_ignored_when_a_tag_gives_a_built_in_cuisine():
    assert normalize_fields(name="Siam Pasta", cuisines=["thai"]).inferred_category_keys == []


def test_name_is_used_when_the_tags_give_no_built_in_cuisine():
    assert normalize_fields(name="Siam Garden", cuisines=["asian"]).inferred_category_keys == ["thai"]


def test_english_name_is_used_when_the_local_name_implies_nothing():
    assert normalize_fields(name="Сиам", english_name="Siam Garden").inferred_category_keys == ["thai"]


@pytest.mark.parametrize("cuisine", ["thai", "coffee_shop;pizza", "ethiopian"])
def test_cafe_with_a_dinner_cuisine_is_kept(cuisine):
    assert normalize_fields(requires_dinner_cuisine=True, cuisines=[cuisine]).name == "Baan"


@pytest.mark.parametrize("cuisine", ["", "coffee_shop", "cake;sandwich", "crepe"])
def test_cafe_without_a_dinner_cuisine_is_skipped(cuisine):
    result = normalize_fields(requires_dinner_cuisine=True, cuisines=[cuisine], diets=["vegan"])

    assert result.reason == SkipReason.NO_DINNER_CUISINE
