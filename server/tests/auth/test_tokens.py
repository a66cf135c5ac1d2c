import jwt
import pytest

from tests.support.user import get_error

UNAUTHORIZED = (401, "unauthorized")


def test_sign_out_revokes_token(pilot):
    pilot.post("/auth/sign-out")

    assert get_error(pilot.get("/users/me")) == UNAUTHORIZED


def test_sign_out_keeps_other_phone_signed_in(server, pilot):
    second_phone = server.sign_in("pilot")

    pilot.post("/auth/sign-out")

    assert second_phone.get("/users/me").status_code == 200


def test_token_expires_after_a_year(server, pilot):
    server.clock.advance(days=365)

    assert get_error(pilot.get("/users/me")) == UNAUTHORIZED


@pytest.mark.parametrize(("key", "algorithm"), [("another key " * 4, "HS256"), (None, "none")])
def test_token_without_server_signature_is_refused(pilot, key, algorithm):
    token = pilot.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(pilot.get("/users/me", headers=headers)) == UNAUTHORIZED


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_header_is_refused(pilot, header):
    assert get_error(pilot.get("/users/me", headers={"Authorization": header})) == UNAUTHORIZED


def test_connecting_renews_token(server, pilot):
    server.clock.advance(days=364)
    with pilot.open_socket():
        pass

    server.clock.advance(days=364)

    assert pilot.get("/users/me").status_code == 200
