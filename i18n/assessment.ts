import type { LandingCondition } from "@/domain/assessment/landingConditions";
import type { LandingShares } from "@/domain/assessment/landingShares";
import { STEEP_SLOPE_PERCENT } from "@/domain/assessment/landingShares";
import { isConcern, type Level } from "@/domain/assessment/level";
import type { GroundReason, Reason, Verdict, VerdictKind } from "@/domain/assessment/verdict";
import { type LandCover, POWER_LINE_RADIUS_M } from "@/domain/terrain/groundData";
import { getOutdatedAgeMin, type SurfaceWind } from "@/domain/wind/field/surfaceWind";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { type Formatter, formatBearing, formatDuration } from "./formatter";

export interface ReasonText {
  detail: string;
  title: string;
}

const VERDICT_TITLES: Record<VerdictKind, string> = {
  mostlyOpen: "Mostly open fields",
  probablyOpen: "Probably open land",
  mixed: "Mixed ground",
  fewFields: "Little open land",
  mostlyForest: "Mostly forest",
  mostlyWater: "Mostly water",
  mostlyBuiltUp: "Mostly built-up",
  prohibitedZone: "In a prohibited zone",
  notAssessed: "Ground not assessed",
};

const WIND_SOURCE_LABELS: Record<SurfaceWind["source"], string> = {
  forecast: "from the forecast",
  manual: "from your sounding",
  measured: "from your readings",
  track: "from this flight",
};

export const coverLabels: Record<LandCover | "notAssessed", string> = {
  open: "Open",
  unmapped: "Unmapped",
  forest: "Forest",
  water: "Water",
  builtUp: "Built-up",
  notAssessed: "Not assessed",
};

export const levelLabels: Record<Level, string> = {
  good: "Looks good",
  unknown: "Unknown",
  caution: "Caution",
  poor: "Poor",
};

/** Never rounds a share that occurs down to 0%. */
export function formatShare(share: number): string {
  return share > 0 && share < 0.005 ? "under 1%" : `${Math.round(share * 100)}%`;
}

export function describeVerdict({ kind }: Pick<Verdict, "kind">): string {
  return VERDICT_TITLES[kind];
}

/** Returns the parts of the landing area that have any share, in the order of `coverLabels`. */
export function listCoverShares({ cover, notAssessed }: LandingShares) {
  const shares = { ...cover, notAssessed };
  return (Object.keys(coverLabels) as (keyof typeof coverLabels)[])
    .map((kind) => ({ kind, share: shares[kind] }))
    .filter(({ share }) => share > 0);
}

function describeLandings(share: number): string {
  const text = `${formatShare(share)} of landings`;
  return text[0].toUpperCase() + text.slice(1);
}

function describePowerLines(share: number, level: Level, format: Formatter): ReasonText {
  const radius = format.distance(POWER_LINE_RADIUS_M).text;
  const landings = `${describeLandings(share)} within ${radius}`;
  const advice = "Small lines are often missing from the map. Look for poles.";
  if (isConcern(level)) {
    return { title: "Power line in the landing area", detail: landings };
  }
  return share > 0
    ? { title: "Some landings near a power line", detail: `${landings}. ${advice}` }
    : { title: "No power line mapped", detail: advice };
}

function describeZones(share: number, level: Level, zoneNames: string[]): ReasonText {
  return share > 0
    ? {
        title: `Prohibited zone ${isConcern(level) ? "in" : "near"} the landing area`,
        detail: `${describeLandings(share)} in ${zoneNames.join(", ")}`,
      }
    : {
        title: "Clear of your prohibited zones",
        detail: "Checked against the overlays that are switched on",
      };
}

function describeGroundReason(reason: GroundReason, format: Formatter): ReasonText {
  if (reason.kind === "slopeUnknown") {
    return { title: "Slope unknown", detail: "The map here has no fine elevation" };
  }
  if (reason.kind === "noZones") {
    return {
      title: "Prohibited zones not checked",
      detail: "None of your overlays has a zone around here",
    };
  }
  const landings = describeLandings(reason.share);
  switch (reason.kind) {
    case "zone":
      return describeZones(reason.share, reason.level, reason.zoneNames);
    case "powerLine":
      return describePowerLines(reason.share, reason.level, format);
    case "steepSlope":
      return {
        title: reason.level === "good" ? "Little steep ground" : "Steep ground",
        detail: `${landings} on a slope of ${STEEP_SLOPE_PERCENT}% or more`,
      };
    case "water":
      return { title: "Water in the landing area", detail: `${landings} on water or marsh` };
    case "builtUp":
      return {
        title: "Built-up land in the landing area",
        detail: `${landings} among buildings or in parks`,
      };
    case "forest":
      return {
        title: "Forest in the landing area",
        detail: `${landings} in forest, scrub or orchards`,
      };
    case "unmapped":
      return {
        title: "Ground with nothing mapped",
        detail: `${landings}. Usually farmland: judge it from the air.`,
      };
    default:
      return { title: "No detailed map", detail: `${landings} on ground that isn’t assessed` };
  }
}

type Condition<Kind> = Extract<LandingCondition, { kind: Kind }>;

/** Returns the reasons not to rely on a measured surface wind. */
export function describeMeasurementDoubts(
  wind: SurfaceWind,
  limitMs: number,
  format: Formatter
): string[] {
  const forecastSpeedMs = wind.measurement?.forecastSpeedMs ?? 0;
  const ageMin = getOutdatedAgeMin(wind);
  return [
    ...(forecastSpeedMs > limitMs ? [`forecast ${format.speed(forecastSpeedMs).text}`] : []),
    ...(ageMin === null ? [] : [`measured ${formatDuration(ageMin)} earlier`]),
  ];
}

function describeSurfaceWind(
  { limitMs, wind }: Condition<"surfaceWind">,
  format: Formatter
): ReasonText {
  const limit = format.speed(limitMs).text;
  const details = [
    wind.speedMs > limitMs ? `Above your limit of ${limit}` : `Your limit is ${limit}`,
    wind.gustMs !== null && `gusts ${format.speed(wind.gustMs).text}`,
    ...describeMeasurementDoubts(wind, limitMs, format),
    wind.isEstimate && `taken from ${format.altitude(wind.dataHeightAglM).text} AGL`,
    wind.isOutsideForecast ? "beyond the end of the forecast" : WIND_SOURCE_LABELS[wind.source],
  ];
  return {
    title:
      wind.speedMs < CALM_SPEED_MS
        ? "Landing wind calm"
        : `Landing wind ${format.speed(wind.speedMs).text} from ${formatBearing(wind.directionDeg)}`,
    detail: details.filter(Boolean).join(" · "),
  };
}

function describeDaylight({ light, untilSunsetMin }: Condition<"daylight">): ReasonText {
  const title = {
    day: "Lands in daylight",
    twilight: "Lands in twilight",
    night: "Lands in the dark",
  }[light];
  if (untilSunsetMin === null) {
    return { title, detail: `The sun doesn’t ${light === "day" ? "set" : "rise"} on this day` };
  }
  if (untilSunsetMin < 0) {
    return { title, detail: `${formatDuration(-untilSunsetMin)} after sunset` };
  }
  return {
    title,
    detail: light === "day" ? `${formatDuration(untilSunsetMin)} before sunset` : "Before sunrise",
  };
}

function describeEndurance({
  consumable,
  remainingMin,
  reserveMin,
}: Condition<"endurance">): ReasonText {
  const name = consumable === "fuel" ? "Fuel" : "Ballast";
  if (remainingMin === null) {
    return {
      title: `${name} at landing unknown`,
      detail: "There’s no figure for how long it lasts",
    };
  }
  if (remainingMin <= 0) {
    return {
      title: `${name} runs out first`,
      detail: `${formatDuration(-remainingMin)} before this landing`,
    };
  }
  const reserve = formatDuration(reserveMin);
  return {
    title: `Lands with ${formatDuration(remainingMin)} of ${consumable}`,
    detail:
      remainingMin < reserveMin
        ? `Less than your reserve of ${reserve}`
        : `Your reserve is ${reserve}`,
  };
}

function describeBallast(
  { remainingKg, reserveKg }: Condition<"ballast">,
  format: Formatter
): ReasonText {
  const amount = format.mass(Math.abs(remainingKg)).text;
  return remainingKg <= 0
    ? { title: "Ballast runs out first", detail: `About ${amount} short for the climb and nights` }
    : {
        title: `Lands with about ${amount} of ballast`,
        detail: `Keep ${format.mass(reserveKg).text} for the landing`,
      };
}

export function describeReason(reason: Reason, format: Formatter): ReasonText {
  switch (reason.kind) {
    case "surfaceWind":
      return describeSurfaceWind(reason, format);
    case "daylight":
      return describeDaylight(reason);
    case "endurance":
      return describeEndurance(reason);
    case "ballast":
      return describeBallast(reason, format);
    default:
      return describeGroundReason(reason, format);
  }
}
