"""Normalizes a venue's address, phone number and website."""

import re

import phonenumbers
from pydantic import HttpUrl, TypeAdapter, ValidationError

# Elsewhere, the house number follows the street.
_NUMBER_FIRST_COUNTRY_CODES = frozenset(
    {
        *("AE", "AU", "BD", "CA", "DZ", "EG", "FR", "GB", "GH", "HK", "IE", "IN", "JM", "KE", "LK", "LU"),
        *("MA", "MC", "MT", "MY", "NG", "NZ", "PH", "PK", "PR", "SA", "SG", "TH", "TN", "US", "VN", "ZA"),
    }
)
_PHONE_SEPARATOR = re.compile(r"[;,]| / | or ")
_REPEATED_SCHEME = re.compile(r"^(https?://)+(?=https?://)", re.IGNORECASE)
_WEBSITE_SEPARATOR = re.compile(r";\s*(?=https?://|www\.)")
_DOMAIN_NAME = re.compile(r"([a-z0-9_-]+\.)+[a-z][a-z0-9-]+")
_HTTP_URL = TypeAdapter(HttpUrl)


def format_address(street: str, house_number: str, country_code: str | None) -> str | None:
    parts = (house_number, street) if country_code in _NUMBER_FIRST_COUNTRY_CODES else (street, house_number)
    return " ".join(parts).strip() or None


def normalize_phone(text: str, country_code: str | None) -> str | None:
    """Return the first valid number in `text`, in international format and without an extension."""
    for candidate in filter(None, _PHONE_SEPARATOR.split(text)):
        try:
            number = phonenumbers.parse(candidate, country_code)
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            number.extension = None
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    return None


def normalize_website(text: str) -> str | None:
    """Return the first URL in `text` if it is an http or https URL on a domain name."""
    candidate = _REPEATED_SCHEME.sub("", _WEBSITE_SEPARATOR.split(text)[0])
    if not candidate or " " in candidate:
        return None
    try:
        # Every site answers http, if only with a redirect; not every site answers https.
        url = _HTTP_URL.validate_python(candidate if "://" in candidate else f"http://{candidate}")
    except ValidationError:
        return None
    # An "@" before the path marks an e-mail address or a social-media handle.
    has_user_name = "@" in candidate.split("://")[-1].partition("/")[0]
    return str(url) if _DOMAIN_NAME.fullmatch(url.host or "") and not has_user_name else None
