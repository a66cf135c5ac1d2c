import {
  type GpxFault,
  MAX_GPX_FLIGHT_COUNT,
  MAX_GPX_MEGABYTES,
  MAX_GPX_POINT_COUNT,
} from "@/domain/gpx/gpxFileError";
import type { GpxPointCounts } from "@/domain/gpx/parseGpx";
import { formatCount, formatNumber } from "./formatter";

export const gpxImportText = {
  title: "Import flights",
  action: "Import GPX",
  intro: `Choose a GPX file from another app or a GPS logger, up to ${MAX_GPX_MEGABYTES} MB. Each track in it becomes a flight. Flights you already have are recognised and not added twice.`,
  choose: "Choose a file",
  chooseAnother: "Choose another file",
  openFlight: "Open flight",
  progress: "Import progress",
  failedTitle: "This file wasn’t imported",
  storageFailed: {
    title: "The import stopped",
    body: "The file couldn’t be read, or the phone is full. Free some space and choose it again.",
  },
  added: (flightCount: number): string => `${formatCount(flightCount, "flight")} added`,
  addedPoints: (pointCount: number): string => `With ${formatCount(pointCount, "track point")}.`,
  duplicates: (flightCount: number): string =>
    `${formatCount(flightCount, "flight is", "flights are")} already in your logbook`,
};

const FIELD_NAMES = { ele: "altitude", lat: "latitude", lon: "longitude", time: "time" };
const FIELD_EXAMPLES = {
  ele: "1200.5",
  lat: "47.1234",
  lon: "11.1234",
  time: "2026-06-14T05:30:00Z",
};
const SPLIT_ADVICE = "Export fewer flights at a time.";
const FAULT_MESSAGES = {
  fileTooLarge: `It is larger than ${MAX_GPX_MEGABYTES} MB. ${SPLIT_ADVICE}`,
  tooManyPoints: `It has more than ${formatNumber(MAX_GPX_POINT_COUNT)} track points. ${SPLIT_ADVICE}`,
  tooManyFlights: `It has more than ${MAX_GPX_FLIGHT_COUNT} flights. ${SPLIT_ADVICE}`,
  notGpx: "It isn’t a GPX file. Export the flight as GPX in the app that recorded it.",
  wrongEncoding:
    "It isn’t GPX text, or its characters are damaged. Export it again as GPX (UTF-8).",
  noTrack: "It holds no recorded track. Waypoints and planned routes can’t become flights.",
  noTimes: "Its track has no times to replay. Export it again with times.",
  noAltitudes: "Its track has no altitudes. Export it again with elevation.",
};

export function describeGpxFault(fault: GpxFault): string {
  if (fault.code === "malformedXml") {
    return `It is damaged or cut off at line ${formatNumber(fault.lineNumber)}. Export it again.`;
  }
  if (fault.code === "invalidValue") {
    const { field, lineNumber, value } = fault;
    return `Line ${formatNumber(lineNumber)} has the ${FIELD_NAMES[field]} “${value}”. It should look like ${FIELD_EXAMPLES[field]}.`;
  }
  return FAULT_MESSAGES[fault.code];
}

/** Returns an empty string when every point was taken as it stands. */
export function describePointCounts(counts: GpxPointCounts): string {
  const remarks: [count: number, remark: string][] = [
    [counts.interpolated, "without altitude: filled in from the points around"],
    [counts.untimed, "without a time: left out"],
    [counts.repeated, "with a repeated time: left out"],
    [counts.unusable, "alone or in a track without altitudes: left out"],
  ];
  return remarks
    .filter(([count]) => count > 0)
    .map(([count, remark]) => `${formatCount(count, "point")} ${remark}.`)
    .join("\n");
}
