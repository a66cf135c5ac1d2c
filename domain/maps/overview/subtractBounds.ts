import { getBounds } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { boundsOverlap } from "../offlineArea";
import { isAreaKind, type OverviewShape } from "./vectorTile";

/** Negative outside a half-plane, and proportional to the distance from its edge. */
type HalfPlane = (position: LatLon) => number;

/** Returns the runs of `path` inside `halfPlane`, each ending on its edge where the path crosses it. */
function clipPath(path: readonly LatLon[], halfPlane: HalfPlane): LatLon[][] {
  const runs: LatLon[][] = [[]];
  path.forEach((to, index) => {
    const from = path[Math.max(0, index - 1)];
    const isInside = halfPlane(to) >= 0;
    if (isInside !== halfPlane(from) >= 0) {
      const fraction = halfPlane(from) / (halfPlane(from) - halfPlane(to));
      if (isInside) {
        runs.push([]);
      }
      runs.at(-1)?.push({
        lat: from.lat + fraction * (to.lat - from.lat),
        lon: from.lon + fraction * (to.lon - from.lon),
      });
    }
    if (isInside) {
      runs.at(-1)?.push(to);
    }
  });
  return runs.filter((run) => run.length > 1);
}

/** The runs of a ring are joined along the edge, as in the Sutherland–Hodgman algorithm. */
function clipRing(ring: readonly LatLon[], halfPlane: HalfPlane): LatLon[] {
  return clipPath([...ring, ...ring.slice(0, 1)], halfPlane).flat();
}

function clipShape(shape: OverviewShape, halfPlane: HalfPlane): OverviewShape[] {
  const parts = isAreaKind(shape.kind)
    ? [shape.paths.map((ring) => clipRing(ring, halfPlane)).filter((ring) => ring.length > 0)]
    : clipPath(shape.paths[0], halfPlane).map((run) => [run]);
  return parts
    .filter((paths) => paths.length > 0)
    .map((paths) => ({ ...shape, bounds: getBounds(paths[0]), paths }));
}

/** Returns the parts of `shape` outside `bounds`, which must not cross the antimeridian. */
export function subtractBounds(shape: OverviewShape, bounds: Bounds): OverviewShape[] {
  if (!boundsOverlap(shape.bounds, bounds)) {
    return [shape];
  }
  const outerHalfPlanes: HalfPlane[] = [
    ({ lon }) => bounds.west - lon,
    ({ lon }) => lon - bounds.east,
    ({ lat }) => bounds.south - lat,
    ({ lat }) => lat - bounds.north,
  ];
  const outerParts: OverviewShape[] = [];
  let remainingParts = [shape];
  for (const halfPlane of outerHalfPlanes) {
    outerParts.push(...remainingParts.flatMap((part) => clipShape(part, halfPlane)));
    remainingParts = remainingParts.flatMap((part) =>
      clipShape(part, (position) => -halfPlane(position))
    );
  }
  return outerParts.map((part, index) => ({ ...part, key: `${shape.key}/${index}` }));
}
