"""The `forkflip-server` command. Each subcommand imports its own large libraries, so that the others start quickly."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from maxminddb import InvalidDatabaseError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from forkflip_server.database import create_database_engine, migrate_database
from forkflip_server.importer.commands import delete_dataset, import_venues, list_datasets
from forkflip_server.settings import Settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def prepare_command(context: typer.Context) -> None:
    """Forkflip's venue server. It reads DATABASE_URL and, optionally, GEOIP_DATABASE_PATH."""
    context.with_resource(report_configuration_errors())


@app.command()
def migrate() -> None:
    """Create or upgrade the tables."""
    engine = create_database_engine(Settings().database_url)
    migrate_database(engine)
    engine.dispose()
    typer.echo("The database is up to date.")


app.command()(import_venues)
app.command()(list_datasets)
app.command()(delete_dataset)


@app.command()
def serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The TCP port.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of worker processes.")] = 1,
) -> None:
    """Serve the HTTP API, without logging positions or IP addresses."""
    from forkflip_server.api.app import create_app_from_environment
    from forkflip_server.api.server import run_server

    # An invalid setting fails here, once, and not in each worker that uvicorn restarts.
    create_app_from_environment()
    run_server("forkflip_server.api.app:create_app_from_environment", host, port, workers)


@app.command()
def export_openapi(
    output_path: Annotated[Path, typer.Argument(dir_okay=False, help="The file to write.")] = Path("openapi.json"),
) -> None:
    """Write the API's OpenAPI document."""
    from forkflip_server.api.openapi import render_openapi_document

    output_path.write_text(render_openapi_document(), encoding="utf-8")
    typer.echo(f"Wrote {output_path}.")


@contextmanager
def report_configuration_errors() -> Iterator[None]:
    """Replace the traceback of an error that the operator can correct with a message and exit status 1."""
    try:
        yield
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        message = "\n".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())
    except InvalidDatabaseError as error:
        message = f"GEOIP_DATABASE_PATH: {error}"
    except OperationalError as error:
        message = f"The database at DATABASE_URL is unavailable: {error.orig}"
    else:
        return
    typer.echo(message, err=True)
    raise typer.Exit(1)
