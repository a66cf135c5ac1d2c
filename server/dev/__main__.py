"""The development server: `python -m dev`."""

from pathlib import Path

import typer

from dev.app import create_development_app, create_development_settings
from dev.demo_region import prepare_demo_region
from driftline.clock import get_utc_now
from driftline.http_server import run_http_server
from driftline.maintenance import migrate_database


def serve_development_api(port: int = 8000, data_directory: Path = Path("data/dev")) -> None:
    """Migrate and run the server on loopback, with its database and uploads in DATA_DIRECTORY."""
    settings = create_development_settings(data_directory, port)
    migrate_database(settings.database_url)
    prepare_demo_region(settings.map_directory)
    run_http_server(create_development_app(settings, get_utc_now), "127.0.0.1", port)


if __name__ == "__main__":
    typer.run(serve_development_api)
