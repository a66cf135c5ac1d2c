import { getBounds } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { type ElevationSource, type FlightPlan, resolveLaunch } from "@/domain/planning/flightPlan";
import type { LaunchPoint } from "@/domain/planning/launchSite";
import { getMaxPlannedAltitudeM } from "@/domain/planning/loadSheet";
import type { InstrumentReading } from "@/domain/recording/instruments";
import { type EpochMillis, MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import type { WindSite } from "@/domain/wind/windTable";
import { windsText } from "@/i18n/winds";
import { useLocationStore } from "@/store/useLocationStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useGroundData } from "./useGroundData";
import { useNow } from "./useNow";
import { usePlanResult } from "./usePlanResult";

/** Within this distance the phone counts as being at the launch point, and takes its elevation. */
const LAUNCH_FIELD_RADIUS_M = 1000;
const DEFAULT_HEIGHT_AGL_M = 300;

/** The place and time that the wind screens show and save winds for. */
export interface WindContext {
  site: WindSite;
  elevationSource: ElevationSource;
  placeName: string;
  timeZone: string;
  startAt: EpochMillis;
  endAt: EpochMillis;
  /** The planned height, or the current one in flight. */
  heightAglM: number;
  /** The highest planned height, or `heightAglM` without a plan and in flight. */
  maxHeightAglM: number;
  /** Null unless a flight is recording. */
  flightReading: InstrumentReading | null;
}

function choosePlace(
  launch: LaunchPoint | null,
  phone: LatLon | null,
  prefersPhone: boolean
): LaunchPoint | null {
  if (
    !phone ||
    (launch && (!prefersPhone || getDistanceM(launch, phone) <= LAUNCH_FIELD_RADIUS_M))
  ) {
    return launch;
  }
  return { elevationM: null, lat: phone.lat, lon: phone.lon, name: windsText.currentPosition };
}

function getFlightSpan(plan: FlightPlan | null, now: EpochMillis) {
  return plan
    ? { endAt: plan.launchTime + plan.durationMin * MILLIS_PER_MINUTE, startAt: plan.launchTime }
    : { endAt: now + MILLIS_PER_HOUR, startAt: now };
}

/**
 * Returns the flight in progress, else the plan, else the phone's position; null if there is none.
 * A measurement is taken where the phone is, even when the plan launches elsewhere.
 */
export function useWindContext(isMeasurement: boolean): WindContext | "loading" | null {
  const now = useNow(MILLIS_PER_MINUTE);
  const { plan } = usePlanResult();
  const launch = usePlanDraftStore((state) => state.draft.launch);
  const flightReading = useRecordingStore((state) =>
    state.flight?.state === "recording" ? state.reading : null
  );
  const fix = useLocationStore((state) => state.fix);
  const place = choosePlace(launch, flightReading ?? fix, isMeasurement || flightReading !== null);
  const ground = useGroundData(place && getBounds([place]));
  if (!place) {
    return null;
  }
  if (!ground || (launch && !plan)) {
    return "loading";
  }
  const { elevationM, elevationSource, lat, lon, name } = resolveLaunch(place, ground);
  const altitudeM = flightReading?.altM ?? plan?.altitudeSteps[0]?.altitudeM;
  const heightAglM =
    altitudeM === undefined ? DEFAULT_HEIGHT_AGL_M : Math.max(0, altitudeM - elevationM);
  return {
    ...getFlightSpan(flightReading ? null : plan, now),
    elevationSource,
    flightReading,
    heightAglM,
    maxHeightAglM: plan && !flightReading ? getMaxPlannedAltitudeM(plan) - elevationM : heightAglM,
    placeName: name ?? windsText.launchPoint,
    site: { groundM: elevationM, lat, lon },
    timeZone: getTimeZone(place),
  };
}
