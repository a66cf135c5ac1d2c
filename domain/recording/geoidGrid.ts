/**
 * A geoid grid has one string for each quarter degree of latitude, from the north pole, with two
 * base-36 digits for each quarter degree east of Greenwich. Text needs no decoding before a lookup,
 * and no file read, which a full disk can fail.
 */
import { normalizeBearing } from "@/domain/geo/angles";

/** Returns the height of the geoid above the WGS 84 ellipsoid. */
export type GeoidModel = (lat: number, lon: number) => number;

const NODES_PER_DEGREE = 4;
const ROW_COUNT = 180 * NODES_PER_DEGREE + 1;
const COLUMN_COUNT = 360 * NODES_PER_DEGREE;
const RADIX = 36;
const DIGIT_COUNT = 2;
const MIN_HEIGHT_M = -107;
const HEIGHT_STEP_M = 0.15;

export function encodeGeoidGrid(getHeightM: GeoidModel): string[] {
  return Array.from({ length: ROW_COUNT }, (_row, rowIndex) =>
    Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => {
      const heightM = getHeightM(90 - rowIndex / NODES_PER_DEGREE, columnIndex / NODES_PER_DEGREE);
      const stepCount = Math.round((heightM - MIN_HEIGHT_M) / HEIGHT_STEP_M);
      return stepCount.toString(RADIX).padStart(DIGIT_COUNT, "0");
    }).join("")
  );
}

function readHeightM(row: string, columnIndex: number): number {
  const offset = (columnIndex % COLUMN_COUNT) * DIGIT_COUNT;
  const stepCount = Number.parseInt(row.slice(offset, offset + DIGIT_COUNT), RADIX);
  return MIN_HEIGHT_M + stepCount * HEIGHT_STEP_M;
}

function interpolateRow(row: string, x: number): number {
  const westM = readHeightM(row, Math.floor(x));
  return westM + (x % 1) * (readHeightM(row, Math.floor(x) + 1) - westM);
}

export function createGeoidModel(rows: readonly string[]): GeoidModel {
  return (lat, lon) => {
    const x = normalizeBearing(lon) * NODES_PER_DEGREE;
    const y = (90 - lat) * NODES_PER_DEGREE;
    const northM = interpolateRow(rows[Math.floor(y)], x);
    return northM + (y % 1) * (interpolateRow(rows[Math.ceil(y)], x) - northM);
  };
}
