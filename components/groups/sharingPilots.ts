import type { ApiSchemas } from "@/services/api/client";

export interface SharingPilot {
  displayName: string;
  id: string;
  color: string;
}

/** Returns the pilots of `tracks` by id, in name order, each with the next colour of `seriesColors`. */
export function getSharingPilots(
  tracks: ApiSchemas["SharedTrack"][],
  seriesColors: string[]
): Map<string, SharingPilot> {
  const pilots = new Map<string, SharingPilot>();
  const people = tracks
    .map(({ flight }) => flight.pilot)
    .sort((first, second) => (first.displayName < second.displayName ? -1 : 1));
  for (const { displayName, id } of people) {
    if (!pilots.has(id)) {
      pilots.set(id, { color: seriesColors[pilots.size % seriesColors.length], displayName, id });
    }
  }
  return pilots;
}
