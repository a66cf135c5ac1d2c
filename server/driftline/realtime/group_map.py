"""What a group's live map shows, and how it changed."""

from collections.abc import Collection
from dataclasses import dataclass, field

import sqlalchemy
from sqlmodel import col, select

from driftline.groups.models import Membership
from driftline.realtime.audience import match_visible_shares
from driftline.realtime.events import GroupPosition, GroupPositionsEvent, GroupSharer
from driftline.realtime.models import LivePosition, LiveShare
from driftline.transaction import Transaction
from driftline.users.models import User

# About one metre. Shorter numbers matter at a thousand positions an event.
COORDINATE_DIGIT_COUNT = 5


@dataclass
class GroupMap:
    sharers: dict[str, GroupSharer] = field(default_factory=dict)
    positions: dict[str, GroupPosition] = field(default_factory=dict)
    # The watchers who are active members.
    member_ids: set[str] = field(default_factory=set)


def load_group_maps(
    transaction: Transaction, group_ids: Collection[str], watcher_ids: Collection[str]
) -> dict[str, GroupMap]:
    maps = {group_id: GroupMap() for group_id in group_ids}
    memberships = select(Membership.group_id, Membership.user_id).where(
        col(Membership.user_id).in_(watcher_ids), Membership.state == "active"
    )
    for group_id, user_id in transaction.session.exec(memberships):
        if group_id in maps:
            maps[group_id].member_ids.add(user_id)

    sharer_columns = (
        col(User.display_name),
        col(LiveShare.role),
        col(LivePosition.phase),
        col(LivePosition.flight_id),
    )
    position_columns = (
        col(LivePosition.lat),
        col(LivePosition.lon),
        col(LivePosition.alt_m),
        col(LivePosition.t),
    )
    rows = transaction.session.connection().execute(
        sqlalchemy.select(col(LiveShare.group_id), col(User.id), *sharer_columns, *position_columns)
        .select_from(LiveShare)
        .join(LivePosition, match_visible_shares(transaction.now))
        .join(User, col(User.id) == LiveShare.user_id)
        .where(col(LiveShare.group_id).in_(group_ids))
    )
    for group_id, user_id, name, role, phase, flight_id, lat, lon, alt_m, t in rows.all():
        maps[group_id].sharers[user_id] = GroupSharer(
            user_id=user_id, display_name=name, role=role, phase=phase, flight_id=flight_id
        )
        maps[group_id].positions[user_id] = GroupPosition(
            user_id=user_id,
            lat=round(lat, COORDINATE_DIGIT_COUNT),
            lon=round(lon, COORDINATE_DIGIT_COUNT),
            alt_m=None if alt_m is None else round(alt_m),
            t=t,
        )
    return maps


def describe_changes(
    group_id: str, previous: GroupMap | None, current: GroupMap
) -> GroupPositionsEvent:
    """Without a `previous` map, the result is a snapshot."""
    known = previous or GroupMap()
    return GroupPositionsEvent(
        group_id=group_id,
        is_snapshot=previous is None,
        sharers=[new for key, new in current.sharers.items() if known.sharers.get(key) != new],
        positions=[
            new for key, new in current.positions.items() if known.positions.get(key) != new
        ],
        removed_user_ids=list(known.sharers.keys() - current.sharers.keys()),
    )
