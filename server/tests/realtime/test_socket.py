from contextlib import ExitStack

import pytest
from starlette.websockets import WebSocketDisconnect

from driftline.rate_limits import LIVE_MESSAGES_PER_USER
from driftline.realtime.connections import CloseCode, Connection, ConnectionRegistry
from driftline.realtime.events import create_ack
from tests.support.bodies import START_TIME, create_message, create_position_message


def test_ping_is_answered_with_server_time(pilot):
    with pilot.open_socket() as socket:
        ack = socket.send_message(create_message("ping", id="7"))

    assert ack == {"type": "ack", "id": "7", "serverTime": START_TIME, "refusal": None}


def test_token_in_query_is_not_accepted(server, pilot):
    token = pilot.headers["Authorization"].removeprefix("Bearer ")

    with (
        server.client.websocket_connect(f"/live?token={token}") as websocket,
        pytest.raises(WebSocketDisconnect) as disconnect,
    ):
        websocket.receive_json()

    assert disconnect.value.code == CloseCode.UNAUTHORIZED


def test_revoked_token_cannot_connect(pilot):
    pilot.post("/auth/sign-out")

    with pytest.raises(WebSocketDisconnect) as disconnect, pilot.open_socket():
        pass

    assert disconnect.value.code == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/users/me")])
def test_revocation_closes_open_socket(pilot, method, path):
    with pilot.open_socket() as socket:
        pilot.request(method, path)

        assert socket.receive_close_code() == CloseCode.UNAUTHORIZED


def test_ninth_socket_closes_the_first(pilot):
    with ExitStack() as stack:
        sockets = [stack.enter_context(pilot.open_socket()) for _ in range(9)]

        assert sockets[0].receive_close_code() == CloseCode.REPLACED


def test_invalid_message_is_refused_with_its_id_and_field(pilot):
    message = create_position_message(lat=91)
    with pilot.open_socket() as socket:
        ack = socket.send_message(message)

    assert ack["id"] == message["id"]
    assert ack["refusal"]["message"].startswith("lat")


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": "[" * 10_000}, {"bytes": b"\xff"}])
def test_unreadable_frame_keeps_socket_open(pilot, frame):
    with pilot.open_socket() as socket:
        socket.websocket.send({"type": "websocket.receive", **frame})

        assert socket.receive_event("ack")["refusal"]["code"] == "invalid_request"
        assert socket.send_message(create_message("ping"))["refusal"] is None


def test_socket_and_http_share_rate_limit(pilot):
    for _ in range(LIVE_MESSAGES_PER_USER.count // 50):
        pilot.send_messages(*[create_message("ping")] * 50)

    with pilot.open_socket() as socket:
        assert socket.send_message(create_message("ping"))["refusal"]["code"] == "rate_limited"


def test_receiver_that_stops_reading_is_closed_without_affecting_others():
    registry = ConnectionRegistry()
    stalled, other = Connection("stalled", "token1"), Connection("other", "token2")
    registry.add_connection(stalled)
    registry.add_connection(other)

    for _ in range(50_000):
        registry.send_event(["stalled"], create_ack("id", START_TIME))
    registry.send_event(["stalled", "other"], create_ack("id", START_TIME))

    assert stalled.close_code == CloseCode.TRY_AGAIN
    assert not other.closed.is_set()


def test_burst_of_updates_is_acknowledged_in_order(pilot, link_id):
    messages = [create_position_message() for _ in range(60)]
    with pilot.open_socket() as socket:
        for message in messages:
            socket.websocket.send_json(message)

        ack_ids = [socket.receive_event("ack")["id"] for _ in messages]

    assert ack_ids == [message["id"] for message in messages]
