"""A `WindSource` over the NetCDF model files in a directory."""

from pathlib import Path


class NetcdfWindSource:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
