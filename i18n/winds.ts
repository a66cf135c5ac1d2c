import type { ElevationSource } from "@/domain/planning/flightPlan";
import { type EpochMillis, getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { applyDirectionSense, type DirectionSense } from "@/domain/wind/conventions";
import type { Wind } from "@/domain/wind/windLayer";
import type { WindStatus } from "@/domain/wind/windStatus";
import { CALM_SPEED_MS, type WindSite } from "@/domain/wind/windTable";
import { type Formatter, formatAge, formatBearing, formatCount, formatTime } from "./formatter";

export const windsText = {
  title: "Winds",
  add: "Add winds",
  refresh: "Update the forecast",
  updated: "Forecast updated",
  calm: "Calm",
  source: {
    forecast: "Forecast",
    sample: "Sample winds",
    manual: "Sounding",
    measured: "Measured",
    track: "Measured",
    none: "No winds",
  },
  problem: {
    loading: { title: "Getting the forecast", body: "This takes a few seconds." },
    noForecast: {
      title: "No forecast for this place and time",
      body: "Choose another launch time, or enter the winds from your own briefing.",
    },
    unreachable: {
      title: "Can’t get the forecast",
      body: "Check your connection and try again, or enter the winds yourself.",
    },
    noSounding: {
      title: "No sounding for this area",
      body: "Type the winds from your briefing, or paste a table. It works without a connection.",
    },
  },
  shortProblem: {
    loading: "Getting forecast…",
    noForecast: "No forecast",
    unreachable: "Forecast unavailable",
    noSounding: "No sounding",
  },
  clock: "Clock changed",
  offline: "Offline",
  stale: "Out of date",
  warning: {
    clock: {
      title: "The age of these winds is unknown",
      body: "They are dated later than this phone’s clock. Check its date and time, then get newer winds.",
    },
    stale: {
      title: "These winds are more than 3 hours old",
      body: "Get newer ones, or check them with a pibal before you launch.",
    },
    offline: {
      title: "You’re offline",
      body: "These are the last winds you had. They won’t update until you’re connected.",
    },
  },
  sampleNotice: "Not real weather. Never fly on these winds.",
  noPlace: {
    title: "Where will you launch?",
    body: "Winds belong to a place. Set a launch point on the map, or allow location access.",
    action: "Open the map",
  },
  currentPosition: "Your position",
  launchPoint: "Launch point",
  enterWinds: "Enter winds",
  model: (name: string, runTime: string | null): string =>
    runTime === null ? `Model: ${name}` : `Model: ${name}, run of ${runTime}`,
  view: "Wind source",
  applyToPlan: { forecast: "Plan with the forecast", manual: "Plan with this sounding" },
  notInPlan: { forecast: "Your plan uses your sounding.", manual: "Your plan uses the forecast." },
  steering: {
    title: (time: string): string => `Steering, ${time}`,
    range: (degrees: number, height: string): string => `${degrees}° of turn below ${height}`,
    north: "N",
    describe: (rays: string): string => `Steering chart. ${rays}`,
  },
  table: {
    title: "By hour",
    height: "AGL",
    earlier: "Earlier hours",
    later: "Later hours",
    gust: "Gusts",
    unknown: "–",
    showHigher: "Show higher levels",
    hideHigher: "Hide higher levels",
    legend: (unit: string): string => `Speeds in ${unit}. Arrows show where you drift.`,
    gustLegend: "Gusts are at the ground.",
    measuredLegend: "Outlined cells are measured.",
    estimateLegend: "Grey cells are estimates, with no layer nearby.",
    describeHour: (time: string, winds: string): string => `${time}: ${winds}`,
  },
  layers: {
    title: (time: string): string => `At ${time}`,
    sense: "Directions",
    estimate: (source: string): string => `${source}\nEstimate: no layer nearby`,
    showHigher: (count: number): string => `${formatCount(count, "higher layer")}`,
  },
  sense: { from: "From", to: "To" },
  agl: (height: string): string => `${height} AGL`,
  msl: (altitude: string): string => `${altitude} MSL`,
  planned: {
    title: (height: string, time: string): string => `${height} AGL, ${time}`,
    speed: "Speed",
  },
  observations: {
    soundings: "Your soundings",
    kind: {
      sounding: "Sounding",
      pibal: "Pibal",
      reading: "In-flight reading",
      flight: "Flight track",
    },
    summary: (use: string, layerCount: number, age: string): string =>
      `${use} · ${formatCount(layerCount, "layer")} · ${age}`,
    use: {
      used: "In use",
      current: "Current",
      replaced: "Replaced",
      tooFar: "Too far away",
      tooOld: "Not near launch time",
    },
    applyHere: "Use it for this plan",
    deleted: "Winds deleted",
    rule: (distance: string): string =>
      `A measurement overrides other winds at its heights, fading with age. It counts within ${distance} and 3 hours of the launch.`,
    empty: {
      title: "Nothing measured yet",
      body: "Release a pibal to see the real wind at the field. Recorded flights add their winds here by themselves.",
    },
  },
  entry: {
    pibal: { title: "Track a pibal", subtitle: "Azimuth and elevation, with a timer" },
    sounding: { title: "Type a sounding", subtitle: "Direction and speed for each height" },
    import: { title: "Paste or open winds", subtitle: "Tables, Wyoming soundings, FB bulletins" },
    reading: {
      title: "Add an in-flight reading",
      subtitle: "Yours, or another pilot’s over the radio",
    },
  },
};

export function describeWindAge(time: EpochMillis, now: EpochMillis): string {
  const ageMillis = getAgeMillis(time, now);
  return ageMillis < MILLIS_PER_MINUTE ? "just now" : `${formatAge(ageMillis)} old`;
}

/** Returns the source and age, such as "Forecast · 24 min old", or what is missing. */
export function describeWindStatus(status: WindStatus, now: EpochMillis): string {
  const { measuredAt, problem, source, updatedAt, warning } = status;
  if (updatedAt === null) {
    return problem ? windsText.shortProblem[problem] : windsText.source.none;
  }
  const addition = measuredAt === null || source === "measured" ? "" : " + measured";
  const age = warning === "clock" ? "age unknown" : describeWindAge(updatedAt, now);
  return `${windsText.source[source]}${addition} · ${age}`;
}

/** Returns "From 270° · 10 kt" or "To 090° · 10 kt". */
export function describeWind(wind: Wind, sense: DirectionSense, format: Formatter): string {
  if (wind.speedMs < CALM_SPEED_MS) {
    return windsText.calm;
  }
  const bearing = formatBearing(applyDirectionSense(wind.directionDeg, sense));
  return `${windsText.sense[sense]} ${bearing} · ${format.speed(wind.speedMs).text}`;
}

/** Returns "West meadow, 60 m MSL". */
export function describeWindPlace(
  {
    elevationSource,
    placeName,
    site,
  }: { elevationSource: ElevationSource; placeName: string; site: WindSite },
  format: Formatter
): string {
  if (elevationSource === "unknown") {
    return `${placeName}, elevation unknown`;
  }
  const qualifier = elevationSource === "estimate" ? "about " : "";
  return `${placeName}, ${qualifier}${windsText.msl(format.altitude(site.groundM).text)}`;
}

/** Names the winds by their time rather than their age, for text that is kept or printed. */
export function describeRecordedWinds(
  { measuredAt, source, updatedAt }: WindStatus,
  timeZone: string
): string {
  const name = windsText.source[source];
  if (updatedAt === null) {
    return name;
  }
  const base = `${name} of ${formatTime(updatedAt, "dateTime", timeZone)}`;
  return measuredAt === null || source === "measured"
    ? base
    : `${base}, with winds measured at ${formatTime(measuredAt, "time", timeZone)}`;
}
