import type { Ellipse, LatLon } from "@/domain/geo/position";
import type { LandingSpread } from "@/domain/landing/predictLanding";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import type { EpochMillis } from "@/domain/time/epoch";
import type { AltitudeUnit } from "@/domain/units/units";
import type { SurfaceWind } from "@/domain/wind/field/surfaceWind";
import type { WindLayer } from "@/domain/wind/windLayer";
import type { WindStatus } from "@/domain/wind/windStatus";
import { getTableHeightsM } from "@/domain/wind/windTable";
import type { CheckStatus } from "./checks/checkStatus";
import type { FlightPlan } from "./flightPlan";
import { getMaxPlannedAltitudeM } from "./loadSheet";
import type { PlanDraft } from "./planDraft";
import type { PlanOutcome } from "./planOutcome";
import { sampleTrack } from "./trackSampling";

/** One point every 10 s for an hour, and every 12 min for 72 hours. */
const MAX_TRACK_POINT_COUNT = 361;
export const THUMBNAIL_POINT_COUNT = 24;

/** A check as it read when the record was made. */
export interface CheckNote {
  detail: string;
  status: CheckStatus;
  title: string;
}

/** A plan with its result, complete without the forecast, the terrain or the balloon profile store. */
export interface PlanRecord {
  calibrated: Pick<LandingSpread, "ellipse">;
  checkNotes: CheckNote[];
  distanceM: number;
  draft: PlanDraft;
  landingWind: SurfaceWind;
  nominal: LandingSpread;
  plan: FlightPlan;
  recordedAt: EpochMillis;
  /** Evenly spaced in time, from the launch to the landing. */
  track: TimedPosition[];
  /** Above the launch point at the launch time, in ascending altitude. */
  winds: WindLayer[];
  windStatus: WindStatus;
}

/** What the list of saved plans shows. */
export interface SavedPlanSummary {
  distanceM: number;
  durationMin: number;
  ellipse: Ellipse;
  id: string;
  launchTime: EpochMillis;
  name: string;
  savedAt: EpochMillis;
  thumbnail: LatLon[];
  timeZone: string;
}

/** Returns the altitudes of the wind table, up to the first above the plan's highest altitude. */
function listWindAltitudes(plan: FlightPlan, unit: AltitudeUnit): number[] {
  const altitudes = getTableHeightsM(unit, true).map((heightM) => plan.launch.elevationM + heightM);
  const maxAltitudeM = getMaxPlannedAltitudeM(plan);
  return altitudes.slice(0, altitudes.filter((altitudeM) => altitudeM <= maxAltitudeM).length + 1);
}

interface RecordSources
  extends Pick<PlanRecord, "checkNotes" | "draft" | "plan" | "recordedAt" | "windStatus"> {
  /** The winds are recorded at round heights in this unit. */
  altitudeUnit: AltitudeUnit;
  /** Without premium, the record holds the wind at the planned altitude only. */
  isPremium: boolean;
  outcome: PlanOutcome;
}

export function createPlanRecord({
  altitudeUnit,
  isPremium,
  outcome,
  ...sources
}: RecordSources): PlanRecord {
  const { plan } = sources;
  const { calibrated, distanceM, landingWind, nominal, track } = outcome.prediction;
  const { elevationM: groundM, lat, lon } = plan.launch;
  const windAltitudes = isPremium
    ? listWindAltitudes(plan, altitudeUnit)
    : [plan.altitudeSteps[0].altitudeM];
  const winds = windAltitudes.map((altM): WindLayer => {
    const { directionDeg, source, speedMs, validAt } = outcome.request.windField.getWind({
      altM,
      groundM,
      lat,
      lon,
      t: plan.launchTime,
    });
    return {
      altitudeM: altM,
      directionDeg,
      source: source === "track" ? "measured" : source,
      speedMs,
      validAt,
    };
  });
  return {
    ...sources,
    calibrated: { ellipse: calibrated.ellipse },
    distanceM,
    landingWind,
    nominal,
    track: sampleTrack(track, MAX_TRACK_POINT_COUNT).map((point) => ({
      altM: point.altM,
      lat: point.lat,
      lon: point.lon,
      t: point.t,
    })),
    winds,
  };
}

export function getRecordedLanding({ track }: PlanRecord): TimedPosition {
  return track.at(-1) ?? track[0];
}

export function summarizePlan(id: string, name: string, record: PlanRecord): SavedPlanSummary {
  const { durationMin, launchTime, timeZone } = record.plan;
  return {
    distanceM: record.distanceM,
    durationMin,
    ellipse: record.nominal.ellipse,
    id,
    launchTime,
    name,
    savedAt: record.recordedAt,
    thumbnail: sampleTrack(record.track, THUMBNAIL_POINT_COUNT).map(({ lat, lon }) => ({
      lat,
      lon,
    })),
    timeZone,
  };
}
