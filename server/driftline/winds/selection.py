"""Selects the grid nodes and times of a response, and so bounds its size."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from driftline.winds.source import ForecastQuery

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

KM_PER_DEGREE = 111.195
SECONDS_PER_HOUR = 3600
HOURS_BEFORE_START = 6
HOURS_AFTER_START = 36
HOURS_AFTER_END = 3
# Winds are not interpolated across a longer gap between two model times.
MAX_TIME_GAP_HOURS = 6
MAX_PROFILE_COUNT = 1800
LOCAL_RADIUS_KM = 50
# Node distances as fractions of the radius. The nodes around the launch are always included.
LOCAL_NODE_FRACTIONS = np.array([0, 1])
WIDE_NODE_FRACTIONS = np.array([0, 1 / 9, 4 / 9, 1])
COORDINATE_DECIMALS = 4


@dataclass(frozen=True)
class Selection:
    """Ascending coordinates, with their indices in the model's axes. Times are epoch seconds."""

    times: FloatArray
    lats: FloatArray
    lons: FloatArray
    lat_indices: IndexArray
    lon_indices: IndexArray


def select_grid(
    query: ForecastQuery, times: FloatArray, lats: FloatArray, lons: FloatArray
) -> Selection | None:
    """Return the part of the model's axes that serves `query`, or None if they miss the launch."""
    fractions = LOCAL_NODE_FRACTIONS if query.radius_km <= LOCAL_RADIUS_KM else WIDE_NODE_FRACTIONS
    lat_distances = fractions * query.radius_km / KM_PER_DEGREE
    lon_distances = np.minimum(lat_distances / math.cos(math.radians(query.lat)), 90)
    lon_offsets = (lons - query.lon + 180) % 360 - 180
    lat_indices = _select_nodes(lats - query.lat, lat_distances)
    lon_indices = _select_nodes(lon_offsets, lon_distances)
    if lat_indices is None or lon_indices is None:
        return None
    max_time_count = MAX_PROFILE_COUNT // (lat_indices.size * lon_indices.size)
    selected_times = _select_times(query, times, max_time_count)
    if selected_times is None:
        return None
    selected_lons = query.lon + lon_offsets[lon_indices]
    if selected_lons[0] < -180:
        selected_lons += 360
    return Selection(
        times=selected_times,
        lats=lats[lat_indices].round(COORDINATE_DECIMALS),
        lons=selected_lons.round(COORDINATE_DECIMALS),
        lat_indices=lat_indices,
        lon_indices=lon_indices,
    )


def _select_nodes(offsets: FloatArray, distances: FloatArray) -> IndexArray | None:
    """Return the indices of the first nodes at or beyond each of `distances` from offset 0."""
    sorted_offsets, order = np.unique(offsets.round(COORDINATE_DECIMALS), return_index=True)
    spacing = np.diff(sorted_offsets).min() if sorted_offsets.size > 1 else 0
    segment = _find_segment(sorted_offsets, max_gap=1.5 * spacing)
    if segment is None:
        return None
    return order[segment][_find_enclosing_indices(sorted_offsets[segment], -distances, distances)]


def _select_times(query: ForecastQuery, times: FloatArray, max_count: int) -> FloatArray | None:
    hours = (times - query.start.timestamp()) / SECONDS_PER_HOUR
    segment = _find_segment(hours, MAX_TIME_GAP_HOURS)
    if segment is None:
        return None
    flight_hours = (query.end - query.start).total_seconds() / SECONDS_PER_HOUR
    last_hour = max(HOURS_AFTER_START, flight_hours + HOURS_AFTER_END)
    limits = _find_enclosing_indices(
        hours[segment], np.array([-HOURS_BEFORE_START]), np.array([last_hour])
    )
    window = times[segment][limits[0] : limits[-1] + 1]
    stride = max(1, math.ceil((window.size - 1) / (max_count - 1)))
    return np.union1d(window[::stride], window[-1:])


def _find_segment(offsets: FloatArray, max_gap: float) -> IndexArray | None:
    """Return the indices of the run of ascending `offsets` that contains 0 and has no gap."""
    gap_ends = np.flatnonzero(np.diff(offsets) > max_gap) + 1
    for segment in np.split(np.arange(offsets.size), gap_ends):
        if segment.size > 0 and offsets[segment[0]] <= 0 <= offsets[segment[-1]]:
            return segment
    return None


def _find_enclosing_indices(values: FloatArray, lows: FloatArray, highs: FloatArray) -> IndexArray:
    """Return the indices of the values at or below each of `lows` and at or above each `highs`."""
    below = np.searchsorted(values, lows, side="right") - 1
    above = np.searchsorted(values, highs, side="left")
    return np.unique(np.concatenate([below, above]).clip(0, values.size - 1))
