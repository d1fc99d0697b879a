"""Cleans text for display, and reduces a name to the key that identifies duplicates."""

import re
import unicodedata

from forkflip_server.category_key import normalize_category_key
from forkflip_server.importer.normalization.vocabulary import GENERIC_NAME_WORDS

# Control characters, lone surrogates, zero-width spaces and bidirectional overrides.
_UNPRINTABLE = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u200b\u202a-\u202e\ufeff]")
_PARENTHESIZED_SUFFIX = re.compile(r"(?<=\S) \([^()]*\)$")
_CLOSED_NAME = re.compile(
    r"^(vacant|closed)( unit)?$|(^|[(\[]|- )((permanently|temporarily|now) )?closed( down)?([)\]]|$)", re.IGNORECASE
)


def clean_text(text: str) -> str:
    """Return `text` on one line, without unprintable characters or repeated spaces."""
    return unicodedata.normalize("NFC", " ".join(_UNPRINTABLE.sub(" ", text).split()))


def is_closed_name(name: str) -> bool:
    """Return whether `name` reports a closure, as "Vacant" and "Luigi's (closed)" do."""
    return _CLOSED_NAME.search(name) is not None


def build_name_key(name: str) -> str:
    """Return a key that is equal for spellings of one name: "The Café Río, LLC" and "cafe rio"."""
    words = normalize_category_key(_PARENTHESIZED_SUFFIX.sub("", name)).split("_")
    distinctive_words = [word for word in words if word not in GENERIC_NAME_WORDS]
    return "".join(distinctive_words or words) or name
