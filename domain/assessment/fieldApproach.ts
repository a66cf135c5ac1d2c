import type { LatLon } from "@/domain/geo/position";
import type { GroundData, Obstacle, ObstacleKind } from "@/domain/terrain/groundData";
import {
  createLocalPlane,
  findAxisCrossings,
  type LocalPlane,
  type PlanePoint,
} from "./localPlane";

/** Beyond a `mapEdge`, no obstacle is known. */
export type HazardKind = ObstacleKind | "forest" | "water" | "builtUp" | "mapEdge";

export interface Hazard {
  /** From the edge of the field. */
  distanceM: number;
  kind: HazardKind;
  side: "approach" | "downwind";
}

export interface FieldApproach {
  /** Through the centre, along the drift. */
  clearLengthM: number;
  /** Where that line enters and leaves the field. */
  clearLine: [LatLon, LatLon];
  /** The nearest of each kind on each side. */
  hazards: Hazard[];
}

/** The corridor, in line with the drift and beyond the field's edge, in which an obstacle matters. */
const CORRIDORS: Record<ObstacleKind, { halfWidthM: number; lengthM: number }> = {
  powerLine: { halfWidthM: 40, lengthM: 250 },
  mast: { halfWidthM: 60, lengthM: 250 },
  windTurbine: { halfWidthM: 120, lengthM: 400 },
  treeRow: { halfWidthM: 20, lengthM: 60 },
  railway: { halfWidthM: 20, lengthM: 120 },
  motorway: { halfWidthM: 20, lengthM: 120 },
};
const COVER_SAMPLE_DISTANCES_M = [15, 30, 45, 60, 80, 100];

/** Returns the range of `along` over which a segment is within `halfWidthM` of the axis. */
function clipToCorridor(from: PlanePoint, to: PlanePoint, halfWidthM: number): number[] {
  if (
    Math.min(from.across, to.across) > halfWidthM ||
    Math.max(from.across, to.across) < -halfWidthM
  ) {
    return [];
  }
  if (from.across === to.across) {
    return [from.along, to.along];
  }
  return [from, to].map(({ across }) => {
    const clippedAcross = Math.max(-halfWidthM, Math.min(halfWidthM, across));
    const fraction = (clippedAcross - from.across) / (to.across - from.across);
    return from.along + fraction * (to.along - from.along);
  });
}

/** One side of the field: `sign` is the direction along the axis, and `edgeM` the distance to the edge. */
interface FieldSide {
  edgeM: number;
  side: Hazard["side"];
  sign: 1 | -1;
}

function findObstacleHazards(obstacle: Obstacle, plane: LocalPlane, sides: FieldSide[]): Hazard[] {
  const { kind, path } = obstacle;
  const { halfWidthM, lengthM } = CORRIDORS[kind];
  const points = path.map(plane.toPoint);
  const ranges = points
    .map((point, index) => clipToCorridor(point, points[index + 1] ?? point, halfWidthM))
    .filter((range) => range.length > 0);
  return sides.flatMap(({ edgeM, side, sign }) =>
    ranges
      .map((range) => range.map((along) => sign * along - edgeM))
      .filter((distancesM) => Math.max(...distancesM) > 0 && Math.min(...distancesM) <= lengthM)
      .map((distancesM) => ({ distanceM: Math.max(0, Math.min(...distancesM)), kind, side }))
  );
}

function findCoverHazards(ground: GroundData, plane: LocalPlane, fieldSide: FieldSide): Hazard[] {
  const { edgeM, side, sign } = fieldSide;
  for (const distanceM of COVER_SAMPLE_DISTANCES_M) {
    const { lat, lon } = plane.toPosition(sign * (edgeM + distanceM), 0);
    const kind = ground.getSurface(lat, lon)?.cover ?? "mapEdge";
    if (kind !== "open" && kind !== "unmapped") {
      return [{ distanceM, kind, side }];
    }
  }
  return [];
}

/** Measures a field along `driftDeg`, the direction in which the surface wind carries the balloon. */
export function measureApproach(
  center: LatLon,
  outline: readonly LatLon[],
  driftDeg: number,
  ground: GroundData
): FieldApproach {
  const plane = createLocalPlane(center, driftDeg);
  const crossings = findAxisCrossings(outline.map(plane.toPoint));
  const entryM = Math.min(...crossings.filter((along) => along < 0).map(Math.abs));
  const exitM = Math.min(...crossings.filter((along) => along >= 0));
  const sides: FieldSide[] = [
    { edgeM: exitM, side: "downwind", sign: 1 },
    { edgeM: entryM, side: "approach", sign: -1 },
  ];
  const searchRadiusM = Math.max(entryM, exitM) + CORRIDORS.windTurbine.lengthM;
  const hazards = [
    ...ground
      .findObstacles(center, searchRadiusM)
      .flatMap((obstacle) => findObstacleHazards(obstacle, plane, sides)),
    ...sides.flatMap((side) => findCoverHazards(ground, plane, side)),
  ].sort((first, second) => first.distanceM - second.distanceM);
  return {
    clearLengthM: entryM + exitM,
    clearLine: [plane.toPosition(-entryM, 0), plane.toPosition(exitM, 0)],
    hazards: hazards.filter(
      (hazard) =>
        hazard === hazards.find(({ kind, side }) => kind === hazard.kind && side === hazard.side)
    ),
  };
}
