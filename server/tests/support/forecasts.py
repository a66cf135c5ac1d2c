"""A client of the forecast endpoint alone."""

import asyncio

from fastapi import FastAPI
from fastapi.testclient import TestClient

from driftline.error_handlers import add_error_handlers
from driftline.winds.router import router


def create_forecast_client(wind_source):
    app = FastAPI()
    app.state.wind_source = wind_source
    app.state.forecast_lock = asyncio.Lock()
    add_error_handlers(app)
    app.include_router(router)
    return TestClient(app)
