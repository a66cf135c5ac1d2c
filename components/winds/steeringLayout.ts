import { scaleLinear } from "d3-scale";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";

export const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 6.8;
const LABEL_HEIGHT = 14;
const LABEL_GAP = 10;
const PADDING_X = 64;
const PADDING_Y = 26;
const RING_COUNT = 4;
/** The outermost ring may lie this far out, relative to the longest ray. */
const RING_REACH = 1.15;
const SAMPLES_PER_RAY = 24;
const CANDIDATE_TURNS_DEG = [0, -45, 45, -90, 90, -135, 135];
const RING_TURNS_DEG = [-20, -35, -50, -70, 70, 110, -110, 180];

interface Point {
  x: number;
  y: number;
}

/** A text centred on its point. */
export interface ChartLabel extends Point {
  text: string;
}

export interface SteeringVector {
  label: string;
  /** The direction of the drift. */
  bearingDeg: number;
  /** In the display unit. */
  speed: number;
}

export interface SteeringLayout {
  origin: Point;
  /** A label is null where it would cover another mark. */
  rays: { tip: Point; label: ChartLabel | null }[];
  rings: { radius: number; label: ChartLabel | null }[];
}

function movePoint({ x, y }: Point, bearingDeg: number, distance: number): Point {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.sin(bearing), y: y - distance * Math.cos(bearing) };
}

export function getHalfWidth(text: string): number {
  return (text.length * LABEL_CHARACTER_WIDTH) / 2;
}

/** Returns the centre of a label that touches a gap around `point`, on the side of `bearingDeg`. */
function placeBeside(point: Point, bearingDeg: number, text: string): ChartLabel {
  const direction = movePoint({ x: 0, y: 0 }, bearingDeg, 1);
  return {
    text,
    x: point.x + direction.x * (LABEL_GAP + getHalfWidth(text)),
    y: point.y + direction.y * (LABEL_GAP + LABEL_HEIGHT / 2),
  };
}

/** Returns a function that takes the first candidate inside the chart that covers no earlier mark. */
function createLabelPlacer(width: number, height: number, linePoints: readonly Point[]) {
  const placed: ChartLabel[] = [];
  const isFree = ({ text, x, y }: ChartLabel) => {
    const halfWidth = getHalfWidth(text);
    const overlaps = (other: Point, otherHalfWidth: number, otherHalfHeight: number) =>
      Math.abs(other.x - x) < halfWidth + otherHalfWidth &&
      Math.abs(other.y - y) < LABEL_HEIGHT / 2 + otherHalfHeight;
    return (
      Math.abs(x - width / 2) <= width / 2 - halfWidth &&
      Math.abs(y - height / 2) <= (height - LABEL_HEIGHT) / 2 &&
      !placed.some((other) => overlaps(other, getHalfWidth(other.text) + 2, LABEL_HEIGHT / 2)) &&
      !linePoints.some((point) => overlaps(point, 2, 2))
    );
  };
  return (candidates: ChartLabel[]): ChartLabel | null => {
    const label = candidates.find(isFree) ?? null;
    if (label) {
      placed.push(label);
    }
    return label;
  };
}

/** Fits a fan of non-empty drift `vectors`, north up, into a chart, with speed rings and labels. */
export function layOutSteeringChart(
  vectors: readonly SteeringVector[],
  speedUnit: string,
  { height, width }: { width: number; height: number }
): SteeringLayout {
  const offsets = vectors.map(({ bearingDeg, speed }) =>
    movePoint({ x: 0, y: 0 }, bearingDeg, speed)
  );
  const xs = [0, ...offsets.map((offset) => offset.x)];
  const ys = [0, ...offsets.map((offset) => offset.y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  // A span of at least one speed unit keeps the scale finite in calm air.
  const scale = Math.min(
    (width - 2 * PADDING_X) / Math.max(1, right - left),
    (height - 2 * PADDING_Y) / Math.max(1, bottom - top)
  );
  const origin = {
    x: (width - (left + right) * scale) / 2,
    y: (height - (top + bottom) * scale) / 2,
  };
  const linePoints = vectors.flatMap(({ bearingDeg, speed }) =>
    Array.from({ length: SAMPLES_PER_RAY + 1 }, (_, step) =>
      movePoint(origin, bearingDeg, (speed * scale * step) / SAMPLES_PER_RAY)
    )
  );
  const placeLabel = createLabelPlacer(width, height, linePoints);
  const rays = vectors.map(({ bearingDeg, label, speed }) => {
    const tip = movePoint(origin, bearingDeg, speed * scale);
    const candidates = CANDIDATE_TURNS_DEG.map((turn) =>
      placeBeside(tip, bearingDeg + turn, label)
    );
    return { label: placeLabel(candidates), tip };
  });
  const maxSpeed = Math.max(1, ...vectors.map((vector) => vector.speed));
  const ringSpeeds = scaleLinear([0, maxSpeed * RING_REACH], [0, 1])
    .ticks(RING_COUNT)
    .slice(1);
  const rings = ringSpeeds.map((speed) => {
    const candidates = RING_TURNS_DEG.map((turn) => ({
      ...movePoint(origin, vectors[0].bearingDeg + turn, speed * scale),
      text: `${speed} ${speedUnit}`,
    }));
    return { label: placeLabel(candidates), radius: speed * scale };
  });
  return { origin, rays, rings };
}
