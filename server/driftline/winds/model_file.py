"""Recognizes the variables and axes of one NetCDF model file."""

import re
from collections.abc import Hashable, Iterator
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import xarray as xr
from xarray.backends import NetCDF4DataStore

from driftline.winds.selection import COORDINATE_DECIMALS, FloatArray, IndexArray, Selection

STANDARD_GRAVITY = 9.80665
# About 7,200 m. Higher levels would enlarge every response for flights that few balloons make.
MIN_PRESSURE_HPA = 400
SURFACE_HEIGHTS_M = (10, 100)
DIMENSIONS = ("time", "lat", "lon", "level")
HPA_PER_UNIT = {"Pa": 0.01, "hPa": 1, "millibars": 1, "millibar": 1, "mbar": 1, "mb": 1}

# Variable names as ecCodes, cfgrib and THREDDS write them, and the field that each one holds.
PRESSURE_LEVEL_FIELDS = {
    "u": "u",
    "v": "v",
    "z": "altitude",
    "gh": "altitude",
    "u-component_of_wind_isobaric": "u",
    "v-component_of_wind_isobaric": "v",
    "Geopotential_height_isobaric": "altitude",
}
SINGLE_LEVEL_FIELDS = {
    "u10": "u10",
    "v10": "v10",
    "u100": "u100",
    "v100": "v100",
    "z": "surface_elevation",
    "orog": "surface_elevation",
    "Geopotential_height_surface": "surface_elevation",
    "gust": "gust",
    "fg10": "gust",
    "i10fg": "gust",
    "Wind_speed_gust_surface": "gust",
}
HEIGHT_LEVEL_COMPONENTS = {
    "u-component_of_wind_height_above_ground": "u",
    "v-component_of_wind_height_above_ground": "v",
}


@dataclass(frozen=True)
class Field:
    """A variable that stays on disk until `read`, with dimensions named by their role."""

    name: str
    variable: xr.Variable
    # Epoch seconds.
    times: FloatArray
    # The indices and pressures of the served levels. A single-level field has one, at 0 hPa.
    level_indices: IndexArray
    pressures_hpa: FloatArray
    # Converts the stored values to m or m/s.
    scale: float

    def read(self, selection: Selection, time_indices: IndexArray) -> FloatArray:
        """Return the values by time, latitude, longitude and level."""
        # A block that crosses the grid's seam is read in two parts, not as the whole globe.
        lon_steps = np.diff(selection.lon_indices)
        seams = np.flatnonzero(np.abs(lon_steps) > self.variable.sizes["lon"] / 2) + 1
        parts = [
            self._read_block(time_indices, selection.lat_indices, lon_indices, self.level_indices)
            for lon_indices in np.split(selection.lon_indices, seams)
        ]
        return np.concatenate(parts, axis=DIMENSIONS.index("lon")) * self.scale

    def _read_block(self, *axis_indices: IndexArray) -> FloatArray:
        # netCDF reads one slice much faster than a list of indices.
        slices = {
            dimension: slice(indices.min(), indices.max() + 1)
            for dimension, indices in zip(DIMENSIONS, axis_indices, strict=True)
        }
        block = self.variable.isel(slices, missing_dims="ignore").load()
        ordered = block.set_dims(DIMENSIONS)  # type: ignore[no-untyped-call]
        offsets = np.ix_(*(indices - indices.min() for indices in axis_indices))
        return np.asarray(ordered)[offsets].astype(np.float64)


@dataclass(frozen=True)
class ModelFile:
    path: Path
    # Closed between requests. xarray reopens it when a field is read.
    store: NetCDF4DataStore
    model_name: str
    # Epoch seconds.
    issued_at: float | None
    modified_at: float
    lats: FloatArray
    lons: FloatArray
    fields: list[Field]


def read_model_file(path: Path) -> ModelFile:
    """Read the header and axes of `path`. Raise ValueError if the layout is not supported."""
    with closing(NetCDF4DataStore.open(path)) as store:  # type: ignore[no-untyped-call]
        if store.format.startswith("NETCDF3"):
            _check_classic_file_length(path)
        dataset = xr.open_dataset(store, cache=False, decode_timedelta=False)
        lat = _get_grid_axis(dataset, "latitude", "lat")
        lon = _get_grid_axis(dataset, "longitude", "lon")
        grid_dimensions = {lat.dims[0]: "lat", lon.dims[0]: "lon"}
        fields = [
            _create_field(name, variable, grid_dimensions)
            for name, variable in _find_variables(dataset)
        ]
        if not fields:
            raise ValueError(f"none of the variables {list(dataset.data_vars)} is a known field")
        return ModelFile(
            path=path,
            store=store,
            model_name=re.split(r"[_.\- ]", path.stem)[0].upper(),
            issued_at=_get_issue_time(dataset),
            modified_at=path.stat().st_mtime,
            lats=lat.to_numpy().astype(np.float64).round(COORDINATE_DECIMALS),
            lons=lon.to_numpy().astype(np.float64).round(COORDINATE_DECIMALS),
            fields=fields,
        )


def _check_classic_file_length(path: Path) -> None:
    """The netCDF library reads the missing end of a classic file as zeros, which is calm air."""
    # Imported here, because it is slow to load and most files are NetCDF-4.
    from scipy.io import netcdf_file

    try:
        netcdf_file(path, mmap=True).close()
    except ValueError as error:
        raise ValueError("the file is truncated") from error


def _get_grid_axis(dataset: xr.Dataset, *names: str) -> xr.DataArray:
    axis = next((dataset[name] for name in names if name in dataset.variables), None)
    if axis is None:
        raise ValueError(f"no variable is named {' or '.join(names)}")
    if axis.ndim != 1:
        raise ValueError(
            f"{axis.name} has dimensions {axis.dims}, so the grid is projected and its winds may "
            "be grid-relative; regrid to latitude and longitude with earth-relative winds"
        )
    return axis


def _find_variables(dataset: xr.Dataset) -> Iterator[tuple[str, xr.DataArray]]:
    """Yield each known variable with its field name."""
    for key, variable in dataset.data_vars.items():
        name = str(key)
        if name in HEIGHT_LEVEL_COMPONENTS:
            height_dimension = next(
                d for d in variable.dims if variable[d].attrs.get("units") == "m"
            )
            for height in np.intersect1d(variable[height_dimension], SURFACE_HEIGHTS_M):
                field_name = f"{HEIGHT_LEVEL_COMPONENTS[name]}{height:.0f}"
                yield field_name, variable.sel({height_dimension: height})
            continue
        has_levels = _find_pressure_dimension(variable) is not None
        field_names = PRESSURE_LEVEL_FIELDS if has_levels else SINGLE_LEVEL_FIELDS
        if name in field_names:
            yield field_names[name], variable


def _create_field(name: str, variable: xr.DataArray, grid_dimensions: dict[Hashable, str]) -> Field:
    time = _get_valid_time(variable)
    dimensions = grid_dimensions | dict.fromkeys(time.dims, "time")
    level_indices, pressures_hpa = np.array([0]), np.array([0.0])
    pressure_dimension = _find_pressure_dimension(variable)
    if pressure_dimension is not None:
        dimensions[pressure_dimension] = "level"
        axis = variable[pressure_dimension]
        pressures_hpa = (axis.to_numpy() * HPA_PER_UNIT[axis.attrs["units"]]).round()
        level_indices = np.flatnonzero(pressures_hpa >= MIN_PRESSURE_HPA)
        if level_indices.size == 0:
            raise ValueError(f"{variable.name} has no level of {MIN_PRESSURE_HPA} hPa or more")
    other_dimensions = [dimension for dimension in variable.dims if dimension not in dimensions]
    if any(variable.sizes[dimension] > 1 for dimension in other_dimensions):
        raise ValueError(f"{variable.name} has the unsupported dimensions {other_dimensions}")
    normalized = variable.drop_vars(list(variable.coords)).squeeze(other_dimensions)
    return Field(
        name=name,
        variable=normalized.rename(dimensions).variable,
        times=_convert_to_epoch_seconds(time),
        level_indices=level_indices,
        pressures_hpa=pressures_hpa[level_indices],
        scale=1 / STANDARD_GRAVITY if variable.name == "z" else 1,
    )


def _find_pressure_dimension(variable: xr.DataArray) -> Hashable | None:
    return next((d for d in variable.dims if variable[d].attrs.get("units") in HPA_PER_UNIT), None)


def _is_issue_time(coordinate: xr.DataArray) -> bool:
    return coordinate.attrs.get("standard_name") == "forecast_reference_time"


def _get_valid_time(variable: xr.DataArray) -> xr.DataArray:
    coordinates: list[xr.DataArray] = list(variable.coords.values())
    for coordinate in coordinates:
        if coordinate.dtype.kind == "M" and coordinate.ndim <= 1 and not _is_issue_time(coordinate):
            return coordinate
    raise ValueError(f"{variable.name} has no one-dimensional valid time coordinate")


def _get_issue_time(dataset: xr.Dataset) -> float | None:
    """Return the time of the model run, or None unless the file names exactly one run."""
    for coordinate in filter(_is_issue_time, dataset.coords.values()):
        times = np.unique(_convert_to_epoch_seconds(coordinate))
        if times.size == 1:
            return float(times[0])
    return None


def _convert_to_epoch_seconds(coordinate: xr.DataArray) -> FloatArray:
    return coordinate.to_numpy().ravel().astype("datetime64[s]").astype(np.float64)
