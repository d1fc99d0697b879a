"""Fictional venues around the preview's and the simulators' default positions."""

import csv
import re
from collections.abc import Iterator
from math import cos, degrees, radians, sin, tau
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory
from typing import NamedTuple

from sqlalchemy import Engine

from dev.sample_names import NAME_PARTS, STREET_SUBJECTS, STREET_TYPES
from forkflip_server.category_key import normalize_category_key
from forkflip_server.importer.service import import_file
from forkflip_server.search.area import EARTH_RADIUS_KM

SAMPLE_ATTRIBUTION = "Fictional sample restaurants"

OPENING_HOURS = [
    "Mo-Su 12:00-22:30",
    "Mo-Su 11:00-23:00",
    "Mo-Th 12:00-22:00; Fr-Sa 12:00-23:30; Su 12:00-21:00",
    "Mo-Sa 12:00-15:00,17:30-22:30",
    "Tu-Su 17:00-23:00",
    "Mo-Su 18:00-02:00",
    "24/7",
]

CsvRow = dict[str, str | float | None]


class SampleCity(NamedTuple):
    lat: float
    lon: float
    # With two more digits, a number in the range that the country reserves for fiction.
    phone_prefix: str


PREVIEW_CITY = SampleCity(51.5072, -0.1276, "+44 20 7946 00")
IOS_SIMULATOR_CITY = SampleCity(37.7858, -122.4064, "+1 415 555 01")
ANDROID_EMULATOR_CITY = SampleCity(37.4220, -122.0840, "+1 650 555 01")
SAMPLE_CITIES = [PREVIEW_CITY, IOS_SIMULATOR_CITY, ANDROID_EMULATOR_CITY]


def import_sample_venues(engine: Engine) -> None:
    """Replace the `sample` dataset, through the importer's CSV reader."""
    rows = [row for city in SAMPLE_CITIES for key in NAME_PARTS for row in generate_rows(city, key)]
    with TemporaryDirectory() as directory:
        csv_path = Path(directory) / "sample.csv"
        with csv_path.open("w", encoding="utf-8", newline="") as csv_file:
            writer = csv.DictWriter(csv_file, fieldnames=list(rows[0]))
            writer.writeheader()
            writer.writerows(rows)
        import_file(engine, csv_path, dataset_name="sample", replace=True, attribution=SAMPLE_ATTRIBUTION)


def generate_rows(city: SampleCity, category_key: str) -> Iterator[CsvRow]:
    """Yield 12 to 24 venues within 3 km of `city` and 6 beyond, the same ones on each call."""
    random = Random(f"{city.lat} {category_key}")
    subjects, templates = NAME_PARTS[category_key]
    subjects = random.sample(subjects, len(subjects))
    distances_km = sorted(random.uniform(0.15, 2.9) for _ in range(random.randint(12, 24)))
    distances_km += [random.uniform(3.2, 9.5) for _ in range(6)]

    for index, distance_km in enumerate(distances_km):
        # Every subject is used once before any repeats, and each repeat takes another template.
        repeat_count, subject_index = divmod(index, len(subjects))
        name = templates[(subject_index + repeat_count) % len(templates)].format(subjects[subject_index])
        lat, lon = offset_position(city.lat, city.lon, distance_km, bearing=random.uniform(0, tau))
        yield {"name": name, "lat": lat, "lon": lon, "cuisine": category_key, **_generate_details(random, city, name)}


def offset_position(lat: float, lon: float, distance_km: float, bearing: float) -> tuple[float, float]:
    """Return the position `distance_km` away in the direction `bearing` (radians), on a flat approximation."""
    angle = degrees(distance_km / EARTH_RADIUS_KM)
    return round(lat + angle * cos(bearing), 6), round(lon + angle * sin(bearing) / cos(radians(lat)), 6)


def _generate_details(random: Random, city: SampleCity, name: str) -> CsvRow:
    is_rated = random.random() < 0.8
    address = f"{random.randint(1, 120)} {random.choice(STREET_SUBJECTS)} {random.choice(STREET_TYPES)}"
    host_name = re.sub("[^a-z]", "", normalize_category_key(name))
    return {
        "address": address if random.random() < 0.85 else None,
        "rating": round(random.triangular(3.3, 5, 4.5), 1) if is_rated else None,
        "review_count": round(random.lognormvariate(5, 1)) + 3 if is_rated else None,
        "phone": f"{city.phone_prefix}{random.randrange(100):02}" if random.random() < 0.7 else None,
        "website": f"https://{host_name}.example" if random.random() < 0.7 else None,
        "opening_hours": random.choice(OPENING_HOURS) if random.random() < 0.75 else None,
    }
