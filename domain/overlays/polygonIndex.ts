import Flatbush from "flatbush";
import type { Polygon } from "geojson";
import { normalizeLongitude } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";

/**
 * A polygon's edges in a spatial index. `x` is degrees east of `originLon`, so that a polygon
 * across the antimeridian is an ordinary one, and `y` is the latitude.
 */
export interface PolygonIndex {
  edges: Edge[];
  originLon: number;
  tree: Flatbush;
}

type Edge = [x1: number, y1: number, x2: number, y2: number];

const indexesByGeometry = new WeakMap<Polygon, PolygonIndex>();

function createPolygonIndex({ coordinates: rings }: Polygon): PolygonIndex {
  const [[[originLon]]] = rings;
  const edges = rings.flatMap((ring) =>
    ring
      .slice(1)
      .map(
        ([lon, lat], index): Edge => [
          normalizeLongitude(ring[index][0] - originLon),
          ring[index][1],
          normalizeLongitude(lon - originLon),
          lat,
        ]
      )
  );
  const tree = new Flatbush(edges.length);
  for (const [x1, y1, x2, y2] of edges) {
    tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  tree.finish();
  return { edges, originLon, tree };
}

/** Built on first use for each geometry, which an edit of the zone's rule keeps. */
export function getPolygonIndex(geometry: Polygon): PolygonIndex {
  const index = indexesByGeometry.get(geometry) ?? createPolygonIndex(geometry);
  indexesByGeometry.set(geometry, index);
  return index;
}

/** Applies the even-odd rule to a ray that runs east, so a position in a hole is outside. */
export function polygonContains(polygon: PolygonIndex, { lat, lon }: LatLon): boolean {
  const x = normalizeLongitude(lon - polygon.originLon);
  const crossedEdges = polygon.tree.search(x, lat, 180, lat, (edgeIndex) => {
    const [x1, y1, x2, y2] = polygon.edges[edgeIndex];
    return y1 > lat !== y2 > lat && x < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1);
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the fractions of the way from `from` to `to` at which the segment meets an edge, ascending. */
export function findEdgeCrossings(polygon: PolygonIndex, from: LatLon, to: LatLon): number[] {
  const x = normalizeLongitude(from.lon - polygon.originLon);
  const dx = normalizeLongitude(to.lon - from.lon);
  const dy = to.lat - from.lat;
  const edgeIndexes = polygon.tree.search(
    Math.min(x, x + dx),
    Math.min(from.lat, to.lat),
    Math.max(x, x + dx),
    Math.max(from.lat, to.lat)
  );
  const fractions: number[] = [];
  for (const edgeIndex of edgeIndexes) {
    const [x1, y1, x2, y2] = polygon.edges[edgeIndex];
    const determinant = dx * (y2 - y1) - dy * (x2 - x1);
    const segmentFraction = ((x1 - x) * (y2 - y1) - (y1 - from.lat) * (x2 - x1)) / determinant;
    const edgeFraction = ((x1 - x) * dy - (y1 - from.lat) * dx) / determinant;
    if (segmentFraction > 0 && segmentFraction < 1 && edgeFraction >= 0 && edgeFraction <= 1) {
      fractions.push(segmentFraction);
    }
  }
  return fractions.sort((a, b) => a - b);
}
