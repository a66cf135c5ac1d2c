import type { CoordinateError } from "@/domain/geo/coordinates";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import type { FlightPlan, ResolvedLaunch } from "@/domain/planning/flightPlan";
import type { AltitudeReference } from "@/domain/planning/planDraft";
import { getSunTimes } from "@/domain/planning/sun";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getLocalMoment, getTimeZone } from "@/domain/time/timeZone";
import {
  type Formatter,
  formatCompassPoint,
  formatCount,
  formatDuration,
  formatTime,
} from "./formatter";

export const planText = {
  title: "Plan",
  showOnMap: "Show on map",
  empty: {
    title: "Where will you launch?",
    body: "Choose a launch point to see where the wind takes you, and what to check before you fly.",
    action: "Choose launch point",
  },
  loading: "Loading the terrain",
  launchPoint: "Launch point",
  setup: { time: "Launch", duration: "Duration", balloon: "Balloon", winds: "Winds" },
  now: "Now",
  noBalloon: "None yet",
  locked: {
    title: "Part of this plan needs Premium",
    gas: (name: string): string => `${name} is a gas balloon, so this result is not for it.`,
    steps: (count: number): string =>
      `Only the first of ${count} altitudes is flown. Changing the altitude or duration removes the others.`,
  },
  windSource: {
    title: "Winds for this plan",
    forecast: "Forecast",
    forecastHint: "The weather model, along the track",
    manual: "My own winds",
    manualHint: "The sounding that you typed or pasted",
    withMeasurement: (source: string): string => `${source} + measured`,
    chooseForecast: "Use the forecast",
    view: "See the winds",
    type: "Type winds",
    paste: "Paste or open winds",
  },
  result: {
    flight: "Flight",
    distance: "Distance",
    landingWind: "Landing wind",
    estimatedLandingWind: "Est. landing wind",
    lands: (displacement: string): string => `Lands ${displacement}`,
    after: (time: string, distance: string): string => `${time} · ${distance} flown`,
    copy: "Copy landing coordinates",
    copied: "Coordinates copied",
    assess: "Assess landing area",
    simulating: "Following the wind",
  },
  checks: {
    title: "Before you fly",
    allChecked: "All checked",
    toCheck: (count: number): string => `${count} to check`,
    problems: (count: number): string => formatCount(count, "problem"),
    changeAltitudes: "Change duration or altitude",
    changeTime: "Change the launch time",
    openLoadSheet: "Open the load sheet",
    measureWind: "Measure with a pibal",
    openOverlays: "See the overlays",
  },
  tools: {
    title: "Explore",
    winds: { title: "Winds", subtitle: "Which height goes where, by hour" },
    window: { title: "Launch window", subtitle: "This plan for every half hour" },
    reach: { title: "Reachable area", subtitle: "Everywhere the winds can take you" },
    target: {
      title: "Fly to a target",
      subtitle: "How to get there, or where to launch",
    },
  },
  map: {
    hintTitle: "Plan a flight",
    hint: "Touch and hold the map where you will launch.",
    hintWithoutMap: "Choose where you will launch.",
    openPlan: "Open the plan",
    chooseLaunch: "Choose a launch point",
    launchMoved: "Launch point moved",
    balloon: "Balloon",
    landingPoint: "Expected landing",
    spread: (distance: string): string => `If the wind shifts: ±${distance}`,
    showSpread: "Zoom out",
    showTrack: "Zoom in",
    timeMark: (time: string): string => `After ${time}`,
  },
  scrubber: {
    label: "Time into the flight",
    readout: (time: string, altitude: string, wind: string): string =>
      `${time} · ${altitude} MSL · ${wind}`,
  },
};

export const altitudeText = {
  stepsTitle: "Altitude steps",
  singleTitle: "Altitude",
  compare: "Compare",
  addStep: "Add step",
  editValues: "Exact values",
  formTitle: "Duration and altitude",
  duration: "Duration",
  reference: "Altitudes are measured from",
  references: { agl: "Launch (AGL)", msl: "Sea level (MSL)" } satisfies Record<
    AltitudeReference,
    string
  >,
  axis: (unit: string, reference: AltitudeReference): string =>
    reference === "agl" ? `${unit} above launch (AGL)` : `${unit} MSL`,
  driftAxis: (unit: string): string => `Drift, ${unit}`,
  altitude: "Altitude",
  stepStart: (number: number): string => `Step ${number} from`,
  stepAltitude: (number: number): string => `Step ${number} altitude`,
  removeStep: (number: number): string => `Remove step ${number}`,
  outOfOrder: "Start this step after the one before",
  afterLanding: "Start this step before the landing",
  rates: (climb: string, descent: string): string =>
    `The balloon climbs at ${climb} and descends at ${descent}, and touches down at the end of the duration.`,
};

export const launchText = {
  currentPosition: "Use my position",
  fix: (coordinates: string, age: string): string => `${coordinates} · ${age} ago`,
  waitingForFix: "Waiting for a position",
  pickOnMap: "Pick on the map",
  needsPermission: "Needs your precise location",
  details: "This launch point",
  typeCoordinates: "Or type it",
  coordinates: "Coordinates",
  coordinatesHint: "In decimal degrees, or degrees and minutes.",
  coordinateErrors: {
    empty: "Enter a latitude and a longitude",
    syntax: "Enter a latitude and a longitude, such as 35.19652, −106.59717",
    ambiguous:
      "This can be read in two ways. Give one latitude (N or S), then one longitude (E or W)",
    minutes: "Minutes and seconds go up to 59",
    latitude: "The latitude comes first and goes up to 90°",
    longitude: "The longitude goes up to 180°",
  } satisfies Record<CoordinateError, string>,
  elevation: "Elevation MSL (optional)",
  elevationHints: {
    terrain: (elevation: string): string =>
      `The terrain gives ${elevation}. Type a value to correct it.`,
    estimate: (elevation: string): string =>
      `Coarse terrain gives about ${elevation}. Type the real value if you know it.`,
    unknown: "Leave empty to take it from the terrain.",
  },
  name: "Site name (optional)",
  nameHint: "A named site is saved for next time.",
  submit: "Launch from here",
  sites: "Saved sites",
  deleteSite: (name: string): string => `Delete ${name}`,
  siteDeleted: (name: string): string => `${name} deleted`,
};

export const launchTimeText = {
  title: "Launch time",
  shortcuts: "Quick choices",
  sunrise: (weekday: string, time: string): string => `${weekday} sunrise ${time}`,
  evening: (weekday: string, time: string): string => `${weekday} evening ${time}`,
  time: "Time at the launch site",
  invalidTime: "Enter a time, such as 06:45",
  skippedTime: "The clocks skip this time on that day",
  submit: "Set launch time",
};

export const loadText = {
  title: "Load sheet",
  people: "On board",
  name: (number: number): string => (number === 1 ? "Pilot" : `Person ${number}`),
  namePlaceholder: "Name",
  mass: (number: number): string => (number === 1 ? "Pilot’s mass" : `Mass ${number}`),
  addPerson: "Add person",
  removePerson: (number: number): string => `Remove person ${number}`,
  equipment: "Equipment",
  fuel: "Fuel at launch",
  fuelUnit: "Read tanks in",
  ballast: "Ballast at launch",
  fullHint: (amount: string): string => `Full is ${amount}.`,
  full: "Full",
  temperature: "Air temperature at launch",
  masses: "Masses",
  lift: "Lift",
};

export function describeElevation(
  { elevationM, elevationSource }: ResolvedLaunch,
  format: Formatter
): string {
  return elevationSource === "unknown"
    ? "Elevation unknown"
    : `${elevationSource === "estimate" ? "About " : ""}${format.altitude(elevationM).text} MSL`;
}

const MIN_DISPLACEMENT_M = 25;

/** Returns where `to` lies from `from`, such as "3.4 km north-east". */
export function describeDisplacement(from: LatLon, to: LatLon, format: Formatter): string {
  const distanceM = getDistanceM(from, to);
  const compassPoint = formatCompassPoint(getBearingDeg(from, to));
  return distanceM < MIN_DISPLACEMENT_M
    ? "in the same place"
    : `${format.distance(distanceM).text} ${compassPoint}`;
}

const DAY_PARTS = [
  { fromHour: 22, name: "night" },
  { fromHour: 17, name: "evening" },
  { fromHour: 12, name: "afternoon" },
  { fromHour: 4, name: "morning" },
];

/** Returns a title such as "Sunday morning". */
export function describeLaunchDay({ launchTime, timeZone }: FlightPlan): string {
  const localTime = getLocalMoment(launchTime, timeZone);
  const dayPart = DAY_PARTS.find(({ fromHour }) => localTime.hour() >= fromHour);
  return `${localTime.format("dddd")} ${dayPart?.name ?? "before dawn"}`;
}

export function describePlanName(plan: FlightPlan): string {
  return [plan.launch.name, describeLaunchDay(plan)].filter(Boolean).join(", ");
}

/** Returns a line such as "06:45 launch · 22 min after sunrise". */
export function describeLaunchTime({ launch, launchTime, timeZone }: FlightPlan): string {
  const { sunrise, sunset } = getSunTimes(launch, launchTime, timeZone);
  const timeText = `${formatTime(launchTime, "time", timeZone)} launch`;
  if (sunrise === null || sunset === null) {
    return timeText;
  }
  const isNearerSunrise = launchTime < (sunrise + sunset) / 2;
  const offsetMin = Math.round(
    (launchTime - (isNearerSunrise ? sunrise : sunset)) / MILLIS_PER_MINUTE
  );
  const relation =
    offsetMin === 0
      ? "at"
      : `${formatDuration(Math.abs(offsetMin))} ${offsetMin < 0 ? "before" : "after"}`;
  return `${timeText} · ${relation} ${isNearerSunrise ? "sunrise" : "sunset"}`;
}

/** Returns "Wed 09:00" in `timeZone`, with the clock time at `point` where that differs. */
export function describePointTime(point: TimedPosition, timeZone: string): string {
  const time = formatTime(point.t, "weekdayTime", timeZone);
  const localTime = formatTime(point.t, "time", getTimeZone(point));
  return time.endsWith(localTime) ? time : `${time} (${localTime} there)`;
}

/** Returns a name such as "America/Denver, UTC−06:00". */
export function describeTimeZone({ launchTime, timeZone }: FlightPlan): string {
  const offset = getLocalMoment(launchTime, timeZone).format("Z").replace("-", "−");
  return `${timeZone.replaceAll("_", " ")}, UTC${offset}`;
}
