"""What stays visible after a flight, a chase or a session has ended."""

from tests.support import bodies
from tests.support.bodies import (
    START_TIME,
    create_position_message,
    create_track_message,
    create_withdrawal_message,
)


def test_null_position_removes_pilot_from_group_map(pilot, member, group_id):
    pilot.share_live(group_id)
    pilot.send_messages(create_position_message(START_TIME, [group_id]))
    with member.open_socket() as socket:
        socket.watch_group(group_id)

        pilot.send_messages(create_withdrawal_message())

        assert socket.receive_event("group_positions")["removedUserIds"] == [pilot.id]


def test_null_position_hides_track(pilot, member, group_id):
    pilot.share_live(group_id)
    pilot.send_messages(create_position_message(START_TIME, [group_id]), create_track_message([0]))

    pilot.send_messages(create_withdrawal_message())

    assert member.get(f"/live/tracks/{pilot.id}/flight").status_code == 404


def test_null_position_deletes_track_points_of_same_batch(server, pilot, link_id):
    pilot.send_messages(create_track_message([0]), create_withdrawal_message())

    assert server.count_rows("live_track_point") == 0


def test_null_position_needs_no_audience(pilot):
    assert pilot.send_messages(create_withdrawal_message()) == [None]


def test_sign_out_ends_chase(pilot, driver, link_id):
    pilot.send_messages(create_position_message())

    pilot.post("/auth/sign-out")

    state = driver.get_json("/chase")
    assert (state["link"], state["partnerPosition"]) == (None, None)


def test_next_driver_does_not_get_previous_prediction(pilot, member, group_id, link_id):
    pilot.share_live(group_id)
    pilot.send_messages(bodies.create_prediction_message())
    pilot.post(f"/chase/links/{link_id}/end", {"isRecovered": True})

    pilot.link_driver(member)

    assert member.get_json("/chase")["partnerPrediction"] is None
