import { containsPosition, getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import { boundsOverlap } from "../offlineArea";
import { createPadding, getPaddedBounds, getScreenPoint, type Viewport } from "../viewport";
import { listGridLines } from "./graticule";
import { subtractBounds } from "./subtractBounds";
import type { OverviewPlace, OverviewShape, ShapeKind, VectorOverview } from "./vectorTile";

/** From this zoom on, the world tiles are enlarged too far to read, and shapes replace them. */
export const MIN_VECTOR_OVERVIEW_ZOOM = 7;

const MIN_SHAPE_ZOOMS: Record<ShapeKind, number> = {
  border: 7,
  builtUp: 8,
  grid: 9,
  river: 7,
  road: 7.5,
  water: 7,
};
/** Each shape is a native view, and each label also a bitmap. */
const MAX_SHAPE_COUNT = 200;
const MAX_LABEL_COUNT = 16;
const LABEL_SPACING_POINTS = { x: 130, y: 44 };
const VIEWPORT_MARGIN_POINTS = 128;

export interface VisibleOverview extends VectorOverview {
  /** The town nearest to the centre, when the viewport shows neither a town nor detailed tiles. */
  nearestTown: OverviewPlace | null;
}

/** Returns the bounds in which the shapes of `viewport` are drawn, so that a short pan shows no edge. */
export function getOverviewBounds(viewport: Viewport): Bounds {
  return getPaddedBounds(viewport, createPadding(-VIEWPORT_MARGIN_POINTS));
}

function getExtentDeg({ bounds }: OverviewShape): number {
  return getLongitudeSpanDeg(bounds) + bounds.north - bounds.south;
}

function selectShapes(
  shapes: readonly OverviewShape[],
  viewport: Viewport,
  detailBounds: readonly Bounds[]
): OverviewShape[] {
  const bounds = getOverviewBounds(viewport);
  const isVisible = (shape: OverviewShape): boolean =>
    viewport.zoom >= MIN_SHAPE_ZOOMS[shape.kind] && boundsOverlap(shape.bounds, bounds);
  let visibleShapes = [...listGridLines(bounds, viewport.zoom), ...shapes]
    .filter(isVisible)
    .sort((a, b) => getExtentDeg(b) - getExtentDeg(a))
    .slice(0, MAX_SHAPE_COUNT);
  for (const excludedBounds of detailBounds) {
    visibleShapes = visibleShapes.flatMap((shape) => subtractBounds(shape, excludedBounds));
  }
  return visibleShapes.filter(isVisible);
}

/** Returns the highest-ranked of `places` whose labels do not collide. */
function selectLabels(places: readonly OverviewPlace[], viewport: Viewport): OverviewPlace[] {
  const labels: { place: OverviewPlace; x: number; y: number }[] = [];
  for (const place of [...places].sort((a, b) => a.minZoom - b.minZoom)) {
    const { x, y } = getScreenPoint(viewport, place);
    const hasCollision = labels.some(
      (label) =>
        Math.abs(label.x - x) < LABEL_SPACING_POINTS.x &&
        Math.abs(label.y - y) < LABEL_SPACING_POINTS.y
    );
    if (!hasCollision) {
      labels.push({ place, x, y });
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT).map(({ place }) => place);
}

function findNearestTown(places: readonly OverviewPlace[], { bounds }: Viewport) {
  const center = getBoundsCenter(bounds);
  const [nearest] = places
    .filter(({ kind }) => kind === "town")
    .map((town) => ({ distanceM: getDistanceM(center, town), town }))
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest && !containsPosition(bounds, nearest.town) ? nearest.town : null;
}

/** Returns what to draw of `overview`. Nothing lies within `detailBounds`, where tiles show more. */
export function selectVisibleOverview(
  { places, shapes }: VectorOverview,
  viewport: Viewport,
  detailBounds: readonly Bounds[]
): VisibleOverview {
  const visibleDetailBounds = detailBounds.filter((bounds) =>
    boundsOverlap(bounds, getOverviewBounds(viewport))
  );
  const visiblePlaces = places.filter(
    (place) =>
      viewport.zoom >= place.minZoom &&
      containsPosition(viewport.bounds, place) &&
      !visibleDetailBounds.some((bounds) => containsPosition(bounds, place))
  );
  return {
    nearestTown: visibleDetailBounds.length > 0 ? null : findNearestTown(places, viewport),
    places: selectLabels(visiblePlaces, viewport),
    shapes: selectShapes(shapes, viewport, visibleDetailBounds),
  };
}
