import { normalizeBearing } from "@/domain/geo/angles";
import { containsPosition, getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Bounds, LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import type { MapRegion } from "./mapRegion";

export interface OfflineArea {
  bounds: Bounds;
  /** The size of all tiles, as the server listed them. */
  byteCount: number;
  /** The part of `bounds` for which the server has detail, from 0 to 1. */
  coveredFraction: number;
  /** The length of the leading part of the server's tile list that has been stored. */
  downloadedTileCount: number;
  id: string;
  name: string;
  /** The version of each region that the tile list came from, by region id. */
  regionVersions: Record<string, string>;
  tileCount: number;
  updatedAt: EpochMillis;
}

/**
 * - `stored`, `partial`, `missing`: how much of the server's detail is in downloaded areas.
 * - `unavailable`: the server has no detail there.
 * - `unknown`: the server's regions are not known.
 */
export type OfflineCoverage = "stored" | "partial" | "missing" | "unavailable" | "unknown";

/** About 10 cm. A narrower gap between two edges is rounding error. */
const MIN_CELL_SIZE_DEG = 1e-6;

export function isAreaDownloaded(area: OfflineArea): boolean {
  return area.downloadedTileCount === area.tileCount;
}

/** Returns the middle of each interval into which `cuts` divide the range from `min` to `max`. */
function getIntervalCenters(min: number, max: number, cuts: number[]): number[] {
  const edges = [min, ...cuts.filter((cut) => cut > min && cut < max), max].sort((a, b) => a - b);
  const centers = edges
    .slice(1)
    .flatMap((edge, index) =>
      edge - edges[index] > MIN_CELL_SIZE_DEG ? (edge + edges[index]) / 2 : []
    );
  return centers.length > 0 ? centers : [min];
}

/** Cuts `bounds` along the edges of `boxes`, so that each cell is wholly inside or outside each box. */
function getCellCenters(bounds: Bounds, boxes: Bounds[]): LatLon[] {
  const lonCuts = boxes
    .flatMap(({ west, east }) => [west, east])
    .map((lon) => bounds.west + normalizeBearing(lon - bounds.west));
  const latCuts = boxes.flatMap(({ south, north }) => [south, north]);
  const lons = getIntervalCenters(bounds.west, bounds.west + getLongitudeSpanDeg(bounds), lonCuts);
  return getIntervalCenters(bounds.south, bounds.north, latCuts).flatMap((lat) =>
    lons.map((lon) => ({ lat, lon }))
  );
}

export function boundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.south < second.north &&
    second.south < first.north &&
    (normalizeBearing(second.west - first.west) < getLongitudeSpanDeg(first) ||
      normalizeBearing(first.west - second.west) < getLongitudeSpanDeg(second))
  );
}

export function findRegions(regions: readonly MapRegion[], bounds: Bounds): MapRegion[] {
  return regions.filter((region) => boundsOverlap(region.bounds, bounds));
}

/** Returns whether the server has tiles for `area` that are newer than the downloaded ones. */
export function isAreaOutdated(area: OfflineArea, regions: readonly MapRegion[]): boolean {
  return findRegions(regions, area.bounds).some(
    ({ id, version }) => area.regionVersions[id] !== version
  );
}

export function getOfflineCoverage(
  bounds: Bounds,
  regions: readonly MapRegion[] | null,
  areas: readonly OfflineArea[]
): OfflineCoverage {
  if (!regions) {
    return "unknown";
  }
  const downloadedAreas = areas.filter(
    (area) => isAreaDownloaded(area) && boundsOverlap(area.bounds, bounds)
  );
  const cellResults = findRegions(regions, bounds).flatMap((region) => {
    const areaBounds = downloadedAreas
      .filter((area) => region.id in area.regionVersions)
      .map((area) => area.bounds);
    return getCellCenters(bounds, [region.bounds, ...areaBounds])
      .filter((center) => containsPosition(region.bounds, center))
      .map((center) => areaBounds.some((box) => containsPosition(box, center)));
  });
  if (cellResults.length === 0) {
    return "unavailable";
  }
  if (cellResults.every(Boolean)) {
    return "stored";
  }
  return cellResults.some(Boolean) ? "partial" : "missing";
}

/** Allows for the rounding in the server's `coveredFraction`. */
export function isFullCoverage(coveredFraction: number): boolean {
  return coveredFraction > 0.995;
}

export function findNearestRegion(
  regions: readonly MapRegion[],
  position: LatLon
): MapRegion | undefined {
  const getRegionDistanceM = ({ bounds }: MapRegion): number =>
    getDistanceM(position, getBoundsCenter(bounds));
  return [...regions].sort((a, b) => getRegionDistanceM(a) - getRegionDistanceM(b))[0];
}
