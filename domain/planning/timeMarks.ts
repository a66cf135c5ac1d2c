import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getElapsedMin, getPointAtTime, listMarkMinutes } from "./trackSampling";

export const MARK_LABEL_SIZE = { height: 22, width: 58 };
const LABEL_GAP = 8;

export interface TimeMark {
  /** From the mark to the centre of its label, in pixels with y downward, clear of the track. */
  labelOffset: { x: number; y: number };
  minute: number;
  position: LatLon;
}

/** Returns the offset at right angles to the track, on its lower side. */
function getLabelOffset(bearingDeg: number): TimeMark["labelOffset"] {
  const bearing = (bearingDeg % 180) * RADIANS_PER_DEGREE;
  const [x, y] = [Math.cos(bearing), Math.sin(bearing)];
  const distance =
    (Math.abs(x) * MARK_LABEL_SIZE.width + y * MARK_LABEL_SIZE.height) / 2 + LABEL_GAP;
  return { x: Math.round(x * distance), y: Math.round(y * distance) };
}

function hasRoomForLabel(from: LatLon, to: LatLon, metersPerPixel: number): boolean {
  const distance = getDistanceM(from, to) / metersPerPixel;
  const bearing = getBearingDeg(from, to) * RADIANS_PER_DEGREE;
  return (
    Math.abs(distance * Math.sin(bearing)) > MARK_LABEL_SIZE.width + LABEL_GAP ||
    Math.abs(distance * Math.cos(bearing)) > MARK_LABEL_SIZE.height + LABEL_GAP
  );
}

/** Returns marks at round minutes, without those whose labels would collide at the given scale. */
export function listTimeMarks(track: readonly TimedPosition[], metersPerPixel: number): TimeMark[] {
  const marks: TimeMark[] = [];
  for (const minute of listMarkMinutes(getElapsedMin(track, track.at(-1) ?? track[0]))) {
    const previous = marks.at(-1)?.position ?? track[0];
    const position = getPointAtTime(track, track[0].t + minute * MILLIS_PER_MINUTE);
    if (hasRoomForLabel(previous, position, metersPerPixel)) {
      marks.push({
        labelOffset: getLabelOffset(getBearingDeg(previous, position)),
        minute,
        position,
      });
    }
  }
  return marks;
}
