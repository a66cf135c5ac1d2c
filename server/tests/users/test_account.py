from tests.support import bodies
from tests.support.user import get_error


def test_default_name_does_not_reveal_address(server):
    result = server.verify_code("anna@example.com", server.request_code("anna@example.com"))

    assert result.json()["account"]["displayName"] == "Balloonist"


def test_update_keeps_omitted_fields(pilot):
    pilot.patch("/users/me", {"units": "imperial"})

    account = pilot.get_json("/users/me")

    assert (account["units"], account["displayName"]) == ("imperial", "pilot")


def test_name_is_stored_as_one_line(pilot):
    pilot.patch("/users/me", {"displayName": "  Zoë\n\u202eMüller "})

    assert pilot.get_json("/users/me")["displayName"] == "Zoë Müller"


def test_blank_name_is_refused(pilot):
    assert get_error(pilot.patch("/users/me", {"displayName": "  "})) == (422, "invalid_request")


def test_deletion_leaves_no_trace_of_account(server, pilot, group_id, link_id):
    pilot.upload_flight()
    pilot.share_flight(group_id)
    pilot.share_live(group_id)
    pilot.send_messages(
        bodies.create_position_message(),
        bodies.create_track_message([bodies.START_TIME]),
        bodies.create_plan_message(),
        bodies.create_crew_message(link_id),
    )
    server.request_code(pilot.email)

    pilot.delete("/users/me", headers={"Idempotency-Key": "key"}).raise_for_status()

    dump = server.dump_database()
    assert pilot.id not in dump
    assert pilot.email not in dump
    assert server.count_rows("media_content") == 0


def test_deletion_passes_group_to_admin_before_earlier_member(pilot, group_id, driver, member):
    pilot.promote_member(group_id, member)

    pilot.delete("/users/me")

    assert driver.get_json(f"/groups/{group_id}")["owner"]["id"] == member.id


def test_deletion_removes_group_without_other_members(server, pilot, group_id):
    pilot.delete("/users/me")

    assert server.count_rows("group") == 0


def test_job_forgets_address_whose_invitation_was_withdrawn(server, pilot, group_id):
    for email in ("kept@example.com", "withdrawn@example.com"):
        pilot.post(f"/groups/{group_id}/invitations", {"email": email})
    _, withdrawn_id = pilot.list_values(f"/groups/{group_id}/members", "userId", state="invited")
    pilot.delete(f"/groups/{group_id}/members/{withdrawn_id}")

    server.run_jobs()

    emails = server.execute_sql("SELECT email FROM user ORDER BY email")
    assert emails == [("kept@example.com",), (pilot.email,)]
