import { isReserveReached } from "@/domain/consumables/endurance";
import { MAX_ACCURACY_M } from "@/domain/recording/fixFilter";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import type { Hazard } from "@/domain/recording/hazards";
import { describeHazard, flyText } from "@/i18n/fly";
import { formatAge } from "@/i18n/formatter";
import { useTrackingStore } from "@/store/trackingReasons";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useFormatter } from "./useFormatter";
import { useInstruments } from "./useInstruments";

type SignalKind = "noFixYet" | "signalLost" | "signalPoor" | "trackingFailed";

export interface FlightWarning {
  body: string;
  /** Distinguishes warnings of one `kind`. */
  hazardId?: string;
  kind: Hazard["kind"] | SignalKind | "reserve" | "storage";
  title: string;
}

function useSignalWarning(): FlightWarning | null {
  const format = useFormatter();
  const { ageMillis, isStale, reading } = useInstruments();
  const isSignalPoor = useRecordingStore((state) => state.isSignalPoor);
  const hasStartFailed = useTrackingStore((state) => state.hasStartFailed);
  const staleAge = isStale ? formatAge(ageMillis) : null;
  if (hasStartFailed) {
    return { kind: "trackingFailed", ...flyText.signal.trackingFailed };
  }
  if (isSignalPoor) {
    const limit = format.length(MAX_ACCURACY_M).text;
    return { kind: "signalPoor", ...flyText.signal.poor(limit, staleAge) };
  }
  if (!reading) {
    return { kind: "noFixYet", ...flyText.signal.waiting };
  }
  return staleAge ? { kind: "signalLost", ...flyText.signal.stale(staleAge) } : null;
}

function useReserveWarning(): FlightWarning | null {
  const { now } = useInstruments();
  const flight = useRecordingStore((state) => state.flight);
  const isAtRest = useRecordingStore((state) => getPendingTouchdown(state.phase) !== null);
  return flight?.profile && !isAtRest && isReserveReached(flight, now)
    ? { kind: "reserve", ...flyText.reserveAlert(flight.profile.reserveMin) }
    : null;
}

/** Returns what the pilot must know at once, the most urgent first. */
export function useFlightWarnings(): FlightWarning[] {
  const format = useFormatter();
  const { isStale } = useInstruments();
  const hazards = useRecordingStore((state) => state.hazards);
  const hasUnsavedData = useRecordingStore((state) => state.hasUnsavedData);
  const warnings: (FlightWarning | null)[] = [
    ...(isStale ? [] : hazards).map((hazard) => ({
      hazardId: hazard.id,
      kind: hazard.kind,
      ...describeHazard(hazard, format),
    })),
    useReserveWarning(),
    useSignalWarning(),
    hasUnsavedData ? { kind: "storage", ...flyText.storageFull } : null,
  ];
  return warnings.filter((warning) => warning !== null);
}
