"""Derives `venue` and `venue_category` from `source_venue`, taking the best value of each field."""

from typing import Any

from sqlalchemy import ColumnElement, Connection, Select, Text, case, delete, func, insert, literal, select, union
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from forkflip_server.importer.normalization.vocabulary import BUILT_IN_KEYS
from forkflip_server.importer.records import Source
from forkflip_server.importer.tables import (
    analyze_table,
    changed_venue,
    cluster_venue,
    fill_table,
    removed_record,
    source_venue,
)
from forkflip_server.tables import venue, venue_category

# A file of ratings does not rename or move a mapped venue, but an operator's details are the newest.
_IDENTITY_PRECEDENCE = (Source.OPENSTREETMAP, Source.OVERTURE, Source.CSV)
_DETAIL_PRECEDENCE = (Source.CSV, Source.OVERTURE, Source.OPENSTREETMAP)
# After a smaller change, autovacuum updates the statistics soon enough, and ANALYZE would dominate.
_MIN_CHANGE_COUNT_TO_ANALYZE = 10_000


def rebuild_changed_venues(connection: Connection) -> None:
    """Derive again each venue that has gained or lost a record. One with no record left is deleted."""
    venue_ids = union(select(removed_record.c.venue_id), select(cluster_venue.c.venue_id))
    change_count = fill_table(connection, changed_venue, venue_ids)

    is_changed = venue.c.id.in_(select(changed_venue.c.venue_id))
    # The foreign key deletes the rows of venue_category too.
    connection.execute(delete(venue).where(is_changed))
    venues = _select_merged_venues()
    connection.execute(insert(venue).from_select(venues.selected_columns.keys(), venues))
    categories = select(func.unnest(venue.c.category_keys), venue.c.lat, venue.c.lon, venue.c.id).where(is_changed)
    connection.execute(insert(venue_category).from_select(["category_key", "lat", "lon", "venue_id"], categories))

    if change_count >= _MIN_CHANGE_COUNT_TO_ANALYZE:
        analyze_table(connection, source_venue, "dataset_id", "venue_id", "name_key", "lat", "lon")
        analyze_table(connection, venue, "id", "lat", "lon")
        analyze_table(connection, venue_category, *venue_category.c.keys())


def _select_merged_venues() -> Select[*tuple[Any, ...]]:
    record = source_venue.c
    identity_rank, detail_rank = _rank_source(_IDENTITY_PRECEDENCE), _rank_source(_DETAIL_PRECEDENCE)
    # A rating and its review count come from one record: the one with the most reviews.
    rating_order = (record.rating.is_(None), record.review_count.desc().nulls_last())
    has_house_number = record.address.regexp_match(r"\d")
    has_periods = func.jsonb_typeof(record.hours["periods"]) == "array"
    return (
        select(
            record.venue_id.label("id"),
            _pick_value(record.name, identity_rank),
            _pick_value(record.lat, identity_rank),
            _pick_value(record.lon, identity_rank),
            _pick_value(record.address, has_house_number.desc().nulls_last(), identity_rank),
            _pick_value(record.rating, *rating_order),
            _pick_value(record.review_count, *rating_order),
            _select_category_keys().label("category_keys"),
            _pick_value(record.phone, record.phone.is_(None), detail_rank),
            _pick_value(record.website, record.website.is_(None), detail_rank),
            _pick_value(record.hours, has_periods.desc().nulls_last(), detail_rank),
        )
        .where(record.venue_id.in_(select(changed_venue.c.venue_id)))
        .group_by(record.venue_id)
        .order_by(record.venue_id)
    )


def _rank_source(precedence: tuple[Source, ...]) -> ColumnElement[int]:
    return case({source.value: rank for rank, source in enumerate(precedence)}, value=source_venue.c.source)


def _pick_value(column: ColumnElement[Any], *order: ColumnElement[Any]) -> ColumnElement[Any]:
    """Aggregate to the value of the first record in `order`. The newest dataset wins a tie."""
    tie_breakers = (source_venue.c.dataset_id.desc(), source_venue.c.record_index)
    values: ColumnElement[Any] = func.array_agg(aggregate_order_by(column, *order, *tie_breakers))
    return values[1].label(column.name)


def _select_category_keys() -> ColumnElement[Any]:
    """Return the sorted keys of the venue's records. Inferred keys count only if no tag is a built-in cuisine."""
    sibling = source_venue.alias("sibling")
    has_built_in_tag = func.bool_or(
        source_venue.c.tagged_category_keys.overlap(literal(list(BUILT_IN_KEYS), ARRAY(Text)))
    )
    record_keys = case(
        (has_built_in_tag, sibling.c.tagged_category_keys),
        else_=sibling.c.tagged_category_keys + sibling.c.inferred_category_keys,
    )
    key = func.unnest(record_keys).label("key")
    keys = select(key).distinct().where(sibling.c.venue_id == source_venue.c.venue_id).order_by(key)
    return func.array(keys.correlate(source_venue).scalar_subquery())
