from tests.support.bodies import create_group_body

KEY = {"Idempotency-Key": "first"}


def test_repeated_write_is_applied_once(pilot, group_id):
    pilot.post(f"/groups/{group_id}/regenerate-code", headers=KEY)
    code = pilot.get_invite_code(group_id)

    pilot.post(f"/groups/{group_id}/regenerate-code", headers=KEY)

    assert pilot.get_invite_code(group_id) == code


def test_repeated_write_succeeds_after_caller_lost_permission(pilot, group_id, member):
    path, body = f"/groups/{group_id}/transfer", {"userId": member.id}

    statuses = [pilot.post(path, body, headers=KEY).status_code for _ in range(2)]

    assert statuses == [204, 204]


def test_refused_write_does_not_use_its_key(server):
    user = server.sign_in("user")
    user.post("/groups", create_group_body(), headers=KEY)
    server.sign_in("user", premium=True)

    user.post("/groups", create_group_body(), headers=KEY)

    assert user.get_json("/groups")["totalCount"] == 1


def test_keys_of_two_users_do_not_collide(pilot, member):
    pilot.patch("/users/me", {"theme": "dark"}, headers=KEY)

    member.patch("/users/me", {"theme": "dark"}, headers=KEY)

    assert member.get_json("/users/me")["theme"] == "dark"
