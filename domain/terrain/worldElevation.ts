import { unzipSync } from "fflate";
import { normalizeBearing } from "@/domain/geo/angles";
import { METERS_PER_DEGREE } from "@/domain/geo/geodesy";
import type { Terrain } from "./terrain";
import { interpolateGrid } from "./tileRasters";

const CELL_DEG = 1 / 12;
const BLOCK_DEG = 10;
const BLOCK_COLUMN_COUNT = 360 / BLOCK_DEG;
const NODES_PER_SIDE = 121;
const ELEVATION_OFFSET_M = -450;
const ELEVATION_STEP_M = 28;
const RESOLUTION_M = CELL_DEG * METERS_PER_DEGREE;
/** The 90th percentile of the error at airports. */
const UNCERTAINTY_M = 140;
/** The source has no data farther south. */
const MIN_LAT = -85;

/** Returns the coarse terrain in `archive`. Each block is inflated on its first lookup. */
export function createWorldTerrain(archive: Uint8Array): Terrain {
  const blocks = new Map<number, Uint8Array | null>();

  /** Returns null for a block of open sea, which has no entry. */
  function getBlock(row: number, column: number): Uint8Array | null {
    const key = row * BLOCK_COLUMN_COUNT + column;
    let block = blocks.get(key);
    if (block === undefined) {
      const name = `v1/${row}_${column}`;
      block = unzipSync(archive, { filter: (entry) => entry.name === name })[name] ?? null;
      blocks.set(key, block);
    }
    return block;
  }

  return {
    getElevation(lat, lon) {
      if (!(lat >= MIN_LAT && Number.isFinite(lon))) {
        return null;
      }
      // The nodes are the centres of the source's cells.
      const x = normalizeBearing(lon + 180 - CELL_DEG / 2) / BLOCK_DEG;
      const y = Math.max(0, 90 - lat - CELL_DEG / 2) / BLOCK_DEG;
      const block = getBlock(Math.floor(y), Math.floor(x));
      const value = block && interpolateGrid(block, NODES_PER_SIDE, x % 1, y % 1);
      return {
        elevationM: value === null ? 0 : ELEVATION_OFFSET_M + value * ELEVATION_STEP_M,
        resolutionM: RESOLUTION_M,
        uncertaintyM: UNCERTAINTY_M,
      };
    },
  };
}
