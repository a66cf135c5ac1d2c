import type { LatLon } from "@/domain/geo/position";
import type { Touchdown } from "@/domain/landing/touchdowns";
import { findZonesAt, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { Task } from "@/domain/tasks/task";
import type { GroundData, LandCover } from "@/domain/terrain/groundData";
import { clipToTimeLimits, type DescentOptions, type TimeLimits } from "./descentOptions";
import { createLocalPlane } from "./localPlane";

export type TimelineKind = LandCover | "powerLine" | "zone" | "notAssessed";

/** Consecutive minutes at which a landing would be on the same kind of ground. */
export interface TimelineSegment {
  /** When to start down for the segment's first touchdown. */
  descentStartMin: number;
  fromMin: number;
  kind: TimelineKind;
  /** The touchdowns, extended halfway to those of the neighbouring segments. */
  path: LatLon[];
  toMin: number;
}

/** All minutes count from the start of the request. */
export interface LandingTimeline extends TimeLimits {
  /** Contiguous, in time order and not empty. */
  segments: TimelineSegment[];
}

const SAMPLE_RADIUS_M = 80;
const SAMPLE_OFFSETS_M = [
  [SAMPLE_RADIUS_M, 0],
  [-SAMPLE_RADIUS_M, 0],
  [0, SAMPLE_RADIUS_M],
  [0, -SAMPLE_RADIUS_M],
] as const;

function isClear(kind: TimelineKind): boolean {
  return kind === "open" || kind === "unmapped";
}

function classifyTouchdown(touchdown: LatLon, ground: GroundData, zones: ZoneIndex): TimelineKind {
  if (findZonesAt(zones, touchdown).length > 0) {
    return "zone";
  }
  const surface = ground.getSurface(touchdown.lat, touchdown.lon);
  if (!surface) {
    return "notAssessed";
  }
  if (!isClear(surface.cover)) {
    return surface.cover;
  }
  if (surface.isNearPowerLine) {
    return "powerLine";
  }
  // A gap between woods or houses is not open land.
  const { toPosition } = createLocalPlane(touchdown);
  const obstructions = SAMPLE_OFFSETS_M.map(([along, across]) => {
    const { lat, lon } = toPosition(along, across);
    return ground.getSurface(lat, lon)?.cover ?? surface.cover;
  }).filter((cover) => !isClear(cover));
  return obstructions.length >= SAMPLE_OFFSETS_M.length / 2 ? obstructions[0] : surface.cover;
}

/** Leaves out a touchdown that is no later than an earlier descent's, as during a descending step. */
function keepAdvancing(touchdowns: readonly Touchdown[]): Touchdown[] {
  let latestMin = Number.NEGATIVE_INFINITY;
  return touchdowns.filter(({ landingMin }) => {
    const isLater = landingMin > latestMin;
    latestMin = Math.max(latestMin, landingMin);
    return isLater;
  });
}

function getMidpoint(from: LatLon, to: LatLon): LatLon {
  const plane = createLocalPlane(from);
  const { along, across } = plane.toPoint(to);
  return plane.toPosition(along / 2, across / 2);
}

export function* createTimelineTask(
  options: DescentOptions,
  ground: GroundData,
  zones: ZoneIndex
): Task<LandingTimeline> {
  const touchdowns = keepAdvancing(options.touchdowns);
  const segments: TimelineSegment[] = [];
  for (const [index, touchdown] of touchdowns.entries()) {
    const next = touchdowns[index + 1] ?? touchdown;
    const toMin = (touchdown.landingMin + next.landingMin) / 2;
    const path = [{ lat: touchdown.lat, lon: touchdown.lon }, getMidpoint(touchdown, next)];
    const kind = classifyTouchdown(touchdown, ground, zones);
    const previous = segments.at(-1);
    if (previous?.kind === kind) {
      previous.toMin = toMin;
      previous.path.push(...path);
    } else {
      segments.push({
        descentStartMin: touchdown.descentStartMin,
        fromMin: previous?.toMin ?? touchdown.landingMin,
        kind,
        path: [...(previous?.path.slice(-1) ?? []), ...path],
        toMin,
      });
      yield;
    }
  }
  return { ...options.timeLimits, segments };
}

/** A period in daylight and outside the reserve in which every landing is on clear ground. */
export interface LandingWindow {
  descentStartMin: number;
  fromMin: number;
  /** Whether any of its ground has no tag, rather than being tagged as open. */
  hasUnmappedGround: boolean;
  toMin: number;
}

const MIN_WINDOW_MIN = 2;

export function findLandingWindows(timeline: LandingTimeline): LandingWindow[] {
  const windows: LandingWindow[] = [];
  for (const { descentStartMin, fromMin, kind, toMin } of timeline.segments) {
    if (!isClear(kind)) {
      continue;
    }
    const previous = windows.at(-1);
    if (previous?.toMin === fromMin) {
      previous.toMin = toMin;
      previous.hasUnmappedGround ||= kind === "unmapped";
    } else {
      windows.push({ descentStartMin, fromMin, hasUnmappedGround: kind === "unmapped", toMin });
    }
  }
  return windows
    .map((window) => {
      const { fromMin, toMin } = clipToTimeLimits(window, timeline);
      return {
        ...window,
        descentStartMin: window.descentStartMin + fromMin - window.fromMin,
        fromMin,
        toMin,
      };
    })
    .filter(({ fromMin, toMin }) => toMin - fromMin >= MIN_WINDOW_MIN);
}
