"""The development server: `python -m dev`."""

from typing import Annotated

import psycopg
import typer

from dev.app import create_dev_app
from dev.database_selection import select_database
from dev.databases import get_database_name
from forkflip_server.api.server import run_server
from forkflip_server.cli import report_configuration_errors
from forkflip_server.settings import Settings


def serve_for_development(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="The TCP port.")] = 8000,
    sample: Annotated[bool, typer.Option("--sample", help="Serve the sample venues even after an import.")] = False,
) -> None:
    """Create and migrate the database at DATABASE_URL, then serve it, or sample venues while it is empty."""
    with report_configuration_errors():
        own_url = Settings().database_url
    try:
        served_url = select_database(own_url, force_sample=sample)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot prepare the database: {cause}\n"
            "Start PostgreSQL, or set DATABASE_URL to a running server and a role that may create databases."
        ) from None

    own_name, served_name = get_database_name(own_url), get_database_name(served_url)
    if served_url == own_url:
        typer.echo(f'Serving the venues in the database "{own_name}".')
    else:
        typer.echo(f'Serving fictional sample venues from the database "{served_name}".')
        if not sample:
            typer.echo(f'"{own_name}" holds no venues. Run `npm run server -- import-venues FILE`, then restart.')
    run_server(lambda: create_dev_app(served_url), host, port)


typer.run(serve_for_development)
