"""What a group's live map shows, and how it changed."""

from collections.abc import Collection
from dataclasses import dataclass, field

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
    member_ids: set[str] = field(default_factory=set)
    sharers: dict[str, GroupSharer] = field(default_factory=dict)
    positions: dict[str, GroupPosition] = field(default_factory=dict)


def load_group_maps(transaction: Transaction, group_ids: Collection[str]) -> dict[str, GroupMap]:
    maps = {group_id: GroupMap() for group_id in group_ids}
    members = select(Membership.group_id, Membership.user_id).where(
        col(Membership.group_id).in_(group_ids), Membership.state == "active"
    )
    for group_id, user_id in transaction.session.exec(members):
        maps[group_id].member_ids.add(user_id)

    rows = transaction.session.exec(
        select(LiveShare.group_id, col(LiveShare.role), User.display_name, LivePosition)
        .select_from(LiveShare)
        .join(LivePosition, match_visible_shares(transaction.now))
        .join(User, col(User.id) == LiveShare.user_id)
        .where(col(LiveShare.group_id).in_(group_ids))
    )
    for group_id, role, display_name, position in rows:
        user_id = position.user_id
        maps[group_id].sharers[user_id] = GroupSharer(
            user_id=user_id,
            display_name=display_name,
            role=role,
            phase=position.phase,
            flight_id=position.flight_id,
        )
        maps[group_id].positions[user_id] = GroupPosition(
            user_id=user_id,
            lat=round(position.lat, COORDINATE_DIGIT_COUNT),
            lon=round(position.lon, COORDINATE_DIGIT_COUNT),
            alt_m=None if position.alt_m is None else round(position.alt_m),
            t=position.t,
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
