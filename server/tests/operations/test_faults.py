import errno
import sqlite3
from contextlib import closing
from tempfile import SpooledTemporaryFile

import pytest
from sqlalchemy import event
from starlette.websockets import WebSocketDisconnect

from driftline.realtime.connections import CloseCode
from tests.support import bodies
from tests.support.user import get_error

STORAGE_UNAVAILABLE = (503, "storage_unavailable")
LONG_TRACK = [bodies.create_point(t) for t in range(2000)]


class Disk:
    """Makes SQLite report a full disk whenever its file would have to grow."""

    def __init__(self, engine):
        self.is_full = False
        event.listen(engine, "checkout", self.limit_size)

    def limit_size(self, connection, *_):
        connection.execute(f"PRAGMA max_page_count = {1 if self.is_full else 1_000_000}")


@pytest.fixture
def disk(server):
    return Disk(server.state.database.engine)


def test_full_disk_refuses_upload_and_stores_no_part_of_it(server, pilot, disk):
    disk.is_full = True

    response = pilot.post_media("track", bodies.create_track_file(LONG_TRACK))

    assert get_error(response) == STORAGE_UNAVAILABLE
    assert server.count_rows("media") == 0


def test_full_temporary_directory_refuses_upload_as_temporary_failure(pilot, monkeypatch):
    def fail_write(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", fail_write)

    assert get_error(pilot.post_media("track", bodies.create_track_file())) == STORAGE_UNAVAILABLE


def test_full_disk_still_serves_reads(pilot, group_id, disk):
    disk.is_full = True

    assert pilot.list_values("/groups", "id") == [group_id]


def test_track_refused_by_full_disk_is_stored_on_retry(server, pilot, link_id, disk):
    message = bodies.create_track_message(range(500))
    with pilot.open_socket() as socket:
        disk.is_full = True
        first_ack = socket.send_message(message)
        disk.is_full = False
        socket.send_message(message)

    assert first_ack["refusal"]["code"] == "storage_unavailable"
    assert server.count_rows("live_track_point") == 500


def test_storage_failure_is_logged_without_positions(pilot, link_id, disk, caplog):
    disk.is_full = True

    pilot.post("/live/messages", {"messages": [bodies.create_track_message(range(500))]})

    assert "disk is full" in caplog.text
    assert "106.6" not in caplog.text


@pytest.fixture
def locking_connection(server, pilot):
    """Another program's open write transaction."""
    event.listen(
        server.state.database.engine,
        "checkout",
        lambda connection, *_: connection.execute("PRAGMA busy_timeout = 0"),
    )
    with closing(sqlite3.connect(server.database_path, isolation_level=None)) as connection:
        connection.execute("BEGIN IMMEDIATE")
        yield connection


def test_locked_database_refuses_write(pilot, locking_connection):
    assert get_error(pilot.patch("/users/me", {"theme": "dark"})) == STORAGE_UNAVAILABLE


def test_locked_database_still_serves_reads(pilot, locking_connection):
    assert pilot.get("/users/me").status_code == 200


def test_write_refused_by_locked_database_is_applied_on_retry(pilot, locking_connection):
    pilot.patch("/users/me", {"theme": "dark"}, headers={"Idempotency-Key": "key"})
    locking_connection.close()

    pilot.patch("/users/me", {"theme": "dark"}, headers={"Idempotency-Key": "key"})

    assert pilot.get_json("/users/me")["theme"] == "dark"


def test_locked_database_tells_socket_to_reconnect(pilot, locking_connection):
    with pytest.raises(WebSocketDisconnect) as disconnect, pilot.open_socket():
        pass

    assert disconnect.value.code == CloseCode.TRY_AGAIN


def test_health_reports_corrupt_database(server):
    server.state.database.engine.dispose()
    server.database_path.write_bytes(b"not a database" * 100)

    assert get_error(server.client.get("/health")) == STORAGE_UNAVAILABLE


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"[]"], ids=["cut", "binary", "deep", "list"]
)
def test_unreadable_body_gets_error_body(pilot, content):
    response = pilot.post("/groups", content=content, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "invalid_request"


def test_unpaired_surrogate_in_name_is_refused(pilot):
    content, headers = rb'{"displayName": "a\ud800"}', {"Content-Type": "application/json"}

    assert pilot.patch("/users/me", content=content, headers=headers).status_code == 422


def test_oversize_json_is_refused(pilot):
    assert get_error(pilot.patch("/users/me", {"displayName": "x" * 2**20})) == (413, "too_large")


def test_unknown_path_gets_error_body(pilot):
    assert get_error(pilot.get("/unknown")) == (404, "not_found")
