"""A `WindSource` over the NetCDF model files in a directory."""

import logging
from pathlib import Path
from threading import Lock

from driftline.winds.model_file import ModelFile, read_model_file
from driftline.winds.model_run import ModelRun, group_model_runs, read_forecast
from driftline.winds.schemas import Forecast
from driftline.winds.selection import Selection, select_grid
from driftline.winds.source import ForecastQuery

logger = logging.getLogger(__name__)

FILE_SUFFIXES = (".nc", ".nc4")
# A file's path, modification time and size.
FileVersion = tuple[Path, int, int]
# The netCDF and HDF5 libraries are not thread-safe.
NETCDF_LOCK = Lock()


class NetcdfWindSource:
    """Rescans the directory on each request, and reads a file's header only when it changed."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        # None marks an unreadable file, so that it is logged once.
        self._files: dict[FileVersion, ModelFile | None] = {}
        self._runs: list[ModelRun] = []

    def get_forecast(self, query: ForecastQuery) -> Forecast | None:
        with NETCDF_LOCK:
            self._scan_directory()
            for run, selection in self._rank_runs(query):
                try:
                    forecast = read_forecast(run, selection)
                except Exception as error:
                    logger.warning("Skipping the model run of %s: %r", run.newest_file.path, error)
                    continue
                if forecast is not None:
                    return forecast
        return None

    def list_runs(self) -> list[ModelRun]:
        with NETCDF_LOCK:
            self._scan_directory()
            return self._runs

    def _scan_directory(self) -> None:
        versions = _list_file_versions(self._directory)
        if versions == self._files.keys():
            return
        self._files = {
            version: self._files[version] if version in self._files else _read_or_skip(version[0])
            for version in versions
        }
        self._runs = []
        for run in group_model_runs(file for file in self._files.values() if file is not None):
            if run.times.size > 0:
                self._runs.append(run)
            else:
                logger.warning(
                    "Skipping the model run of %s: no time has u, v and height on pressure levels",
                    run.newest_file.path,
                )

    def _rank_runs(self, query: ForecastQuery) -> list[tuple[ModelRun, Selection]]:
        """Return the runs that cover the launch: those that last the flight first, newest first."""
        candidates = [
            (run, selection)
            for run in self._runs
            if (
                selection := select_grid(
                    query, run.times, run.newest_file.lats, run.newest_file.lons
                )
            )
        ]

        def get_rank(candidate: tuple[ModelRun, Selection]) -> tuple[float, float]:
            run, selection = candidate
            covered_until = min(selection.times[-1], query.end.timestamp())
            return covered_until, run.newest_file.issued_at or run.newest_file.modified_at

        return sorted(candidates, key=get_rank, reverse=True)


def _list_file_versions(directory: Path) -> set[FileVersion]:
    versions = set()
    for path in directory.glob("*"):
        if path.suffix.lower() in FILE_SUFFIXES:
            try:
                status = path.stat()
            except FileNotFoundError:
                # The operator's cleanup deleted the file after it was listed.
                continue
            versions.add((path, status.st_mtime_ns, status.st_size))
    return versions


def _read_or_skip(path: Path) -> ModelFile | None:
    try:
        return read_model_file(path)
    except Exception as error:
        # A damaged file makes netCDF4 and xarray raise many exception types.
        logger.warning("Skipping the forecast file %s: %s", path, error)
        return None
