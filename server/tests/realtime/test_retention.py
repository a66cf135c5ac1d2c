import pytest

from tests.support import bodies

LIVE_TABLE_NAMES = ("live_position", "live_track_point", "live_document")


@pytest.fixture
def flight_in_progress(pilot, link_id):
    pilot.send_messages(
        bodies.create_position_message(),
        bodies.create_track_message([bodies.START_TIME]),
        bodies.create_prediction_message(),
    )


def count_live_rows(server):
    return sum(server.count_rows(name) for name in LIVE_TABLE_NAMES)


def test_position_without_audience_is_not_stored(server, pilot):
    assert pilot.send_messages(bodies.create_position_message()) == ["no_audience"]
    assert count_live_rows(server) == 0


def test_live_data_is_deleted_with_last_audience(server, pilot, link_id, flight_in_progress):
    pilot.end_link(link_id)

    assert count_live_rows(server) == 0


def test_group_keeps_position_and_track(server, pilot, group_id, link_id, flight_in_progress):
    pilot.share_live(group_id)

    pilot.end_link(link_id)

    assert count_live_rows(server) == 2


@pytest.mark.parametrize(("hours", "expected_row_count"), [(95, 3), (97, 0)])
def test_job_deletes_live_data_after_four_days(
    server, flight_in_progress, hours, expected_row_count
):
    server.clock.advance(hours=hours)

    server.run_jobs()

    assert count_live_rows(server) == expected_row_count


def test_job_deletes_ended_link_after_four_days(server, pilot, link_id):
    pilot.end_link(link_id)
    server.clock.advance(hours=97)

    server.run_jobs()

    assert server.count_rows("chase_link") == 0
