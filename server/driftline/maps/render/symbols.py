"""Symbol shapes, as polylines in points with y up."""

import math

Shape = list[list[tuple[float, float]]]


def create_arc(
    radius: float, centre_y: float = 0, start_deg: int = 0, stop_deg: int = 360
) -> list[tuple[float, float]]:
    angles = map(math.radians, range(start_deg, stop_deg + 1, 15))
    return [(radius * math.cos(angle), centre_y + radius * math.sin(angle)) for angle in angles]


# With round caps, a very short line is a dot as wide as the stroke.
DOT: Shape = [[(-0.05, 0), (0.05, 0)]]
PEAK: Shape = [[(-1.4, -1), (0, 1.4), (1.4, -1), (-1.4, -1)]]
# The obstacle symbol of aeronautical charts.
MAST: Shape = [[(-3.2, 0), (-1.2, 3), (0, 9), (1.2, 3), (3.2, 0)], [(-0.2, 0.2), (0.2, 0.2)]]
WIND_TURBINE: Shape = [[(0, 0), (0, 8), (1.3, 12.8)], [(-4.8, 6.7), (0, 8), (3.5, 4.5)]]
AIRFIELD: Shape = [
    [(0, 5.5), (0, -4.4)],
    [(-5.4, -0.8), (0, 2), (5.4, -0.8)],
    [(-3, 0.2), (0, 0.9), (3, 0.2)],
    [(-2.2, -5.3), (0, -4.2), (2.2, -5.3)],
]
BALLOON: Shape = [
    [(1, -4), *create_arc(4.2, 2, -30, 210), (-1, -4), (1, -4)],
    [(0, -4), (1.7, 2), (0, 6.2), (-1.7, 2), (0, -4)],
    [(-0.6, -6.2), (0.6, -6.2)],
]
