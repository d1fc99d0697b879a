"""Finds the header of a CSV file as spreadsheets save it, and streams the rows below it."""

import csv
import os
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from forkflip_server.category_key import normalize_category_key
from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.readers.csv_row import COLUMN_NAMES_BY_HEADING, REQUIRED_COLUMN_NAMES, convert_row
from forkflip_server.importer.records import ReadResult, reject_record

_DELIMITERS = ",;\t|"
_MAX_HEADER_ROW_NUMBER = 50


@dataclass(frozen=True)
class _Header:
    delimiter: str
    row_number: int
    # One item for each cell: its column name, or None for a column that the importer ignores.
    column_names: list[str | None]

    @property
    def missing_column_names(self) -> list[str]:
        return [name for name in REQUIRED_COLUMN_NAMES if name not in self.column_names]


def read_csv(path: Path) -> Iterator[ReadResult]:
    try:
        yield from _read_rows(path, _find_header(path))
    except UnicodeDecodeError as error:
        raise DatasetError('the file is not UTF-8 text; save it as "CSV UTF-8"') from error


def _find_header(path: Path) -> _Header:
    """Return the first row that, split at one of the delimiters, names every required column."""
    with path.open(encoding="utf-8-sig", newline="") as file:
        first_lines = list(islice(file, _MAX_HEADER_ROW_NUMBER))
    candidates = [
        _Header(delimiter, row_number, [_get_column_name(cell) for cell in cells])
        for delimiter in _DELIMITERS
        for row_number, cells in _parse_rows(first_lines, delimiter, is_strict=False)
    ]
    header = min(candidates, key=lambda candidate: len(candidate.missing_column_names), default=_Header(",", 1, []))
    if header.missing_column_names:
        raise DatasetError(
            f"no header row names the columns {', '.join(REQUIRED_COLUMN_NAMES)};"
            f" missing: {', '.join(header.missing_column_names)}"
        )
    for name in header.column_names:
        if name and header.column_names.count(name) > 1:
            raise DatasetError(f"row {header.row_number} has more than one column for {name}; remove or rename one")
    return header


def _get_column_name(heading: str) -> str | None:
    return COLUMN_NAMES_BY_HEADING.get(normalize_category_key(heading).replace("_", ""))


def _read_rows(path: Path, header: _Header) -> Iterator[ReadResult]:
    column_count = len(header.column_names)
    row_number, cells = 0, [""] * column_count
    with path.open(encoding="utf-8-sig", newline="") as file:
        for row_number, cells in islice(_parse_rows(file, header.delimiter), header.row_number, None):
            label = f"row {row_number}"
            if not "".join(cells).strip():
                continue
            # Some exports end each row with a delimiter. Any other extra cell has shifted the columns.
            if cells[column_count:] not in ([], [""]):
                cause = f"it has {len(cells)} values for {column_count} columns"
                yield reject_record(label, f"{cause}; quote a value that contains {header.delimiter!r}")
            else:
                named_cells = zip(header.column_names, cells, strict=False)
                yield convert_row(label, {name: cell for name, cell in named_cells if name})
    if len(cells) < column_count and not _ends_with_line_break(path):
        raise DatasetError(f"the file is truncated: row {row_number} ends after {len(cells)} of {column_count} values")


def _parse_rows(lines: Iterable[str], delimiter: str, *, is_strict: bool = True) -> Iterator[tuple[int, list[str]]]:
    """Yield each row with the number that a spreadsheet shows for it."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error as error:
        raise DatasetError(
            f"row {row_number + 1} has an unbalanced quote, or the file is truncated: {error}"
        ) from error


def _ends_with_line_break(path: Path) -> bool:
    with path.open("rb") as file:
        file.seek(-1, os.SEEK_END)
        return file.read() in b"\r\n"
