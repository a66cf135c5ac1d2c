import pytest

from driftline.realtime import group_feed
from tests.support import bodies
from tests.support.bodies import START_TIME, create_position_message


@pytest.fixture
def sharer(member, group_id):
    member.share_live(group_id)
    member.send_messages(create_position_message(START_TIME - 9000, [group_id]))
    return member


@pytest.fixture
def without_periodic_refresh(monkeypatch):
    """Only a refresh that a change triggers arrives before the socket's timeout."""
    monkeypatch.setattr(group_feed, "MIN_REFRESH_INTERVAL_S", 3600)
    monkeypatch.setattr(group_feed, "MAX_REFRESH_INTERVAL_S", 3600)


def load_visible_user_ids(viewer, group_id):
    with viewer.open_socket() as socket:
        return [position["userId"] for position in socket.watch_group(group_id)["positions"]]


def test_snapshot_names_sharers(driver, group_id, sharer):
    with driver.open_socket() as socket:
        snapshot = socket.watch_group(group_id)

    assert snapshot["isSnapshot"]
    assert [(each["displayName"], each["role"]) for each in snapshot["sharers"]] == [
        ("member", "pilot")
    ]


def test_update_has_only_newest_position_of_those_who_moved(pilot, driver, group_id, sharer):
    pilot.share_live(group_id)
    pilot.send_messages(create_position_message(START_TIME, [group_id]))
    with driver.open_socket() as socket:
        socket.watch_group(group_id)

        sharer.send_messages(
            create_position_message(START_TIME - 2000, [group_id], lat=36),
            create_position_message(START_TIME, [group_id], lat=37),
        )

        update = socket.receive_event("group_positions")
    assert ([position["lat"] for position in update["positions"]], update["sharers"]) == ([37], [])


def test_group_ids_alone_do_not_share(pilot, member, group_id, link_id):
    pilot.send_messages(create_position_message(START_TIME, [group_id]))

    assert load_visible_user_ids(member, group_id) == []


def test_position_that_omits_group_is_hidden_from_it(driver, group_id, sharer):
    sharer.send_messages(create_position_message(START_TIME, [f"{group_id}2"]))

    assert load_visible_user_ids(driver, group_id) == []


def test_driver_is_seen_only_by_chosen_group(pilot, driver, group_id):
    other_id = pilot.create_group()
    pilot.add_member(other_id, driver)
    driver.share_live(other_id, "driver")

    driver.send_messages(create_position_message(START_TIME, [group_id, other_id]))

    assert load_visible_user_ids(pilot, group_id) == []
    assert load_visible_user_ids(pilot, other_id) == [driver.id]


def test_outsider_sees_nobody(server, group_id, sharer):
    assert load_visible_user_ids(server.sign_in("outsider"), group_id) == []


def test_group_does_not_receive_prediction(driver, group_id, sharer):
    with driver.open_socket() as socket:
        socket.watch_group(group_id)

        sharer.send_messages(bodies.create_prediction_message())

        assert socket.receive_queued_events() == []


@pytest.mark.usefixtures("without_periodic_refresh")
@pytest.mark.parametrize(
    "stop_sharing",
    [
        lambda owner, sharer, group_id: sharer.delete(f"/live/shares/{group_id}"),
        lambda owner, sharer, group_id: sharer.delete("/live/shares"),
        lambda owner, sharer, group_id: sharer.post(f"/groups/{group_id}/leave"),
        lambda owner, sharer, group_id: sharer.delete("/users/me"),
        lambda owner, sharer, group_id: sharer.post("/auth/sign-out"),
        lambda owner, sharer, group_id: owner.delete(f"/groups/{group_id}/members/{sharer.id}"),
        lambda owner, sharer, group_id: owner.expire_group(group_id),
    ],
    ids=["unshare", "stop_all", "leave", "delete_account", "sign_out", "removal", "expiry"],
)
def test_sharer_disappears_from_open_socket_at_once(pilot, driver, group_id, sharer, stop_sharing):
    with driver.open_socket() as socket:
        socket.watch_group(group_id)

        stop_sharing(pilot, sharer, group_id)

        assert socket.receive_event("group_positions")["removedUserIds"] == [sharer.id]


def test_midnight_expiry_hides_sharer_before_job_runs(server, driver, group_id, sharer):
    with driver.open_socket() as socket:
        socket.watch_group(group_id)

        server.clock.advance(days=9)

        assert socket.receive_event("group_positions")["removedUserIds"] == [sharer.id]


def test_extension_does_not_resume_sharing(server, pilot, group_id, sharer):
    server.clock.advance(days=9)

    pilot.post(f"/groups/{group_id}/extend", {"endDate": "2026-12-01"})

    assert sharer.get_json("/live/shares")["shares"] == []


@pytest.mark.usefixtures("without_periodic_refresh")
def test_removed_watcher_gets_empty_snapshot_at_once(pilot, driver, group_id, sharer):
    with driver.open_socket() as socket:
        socket.watch_group(group_id)

        pilot.delete(f"/groups/{group_id}/members/{driver.id}")

        event = socket.receive_event("group_positions")
    assert (event["isSnapshot"], event["positions"]) == (True, [])


def test_removed_sharer_is_told_that_sharing_stopped(pilot, group_id, sharer):
    with sharer.open_socket() as socket:
        pilot.delete(f"/groups/{group_id}/members/{sharer.id}")

        assert socket.receive_event("live_shares")["shares"] == []


def test_join_request_is_announced_only_to_admins(server, pilot, driver, group_id):
    with pilot.open_socket() as admin_socket, driver.open_socket() as member_socket:
        server.sign_in("guest", mode="driver").join_group(pilot.get_invite_code(group_id))

        assert admin_socket.receive_event("group_changed")["change"] == "requested"
        assert member_socket.receive_queued_events() == []
