"""Loads the model-labelled word lists of vocabulary.toml."""

import tomllib
from importlib.resources import files

from forkflip_server.category_key import normalize_category_key

_VOCABULARY = tomllib.loads(files(__package__).joinpath("vocabulary.toml").read_text(encoding="utf-8"))


def _index_built_in_keys(list_name: str) -> dict[str, list[str]]:
    """Map each term in the cuisines' `list_name` lists to the keys of the cuisines that list it."""
    keys_by_term: dict[str, list[str]] = {}
    for category_key, cuisine in _VOCABULARY["cuisines"].items():
        for term in cuisine.get(list_name, []):
            keys_by_term.setdefault(normalize_category_key(term), []).append(category_key)
    return keys_by_term


BUILT_IN_KEYS: tuple[str, ...] = tuple(_VOCABULARY["cuisines"])
BUILT_IN_KEYS_BY_ALIAS = _index_built_in_keys("aliases")
BUILT_IN_KEYS_BY_NAME_KEYWORD = _index_built_in_keys("name_keywords")
BUILT_IN_KEYS_BY_CHAIN_NAME = _index_built_in_keys("chain_names")
NON_DINNER_KEYS = frozenset(map(normalize_category_key, _VOCABULARY["non_dinner_values"]))
GENERIC_KEYS = frozenset(map(normalize_category_key, _VOCABULARY["generic_values"]))
GENERIC_NAME_WORDS = frozenset(map(normalize_category_key, _VOCABULARY["generic_name_words"]))
