"""The application under test, with a controlled clock and a recording mailer."""

import re
import sqlite3
from contextlib import closing, contextmanager
from datetime import UTC, datetime, timedelta

from fastapi.datastructures import State
from fastapi.testclient import TestClient

from dev import logins
from dev.app import create_development_settings
from dev.stand_ins import FakeReceiptVerifier
from driftline.app import create_app, create_state
from driftline.jobs import run_jobs
from driftline.winds.netcdf_source import NetcdfWindSource
from tests.support.bodies import START_TIME
from tests.support.user import ApiUser

TIMEOUT_S = 30


class FakeClock:
    def __init__(self):
        self.time = datetime.fromtimestamp(START_TIME / 1000, UTC)

    def __call__(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.mails = []
        self.is_down = False

    def send_mail(self, mail):
        if self.is_down:
            raise OSError(f"Refused {mail.recipient}: {mail.body}")
        self.mails.append(mail)


class Server:
    def __init__(self, client, clock, mailer, database_path):
        self.client = client
        self.clock = clock
        self.mailer = mailer
        self.database_path = database_path
        self.state = client.app.state

    def sign_in(self, name, **account):
        body = {"email": f"{name}@example.com", "displayName": name, **account}
        return ApiUser(self.client, self.client.post("/dev/logins", json=body).json())

    def request_code(self, email):
        self.client.post("/auth/request-code", json={"email": email}).raise_for_status()
        return re.search(r"\d{6}", self.mailer.mails[-1].body)[0]

    def verify_code(self, email, code):
        return self.client.post("/auth/verify-code", json={"email": email, "code": code})

    def run_jobs(self):
        state = self.state
        arguments = (state.database, state.rate_limiter, state.mail_sender, state.settings)
        self.client.portal.call(run_jobs, *arguments)

    def execute_sql(self, statement):
        with closing(sqlite3.connect(self.database_path, isolation_level=None)) as connection:
            return connection.execute(statement).fetchall()

    def count_rows(self, table_name):
        return self.execute_sql(f'SELECT count(*) FROM "{table_name}"')[0][0]

    def dump_database(self):
        with closing(sqlite3.connect(self.database_path)) as connection:
            return "\n".join(connection.iterdump())


def create_test_app():
    """The app has no state until `start_server` gives it one."""
    app = create_app(State())
    app.include_router(logins.router)
    return app


@contextmanager
def start_server(data_directory, mailer=None, app=None):
    """Serve the migrated database in `data_directory`, with the production rate limits."""
    settings = create_development_settings(data_directory, port=8000)
    settings.rate_limit_factor = 1
    settings.map_directory = data_directory
    clock = FakeClock()
    mailer = mailer or RecordingMailer()
    app = app or create_test_app()
    app.state = create_state(
        settings=settings,
        mailer=mailer,
        wind_source=NetcdfWindSource(data_directory),
        receipt_verifier=FakeReceiptVerifier(),
        clock=clock,
    )
    with TestClient(app) as client:
        yield Server(client, clock, mailer, data_directory / "driftline.sqlite")
