import type { Element, Node } from "@xmldom/xmldom";
import type { Geometry, LineString, Point, Polygon } from "geojson";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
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

function* hasVertices(geometry: Element, minVertexCount: number): Task<boolean> {
  const tuples = normalizeCoordinates(geometry);
  let isValid = new Set(tuples).size >= minVertexCount;
  yield* forEachInSteps(tuples, (tuple) => {
    isValid &&= isValidTuple(tuple);
  });
  return isValid;
}

function* isValidPolygon(polygon: Element): Task<boolean> {
  const rings = findElements(polygon, "LinearRing");
  for (const [index, ring] of rings.entries()) {
    const isOuterRing = ring.parentNode?.nodeName === "outerBoundaryIs";
    if (isOuterRing !== (index === 0) || !(yield* hasVertices(ring, 3))) {
      return false;
    }
  }
  return rings.length > 0;
}

function* isValidGeometry(geometry: Element): Task<boolean> {
  switch (geometry.nodeName) {
    case "Polygon":
      return yield* isValidPolygon(geometry);
    case "Point": {
      const tuples = normalizeCoordinates(geometry);
      return tuples.length === 1 && isValidTuple(tuples[0], true);
    }
    default:
      return yield* hasVertices(geometry, 2);
  }
}

export type GeometryFault = "invalidCoordinates" | "unsupportedGeometry";

function* findFault(node: Node): Task<GeometryFault | null> {
  if (["Polygon", "Point", "LineString", "LinearRing"].includes(node.nodeName)) {
    return (yield* isValidGeometry(node as Element)) ? null : "invalidCoordinates";
  }
  return ["Model", "Track", "MultiTrack"].includes(node.localName ?? "")
    ? "unsupportedGeometry"
    : null;
}

/**
 * Removes each geometry below `parent` that togeojson would silently drop or distort,
 * and returns the fault of each.
 */
export function* removeFaultyGeometries(parent: Node, depth = 0): Task<GeometryFault[]> {
  if (depth > MAX_NESTING_DEPTH) {
    throw new OverlayFileError("tooComplex", {
      message: `MultiGeometry is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
    });
  }
  const faults: GeometryFault[] = [];
  for (const child of Array.from(parent.childNodes)) {
    const fault = yield* findFault(child);
    if (fault) {
      parent.removeChild(child);
      faults.push(fault);
    } else if (child.nodeName === "MultiGeometry") {
      faults.push(...(yield* removeFaultyGeometries(child, depth + 1)));
    }
  }
  return faults;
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
