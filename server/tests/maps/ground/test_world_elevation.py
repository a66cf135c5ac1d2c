import zipfile

import netCDF4
import numpy as np
import pytest
from typer.testing import CliRunner

from driftline.maps.commands import commands
from driftline.maps.ground.world_elevation import GRID_SHAPE, SEA_LEVEL_VALUE, SOURCE_NODATA


@pytest.fixture
def archive(tmp_path):
    """The output for a sea with one island at the antimeridian, and a depth beside it."""
    grid = np.full(GRID_SHAPE, SOURCE_NODATA, dtype=np.uint8)
    grid[130, 1:3] = [50, 4]
    with netCDF4.Dataset(tmp_path / "Altitude.h5", "w") as dataset:
        dataset.createDimension("row", GRID_SHAPE[0])
        dataset.createDimension("column", GRID_SHAPE[1])
        dataset.createVariable("Altitude", "u1", ("row", "column"), zlib=True)[:] = grid
    arguments = ["--source", str(tmp_path / "Altitude.h5"), "--output", str(tmp_path / "out.zip")]
    CliRunner().invoke(commands, ["build-world-elevation", *arguments], catch_exceptions=False)
    with zipfile.ZipFile(tmp_path / "out.zip") as output:
        yield output


def test_blocks_of_open_sea_are_left_out(archive):
    assert archive.namelist() == ["v1/1_0", "v1/1_35"]


def test_last_block_repeats_the_column_across_the_antimeridian(archive):
    block = np.frombuffer(archive.read("v1/1_35"), dtype=np.uint8).reshape(121, 121)
    assert block[10, 120] == 50


def test_coastal_depth_is_raised_to_sea_level(archive):
    assert min(archive.read("v1/1_0")) == SEA_LEVEL_VALUE


def test_other_file_is_refused_without_output(tmp_path):
    (tmp_path / "notes.txt").write_text("no elevation")
    arguments = ["--source", str(tmp_path / "notes.txt"), "--output", str(tmp_path / "out.zip")]
    assert CliRunner().invoke(commands, ["build-world-elevation", *arguments]).exit_code == 2
    assert not (tmp_path / "out.zip").exists()
