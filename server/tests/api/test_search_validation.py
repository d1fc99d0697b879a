import pytest

from tests.support import SEARCH_PARAMETERS, search_venues


def get_error_locations(response):
    return [error["loc"] for error in response.json()["detail"]]


@pytest.mark.parametrize("parameter", ["categoryKey", "lat", "lon", "radiusKm"])
def test_missing_parameter_is_named_in_a_422(client, parameter):
    parameters = {name: value for name, value in SEARCH_PARAMETERS.items() if name != parameter}

    response = client.get("/venues", params=parameters)

    assert (response.status_code, get_error_locations(response)) == (422, [["query", parameter]])


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("categoryKey", ""),
        ("categoryKey", "thai\0"),
        ("categoryKey", "a" * 101),
        ("lat", "NaN"),
        ("lat", "90.001"),
        ("lat", "north"),
        ("lon", "-180.001"),
        ("lon", "inf"),
        ("lon", "1e999"),
        ("radiusKm", "0"),
        ("radiusKm", "10.001"),
        ("radiusKm", "NaN"),
    ],
)
def test_invalid_parameter_is_named_in_a_422(client, parameter, value):
    response = search_venues(client, **{parameter: value})

    assert (response.status_code, get_error_locations(response)) == (422, [["query", parameter]])


@pytest.mark.parametrize(
    ("parameter", "value"), [("categoryKey", "a" * 100), ("lat", -90), ("lon", 180), ("radiusKm", 10)]
)
def test_parameter_at_its_limit_is_accepted(client, parameter, value):
    assert search_venues(client, **{parameter: value}).status_code == 200
