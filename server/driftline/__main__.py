"""The `python -m driftline` command."""

import json
from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI

from driftline.app import create_app
from driftline.clock import get_utc_now
from driftline.maps.commands import commands as map_commands
from driftline.settings import Settings
from driftline.winds.netcdf_source import NetcdfWindSource

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

cli = typer.Typer(no_args_is_help=True)
cli.add_typer(map_commands)


def create_production_app(settings: Settings) -> FastAPI:
    wind_source = NetcdfWindSource(settings.forecast_directory)
    return create_app(settings=settings, wind_source=wind_source, clock=get_utc_now)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the server."""
    uvicorn.run(create_production_app(Settings()), host=host, port=port)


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
