"""Derives category keys from a record's cuisine values and from its name."""

import re
from collections.abc import Collection, Iterable
from functools import lru_cache

from forkflip_server.category_key import normalize_category_key
from forkflip_server.importer.normalization.vocabulary import (
    BUILT_IN_KEYS,
    BUILT_IN_KEYS_BY_ALIAS,
    BUILT_IN_KEYS_BY_CHAIN_NAME,
    BUILT_IN_KEYS_BY_NAME_KEYWORD,
    GENERIC_KEYS,
    NON_DINNER_KEYS,
)

MAX_CATEGORY_KEY_LENGTH = 60

_VALUE_SEPARATOR = re.compile("[;,/|+\n\N{ARABIC COMMA}\N{IDEOGRAPHIC COMMA}\N{FULLWIDTH COMMA}]")
# Thai, kana, Han and Hangul names do not separate their words.
_UNSPACED_SCRIPT = re.compile("[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]")


def _compile_keyword_pattern(keywords: Iterable[str]) -> re.Pattern[str]:
    longest_first = sorted(keywords, key=len, reverse=True)
    whole_words = "|".join(keyword for keyword in longest_first if not _UNSPACED_SCRIPT.match(keyword))
    substrings = "|".join(keyword for keyword in longest_first if _UNSPACED_SCRIPT.match(keyword))
    # "10 Greek Street" is named after its address, but "Thai Street Food" is not.
    street_name = "_(?:street|road|avenue|lane)$"
    return re.compile(
        f"(?<![^_])(?:{whole_words})(?![^_]|{street_name})|(?={_UNSPACED_SCRIPT.pattern})(?:{substrings})"
    )


_NAME_KEYWORD = _compile_keyword_pattern(BUILT_IN_KEYS_BY_NAME_KEYWORD)


@lru_cache(maxsize=10_000)
def parse_cuisine_values(text: str) -> frozenset[str]:
    """Return each value in `text` as a category key."""
    keys = {normalize_category_key(value) for value in _VALUE_SEPARATOR.split(text)} - GENERIC_KEYS
    return frozenset(key for key in keys if 0 < len(key) <= MAX_CATEGORY_KEY_LENGTH)


def add_aliased_keys(keys: Collection[str]) -> frozenset[str]:
    """Return `keys` and the built-in keys that they are aliases of."""
    return frozenset(keys).union(*(BUILT_IN_KEYS_BY_ALIAS.get(key, []) for key in keys))


def has_built_in_cuisine(category_keys: Iterable[str]) -> bool:
    return any(key in BUILT_IN_KEYS for key in category_keys)


def has_dinner_cuisine(cuisine_values: frozenset[str]) -> bool:
    return not cuisine_values <= NON_DINNER_KEYS


def infer_keys_from_name(name: str) -> frozenset[str]:
    """Return the built-in keys that `name` implies, as a chain's name or through its keywords."""
    keys = BUILT_IN_KEYS_BY_CHAIN_NAME.get(normalize_category_key(name)) or match_name_keywords(name)
    return add_aliased_keys(keys)


def match_name_keywords(name: str) -> set[str]:
    keywords = _NAME_KEYWORD.findall(normalize_category_key(name))
    return {key for keyword in keywords for key in BUILT_IN_KEYS_BY_NAME_KEYWORD[keyword]}
