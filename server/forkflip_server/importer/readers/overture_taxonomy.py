"""Translates Overture's category codes into cuisine values."""

from collections.abc import Sequence

from forkflip_server.importer.normalization.vocabulary import BUILT_IN_KEYS_BY_ALIAS

FOOD_CODE = "food_and_drink"

# With `restaurant`, the codes for what OpenStreetMap tags as a restaurant or as fast food.
_RESTAURANT_CODES = frozenset(
    {
        *("restaurant", "bistro", "diner", "fast_food_restaurant", "fondue_restaurant"),
        *("friterie", "gastropub", "sandwich_shop", "tapas_bar"),
    }
)
# Groups that name no cuisine, or that hold unrelated ones: Jamaican is under Latin American, and
# Georgian under Middle Eastern. A place gets a group's cuisine only if that is its primary code.
_GROUP_CODES = frozenset(
    {
        *(FOOD_CODE, "restaurant", "casual_eatery", "meat_restaurant", "special_diet_restaurant"),
        *("latin_american_restaurant", "mediterranean_restaurant", "middle_eastern_restaurant"),
    }
)


def is_restaurant(hierarchy: Sequence[str]) -> bool:
    return not _RESTAURANT_CODES.isdisjoint(hierarchy)


def get_cuisines(hierarchy: Sequence[str], alternates: Sequence[str]) -> list[str]:
    """Return the cuisine values for a place's `hierarchy`, which ends with its primary code."""
    codes = _get_specific_codes(hierarchy) if is_restaurant(hierarchy) else []
    codes += [code for code in alternates if code.endswith("_restaurant")]
    return [_remove_suffix(code) for code in codes]


def _get_specific_codes(hierarchy: Sequence[str]) -> list[str]:
    """Return the primary code and its ancestors, up to the first that is a built-in cuisine.

    Pizza is under Italian, but a pizza chain is not what a search for Italian expects.
    """
    codes = [hierarchy[-1]]
    for parent_code in reversed(hierarchy[:-1]):
        if parent_code in _GROUP_CODES or _remove_suffix(codes[-1]) in BUILT_IN_KEYS_BY_ALIAS:
            break
        codes.append(parent_code)
    return codes


def _remove_suffix(code: str) -> str:
    return code.removesuffix("_restaurant").removesuffix("_shop").removesuffix("_bar")
