"""A test client's side of the realtime socket."""

from concurrent.futures import Future
from threading import Thread

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.bodies import create_message

TIMEOUT_S = 30


class Socket:
    def __init__(self, websocket):
        self.websocket = websocket
        self.initial_state = self.receive_event("chase_state")
        self.initial_shares = self.receive_event("live_shares")["shares"]

    def receive_next_event(self):
        # Starlette's test socket has no timeout, and a missing event must fail the test.
        future = Future()

        def receive_into_future():
            try:
                future.set_result(self.websocket.receive_json())
            except Exception as error:
                future.set_exception(error)

        Thread(target=receive_into_future, daemon=True).start()
        return future.result(TIMEOUT_S)

    def receive_event(self, event_type):
        """Return the next event of `event_type`, discarding the others."""
        while (event := self.receive_next_event())["type"] != event_type:
            continue
        return event

    def receive_queued_events(self):
        """Return every event that the server has queued so far."""
        self.websocket.send_json(create_message("ping"))
        events = []
        while (event := self.receive_next_event())["type"] != "ack":
            events.append(event)
        return events

    def receive_close_code(self):
        with pytest.raises(WebSocketDisconnect) as disconnect:
            self.receive_event("no such event")
        return disconnect.value.code

    def send_message(self, message):
        self.websocket.send_json(message)
        return self.receive_event("ack")

    def watch_group(self, group_id):
        """Return the group's snapshot."""
        self.websocket.send_json(create_message("watch_groups", groupIds=[group_id]))
        return self.receive_event("group_positions")
