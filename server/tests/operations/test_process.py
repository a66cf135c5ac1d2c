"""The server as a real process, with real sockets on loopback."""

import json
import subprocess
import sys
from contextlib import contextmanager
from functools import partial

import httpx2
import pytest
from websockets.sync.client import connect

from dev import replay
from dev.server_process import (
    HOST,
    LOG_FILE_NAME,
    SERVER_DIRECTORY,
    find_free_port,
    run_server_process,
)
from tests.support import bodies
from tests.support.server import TIMEOUT_S
from tests.support.user import ApiUser

POINT_COUNT = 20

receive_event = partial(replay.receive_event, timeout_s=2 * TIMEOUT_S)


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def client(port):
    options = {"trust_env": False, "timeout": TIMEOUT_S, "headers": {"Connection": "close"}}
    with httpx2.Client(base_url=f"http://{HOST}:{port}", **options) as client:
        yield client


def sign_in(client, name):
    body = {"email": f"{name}@example.com", "premium": True}
    return ApiUser(client, client.post("/dev/logins", json=body).json())


def create_crew(client):
    pilot, driver = sign_in(client, "pilot"), sign_in(client, "driver")
    pilot.add_member(pilot.create_group(endDate="2199-01-01"), driver)
    pilot.link_driver(driver)
    pilot.send_messages(bodies.create_position_message())
    return pilot, driver


@contextmanager
def open_socket(port, user):
    with connect(f"ws://{HOST}:{port}/live", additional_headers=user.headers, proxy=None) as socket:
        yield socket


def send_points(socket, times, ack_count):
    for t in times:
        socket.send(json.dumps(bodies.create_track_message([t])))
    for _ in range(ack_count):
        assert receive_event(socket, "ack")["refusal"] is None


def test_kill_and_restart_in_flight_loses_no_track_point(tmp_path, port, client):
    ack_count = POINT_COUNT // 2
    with run_server_process(tmp_path, port) as process:
        pilot, driver = create_crew(client)
        with open_socket(port, pilot) as socket:
            send_points(socket, range(POINT_COUNT), ack_count)
            process.kill()

    with run_server_process(tmp_path, port):
        with open_socket(port, pilot) as socket:
            send_points(socket, range(ack_count, POINT_COUNT), POINT_COUNT - ack_count)
        track = driver.get_json(f"/live/tracks/{pilot.id}/flight")

    assert [point["t"] for point in track["points"]] == list(range(POINT_COUNT))


def test_log_holds_no_token_position_or_invite_code(tmp_path, port, client):
    with run_server_process(tmp_path, port):
        pilot, _ = create_crew(client)
        token = pilot.headers["Authorization"].removeprefix("Bearer ")
        with connect(f"ws://{HOST}:{port}/live?token={token}", proxy=None) as socket:
            send_points(socket, [0], ack_count=1)
        client.get("/winds/forecast?lat=35.2&lon=-106.6")
        client.get("/join/INVITECODE")

    assert (tmp_path / LOG_FILE_NAME).read_text().splitlines() == [
        f"Starting the Driftline server on http://{HOST}:{port}"
    ]


def test_replay_script_drives_for_pilot(tmp_path, port, client):
    (tmp_path / "track.json").write_bytes(bodies.create_track_file())
    command = [sys.executable, "-m", "dev.replay", "pilot@example.com", "--role", "driver"]
    command += ["--port", str(port), "--track-path", str(tmp_path / "track.json")]
    with run_server_process(tmp_path, port):
        pilot = sign_in(client, "pilot")
        with open_socket(port, pilot) as socket, subprocess.Popen(command, cwd=SERVER_DIRECTORY):
            while receive_event(socket, "group_changed")["change"] != "approved":
                continue
            [driver_id] = pilot.list_values("/chase/candidates", "id")
            pilot.post("/chase/links", {"id": "link", "driverId": driver_id})

            longitudes = [receive_event(socket, "position")["position"]["lon"] for _ in range(2)]

    assert longitudes == [-106.6, -106.5]
