import math

from tests.support import bodies
from tests.support.user import get_error


def list_flight_ids(user, group_id, **params):
    return user.list_values(f"/groups/{group_id}/flights", "id", **params)


def load_outline(pilot, group_id, points):
    pilot.upload_flight(points=points)
    pilot.share_flight(group_id)
    return pilot.list_values(f"/groups/{group_id}/tracks", "outline")[0]


def test_unsharing_from_one_group_keeps_the_other(pilot):
    first_id, second_id = pilot.create_group(), pilot.create_group()
    pilot.upload_flight()
    pilot.share_flight(first_id)
    pilot.share_flight(second_id)

    pilot.delete(f"/flights/flight/shares/{first_id}")

    assert list_flight_ids(pilot, first_id) == []
    assert list_flight_ids(pilot, second_id) == ["flight"]


def test_repeated_share_lists_flight_once(pilot, group_id):
    track_id = pilot.upload_flight()

    pilot.share_flight(group_id)
    pilot.share_flight(group_id)

    assert pilot.get_json("/flights/flight/shares") == {"groupIds": [group_id], "trackId": track_id}


def test_flight_that_was_never_uploaded_has_no_shares(pilot):
    assert pilot.get_json("/flights/flight/shares") == {"groupIds": [], "trackId": None}


def test_saving_again_keeps_shares(pilot, group_id):
    track_id = pilot.upload_flight()
    pilot.share_flight(group_id)

    pilot.put("/flights/flight", bodies.create_flight_body(track_id, name="Renamed"))

    assert pilot.list_values(f"/groups/{group_id}/flights", "name") == ["Renamed"]


def test_notes_are_not_stored(server, pilot):
    track_id = pilot.upload_flight()

    pilot.put("/flights/flight", bodies.create_flight_body(track_id, notes="private note"))

    assert "private note" not in server.dump_database()


def test_same_flight_id_of_two_pilots_is_two_flights(pilot, group_id, member):
    for user in (pilot, member):
        user.upload_flight()
        user.share_flight(group_id)

    member.delete("/flights/flight")

    assert pilot.list_values(f"/groups/{group_id}/pilots", "id") == [pilot.id]


def test_pilot_filter_selects_one_pilot(pilot, group_id, member):
    for user, flight_id in ((pilot, "first"), (member, "second")):
        user.upload_flight(flight_id)
        user.share_flight(group_id, flight_id)

    assert list_flight_ids(pilot, group_id, pilotId=member.id) == ["second"]


def test_flight_cannot_use_another_pilots_track(pilot, member):
    body = bodies.create_flight_body(pilot.upload_flight())

    assert get_error(member.put("/flights/copy", body)) == (404, "media_not_found")


def test_deleting_flight_deletes_its_track(server, pilot):
    pilot.upload_flight()

    pilot.delete("/flights/flight")

    assert server.count_rows("media_content") == 0


def test_outline_of_long_track_is_short_and_keeps_its_ends(pilot, group_id):
    points = [
        bodies.create_point(index, lat=35 + math.sin(index / 40) / 100, lon=index / 10_000)
        for index in range(5001)
    ]

    outline = load_outline(pilot, group_id, points)

    assert 20 < len(outline) <= 80
    assert (outline[0]["lon"], outline[-1]["lon"]) == (0, 0.5)


def test_outline_crosses_antimeridian_as_straight_line(pilot, group_id):
    points = [
        bodies.create_point(index, lon=(359.9 + index / 1000) % 360 - 180) for index in range(201)
    ]

    outline = load_outline(pilot, group_id, points)

    assert [point["lon"] for point in outline] == [179.9, -179.9]


def test_stationary_track_has_outline(pilot, group_id):
    points = [bodies.create_point(index) for index in range(200)]

    assert load_outline(pilot, group_id, points)[0] == {"lat": 35.2, "lon": -106.6}


def test_old_flight_can_be_shared_again_soon_after_unsharing(server, pilot):
    group_id = pilot.create_group(endDate="2027-06-01")
    pilot.upload_flight()
    pilot.share_flight(group_id)
    server.clock.advance(days=60)
    pilot.delete(f"/flights/flight/shares/{group_id}")
    server.run_jobs()

    pilot.share_flight(group_id)

    assert list_flight_ids(pilot, group_id) == ["flight"]
