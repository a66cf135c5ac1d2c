import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import { isInRange } from "./gpxValues";

const SPACE = "[ \\t\\r\\n]*";
const DECIMAL = "(-?\\d+(?:\\.\\d+)?)";
const UTC_TIME = "(\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d(?:\\.\\d{3})?Z)";
const PLAIN_POINT = new RegExp(
  [
    "",
    `<trkpt lat="${DECIMAL}" lon="${DECIMAL}">`,
    `<ele>${DECIMAL}</ele>`,
    `<time>${UTC_TIME}</time>`,
    "</trkpt>",
  ].join(SPACE),
  "y"
);

interface PlainPoints {
  /** The offset after the last of `points`. */
  endOffset: number;
  points: (LatLon & { altM: number; t: EpochMillis })[];
}

/**
 * Reads the valid track points in their most common spelling that follow each other from `offset`.
 * Without a JIT, this is several times faster than an XML parser that visits every character.
 */
export function readPlainPoints(text: string, offset: number): PlainPoints {
  const result: PlainPoints = { endOffset: offset, points: [] };
  PLAIN_POINT.lastIndex = offset;
  for (let match = PLAIN_POINT.exec(text); match; match = PLAIN_POINT.exec(text)) {
    const lat = Number(match[1]);
    const lon = Number(match[2]);
    const altM = Number(match[3]);
    const t = Date.parse(match[4]);
    const isValid = isInRange("lat", lat) && isInRange("lon", lon) && isInRange("ele", altM);
    if (!isValid || Number.isNaN(t)) {
      break;
    }
    result.points.push({ altM, lat, lon, t });
    result.endOffset = PLAIN_POINT.lastIndex;
  }
  return result;
}
