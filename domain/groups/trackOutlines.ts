import { getBounds } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { Task } from "@/domain/tasks/task";

const MAX_DRAWN_POINT_COUNT = 8000;
const MIN_POINTS_PER_TRACK = 4;

/** Returns how many points of each track are drawn, so that an event's map stays light. */
export function getPointsPerTrack(trackCount: number): number {
  return Math.max(
    MIN_POINTS_PER_TRACK,
    Math.floor(MAX_DRAWN_POINT_COUNT / Math.max(1, trackCount))
  );
}

/** Reduces each outline to the points that the map of all `tracks` draws. */
export function* createThinningTask<Track extends { outline: LatLon[] }>(
  tracks: Track[]
): Task<Track[]> {
  const pointCount = getPointsPerTrack(tracks.length);
  const thinnedTracks: Track[] = [];
  for (const track of tracks) {
    thinnedTracks.push({ ...track, outline: sampleTrack(track.outline, pointCount) });
    yield;
  }
  return thinnedTracks;
}

/** Returns two corners that stand for all of `outlines`, so that a live update does not scan them again. */
export function getOutlineCorners(outlines: readonly LatLon[][]): LatLon[] {
  // Among thousands of tracks, the launches and landings give the extent.
  const pointCount = Math.max(2, Math.floor(MAX_DRAWN_POINT_COUNT / outlines.length));
  const points = outlines.flatMap((outline) => sampleTrack(outline, pointCount));
  if (points.length === 0) {
    return [];
  }
  const { east, north, south, west } = getBounds(points);
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
