"""What every reader yields."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple


class Source(StrEnum):
    """Where a record comes from. It decides which value wins when records are merged."""

    OPENSTREETMAP = "openstreetmap"
    OVERTURE = "overture"
    CSV = "csv"


class Attribution(NamedTuple):
    text: str
    url: str | None = None


@dataclass(slots=True, kw_only=True)
class SourceRecord:
    """One venue as its file describes it. A text field is empty when the file has no value."""

    source: Source
    # Identifies the record in messages: "row 12" or "node/81".
    label: str
    # The source's permanent identifier, if it has one.
    source_id: str | None = None
    attributions: Sequence[Attribution] = ()
    name: str
    english_name: str = ""
    lat: float
    lon: float
    cuisines: Sequence[str] = ()
    diets: Sequence[str] = ()
    # True for a café, pub or bar, which is imported only if it carries a dinner cuisine.
    requires_dinner_cuisine: bool = False
    # The address line; without the house number if the source holds that separately.
    street: str = ""
    house_number: str = ""
    rating: float | None = None
    review_count: int | None = None
    phone: str = ""
    website: str = ""
    opening_hours: str = ""


class SkipReason(StrEnum):
    NOT_A_RESTAURANT = "not a restaurant"
    NO_DINNER_CUISINE = "café, pub or bar without a dinner cuisine"
    NO_NAME = "no name"
    CLOSED = "closed or disused"
    PRIVATE = "not open to the public"
    LOW_CONFIDENCE = "unlikely to exist"
    INVALID = "invalid"


@dataclass(frozen=True, slots=True)
class SkippedRecord:
    """Stands for `record_count` records that are left out for the same reason."""

    reason: SkipReason
    record_count: int = 1
    # For an invalid record, its label and the cause.
    message: str | None = None


ReadResult = SourceRecord | SkippedRecord


def reject_record(label: str, cause: str) -> SkippedRecord:
    return SkippedRecord(SkipReason.INVALID, message=f"{label}: {cause}")
