import type { LatLon } from "@/domain/geo/position";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import { getTimeZone } from "@/domain/time/timeZone";

const FLIGHTS_PER_STEP = 20;
const COMBINING_MARK = /[\u0300-\u036f]/g;
const WORD = /\S+/g;

export interface FlightTotals {
  distanceM: number;
  durationMillis: number;
  flightCount: number;
}

/** The searchable text of each flight, in the order of the flights. */
export type SearchIndex = { summary: FlightSummary; text: string }[];

export function getFlightTotals(summaries: readonly FlightSummary[]): FlightTotals {
  return {
    distanceM: summaries.reduce((sum, { distanceM }) => sum + distanceM, 0),
    durationMillis: summaries.reduce((sum, { durationMillis }) => sum + durationMillis, 0),
    flightCount: summaries.length,
  };
}

/** Returns the time zone at the launch, or undefined for an empty `track`. */
export function getLaunchTimeZone(track: readonly LatLon[]): string | undefined {
  return track.length > 0 ? getTimeZone(track[0]) : undefined;
}

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARK, "").toLowerCase();
}

export function* createSearchIndexTask(
  summaries: readonly FlightSummary[],
  getSearchText: (summary: FlightSummary) => string
): Task<SearchIndex> {
  const index: SearchIndex = [];
  yield* forEachInSteps(
    summaries,
    (summary) => index.push({ summary, text: normalizeText(getSearchText(summary)) }),
    FLIGHTS_PER_STEP
  );
  return index;
}

/** Returns the flights that contain every word of `query`, whatever its case and accents. */
export function searchFlights(index: SearchIndex, query: string): FlightSummary[] {
  const words: string[] = normalizeText(query).match(WORD) ?? [];
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ summary }) => summary);
}
