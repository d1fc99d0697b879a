"""Imports one file as a dataset, in one transaction: the change is either whole or absent."""

from collections.abc import Callable, Iterable, Iterator
from pathlib import Path

from sqlalchemy import Engine

from forkflip_server.importer.datasets import begin_dataset_change, find_dataset_id, remove_records, save_dataset
from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.matching import store_staged_records
from forkflip_server.importer.merging import rebuild_changed_venues
from forkflip_server.importer.normalization.record import NormalizedRecord, normalize_record
from forkflip_server.importer.readers.formats import read_records
from forkflip_server.importer.records import Attribution, ReadResult, SkippedRecord
from forkflip_server.importer.staging import stage_records
from forkflip_server.importer.summary import ImportSummary

_RECORDS_PER_PROGRESS_REPORT = 10_000


def import_file(
    engine: Engine,
    path: Path,
    *,
    dataset_name: str | None = None,
    replace: bool = False,
    attribution: str | None = None,
    report_progress: Callable[[str], None] = lambda status: None,
) -> ImportSummary:
    """Import `path` as `dataset_name`, by default the file's name, or raise DatasetError.

    `attribution` is a credit to add to those that the file's format implies.
    """
    summary = ImportSummary(dataset_name or path.name)
    if attribution:
        summary.attributions.append(Attribution(attribution))
    results = read_records(path)
    report_progress("Waiting for the database")
    with begin_dataset_change(engine) as connection:
        if not replace and find_dataset_id(connection, summary.dataset_name) is not None:
            raise DatasetError(
                f"the dataset {summary.dataset_name!r} exists; pass --replace to replace it,"
                " or --dataset NAME to add another"
            )
        report_progress("Reading the file")
        stage_records(connection, _normalize_records(results, summary, report_progress))
        if summary.imported_count == 0:
            raise DatasetError(f"the file holds no usable venue\n{summary.format_skipped_records()}")

        report_progress(f"Matching {summary.imported_count:,} records with stored venues")
        dataset_id = save_dataset(connection, summary.dataset_name, summary.attributions)
        summary.replaced_count = remove_records(connection, dataset_id)
        summary.merged_count = store_staged_records(connection, dataset_id)
        report_progress("Updating the search tables")
        rebuild_changed_venues(connection)
    return summary


def _normalize_records(
    results: Iterable[ReadResult], summary: ImportSummary, report_progress: Callable[[str], None]
) -> Iterator[NormalizedRecord]:
    """Yield the usable records, and count every record in `summary`."""
    for result in results:
        if isinstance(result, SkippedRecord):
            summary.add_skipped_record(result)
        elif isinstance(record := normalize_record(result), SkippedRecord):
            summary.add_skipped_record(record)
        else:
            summary.add_imported_record(result)
            if summary.imported_count % _RECORDS_PER_PROGRESS_REPORT == 0:
                report_progress(f"Reading the file: {summary.imported_count:,} records")
            yield record
