"""The importer's commands, which `forkflip_server.cli` registers."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from rich.console import Console
from sqlalchemy import Engine
from sqlalchemy.exc import ProgrammingError

from forkflip_server.database import create_database_engine
from forkflip_server.importer.datasets import delete_dataset_by_name, get_dataset_overviews
from forkflip_server.importer.errors import DatasetError
from forkflip_server.settings import Settings


def import_venues(
    file: Annotated[
        Path, typer.Argument(help="OpenStreetMap (.osm.pbf, .json, .geojson), Overture Places (.parquet) or .csv.")
    ],
    dataset: Annotated[
        str | None, typer.Option(metavar="NAME", help="The dataset's name.", show_default="the file's name")
    ] = None,
    replace: Annotated[bool, typer.Option("--replace", help="Replace the dataset if it exists.")] = False,
    attribution: Annotated[
        str | None, typer.Option(metavar="TEXT", help="A credit for the app to show, such as a CSV file's source.")
    ] = None,
) -> None:
    """Import the venues of one file as a dataset."""
    # Loaded here, so that the other commands start without the readers' libraries.
    from forkflip_server.importer.service import import_file

    with _open_database(f"Cannot import {file}") as engine, _show_progress() as report_progress:
        summary = import_file(
            engine,
            file,
            dataset_name=dataset,
            replace=replace,
            attribution=attribution,
            report_progress=report_progress,
        )
    typer.echo(f"Dataset: {summary.dataset_name}\n{summary.format_counts()}")


def list_datasets() -> None:
    """List the datasets, with their record counts and credits."""
    with _open_database("Cannot list the datasets") as engine:
        overviews = get_dataset_overviews(engine)
    if not overviews:
        typer.echo("There are no datasets. Add one with import-venues FILE.")
    for overview in overviews:
        credits = "; ".join(attribution.text for attribution in overview.attributions)
        typer.echo(overview.name)
        typer.echo(f"  Records: {overview.record_count:,}")
        typer.echo(f"  Imported: {overview.imported_at:%Y-%m-%d %H:%M %Z}")
        typer.echo(f"  Credits: {credits or 'none'}")


def delete_dataset(name: Annotated[str, typer.Argument(help="The name that list-datasets shows.")]) -> None:
    """Delete a dataset and everything that it contributed."""
    with _open_database(f"Cannot delete {name!r}") as engine:
        record_count = delete_dataset_by_name(engine, name)
    typer.echo(f"Deleted {name!r} and its {record_count:,} records.")


@contextmanager
def _open_database(failure_prefix: str) -> Iterator[Engine]:
    """Yield an engine, and turn a refusal into a message and exit status 1."""
    engine = create_database_engine(Settings().database_url)
    try:
        yield engine
    except (DatasetError, OSError) as error:
        cause = str(error)
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        cause = "the database has no tables yet; run the migrate command first"
    else:
        return
    finally:
        engine.dispose()
    typer.echo(f"{failure_prefix}: {cause}\nNothing was changed.", err=True)
    raise typer.Exit(1)


@contextmanager
def _show_progress() -> Iterator[Callable[[str], None]]:
    """Yield a function that shows a status: beside a spinner on a terminal, and as a line in a log."""
    console = Console(stderr=True)
    with console.status("Starting") as status:
        yield status.update if console.is_terminal else console.print
