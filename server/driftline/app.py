"""The application factory."""

from fastapi import FastAPI

from driftline.clock import Clock
from driftline.error_handlers import add_error_handlers
from driftline.errors import ErrorBody
from driftline.maps.router import router as maps_router
from driftline.settings import Settings
from driftline.winds.router import router as winds_router
from driftline.winds.source import WindSource


def create_app(*, settings: Settings, wind_source: WindSource, clock: Clock) -> FastAPI:
    app = FastAPI(
        title="Driftline",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}},
    )
    app.state.settings = settings
    app.state.wind_source = wind_source
    app.state.clock = clock
    add_error_handlers(app)
    app.include_router(maps_router)
    app.include_router(winds_router)

    @app.get("/health")
    def get_health() -> dict[str, str]:
        return {"status": "ok"}

    return app
