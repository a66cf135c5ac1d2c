import type { Hazard } from "@/domain/recording/hazards";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { type Formatter, formatDuration } from "./formatter";

export const flyText = {
  titles: {
    preflight: "Fly",
    beforeTakeoff: "Ready",
    airborne: "In flight",
    landed: "Landed",
    stopped: "Stopped",
  },
  loading: "Looking for a flight in progress",
  loadFailed: {
    title: "Can’t open the flight in progress",
    body: "It’s still stored on this phone. Unlock the phone and try again.",
  },
  abandon: "Start a new flight instead",
  abandonQuestion: {
    title: "Close the earlier flight?",
    body: "Its track goes to the logbook, without its fuel or ballast entries.",
    confirmLabel: "Close flight",
  },
  preflight: {
    title: "Ready when you are",
    body: "Start before you inflate. Take-off and landing are found for you, and recording carries on with the screen locked.",
    start: "Start recording",
    balloon: "Balloon",
    noBalloon: "No balloon yet",
    noBalloonBody: "Add one to track fuel or ballast",
    tanks: (count: string, mass: string): string => `${count} · ${mass}`,
    ballast: (mass: string): string => `${mass} of ballast`,
    gpsReady: "GPS ready",
    gpsWeak: "GPS signal is weak",
    gpsSearching: "Looking for GPS",
    gpsOff: "No position",
    gpsAccuracy: (accuracy: string): string => `Accurate to ${accuracy}`,
    gpsHint: "Needs a clear view of the sky",
    gpsOffHint: "Allow precise location to record",
    flyPlan: "Fly the plan",
    planSummary: (duration: string, distance: string): string => `${duration} · ${distance}`,
    planElsewhere: (distance: string): string => `Its launch point is ${distance} from here`,
    planOtherTime: (time: string): string => `It’s for ${time}`,
    noPlan: "No plan",
    noPlanBody: "You can fly without one",
  },
  startFailed: {
    noPermission: {
      title: "Recording didn’t start",
      body: "Driftline needs your precise location to record a flight.",
    },
    trackingFailed: {
      title: "Recording didn’t start",
      body: "The phone’s location service is off. Turn it on and try again.",
    },
    storageFailed: {
      title: "Recording didn’t start",
      body: "The phone is out of storage. Free some space and try again.",
    },
  },
  recording: (elapsed: string): string => `Recording ${elapsed}`,
  aloft: (elapsed: string): string => `Aloft ${elapsed}`,
  instruments: {
    altitude: "Altitude MSL",
    msl: "MSL",
    heightDatums: { ground: "AGL", coarseGround: "AGL, rough", launch: "over launch" },
    heightSuffixes: {
      ground: "above ground",
      coarseGround: "AGL, roughly",
      launch: "above launch",
    },
    unknownGround: "AGL unknown",
    vertical: "Vertical",
    groundSpeed: "Ground speed",
    heading: "Heading",
  },
  signal: {
    waiting: { title: "Waiting for GPS", body: "Recording starts with the first good fix." },
    poor: (limit: string, staleAge: string | null) => ({
      title: staleAge ? `No good GPS fix for ${staleAge}` : "GPS signal is weak",
      body: `Fixes worse than ${limit} aren’t recorded. Give the phone a view of the sky.`,
    }),
    stale: (age: string) => ({
      title: `No GPS for ${age}`,
      body: "The instruments show the last known values.",
    }),
    trackingFailed: {
      title: "Not recording",
      body: "The phone’s location service is off. Turn it on to carry on.",
    },
  },
  recovered: {
    title: "Flight recovered from its track",
    body: "Its balloon and its fuel or ballast entries were damaged. Recording carries on.",
  },
  storageFull: {
    title: "Phone storage is full",
    body: "The flight isn’t being saved. Free some space and keep Driftline open: it will catch up.",
  },
  fieldElevation: {
    title: "Set field elevation",
    hint: "Corrects GPS altitude before launch",
    applied: (offset: string): string => `GPS altitude corrected by ${offset}`,
    label: "Field elevation MSL",
    mapValue: (elevation: string): string => `The map gives ${elevation} here.`,
    gpsValue: (altitude: string): string => `GPS reads ${altitude}.`,
    submit: "Set altitude",
  },
  landingAlert: { title: "Have you landed?", body: "Confirm the landing to finish the flight." },
  landingPrompt: {
    body: (time: string): string =>
      `You came to rest at ${time}. Recording carries on until you confirm.`,
    confirm: "Confirm landing",
    dismiss: "Still flying",
  },
  reserveAlert: (reserveMin: number) => ({
    title: "Land now to keep your reserve",
    body: `You’re down to your ${reserveMin} min reserve.`,
  }),
  markLanding: "Mark landing",
  stopRecording: "Stop recording",
  stopQuestion: {
    title: "End the flight here?",
    body: "You still seem to be moving. Recording and warnings will stop.",
    confirmLabel: "End flight",
    cancelLabel: "Keep recording",
  },
  prediction: {
    descendNow: (duration: string): string => `Descend now: land in ${duration}`,
    descendLater: (start: string, duration: string): string =>
      `Descend in ${start}: land in ${duration}`,
    ahead: (distance: string): string => `${distance} ahead`,
    ownWinds: "Winds: your own drift only",
    winds: (status: string): string => `Winds: your drift + ${status.toLowerCase()}`,
    measuring: "Measuring the wind",
    measuringBody: "The landing prediction follows in a moment",
    beforeTakeoff: "Waiting for take-off",
    beforeTakeoffBody: "The live prediction starts in the air",
    stale: "Prediction is out of date",
    staleBody: "It returns with the next GPS fix",
    descentChoice: "Start down",
    now: "Now",
    field: "Field",
    fieldLabel: "Start down in time for your field",
    inMinutes: (minutes: number): string => `${minutes} min`,
    assess: "Assess",
    assessLabel: "Assess landing area",
    descentLabel: (minutes: number): string =>
      minutes === 0 ? "Start down now" : `Start down in ${minutes} min`,
  },
  steering: {
    hold: (altitude: string): string => `Hold ${altitude} MSL for your field`,
    climb: (altitude: string): string => `Climb to ${altitude} MSL for your field`,
    descend: (altitude: string): string => `Descend to ${altitude} MSL for your field`,
    startNow: "Start down now for your field",
    startLater: (duration: string, distance: string): string =>
      `Final descent in ${duration} · likely within ${distance}`,
    spread: (distance: string): string => `Likely to land within ${distance} of it`,
    unreachable: "Your field is out of reach",
    unreachableBody: (distance: string): string =>
      `The best altitude misses it by ${distance}. Pick another.`,
  },
  map: { balloon: "Your balloon" },
  landed: {
    name: "Name (optional)",
    notes: "Notes (optional)",
    save: "Save flight",
    saveFailed: {
      title: "The flight isn’t in the logbook yet",
      body: "The phone may be out of storage. Free some space and save again.",
    },
    continue: "Continue recording",
    discard: "Discard flight",
    discardQuestion: {
      title: "Discard this flight?",
      body: "Its track and entries will be deleted for good.",
      confirmLabel: "Discard",
    },
  },
};

/** `offsetMillis` is how far the phone's clock is ahead. */
export function describeClockError(offsetMillis: number): { body: string; title: string } {
  const offset = formatDuration(Math.abs(offsetMillis) / MILLIS_PER_MINUTE);
  return {
    title: `The phone’s clock is ${offset} ${offsetMillis > 0 ? "fast" : "slow"}`,
    body: "Set the date and time to automatic in the phone’s settings.",
  };
}

export function describeHazard(hazard: Hazard, format: Formatter): { body: string; title: string } {
  const distance = format.distance(hazard.distanceM).text;
  if (hazard.kind === "powerLine") {
    return { title: `Power line ${distance} ahead`, body: "You’re low and heading across it." };
  }
  if (hazard.kind === "terrain") {
    return {
      title: `Rising ground ${distance} ahead`,
      body: `It reaches ${format.altitude(hazard.elevationM).text} MSL. Climb to clear it.`,
    };
  }
  return {
    title: hazard.distanceM < 10 ? "Over a prohibited zone" : `Prohibited zone ${distance} ahead`,
    body: `${hazard.zoneName}: you ${hazard.isCertain ? "are" : "may be"} below its minimum height.`,
  };
}
