"""Commits the updates of all phones together, so that a thousand senders share one disk flush."""

import asyncio
import logging
from dataclasses import dataclass

from driftline.database import Database
from driftline.errors import StorageError
from driftline.realtime.events import AckEvent
from driftline.realtime.messages import Update
from driftline.realtime.updates import store_updates

logger = logging.getLogger(__name__)

BATCH_INTERVAL_S = 0.08
MAX_BATCH_SIZE = 1000


@dataclass(frozen=True)
class PendingUpdate:
    user_id: str
    update: Update
    ack: asyncio.Future[AckEvent | None]


class UpdateQueue:
    """A sender waits for each acknowledgement, which bounds the queue by the sender count."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._queue: asyncio.Queue[PendingUpdate] = asyncio.Queue()

    async def submit_updates(self, user_id: str, updates: list[Update]) -> list[AckEvent]:
        """Return once the updates are committed. Raise `StorageError` if they are not."""
        loop = asyncio.get_running_loop()
        submitted = [PendingUpdate(user_id, update, loop.create_future()) for update in updates]
        for pending in submitted:
            self._queue.put_nowait(pending)
        acks = []
        for pending in submitted:
            ack = await pending.ack
            if ack is None:
                raise StorageError
            acks.append(ack)
        return acks

    async def run_forever(self) -> None:
        while True:
            batch = [await self._queue.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._queue.empty():
                batch.append(self._queue.get_nowait())
            acks = await self._commit_batch(batch)
            for index, pending in enumerate(batch):
                if not pending.ack.cancelled():
                    pending.ack.set_result(acks[index] if acks else None)
            if len(batch) < MAX_BATCH_SIZE:
                await asyncio.sleep(BATCH_INTERVAL_S)

    async def _commit_batch(self, batch: list[PendingUpdate]) -> list[AckEvent] | None:
        updates = [(pending.user_id, pending.update) for pending in batch]
        try:
            return await self._database.write(lambda each: store_updates(each, updates))
        except Exception:
            # One failed batch must not stop the loop that serves every phone.
            logger.exception("Failed to store a batch of %d live updates.", len(batch))
            return None
