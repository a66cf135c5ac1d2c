import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { EARTH_RADIUS_M } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { projectPosition, unprojectPoint } from "@/domain/geo/tiles";
import type { CandidateField, FieldKind, Obstacle, ObstacleKind, RoadKind } from "./groundData";
import {
  FIELD_COLUMN_COUNT,
  type GroundTile,
  OBSTACLE_COLUMN_COUNT,
  type PathTable,
  TILE_EXTENT,
} from "./groundTile";

const FIELD_KINDS: FieldKind[] = ["unmapped", "meadow", "farmland"];
const ROAD_KINDS: RoadKind[] = ["road", "track"];
const OBSTACLE_KINDS: ObstacleKind[] = [
  "powerLine",
  "mast",
  "windTurbine",
  "treeRow",
  "railway",
  "motorway",
];
const AREA_UNIT_M2 = 100;
const NO_VALUE = -1;

export function getTileSizeM(z: number, lat: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / 2 ** z;
}

function toPosition(tile: GroundTile, x: number, y: number): LatLon {
  const worldSize = 2 ** tile.z;
  return unprojectPoint({
    x: (tile.x + x / TILE_EXTENT) / worldSize,
    y: (tile.y + y / TILE_EXTENT) / worldSize,
  });
}

function toTileUnits(tile: GroundTile, position: LatLon) {
  const { x, y } = projectPosition(position);
  const worldSize = 2 ** tile.z;
  return {
    x: (x * worldSize - tile.x) * TILE_EXTENT,
    y: (y * worldSize - tile.y) * TILE_EXTENT,
    unitM: getTileSizeM(tile.z, position.lat) / TILE_EXTENT,
  };
}

function readPath(tile: GroundTile, { vertexOffsets }: PathTable, row: number): LatLon[] {
  const path: LatLon[] = [];
  for (let vertex = vertexOffsets[row]; vertex < vertexOffsets[row + 1]; vertex += 1) {
    path.push(toPosition(tile, tile.vertices[2 * vertex], tile.vertices[2 * vertex + 1]));
  }
  return path;
}

/** Returns the rows whose bounding box is within `radius` of the point. All in tile units. */
function findRows({ rowCount, values }: PathTable, x: number, y: number, radius: number): number[] {
  const rows: number[] = [];
  for (let row = 0; row < rowCount; row += 1) {
    const start = row * OBSTACLE_COLUMN_COUNT;
    if (
      values[start + 1] <= x + radius &&
      values[start + 2] <= y + radius &&
      values[start + 3] >= x - radius &&
      values[start + 4] >= y - radius
    ) {
      rows.push(row);
    }
  }
  return rows;
}

function readField(tile: GroundTile, row: number): CandidateField {
  const getValue = (column: number) => tile.fields.values[row * FIELD_COLUMN_COUNT + column];
  const getOptionalValue = (column: number) =>
    getValue(column) === NO_VALUE ? null : getValue(column);
  const { lat, lon } = toPosition(tile, getValue(1), getValue(2));
  const access = toPosition(tile, getValue(7), getValue(8));
  return {
    id: `${tile.x}-${tile.y}-${getValue(1)}-${getValue(2)}`,
    kind: FIELD_KINDS[getValue(0)],
    lat,
    lon,
    areaM2: getValue(3) * AREA_UNIT_M2,
    slopePercent: getOptionalValue(4),
    powerLineDistanceM: getOptionalValue(5),
    access:
      getValue(6) === NO_VALUE
        ? null
        : {
            lat: access.lat,
            lon: access.lon,
            kind: ROAD_KINDS[getValue(6)],
            distanceM: getValue(9),
          },
    getOutline: () => readPath(tile, tile.fields, row),
  };
}

const fieldCache = new WeakMap<GroundTile, CandidateField[]>();

export function readFields(tile: GroundTile): CandidateField[] {
  const fields =
    fieldCache.get(tile) ??
    Array.from({ length: tile.fields.rowCount }, (_, row) => readField(tile, row));
  fieldCache.set(tile, fields);
  return fields;
}

export function readObstacles(tile: GroundTile, center: LatLon, radiusM: number): Obstacle[] {
  const { x, y, unitM } = toTileUnits(tile, center);
  return findRows(tile.obstacles, x, y, radiusM / unitM).map((row) => ({
    kind: OBSTACLE_KINDS[tile.obstacles.values[row * OBSTACLE_COLUMN_COUNT]],
    path: readPath(tile, tile.obstacles, row),
  }));
}
