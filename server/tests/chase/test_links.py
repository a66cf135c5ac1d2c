import pytest

from tests.support.user import get_error


def post_request(pilot, driver, link_id="link"):
    return pilot.post("/chase/links", {"id": link_id, "driverId": driver.id})


def get_end_reason(user):
    return user.get_json("/chase")["endedLink"]["endReason"]


def test_connected_driver_gets_request_event(pilot, driver):
    with driver.open_socket() as socket:
        pilot.request_driver(driver)

        assert socket.receive_event("chase_request")["link"]["pilot"]["displayName"] == "pilot"


def test_suspended_driver_gets_request_on_connecting(pilot, driver):
    link_id = pilot.request_driver(driver)

    with driver.open_socket() as socket:
        assert [link["id"] for link in socket.initial_state["requests"]] == [link_id]


def test_pilot_is_told_of_acceptance(pilot, driver):
    link_id = pilot.request_driver(driver)
    with pilot.open_socket() as socket:
        driver.post(f"/chase/links/{link_id}/accept")

        assert socket.receive_event("chase_state")["link"]["state"] == "active"


def test_pilot_sees_that_driver_declined(pilot, driver):
    driver.end_link(pilot.request_driver(driver))

    assert get_end_reason(pilot) == "declined"


@pytest.mark.parametrize(("is_recovered", "reason"), [(False, "ended"), (True, "recovered")])
def test_partner_sees_why_link_ended(pilot, driver, link_id, is_recovered, reason):
    pilot.end_link(link_id, is_recovered)

    assert get_end_reason(driver) == reason


def test_pilot_cannot_accept_own_request(pilot, driver):
    response = pilot.post(f"/chase/links/{pilot.request_driver(driver)}/accept")

    assert get_error(response) == (403, "driver_required")


def test_new_request_cancels_unanswered_one(pilot, driver, member):
    first_link_id = pilot.request_driver(driver)

    pilot.request_driver(member)

    assert get_error(driver.post(f"/chase/links/{first_link_id}/accept")) == (409, "link_ended")


def test_pilot_with_active_driver_cannot_ask_another(pilot, member, link_id):
    assert get_error(post_request(pilot, member)) == (409, "link_active")


def test_repeated_request_does_not_reopen_ended_link(pilot, driver, link_id):
    pilot.end_link(link_id)

    post_request(pilot, driver, link_id)

    assert pilot.get_json("/chase")["link"] is None


def test_pilot_cannot_be_own_driver(pilot, group_id):
    assert get_error(post_request(pilot, pilot)) == (404, "driver_not_found")


def test_group_expiry_does_not_end_link(server, pilot, group_id, link_id):
    pilot.expire_group(group_id)
    server.run_jobs()

    assert pilot.get_json("/chase")["link"]["state"] == "active"


def test_removal_from_only_common_group_ends_link(pilot, group_id, driver, link_id):
    pilot.delete(f"/groups/{group_id}/members/{driver.id}")

    assert get_end_reason(pilot) == "leftGroup"


def test_deleting_only_common_group_ends_link(pilot, group_id, link_id):
    pilot.delete(f"/groups/{group_id}")

    assert get_end_reason(pilot) == "leftGroup"


def test_link_survives_while_another_group_is_common(pilot, group_id, driver, link_id):
    pilot.add_member(pilot.create_group(), driver)

    driver.post(f"/groups/{group_id}/leave")

    assert pilot.get_json("/chase")["link"]["state"] == "active"


def test_candidates_list_teammates_then_drivers_once_each(server, pilot, member):
    event_id = pilot.create_group(type="event", name="Fiesta")
    pilot.add_member(event_id, member)
    pilot.add_member(event_id, server.sign_in("anna", premium=True))
    pilot.add_member(event_id, server.sign_in("ben", mode="driver"))

    candidates = pilot.get_json("/chase/candidates")["items"]

    assert [(each["displayName"], each["groupName"]) for each in candidates] == [
        ("member", "Dawn Patrol"),
        ("ben", "Fiesta"),
        ("anna", "Fiesta"),
    ]
