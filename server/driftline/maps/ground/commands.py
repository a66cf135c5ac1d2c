"""Command-line entry point of the world elevation builder."""

from pathlib import Path
from typing import Annotated

import typer

from driftline.maps.ground.world_elevation import read_altitude_grid, write_world_elevation

commands = typer.Typer()


@commands.command()
def build_world_elevation(
    source: Annotated[Path, typer.Option(exists=True, dir_okay=False, help="pvlib's Altitude.h5")],
    output: Annotated[Path, typer.Option(dir_okay=False, help="The ZIP file to write")],
) -> None:
    """Build the coarse world elevation that ships with the app."""
    try:
        grid = read_altitude_grid(source)
    except (OSError, ValueError) as error:
        raise typer.BadParameter(str(error), param_hint="--source") from error
    write_world_elevation(grid, output)
