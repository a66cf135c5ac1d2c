import pytest

from tests.support.user import get_error


def invite_address(admin, group_id):
    return admin.post(f"/groups/{group_id}/invitations", {"email": "new@example.com"})


def withdraw_invitation(admin, group_id):
    [user_id] = admin.list_values(f"/groups/{group_id}/members", "userId", state="invited")
    admin.delete(f"/groups/{group_id}/members/{user_id}").raise_for_status()


def run_jobs_after(server, **duration):
    server.clock.advance(**duration)
    server.run_jobs()


@pytest.fixture
def undelivered_invitation(server, pilot, group_id):
    server.mailer.is_down = True
    invite_address(pilot, group_id).raise_for_status()
    server.mailer.is_down = False


def test_mail_has_invite_link(server, pilot, group_id):
    invite_address(pilot, group_id)

    [mail] = server.mailer.mails
    assert f"http://localhost:8000/join/{pilot.get_invite_code(group_id)}" in mail.body


def test_mail_is_sent_once_after_outage(server, undelivered_invitation):
    run_jobs_after(server, minutes=1)
    run_jobs_after(server, hours=1)

    assert [mail.recipient for mail in server.mailer.mails] == ["new@example.com"]


def test_new_mail_is_sent_before_retries(server, pilot, group_id, undelivered_invitation):
    server.clock.advance(minutes=2)

    pilot.post(f"/groups/{group_id}/invitations", {"email": "later@example.com"})

    assert server.mailer.mails[0].recipient == "later@example.com"


def test_retry_has_current_invite_code(server, pilot, group_id, undelivered_invitation):
    pilot.post(f"/groups/{group_id}/regenerate-code")

    run_jobs_after(server, minutes=1)

    assert pilot.get_invite_code(group_id) in server.mailer.mails[0].body


def test_withdrawn_invitation_is_not_mailed(server, pilot, group_id, undelivered_invitation):
    withdraw_invitation(pilot, group_id)

    run_jobs_after(server, minutes=1)

    assert server.mailer.mails == []


def test_accepted_invitation_is_not_mailed(server, group_id, undelivered_invitation):
    server.sign_in("new", mode="driver").post(f"/groups/{group_id}/accept")

    run_jobs_after(server, minutes=1)

    assert server.mailer.mails == []


def test_retries_end_after_three_days(server, undelivered_invitation):
    run_jobs_after(server, days=3, minutes=1)

    assert server.mailer.mails == []


def test_address_gets_at_most_twenty_invitations_a_day(pilot, group_id):
    for _ in range(20):
        invite_address(pilot, group_id)
        withdraw_invitation(pilot, group_id)

    assert get_error(invite_address(pilot, group_id)) == (429, "rate_limited")
