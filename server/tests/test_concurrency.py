from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from driftline.table import generate_id

CALLER_COUNT = 8


def run_concurrently(requests):
    """Return the sorted status codes of requests that start at the same moment."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(executor.map(send_request, requests))


@pytest.fixture
def members(server, pilot, group_id):
    users = [server.sign_in(f"user{index}", premium=True) for index in range(CALLER_COUNT)]
    return [pilot.add_member(group_id, user) for user in users]


def list_roles(user, group_id):
    return user.list_values(f"/groups/{group_id}/members", "role")


def test_concurrent_transfers_leave_one_owner(pilot, group_id, members):
    path = f"/groups/{group_id}/transfer"

    statuses = run_concurrently([partial(pilot.post, path, {"userId": m.id}) for m in members])

    assert statuses == [204] + [403] * (CALLER_COUNT - 1)
    assert list_roles(pilot, group_id).count("owner") == 1


def test_transfer_to_leaving_member_leaves_one_owner(pilot, group_id, member):
    run_concurrently(
        [
            partial(pilot.post, f"/groups/{group_id}/transfer", {"userId": member.id}),
            partial(member.post, f"/groups/{group_id}/leave"),
        ]
    )

    assert list_roles(pilot, group_id).count("owner") == 1


def test_concurrent_joins_and_approvals_make_one_membership(server, pilot, group_id):
    guest = server.sign_in("guest", mode="driver")
    join = partial(guest.join_group, pilot.get_invite_code(group_id))
    approve = partial(pilot.post, f"/groups/{group_id}/members/{guest.id}/approve")

    join_statuses = run_concurrently([join] * CALLER_COUNT)
    mixed_statuses = run_concurrently([join, approve] * CALLER_COUNT)

    assert set(join_statuses + mixed_statuses) == {200, 204}
    assert list_roles(pilot, group_id) == ["owner", "member"]


def test_concurrent_uses_of_sign_in_code_give_one_token(server):
    verify = partial(server.verify_code, "a@example.com", server.request_code("a@example.com"))

    assert run_concurrently([verify] * CALLER_COUNT) == [200] + [400] * (CALLER_COUNT - 1)


def test_concurrent_uses_of_receipt_unlock_one_account(members):
    body = {"receipt": "dev:1900000000000:purchase"}

    statuses = run_concurrently([partial(m.post, "/subscriptions/receipts", body) for m in members])

    assert statuses == [200] + [409] * (CALLER_COUNT - 1)


def test_concurrent_chase_requests_leave_one_open(server, pilot, members):
    bodies = [{"id": generate_id(), "driverId": member.id} for member in members]

    run_concurrently([partial(pilot.post, "/chase/links", body) for body in bodies])

    assert len(server.execute_sql("SELECT id FROM chase_link WHERE state != 'ended'")) == 1


def test_driver_accepting_many_pilots_at_once_gets_one(driver, members):
    paths = [f"/chase/links/{member.request_driver(driver)}/accept" for member in members]

    statuses = run_concurrently([partial(driver.post, path) for path in paths])

    assert statuses == [204] + [409] * (CALLER_COUNT - 1)


def test_more_writers_than_worker_threads_all_succeed(pilot):
    update = partial(pilot.patch, "/users/me", {"theme": "dark"})

    assert run_concurrently([update] * 100) == [204] * 100
