import type { Element, Node } from "@xmldom/xmldom";
import type { Geometry, LineString, Point, Polygon } from "geojson";
import { OverlayFileError } from "../overlayFileError";
import { findElements } from "./kmlDocument";

const MAX_NESTING_DEPTH = 32;
const WHITESPACE = /\s+/;
const MAX_TUPLE_LENGTH = 3;

/** Returns the tuples of a `coordinates` element, which it rewrites in the form togeojson reads. */
function normalizeCoordinates(geometry: Element): string[] {
  const [coordinates] = findElements(geometry, "coordinates");
  if (!coordinates) {
    return [];
  }
  const text = (coordinates.textContent ?? "")
    .trim()
    .split(WHITESPACE)
    .join(" ")
    .replaceAll(" ,", ",")
    .replaceAll(", ", ",");
  coordinates.textContent = text;
  return text.split(" ");
}

function isInRange(value: string | undefined, limit: number): boolean {
  return value !== "" && Math.abs(Number(value)) <= limit;
}

function isValidTuple(tuple: string, allowsExtraValues = false): boolean {
  const values = tuple.split(",");
  // Without a decimal point, extra values are the digits after decimal commas.
  const hasValidLength =
    values.length <= MAX_TUPLE_LENGTH || (allowsExtraValues && values[0].includes("."));
  return hasValidLength && isInRange(values[0], 180) && isInRange(values[1], 90);
}

function hasVertices(geometry: Element, minVertexCount: number): boolean {
  const tuples = normalizeCoordinates(geometry);
  return tuples.every((tuple) => isValidTuple(tuple)) && new Set(tuples).size >= minVertexCount;
}

function isValidPolygon(polygon: Element): boolean {
  const rings = findElements(polygon, "LinearRing");
  const isOuterRing = (ring: Element) => ring.parentNode?.nodeName === "outerBoundaryIs";
  return (
    rings.length > 0 &&
    rings.every((ring, index) => isOuterRing(ring) === (index === 0) && hasVertices(ring, 3))
  );
}

function isValidGeometry(geometry: Element): boolean {
  switch (geometry.nodeName) {
    case "Polygon":
      return isValidPolygon(geometry);
    case "Point": {
      const tuples = normalizeCoordinates(geometry);
      return tuples.length === 1 && isValidTuple(tuples[0], true);
    }
    default:
      return hasVertices(geometry, 2);
  }
}

export type GeometryFault = "invalidCoordinates" | "unsupportedGeometry";

function findFault(node: Node): GeometryFault | null {
  if (["Polygon", "Point", "LineString", "LinearRing"].includes(node.nodeName)) {
    return isValidGeometry(node as Element) ? null : "invalidCoordinates";
  }
  return ["Model", "Track", "MultiTrack"].includes(node.localName ?? "")
    ? "unsupportedGeometry"
    : null;
}

/**
 * Removes each geometry below `parent` that togeojson would drop or distort without a word,
 * and returns the fault of each.
 */
export function removeFaultyGeometries(parent: Node, depth = 0): GeometryFault[] {
  if (depth > MAX_NESTING_DEPTH) {
    throw new OverlayFileError("tooComplex", {
      message: `MultiGeometry is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
    });
  }
  return Array.from(parent.childNodes).flatMap((child) => {
    if (child.nodeName === "MultiGeometry") {
      return removeFaultyGeometries(child, depth + 1);
    }
    const fault = findFault(child);
    if (fault) {
      parent.removeChild(child);
    }
    return fault ?? [];
  });
}

function dropAltitude(position: number[]): number[] {
  return position.slice(0, 2);
}

/** Returns the parts of `geometry` as separate two-dimensional geometries. */
export function flattenGeometry(geometry: Geometry | null): (Polygon | Point | LineString)[] {
  switch (geometry?.type) {
    case "GeometryCollection":
      return geometry.geometries.flatMap(flattenGeometry);
    case "Polygon":
      return [
        { ...geometry, coordinates: geometry.coordinates.map((ring) => ring.map(dropAltitude)) },
      ];
    case "LineString":
      return [{ ...geometry, coordinates: geometry.coordinates.map(dropAltitude) }];
    case "Point":
      return [{ ...geometry, coordinates: dropAltitude(geometry.coordinates) }];
    default:
      return [];
  }
}
