import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkflip_server.importer.normalization.names import build_name_key
from forkflip_server.importer.records import SkipReason
from tests.importer.support import normalize_fields


@pytest.mark.parametrize(
    "phone",
    ["020 7946 0001", "+44 (0)20 7946-0001", "00442079460001", "+44 20 7946 0001 x2", "none; 020 7946 0001; 999"],
)
def test_phone_becomes_one_international_number(phone):
    assert normalize_fields(phone=phone).phone == "+44 20 7946 0001"


def test_national_phone_number_takes_the_country_of_the_position():
    assert normalize_fields(lat=42.36, lon=-71.06, phone="(617) 555-0101").phone == "+1 617-555-0101"


@pytest.mark.parametrize("phone", ["", "*3067", "11835", "call us", "4.42079E+11"])
def test_unusable_phone_is_null(phone):
    assert normalize_fields(phone=phone).phone is None


@pytest.mark.parametrize(
    ("website", "expected_url"),
    [
        ("https://baan.example/menu?day=1", "https://baan.example/menu?day=1"),
        ("HTTPS://Baan.example", "https://baan.example/"),
        ("www.baan.example", "http://www.baan.example/"),
        ("http://http://baan.example/", "http://baan.example/"),
        ("https://baan.example/;https://other.example/", "https://baan.example/"),
        ("https://social.example/@baan", "https://social.example/@baan"),
    ],
)
def test_website_becomes_one_url(website, expected_url):
    assert normalize_fields(website=website).website == expected_url


@pytest.mark.parametrize(
    "website",
    ["javascript:alert(1)", "ftp://baan.example", "info@baan.example", "@baan.thai", "Baan", "see our page.com"],
)
def test_unusable_website_is_null(website):
    assert normalize_fields(website=website).website is None


@given(st.text() | st.from_regex(r"[a-z]{0,10}:?/{0,2}[a-z]+\.[a-z]+", fullmatch=True))
def test_website_is_always_http_or_https(website):
    url = normalize_fields(website=website).website

    assert url is None or url.startswith(("http://", "https://"))


@pytest.mark.parametrize(("lat", "lon", "expected_address"), [(51.5, -0.12, "4 Katu"), (60.17, 24.94, "Katu 4")])
def test_house_number_is_placed_as_in_the_country(lat, lon, expected_address):
    assert normalize_fields(lat=lat, lon=lon, street="Katu", house_number="4").address == expected_address


def test_name_loses_control_characters_and_extra_spaces():
    assert normalize_fields(name=" Baan\x00\n  Thai\ud800").name == "Baan Thai"


@pytest.mark.parametrize("name", ["CAFE RIO", "The Café Río, LLC", "Cafe-Rio Restaurant", "CafeRio", "Café Río (Soho)"])
def test_spellings_of_a_name_have_one_key(name):
    assert build_name_key(name) == "caferio"


@pytest.mark.parametrize(("name", "other_name"), [("Pizza 1", "Pizza 2"), ("The Restaurant", "The Co"), ("🍕", "🍔")])
def test_different_names_have_different_keys(name, other_name):
    assert build_name_key(name) != build_name_key(other_name)


def test_blank_name_is_skipped():
    assert normalize_fields(name=" \u200b").reason == SkipReason.NO_NAME


@pytest.mark.parametrize("name", ["Vacant", "Baan (closed)", "Baan - Permanently Closed"])
def test_name_that_reports_a_closure_is_skipped(name):
    assert normalize_fields(name=name).reason == SkipReason.CLOSED


@pytest.mark.parametrize("name", ["Closed Door Supper Club", "Never Closed"])
def test_name_that_only_contains_closed_is_kept(name):
    assert normalize_fields(name=name).name == name


@pytest.mark.parametrize("opening_hours", ["Closed", "off", 'closed "for building work"', '"temporarily closed"'])
def test_hours_that_report_a_closure_are_skipped(opening_hours):
    assert normalize_fields(opening_hours=opening_hours).reason == SkipReason.CLOSED


@pytest.mark.parametrize("review_count", [0, None])
def test_zero_rating_without_reviews_is_null(review_count):
    assert normalize_fields(rating=0, review_count=review_count).rating is None


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"lat": 91.0}, "row 2: lat is 91.0; expected -90 to 90"),
        ({"lon": float("nan")}, "row 2: lon is nan; expected -180 to 180"),
        ({"lat": 0, "lon": 0}, "row 2: lat and lon are both 0, which stands for an unknown position"),
        ({"rating": 8.5}, "row 2: rating is 8.5; expected 0 to 5"),
        ({"name": "x" * 256}, "row 2: name has 256 characters; expected at most 255"),
    ],
)
def test_invalid_value_is_reported_with_its_cause(fields, expected_message):
    assert normalize_fields(**fields).message == expected_message
