"""Joins the files of one model run, and turns their fields into a `Forecast`."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import reduce

import numpy as np

from driftline.winds.model_file import SURFACE_HEIGHTS_M, Field, ModelFile
from driftline.winds.schemas import Forecast
from driftline.winds.selection import FloatArray, Selection

REQUIRED_FIELDS = ("u", "v", "altitude")
OPTIONAL_FIELDS = ("gust", *(f"{axis}{height}" for height in SURFACE_HEIGHTS_M for axis in "uv"))


@dataclass(frozen=True)
class ModelRun:
    """Files with the same model, issue time and grid. They may split times or variables."""

    # From the oldest to the newest. The newest wins where two hold the same field and time.
    files: list[ModelFile]
    # The ascending epoch seconds that have every required field.
    times: FloatArray

    @property
    def newest_file(self) -> ModelFile:
        return self.files[-1]


def group_model_runs(files: Iterable[ModelFile]) -> list[ModelRun]:
    groups: dict[object, list[ModelFile]] = defaultdict(list)
    for file in sorted(files, key=lambda file: file.modified_at):
        key = (file.model_name, file.issued_at, file.lats.tobytes(), file.lons.tobytes())
        groups[key].append(file)
    return [ModelRun(group, _get_complete_times(group)) for group in groups.values()]


def describe_run(run: ModelRun) -> str:
    file = run.newest_file
    start, end = (datetime.fromtimestamp(time, UTC) for time in run.times[[0, -1]])
    names = {field.name for each in run.files for field in each.fields}
    missing_names = [name for name in (*OPTIONAL_FIELDS, "surface_elevation") if name not in names]
    return (
        f"{file.path.name}: {start:%Y-%m-%d %H:%M} to {end:%Y-%m-%d %H:%M} UTC, "
        f"latitude {file.lats.min():g} to {file.lats.max():g}, "
        f"longitude {file.lons.min():g} to {file.lons.max():g}"
        + (f", without {', '.join(missing_names)}" if missing_names else "")
    )


def read_forecast(run: ModelRun, selection: Selection) -> Forecast | None:
    """Return the selected winds, or None if a selected node has only missing values."""
    try:
        pressures_hpa = _list_pressures(run)
        # Reversed, so that the altitudes ascend.
        u, v, altitudes = (
            _read_field(run, name, selection, pressures_hpa)[..., ::-1] for name in REQUIRED_FIELDS
        )
        optional = {
            name: _read_field(run, name, selection, np.array([0.0]))[..., 0]
            for name in OPTIONAL_FIELDS
        }
        surface_elevations = _read_surface_elevations(run, selection)
    finally:
        for file in run.files:
            file.store.close()  # type: ignore[no-untyped-call]

    is_below_surface = altitudes < surface_elevations[..., np.newaxis]
    level_lists = _create_level_lists(
        u, v, np.where(is_below_surface, np.nan, altitudes), "altitude_m"
    )
    if not all(level_lists):
        return None
    surface_u, surface_v = (
        np.stack([optional[f"{axis}{height}"] for height in SURFACE_HEIGHTS_M], axis=-1)
        for axis in "uv"
    )
    surface_heights = np.broadcast_to(np.array(SURFACE_HEIGHTS_M, np.float64), surface_u.shape)
    profiles = [
        {
            "levels": levels,
            "surface_levels": surface,
            "gust_ms": gust,
            "surface_elevation_m": ground,
        }
        for levels, surface, gust, ground in zip(
            level_lists,
            _create_level_lists(surface_u, surface_v, surface_heights, "height_agl_m"),
            _create_nullable_list(optional["gust"]),
            _create_nullable_list(np.broadcast_to(surface_elevations, optional["gust"].shape)),
            strict=True,
        )
    ]
    issued_at = run.newest_file.issued_at
    return Forecast(
        model_name=run.newest_file.model_name,
        is_sample=False,
        issued_at=None if issued_at is None else round(issued_at * 1000),
        times=[round(time * 1000) for time in selection.times],
        lats=selection.lats.tolist(),
        lons=selection.lons.tolist(),
        profiles=np.array(profiles).reshape(u.shape[:3]).tolist(),
    )


def _get_fields(files: list[ModelFile], name: str) -> list[Field]:
    return [field for file in files for field in file.fields if field.name == name]


def _get_complete_times(files: list[ModelFile]) -> FloatArray:
    times_by_field = [
        np.concatenate([np.empty(0), *(field.times for field in _get_fields(files, name))])
        for name in REQUIRED_FIELDS
    ]
    return reduce(np.intersect1d, times_by_field)


def _list_pressures(run: ModelRun) -> FloatArray:
    fields = [field for name in REQUIRED_FIELDS for field in _get_fields(run.files, name)]
    return np.unique(np.concatenate([field.pressures_hpa for field in fields]))


def _read_field(
    run: ModelRun, name: str, selection: Selection, pressures_hpa: FloatArray
) -> FloatArray:
    """Return the field by time, latitude, longitude and pressure, with NaN where no file has it."""
    shape = (selection.times.size, selection.lats.size, selection.lons.size, pressures_hpa.size)
    values = np.full(shape, np.nan)
    for field in _get_fields(run.files, name):
        time_indices = np.flatnonzero(np.isin(field.times, selection.times))
        if time_indices.size > 0:
            destination = np.ix_(
                np.searchsorted(selection.times, field.times[time_indices]),
                np.arange(selection.lats.size),
                np.arange(selection.lons.size),
                np.searchsorted(pressures_hpa, field.pressures_hpa),
            )
            values[destination] = field.read(selection, time_indices)
    return values


def _read_surface_elevations(run: ModelRun, selection: Selection) -> FloatArray:
    """Return the model's ground by latitude and longitude. It is the same at every time."""
    fields = _get_fields(run.files, "surface_elevation")
    if not fields:
        return np.full((selection.lats.size, selection.lons.size), np.nan)
    return fields[-1].read(selection, np.array([0]))[0, ..., 0]


def _create_level_lists(
    u: FloatArray, v: FloatArray, heights: FloatArray, height_key: str
) -> list[list[dict[str, float]]]:
    """Return one list of levels for each time and node, without the levels that have a NaN."""
    directions = np.degrees(np.arctan2(-u, -v)).round(1) % 360
    columns = np.stack([heights.round(1), directions.round(1), np.hypot(u, v).round(2)], axis=-1)
    columns[~np.isfinite(columns).all(axis=-1)] = np.nan
    return [
        [
            {height_key: height, "direction_deg": direction, "speed_ms": speed}
            for height, direction, speed in column
            if not math.isnan(height)
        ]
        for column in columns.reshape(-1, *columns.shape[-2:]).tolist()
    ]


def _create_nullable_list(values: FloatArray) -> list[float | None]:
    return [round(value, 1) if math.isfinite(value) else None for value in values.ravel().tolist()]
