"""The application with its development stand-ins."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev import logins
from dev.stand_ins import ConsoleMailer, FakeReceiptVerifier, QueryTokenMiddleware
from dev.wind_fixture import create_development_wind_source
from driftline.app import create_app, create_state
from driftline.clock import Clock
from driftline.settings import Settings


def create_development_settings(data_directory: Path, port: int) -> Settings:
    return Settings(
        database_url=f"sqlite:///{data_directory / 'driftline.sqlite'}",
        public_url=f"http://localhost:{port}",
        # Fixed, so that tokens survive a restart. Anyone can sign in to this server anyway.
        secret_key=SecretStr("development-" * 3),
        # A browser test suite sends everything from one address.
        rate_limit_factor=1000,
    )


def create_development_app(settings: Settings, clock: Clock) -> FastAPI:
    mailer = ConsoleMailer()
    state = create_state(
        settings=settings,
        mailer=mailer,
        wind_source=create_development_wind_source(settings.forecast_directory, clock),
        receipt_verifier=FakeReceiptVerifier(),
        clock=clock,
    )
    state.console_mailer = mailer
    app = create_app(state)
    app.include_router(logins.router)
    app.add_middleware(QueryTokenMiddleware)
    # The browser preview runs on another port. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
