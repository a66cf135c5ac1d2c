import simplify from "simplify-js";
import { containsPosition, getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { boundsOverlap } from "@/domain/maps/offlineArea";
import {
  createPadding,
  getPaddedBounds,
  getWorldSizePoints,
  type Padding,
  type Viewport,
} from "@/domain/maps/viewport";
import { getFeatureBounds } from "./featureBounds";
import { type Overlay, type OverlayFeature, toPositions } from "./overlay";
import { getPolygonIndex, polygonContains } from "./polygonIndex";

export interface LocatedFeature {
  bounds: Bounds;
  feature: OverlayFeature;
  featureIndex: number;
  overlayId: string;
}

/** Each shape is a native view, and each marker also a bitmap. */
const MAX_SHAPE_COUNT = 400;
const MAX_POINT_COUNT = 60;
const MAX_LABEL_COUNT = 12;
const MIN_LABELLED_WIDTH_POINTS = 96;
/** Keeps a label clear of the edges, and of the scale bar and warnings at the bottom. */
const LABEL_PADDING: Padding = { bottom: 72, left: 48, right: 48, top: 12 };
const VIEWPORT_MARGIN_POINTS = 160;
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 100;

export function locateFeatures(
  overlays: readonly Pick<Overlay, "features" | "id">[]
): LocatedFeature[] {
  return overlays.flatMap(({ features, id }) =>
    features.map((feature, featureIndex) => ({
      bounds: getFeatureBounds(feature),
      feature,
      featureIndex,
      overlayId: id,
    }))
  );
}

function featureContains({ bounds, feature }: LocatedFeature, position: LatLon): boolean {
  return (
    feature.geometry.type === "Polygon" &&
    containsPosition(bounds, position) &&
    polygonContains(getPolygonIndex(feature.geometry), position)
  );
}

function getWidthDeg({ bounds }: LocatedFeature): number {
  return getLongitudeSpanDeg(bounds);
}

/** Returns the smallest polygon at `position`, which a larger one would otherwise hide. */
export function findPolygonAt(
  features: readonly LocatedFeature[],
  position: LatLon
): LocatedFeature | null {
  const matches = features.filter((feature) => featureContains(feature, position));
  return matches.sort((a, b) => getWidthDeg(a) - getWidthDeg(b))[0] ?? null;
}

/** Returns what to draw in and around `viewport`. `isTruncated` tells that some features are left out. */
export function selectVisibleFeatures(features: readonly LocatedFeature[], viewport: Viewport) {
  const bounds = getPaddedBounds(viewport, createPadding(-VIEWPORT_MARGIN_POINTS));
  const visible = features.filter((feature) => boundsOverlap(bounds, feature.bounds));
  const points = visible.filter(({ feature }) => feature.geometry.type === "Point");
  const shapes = visible
    .filter(({ feature }) => feature.geometry.type !== "Point")
    .sort((a, b) => getWidthDeg(b) - getWidthDeg(a));
  const minLabelledWidthDeg = (360 * MIN_LABELLED_WIDTH_POINTS) / getWorldSizePoints(viewport.zoom);
  const labelBounds = getPaddedBounds(viewport, LABEL_PADDING);
  return {
    isTruncated: shapes.length > MAX_SHAPE_COUNT || points.length > MAX_POINT_COUNT,
    labelled: shapes
      .filter((shape) => shape.feature.properties.name && getWidthDeg(shape) >= minLabelledWidthDeg)
      .filter((shape) => containsPosition(labelBounds, getBoundsCenter(shape.bounds)))
      .slice(0, MAX_LABEL_COUNT)
      .filter((shape) => featureContains(shape, getBoundsCenter(shape.bounds))),
    points: points.slice(0, MAX_POINT_COUNT),
    shapes: shapes.slice(0, MAX_SHAPE_COUNT),
  };
}

/** Returns the line without the vertices that move it by less than a screen point at `zoom`. */
export function simplifyLine(coordinates: readonly number[][], zoom: number): LatLon[] {
  if (coordinates.length <= MAX_UNSIMPLIFIED_VERTEX_COUNT) {
    return toPositions(coordinates);
  }
  // Half a point of longitude is one point of latitude at 60°.
  const toleranceDeg = 180 / getWorldSizePoints(zoom);
  const vertices = simplify(
    coordinates.map(([x, y]) => ({ x, y })),
    toleranceDeg
  );
  // A ring smaller than the tolerance collapses to its ends, and must still be drawn.
  return vertices.length > 3
    ? vertices.map(({ x, y }) => ({ lat: y, lon: x }))
    : toPositions(
        [0, 1 / 3, 2 / 3, 1].map(
          (fraction) => coordinates[Math.floor(fraction * (coordinates.length - 1))]
        )
      );
}
