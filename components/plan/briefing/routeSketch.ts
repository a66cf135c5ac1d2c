import { scaleLinear } from "d3-scale";
import { Colors } from "@/constants/Colors";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { getOffset } from "@/domain/landing/offset";
import { getRecordedLanding, type PlanRecord } from "@/domain/planning/planRecord";
import { listTimeMarks, type TimeMark } from "@/domain/planning/timeMarks";
import { convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";
import { briefingText } from "@/i18n/briefing";
import { type Formatter, formatDuration } from "@/i18n/formatter";
import { html, type Markup } from "./markup";

const WIDTH = 360;
const HEIGHT = 250;
const PADDING = 38;
const END_LABEL_DISTANCE = 13;
const MIN_EXTENT_M = 1000;
const colors = Colors.light;

interface Projection {
  metersPerPixel: number;
  project: (position: LatLon) => [x: number, y: number];
}

/** Fits `positions` into the sketch with north up and one scale on both axes. */
function createProjection(origin: LatLon, positions: readonly LatLon[]): Projection {
  const offsets = positions.map((position) => getOffset(origin, position));
  const easts = offsets.map((offset) => offset.eastM);
  const norths = offsets.map((offset) => offset.northM);
  const [westM, eastM] = [Math.min(...easts), Math.max(...easts)];
  const [southM, northM] = [Math.min(...norths), Math.max(...norths)];
  const metersPerPixel = Math.max(
    (eastM - westM) / (WIDTH - 2 * PADDING),
    Math.max(northM - southM, MIN_EXTENT_M) / (HEIGHT - 2 * PADDING)
  );
  return {
    metersPerPixel,
    project: (position) => {
      const offset = getOffset(origin, position);
      const x = WIDTH / 2 + (offset.eastM - (westM + eastM) / 2) / metersPerPixel;
      const y = HEIGHT / 2 - (offset.northM - (southM + northM) / 2) / metersPerPixel;
      return [Number(x.toFixed(1)), Number(y.toFixed(1))];
    },
  };
}

function drawScaleBar({ metersPerPixel }: Projection, { units }: Formatter): Markup {
  const halfWidth = convertFromBaseUnit((metersPerPixel * WIDTH) / 2, units.distance);
  const [, length] = scaleLinear([0, halfWidth], [0, 1]).ticks(3);
  const lengthPixels = convertToBaseUnit(length, units.distance) / metersPerPixel;
  return html`<path d="M12 ${HEIGHT - 14} v4 h${lengthPixels.toFixed(1)} v-4" fill="none" stroke="${colors.text}"/>
    <text x="${(lengthPixels + 18).toFixed(1)}" y="${HEIGHT - 9}">${length} ${units.distance}</text>`;
}

/** Draws the track with its time marks, a north arrow and a scale bar. */
export function drawRouteSketch(
  record: PlanRecord,
  hasEllipses: boolean,
  format: Formatter
): Markup {
  const { calibrated, nominal, plan, track } = record;
  const outlines = hasEllipses
    ? [nominal, calibrated].map(({ ellipse }) => getEllipseOutline(ellipse))
    : [];
  // The calibrated ellipse can be wider than the track is long, so it may run off the sketch.
  const projection = createProjection(plan.launch, [...track, ...(outlines.at(0) ?? [])]);
  const formatPoints = (positions: readonly LatLon[]): string =>
    positions.map(projection.project).join(" ");
  const landing = getRecordedLanding(record);
  const drawMark = (
    position: LatLon,
    label: string,
    color: string,
    offset: TimeMark["labelOffset"]
  ): Markup => {
    const [x, y] = projection.project(position);
    return html`<circle cx="${x}" cy="${y}" r="4.5" fill="${color}" stroke="${colors.background}"/>
      <text x="${x + offset.x}" y="${y + offset.y + 3}" text-anchor="middle">${label}</text>`;
  };
  // The labels of both ends lie on the side away from the track.
  const launchLabelY = landing.lat > plan.launch.lat ? END_LABEL_DISTANCE : -END_LABEL_DISTANCE;
  const ellipses = outlines.map(
    (
      outline,
      index
    ) => html`<polygon points="${formatPoints(outline)}" fill="${colors.primary}" fill-opacity="${index === 0 ? 0.14 : 0.04}"
      stroke="${colors.primary}" stroke-dasharray="${index === 0 ? "none" : "5 4"}"/>`
  );
  const timeMarks = listTimeMarks(track, projection.metersPerPixel).map(
    ({ labelOffset, minute, position }) =>
      drawMark(position, formatDuration(minute), colors.primary, labelOffset)
  );
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${briefingText.route}">
    ${ellipses}
    <polyline points="${formatPoints(track)}" fill="none" stroke="${colors.primary}" stroke-width="2.5"/>
    ${timeMarks}
    ${drawMark(plan.launch, briefingText.launch, colors.balloon, { x: 0, y: launchLabelY })}
    ${drawMark(landing, briefingText.landingMark, colors.primary, { x: 0, y: -launchLabelY })}
    <path d="M18 10 l5 14 l-5 -3 l-5 3 z" fill="${colors.text}"/>
    <text x="18" y="36" text-anchor="middle">${briefingText.north}</text>
    ${drawScaleBar(projection, format)}
  </svg>`;
}
