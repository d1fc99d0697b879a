"""Streams normalized records into `staged_record`."""

from collections.abc import Iterable
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import Connection

from forkflip_server.importer.normalization.record import NormalizedRecord
from forkflip_server.importer.tables import analyze_table, index_by_name_and_position, staged_record

_COPY_STATEMENT = sql.SQL("COPY {} (record_index, {}) FROM STDIN").format(
    sql.Identifier(staged_record.name), sql.SQL(", ").join(map(sql.Identifier, NormalizedRecord._fields))
)


def stage_records(connection: Connection, records: Iterable[NormalizedRecord]) -> None:
    # SQLAlchemy has no construct for COPY.
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(_COPY_STATEMENT) as copy:
        for record_index, record in enumerate(records):
            copy.write_row((record_index, *record))
    index_by_name_and_position(connection, staged_record)
    analyze_table(connection, staged_record, "record_index", "source_id", "name_key", "lat", "lon")
