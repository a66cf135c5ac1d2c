"""Calls each endpoint that the app uses, as a new pilot at the seeded event."""

from collections.abc import Callable
from functools import partial
from io import BytesIO
from typing import Any

from PIL import Image

from dev.fiesta import GROUP_ID, INVITE_CODE, Crew, create_sample_track
from dev.live_messages import create_position_message, create_track_message
from driftline.media.formats import TrackFile
from driftline.realtime.payloads import MAX_POINT_COUNT
from driftline.table import generate_id

# Takes a token or None, an endpoint such as "GET /groups/{groupId}", and httpx's options. The
# option `path` holds the values for the endpoint's placeholders. Returns the response.
CallEndpoint = Callable[..., Any]

GROUP = {"name": "Team", "type": "team", "startDate": "2026-01-01", "endDate": "2199-01-01"}
FLIGHT = {"name": "Flight", "balloonName": None, "balloonType": None, "maxAltitudeM": None}
DEMO_AREA = {"west": 13, "south": 53.4, "east": 13.5, "north": 53.7}
DEMO_TILE = {"theme": "light", "z": 12, "x": 2198, "y": 1323}


class EndpointJourney:
    def __init__(self, call_endpoint: CallEndpoint, owner: Crew, point_count: int) -> None:
        self._call_anonymously = partial(call_endpoint, None)
        self._call_as_owner = partial(call_endpoint, owner.pilot_token)
        self._call_endpoint = call_endpoint
        self._points = create_sample_track(0, point_count)

    def call_all_endpoints(self) -> None:
        self._browse_without_account()
        call, user_id = self._sign_in()
        call_as_driver, driver_id = self._sign_in()
        self._manage_own_group(call)
        for each_call, each_id in ((call, user_id), (call_as_driver, driver_id)):
            self._join_event(each_call, each_id)
        self._browse_event(call)
        self._share_flight(call, user_id)
        self._fly_with_driver(call, call_as_driver, user_id, driver_id)
        self._call_as_owner("DELETE /groups/{groupId}/members/{userId}", path={"userId": driver_id})
        call_as_driver("POST /auth/sign-out")
        call("POST /groups/{groupId}/leave")
        call("DELETE /users/me")

    def _browse_without_account(self) -> None:
        call = self._call_anonymously
        call("GET /maps/regions")
        call("GET /maps/area", params=DEMO_AREA)
        call("GET /maps/tiles/{theme}/{z}/{x}/{y}", path=DEMO_TILE)
        call("GET /maps/ground/{z}/{x}/{y}", path=DEMO_TILE)
        counters = [{"kind": "usage", "name": name, "count": 1} for name in "abcdefghij"]
        call("POST /telemetry", json={"platform": "ios", "appVersion": "1", "counters": counters})

    def _sign_in(self) -> tuple[CallEndpoint, str]:
        email = {"email": f"{generate_id()}@example.com"}
        self._call_anonymously("POST /auth/request-code", json=email)
        code = self._call_anonymously("GET /dev/codes", params=email).json()
        result = self._call_anonymously("POST /auth/verify-code", json=email | code).json()
        call = partial(self._call_endpoint, result["token"])
        call("PATCH /users/me", json={"displayName": "Guest"})
        call("POST /subscriptions/receipts", json={"receipt": f"dev:{10**13}:{generate_id()}"})
        call("GET /users/me")
        return call, result["account"]["id"]

    def _manage_own_group(self, call: CallEndpoint) -> None:
        group_id, image = generate_id(), BytesIO()
        Image.linear_gradient("L").resize((4000, 3000)).convert("RGB").save(image, "JPEG")
        call("POST /media (image)", data={"id": group_id, "kind": "image"}, files={"file": image})
        call("POST /groups", json=GROUP | {"id": group_id, "timeZone": "UTC", "imageId": group_id})
        call = partial(call, path={"groupId": group_id})
        call("PATCH /groups/{groupId}", json={"name": "Renamed"})
        call("POST /groups/{groupId}/extend", json={"endDate": "2199-02-01"})
        call("POST /groups/{groupId}/regenerate-code")
        call("POST /groups/{groupId}/invitations", json={"email": "pilot0@example.com"})
        self._call_as_owner("POST /groups/{groupId}/accept", path={"groupId": group_id})
        call("POST /groups/{groupId}/transfer", json={"userId": "pilot0"})
        self._call_as_owner("DELETE /groups/{groupId}", path={"groupId": group_id})

    def _join_event(self, call: CallEndpoint, user_id: str) -> None:
        self._call_anonymously("GET /invites/{code}", path={"code": INVITE_CODE})
        call("POST /invites/{code}/join", path={"code": INVITE_CODE})
        call_as_owner = partial(self._call_as_owner, path={"userId": user_id})
        self._call_as_owner("POST /groups/{groupId}/approvals", json={"userIds": [user_id]})
        call_as_owner("DELETE /groups/{groupId}/members/{userId}")
        call("POST /invites/{code}/join", path={"code": INVITE_CODE})
        call_as_owner("POST /groups/{groupId}/members/{userId}/approve")
        call_as_owner("PATCH /groups/{groupId}/members/{userId}", json={"role": "admin"})

    def _browse_event(self, call: CallEndpoint) -> None:
        call("GET /groups")
        call("GET /groups/{groupId}")
        call("GET /chase/candidates")
        for name in ("members", "flights", "pilots"):
            call("GET /groups/{groupId}/" + name)
        call("GET /groups/{groupId}/tracks", params={"limit": 200})

    def _share_flight(self, call: CallEndpoint, user_id: str) -> None:
        track_id = generate_id()
        track = TrackFile(version=1, points=self._points).model_dump_json().encode()
        call("POST /media (track)", data={"id": track_id, "kind": "track"}, files={"file": track})
        call = partial(call, path={"flightId": "flight", "userId": user_id, "mediaId": track_id})
        summary = {"startedAt": 0, "endedAt": 1, "distanceM": 1, "trackId": track_id}
        call("PUT /flights/{flightId}", json=FLIGHT | summary)
        call("PUT /flights/{flightId}/shares/{groupId}")
        call("GET /flights/{flightId}/shares")
        call("GET /users/{userId}/flights/{flightId}")
        call("GET /media/{mediaId}")
        call("DELETE /flights/{flightId}/shares/{groupId}")
        call("DELETE /flights/{flightId}")

    def _fly_with_driver(
        self, call: CallEndpoint, call_as_driver: CallEndpoint, user_id: str, driver_id: str
    ) -> None:
        path = {"linkId": generate_id(), "userId": user_id, "flightId": "live"}
        call("POST /chase/links", json={"id": path["linkId"], "driverId": driver_id})
        call_as_driver("POST /chase/links/{linkId}/accept", path=path)
        call("PUT /live/shares/{groupId}", json={"role": "pilot"})
        for start in range(0, len(self._points), MAX_POINT_COUNT):
            backlog = create_track_message(self._points[start : start + MAX_POINT_COUNT], "live")
            call("POST /live/messages (backlog)", json={"messages": [backlog.model_dump()]})
        position = create_position_message(self._points[-1], "flying", "live", GROUP_ID)
        call("POST /live/messages (position)", json={"messages": [position.model_dump()]})
        call_as_driver("GET /live/tracks/{userId}/{flightId}", path=path)
        call_as_driver("GET /chase")
        call("GET /live/shares")
        call("DELETE /live/shares/{groupId}")
        call("DELETE /live/shares")
        call("POST /chase/links/{linkId}/end", path=path, json={"isRecovered": True})
