import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import type { SimulatedFlight } from "@/domain/simulation/simulateFlight";
import { isPreciseElevation, type Terrain } from "@/domain/terrain/terrain";
import { getElapsedMin } from "../trackSampling";
import type { CheckStatus } from "./checkStatus";

/** About the height of trees and pylons, which the elevation data leaves out. */
const MIN_CLEARANCE_M = 30;

export interface TerrainCheck {
  kind: "terrain";
  /** Null where the terrain under the track is unknown. */
  lowestPoint: {
    /** Negative below the ground. */
    clearanceM: number;
    /** False over coarse terrain, where the clearance is an estimate. */
    isPrecise: boolean;
    minute: number;
    uncertaintyM: number;
  } | null;
  status: CheckStatus;
}

/** Returns the points after the first climb and before the final descent. */
function getCruise({ descentIndex, track }: SimulatedFlight): SimulatedPoint[] {
  let startIndex = 0;
  while (startIndex < descentIndex && track[startIndex + 1].altM > track[startIndex].altM) {
    startIndex += 1;
  }
  return track.slice(startIndex, descentIndex + 1);
}

function findLowestPoint(points: readonly SimulatedPoint[]): SimulatedPoint {
  return points.reduce((lowest, point) =>
    point.altM - point.groundM < lowest.altM - lowest.groundM ? point : lowest
  );
}

/** Fails below the terrain in any phase. The minimum clearance applies to the cruise only. */
export function checkTerrain(flight: SimulatedFlight, terrain: Terrain): TerrainCheck {
  const isBelowTerrain = flight.warnings.some((warning) => warning.kind === "belowTerrain");
  const points = isBelowTerrain ? flight.track : getCruise(flight);
  const knownPoints = points.filter((point) => point.groundUncertaintyM !== null);
  if (!isBelowTerrain && knownPoints.length < points.length) {
    return { kind: "terrain", lowestPoint: null, status: "unknown" };
  }
  const lowest = findLowestPoint(knownPoints);
  const sample = terrain.getElevation(lowest.lat, lowest.lon);
  const lowestPoint = {
    clearanceM: lowest.altM - lowest.groundM,
    isPrecise: sample !== null && isPreciseElevation(sample),
    minute: getElapsedMin(flight.track, lowest),
    uncertaintyM: lowest.groundUncertaintyM ?? 0,
  };
  if (isBelowTerrain) {
    return { kind: "terrain", lowestPoint, status: "fail" };
  }
  const isClear = knownPoints.every(
    ({ altM, groundM, groundUncertaintyM }) =>
      altM - groundM - (groundUncertaintyM ?? 0) >= MIN_CLEARANCE_M
  );
  return { kind: "terrain", lowestPoint, status: isClear ? "pass" : "caution" };
}
