import pLimit, { type LimitFunction } from "p-limit";
import { isReserveReached } from "@/domain/consumables/endurance";
import type { ZoneIndex } from "@/domain/overlays/zoneIndex";
import type { ClockLag } from "@/domain/recording/clockChanges";
import { type FlightSummary, summarizeFlight } from "@/domain/recording/flightSummary";
import type { HazardHistory } from "@/domain/recording/hazards";
import { getHeight, readInstruments } from "@/domain/recording/instruments";
import type { GroundData } from "@/domain/terrain/groundData";
import type { EpochMillis } from "@/domain/time/epoch";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import type { Services } from "@/services/services";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";

/** The flight in progress, with what this process has loaded and announced for it. */
export interface RecordingSession {
  /** `getClockOrigin` when the flight last agreed with the clock. Null before this process has a fix. */
  clockOrigin: EpochMillis | null;
  forecastRequestedAt: EpochMillis;
  hazardHistory: HazardHistory;
  isReserveAnnounced: boolean;
  /** The refresh of the live prediction that is running. */
  pendingRefresh: Promise<void> | null;
  recorder: FlightRecorder;
  refreshedAt: EpochMillis;
  /** Null until the first refresh has loaded them. */
  surroundings: { ground: GroundData; zones: ZoneIndex } | null;
  unconfirmedLag: ClockLag | null;
  windsPublishedAt: EpochMillis;
}

export interface SessionSlot {
  isLoaded: boolean;
  runExclusively: LimitFunction;
  session: RecordingSession | null;
}

const slots = new WeakMap<Services, SessionSlot>();

function getSlot(services: Services): SessionSlot {
  const slot = slots.get(services) ?? { isLoaded: false, runExclusively: pLimit(1), session: null };
  slots.set(services, slot);
  return slot;
}

export function getSession(services: Services): RecordingSession | null {
  return getSlot(services).session;
}

export function createSession(recorder: FlightRecorder): RecordingSession {
  const { flight, track } = recorder;
  return {
    clockOrigin: null,
    forecastRequestedAt: 0,
    hazardHistory: {},
    // A crossing before the last stored fix was announced by the process that stored that fix.
    isReserveAnnounced: isReserveReached(flight, track.at(-1)?.t ?? flight.startedAt),
    pendingRefresh: null,
    recorder,
    refreshedAt: 0,
    surroundings: null,
    unconfirmedLag: null,
    windsPublishedAt: 0,
  };
}

/** Fixes still arrive after the landing while the pilot shares, and a long track is slow to summarize. */
function getLandedSummary({ flight, track }: FlightRecorder): FlightSummary | null {
  if (flight.state !== "landed") {
    return null;
  }
  const published = useRecordingStore.getState();
  return published.flight === flight ? published.summary : summarizeFlight(flight, track);
}

export function publishSession(session: RecordingSession | null): void {
  if (!session) {
    useRecordingStore.setState({ ...useRecordingStore.getInitialState(), loadStatus: "loaded" });
    useLivePredictionStore.setState(useLivePredictionStore.getInitialState());
    return;
  }
  const { recorder, surroundings } = session;
  const reading = readInstruments(recorder.track);
  const ground = (reading && surroundings?.ground.getElevation(reading.lat, reading.lon)) ?? null;
  useRecordingStore.setState({
    flight: recorder.flight,
    getPath: () => recorder.getPath(),
    ground,
    hasUnsavedData: recorder.hasUnsavedData,
    height: reading && getHeight(reading.altM, ground, recorder.launchAltitudeM ?? reading.altM),
    loadStatus: "loaded",
    phase: recorder.phase,
    reading,
    summary: getLandedSummary(recorder),
  });
}

async function loadSlot(services: Services, slot: SessionSlot): Promise<void> {
  try {
    const recorder = await FlightRecorder.resume(services.files);
    slot.session = recorder && createSession(recorder);
    slot.isLoaded = true;
  } catch (error) {
    useRecordingStore.setState({ loadStatus: "failed" });
    throw error;
  }
}

/**
 * Runs `action` after every earlier one and then updates `useRecordingStore`. The first call
 * resumes a flight that an earlier process left, and rejects when that cannot be read.
 */
export function updateSlot<Result>(
  services: Services,
  action: (slot: SessionSlot) => Promise<Result> | Result
): Promise<Result> {
  const slot = getSlot(services);
  return slot.runExclusively(async () => {
    if (!slot.isLoaded) {
      await loadSlot(services, slot);
    }
    try {
      return await action(slot);
    } finally {
      publishSession(slot.session);
    }
  });
}

/** Like `updateSlot`, for an action that needs a flight. Resolves to null when there is none. */
export function updateSession<Result>(
  services: Services,
  action: (session: RecordingSession) => Promise<Result>
): Promise<Result | null> {
  return updateSlot(services, ({ session }) => session && action(session));
}
