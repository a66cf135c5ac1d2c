"""tests/fixtures/database-v1.sql is a database at the first migration. Never change it."""

import json
import re
import sqlite3
import sys
from contextlib import closing
from io import BytesIO
from pathlib import Path

import jwt
import pytest
from alembic import command
from PIL import Image
from sqlmodel import Session, SQLModel, select

from driftline.maintenance import create_alembic_config, migrate_database
from tests.support import bodies
from tests.support.server import start_server

FIXTURE_PATH = Path(__file__).parent.parent / "fixtures" / "database-v1.sql"


@pytest.fixture
def server(tmp_path):
    path = tmp_path / "driftline.sqlite"
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(FIXTURE_PATH.read_text())
    migrate_database(f"sqlite:///{path}")
    with start_server(tmp_path) as running_server:
        yield running_server


def test_migrations_match_models(empty_database_path, capsys):
    config = create_alembic_config(f"sqlite:///{empty_database_path}")
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_every_table_of_fixture_has_readable_rows(server):
    names = re.findall(r'CREATE TABLE "?(\w+)', FIXTURE_PATH.read_text())
    tables = [SQLModel.metadata.tables[name] for name in names if name != "alembic_version"]

    with Session(server.state.database.engine) as session:
        empty_tables = [each for each in tables if not session.exec(select(*each.columns)).all()]

    assert empty_tables == []


def test_shared_flight_of_fixture_opens(server):
    driver = server.sign_in("driver")

    [track] = driver.get_json("/groups/team/tracks")["items"]

    assert len(track["outline"]) == 2
    assert driver.get(f"/media/{track['flight']['trackId']}").json() == json.loads(
        bodies.create_track_file()
    )


def test_chase_of_fixture_opens(server):
    state = server.sign_in("driver").get_json("/chase")

    assert state["partnerPosition"]["lat"] == 35.2
    assert state["partnerPlan"]["durationMin"] == 10
    assert state["partnerPrediction"]["intendedField"]["areaM2"] == 40_000
    assert state["messages"][0]["kind"] == "landingSoon"


def test_group_image_of_fixture_opens(server):
    driver = server.sign_in("driver")

    response = driver.get(f"/media/{driver.get_json('/groups/team')['imageId']}")

    assert Image.open(BytesIO(response.content)).size == (64, 48)


def test_invitation_mail_of_fixture_is_sent(server):
    server.clock.advance(minutes=1)

    server.run_jobs()

    assert [mail.recipient for mail in server.mailer.mails] == ["invited@example.com"]


def test_token_of_first_release_is_accepted(server):
    [(token_id,), _] = server.execute_sql("SELECT id FROM access_token")
    secret = server.state.settings.secret_key.get_secret_value()
    token = jwt.encode({"jti": token_id}, secret, "HS256")

    response = server.client.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200
