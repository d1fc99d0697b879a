"""The tables that a search reads. The importer writes them."""

from sqlalchemy import (
    BigInteger,
    Column,
    Computed,
    DateTime,
    Double,
    ForeignKey,
    Identity,
    Index,
    Integer,
    MetaData,
    Table,
    Text,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

metadata = MetaData()

dataset = Table(
    "dataset",
    metadata,
    Column("id", Integer, Identity(), primary_key=True),
    Column("name", Text, nullable=False, unique=True),
    # A list of {"text": str, "url": str | None}.
    Column("attributions", JSONB, nullable=False),
    Column("imported_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)

venue = Table(
    "venue",
    metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("name", Text, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    # The API renders NULL as an empty string.
    Column("address", Text),
    Column("rating", Double),
    Column("review_count", Integer),
    Column("category_keys", ARRAY(Text), nullable=False),
    Column("phone", Text),
    Column("website", Text),
    # The API's OpeningHours object, with its camelCase keys.
    Column("hours", JSONB(none_as_null=True)),
    # The API's Venue object. PostgreSQL renders it on each write, so a search only concatenates.
    Column(
        "api_json",
        Text,
        Computed(
            "render_venue_json(id, name, lat, lon, address, rating, review_count, category_keys,"
            " phone, website, hours)",
            persisted=True,
        ),
        nullable=False,
    ),
    Index("venue_position_index", "lat", "lon"),
)

# One row for each of a venue's category keys. The primary key is the search index.
venue_category = Table(
    "venue_category",
    metadata,
    Column("category_key", Text, primary_key=True),
    Column("lat", Double, primary_key=True),
    Column("lon", Double, primary_key=True),
    Column("venue_id", BigInteger, ForeignKey(venue.c.id, ondelete="CASCADE"), primary_key=True),
    Index("venue_category_venue_id_index", "venue_id"),
)
