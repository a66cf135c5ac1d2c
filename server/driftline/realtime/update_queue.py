"""Commits the updates of all phones together, so that a thousand senders share one disk flush."""

import asyncio
import logging
from dataclasses import dataclass

from driftline.clock import Clock, convert_to_millis
from driftline.database import Database
from driftline.errors import StorageError
from driftline.realtime.events import AckEvent, create_ack
from driftline.realtime.messages import Update
from driftline.realtime.updates import store_updates

logger = logging.getLogger(__name__)

BATCH_INTERVAL_S = 0.08
MAX_BATCH_SIZE = 1000


@dataclass(frozen=True)
class PendingUpdate:
    user_id: str
    update: Update
    ack: asyncio.Future[AckEvent]


class UpdateQueue:
    """Each sender limits its own unacknowledged updates, which bounds the queue."""

    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._queue: asyncio.Queue[PendingUpdate] = asyncio.Queue()

    def submit_update(self, user_id: str, update: Update) -> asyncio.Future[AckEvent]:
        """The future resolves once the update is committed or refused."""
        pending = PendingUpdate(user_id, update, asyncio.Future())
        self._queue.put_nowait(pending)
        return pending.ack

    async def run_forever(self) -> None:
        while True:
            batch = [await self._queue.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._queue.empty():
                batch.append(self._queue.get_nowait())
            acks = await self._commit_batch(batch)
            for pending, ack in zip(batch, acks, strict=True):
                if not pending.ack.cancelled():
                    pending.ack.set_result(ack)
            if len(batch) < MAX_BATCH_SIZE:
                await asyncio.sleep(BATCH_INTERVAL_S)

    async def _commit_batch(self, batch: list[PendingUpdate]) -> list[AckEvent]:
        updates = [(pending.user_id, pending.update) for pending in batch]
        try:
            return await self._database.write(lambda each: store_updates(each, updates))
        except StorageError:
            pass
        except Exception:
            # One failed batch must not stop the loop that serves every phone.
            logger.exception("Failed to store a batch of %d live updates.", len(batch))
        now = convert_to_millis(self._clock())
        return [create_ack(update.id, now, StorageError()) for _, update in updates]
