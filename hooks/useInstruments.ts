import type { Flight } from "@/domain/recording/flight";
import { getPendingTouchdown } from "@/domain/recording/flightPhase";
import {
  type Height,
  type InstrumentReading,
  isReadingStale,
} from "@/domain/recording/instruments";
import { type EpochMillis, getAgeMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { flyText } from "@/i18n/fly";
import { formatBearing, formatElapsed, type Quantity } from "@/i18n/formatter";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useFormatter } from "./useFormatter";
import { useNow } from "./useNow";

export interface Instruments {
  ageMillis: number;
  /** The figures' colour, which is muted while they are stale. */
  color: "text" | "secondaryText";
  heightReference: Height["reference"];
  isStale: boolean;
  now: EpochMillis;
  reading: InstrumentReading | null;
  /** In the user's units. Null is unknown. */
  values: Record<"altitude" | "groundSpeed" | "height" | "verticalSpeed", Quantity | null> & {
    heading: { value: string } | null;
  };
}

function formatKnown<Result>(
  value: number | null | undefined,
  format: (value: number) => Result
): Result | null {
  return value === null || value === undefined ? null : format(value);
}

function addPlusSign(quantity: Quantity): Quantity {
  return Number(quantity.value.replace(",", "")) > 0
    ? { ...quantity, value: `+${quantity.value}` }
    : quantity;
}

/** Returns the newest reading of the flight in progress, and updates every second. */
export function useInstruments(): Instruments {
  const format = useFormatter();
  const reading = useRecordingStore((state) => state.reading);
  const height = useRecordingStore((state) => state.height);
  const now = Math.max(useNow(MILLIS_PER_SECOND), reading?.t ?? 0);
  const isStale = reading !== null && isReadingStale(reading, now);
  return {
    ageMillis: getAgeMillis(reading?.t ?? now, now),
    color: isStale ? "secondaryText" : "text",
    heightReference: height?.reference ?? "ground",
    isStale,
    now,
    reading,
    values: {
      altitude: formatKnown(reading?.altM, format.altitude),
      groundSpeed: formatKnown(reading?.groundSpeedMs, format.speed),
      heading: formatKnown(reading?.headingDeg, (headingDeg) => ({
        value: formatBearing(headingDeg),
      })),
      height: formatKnown(height?.heightM, format.altitude),
      verticalSpeed: formatKnown(reading?.verticalSpeedMs, (speedMs) =>
        addPlusSign(format.verticalSpeed(speedMs))
      ),
    },
  };
}

/** Returns the current time, which stops at the touchdown while the pilot is asked to confirm it. */
export function useFlightTime(): EpochMillis {
  const { now } = useInstruments();
  return useRecordingStore((state) => getPendingTouchdown(state.phase)?.t) ?? now;
}

/** Returns the time aloft, or before the take-off the length of the recording. */
export function useRecordingLabel({ startedAt, takeoffAt }: Flight): string {
  const elapsed = formatElapsed(getAgeMillis(takeoffAt ?? startedAt, useFlightTime()));
  return takeoffAt === null ? flyText.recording(elapsed) : flyText.aloft(elapsed);
}
