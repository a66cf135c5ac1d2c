"""Command-line entry points of the map builders.

Each command imports its builder, so that the server loads no matplotlib, SciPy or GDAL.
"""

import os
import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from driftline.maps.errors import MapFileError
from driftline.maps.ground.tile_format import GROUND_TILE_ZOOM
from driftline.maps.storage.region_file import REGION_SUFFIX
from driftline.maps.tiling import MAX_ZOOM, Bounds

if TYPE_CHECKING:
    from driftline.maps.sources.elevation import ElevationGrid

CORE_COUNT = os.cpu_count() or 1

commands = typer.Typer()

WorkerCountOption = Annotated[int, typer.Option(min=1, help="The number of drawing processes")]


@contextmanager
def exit_on_file_error() -> Iterator[None]:
    try:
        yield
    except (MapFileError, OSError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


def read_elevation_files(paths: list[Path], bounds: Bounds) -> "ElevationGrid":
    from driftline.maps.sources import elevation

    grid = elevation.merge_grids([elevation.read_elevation_grid(path, bounds) for path in paths])
    fraction = elevation.measure_covered_fraction(grid, bounds)
    typer.echo(f"The elevation covers {fraction:.0%} of the region")
    return grid


@commands.command()
def build_map(
    osm: Annotated[Path, typer.Option(exists=True, dir_okay=False, help="A .osm.pbf extract")],
    output: Annotated[Path, typer.Option(file_okay=False, help="The server's map directory")],
    elevation: Annotated[
        list[Path] | None,
        typer.Option(exists=True, dir_okay=False, help="A GeoTIFF or SRTM .hgt grid; repeatable"),
    ] = None,
    elevation_credit: Annotated[
        str | None, typer.Option(help="The elevation source, for the map's attribution")
    ] = None,
    name: Annotated[str | None, typer.Option(help="The name in the app, and of the file")] = None,
    bounds: Annotated[
        tuple[float, float, float, float] | None,
        typer.Option(metavar="WEST SOUTH EAST NORTH", help="Build only this part of the extract"),
    ] = None,
    max_zoom: Annotated[int, typer.Option(min=GROUND_TILE_ZOOM, max=MAX_ZOOM)] = 14,
    workers: WorkerCountOption = CORE_COUNT,
) -> None:
    """Build a map region, with light and dark tiles and ground data, from OpenStreetMap."""
    from driftline.maps.builder.region import build_region
    from driftline.maps.sources.osm import read_osm_extract

    stem = osm.name.removesuffix(".pbf").removesuffix(".osm")
    # Parts of one extract that have different names must not replace each other.
    file_stem = "-".join(re.findall(r"\w+", (name or "").lower())) or stem
    output_path = output / f"{file_stem}{REGION_SUFFIX}"
    with exit_on_file_error():
        typer.echo(f"Reading {osm}")
        extract = read_osm_extract(osm, Bounds(*bounds) if bounds else None)
        build_region(
            extract,
            read_elevation_files(elevation, extract.bounds) if elevation else None,
            output_path,
            name=name or stem.removesuffix("-latest").replace("_", " ").title(),
            elevation_credit=elevation_credit,
            max_zoom=max_zoom,
            worker_count=workers,
        )
    typer.echo(f"Wrote {output_path} ({output_path.stat().st_size / 1e6:.1f} MB)")


@commands.command()
def build_overview(
    sources: Annotated[
        Path, typer.Option(exists=True, file_okay=False, help="The unpacked source packages")
    ],
    output: Annotated[Path, typer.Option(file_okay=False, help="The app's assets/map directory")],
    workers: WorkerCountOption = CORE_COUNT,
) -> None:
    """Build the world overview and the Albuquerque area that ship with the app."""
    from driftline.maps.builder.bundle import build_bundle
    from driftline.maps.builder.vector_overview import build_vector_overview

    with exit_on_file_error():
        typer.echo(f"Reading {sources}")
        build_bundle(sources, output, workers)
        build_vector_overview(sources, output)
    typer.echo(f"Wrote {output}")


@commands.command()
def build_world_elevation(
    source: Annotated[Path, typer.Option(exists=True, dir_okay=False, help="pvlib's Altitude.h5")],
    output: Annotated[Path, typer.Option(dir_okay=False, help="The ZIP file to write")],
) -> None:
    """Build the coarse world elevation that ships with the app."""
    from driftline.maps.ground.world_elevation import read_altitude_grid, write_world_elevation

    try:
        grid = read_altitude_grid(source)
    except (OSError, ValueError) as error:
        raise typer.BadParameter(str(error), param_hint="--source") from error
    write_world_elevation(grid, output)
