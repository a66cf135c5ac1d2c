"""Plays the other phone of a chase against the development server: `python -m dev.replay`."""

import json
import time
from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any

import httpx2
import typer
from websockets.sync.client import ClientConnection, connect

from dev.fiesta import create_sample_track
from dev.live_messages import create_position_message, create_track_message
from dev.server_process import HOST
from driftline.clock import convert_to_millis, get_utc_now
from driftline.field_types import TrackPoint
from driftline.media.formats import TrackFile
from driftline.realtime.messages import Message
from driftline.realtime.models import LiveRole
from driftline.table import generate_id

ANSWER_TIMEOUT_S = 600


class Account:
    def __init__(self, port: int, **login: object) -> None:
        self._client = httpx2.Client(base_url=f"http://{HOST}:{port}", trust_env=False)
        result = self.call_api("POST", "/dev/logins", login)
        self.id: str = result["account"]["id"]
        self.headers = {"Authorization": f"Bearer {result['token']}"}
        self._client.headers.update(self.headers)

    def call_api(self, method: str, path: str, body: object = None) -> Any:
        try:
            response = self._client.request(method, path, json=body)
        except httpx2.ConnectError as error:
            raise SystemExit(f"No server answers at {self._client.base_url}.") from error
        if response.is_error:
            raise SystemExit(f"{method} {path}: {response.json()['message']}")
        return response.json() if response.content else None


def create_common_group(script: Account, user: Account) -> str:
    today = get_utc_now().date()
    group = {
        "id": f"replay-{script.id}",
        "name": "Replay crew",
        "type": "team",
        "startDate": str(today),
        "endDate": str(today + timedelta(days=3650)),
        "timeZone": "UTC",
    }
    script.call_api("POST", "/groups", group)
    path = f"/groups/{group['id']}"
    user.call_api("POST", f"/invites/{script.call_api('GET', path)['invite']['code']}/join")
    script.call_api("POST", f"{path}/members/{user.id}/approve")
    return group["id"]


def receive_event(
    socket: ClientConnection, event_type: str, timeout_s: float = ANSWER_TIMEOUT_S
) -> Any:
    while (event := json.loads(socket.recv(timeout_s)))["type"] != event_type:
        continue
    return event


def establish_link(socket: ClientConnection, script: Account, user_id: str, role: LiveRole) -> None:
    state = receive_event(socket, "chase_state")
    if state["link"] is None and role == "pilot":
        script.call_api("POST", "/chase/links", {"id": generate_id(), "driverId": user_id})
    print("Accept the request in the app." if role == "pilot" else "Pick Replay driver in the app.")
    while not (state["link"] and state["link"]["state"] == "active"):
        if state["requests"]:
            script.call_api("POST", f"/chase/links/{state['requests'][0]['id']}/accept")
        state = receive_event(socket, "chase_state")


def send_message(socket: ClientConnection, message: Message) -> None:
    socket.send(message.model_dump_json())
    if refusal := receive_event(socket, "ack")["refusal"]:
        raise SystemExit(refusal["message"])


def send_track(
    socket: ClientConnection, points: list[TrackPoint], role: LiveRole, group_id: str, speed: float
) -> None:
    flight_id = generate_id()
    for previous, recorded in zip([points[0], *points], points, strict=False):
        time.sleep(max(0, recorded.t - previous.t) / 1000 / speed)
        point = recorded.model_copy(update={"t": convert_to_millis(get_utc_now())})
        if role == "driver":
            send_message(socket, create_position_message(point, "driving", None, group_id))
        else:
            has_landed = recorded is points[-1]
            position = create_position_message(
                point, "landed" if has_landed else "flying", flight_id, group_id
            )
            send_message(socket, position)
            send_message(socket, create_track_message([point], flight_id))


def replay_positions(
    email: str,
    role: LiveRole = "pilot",
    track_path: Annotated[Path | None, typer.Option(exists=True, dir_okay=False)] = None,
    speed: Annotated[float, typer.Option(min=0.1, max=1000)] = 1,
    port: int = 8000,
) -> None:
    """Link with the account EMAIL as its pilot or driver, and send a track's positions.

    TRACK_PATH is a JSON `TrackFile`. The default is a one-hour flight from Albuquerque.
    """
    if track_path:
        points = TrackFile.model_validate_json(track_path.read_bytes()).points
    else:
        points = create_sample_track(started_at=0)
    user = Account(port, email=email)
    script = Account(
        port,
        email=f"replay-{role}-{user.id}@example.com",
        displayName=f"Replay {role}",
        mode="driver" if role == "driver" else "hotAir",
        premium=True,
    )
    group_id = create_common_group(script, user)
    script.call_api("PUT", f"/live/shares/{group_id}", {"role": role})
    url = f"ws://{HOST}:{port}/live"
    with connect(url, additional_headers=script.headers, proxy=None) as socket:
        establish_link(socket, script, user.id, role)
        print(f"Sending {len(points)} positions.")
        send_track(socket, points, role, group_id, speed)


if __name__ == "__main__":
    typer.run(replay_positions)
