import pytest

from driftline.groups.models import MAX_MEMBERSHIP_COUNT
from tests.support.user import get_error


@pytest.fixture
def requesters(server, pilot, group_id):
    users = [server.sign_in(f"requester{index}", premium=True) for index in range(3)]
    for user in users:
        user.join_group(pilot.get_invite_code(group_id)).raise_for_status()
    return users


def post_approvals(admin, group_id, user_ids):
    return admin.post(f"/groups/{group_id}/approvals", {"userIds": user_ids})


def list_member_ids(admin, group_id, state):
    return set(admin.list_values(f"/groups/{group_id}/members", "userId", state=state))


def test_only_listed_requests_are_approved(pilot, group_id, requesters):
    listed_ids = [user.id for user in requesters[:2]]

    post_approvals(pilot, group_id, listed_ids)

    assert list_member_ids(pilot, group_id, "active") == {pilot.id, *listed_ids}


def test_rejected_request_is_skipped(pilot, group_id, requesters):
    rejected, waiting, _ = requesters
    pilot.delete(f"/groups/{group_id}/members/{rejected.id}")

    post_approvals(pilot, group_id, [rejected.id, waiting.id])

    assert list_member_ids(pilot, group_id, "active") == {pilot.id, waiting.id}


def test_request_to_another_group_is_not_approved(pilot, group_id, requesters):
    post_approvals(pilot, pilot.create_group(), [requesters[0].id])

    assert list_member_ids(pilot, group_id, "active") == {pilot.id}


def test_list_as_long_as_a_full_group_is_accepted(pilot, group_id):
    user_ids = [f"{index:032}" for index in range(MAX_MEMBERSHIP_COUNT)]

    assert post_approvals(pilot, group_id, user_ids).status_code == 204


def test_longer_list_is_refused(pilot, group_id):
    response = post_approvals(pilot, group_id, ["id"] * (MAX_MEMBERSHIP_COUNT + 1))

    assert get_error(response) == (422, "invalid_request")
