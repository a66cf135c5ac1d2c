import { normalizeLongitude, RADIANS_PER_DEGREE } from "./angles";
import { getLongitudeSpanDeg } from "./bounds";
import type { Bounds, LatLon } from "./position";

/** A Web Mercator tile in the XYZ scheme: row 0 is the northernmost. */
export interface Tile {
  x: number;
  y: number;
  z: number;
}

/** A Web Mercator position. The world spans 0 to 1, eastward in `x` and southward in `y`. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The tiles that touch a box. Columns wrap at the antimeridian. */
export interface TileRange {
  columnCount: number;
  firstX: number;
  firstY: number;
  rowCount: number;
  z: number;
}

const MAX_MERCATOR_LAT = 85.051_128_779_806_6;

/** Keeps a box that ends on a tile edge from taking in the next tile through rounding. In tiles. */
const EDGE_TOLERANCE = 1e-6;

/** A longitude outside ±180° gives an `x` outside 0 to 1. The latitude is clamped to the projection. */
export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: (lon + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: x * 360 - 180,
  };
}

function getTileIndex(tileCoordinate: number, z: number): number {
  return Math.max(0, Math.min(2 ** z - 1, Math.floor(tileCoordinate)));
}

export function getTileAt({ lat, lon }: LatLon, z: number): Tile {
  const { x, y } = projectPosition({ lat, lon: normalizeLongitude(lon) });
  return { x: getTileIndex(x * 2 ** z, z), y: getTileIndex(y * 2 ** z, z), z };
}

export function getTileBounds({ x, y, z }: Tile): Bounds {
  const northWest = unprojectPoint({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = unprojectPoint({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z });
  return { east: southEast.lon, north: northWest.lat, south: southEast.lat, west: northWest.lon };
}

/** Returns "z/x/y", which is also the tile's path in a tile directory. */
export function getTileKey({ x, y, z }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function parseTileKey(key: string): Tile {
  const [z, x, y] = key.split("/").map(Number);
  return { x, y, z };
}

/** Returns the tile at zoom `z` that contains `tile`. `z` must not exceed `tile.z`. */
export function getAncestorTile(tile: Tile, z: number): Tile {
  const scale = 2 ** (tile.z - z);
  return { x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale), z };
}

export function getTileRange(bounds: Bounds, z: number): TileRange {
  const worldSize = 2 ** z;
  const west = normalizeLongitude(bounds.west);
  const northWest = projectPosition({ lat: bounds.north, lon: west });
  const southEast = projectPosition({ lat: bounds.south, lon: west + getLongitudeSpanDeg(bounds) });
  const firstX = getTileIndex(northWest.x * worldSize + EDGE_TOLERANCE, z);
  const firstY = getTileIndex(northWest.y * worldSize + EDGE_TOLERANCE, z);
  const lastX = Math.max(firstX, Math.floor(southEast.x * worldSize - EDGE_TOLERANCE));
  const lastY = Math.max(firstY, getTileIndex(southEast.y * worldSize - EDGE_TOLERANCE, z));
  return {
    columnCount: Math.min(worldSize, lastX - firstX + 1),
    firstX,
    firstY,
    rowCount: lastY - firstY + 1,
    z,
  };
}

export function rangeContainsTile(range: TileRange, tile: Tile): boolean {
  const worldSize = 2 ** range.z;
  return (
    tile.z === range.z &&
    (tile.x - range.firstX + worldSize) % worldSize < range.columnCount &&
    tile.y >= range.firstY &&
    tile.y < range.firstY + range.rowCount
  );
}

export function countTiles(bounds: Bounds, z: number): number {
  const { columnCount, rowCount } = getTileRange(bounds, z);
  return columnCount * rowCount;
}

/** Returns the tiles that touch `bounds`, row by row from the north-west corner. */
export function listTiles(bounds: Bounds, z: number): Tile[] {
  const { columnCount, firstX, firstY, rowCount } = getTileRange(bounds, z);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: (firstX + (index % columnCount)) % 2 ** z,
    y: firstY + Math.floor(index / columnCount),
    z,
  }));
}
