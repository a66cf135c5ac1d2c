"""The map region that the development server serves."""

import filecmp
import shutil
from pathlib import Path

from driftline.maps.storage.atomic_file import replace_atomically

DEMO_REGION_PATH = Path(__file__).parent / "maps" / "neubrandenburg.region"


def prepare_demo_region(map_directory: Path) -> None:
    """Copy the demo region into `map_directory`. Several processes may do so at once."""
    destination = map_directory / DEMO_REGION_PATH.name
    if not (destination.exists() and filecmp.cmp(DEMO_REGION_PATH, destination)):
        with replace_atomically(destination) as temporary_path:
            shutil.copy2(DEMO_REGION_PATH, temporary_path)
