import pytest

from tests.support.user import get_error


def transfer_ownership(owner, group_id, user):
    return owner.post(f"/groups/{group_id}/transfer", {"userId": user.id})


def test_transfer_makes_previous_owner_admin(pilot, group_id, member):
    transfer_ownership(pilot, group_id, member)

    members = pilot.get_json(f"/groups/{group_id}/members")["items"]

    assert {each["userId"]: each["role"] for each in members} == {
        member.id: "owner",
        pilot.id: "admin",
    }


def test_transfer_to_oneself_keeps_owner(pilot, group_id):
    transfer_ownership(pilot, group_id, pilot)

    assert pilot.get_json(f"/groups/{group_id}")["role"] == "owner"


def test_transfer_to_pending_member_is_refused(server, pilot, group_id):
    requester = server.sign_in("requester", mode="driver")
    requester.join_group(pilot.get_invite_code(group_id))

    assert get_error(transfer_ownership(pilot, group_id, requester)) == (409, "member_not_active")


def test_owner_can_leave_after_transfer(pilot, group_id, member):
    transfer_ownership(pilot, group_id, member)

    pilot.post(f"/groups/{group_id}/leave")

    assert member.list_values(f"/groups/{group_id}/members", "userId") == [member.id]


def test_admin_cannot_remove_owner(pilot, group_id, member):
    pilot.promote_member(group_id, member)

    response = member.delete(f"/groups/{group_id}/members/{pilot.id}")

    assert get_error(response) == (409, "transfer_required")


def test_admin_cannot_remove_admin(pilot, group_id, member, driver):
    pilot.promote_member(group_id, member)
    pilot.promote_member(group_id, driver)

    response = member.delete(f"/groups/{group_id}/members/{driver.id}")

    assert get_error(response) == (403, "owner_required")


def test_removed_admin_returns_as_requesting_member(pilot, group_id, member):
    pilot.promote_member(group_id, member)
    pilot.delete(f"/groups/{group_id}/members/{member.id}")

    group = member.join_group(pilot.get_invite_code(group_id)).json()

    assert (group["state"], group["role"]) == ("requested", "member")


def test_removal_unshares_member_flights(pilot, group_id, member):
    member.upload_flight()
    member.share_flight(group_id)

    pilot.delete(f"/groups/{group_id}/members/{member.id}")

    assert pilot.list_values(f"/groups/{group_id}/flights", "id") == []


@pytest.mark.parametrize("state", ["invited", "requested"])
def test_member_cannot_list_pending_members(group_id, member, state):
    response = member.get(f"/groups/{group_id}/members?state={state}")

    assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize(("search", "expected"), [("MEM ", ["member"]), ("%", []), ("' OR 1", [])])
def test_search_matches_literal_text(pilot, group_id, member, search, expected):
    path = f"/groups/{group_id}/members"

    assert pilot.list_values(path, "displayName", search=search) == expected


@pytest.mark.parametrize("search", ["örjan", "ORJAN", "weiss"])
def test_search_ignores_case_and_accents(pilot, group_id, member, search):
    member.patch("/users/me", {"displayName": "Örjan Weiß"})

    assert pilot.list_values(f"/groups/{group_id}/members", "userId", search=search) == [member.id]


def test_accented_name_is_sorted_with_its_base_letter(pilot, group_id, driver, member):
    driver.patch("/users/me", {"displayName": "Émile"})

    names = pilot.list_values(f"/groups/{group_id}/members", "displayName")

    assert names == ["pilot", "Émile", "member"]
