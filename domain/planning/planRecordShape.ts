// Structural checks of stored plans. They are plain predicates, since the list runs one for each plan.
import type { Ellipse, LatLon } from "@/domain/geo/position";
import type { PlanRecord, SavedPlanSummary } from "./planRecord";

function isPosition(position: LatLon | undefined): boolean {
  return [position?.lat, position?.lon].every(Number.isFinite);
}

function isTrack(points: LatLon[] | undefined): boolean {
  return Array.isArray(points) && points.length > 0 && points.every(isPosition);
}

function isEllipse(ellipse: Ellipse | undefined): boolean {
  return (
    isPosition(ellipse) &&
    [ellipse?.bearingDeg, ellipse?.semiMajorM, ellipse?.semiMinorM].every(Number.isFinite)
  );
}

export function isPlanSummary(summary: Partial<SavedPlanSummary>): boolean {
  const { distanceM, durationMin, ellipse, id, launchTime, name, savedAt, thumbnail, timeZone } =
    summary;
  return (
    [distanceM, durationMin, launchTime, savedAt].every(Number.isFinite) &&
    [id, name, timeZone].every((text) => typeof text === "string") &&
    isEllipse(ellipse) &&
    isTrack(thumbnail)
  );
}

/** Checks the geometry of `record` in full, and only the outer structure of its other fields. */
export function isPlanRecord(record: Partial<PlanRecord>): boolean {
  const { calibrated, checkNotes, draft, landingWind, nominal, plan, winds, windStatus } = record;
  return (
    [record.distanceM, record.recordedAt, plan?.launchTime].every(Number.isFinite) &&
    [checkNotes, plan?.altitudeSteps, winds].every(Array.isArray) &&
    [draft, landingWind, plan?.load, windStatus].every(Boolean) &&
    [calibrated?.ellipse, nominal?.ellipse].every(isEllipse) &&
    isPosition(plan?.launch) &&
    isTrack(record.track)
  );
}
