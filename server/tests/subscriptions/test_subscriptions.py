import pytest

from driftline.clock import DAY_MILLIS
from driftline.subscriptions.verifier import NoStoreReceiptVerifier
from tests.support import bodies
from tests.support.user import get_error

PREMIUM_REQUIRED = (403, "premium_required")


@pytest.fixture
def free_pilot(server):
    return server.sign_in("free")


def submit_receipt(user, day_count=30):
    receipt = f"dev:{bodies.START_TIME + day_count * DAY_MILLIS}:purchase"
    return user.post("/subscriptions/receipts", {"receipt": receipt})


def test_receipt_gives_premium_until_its_end(free_pilot):
    account = submit_receipt(free_pilot).json()

    assert account["premium"]
    assert account["premiumUntil"] == bodies.START_TIME + 30 * DAY_MILLIS


def test_receipt_unlocks_only_one_account(server, free_pilot):
    submit_receipt(free_pilot)

    assert get_error(submit_receipt(server.sign_in("other"))) == (409, "receipt_in_use")


def test_unverified_receipt_is_refused(free_pilot):
    response = free_pilot.post("/subscriptions/receipts", {"receipt": "forged"})

    assert get_error(response) == (422, "invalid_receipt")


def test_server_without_store_accepts_no_receipt(server, free_pilot):
    server.state.receipt_verifier = NoStoreReceiptVerifier()

    assert get_error(submit_receipt(free_pilot)) == (409, "store_not_connected")


def test_lapsed_receipt_ends_premium(free_pilot):
    submit_receipt(free_pilot)

    assert not submit_receipt(free_pilot, day_count=-1).json()["premium"]


def test_lapsed_receipt_keeps_operator_grant(pilot):
    assert submit_receipt(pilot, day_count=-1).json()["premium"]


def test_client_cannot_grant_itself_premium(free_pilot):
    free_pilot.patch("/users/me", {"premium": True, "premiumUntil": bodies.START_TIME * 2})

    assert not free_pilot.get_json("/users/me")["premium"]


def test_premium_ends_on_time_before_job_runs(server, free_pilot):
    submit_receipt(free_pilot, day_count=1)
    server.clock.advance(days=1)

    assert get_error(free_pilot.post("/groups", bodies.create_group_body())) == PREMIUM_REQUIRED


def test_job_stores_lapse(server, free_pilot):
    submit_receipt(free_pilot, day_count=1)
    server.clock.advance(days=1)

    server.run_jobs()

    assert server.execute_sql("SELECT premium FROM user") == [(0,)]


def test_free_pilot_cannot_join(pilot, group_id, free_pilot):
    assert get_error(free_pilot.join_group(pilot.get_invite_code(group_id))) == PREMIUM_REQUIRED


def test_free_driver_cannot_share_as_pilot(driver, group_id):
    assert get_error(driver.put(f"/live/shares/{group_id}", {"role": "pilot"})) == PREMIUM_REQUIRED


def test_lapse_blocks_new_shares(server, pilot, group_id):
    pilot.upload_flight()
    server.sign_in("pilot", premium=False)

    assert get_error(pilot.put(f"/flights/flight/shares/{group_id}")) == PREMIUM_REQUIRED


def test_lapse_keeps_shared_flights(server, pilot, group_id):
    pilot.upload_flight()
    pilot.share_flight(group_id)

    server.sign_in("pilot", premium=False)
    server.run_jobs()

    assert pilot.list_values(f"/groups/{group_id}/flights", "id") == ["flight"]


def test_lapse_does_not_interrupt_chase(server, pilot, link_id):
    server.sign_in("pilot", premium=False)
    server.run_jobs()

    refusals = pilot.send_messages(
        bodies.create_position_message(), bodies.create_prediction_message()
    )

    assert refusals == [None, None]


@pytest.mark.parametrize(("hours", "expected_count"), [(95, 1), (96, 0)])
def test_live_share_of_pilot_ends_four_days_after_lapse(
    server, pilot, group_id, hours, expected_count
):
    pilot.share_live(group_id)
    server.sign_in("pilot", premium=False)
    server.clock.advance(hours=hours)

    server.run_jobs()

    assert len(pilot.get_json("/live/shares")["shares"]) == expected_count


def test_chase_ends_four_days_after_lapse_of_pilot(server, pilot, link_id):
    server.sign_in("pilot", premium=False)
    server.clock.advance(days=4)

    server.run_jobs()

    assert pilot.get_json("/chase")["link"] is None


@pytest.mark.parametrize(
    ("phase", "silent_hours", "is_linked"),
    [("flying", 1, True), ("landed", 1, True), ("preparing", 1, False), ("flying", 25, False)],
)
def test_grace_period_extends_to_end_of_flight(
    server, pilot, link_id, phase, silent_hours, is_linked
):
    server.sign_in("pilot", premium=False)
    server.clock.advance(hours=95)
    pilot.send_messages(bodies.create_position_message(phase=phase))
    server.clock.advance(hours=silent_hours)

    server.run_jobs()

    assert (pilot.get_json("/chase")["link"] is not None) == is_linked


def test_lapse_does_not_affect_driver(server, group_id, driver, link_id):
    driver.share_live(group_id, "driver")
    server.sign_in("driver", premium=False)
    server.clock.advance(days=4)

    server.run_jobs()

    assert (server.count_rows("live_share"), bool(driver.get_json("/chase")["link"])) == (1, True)
