"""Every endpoint, for every kind of caller."""

import sqlite3
from contextlib import closing

import pytest

from driftline.maintenance import migrate_database
from driftline.rate_limits import RateLimiter
from tests.support import bodies
from tests.support.server import start_server

# `expired` is the owner, after the group's end date. Every signed-in caller has premium.
CALLERS = [
    "anonymous",
    "outsider",
    "invited",
    "requested",
    "removed",
    "member",
    "admin",
    "owner",
    "expired",
]

OPEN = "200 200 200 200 200 200 200 200 200"
OPEN_WRITE = "204 204 204 204 204 204 204 204 204"
SIGNED_IN = "401 200 200 200 200 200 200 200 200"
SIGNED_IN_WRITE = "401 204 204 204 204 204 204 204 204"
MEMBER_READ = "401 404 403 403 404 200 200 200 200"
MEMBER_WRITE = "401 404 403 403 404 204 204 204 409"
ADMIN_WRITE = "401 404 403 403 404 403 204 204 409"
OWNER_WRITE = "401 404 403 403 404 403 403 204 409"
OWNER_ALSO_WHEN_EXPIRED = "401 404 403 403 404 403 403 204 204"
SHARED_WITH_GROUP = "401 404 404 404 404 200 200 200 200"
OTHER_USERS_ONLY = "401 404 404 404 404 404 404 404 404"
# The test server has no forecast or map files.
OPEN_WITHOUT_DATA = "404 404 404 404 404 404 404 404 404"

GROUP = "/groups/{groupId}"
FORECAST_QUERY = {"lat": 0, "lon": 0, "start": "2026-10-03T14:00Z", "end": "2026-10-03T15:00Z"}
TELEMETRY_REPORT = {"platform": "ios", "appVersion": "1.0.0", "counters": []}


def create_row(endpoint, statuses, path_values=None, **request_options):
    return pytest.param(endpoint, statuses, path_values or {}, request_options, id=endpoint)


# In a body, "{userId}" stands for the id of a member who is none of the callers.
TABLE = [
    create_row("GET /health", OPEN),
    create_row("GET /invites/{code}", OPEN),
    create_row("GET /join/{code}", OPEN),
    create_row("GET /maps/regions", OPEN),
    create_row("GET /maps/area", OPEN, params={"west": 0, "south": 0, "east": 0.1, "north": 0.1}),
    create_row("GET /maps/tiles/{theme}/{z}/{x}/{y}", OPEN_WITHOUT_DATA),
    create_row("GET /maps/ground/{z}/{x}/{y}", OPEN_WITHOUT_DATA),
    create_row("GET /winds/forecast", OPEN_WITHOUT_DATA, params=FORECAST_QUERY),
    create_row("POST /telemetry", OPEN_WRITE, json=TELEMETRY_REPORT),
    create_row("POST /auth/request-code", OPEN_WRITE, json={"email": "new@example.com"}),
    create_row(
        "POST /auth/verify-code", OPEN, json={"email": "code@example.com", "code": "{signInCode}"}
    ),
    create_row("POST /auth/sign-out", SIGNED_IN_WRITE),
    create_row("GET /users/me", SIGNED_IN),
    create_row("PATCH /users/me", SIGNED_IN_WRITE, json={"theme": "dark"}),
    create_row("DELETE /users/me", SIGNED_IN_WRITE),
    create_row("POST /subscriptions/receipts", SIGNED_IN, json={"receipt": "dev:1:purchase"}),
    create_row("GET /groups", SIGNED_IN),
    create_row("POST /groups", SIGNED_IN_WRITE, json=bodies.create_group_body()),
    create_row(f"GET {GROUP}", "401 404 200 200 404 200 200 200 200"),
    create_row(f"PATCH {GROUP}", ADMIN_WRITE, json={"name": "Renamed"}),
    create_row(f"DELETE {GROUP}", OWNER_ALSO_WHEN_EXPIRED),
    create_row(f"POST {GROUP}/extend", OWNER_ALSO_WHEN_EXPIRED, json={"endDate": "2026-12-01"}),
    create_row(f"POST {GROUP}/transfer", OWNER_ALSO_WHEN_EXPIRED, json={"userId": "{userId}"}),
    create_row(f"POST {GROUP}/regenerate-code", ADMIN_WRITE),
    create_row(f"POST {GROUP}/invitations", ADMIN_WRITE, json={"email": "new@example.com"}),
    create_row(f"POST {GROUP}/accept", "401 404 204 409 404 204 204 204 204"),
    create_row(f"POST {GROUP}/leave", "401 404 204 204 404 204 204 409 409"),
    create_row(f"GET {GROUP}/members", MEMBER_READ),
    create_row(
        f"POST {GROUP}/members/{{userId}}/approve", ADMIN_WRITE, {"userId": "{requesterId}"}
    ),
    create_row(f"POST {GROUP}/approvals", ADMIN_WRITE, json={"userIds": ["unknown"]}),
    create_row(f"PATCH {GROUP}/members/{{userId}}", OWNER_WRITE, json={"role": "admin"}),
    create_row(f"DELETE {GROUP}/members/{{userId}}", ADMIN_WRITE),
    create_row(f"GET {GROUP}/flights", MEMBER_READ),
    create_row(f"GET {GROUP}/tracks", MEMBER_READ),
    create_row(f"GET {GROUP}/pilots", MEMBER_READ),
    create_row("POST /invites/{code}/join", SIGNED_IN),
    create_row(
        "PUT /flights/{flightId}", SIGNED_IN_WRITE, json=bodies.create_flight_body("{ownTrackId}")
    ),
    create_row("DELETE /flights/{flightId}", SIGNED_IN_WRITE),
    create_row("GET /flights/{flightId}/shares", SIGNED_IN),
    create_row("PUT /flights/{flightId}/shares/{groupId}", MEMBER_WRITE),
    create_row("DELETE /flights/{flightId}/shares/{groupId}", SIGNED_IN_WRITE),
    create_row("GET /users/{userId}/flights/{flightId}", SHARED_WITH_GROUP),
    create_row(
        "POST /media",
        SIGNED_IN_WRITE,
        data={"id": "new", "kind": "track"},
        files={"file": bodies.create_track_file()},
    ),
    create_row("GET /media/{mediaId}", SHARED_WITH_GROUP),
    create_row(
        "GET /media/{mediaId}", "401 404 200 200 404 200 200 200 200", {"mediaId": "{imageId}"}
    ),
    create_row("GET /chase", SIGNED_IN),
    create_row("GET /chase/candidates", SIGNED_IN),
    create_row(
        "POST /chase/links",
        "401 404 404 404 404 204 204 204 404",
        json={"id": "new", "driverId": "{userId}"},
    ),
    create_row("POST /chase/links/{linkId}/accept", OTHER_USERS_ONLY),
    create_row("POST /chase/links/{linkId}/end", OTHER_USERS_ONLY, json={"isRecovered": False}),
    create_row("POST /live/messages", SIGNED_IN, json={"messages": []}),
    create_row("GET /live/shares", SIGNED_IN),
    create_row("DELETE /live/shares", SIGNED_IN_WRITE),
    create_row("PUT /live/shares/{groupId}", MEMBER_WRITE, json={"role": "pilot"}),
    create_row("DELETE /live/shares/{groupId}", SIGNED_IN_WRITE),
    create_row("GET /live/tracks/{userId}/{flightId}", "401 404 404 404 404 200 200 200 404"),
]


class Scenario:
    """One group with every kind of caller, restored before each request."""

    def __init__(self, server):
        self.server = server
        self.users = {name: server.sign_in(name, premium=True) for name in CALLERS[1:-1]}
        self.track_ids = {user.id: user.upload_flight() for user in self.users.values()}
        self.values = {"flightId": "flight", "theme": "light", "z": 12, "x": 0, "y": 0}
        self.values["signInCode"] = server.request_code("code@example.com")
        self._create_group()
        self._add_flying_crew()
        self.users["expired"] = self.users["owner"]
        self.snapshot = sqlite3.connect(":memory:")
        with closing(sqlite3.connect(server.database_path)) as database:
            database.backup(self.snapshot)

    def _create_group(self):
        users, owner = self.users, self.users["owner"]
        image_id = owner.upload_media("image", bodies.create_image_file())
        group_id = owner.create_group(imageId=image_id)
        code = owner.get_invite_code(group_id)
        for name in ("removed", "member", "admin"):
            owner.add_member(group_id, users[name])
        owner.promote_member(group_id, users["admin"])
        owner.delete(f"/groups/{group_id}/members/{users['removed'].id}")
        owner.post(f"/groups/{group_id}/invitations", {"email": users["invited"].email})
        users["requested"].join_group(code)
        requester_id = users["requested"].id
        self.values.update(groupId=group_id, code=code, imageId=image_id, requesterId=requester_id)

    def _add_flying_crew(self):
        group_id, owner = self.values["groupId"], self.users["owner"]
        pilot = owner.add_member(group_id, self.server.sign_in("pilot", premium=True))
        driver = owner.add_member(group_id, self.server.sign_in("driver", mode="driver"))
        track_id = pilot.upload_flight()
        pilot.share_flight(group_id)
        pilot.share_live(group_id)
        pilot.send_messages(bodies.create_position_message(group_ids=[group_id]))
        self.values.update(userId=pilot.id, mediaId=track_id, linkId=pilot.request_driver(driver))

    def restore_state(self, caller):
        with closing(sqlite3.connect(self.server.database_path)) as database:
            self.snapshot.backup(database)
        self.server.state.rate_limiter = RateLimiter(self.server.clock, factor=1)
        if caller == "expired":
            self.users["owner"].expire_group(self.values["groupId"])

    def send_request(self, caller, endpoint, path_values, options):
        self.restore_state(caller)
        user = self.users.get(caller)
        values = self.values | {"ownTrackId": self.track_ids[user.id] if user else "none"}
        method, path = endpoint.split()
        if "json" in options:
            options = {"json": fill_placeholders(options["json"], values)}
        return self.server.client.request(
            method,
            path.format(**values | fill_placeholders(path_values, values)),
            headers=user.headers if user else {},
            **options,
        )


def fill_placeholders(fields, values):
    return {
        key: field.format(**values) if isinstance(field, str) else field
        for key, field in fields.items()
    }


@pytest.fixture(scope="module")
def scenario(tmp_path_factory):
    directory = tmp_path_factory.mktemp("permissions")
    migrate_database(f"sqlite:///{directory / 'driftline.sqlite'}")
    with start_server(directory) as server:
        yield Scenario(server)


def test_table_lists_every_endpoint(scenario):
    paths = scenario.server.client.app.openapi()["paths"]

    endpoints = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {entry.values[0] for entry in TABLE} == endpoints


@pytest.mark.parametrize(("endpoint", "statuses", "path_values", "options"), TABLE)
def test_each_caller_gets_expected_status(scenario, endpoint, statuses, path_values, options):
    actual = {
        caller: str(scenario.send_request(caller, endpoint, path_values, options).status_code)
        for caller in CALLERS
    }

    assert actual == dict(zip(CALLERS, statuses.split(), strict=True))
