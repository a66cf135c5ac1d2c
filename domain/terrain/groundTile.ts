import type { Tile } from "@/domain/geo/tiles";

/** The layout is described in docs/ground-data.md. */
const MAGIC = 0x54_47_4c_44;
const FORMAT_VERSION = 1;
const HEADER_BYTE_COUNT = 32;
const CHECKSUM_MULTIPLIER = 31;

export const TILE_EXTENT = 16_384;
export const RASTER_SIZE = 512;
export const FIELD_COLUMN_COUNT = 10;
export const OBSTACLE_COLUMN_COUNT = 5;

/** Rows of `columnCount` values. Row `n` has the vertices from `vertexOffsets[n]` to the next offset. */
export interface PathTable {
  rowCount: number;
  values: Int16Array;
  vertexOffsets: Uint32Array;
}

/** Views into a tile's bytes. Nothing is copied or decoded until it is looked up. */
export interface GroundTile extends Tile {
  elevationResolutionM: number;
  /** Nodes per side; 0 when the region has no elevation grid. */
  elevationSize: number;
  elevations: Uint16Array;
  elevationUncertaintyM: number;
  fields: PathTable;
  obstacles: PathTable;
  rowOffsets: Uint32Array;
  runs: Uint16Array;
  vertices: Int16Array;
}

function readHeader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_BYTE_COUNT || view.getUint32(0, true) !== MAGIC) {
    throw new Error("bytes do not start with a ground tile header.");
  }
  const version = view.getUint16(4, true);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Ground tile version is ${version}; expected ${FORMAT_VERSION}.`);
  }
  return {
    elevationSize: view.getUint16(6, true),
    elevationResolutionM: view.getFloat32(8, true),
    elevationUncertaintyM: view.getFloat32(12, true),
    runCount: view.getUint32(16, true),
    fieldCount: view.getUint32(20, true),
    obstacleCount: view.getUint32(24, true),
    vertexCount: view.getUint32(28, true),
  };
}

/** The last word of a tile is a polynomial hash of the others. */
function verifyChecksum(words: Int32Array): void {
  const checksum = words
    .subarray(0, -1)
    // biome-ignore lint/suspicious/noBitwiseOperators: the format defines the hash modulo 2³².
    .reduce((hash, word) => (CHECKSUM_MULTIPLIER * hash + word) | 0, 0);
  const expectedChecksum = words.at(-1);
  if (checksum !== expectedChecksum) {
    throw new Error(`Ground tile checksum is ${checksum}; expected ${expectedChecksum}.`);
  }
}

/** Throws when `bytes` are not a whole, intact tile of the supported version. */
export function openGroundTile({ x, y, z }: Tile, bytes: Uint8Array): GroundTile {
  const { runCount, fieldCount, obstacleCount, vertexCount, ...elevation } = readHeader(bytes);
  const offsetCount = RASTER_SIZE + 1 + fieldCount + obstacleCount + 1;
  const unsignedCount = runCount + elevation.elevationSize ** 2;
  const obstacleStart = fieldCount * FIELD_COLUMN_COUNT;
  const vertexStart = obstacleStart + obstacleCount * OBSTACLE_COLUMN_COUNT;
  const signedCount = vertexStart + 2 * vertexCount;

  const unsignedByteOffset = HEADER_BYTE_COUNT + 4 * offsetCount;
  const signedByteOffset = unsignedByteOffset + 2 * unsignedCount;
  const wordCount = Math.ceil((signedByteOffset + 2 * signedCount) / 4) + 1;
  if (bytes.length !== 4 * wordCount) {
    throw new Error(`Ground tile has ${bytes.length} bytes; expected ${4 * wordCount}.`);
  }

  // A typed array needs an aligned offset, which a view into a larger buffer may not have.
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  verifyChecksum(new Int32Array(buffer, byteOffset, wordCount));
  const offsets = new Uint32Array(buffer, byteOffset + HEADER_BYTE_COUNT, offsetCount);
  const unsigned = new Uint16Array(buffer, byteOffset + unsignedByteOffset, unsignedCount);
  const signed = new Int16Array(buffer, byteOffset + signedByteOffset, signedCount);
  const createTable = (rowCount: number, valueStart: number, firstPath: number): PathTable => ({
    rowCount,
    values: signed.subarray(valueStart),
    vertexOffsets: offsets.subarray(RASTER_SIZE + 1 + firstPath),
  });
  return {
    ...elevation,
    elevations: unsigned.subarray(runCount),
    fields: createTable(fieldCount, 0, 0),
    obstacles: createTable(obstacleCount, obstacleStart, fieldCount),
    rowOffsets: offsets.subarray(0, RASTER_SIZE + 1),
    runs: unsigned.subarray(0, runCount),
    vertices: signed.subarray(vertexStart),
    x,
    y,
    z,
  };
}
