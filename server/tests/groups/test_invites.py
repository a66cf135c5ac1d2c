import pytest

from tests.support.user import get_error


@pytest.fixture
def guest(server):
    return server.sign_in("guest", mode="driver")


@pytest.fixture
def code(pilot, group_id):
    return pilot.get_invite_code(group_id)


def invite_address(admin, group_id, email):
    return admin.post(f"/groups/{group_id}/invitations", {"email": email})


def get_state(user, group_id):
    return user.get_json(f"/groups/{group_id}")["state"]


def test_code_creates_request_that_admin_sees(pilot, group_id, guest, code):
    guest.join_group(code)

    path = f"/groups/{group_id}/members"
    assert pilot.list_values(path, "userId", state="requested") == [guest.id]


def test_approval_activates_member(pilot, group_id, guest):
    pilot.add_member(group_id, guest)

    assert pilot.list_values(f"/groups/{group_id}/members", "userId") == [pilot.id, guest.id]


def test_rejection_removes_request(pilot, group_id, guest, code):
    guest.join_group(code)

    pilot.delete(f"/groups/{group_id}/members/{guest.id}")

    assert guest.list_values("/groups", "id") == []


def test_typed_code_ignores_case_spaces_and_dashes(guest, code):
    assert guest.join_group(f" {code[:5].lower()}- {code[5:]}").json()["state"] == "requested"


def test_regeneration_voids_old_code(pilot, group_id, guest, code):
    pilot.post(f"/groups/{group_id}/regenerate-code")

    assert get_error(guest.join_group(code)) == (404, "invite_not_found")


def test_member_does_not_see_code(group_id, member):
    assert member.get_json(f"/groups/{group_id}")["invite"] is None


def test_invitation_waits_for_first_sign_in(server, pilot, group_id):
    invite_address(pilot, group_id, " New@Example.com")

    assert server.sign_in("new").list_values("/groups", "state") == ["invited"]


def test_invited_list_does_not_reveal_account(pilot, group_id, guest):
    invite_address(pilot, group_id, guest.email)

    [invited] = pilot.get_json(f"/groups/{group_id}/members", state="invited")["items"]

    assert (invited["displayName"], invited["isDriver"]) == (guest.email, False)


def test_accepted_invitation_needs_no_approval(pilot, group_id, guest):
    invite_address(pilot, group_id, guest.email)

    guest.post(f"/groups/{group_id}/accept")

    assert get_state(guest, group_id) == "active"


def test_invited_user_joins_at_once_with_link(pilot, group_id, guest, code):
    invite_address(pilot, group_id, guest.email)

    assert guest.join_group(code).json()["state"] == "active"


def test_declined_invitation_disappears(pilot, group_id, guest):
    invite_address(pilot, group_id, guest.email)

    guest.post(f"/groups/{group_id}/leave")

    assert pilot.list_values(f"/groups/{group_id}/members", "userId", state="invited") == []


def test_admin_cannot_accept_for_invited_user(pilot, group_id, guest):
    invite_address(pilot, group_id, guest.email)

    response = pilot.post(f"/groups/{group_id}/members/{guest.id}/approve")

    assert get_error(response) == (409, "invitation_pending")


def test_inviting_requester_approves_request(pilot, group_id, guest, code):
    guest.join_group(code)

    invite_address(pilot, group_id, guest.email)

    assert get_state(guest, group_id) == "active"


def test_page_links_to_app(server, code):
    assert f'href="driftline://join/{code}"' in server.client.get(f"/join/{code}").text


def test_page_shows_group_name_as_text(server, pilot):
    code = pilot.get_invite_code(pilot.create_group(name="<b>A & B</b>"))

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in server.client.get(f"/join/{code}").text


def test_page_explains_unknown_code(server):
    response = server.client.get("/join/WRONG")

    assert response.status_code == 404
    assert "Invitation not found" in response.text


def test_expired_group_takes_no_request(pilot, group_id, guest, code):
    pilot.expire_group(group_id)

    assert get_error(guest.join_group(code)) == (409, "group_expired")


def test_invitation_to_expired_group_cannot_be_accepted(pilot, group_id, guest):
    invite_address(pilot, group_id, guest.email)
    pilot.expire_group(group_id)

    assert get_error(guest.post(f"/groups/{group_id}/accept")) == (409, "group_expired")
