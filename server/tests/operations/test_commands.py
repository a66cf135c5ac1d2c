import secrets
import sqlite3
from contextlib import closing

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from driftline.__main__ import cli, create_production_app
from driftline.settings import Settings
from tests.support.forecasts import create_model
from tests.support.server import start_server


def run_command(database_path, *arguments, **environment):
    environment |= {"DATABASE_URL": f"sqlite:///{database_path}"}
    return CliRunner().invoke(cli, [str(argument) for argument in arguments], env=environment)


def create_production_environment(**overrides):
    return {
        "SECRET_KEY": secrets.token_urlsafe(48),
        "PUBLIC_URL": "https://api.example.com",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "hello@example.com",
    } | overrides


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "changeme" * 8),
        ("SECRET_KEY", "development-" * 3),
        ("PUBLIC_URL", "api.example.com"),
        ("SMTP_HOST", ""),
        ("MAIL_FROM", ""),
    ],
)
def test_serve_refuses_unusable_setting(tmp_path, name, value):
    environment = create_production_environment(**{name: value})

    result = run_command(tmp_path / "missing.sqlite", "serve", **environment)

    assert result.exit_code == 1
    assert result.output.startswith(f"{name} must")


def test_serve_refuses_database_that_is_not_migrated(tmp_path):
    result = run_command(tmp_path / "missing.sqlite", "serve", **create_production_environment())

    assert "Run `python -m driftline migrate`" in result.output


def test_migrate_creates_database_in_wal_mode(tmp_path):
    path = tmp_path / "new" / "driftline.sqlite"

    run_command(path, "migrate")

    with closing(sqlite3.connect(path)) as connection:
        assert connection.execute("PRAGMA journal_mode").fetchone() == ("wal",)


def test_migrate_reports_corrupt_database_and_leaves_it(tmp_path):
    path = tmp_path / "driftline.sqlite"
    path.write_bytes(b"not a database" * 100)

    result = run_command(path, "migrate")

    assert "file is not a database" in result.output
    assert path.read_bytes() == b"not a database" * 100


def test_migrate_creates_database_that_only_its_owner_can_read(tmp_path):
    run_command(tmp_path / "driftline.sqlite", "migrate")

    assert (tmp_path / "driftline.sqlite").stat().st_mode & 0o077 == 0


def test_migrate_reports_damaged_page(tmp_path, empty_database_path):
    path = tmp_path / "driftline.sqlite"
    path.write_bytes(empty_database_path.read_bytes()[:-4096] + bytes(4096))

    result = run_command(path, "migrate")

    assert result.output.startswith("The database at DATABASE_URL failed")


def test_grant_applies_at_first_sign_in(server):
    run_command(server.database_path, "grant-premium", "Anna@Example.com", "--days", 36_500)
    server.run_jobs()

    assert server.sign_in("anna").get_json("/users/me")["premium"]


def test_grant_of_zero_days_withdraws_premium(server, pilot):
    run_command(server.database_path, "grant-premium", pilot.email, "--days", 0)

    assert server.execute_sql("SELECT premium FROM user") == [(0,)]


def test_grant_refuses_malformed_address(server):
    assert "not a valid email" in run_command(server.database_path, "grant-premium", "anna").output


def test_backup_of_running_server_restores_uploads(server, pilot, tmp_path):
    path = f"/media/{pilot.upload_flight()}"

    run_command(server.database_path, "backup", tmp_path / "restored" / "driftline.sqlite")

    with start_server(tmp_path / "restored") as restored:
        assert restored.client.get(path, headers=pilot.headers).json() == pilot.get_json(path)


def test_backup_does_not_overwrite_file(server, tmp_path):
    (tmp_path / "earlier").write_text("earlier backup")

    result = run_command(server.database_path, "backup", tmp_path / "earlier")

    assert (result.exit_code, (tmp_path / "earlier").read_text()) == (1, "earlier backup")


def test_forecast_list_describes_run(tmp_path):
    create_model().to_netcdf(tmp_path / "gfs.nc")

    result = run_command(tmp_path / "unused", "list-forecasts", FORECAST_DIRECTORY=str(tmp_path))

    assert result.output == (
        "gfs.nc: 2026-06-01 00:00 to 2026-06-01 03:00 UTC, latitude 34 to 36, "
        "longitude -108 to -105, without gust, u10, v10, u100, v100, surface_elevation\n"
    )


def test_forecast_list_fails_without_usable_file(tmp_path):
    result = run_command(tmp_path / "unused", "list-forecasts", FORECAST_DIRECTORY=str(tmp_path))

    assert result.exit_code == 1


def test_production_app_has_no_test_login(empty_database_path):
    app = create_production_app(Settings(database_url=f"sqlite:///{empty_database_path}"))

    response = TestClient(app).post("/dev/logins", json={"email": "anna@example.com"})

    assert response.status_code == 404
