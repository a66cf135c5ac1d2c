import { DOMImplementation, XMLSerializer } from "@xmldom/xmldom";
import { normalizeLongitude } from "@/domain/geo/angles";
import type { Flight } from "@/domain/recording/flight";
import { isGap } from "@/domain/recording/trackGaps";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { findIndexAtTime } from "@/domain/recording/trackWindow";
import type { Task } from "@/domain/tasks/task";
import type { EpochMillis } from "@/domain/time/epoch";

const POINTS_PER_STEP = 250;
/** XML 1.0 cannot hold these characters, not even as character references. */
const NON_XML_CHARACTER = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatTextElement(tagName: string, text: string): string[] {
  if (text === "") {
    return [];
  }
  const document = new DOMImplementation().createDocument(null, tagName);
  document.documentElement?.appendChild(
    document.createTextNode(text.replace(NON_XML_CHARACTER, ""))
  );
  return [new XMLSerializer().serializeToString(document)];
}

function formatPoint(tagName: string, { altM, lat, lon, t }: TimedPosition, children = ""): string {
  // The schema excludes a longitude of 180, which rounding can produce.
  const longitude = normalizeLongitude(Number(lon.toFixed(6))).toFixed(6);
  const time = new Date(t).toISOString().replace(".000Z", "Z");
  return `<${tagName} lat="${lat.toFixed(6)}" lon="${longitude}"><ele>${altM.toFixed(1)}</ele><time>${time}</time>${children}</${tagName}>`;
}

function formatTrackPoint(point: TimedPosition, previous: TimedPosition | undefined): string {
  const segmentBreak = previous && isGap(previous, point) ? "</trkseg>\n<trkseg>\n" : "";
  return segmentBreak + formatPoint("trkpt", point);
}

function formatWaypoint(
  points: readonly TimedPosition[],
  time: EpochMillis | null,
  children: string
): string[] {
  const point = time === null ? undefined : points[findIndexAtTime(points, time)];
  return point ? [formatPoint("wpt", point, children)] : [];
}

/** Writes GPX 1.1 with every point of the flight, and a new segment after each gap. */
export function* createGpxWriteTask(
  flight: Pick<Flight, "endedAt" | "name" | "notes" | "takeoffAt">,
  points: readonly TimedPosition[]
): Task<string> {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Driftline" xmlns="http://www.topografix.com/GPX/1/1">',
    ...formatWaypoint(points, flight.takeoffAt, "<name>Take-off</name><type>takeoff</type>"),
    ...formatWaypoint(points, flight.endedAt, "<name>Landing</name><type>landing</type>"),
    "<trk>",
    ...formatTextElement("name", flight.name),
    ...formatTextElement("desc", flight.notes),
    "<trkseg>",
  ];
  // Joining each step's lines at once keeps the garbage collector's pauses short.
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_STEP) {
    const stepPoints = points.slice(startIndex, startIndex + POINTS_PER_STEP);
    lines.push(
      stepPoints
        .map((point, offset) => formatTrackPoint(point, points[startIndex + offset - 1]))
        .join("\n")
    );
    yield;
  }
  return [...lines, "</trkseg>", "</trk>", "</gpx>", ""].join("\n");
}
