"""The development server: `python -m dev`."""

from pathlib import Path

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.demo_region import prepare_demo_region
from dev.wind_fixture import create_development_wind_source
from driftline.app import create_app
from driftline.clock import get_utc_now
from driftline.settings import Settings


def serve_development_api(port: int = 8000, data_directory: Path = Path("data/dev")) -> None:
    """Migrate and run the server on loopback, with its database and uploads in DATA_DIRECTORY."""
    data_directory.mkdir(parents=True, exist_ok=True)
    settings = Settings(database_url=f"sqlite:///{data_directory / 'driftline.sqlite'}")
    prepare_demo_region(settings.map_directory)
    app = create_app(
        settings=settings,
        wind_source=create_development_wind_source(settings.forecast_directory, get_utc_now),
        clock=get_utc_now,
    )
    # The browser preview runs on another port. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    uvicorn.run(app, port=port, access_log=False)


if __name__ == "__main__":
    typer.run(serve_development_api)
