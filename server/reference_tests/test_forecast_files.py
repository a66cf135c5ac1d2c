import csv
from datetime import datetime
from itertools import groupby

import pytest

from driftline.winds.netcdf_source import NetcdfWindSource
from tests.support.forecasts import create_forecast_client

FIESTA_FIELD = {"lat": 35.19652, "lon": -106.59717}


@pytest.fixture(scope="module")
def client(reference_directory):
    return create_forecast_client(NetcdfWindSource(reference_directory / "wind"))


def request_forecast(client, time, **position):
    return client.get("/winds/forecast", params={**position, "start": time, "end": time})


def get_node_profile(client, time, lat, lon):
    forecast = request_forecast(client, time, lat=lat, lon=lon).json()
    time_index = forecast["times"].index(datetime.fromisoformat(time).timestamp() * 1000)
    lat_index = forecast["lats"].index(pytest.approx(lat))
    lon_index = forecast["lons"].index(pytest.approx(lon))
    return forecast["profiles"][time_index][lat_index][lon_index]


def test_reproduces_every_expected_profile_above_the_ground(client, reference_directory):
    with (reference_directory / "wind" / "expected_profiles.csv").open() as file:
        rows = list(csv.DictReader(file))
    profile_count = 0
    for (time, lat, lon), expected_rows in groupby(
        rows, lambda row: (row["valid_time_utc"], float(row["lat"]), float(row["lon"]))
    ):
        profile = get_node_profile(client, time, lat, (lon + 180) % 360 - 180)
        ground_m = profile["surfaceElevationM"] or float("-inf")
        expected_levels = [
            {
                "altitudeM": pytest.approx(float(row["height_m"]), abs=0.11),
                "directionDeg": pytest.approx(float(row["direction_from_deg"]), abs=0.11),
                "speedMs": pytest.approx(float(row["speed_ms"]), abs=0.011),
            }
            for row in expected_rows
            if float(row["height_m"]) >= ground_m
        ]
        assert profile["levels"][: len(expected_levels)] == expected_levels, time
        profile_count += 1
    assert profile_count == 7


def test_joins_the_era5_single_level_file_to_its_pressure_levels(client):
    profile = get_node_profile(client, "2021-06-28T00:00:00Z", 33.0, -107.0)

    assert [level["heightAglM"] for level in profile["surfaceLevels"]] == [10, 100]
    assert profile["gustMs"] > profile["surfaceLevels"][0]["speedMs"]
    assert 1300 < profile["surfaceElevationM"] <= profile["levels"][0]["altitudeM"]


def test_reads_the_10_m_wind_of_a_thredds_file(client):
    profile = get_node_profile(client, "2010-10-26T12:00:00Z", 35.0, -107.0)

    assert [level["heightAglM"] for level in profile["surfaceLevels"]] == [10]


def test_names_the_model_and_its_issue_time(client):
    forecast = request_forecast(client, "2017-09-05T18:00:00Z", **FIESTA_FIELD).json()

    assert forecast["modelName"] == "GFS"
    assert forecast["issuedAt"] == datetime.fromisoformat("2017-09-05T12:00Z").timestamp() * 1000


def test_refuses_the_projected_grid_and_logs_the_cause(reference_directory, caplog):
    client = create_forecast_client(NetcdfWindSource(reference_directory / "wind"))

    response = request_forecast(client, "2016-10-31T12:00:00Z", **FIESTA_FIELD)

    assert response.json()["code"] == "no_forecast"
    [message] = caplog.messages
    assert "nam_lambert" in message
    assert "projected" in message
