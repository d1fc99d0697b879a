"""Decides which venue each staged record describes.

Records with the same name key within MAX_DUPLICATE_DISTANCE_METERS form a cluster. A cluster takes
the id of a venue that is already stored, if there is one, and a new id otherwise. Other datasets'
records keep their venues, so the work depends on the size of the file, not of the database.
"""

from typing import Any

from sqlalchemy import ColumnElement, Connection, FromClause, Select, and_, exists, func, insert, literal, select, true

from forkflip_server.importer.normalization.record import NormalizedRecord
from forkflip_server.importer.tables import (
    cluster_member,
    cluster_venue,
    fill_table,
    removed_record,
    source_venue,
    staged_record,
)
from forkflip_server.tables import venue

MAX_DUPLICATE_DISTANCE_METERS = 75

_METERS_PER_DEGREE_OF_LATITUDE = 111_195
_MAX_DISTANCE_DEGREES = MAX_DUPLICATE_DISTANCE_METERS / _METERS_PER_DEGREE_OF_LATITUDE

_clustered_record = staged_record.join(cluster_member, cluster_member.c.record_index == staged_record.c.record_index)
_is_unassigned = ~exists().where(cluster_venue.c.cluster_index == cluster_member.c.cluster_index)


def store_staged_records(connection: Connection, dataset_id: int) -> int:
    """Copy the staged records to `source_venue`, and return how many add no venue of their own."""
    record_count = fill_table(connection, cluster_member, _select_cluster_members())
    # The first row that offers a cluster a free venue wins, so the order of the steps is their precedence.
    for candidates in (
        _select_venues_of_unchanged_records(),
        _select_nearest_venues(source_venue),
        _exclude_shared_venues(_select_nearest_venues(removed_record)),
        _exclude_shared_venues(_select_venues_by_source_id()),
        _select_new_venue_ids(),
    ):
        fill_table(connection, cluster_venue, candidates)

    is_shared = exists().where(source_venue.c.venue_id == cluster_venue.c.venue_id)
    own_venue_count = connection.execute(select(func.count()).select_from(cluster_venue).where(~is_shared)).scalar_one()
    _insert_source_records(connection, dataset_id)
    return record_count - own_venue_count


def _select_cluster_members() -> Select[Any, Any]:
    """Label each record with the index of its first duplicate, which may be itself."""
    other = staged_record.alias("other")
    first_duplicate_index = select(func.min(other.c.record_index)).where(_is_duplicate(other)).scalar_subquery()
    return select(staged_record.c.record_index, first_duplicate_index)


def _select_venues_of_unchanged_records() -> Select[Any, Any]:
    is_unchanged = and_(*(removed_record.c[name] == staged_record.c[name] for name in ("name_key", "lat", "lon")))
    return _select_candidates(removed_record, is_unchanged).order_by(removed_record.c.venue_id)


def _select_venues_by_source_id() -> Select[Any, Any]:
    """Match a record that was renamed or moved in its source."""
    has_same_id = removed_record.c.source_id == staged_record.c.source_id
    return _select_candidates(removed_record, has_same_id).order_by(removed_record.c.venue_id)


def _select_nearest_venues(stored_records: FromClause) -> Select[Any, Any]:
    stored = stored_records.alias("stored")
    squared_distance = _compute_squared_distance(stored).label("squared_distance")
    duplicates = select(stored.c.venue_id, squared_distance).where(_is_duplicate(stored))
    nearest = duplicates.order_by(squared_distance, stored.c.venue_id).limit(1).lateral("nearest")
    return _select_candidates(nearest, true()).order_by(nearest.c.squared_distance, cluster_member.c.cluster_index)


def _select_candidates(stored_records: FromClause, condition: ColumnElement[bool]) -> Select[Any, Any]:
    joined_records = _clustered_record.join(stored_records, condition)
    columns = (cluster_member.c.cluster_index, stored_records.c.venue_id)
    return select(*columns).select_from(joined_records).where(_is_unassigned)


def _exclude_shared_venues(candidates: Select[Any, Any]) -> Select[Any, Any]:
    """A record that no longer matches another dataset's record leaves the venue to that one."""
    return candidates.where(~exists().where(source_venue.c.venue_id == candidates.selected_columns.venue_id))


def _select_new_venue_ids() -> Select[Any, Any]:
    # Ids in order of position put the rows of one search on few pages.
    clusters = (
        select(cluster_member.c.cluster_index)
        .select_from(_clustered_record)
        .where(_is_unassigned)
        .group_by(cluster_member.c.cluster_index)
        .order_by(func.min(staged_record.c.lat), func.min(staged_record.c.lon))
        .subquery()
    )
    id_sequence = select(func.to_regclass(func.pg_get_serial_sequence(venue.name, "id"))).scalar_subquery()
    return select(clusters.c.cluster_index, func.nextval(id_sequence))


def _insert_source_records(connection: Connection, dataset_id: int) -> None:
    column_names = ["record_index", *NormalizedRecord._fields]
    records = (
        select(literal(dataset_id), cluster_venue.c.venue_id, *staged_record.c[*column_names])
        .select_from(_clustered_record)
        .join(cluster_venue, cluster_venue.c.cluster_index == cluster_member.c.cluster_index)
    )
    connection.execute(insert(source_venue).from_select(["dataset_id", "venue_id", *column_names], records))


def _is_duplicate(other: FromClause) -> ColumnElement[bool]:
    """Compare `other` with `staged_record`. The two ranges let the name and position index do the work."""
    lat, lon = staged_record.c.lat, staged_record.c.lon
    max_lon_difference = _MAX_DISTANCE_DEGREES / func.cos(func.radians(lat))
    return and_(
        other.c.name_key == staged_record.c.name_key,
        other.c.lat.between(lat - _MAX_DISTANCE_DEGREES, lat + _MAX_DISTANCE_DEGREES),
        other.c.lon.between(lon - max_lon_difference, lon + max_lon_difference),
        _compute_squared_distance(other) <= _MAX_DISTANCE_DEGREES**2,
    )


def _compute_squared_distance(other: FromClause) -> ColumnElement[float]:
    """In degrees of latitude, on a plane: at 75 m the Earth's curvature does not matter."""
    north = other.c.lat - staged_record.c.lat
    east = (other.c.lon - staged_record.c.lon) * func.cos(func.radians(staged_record.c.lat))
    return north * north + east * east
