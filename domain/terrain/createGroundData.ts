import { normalizeLongitude } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";
import { projectPosition } from "@/domain/geo/tiles";
import { GROUND_TILE_ZOOM, type GroundData } from "./groundData";
import type { GroundTile } from "./groundTile";
import type { Terrain } from "./terrain";
import { readElevationM, readSurface } from "./tileRasters";
import { getTileSizeM, readFields, readObstacles } from "./tileVectors";

const WORLD_SIZE = 2 ** GROUND_TILE_ZOOM;
/** A coarser grid smooths away the slope of a single field. */
const MAX_SLOPE_RESOLUTION_M = 120;
const SLOPE_BASELINE_M = 60;

/** `u` and `v` run from 0 up to 1 across the tile, eastward and southward. */
interface TilePoint {
  tile: GroundTile;
  u: number;
  v: number;
}

function readSlopePercent({ tile, u, v }: TilePoint, lat: number): number | null {
  if (tile.elevationResolutionM > MAX_SLOPE_RESOLUTION_M) {
    return null;
  }
  const step = SLOPE_BASELINE_M / 2 / getTileSizeM(tile.z, lat);
  // Next to an edge the baseline moves inward, so that it stays on this tile's grid.
  const centerU = Math.max(step, Math.min(1 - step, u));
  const centerV = Math.max(step, Math.min(1 - step, v));
  const east = readElevationM(tile, centerU + step, v);
  const west = readElevationM(tile, centerU - step, v);
  const south = readElevationM(tile, u, centerV + step);
  const north = readElevationM(tile, u, centerV - step);
  if (east === null || west === null || south === null || north === null) {
    return null;
  }
  return (100 * Math.hypot(east - west, south - north)) / SLOPE_BASELINE_M;
}

/** `coarseTerrain` gives the elevation wherever `tiles` have none. */
export function createGroundData(tiles: readonly GroundTile[], coarseTerrain: Terrain): GroundData {
  const tilesByKey = new Map(tiles.map((tile) => [tile.y * WORLD_SIZE + tile.x, tile]));

  function findTilePoint(lat: number, lon: number): TilePoint | null {
    const point = projectPosition({ lat, lon: normalizeLongitude(lon) });
    const x = point.x * WORLD_SIZE;
    const y = point.y * WORLD_SIZE;
    const tile = tilesByKey.get(Math.floor(y) * WORLD_SIZE + Math.floor(x));
    return tile ? { tile, u: x - tile.x, v: y - tile.y } : null;
  }

  function findTile({ lat, lon }: LatLon): GroundTile | null {
    return findTilePoint(lat, lon)?.tile ?? null;
  }

  return {
    findFields(positions) {
      return [...new Set(positions.map(findTile))].flatMap((tile) =>
        tile ? readFields(tile) : []
      );
    },
    findObstacles(center, radiusM) {
      const tile = findTile(center);
      return tile ? readObstacles(tile, center, radiusM) : [];
    },
    getElevation(lat, lon) {
      const point = findTilePoint(lat, lon);
      const elevationM = point && readElevationM(point.tile, point.u, point.v);
      if (point === null || elevationM === null) {
        return coarseTerrain.getElevation(lat, lon);
      }
      return {
        elevationM,
        resolutionM: point.tile.elevationResolutionM,
        uncertaintyM: point.tile.elevationUncertaintyM,
      };
    },
    getSlopePercent(lat, lon) {
      const point = findTilePoint(lat, lon);
      return point && readSlopePercent(point, lat);
    },
    getSurface(lat, lon) {
      const point = findTilePoint(lat, lon);
      return point && readSurface(point.tile, point.u, point.v);
    },
  };
}
