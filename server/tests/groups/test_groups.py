import pytest

from tests.support.bodies import create_group_body, create_image_file
from tests.support.user import get_error


def get_status(user, group_id):
    return user.get_json(f"/groups/{group_id}")["status"]


def test_creator_is_owner(pilot, group_id):
    group = pilot.get_json(f"/groups/{group_id}")

    assert (group["role"], group["owner"]["id"], group["memberCount"]) == ("owner", pilot.id, 1)


def test_repeated_creation_makes_one_group(pilot, group_id):
    pilot.create_group(id=group_id)

    assert pilot.list_values("/groups", "id") == [group_id]


def test_id_of_another_owner_is_refused(member, group_id):
    assert get_error(member.post("/groups", create_group_body(id=group_id))) == (409, "id_in_use")


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " ab "},
        {"name": "x" * 41},
        {"type": "club"},
        {"timeZone": "Mars/Olympus"},
        {"endDate": "9999-12-31"},
        {"endDate": "2026-02-30"},
    ],
)
def test_invalid_field_is_named_in_refusal(pilot, overrides):
    response = pilot.post("/groups", create_group_body(**overrides))

    assert response.status_code == 422
    assert response.json()["message"].startswith(next(iter(overrides)))


def test_end_before_start_is_refused(pilot, group_id):
    response = pilot.patch(f"/groups/{group_id}", {"endDate": "2026-09-30"})

    assert get_error(response) == (422, "invalid_dates")


@pytest.mark.parametrize(("minutes", "expected"), [(59, "active"), (60, "expired")])
def test_end_date_lasts_until_midnight_in_group_time_zone(server, pilot, minutes, expected):
    group_id = pilot.create_group(endDate="2026-10-03")

    server.clock.advance(hours=15, minutes=minutes)

    assert get_status(pilot, group_id) == expected


def test_end_date_of_yesterday_expires_group(pilot, group_id):
    pilot.expire_group(group_id)

    assert get_status(pilot, group_id) == "expired"


def test_extension_to_today_reactivates_group(pilot, group_id):
    pilot.expire_group(group_id)

    pilot.post(f"/groups/{group_id}/extend", {"endDate": "2026-10-03"})

    assert get_status(pilot, group_id) == "active"


@pytest.mark.parametrize(
    ("end_date", "code"), [("2026-10-02", "end_date_in_past"), ("2026-10-05", "end_date_too_early")]
)
def test_extension_to_earlier_date_is_refused(pilot, group_id, end_date, code):
    assert get_error(pilot.post(f"/groups/{group_id}/extend", {"endDate": end_date})) == (422, code)


def test_admin_cannot_change_dates(pilot, group_id, member):
    pilot.promote_member(group_id, member)

    response = member.patch(f"/groups/{group_id}", {"endDate": "2026-10-20"})

    assert get_error(response) == (403, "owner_required")


@pytest.mark.parametrize(
    ("update", "keeps_image"), [({"name": "New"}, True), ({"imageId": None}, False)]
)
def test_only_explicit_null_removes_image(pilot, update, keeps_image):
    group_id = pilot.create_group(imageId=pilot.upload_media("image", create_image_file()))

    pilot.patch(f"/groups/{group_id}", update)

    assert bool(pilot.get_json(f"/groups/{group_id}")["imageId"]) == keeps_image


def test_list_has_invitations_first_and_expired_groups_last(server, pilot):
    pilot.expire_group(pilot.create_group(name="A expired"))
    pilot.create_group(name="B active")
    inviter = server.sign_in("inviter", premium=True)
    inviting_group_id = inviter.create_group(name="C inviting")
    inviter.post(f"/groups/{inviting_group_id}/invitations", {"email": pilot.email})

    assert pilot.list_values("/groups", "name") == ["C inviting", "B active", "A expired"]


def test_pages_cover_list_once(pilot):
    for name in ("One", "Two", "Three"):
        pilot.create_group(name=name)

    first = pilot.get_json("/groups", limit=2)
    second = pilot.get_json("/groups", limit=2, offset=first["nextOffset"])

    assert [group["name"] for group in first["items"] + second["items"]] == ["One", "Three", "Two"]
    assert (second["totalCount"], second["nextOffset"]) == (3, None)


def test_deleted_group_disappears_for_members(pilot, group_id, member):
    pilot.delete(f"/groups/{group_id}")

    assert member.list_values("/groups", "id") == []
