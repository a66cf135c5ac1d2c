import { normalizeLongitude } from "@/domain/geo/angles";
import { getBounds, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { getWorldSizePoints } from "../viewport";
import type { OverviewShape } from "./vectorTile";

const MINUTES_PER_DEGREE = 60;
const SPACINGS_MINUTES = [1, 2, 5, 10, 20, 30, 60];
const MIN_SPACING_POINTS = 64;

function createGridLine(key: string, path: LatLon[]): OverviewShape {
  return { bounds: getBounds(path), key, kind: "grid", paths: [path] };
}

/** Returns the multiples of `spacingDeg` from `minDeg` or below to `maxDeg` or above. */
function listMultiples(minDeg: number, maxDeg: number, spacingDeg: number): number[] {
  const firstIndex = Math.floor(minDeg / spacingDeg);
  const count = Math.ceil(maxDeg / spacingDeg) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * spacingDeg);
}

/** Returns the meridians and parallels over `bounds`, at whole minutes of arc that suit `zoom`. */
export function listGridLines(bounds: Bounds, zoom: number): OverviewShape[] {
  const minSpacingMinutes =
    (360 * MINUTES_PER_DEGREE * MIN_SPACING_POINTS) / getWorldSizePoints(zoom);
  const spacingDeg =
    (SPACINGS_MINUTES.find((minutes) => minutes >= minSpacingMinutes) ?? MINUTES_PER_DEGREE) /
    MINUTES_PER_DEGREE;
  const { east, north, south, west } = bounds;
  const meridians = listMultiples(west, west + getLongitudeSpanDeg(bounds), spacingDeg)
    .map(normalizeLongitude)
    .map((lon) =>
      createGridLine(
        `meridian ${lon}`,
        [south, north].map((lat) => ({ lat, lon }))
      )
    );
  const parallels = listMultiples(south, north, spacingDeg).map((lat) =>
    createGridLine(
      `parallel ${lat}`,
      [west, east].map((lon) => ({ lat, lon }))
    )
  );
  return [...meridians, ...parallels];
}
