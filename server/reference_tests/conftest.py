import os
from pathlib import Path

import pytest


@pytest.fixture(scope="session")
def reference_directory():
    directory = os.environ.get("REFERENCE_DATA_DIRECTORY")
    if not directory:
        pytest.exit("Set REFERENCE_DATA_DIRECTORY to the directory of the reference data.", 1)
    return Path(directory)
