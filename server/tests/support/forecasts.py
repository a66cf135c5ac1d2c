"""Small model runs, and a client of the forecast endpoint alone."""

import asyncio
from datetime import UTC, datetime

import numpy as np
import xarray as xr
from fastapi import FastAPI
from fastapi.testclient import TestClient

from driftline.error_handlers import add_error_handlers
from driftline.winds.router import router

START = datetime(2026, 6, 1, tzinfo=UTC)
ALTITUDES_M = [100, 750, 1500]


def get_time(hour):
    return np.datetime64(START.replace(tzinfo=None), "ns") + np.timedelta64(hour, "h")


def create_grid(hours=range(4), lats=(36, 35, 34), lons=(-108, -107, -106, -105)):
    coordinates = {"time": [get_time(hour) for hour in hours], "latitude": list(lats)}
    coordinates["longitude"] = list(lons)
    return xr.DataArray(0.0, coordinates, list(coordinates))


def create_model(u=5.0, issue_hour=None, **axes):
    pressures = xr.Variable("level", [1000, 925, 850], {"units": "hPa"})
    altitudes = xr.DataArray(ALTITUDES_M, {"level": pressures})
    zeros = create_grid(**axes) + 0 * altitudes
    model = xr.Dataset({"u": zeros + u, "v": zeros, "gh": zeros + altitudes})
    if issue_hour is not None:
        attributes = {"standard_name": "forecast_reference_time"}
        model.coords["reftime"] = xr.Variable((), get_time(issue_hour), attributes)
    return model


def create_forecast_client(wind_source):
    app = FastAPI()
    app.state.wind_source = wind_source
    app.state.forecast_lock = asyncio.Lock()
    add_error_handlers(app)
    app.include_router(router)
    return TestClient(app)
