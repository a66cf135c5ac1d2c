import os
from datetime import timedelta

import numpy as np
import pytest
import xarray as xr

from dev.wind_fixture import create_development_wind_source
from driftline.winds.netcdf_source import NetcdfWindSource
from driftline.winds.selection import MAX_PROFILE_COUNT
from tests.support.forecasts import (
    ALTITUDES_M,
    START,
    create_forecast_client,
    create_grid,
    create_model,
)

GLOBAL_LONS = np.arange(0, 360, 1.0)


@pytest.fixture
def client(tmp_path):
    return create_forecast_client(NetcdfWindSource(tmp_path))


@pytest.fixture
def development_client(tmp_path):
    return create_forecast_client(create_development_wind_source(tmp_path, lambda: START))


def request_forecast(client, hour=1, duration_hours=1, **parameters):
    start = START + timedelta(hours=hour)
    span = {
        "start": start.isoformat(),
        "end": (start + timedelta(hours=duration_hours)).isoformat(),
    }
    return client.get("/winds/forecast", params={"lat": 35.2, "lon": -106.597} | span | parameters)


def get_first_profile(response):
    return response.json()["profiles"][0][0][0]


def get_node_speeds(response):
    return [profile["levels"][0]["speedMs"] for profile in response.json()["profiles"][0][0]]


def test_reports_an_eastward_wind_as_from_270_degrees(client, tmp_path):
    create_model(u=5).to_netcdf(tmp_path / "gfs.nc")

    assert get_first_profile(request_forecast(client))["levels"] == [
        {"altitudeM": altitude_m, "directionDeg": 270, "speedMs": 5} for altitude_m in ALTITUDES_M
    ]


def test_reads_a_western_longitude_from_a_0_to_360_grid(client, tmp_path):
    model = create_model(lons=GLOBAL_LONS)
    model.assign(u=model.v + model.longitude / 10).to_netcdf(tmp_path / "gfs.nc")

    response = request_forecast(client, lon=-106.597, radiusKm=1)

    assert response.json()["lons"] == [-107, -106]
    assert get_node_speeds(response) == [25.3, 25.4]


def test_reads_across_the_seam_of_a_global_grid(client, tmp_path):
    model = create_model(lons=GLOBAL_LONS)
    model.assign(u=model.v + model.longitude / 10).to_netcdf(tmp_path / "gfs.nc")

    response = request_forecast(client, lon=-0.1)

    assert response.json()["lons"] == [-1, 0, 1]
    assert get_node_speeds(response) == [35.9, 0, 0.1]


@pytest.mark.parametrize("lon", [179.9, -179.9])
def test_longitudes_ascend_across_the_antimeridian(client, tmp_path, lon):
    create_model(lons=GLOBAL_LONS - 180).to_netcdf(tmp_path / "era5.nc")

    assert request_forecast(client, lon=lon).json()["lons"] == [179, 180, 181]


@pytest.mark.parametrize("query", [{"lat": 36.1}, {"lon": 73}, {"hour": 3.1}, {"hour": -0.1}])
def test_has_no_forecast_outside_the_files(client, tmp_path, query):
    create_model().to_netcdf(tmp_path / "gfs.nc")

    response = request_forecast(client, **query)

    assert (response.status_code, response.json()["code"]) == (404, "no_forecast")


def test_has_no_forecast_inside_a_gap_between_model_times(client, tmp_path):
    create_model(hours=[0, 1, 24, 25]).to_netcdf(tmp_path / "era5.nc")

    assert request_forecast(client, hour=12).status_code == 404


def test_has_no_forecast_where_the_values_are_missing(client, tmp_path):
    create_model(u=np.nan).to_netcdf(tmp_path / "gfs.nc")

    assert request_forecast(client).status_code == 404


def test_has_no_forecast_without_the_directory(tmp_path):
    client = create_forecast_client(NetcdfWindSource(tmp_path / "missing"))

    assert request_forecast(client).status_code == 404


def test_picks_up_a_file_without_a_restart(client, tmp_path):
    assert request_forecast(client).status_code == 404
    create_model().to_netcdf(tmp_path / "gfs.nc")

    assert request_forecast(client).status_code == 200


def test_picks_up_a_replaced_file(client, tmp_path):
    create_model(u=5).to_netcdf(tmp_path / "gfs.nc")
    request_forecast(client)
    create_model(u=7).to_netcdf(tmp_path / "gfs.nc")
    os.utime(tmp_path / "gfs.nc", (1, 1))

    assert get_node_speeds(request_forecast(client))[0] == 7


def test_logs_an_unreadable_file_once_and_serves_the_others(client, tmp_path, caplog):
    (tmp_path / "truncated.nc").write_bytes(b"CDF")
    create_model().to_netcdf(tmp_path / "gfs.nc")

    assert [request_forecast(client).status_code for _ in range(2)] == [200, 200]
    [message] = caplog.messages
    assert "truncated.nc" in message


@pytest.mark.parametrize("file_format", ["NETCDF3_CLASSIC", "NETCDF3_64BIT", "NETCDF4"])
@pytest.mark.parametrize("missing_byte_count", [8, 1000])
def test_serves_the_previous_run_in_place_of_a_truncated_one(
    client, tmp_path, file_format, missing_byte_count
):
    create_model(u=5, issue_hour=-6).to_netcdf(tmp_path / "gfs_18.nc", format=file_format)
    path = tmp_path / "gfs_00.nc"
    create_model(u=7, issue_hour=0).to_netcdf(path, format=file_format)
    path.write_bytes(path.read_bytes()[:-missing_byte_count])

    assert get_node_speeds(request_forecast(client))[0] == 5


def test_logs_a_run_that_lacks_a_required_field(client, tmp_path, caplog):
    create_model().drop_vars("gh").to_netcdf(tmp_path / "gfs.nc")

    request_forecast(client)

    [message] = caplog.messages
    assert "gfs.nc: no time has u, v and height" in message


def test_serves_only_the_levels_that_have_every_required_field(client, tmp_path):
    create_model()[["u", "v"]].to_netcdf(tmp_path / "gfs_wind.nc")
    create_model()[["gh"]].isel(level=[2, 0]).to_netcdf(tmp_path / "gfs_height.nc")

    levels = get_first_profile(request_forecast(client))["levels"]

    assert [level["altitudeM"] for level in levels] == [100, 1500]


def test_prefers_the_newest_run(client, tmp_path):
    create_model(u=7, issue_hour=0).to_netcdf(tmp_path / "gfs_00.nc")
    create_model(u=5, issue_hour=-6).to_netcdf(tmp_path / "gfs_18.nc")

    assert get_node_speeds(request_forecast(client))[0] == 7


def test_prefers_an_older_run_to_one_that_ends_during_the_flight(client, tmp_path):
    create_model(u=7, issue_hour=0, hours=[0, 1]).to_netcdf(tmp_path / "gfs_00.nc")
    create_model(u=5, issue_hour=-6).to_netcdf(tmp_path / "gfs_18.nc")

    assert get_node_speeds(request_forecast(client, hour=1, duration_hours=2))[0] == 5


def test_joins_a_run_that_has_one_file_for_each_hour(client, tmp_path):
    for hour in range(3):
        model = create_model(u=hour, issue_hour=0, hours=[hour]).squeeze("time")
        model.to_netcdf(tmp_path / f"gfs_f{hour:03}.nc")

    profiles = request_forecast(client, hour=0.5).json()["profiles"]

    assert [grid[0][0]["levels"][0]["speedMs"] for grid in profiles] == [0, 1, 2]


def test_drops_levels_below_the_model_surface(client, tmp_path):
    create_model().to_netcdf(tmp_path / "era5_levels.nc")
    xr.Dataset({"z": create_grid() + 800 * 9.80665}).to_netcdf(tmp_path / "era5_surface.nc")

    profile = get_first_profile(request_forecast(client))

    assert profile["surfaceElevationM"] == 800
    assert [level["altitudeM"] for level in profile["levels"]] == [1500]


def test_includes_the_10_m_and_100_m_winds_and_the_gust(client, tmp_path):
    zeros = create_grid()
    model = create_model().assign(u10=zeros, v10=zeros + 2, u100=zeros - 3, v100=zeros)
    model.assign(gust=zeros + 4).to_netcdf(tmp_path / "gfs.nc")

    profile = get_first_profile(request_forecast(client))

    assert profile["gustMs"] == 4
    assert profile["surfaceLevels"] == [
        {"heightAglM": 10, "directionDeg": 180, "speedMs": 2},
        {"heightAglM": 100, "directionDeg": 90, "speedMs": 3},
    ]


def test_covers_every_hour_of_the_launch_window(client, tmp_path):
    create_model(hours=range(60)).to_netcdf(tmp_path / "gfs.nc")

    times = request_forecast(client, hour=10).json()["times"]

    assert times == [(START + timedelta(hours=hour)).timestamp() * 1000 for hour in range(4, 47)]


def test_covers_a_72_hour_flight_within_the_size_limit(development_client):
    forecast = request_forecast(development_client, duration_hours=72, radiusKm=900).json()

    assert forecast["times"][-1] >= (START + timedelta(hours=73)).timestamp() * 1000
    assert forecast["lats"][-1] - forecast["lats"][0] > 16
    assert np.array(forecast["profiles"]).size <= MAX_PROFILE_COUNT


@pytest.mark.parametrize(
    "query",
    [{"lat": 91}, {"lat": "nan"}, {"radiusKm": 0}, {"start": "2026-06-01T00:00:00"}],
)
def test_refuses_an_invalid_parameter(client, query):
    assert request_forecast(client, **query).status_code == 422


@pytest.mark.parametrize("duration_hours", [-1, 121])
def test_refuses_an_invalid_time_span(client, duration_hours):
    response = request_forecast(client, duration_hours=duration_hours)

    assert response.json()["code"] == "invalid_time_span"


@pytest.mark.parametrize(("lat", "lon"), [(53.515, 13.175), (-17, 180), (90, 0)])
def test_development_source_labels_its_sample(development_client, lat, lon):
    assert request_forecast(development_client, lat=lat, lon=lon).json()["isSample"]


def test_development_source_prefers_a_real_file(development_client, tmp_path):
    create_model().to_netcdf(tmp_path / "gfs.nc")

    assert request_forecast(development_client).json()["modelName"] == "GFS"


def test_development_source_has_no_sample_far_from_the_current_time(development_client):
    assert request_forecast(development_client, hour=-48).status_code == 404
