import type { LandCover, Surface } from "./groundData";
import { type GroundTile, RASTER_SIZE } from "./groundTile";

const SURFACE_VALUE_COUNT = 16;
const NEAR_POWER_LINE_FLAG = 8;
const COVERS: (LandCover | null)[] = [null, "unmapped", "open", "forest", "water", "builtUp"];
const SURFACES = Array.from({ length: SURFACE_VALUE_COUNT }, (_, value): Surface | null => {
  const cover = COVERS[value % NEAR_POWER_LINE_FLAG];
  return cover ? { cover, isNearPowerLine: value >= NEAR_POWER_LINE_FLAG } : null;
});

const ELEVATION_OFFSET_M = -500;
const ELEVATION_STEP_M = 0.25;
const ELEVATION_VOID = 0xff_ff;

/** `u` and `v` run from 0 up to 1 across the tile, eastward and southward. */
export function readSurface(
  { rowOffsets, runs }: GroundTile,
  u: number,
  v: number
): Surface | null {
  const row = Math.floor(v * RASTER_SIZE);
  const runLimit = (Math.floor(u * RASTER_SIZE) + 1) * SURFACE_VALUE_COUNT;
  // Binary search for the row's last run that starts at or before the column.
  let low = rowOffsets[row];
  let high = rowOffsets[row + 1] - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (runs[middle] < runLimit) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return SURFACES[runs[low] % SURFACE_VALUE_COUNT] ?? null;
}

/** Interpolates a square grid of `size` nodes per side. Returns null next to a void. */
export function interpolateGrid(
  grid: Uint8Array | Uint16Array,
  size: number,
  u: number,
  v: number
): number | null {
  const x = u * (size - 1);
  const y = v * (size - 1);
  const column = Math.min(Math.floor(x), size - 2);
  const row = Math.min(Math.floor(y), size - 2);
  const index = row * size + column;
  const topLeft = grid[index];
  const topRight = grid[index + 1];
  const bottomLeft = grid[index + size];
  const bottomRight = grid[index + size + 1];
  if (Math.max(topLeft, topRight, bottomLeft, bottomRight) === ELEVATION_VOID) {
    return null;
  }
  const top = topLeft + (topRight - topLeft) * (x - column);
  const bottom = bottomLeft + (bottomRight - bottomLeft) * (x - column);
  return top + (bottom - top) * (y - row);
}

/** Returns null in a void, and in a tile without an elevation grid. */
export function readElevationM(tile: GroundTile, u: number, v: number): number | null {
  const value =
    tile.elevationSize > 0 ? interpolateGrid(tile.elevations, tile.elevationSize, u, v) : null;
  return value === null ? null : ELEVATION_OFFSET_M + value * ELEVATION_STEP_M;
}
