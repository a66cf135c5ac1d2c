import asyncio
import json
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image
from starlette.exceptions import HTTPException

from driftline.body_limit import BodyLimitMiddleware
from driftline.errors import ApiError
from driftline.media import service
from driftline.media.formats import MAX_UPLOAD_BYTES, MEGABYTE, read_image
from tests.support.bodies import create_image_file, create_point, create_track_file
from tests.support.user import get_error


def store_and_open_image(user, content):
    media_id = user.upload_media("image", content)
    return Image.open(BytesIO(user.get(f"/media/{media_id}").content))


def test_image_is_scaled_down(pilot):
    assert store_and_open_image(pilot, create_image_file((2560, 1280))).size == (1280, 640)


def test_image_is_turned_upright_and_loses_its_position(pilot):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 11.0, 47.0)}

    image = store_and_open_image(pilot, create_image_file((64, 48), "JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_image_file((500, 500))[:200]])
def test_unreadable_image_is_refused(pilot, content):
    assert get_error(pilot.post_media("image", content)) == (422, "invalid_image")


@settings(derandomize=True, deadline=None, database=None)
@given(st.sampled_from(["PNG", "JPEG", "WEBP", "GIF"]), st.integers(0, 80), st.integers(0, 255))
def test_damaged_image_is_read_or_refused(image_format, index, value):
    content = bytearray(create_image_file(image_format=image_format))
    content[index] = value

    try:
        outcome = read_image(BytesIO(content)).kind
    except ApiError as error:
        outcome = error.code

    assert outcome in ("image", "invalid_image", "too_large")


@pytest.mark.parametrize(
    "content",
    [
        create_track_file()[:-20],
        create_track_file([create_point(lat=91)]),
        create_track_file([create_point(altM=float("nan"))]),
        b'{"version": 1, "points": []}',
        b"[" * 100_000,
    ],
    ids=["truncated", "latitude", "nan", "empty", "nested"],
)
def test_unreadable_track_is_refused(pilot, content):
    assert get_error(pilot.post_media("track", content)) == (422, "invalid_track")


def test_track_loses_fields_other_than_its_points(pilot):
    track = json.loads(create_track_file())
    media_id = pilot.upload_media("track", json.dumps(track | {"notes": "private"}).encode())

    assert pilot.get_json(f"/media/{media_id}") == track


def test_repeated_upload_stores_one_file(server, pilot):
    statuses = [pilot.post_media("track", create_track_file()).status_code for _ in range(2)]

    assert (statuses, server.count_rows("media")) == ([204, 204], 1)


def test_upload_cannot_replace_another_users_file(pilot, member):
    pilot.post_media("track", create_track_file())

    assert get_error(member.post_media("track", create_track_file())) == (409, "id_in_use")


def test_oversize_upload_is_refused(pilot):
    assert get_error(pilot.post_media("track", bytes(MAX_UPLOAD_BYTES))) == (413, "too_large")


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [([], 33), ([(b"content-length", b"999999999")], 0)]
)
def test_endless_body_is_read_only_up_to_limit(headers, expected_chunk_count):
    chunk = {"type": "http.request", "body": bytes(MEGABYTE), "more_body": True}
    received_chunks = []

    async def receive_chunk():
        received_chunks.append(chunk)
        return chunk

    async def read_body(_scope, receive, _send):
        while True:
            await receive()

    scope = {"type": "http", "path": "/media", "headers": headers}
    with pytest.raises(HTTPException, match="413"):
        asyncio.run(BodyLimitMiddleware(read_body)(scope, receive_chunk, None))

    assert len(received_chunks) == expected_chunk_count


def test_upload_beyond_account_quota_is_refused(pilot, monkeypatch):
    monkeypatch.setattr(service, "MAX_BYTES_PER_USER", 300)
    pilot.upload_media("track", create_track_file())

    assert get_error(pilot.post_media("track", create_track_file())) == (409, "storage_full")


def test_track_access_follows_share(pilot, group_id, member):
    path = f"/media/{pilot.upload_flight()}"

    statuses = [member.get(path).status_code]
    pilot.share_flight(group_id)
    statuses.append(member.get(path).status_code)
    pilot.delete(f"/flights/flight/shares/{group_id}")
    statuses.append(member.get(path).status_code)

    assert statuses == [404, 200, 404]


def test_job_deletes_only_unused_media(server, pilot, group_id):
    track_id = pilot.upload_flight("shared")
    pilot.share_flight(group_id, "shared")
    image_id = pilot.upload_media("image", create_image_file())
    pilot.patch(f"/groups/{group_id}", {"imageId": image_id})
    pilot.upload_flight("unshared")
    pilot.upload_media("image", create_image_file())
    server.clock.advance(days=31)

    server.run_jobs()

    assert set(server.execute_sql("SELECT id FROM media")) == {(track_id,), (image_id,)}
