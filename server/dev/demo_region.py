"""The map region that the development server serves."""

from pathlib import Path


def prepare_demo_region(map_directory: Path) -> None:
    map_directory.mkdir(parents=True, exist_ok=True)
