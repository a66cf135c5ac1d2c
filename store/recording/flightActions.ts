import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { createLaunchEvents } from "@/domain/consumables/supplies";
import { createFlight, type Flight, type PlannedFlight } from "@/domain/recording/flight";
import { readInstruments } from "@/domain/recording/instruments";
import { deleteActiveFlight } from "@/services/flights/activeFlightFile";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import { saveUnsavedTrack } from "@/services/flights/savedFlights";
import type { Services } from "@/services/services";
import { resumeTracking } from "@/store/tracking";
import { setTrackingReason } from "@/store/trackingReasons";
import { hasPremium } from "@/store/useEntitlementStore";
import { dismissToast } from "@/store/useFeedbackStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { requestLocationPermission } from "@/store/useLocationStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import { cancelAlerts, requestAlertPermission, scheduleReserveAlert } from "./flightAlerts";
import { getFlightTime } from "./flightClock";
import { createSession, updateSession, updateSlot } from "./session";

export interface FlightSetup {
  /** The fuel or ballast on board. Null is full. */
  launchKg: number | null;
  plan: PlannedFlight | null;
  profile: BalloonProfile | null;
}

export type FlightDetails = Pick<Flight, "name" | "notes">;

export type StartResult = "started" | "noPermission" | "trackingFailed" | "storageFailed";

function createNewFlight(services: Services, { launchKg, plan, profile }: FlightSetup): Flight {
  const startedAt = services.clock.getTime();
  return createFlight({
    events: profile && launchKg !== null ? createLaunchEvents(profile, launchKg, startedAt) : [],
    id: services.createId(),
    isPremium: hasPremium(startedAt),
    plan,
    profile,
    startedAt,
  });
}

/** Creates a flight only when the result is "started". A flight in progress is left as it is. */
export async function startRecording(services: Services, setup: FlightSetup): Promise<StartResult> {
  if ((await requestLocationPermission(services.location)) !== "granted") {
    return "noPermission";
  }
  await requestAlertPermission(services);
  return updateSlot(services, async (slot): Promise<StartResult> => {
    if (slot.session) {
      return "started";
    }
    if (!(await setTrackingReason(services, "recording", true))) {
      await setTrackingReason(services, "recording", false);
      return "trackingFailed";
    }
    try {
      slot.session = createSession(
        await FlightRecorder.start(services.files, createNewFlight(services, setup))
      );
      return "started";
    } catch {
      await setTrackingReason(services, "recording", false);
      return "storageFailed";
    }
  });
}

/** Makes the altimeter read `elevationM` here. It has no effect after the take-off. */
export async function setFieldElevation(services: Services, elevationM: number): Promise<void> {
  await updateSession(services, async ({ recorder }) => {
    const reading = readInstruments(recorder.track);
    if (reading && recorder.phase.kind === "beforeTakeoff") {
      await recorder.shiftAltitudes(elevationM - reading.altM);
    }
  });
}

/** Answers the landing prompt with "still flying". */
export async function dismissLandingPrompt(services: Services): Promise<void> {
  await updateSession(services, async (session) => {
    await session.recorder.dismissLanding();
    await cancelAlerts(services, "landing");
    await scheduleReserveAlert(services, session);
  });
}

/** Ends the recording. The flight then waits to be saved, discarded or continued. */
export async function markLanding(services: Services): Promise<void> {
  await updateSession(services, async (session) => {
    await session.recorder.markLanding(getFlightTime(services, session));
    useRecordingStore.setState({ hazards: [], isSignalPoor: false });
    // The last entry's toast would offer its undo for a flight that has ended.
    dismissToast();
    useLivePredictionStore.setState(useLivePredictionStore.getInitialState());
    await cancelAlerts(services, "hazard", "landing", "reserve", "supply");
    await setTrackingReason(services, "recording", false);
  });
}

export async function continueRecording(services: Services, details: FlightDetails): Promise<void> {
  await updateSession(services, async (session) => {
    await session.recorder.updateFlight(details);
    await session.recorder.continueFlight();
    await setTrackingReason(services, "recording", true);
    await scheduleReserveAlert(services, session);
  });
}

/** Moves the landed flight to the logbook. After a rejection it is still there to save again. */
export function saveRecording(services: Services, details: FlightDetails): Promise<void> {
  return updateSlot(services, async (slot) => {
    const recorder = slot.session?.recorder;
    if (recorder?.flight.state === "landed") {
      await recorder.updateFlight(details);
      await recorder.save();
      dismissToast();
      slot.session = null;
      useIntendedFieldStore.getState().clearField();
    }
  });
}

export function discardRecording(services: Services): Promise<void> {
  return updateSlot(services, async (slot) => {
    const recorder = slot.session?.recorder;
    if (recorder?.flight.state === "landed") {
      await recorder.discard();
      slot.session = null;
      useIntendedFieldStore.getState().clearField();
      useWindObservationStore.getState().removeObservation(recorder.flight.id);
    }
  });
}

/** Gives up a record that cannot be read, which would prevent every new recording, and keeps its track. */
export async function abandonUnreadableFlight(services: Services): Promise<void> {
  if (useRecordingStore.getState().loadStatus === "failed") {
    await saveUnsavedTrack(services.files);
    await deleteActiveFlight(services.files);
    await cancelAlerts(services, "reserve");
    await resumeTracking(services);
  }
}
