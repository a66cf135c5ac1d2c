"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from fastapi.datastructures import State
from fastapi.middleware.gzip import GZipMiddleware

from driftline.api import protected_router, public_router
from driftline.body_limit import BodyLimitMiddleware
from driftline.clock import Clock
from driftline.database import Database, create_sqlite_engine
from driftline.error_handlers import add_error_handlers
from driftline.errors import ErrorBody
from driftline.jobs import JOB_INTERVAL_S, run_jobs
from driftline.mail.mailer import Mailer
from driftline.mail.sender import MailSender
from driftline.rate_limits import RateLimiter
from driftline.realtime.connections import ConnectionRegistry
from driftline.realtime.group_feed import GroupFeed
from driftline.realtime.hub import Hub
from driftline.realtime.update_queue import UpdateQueue
from driftline.settings import Settings
from driftline.subscriptions.verifier import ReceiptVerifier
from driftline.transaction import Effects
from driftline.winds.source import WindSource


def create_app(state: State) -> FastAPI:
    app = FastAPI(
        title="Driftline",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        lifespan=run_background_work,
        responses={"4XX": {"model": ErrorBody}},
    )
    app.state = state
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    add_error_handlers(app)
    app.include_router(public_router)
    app.include_router(protected_router)
    return app


def create_state(
    *,
    settings: Settings,
    mailer: Mailer,
    wind_source: WindSource,
    receipt_verifier: ReceiptVerifier,
    clock: Clock,
) -> State:
    """Create everything that the routes depend on."""
    connections = ConnectionRegistry()
    group_feed = GroupFeed()

    def apply_effects(effects: Effects) -> None:
        if effects.revoked_token_ids:
            connections.close_revoked_connections(effects.revoked_token_ids)
        for user_ids, event in effects.events:
            connections.send_event(user_ids, event)
        group_feed.request_refresh(effects.changed_group_ids)

    database = Database(create_sqlite_engine(settings.database_url), clock, apply_effects)
    state = State()
    state.settings = settings
    state.wind_source = wind_source
    state.receipt_verifier = receipt_verifier
    state.database = database
    state.mail_sender = MailSender(mailer)
    state.rate_limiter = RateLimiter(clock, settings.rate_limit_factor)
    state.forecast_lock = asyncio.Lock()
    state.upload_lock = asyncio.Lock()
    update_queue = UpdateQueue(database, clock)
    state.hub = Hub(connections, group_feed, update_queue, state.rate_limiter, clock)
    return state


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_jobs,
        "interval",
        args=(state.database, state.rate_limiter, state.mail_sender, state.settings),
        seconds=JOB_INTERVAL_S,
        misfire_grace_time=None,
    )
    scheduler.start()
    tasks = [
        asyncio.create_task(state.hub.update_queue.run_forever()),
        asyncio.create_task(state.hub.group_feed.run_forever(state.database)),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    scheduler.shutdown(wait=False)
    state.database.engine.dispose()
