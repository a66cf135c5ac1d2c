"""Fills a development database with one large event."""

import math
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from dev.app import create_development_settings
from driftline.auth.tokens import sign_in
from driftline.chase.models import ChaseLink
from driftline.clock import HOUR_MILLIS, get_utc_now
from driftline.database import create_sqlite_engine, open_transaction
from driftline.field_types import TrackPoint
from driftline.flights.models import Flight, FlightShare
from driftline.groups.models import Group, Membership
from driftline.groups.service import compute_expiry
from driftline.maintenance import migrate_database
from driftline.media.formats import simplify_track
from driftline.media.models import Media
from driftline.realtime.models import LiveRole, LiveShare
from driftline.settings import Settings
from driftline.transaction import Transaction

GROUP_ID = "fiesta"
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
    """Create linked crews who share live with one group. Each pilot has shared one flight."""
    settings = create_development_settings(data_directory, port=0)
    migrate_database(settings.database_url)
    engine = create_sqlite_engine(settings.database_url)
    with open_transaction(engine, get_utc_now) as transaction:
        add_event(transaction)
        outline = simplify_track(create_sample_track(transaction.now))
        crews = []
        for index in range(crew_count):
            pilot_id, pilot_token = add_member(transaction, settings, "pilot", index)
            driver_id, driver_token = add_member(transaction, settings, "driver", index)
            link = ChaseLink(
                id=pilot_id,
                pilot_id=pilot_id,
                driver_id=driver_id,
                state="active",
                requested_at=transaction.now,
            )
            transaction.session.add(link)
            add_shared_flight(transaction, pilot_id, outline)
            crews.append(Crew(pilot_token, driver_token))
        transaction.session.commit()
    engine.dispose()
    return crews


def add_event(transaction: Transaction) -> None:
    start_date = get_utc_now().date()
    end_date = start_date + timedelta(days=9)
    group = Group(
        id=GROUP_ID,
        name="Fiesta",
        type="event",
        start_date=start_date,
        end_date=end_date,
        time_zone="UTC",
        expires_at=compute_expiry(end_date, "UTC"),
        invite_code="FIESTA",
        image_id=None,
    )
    transaction.session.add(group)


def add_member(
    transaction: Transaction, settings: Settings, role: LiveRole, index: int
) -> tuple[str, str]:
    """Return the new member's id and token. The first pilot owns the group."""
    result = sign_in(transaction, settings, f"{role}{index}@example.com")
    user_id, now = result.account.id, transaction.now
    membership = Membership(group_id=GROUP_ID, user_id=user_id, state="active", created_at=now)
    if (role, index) == ("pilot", 0):
        membership.role = "owner"
    share = LiveShare(user_id=user_id, group_id=GROUP_ID, role=role, shared_at=now)
    transaction.session.add_all([membership, share])
    return user_id, result.token


def add_shared_flight(
    transaction: Transaction, user_id: str, outline: list[dict[str, float]]
) -> None:
    now = transaction.now
    track = Media(
        id=user_id, user_id=user_id, kind="track", size_bytes=0, used_at=now, outline=outline
    )
    flight = Flight(
        user_id=user_id,
        id="flight",
        name="Mass ascension",
        started_at=now - HOUR_MILLIS,
        ended_at=now,
        distance_m=10_000,
        track_id=track.id,
    )
    share = FlightShare(user_id=user_id, flight_id=flight.id, group_id=GROUP_ID, shared_at=now)
    for row in (track, flight, share):
        transaction.session.add(row)
        transaction.session.flush()
