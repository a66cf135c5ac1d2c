"""A signed-in user, acting through the public API."""

from contextlib import contextmanager
from functools import partialmethod

from driftline.table import generate_id
from tests.support import bodies
from tests.support.sockets import Socket


def get_error(response):
    return response.status_code, response.json()["code"]


class ApiUser:
    def __init__(self, client, sign_in_result):
        self.client = client
        self.id = sign_in_result["account"]["id"]
        self.email = sign_in_result["account"]["email"]
        self.headers = {"Authorization": f"Bearer {sign_in_result['token']}"}

    def request(self, method, path, body=None, headers=None, **options):
        all_headers = self.headers | (headers or {})
        return self.client.request(method, path, json=body, headers=all_headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path, **params):
        return self.get(path, params=params).raise_for_status().json()

    def list_values(self, path, key, **params):
        return [item[key] for item in self.get_json(path, **params)["items"]]

    def create_group(self, **overrides):
        body = bodies.create_group_body(**overrides)
        self.post("/groups", body).raise_for_status()
        return body["id"]

    def get_invite_code(self, group_id):
        return self.get_json(f"/groups/{group_id}")["invite"]["code"]

    def join_group(self, code):
        return self.post(f"/invites/{code}/join")

    def add_member(self, group_id, user):
        user.join_group(self.get_invite_code(group_id)).raise_for_status()
        self.post(f"/groups/{group_id}/members/{user.id}/approve").raise_for_status()
        return user

    def promote_member(self, group_id, user):
        self.patch(f"/groups/{group_id}/members/{user.id}", {"role": "admin"}).raise_for_status()

    def expire_group(self, group_id):
        self.patch(f"/groups/{group_id}", {"endDate": "2026-10-02"}).raise_for_status()

    def post_media(self, kind, content, media_id="media"):
        return self.post("/media", data={"id": media_id, "kind": kind}, files={"file": content})

    def upload_media(self, kind, content):
        media_id = generate_id()
        self.post_media(kind, content, media_id).raise_for_status()
        return media_id

    def upload_flight(self, flight_id="flight", points=None):
        """Return the id of the flight's track file."""
        track_id = self.upload_media("track", bodies.create_track_file(points))
        self.put(f"/flights/{flight_id}", bodies.create_flight_body(track_id)).raise_for_status()
        return track_id

    def share_flight(self, group_id, flight_id="flight"):
        self.put(f"/flights/{flight_id}/shares/{group_id}").raise_for_status()

    def request_driver(self, driver):
        link_id = generate_id()
        self.post("/chase/links", {"id": link_id, "driverId": driver.id}).raise_for_status()
        return link_id

    def link_driver(self, driver):
        link_id = self.request_driver(driver)
        driver.post(f"/chase/links/{link_id}/accept").raise_for_status()
        return link_id

    def end_link(self, link_id, is_recovered=False):
        self.post(f"/chase/links/{link_id}/end", {"isRecovered": is_recovered}).raise_for_status()

    def share_live(self, group_id, role="pilot"):
        self.put(f"/live/shares/{group_id}", {"role": role}).raise_for_status()

    def send_messages(self, *messages):
        """Send over HTTP, and return each message's refusal code, or None."""
        response = self.post("/live/messages", {"messages": messages}).raise_for_status()
        acks = [event for event in response.json()["events"] if event["type"] == "ack"]
        return [ack["refusal"] and ack["refusal"]["code"] for ack in acks]

    @contextmanager
    def open_socket(self):
        with self.client.websocket_connect("/live", headers=dict(self.headers)) as websocket:
            yield Socket(websocket)
