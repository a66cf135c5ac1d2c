"""Valid request bodies. A test overrides only the values that it is about."""

import json
from io import BytesIO

from PIL import Image

from driftline.table import generate_id

# 2026-10-03 14:00 UTC, which is 08:00 in Denver.
START_TIME = 1_791_036_000_000


def create_group_body(**overrides):
    return {
        "id": generate_id(),
        "name": "Dawn Patrol",
        "type": "team",
        "startDate": "2026-10-01",
        "endDate": "2026-10-11",
        "timeZone": "America/Denver",
    } | overrides


def create_flight_body(track_id, **overrides):
    return {
        "name": "Morning flight",
        "balloonName": "Z-105",
        "balloonType": "hotAir",
        "startedAt": START_TIME - 3_600_000,
        "endedAt": START_TIME,
        "distanceM": 9000,
        "maxAltitudeM": 2100,
        "trackId": track_id,
    } | overrides


def create_point(t=START_TIME, **overrides):
    return {"lat": 35.2, "lon": -106.6, "altM": 1800, "t": t} | overrides


def create_track_file(points=None):
    motion = {"speedMs": 3, "headingDeg": 90, "accuracyM": None}
    points = points or [create_point(START_TIME - 2000), create_point(lon=-106.5)]
    return json.dumps({"version": 1, "points": [point | motion for point in points]}).encode()


def create_image_file(size=(64, 48), image_format="PNG", **options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, image_format, **options)
    return output.getvalue()


def create_message(message_type, **fields):
    return {"type": message_type, "id": generate_id()} | fields


def create_position_message(t=START_TIME, group_ids=(), **overrides):
    position = create_point(t) | {
        "speedMs": 3,
        "headingDeg": 90,
        "verticalSpeedMs": -0.5,
        "accuracyM": 5,
        "phase": "flying",
        "flightId": "flight",
        "landedAt": None,
    }
    return create_message("position", position=position | overrides, groupIds=list(group_ids))


def create_withdrawal_message():
    return create_message("position", position=None, groupIds=[])


def create_track_message(times):
    return create_message("track_point", flightId="flight", points=[create_point(t) for t in times])


def create_estimate():
    ellipse = {"lat": 35.2, "lon": -106.5, "bearingDeg": 90, "semiMajorM": 400, "semiMinorM": 200}
    landing = create_point(START_TIME + 600_000, lon=-106.5)
    return {
        "landing": landing,
        "track": [create_point(), landing],
        "nominalEllipse": ellipse,
        "calibratedEllipse": ellipse | {"semiMajorM": 900},
    }


def create_prediction_message():
    field = {
        "id": "field",
        "kind": "meadow",
        "lat": 35.2,
        "lon": -106.5,
        "areaM2": 40_000,
        "chosenAt": START_TIME,
        "outline": [{"lat": 35.2, "lon": -106.5}],
        "access": {"lat": 35.201, "lon": -106.5, "distanceM": 20, "kind": "track"},
    }
    prediction = {
        "computedAt": START_TIME,
        "basis": "pilotTime",
        "estimate": create_estimate(),
        "intendedField": field,
    }
    return create_message("prediction", prediction=prediction)


def create_plan_message():
    plan = {
        "updatedAt": START_TIME,
        "balloonName": "Z-105",
        "launch": create_point(),
        "durationMin": 10,
        "estimate": create_estimate(),
    }
    return create_message("plan", plan=plan)


def create_crew_message(link_id, kind="landingSoon"):
    return create_message("message", linkId=link_id, kind=kind, t=START_TIME)
