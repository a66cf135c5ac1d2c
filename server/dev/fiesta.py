"""Fills a development database with one large event."""

import math
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlmodel import Session

from dev.app import create_development_settings
from dev.logins import PREMIUM_DURATION_MILLIS
from driftline.auth.models import AccessToken
from driftline.auth.tokens import TOKEN_LIFETIME_MILLIS, encode_token
from driftline.chase.models import ChaseLink
from driftline.clock import HOUR_MILLIS, convert_to_millis, get_utc_now
from driftline.database import create_sqlite_engine
from driftline.field_types import TrackPoint
from driftline.flights.models import Flight, FlightShare
from driftline.groups.models import Group, Membership
from driftline.groups.service import compute_expiry
from driftline.maintenance import migrate_database
from driftline.media.formats import simplify_track
from driftline.media.models import Media
from driftline.realtime.models import LiveRole, LiveShare
from driftline.table import Table
from driftline.users.models import User

GROUP_ID = "fiesta"
INVITE_CODE = "FIESTA"
LAUNCH_LAT = 35.19652
LAUNCH_LON = -106.59717
LAUNCH_ELEVATION_M = 1547
FIX_INTERVAL_MILLIS = 2000


@dataclass(frozen=True)
class Crew:
    pilot_token: str
    driver_token: str


def create_sample_point(elapsed_s: float, t: int) -> TrackPoint:
    """A point of a winding one-hour flight to the east of the launch field."""
    return TrackPoint(
        lat=LAUNCH_LAT + 0.003 * math.sin(elapsed_s / 170) + 0.0004 * math.sin(elapsed_s / 23),
        lon=LAUNCH_LON + 0.00003 * elapsed_s,
        alt_m=LAUNCH_ELEVATION_M + 500 * abs(math.sin(math.pi * elapsed_s / 3600)),
        t=t,
        speed_ms=3,
        heading_deg=90,
        accuracy_m=5,
    )


def create_sample_track(started_at: int, point_count: int = 1800) -> list[TrackPoint]:
    offsets_millis = range(0, point_count * FIX_INTERVAL_MILLIS, FIX_INTERVAL_MILLIS)
    return [create_sample_point(offset / 1000, started_at + offset) for offset in offsets_millis]


def seed_fiesta(data_directory: Path, crew_count: int) -> list[Crew]:
    """Create linked crews who share live with one group. Each pilot has shared one flight.

    The users' ids are `pilot0`, `driver0`, `pilot1` and so on, and `pilot0` owns the group.
    """
    settings = create_development_settings(data_directory, port=0)
    migrate_database(settings.database_url)
    now = convert_to_millis(get_utc_now())
    outline = simplify_track(create_sample_track(now))
    rows: list[Table] = [create_event()]
    crews = []
    for index in range(crew_count):
        pilot_id, driver_id = f"pilot{index}", f"driver{index}"
        rows += create_member_rows(pilot_id, "pilot", now)
        rows += create_member_rows(driver_id, "driver", now)
        rows += create_flight_rows(pilot_id, outline, now)
        rows.append(
            ChaseLink(
                id=pilot_id,
                pilot_id=pilot_id,
                driver_id=driver_id,
                state="active",
                requested_at=now,
            )
        )
        crews.append(Crew(*(encode_token(settings, each) for each in (pilot_id, driver_id))))
    engine = create_sqlite_engine(settings.database_url)
    with Session(engine) as session:
        # Without relationships, the session does not order its inserts by their foreign keys.
        session.connection().exec_driver_sql("PRAGMA defer_foreign_keys=ON")
        session.add_all(rows)
        session.commit()
    engine.dispose()
    return crews


def create_event() -> Group:
    start_date = get_utc_now().date()
    end_date = start_date + timedelta(days=9)
    return Group(
        id=GROUP_ID,
        name="Fiesta",
        type="event",
        start_date=start_date,
        end_date=end_date,
        time_zone="UTC",
        expires_at=compute_expiry(end_date, "UTC"),
        invite_code=INVITE_CODE,
        image_id=None,
    )


def create_member_rows(user_id: str, role: LiveRole, now: int) -> list[Table]:
    """The member's token has the same id as the member."""
    return [
        User(
            id=user_id,
            email=f"{user_id}@example.com",
            display_name=user_id,
            folded_name=user_id,
            mode="driver" if role == "driver" else "hotAir",
            premium=role == "pilot",
            premium_until=now + PREMIUM_DURATION_MILLIS if role == "pilot" else None,
            registered_at=now,
        ),
        AccessToken(id=user_id, user_id=user_id, expires_at=now + TOKEN_LIFETIME_MILLIS),
        Membership(
            group_id=GROUP_ID,
            user_id=user_id,
            role="owner" if user_id == "pilot0" else "member",
            state="active",
            created_at=now,
        ),
        LiveShare(user_id=user_id, group_id=GROUP_ID, role=role, shared_at=now),
    ]


def create_flight_rows(user_id: str, outline: list[dict[str, float]], now: int) -> list[Table]:
    return [
        Media(
            id=user_id, user_id=user_id, kind="track", size_bytes=0, used_at=now, outline=outline
        ),
        Flight(
            user_id=user_id,
            id="flight",
            name="Mass ascension",
            started_at=now - HOUR_MILLIS,
            ended_at=now,
            distance_m=10_000,
            track_id=user_id,
        ),
        FlightShare(user_id=user_id, flight_id="flight", group_id=GROUP_ID, shared_at=now),
    ]
