"""The `python -m driftline` command."""

import json
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer
from alembic.util import CommandError
from fastapi import FastAPI
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import ArgumentError, DatabaseError

from driftline import maintenance
from driftline.app import create_app, create_state
from driftline.clock import DAY_MILLIS, get_utc_now
from driftline.database import create_sqlite_engine, create_write_engine, open_transaction
from driftline.field_types import EmailAddress
from driftline.http_server import run_http_server
from driftline.mail.smtp import SmtpMailer
from driftline.maps.commands import commands as map_commands
from driftline.schema import describe_validation_errors
from driftline.settings import Settings, find_production_problems
from driftline.subscriptions.service import grant_premium
from driftline.subscriptions.verifier import NoStoreReceiptVerifier
from driftline.users.service import get_or_create_user
from driftline.winds.model_run import describe_run
from driftline.winds.netcdf_source import NetcdfWindSource

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False)
cli.add_typer(map_commands)


def create_production_app(settings: Settings) -> FastAPI:
    state = create_state(
        settings=settings,
        mailer=SmtpMailer(settings),
        wind_source=NetcdfWindSource(settings.forecast_directory),
        receipt_verifier=NoStoreReceiptVerifier(),
        clock=get_utc_now,
    )
    return create_app(state)


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Turn an error that the operator can fix into one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        raise SystemExit(describe_validation_errors(error.errors())) from error
    except DatabaseError as error:
        raise SystemExit(f"The database at DATABASE_URL failed: {error.orig}.") from error
    except sqlite3.Error as error:
        raise SystemExit(f"The database at DATABASE_URL failed: {error}.") from error
    except (ArgumentError, CommandError, OSError, ValueError) as error:
        raise SystemExit(str(error)) from error


def require_current_database(settings: Settings) -> None:
    if not maintenance.is_database_current(settings.database_url):
        raise SystemExit("The database is missing or outdated. Run `python -m driftline migrate`.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the server."""
    with exit_on_error():
        settings = Settings()
        if problems := find_production_problems(settings):
            raise SystemExit("\n".join(problems))
        require_current_database(settings)
    run_http_server(create_production_app(settings), host, port)


@cli.command("migrate")
def migrate_database() -> None:
    """Create the database, or bring it up to date."""
    with exit_on_error():
        maintenance.migrate_database(Settings().database_url)
    print("The database is up to date.")


@cli.command("backup")
def back_up_database(output_path: Path) -> None:
    """Copy the database, uploads included, to the new file OUTPUT_PATH. The server may run."""
    with exit_on_error():
        database_url = Settings().database_url
        database_path = maintenance.get_database_path(database_url)
        if not database_path.exists():
            raise SystemExit(f"There is no database at {database_path}.")
        maintenance.back_up_database(database_url, output_path)
    print(f"Wrote {output_path}.")


@cli.command("grant-premium")
def grant_premium_to_address(
    email: str, days: Annotated[int, typer.Option(min=0, max=36_500)] = 365
) -> None:
    """Give EMAIL premium for the next DAYS days. With --days 0, withdraw an earlier grant."""
    with exit_on_error():
        settings = Settings()
        require_current_database(settings)
        address = TypeAdapter(EmailAddress).validate_python(email)
        engine = create_write_engine(create_sqlite_engine(settings.database_url))
        with open_transaction(engine, get_utc_now) as transaction:
            premium_until = transaction.now + days * DAY_MILLIS
            user = get_or_create_user(transaction, address)
            grant_premium(transaction, user, premium_until)
            transaction.session.commit()
    end_time = datetime.fromtimestamp(premium_until / 1000, UTC)
    print(f"The grant for {address} ends on {end_time:%Y-%m-%d at %H:%M} UTC.")
    if user.registered_at is None:
        print("This address has not signed in yet.")


@cli.command("list-forecasts")
def list_forecasts() -> None:
    """Show what each model run in FORECAST_DIRECTORY covers, and why a file is skipped."""
    with exit_on_error():
        directory = Settings().forecast_directory
    runs = NetcdfWindSource(directory).list_runs()
    if not runs:
        raise SystemExit(f"There is no usable .nc or .nc4 file in {directory.resolve()}.")
    print("\n".join(describe_run(run) for run in runs))


@cli.command("export-openapi")
def export_openapi(check: bool = False) -> None:
    """Write openapi.json, or with --check fail when it is out of date."""
    document = json.dumps(create_production_app(Settings()).openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    cli()
