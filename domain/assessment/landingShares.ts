import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import { findZonesAt, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { GroundData, LandCover } from "@/domain/terrain/groundData";

export const STEEP_SLOPE_PERCENT = 15;
/** Overlays whose zones are all farther from the runs describe another flying area. */
const ZONE_COVERAGE_M = 50_000;

/** Fractions of all runs. `cover` and `notAssessed` add up to 1. */
export interface LandingShares {
  cover: Record<LandCover, number>;
  /** Without any, an `inZone` of 0 says nothing. */
  hasZonesNearby: boolean;
  inZone: number;
  /** Null when no run ends on the detailed map. */
  nearPowerLine: number | null;
  /** Outside the detailed map. */
  notAssessed: number;
  /** Null unless the slope is known under most of the runs that end on the detailed map. */
  onSteepSlope: number | null;
  /** The zones that any run ends in. */
  zoneNames: string[];
}

function hasZonesNearby(runs: readonly LatLon[], zones: ZoneIndex): boolean {
  const { east, north, south, west } = expandBounds(getBounds(runs), ZONE_COVERAGE_M);
  return zones.searchZones({ lat: south, lon: west }, { lat: north, lon: east }).length > 0;
}

export function measureShares(
  runs: readonly LatLon[],
  ground: GroundData,
  zones: ZoneIndex
): LandingShares {
  const coverCounts = { open: 0, unmapped: 0, forest: 0, water: 0, builtUp: 0 };
  const counts = { assessed: 0, inZone: 0, nearPowerLine: 0, slopeKnown: 0, steep: 0 };
  const zoneNames = new Set<string>();
  for (const run of runs) {
    const [zone] = findZonesAt(zones, run);
    if (zone) {
      counts.inZone += 1;
      zoneNames.add(zone.name);
    }
    const surface = ground.getSurface(run.lat, run.lon);
    if (!surface) {
      continue;
    }
    counts.assessed += 1;
    coverCounts[surface.cover] += 1;
    counts.nearPowerLine += Number(surface.isNearPowerLine);
    const slopePercent = ground.getSlopePercent(run.lat, run.lon);
    if (slopePercent !== null) {
      counts.slopeKnown += 1;
      counts.steep += Number(slopePercent >= STEEP_SLOPE_PERCENT);
    }
  }
  const toShare = (count: number) => count / runs.length;
  return {
    cover: {
      open: toShare(coverCounts.open),
      unmapped: toShare(coverCounts.unmapped),
      forest: toShare(coverCounts.forest),
      water: toShare(coverCounts.water),
      builtUp: toShare(coverCounts.builtUp),
    },
    hasZonesNearby: counts.inZone > 0 || hasZonesNearby(runs, zones),
    inZone: toShare(counts.inZone),
    nearPowerLine: counts.assessed > 0 ? toShare(counts.nearPowerLine) : null,
    notAssessed: toShare(runs.length - counts.assessed),
    onSteepSlope: counts.slopeKnown > counts.assessed / 2 ? toShare(counts.steep) : null,
    zoneNames: [...zoneNames],
  };
}
