import shutil

import pytest

from driftline.maintenance import migrate_database
from tests.support.server import create_test_app, start_server


@pytest.fixture(scope="session")
def empty_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "driftline.sqlite"
    migrate_database(f"sqlite:///{path}")
    return path


@pytest.fixture(scope="session")
def app():
    """Shared, because FastAPI takes longer to prepare the routes than most tests take to run."""
    return create_test_app()


@pytest.fixture
def server(tmp_path, empty_database_path, app):
    shutil.copy(empty_database_path, tmp_path)
    with start_server(tmp_path, app=app) as running_server:
        yield running_server


@pytest.fixture
def pilot(server):
    return server.sign_in("pilot", premium=True)


@pytest.fixture
def group_id(pilot):
    """A group that `pilot` owns."""
    return pilot.create_group()


@pytest.fixture
def driver(server, pilot, group_id):
    """A member of the pilot's group, without premium."""
    return pilot.add_member(group_id, server.sign_in("driver", mode="driver"))


@pytest.fixture
def member(server, pilot, group_id):
    """A second pilot in the pilot's group."""
    return pilot.add_member(group_id, server.sign_in("member", premium=True))


@pytest.fixture
def link_id(pilot, driver):
    """An active chase link between `pilot` and `driver`."""
    return pilot.link_driver(driver)
