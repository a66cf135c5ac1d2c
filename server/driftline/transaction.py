"""What a service function works with: a session, the time, and the effects of its commit."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlmodel import Session

from driftline.schema import Schema


@dataclass
class Effects:
    """Actions outside the database. They run after the commit, and never after a rollback."""

    events: list[tuple[Collection[str], Schema]] = field(default_factory=list)
    changed_group_ids: set[str] = field(default_factory=set)
    revoked_token_ids: set[str] = field(default_factory=set)


@dataclass
class Transaction:
    session: Session
    now: int
    effects: Effects = field(default_factory=Effects)

    def publish_event(self, user_ids: Collection[str], event: Schema) -> None:
        self.effects.events.append((user_ids, event))
