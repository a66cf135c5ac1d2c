import { containsPosition, getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import { boundsOverlap } from "../offlineArea";
import { createPadding, getPaddedBounds, getScreenPoint, type Viewport } from "../viewport";
import { listGridLines } from "./graticule";
import { subtractBounds } from "./subtractBounds";
import type { OverviewPlace, OverviewShape, VectorOverview } from "./vectorTile";

const MIN_GRID_ZOOM = 9;
/** Each shape is a native view, and each label also a bitmap. */
const MAX_SHAPE_COUNT = 200;
const MAX_LABEL_COUNT = 30;
/** A label takes this much room, with its margins, and its name is cut at the maximum width. */
const LABEL_SIZE_POINTS = { character: 7, height: 40, margin: 24 };
export const MAX_LABEL_WIDTH_POINTS = 170;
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
  const isVisible = (shape: OverviewShape): boolean => boundsOverlap(shape.bounds, bounds);
  const gridLines = viewport.zoom >= MIN_GRID_ZOOM ? listGridLines(bounds, viewport.zoom) : [];
  let visibleShapes = [...gridLines, ...shapes]
    .filter(isVisible)
    .sort((a, b) => getExtentDeg(b) - getExtentDeg(a))
    .slice(0, MAX_SHAPE_COUNT);
  for (const excludedBounds of detailBounds) {
    visibleShapes = visibleShapes.flatMap((shape) => subtractBounds(shape, excludedBounds));
  }
  return visibleShapes.filter(isVisible);
}

/** An airfield comes before the towns that appear at the same zoom. */
function getRank({ kind, minZoom }: OverviewPlace): number {
  return kind === "airfield" ? minZoom - 0.5 : minZoom;
}

/** Returns the highest-ranked of `places` whose labels do not collide. */
function selectLabels(places: readonly OverviewPlace[], viewport: Viewport): OverviewPlace[] {
  const { character, height, margin } = LABEL_SIZE_POINTS;
  const labels: { place: OverviewPlace; width: number; x: number; y: number }[] = [];
  for (const place of [...places].sort((a, b) => getRank(a) - getRank(b))) {
    const { x, y } = getScreenPoint(viewport, place);
    const width = Math.min(place.name.length * character, MAX_LABEL_WIDTH_POINTS) + margin;
    const hasCollision = labels.some(
      (label) => Math.abs(label.x - x) < (label.width + width) / 2 && Math.abs(label.y - y) < height
    );
    if (!hasCollision) {
      labels.push({ place, width, x, y });
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT).map(({ place }) => place);
}

function findNearestTown(places: readonly OverviewPlace[], { bounds }: Viewport) {
  const towns = places.filter(({ kind }) => kind !== "airfield");
  if (towns.some((town) => containsPosition(bounds, town))) {
    return null;
  }
  const center = getBoundsCenter(bounds);
  const [nearest] = towns
    .map((town) => ({ distanceM: getDistanceM(center, town), town }))
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest?.town ?? null;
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
