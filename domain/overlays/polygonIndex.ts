import Flatbush from "flatbush";
import type { Polygon } from "geojson";
import { normalizeLongitude } from "@/domain/geo/angles";
import type { LatLon } from "@/domain/geo/position";

/**
 * A polygon's edges in a spatial index. `x` is degrees east of `originLon`, so that a polygon
 * across the antimeridian is an ordinary one, and `y` is the latitude.
 */
export interface PolygonIndex {
  /** Runs of consecutive vertices, each with one box in `tree`. */
  chains: Vertex[][];
  originLon: number;
  tree: Flatbush;
}

interface Vertex {
  x: number;
  y: number;
}

/** Sorting the boxes takes most of the build, so the edges of a larger polygon share them. */
const TARGET_CHAIN_COUNT = 500;

const indexesByGeometry = new WeakMap<Polygon, PolygonIndex>();

function createPolygonIndex({ coordinates: rings }: Polygon): PolygonIndex {
  const [[[originLon]]] = rings;
  const chains: Vertex[][] = [];
  for (const ring of rings) {
    const vertices = ring.map((position) => ({
      x: normalizeLongitude(position[0] - originLon),
      y: position[1],
    }));
    const edgesPerChain = Math.ceil(ring.length / TARGET_CHAIN_COUNT);
    for (let start = 0; start < ring.length - 1; start += edgesPerChain) {
      chains.push(vertices.slice(start, start + edgesPerChain + 1));
    }
  }
  const tree = new Flatbush(chains.length);
  for (const chain of chains) {
    const xs = chain.map(({ x }) => x);
    const ys = chain.map(({ y }) => y);
    tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  tree.finish();
  return { chains, originLon, tree };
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
  let isInside = false;
  for (const chainIndex of polygon.tree.search(x, lat, 180, lat)) {
    const chain = polygon.chains[chainIndex];
    for (let index = 1; index < chain.length; index += 1) {
      const { x: x1, y: y1 } = chain[index - 1];
      const { x: x2, y: y2 } = chain[index];
      if (y1 > lat !== y2 > lat && x < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

/** Returns the fractions of the way from `from` to `to` at which the segment meets an edge, ascending. */
export function findEdgeCrossings(polygon: PolygonIndex, from: LatLon, to: LatLon): number[] {
  const x = normalizeLongitude(from.lon - polygon.originLon);
  const dx = normalizeLongitude(to.lon - from.lon);
  const dy = to.lat - from.lat;
  const chainIndexes = polygon.tree.search(
    Math.min(x, x + dx),
    Math.min(from.lat, to.lat),
    Math.max(x, x + dx),
    Math.max(from.lat, to.lat)
  );
  const fractions: number[] = [];
  for (const chainIndex of chainIndexes) {
    const chain = polygon.chains[chainIndex];
    for (let index = 1; index < chain.length; index += 1) {
      const { x: x1, y: y1 } = chain[index - 1];
      const { x: x2, y: y2 } = chain[index];
      const determinant = dx * (y2 - y1) - dy * (x2 - x1);
      const segmentFraction = ((x1 - x) * (y2 - y1) - (y1 - from.lat) * (x2 - x1)) / determinant;
      const edgeFraction = ((x1 - x) * dy - (y1 - from.lat) * dx) / determinant;
      if (segmentFraction > 0 && segmentFraction < 1 && edgeFraction >= 0 && edgeFraction <= 1) {
        fractions.push(segmentFraction);
      }
    }
  }
  return fractions.sort((a, b) => a - b);
}
