import pytest

from tests.support.user import get_error

EMAIL = "anna@example.com"
INVALID_CODE = (400, "invalid_code")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def post_code_request(server, email):
    return server.client.post("/auth/request-code", json={"email": email})


def test_mailed_code_signs_in(server):
    token = server.verify_code(EMAIL, server.request_code(EMAIL)).json()["token"]

    response = server.client.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_only_first_sign_in_is_a_new_account(server):
    results = [server.verify_code(EMAIL, server.request_code(EMAIL)).json() for _ in range(2)]

    assert [result["isNewAccount"] for result in results] == [True, False]


@pytest.mark.parametrize("typed", [" Anna@Example.COM ", "ANNA@example.com\n", f"\u00a0{EMAIL}"])
def test_address_case_and_spaces_are_ignored(server, typed):
    response = server.verify_code(EMAIL, server.request_code(typed))

    assert response.json()["account"]["email"] == EMAIL


def test_spaces_in_code_are_ignored(server):
    code = server.request_code(EMAIL)

    assert server.verify_code(EMAIL, f"{code[:3]} {code[3:]} ").status_code == 200


def test_code_is_stored_only_as_hash(server):
    code = server.request_code(EMAIL)

    [stored_row] = server.execute_sql("SELECT * FROM sign_in_code")

    assert code not in [str(value) for value in stored_row]


def test_code_works_once(server):
    code = server.request_code(EMAIL)
    server.verify_code(EMAIL, code)

    assert get_error(server.verify_code(EMAIL, code)) == INVALID_CODE


def test_code_expires_after_ten_minutes(server):
    code = server.request_code(EMAIL)
    server.clock.advance(minutes=10)

    assert get_error(server.verify_code(EMAIL, code)) == INVALID_CODE


def test_code_does_not_work_for_another_address(server):
    code = server.request_code(EMAIL)

    assert get_error(server.verify_code("ben@example.com", code)) == INVALID_CODE


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(server, wrong_attempt_count, expected_status):
    code = server.request_code(EMAIL)
    for _ in range(wrong_attempt_count):
        server.verify_code(EMAIL, get_wrong_code(code))

    assert server.verify_code(EMAIL, code).status_code == expected_status


def test_code_survives_failure_to_store_token(server):
    code = server.request_code(EMAIL)
    server.execute_sql("ALTER TABLE access_token RENAME TO unavailable")
    server.verify_code(EMAIL, code)
    server.execute_sql("ALTER TABLE unavailable RENAME TO access_token")

    assert server.verify_code(EMAIL, code).status_code == 200


def test_answers_do_not_reveal_whether_address_is_known(server, pilot):
    def collect_answers(email):
        wrong_code = get_wrong_code(server.request_code(email))
        responses = [server.verify_code(email, wrong_code), post_code_request(server, email)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_answers(pilot.email) == collect_answers("unknown@example.com")


def test_sixth_request_for_an_address_is_refused(server):
    statuses = [post_code_request(server, EMAIL).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_address_limit_ends_after_fifteen_minutes(server):
    for _ in range(6):
        post_code_request(server, EMAIL)
    server.clock.advance(minutes=15, seconds=1)

    assert post_code_request(server, EMAIL).status_code == 204


def test_requests_per_client_are_limited_across_addresses(server):
    for index in range(200):
        post_code_request(server, f"user{index}@example.com").raise_for_status()

    assert get_error(post_code_request(server, EMAIL)) == (429, "rate_limited")


@pytest.mark.parametrize("email", ["", "anna", "anna@", f"{EMAIL}\r\nBcc: ben@example.com"])
def test_malformed_address_is_refused(server, email):
    assert get_error(post_code_request(server, email)) == (422, "invalid_request")


def test_job_deletes_expired_codes(server):
    server.request_code(EMAIL)
    server.clock.advance(minutes=10)

    server.run_jobs()

    assert server.count_rows("sign_in_code") == 0


def test_mail_outage_is_reported(server):
    server.mailer.is_down = True

    assert get_error(post_code_request(server, EMAIL)) == (503, "mail_unavailable")


def test_requests_during_mail_outage_do_not_count_against_the_address(server):
    server.mailer.is_down = True
    for _ in range(25):
        post_code_request(server, EMAIL)
    server.mailer.is_down = False

    statuses = [post_code_request(server, EMAIL).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_request_during_mail_outage_keeps_the_mailed_code(server):
    code = server.request_code(EMAIL)
    server.mailer.is_down = True
    post_code_request(server, EMAIL)

    assert server.verify_code(EMAIL, code).status_code == 200


def test_request_during_mail_outage_leaves_no_code_to_guess(server):
    server.mailer.is_down = True

    post_code_request(server, EMAIL)

    assert server.count_rows("sign_in_code") == 0


def test_requests_during_mail_outage_count_against_the_client(server):
    server.mailer.is_down = True
    for _ in range(200):
        post_code_request(server, EMAIL)

    assert get_error(post_code_request(server, "ben@example.com")) == (429, "rate_limited")


def test_mail_outage_is_logged_without_address_or_code(server, caplog):
    server.mailer.is_down = True

    post_code_request(server, EMAIL)

    assert caplog.messages == ["Mail delivery failed with OSError."]
