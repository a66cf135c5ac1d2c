"""What a pilot and a driver send each other."""

import pytest

from driftline.clock import DAY_MILLIS, MINUTE_MILLIS
from driftline.realtime import tracks
from tests.support import bodies
from tests.support.bodies import START_TIME, create_position_message, create_track_message

pytestmark = pytest.mark.usefixtures("link_id")


def get_partner_position(user):
    return user.get_json("/chase")["partnerPosition"]


def get_track(viewer, pilot, cursor=0):
    return viewer.get_json(f"/live/tracks/{pilot.id}/flight", cursor=cursor)


def list_times(page):
    return [point["t"] for point in page["points"]]


@pytest.mark.parametrize(
    "message",
    [create_position_message(), bodies.create_prediction_message(), bodies.create_plan_message()],
    ids=lambda message: message["type"],
)
def test_driver_receives_pilot_update_unchanged(pilot, driver, message):
    kind = message["type"]
    with pilot.open_socket() as pilot_socket, driver.open_socket() as driver_socket:
        pilot_socket.send_message(message)

        assert driver_socket.receive_event(kind)[kind] == message[kind]


def test_pilot_receives_position_that_driver_sent_over_http(pilot, driver):
    with pilot.open_socket() as socket:
        driver.send_messages(create_position_message(phase="driving"))

        assert socket.receive_event("position")["userId"] == driver.id


def test_http_response_carries_partner_position(pilot, driver):
    driver.send_messages(create_position_message(lat=36))

    state, _shares = pilot.post("/live/messages", {"messages": []}).json()["events"]

    assert state["partnerPosition"]["lat"] == 36


def test_landing_time_is_stored_with_position(pilot, driver, link_id):
    pilot.send_messages(create_position_message(phase="landed", landedAt=1_000))

    assert driver.get_json("/chase")["partnerPosition"]["landedAt"] == 1_000


def test_late_viewer_gets_current_state(pilot, driver, link_id):
    position, plan = create_position_message(), bodies.create_plan_message()
    prediction = bodies.create_prediction_message()
    pilot.send_messages(position, plan, prediction, bodies.create_crew_message(link_id))

    with driver.open_socket() as socket:
        state = socket.initial_state

    assert state["partnerPosition"] == position["position"]
    assert state["partnerPlan"] == plan["plan"]
    assert state["partnerPrediction"] == prediction["prediction"]
    assert [message["kind"] for message in state["messages"]] == ["landingSoon"]


def test_null_clears_prediction(pilot, driver):
    clearing_message = bodies.create_message("prediction", prediction=None)

    pilot.send_messages(bodies.create_prediction_message(), clearing_message)

    assert driver.get_json("/chase")["partnerPrediction"] is None


def test_resent_crew_message_is_delivered_once(pilot, driver, link_id):
    message = bodies.create_crew_message(link_id, "onMyWay")
    with pilot.open_socket() as socket:
        driver.send_messages(message, message)
        driver.send_messages(message)

        assert [event["type"] for event in socket.receive_queued_events()] == ["message"]


def test_message_for_earlier_link_does_not_reach_new_driver(pilot, member, link_id):
    pilot.end_link(link_id)
    pilot.link_driver(member)

    assert pilot.send_messages(bodies.create_crew_message(link_id)) == ["link_ended"]


def test_driver_cannot_send_flight_data(driver):
    assert driver.send_messages(create_track_message([START_TIME])) == ["pilot_required"]


def test_late_position_does_not_move_marker(pilot, driver):
    pilot.send_messages(create_position_message(START_TIME))
    with driver.open_socket() as socket:
        pilot.send_messages(create_position_message(START_TIME - 4 * MINUTE_MILLIS))

        assert socket.receive_queued_events() == []
    assert get_partner_position(driver)["t"] == START_TIME


def test_position_dated_next_year_has_no_negative_age(pilot, driver):
    pilot.send_messages(create_position_message(START_TIME + 365 * DAY_MILLIS))

    assert get_partner_position(driver)["t"] == START_TIME


def test_current_position_replaces_one_dated_next_year(pilot, driver):
    pilot.send_messages(create_position_message(START_TIME + 365 * DAY_MILLIS))

    pilot.send_messages(create_position_message(START_TIME - 1000, lat=36))

    assert get_partner_position(driver)["lat"] == 36


@pytest.mark.parametrize("clock_error_days", [-365, 365])
def test_track_from_wrong_clock_is_kept(pilot, driver, clock_error_days):
    t = START_TIME + clock_error_days * DAY_MILLIS

    pilot.send_messages(create_position_message(t), create_track_message([t]))

    assert list_times(get_track(driver, pilot)) == [t]


def test_cursor_returns_track_that_is_sent_again_after_withdrawal(pilot, driver):
    pilot.send_messages(create_position_message(), create_track_message([0]))
    cursor = get_track(driver, pilot)["cursor"]
    pilot.send_messages(bodies.create_withdrawal_message())

    pilot.send_messages(create_position_message(), create_track_message([0]))

    assert list_times(get_track(driver, pilot, cursor)) == [0]


def test_batched_fixes_keep_their_timestamps(pilot, driver):
    times = [START_TIME - 5000 * index for index in range(60)]
    with driver.open_socket() as socket:
        pilot.send_messages(create_track_message(times))

        assert list_times(socket.receive_event("track_point")) == sorted(times)


def test_repeated_timestamps_are_forwarded_once(pilot, driver):
    with driver.open_socket() as socket:
        pilot.send_messages(create_track_message([0, 2000, 2000]), create_track_message([2000]))
        pilot.send_messages(create_track_message([2000, 4000]))

        assert [list_times(event) for event in socket.receive_queued_events()] == [
            [0, 2000],
            [4000],
        ]


def test_cursor_returns_backlog_that_is_older_than_known_points(pilot, driver):
    pilot.send_messages(create_position_message(), create_track_message([START_TIME]))
    cursor = get_track(driver, pilot)["cursor"]

    pilot.send_messages(create_track_message([START_TIME - 2000, START_TIME]))

    assert list_times(get_track(driver, pilot, cursor)) == [START_TIME - 2000]


def test_long_track_is_paged(pilot, driver):
    backlog = [create_track_message(range(start, start + 500)) for start in range(0, 2500, 500)]
    pilot.send_messages(create_position_message(), *backlog)

    first = get_track(driver, pilot)
    second = get_track(driver, pilot, first["cursor"])

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert list_times(first) + list_times(second) == list(range(2500))


def test_track_beyond_limit_is_refused(pilot, monkeypatch):
    monkeypatch.setattr(tracks, "MAX_POINTS_PER_USER", 20)
    pilot.send_messages(create_track_message(range(20)))

    assert pilot.send_messages(create_track_message(range(20, 40))) == ["track_full"]


def test_earlier_flight_is_not_visible(pilot, driver):
    pilot.send_messages(create_track_message([0]), create_position_message(flightId="next"))

    assert driver.get(f"/live/tracks/{pilot.id}/flight").status_code == 404


def test_ended_link_stops_open_socket_at_once(pilot, driver, group_id, link_id):
    pilot.share_live(group_id)
    with driver.open_socket() as socket:
        pilot.end_link(link_id)
        pilot.send_messages(create_position_message(), bodies.create_prediction_message())

        assert [event["type"] for event in socket.receive_queued_events()] == ["chase_state"]


def test_requested_driver_sees_nothing_before_accepting(pilot, member, group_id, link_id):
    pilot.share_live(group_id)
    pilot.end_link(link_id)
    pilot.request_driver(member)

    pilot.send_messages(create_position_message())

    assert get_partner_position(member) is None


def test_invalid_message_over_http_does_not_hold_back_the_others(pilot):
    refusals = pilot.send_messages(create_track_message(range(501)), create_position_message())

    assert refusals == ["invalid_request", None]


def test_idle_second_device_does_not_replace_flying_position(pilot, driver):
    pilot.send_messages(create_position_message(START_TIME - 1000))

    pilot.send_messages(create_position_message(START_TIME, phase="preparing", flightId=None))

    assert driver.get_json("/chase")["partnerPosition"]["phase"] == "flying"
