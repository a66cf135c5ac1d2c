import type { Verdict } from "@/domain/assessment/verdict";
import type { OfflineCoverage } from "@/domain/maps/offlineArea";
import type { CheckStatus } from "@/domain/planning/checks/checkStatus";
import type { BallastCheck, FuelCheck } from "@/domain/planning/checks/consumableChecks";
import type { DaylightCheck } from "@/domain/planning/checks/daylightCheck";
import type { LoadCheck } from "@/domain/planning/checks/loadCheck";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import type { TerrainCheck } from "@/domain/planning/checks/terrainCheck";
import type { SurfaceWindCheck, WindAgeCheck } from "@/domain/planning/checks/windChecks";
import type { ZoneCheck, ZoneEncounter } from "@/domain/planning/checks/zoneCheck";
import type { MissingLoadFigure } from "@/domain/planning/loadSheet";
import type { BriefingItem } from "@/domain/planning/planDraft";
import type { SunTimes } from "@/domain/planning/sun";
import type { EpochMillis } from "@/domain/time/epoch";
import { describeMeasurementDoubts, describeReason, describeVerdict } from "./assessment";
import { type Formatter, formatCount, formatDuration, formatTime } from "./formatter";
import { describeWindStatus, windsText } from "./winds";

export interface CheckDescription {
  detail: string;
  title: string;
}

export interface CheckTextContext {
  format: Formatter;
  now: EpochMillis;
  timeZone: string;
}

export const CHECK_STATUS_TEXT: Record<CheckStatus, string> = {
  pass: "OK",
  caution: "Caution",
  fail: "Problem",
  unknown: "Not checked",
};

export const BRIEFING_ITEM_TEXT: Record<BriefingItem, string> = {
  airspace: "Airspace",
  notams: "NOTAMs",
  visibility: "Visibility",
  rain: "Rain",
  storms: "Storms",
};

const MISSING_LOAD_FIGURE_TEXT: Record<MissingLoadFigure, string> = {
  emptyMass: "the balloon’s empty mass",
  occupants: "who is on board",
  temperature: "the temperature",
};

const COVERAGE_TEXT: Record<OfflineCoverage, CheckDescription> = {
  stored: { title: "Map downloaded", detail: "The whole route works without a signal" },
  partial: { title: "Map partly downloaded", detail: "Some of the route needs a signal" },
  missing: { title: "Map not downloaded", detail: "You need a signal to see it" },
  unavailable: {
    title: "No detailed map here",
    detail: "Only the world overview covers this route",
  },
  unknown: { title: "Map not checked", detail: "The map server hasn’t answered yet" },
};

function describeMissingLoad(figures: readonly MissingLoadFigure[]): string {
  const names = figures.map((figure) => MISSING_LOAD_FIGURE_TEXT[figure]);
  if (names.length === 0) {
    return "Enter the launch elevation";
  }
  return `Enter ${[names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ")}`;
}

export function describeLoad(
  { limitKg, sheet, status }: LoadCheck,
  format: Formatter
): CheckDescription {
  if (status === "unknown" || limitKg === null) {
    return { title: "Load not checked", detail: describeMissingLoad(sheet.missingFigures) };
  }
  const { lift, maxAltitudeM, totalKg } = sheet;
  const margin = `${format.mass(Math.abs(limitKg - totalKg)).text} ${status === "fail" ? "too heavy" : "spare"}`;
  let basis = "against the maximum take-off mass";
  if (lift?.liftKg === limitKg) {
    basis =
      lift.type === "gas"
        ? "at launch"
        : `at ${format.altitude(maxAltitudeM).text} MSL, ${format.temperature(lift.launchTemperatureC).text}`;
  }
  return {
    title: `Load ${format.mass(totalKg).value} of ${format.mass(limitKg).text}`,
    detail: `${margin} ${basis}`,
  };
}

function describeFuel({
  enduranceMin,
  minutesLeftAtLanding,
  reserveMin,
}: FuelCheck): CheckDescription {
  return {
    title: `Fuel for ${formatDuration(Math.floor(enduranceMin))}`,
    detail:
      minutesLeftAtLanding < 0
        ? `Runs out ${formatDuration(Math.ceil(-minutesLeftAtLanding))} before landing`
        : `Lands with ${formatDuration(Math.floor(minutesLeftAtLanding))} · reserve ${formatDuration(reserveMin)}`,
  };
}

function describeBallast(check: BallastCheck, format: Formatter): CheckDescription {
  const { ballastKg, nightCount, requiredKg, status } = check;
  const margin = `${format.mass(Math.abs(ballastKg - requiredKg)).text} ${status === "fail" ? "short" : "spare"}`;
  return {
    title: `Needs ${format.mass(requiredKg).value} of ${format.mass(ballastKg).text} ballast`,
    detail: `${margin} after the climb, ${formatCount(nightCount, "sunset")} and the landing`,
  };
}

function describeSurfaceWind(check: SurfaceWindCheck, format: Formatter): CheckDescription {
  const { landingWind, launchWind, limitMs } = check;
  const winds = [launchWind, landingWind];
  const estimate = winds.find((wind) => wind.isEstimate);
  const gustMs = Math.max(...winds.map((wind) => wind.gustMs ?? 0));
  const strongest = format.speed(Math.max(launchWind.speedMs, landingWind.speedMs)).text;
  const gusts = gustMs > 0 ? `, gusts ${format.speed(gustMs).value}` : "";
  const figures = [
    estimate
      ? `Estimated from ${format.altitude(estimate.dataHeightAglM).text} AGL`
      : `Launch ${format.speed(launchWind.speedMs).value} · landing ${format.speed(landingWind.speedMs).value}`,
    `limit ${format.speed(limitMs).text}`,
    // The landing's doubts come first, as its measurement is the older one.
    ...[landingWind, launchWind]
      .flatMap((wind) => describeMeasurementDoubts(wind, limitMs, format))
      .slice(0, 1),
  ];
  return {
    title: estimate ? `Surface wind perhaps ${strongest}` : `Surface wind ${strongest}${gusts}`,
    detail: figures.join(" · "),
  };
}

function describeSunTimes({ polar, sunrise, sunset }: SunTimes, timeZone: string): string {
  if (polar) {
    return polar === "day" ? "The sun doesn’t set" : "The sun doesn’t rise";
  }
  const formatEvent = (time: EpochMillis | null): string =>
    time === null ? "none" : formatTime(time, "time", timeZone);
  return `Sunrise ${formatEvent(sunrise)} · sunset ${formatEvent(sunset)}`;
}

function describeLight({ darkestLight, landingLight, launchLight }: DaylightCheck): string {
  if (darkestLight === "day") {
    return "Daylight for the whole flight";
  }
  const light = darkestLight === "night" ? "in the dark" : "in twilight";
  if (launchLight === darkestLight) {
    return landingLight === darkestLight ? `Launch and landing ${light}` : `Launch ${light}`;
  }
  return landingLight === darkestLight ? `Landing ${light}` : `Part of the flight is ${light}`;
}

function describeTerrain({ lowestPoint }: TerrainCheck, format: Formatter): CheckDescription {
  if (!lowestPoint) {
    return { title: "Terrain not checked", detail: "The ground under the track is unknown" };
  }
  const { clearanceM, isPrecise, minute, uncertaintyM } = lowestPoint;
  const height = `${format.altitude(Math.abs(clearanceM)).text} ${clearanceM < 0 ? "below" : "above"}`;
  const detail = `Lowest after ${formatDuration(minute)}`;
  return isPrecise
    ? { title: `${height} the terrain`, detail }
    : {
        title: `About ${height} the terrain`,
        detail: `${detail} · terrain ±${format.altitude(uncertaintyM).text}`,
      };
}

export function describeZoneEncounter(
  encounter: ZoneEncounter,
  format: Formatter
): CheckDescription {
  const { altitudeM, heightAglM, kind, minute, zone } = encounter;
  const height =
    heightAglM === null
      ? `${format.altitude(altitudeM).text} MSL`
      : `${format.altitude(heightAglM).text} AGL`;
  const floor =
    zone.zoneClass === "noOverflight"
      ? `minimum ${format.altitude(zone.floor.altitudeM).text} ${zone.floor.datum.toUpperCase()}`
      : "no landing there";
  const detail = `After ${formatDuration(minute)} at ${height} · ${floor}`;
  return {
    launch: { title: `Launch inside ${zone.name}`, detail: "No launch is allowed there" },
    landing: { title: `Landing inside ${zone.name}`, detail: "No landing is allowed there" },
    tooLow: { title: `Too low over ${zone.name}`, detail },
    maybeTooLow: {
      title: `May be too low over ${zone.name}`,
      detail: `${detail} · the terrain there is uncertain`,
    },
    overflight: { title: `Crosses ${zone.name}`, detail },
  }[kind];
}

function describeZones({ encounters }: ZoneCheck, format: Formatter): CheckDescription {
  if (encounters.length === 0) {
    return { title: "No zone on the track", detail: "Checked against your overlays" };
  }
  const { detail, title } = describeZoneEncounter(encounters[0], format);
  const otherCount = encounters.length - 1;
  return {
    title,
    detail: otherCount > 0 ? `${detail} · ${formatCount(otherCount, "more zone")}` : detail,
  };
}

function describeWindAge(check: WindAgeCheck, now: EpochMillis): CheckDescription {
  const { outsideForecastFromMin, windStatus } = check;
  const title = describeWindStatus(windStatus, now);
  if (windStatus.problem) {
    return { title, detail: windsText.problem[windStatus.problem].title };
  }
  if (windStatus.source === "sample") {
    return { title, detail: "Not real weather" };
  }
  if (outsideForecastFromMin !== null) {
    return {
      title,
      detail: `The flight leaves the forecast after ${formatDuration(outsideForecastFromMin)}`,
    };
  }
  const details = {
    clock: "Dated later than this phone’s clock: get fresh winds",
    stale: "Older than 3 h: get fresh winds",
    offline: "You’re offline, so newer winds may exist",
    none: "Fresh enough to plan with",
  };
  return { title, detail: details[windStatus.warning ?? "none"] };
}

function describeLandingArea(verdict: Verdict, format: Formatter): CheckDescription {
  const [worstReason] = verdict.groundReasons;
  const reason = describeReason(worstReason, format);
  return worstReason.level === "caution" || worstReason.level === "poor"
    ? reason
    : { title: `Landing area: ${describeVerdict(verdict).toLowerCase()}`, detail: reason.title };
}

function describeBriefing(openItems: readonly BriefingItem[]): CheckDescription {
  return openItems.length === 0
    ? { title: "Checked by you", detail: Object.values(BRIEFING_ITEM_TEXT).join(", ") }
    : {
        title: "Yours to check",
        detail: openItems.map((item) => BRIEFING_ITEM_TEXT[item]).join(", "),
      };
}

export function describeCheck(
  check: PlanCheck,
  { format, now, timeZone }: CheckTextContext
): CheckDescription {
  switch (check.kind) {
    case "pastLaunch":
      return {
        title: "The launch time has passed",
        detail: formatTime(check.launchTime, "dateTime", timeZone),
      };
    case "profile":
      return { title: "Load and fuel not checked", detail: "Create a balloon profile" };
    case "load":
      return describeLoad(check, format);
    case "fuel":
      return describeFuel(check);
    case "ballast":
      return describeBallast(check, format);
    case "surfaceWind":
      return describeSurfaceWind(check, format);
    case "daylight":
      return { title: describeSunTimes(check.sunTimes, timeZone), detail: describeLight(check) };
    case "thermals":
      return {
        title: "Thermals are likely",
        detail: `The sun is up to ${Math.round(check.sunAltitudeDeg)}° high during the flight`,
      };
    case "terrain":
      return describeTerrain(check, format);
    case "zones":
      return describeZones(check, format);
    case "windReversal":
      return {
        title: `The wind turns ${Math.round(check.turnDeg)}°`,
        detail: `Between ${format.altitude(check.lowerAltitudeM).value} and ${format.altitude(check.upperAltitudeM).text} MSL · the drift there is uncertain`,
      };
    case "landingArea":
      return describeLandingArea(check.verdict, format);
    case "windAge":
      return describeWindAge(check, now);
    case "offlineMap":
      return COVERAGE_TEXT[check.coverage];
    default:
      return describeBriefing(check.openItems);
  }
}
