import { readFileSync } from "node:fs";
import { unprojectPoint } from "@/domain/geo/tiles";
import { createGroundData } from "@/domain/terrain/createGroundData";
import { openGroundTile } from "@/domain/terrain/groundTile";
import { createWorldTerrain } from "@/domain/terrain/worldElevation";

/**
 * The sample tile covers 4,000 × 4,000 m, in metres east (x) and south (y) of its top-left corner:
 * - a meadow at x 500–900, y 500–800, with a track along y = 490
 * - a power line along x = 1,000
 * - farmland at x 1,500–1,900, y 500–800, with a road along y = 820
 * - a town at x 2,500–4,000, y 0–2,000, and a wind turbine at 2,000, 1,500
 * - a forest at y 2,000–3,000, with a lake at x 1,500–2,100, y 2,200–2,800
 * - level ground at 300 m, which rises southward at 20% from y = 3,000
 */
export const SAMPLE_TILE = { x: 2100, y: 1400, z: 12 };
export const SAMPLE_TILE_BYTES = new Uint8Array(
  readFileSync("__tests__/fixtures/formats/v1/groundTile.bin")
);
const SAMPLE_TILE_SIZE_M = 6373.13;

export const worldTerrain = createWorldTerrain(
  new Uint8Array(readFileSync("assets/terrain/world-elevation.zip"))
);
export const sampleGround = createGroundData(
  [openGroundTile(SAMPLE_TILE, SAMPLE_TILE_BYTES)],
  worldTerrain
);

export function getSamplePosition(xM: number, yM: number) {
  return unprojectPoint({
    x: (SAMPLE_TILE.x + xM / SAMPLE_TILE_SIZE_M) / 2 ** SAMPLE_TILE.z,
    y: (SAMPLE_TILE.y + yM / SAMPLE_TILE_SIZE_M) / 2 ** SAMPLE_TILE.z,
  });
}

export function getSampleBox(left: number, top: number, right: number, bottom: number) {
  return [
    getSamplePosition(left, top),
    getSamplePosition(right, top),
    getSamplePosition(right, bottom),
    getSamplePosition(left, bottom),
  ];
}
