"""The canonical spelling of a category key, shared by the importer and the search."""

import re
import unicodedata

# Only the Combining Diacritical Marks block is removed: the marks of Thai, Devanagari and kana
# distinguish words. U+FE0E and U+FE0F are the variation selectors that follow an emoji.
_IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\ufe0e\ufe0f'`\u2018\u2019\u02bc]")
_SEPARATOR_CANDIDATES = re.compile(r"[\W_]")


def normalize_category_key(text: str) -> str:
    """Return the lower-case, unaccented words of `text`, joined by underscores.

    "Fish & Chips" becomes "fish_and_chips" and "Crêpe" becomes "crepe". Letters of every script
    are kept. The result is empty when `text` contains no letter or digit.
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = _IGNORED_CHARACTERS.sub("", decomposed).replace("&", " and ")
    words = _SEPARATOR_CANDIDATES.sub(_replace_separator, unaccented).split()
    return unicodedata.normalize("NFC", "_".join(words))


def _replace_separator(match: re.Match[str]) -> str:
    # \W also matches combining marks, which are part of a word.
    is_mark = unicodedata.category(match[0]).startswith("M")
    return match[0] if is_mark else " "
