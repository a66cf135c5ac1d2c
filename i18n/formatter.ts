import moment from "moment-timezone";
import { normalizeBearing } from "@/domain/geo/angles";
import {
  type EpochMillis,
  MILLIS_PER_DAY,
  MILLIS_PER_HOUR,
  MILLIS_PER_MINUTE,
  MILLIS_PER_SECOND,
} from "@/domain/time/epoch";
import {
  convertFromBaseUnit,
  convertFromCelsius,
  type DisplayUnits,
  type Unit,
} from "@/domain/units/units";

/** A figure and its unit, apart for instruments and joined as `text` for sentences. */
export interface Quantity {
  text: string;
  unit: string;
  value: string;
}

type FractionDigits = 0 | 1 | 2;

const NUMBER_FORMATS = [0, 1, 2].map(
  (digits) =>
    new Intl.NumberFormat("en-US", { minimumFractionDigits: digits, maximumFractionDigits: digits })
);
const NEGATIVE_ZERO = /^-(0(\.0+)?)$/;

export function formatNumber(value: number, fractionDigits: FractionDigits = 0): string {
  return NUMBER_FORMATS[fractionDigits]
    .format(value)
    .replace(NEGATIVE_ZERO, "$1")
    .replace("-", "−");
}

/** Returns a number for a text field: without digit groups or trailing zeros. */
export function formatInputNumber(
  value: number | null,
  fractionDigits: FractionDigits = 1
): string {
  return value === null ? "" : String(Number(value.toFixed(fractionDigits)));
}

function createQuantity(value: string, unit: string): Quantity {
  return { text: `${value} ${unit}`, unit, value };
}

export function formatQuantity(
  baseValue: number,
  unit: Unit,
  fractionDigits: FractionDigits = 0
): Quantity {
  return createQuantity(formatNumber(convertFromBaseUnit(baseValue, unit), fractionDigits), unit);
}

/** Rounds to tens, because GPS does not resolve single feet per minute. */
function formatFeetPerMinute(speedMs: number): Quantity {
  const roundedValue = Math.round(convertFromBaseUnit(speedMs, "ft/min") / 10) * 10;
  return createQuantity(formatNumber(roundedValue), "ft/min");
}

/** Returns three digits and a degree sign, such as "052°". */
export function formatBearing(bearingDeg: number): string {
  return `${String(normalizeBearing(Math.round(bearingDeg))).padStart(3, "0")}°`;
}

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45) % COMPASS_POINTS.length];
}

/** Returns "45 min" or "2 h 05 min". */
export function formatDuration(durationMin: number): string {
  const totalMin = Math.round(durationMin);
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours <= 0) {
    return `${totalMin} min`;
  }
  return minutes === 0
    ? `${formatNumber(hours)} h`
    : `${formatNumber(hours)} h ${String(minutes).padStart(2, "0")} min`;
}

/** Returns a stopwatch reading, such as "0:42:10". */
export function formatElapsed(elapsedMillis: number): string {
  return `${Math.floor(elapsedMillis / MILLIS_PER_HOUR)}:${moment.utc(elapsedMillis).format("mm:ss")}`;
}

/** Returns "3 s", "24 min", "3 h 10 min" or "2 days", to be followed by "old" or "ago". */
export function formatAge(ageMillis: number): string {
  if (ageMillis < MILLIS_PER_MINUTE) {
    return `${Math.floor(Math.max(ageMillis, 0) / MILLIS_PER_SECOND)} s`;
  }
  if (ageMillis < 2 * MILLIS_PER_DAY) {
    return formatDuration(Math.floor(ageMillis / MILLIS_PER_MINUTE));
  }
  return `${formatNumber(Math.floor(ageMillis / MILLIS_PER_DAY))} days`;
}

const TIME_PATTERNS = {
  time: "HH:mm",
  weekdayTime: "ddd HH:mm",
  day: "ddd D MMM",
  date: "D MMM YYYY",
  dateTime: "ddd D MMM YYYY, HH:mm",
};

/** Formats `time` in `timeZone`, or in the phone's time zone when that is omitted. */
export function formatTime(
  time: EpochMillis,
  style: keyof typeof TIME_PATTERNS,
  timeZone?: string
): string {
  return (timeZone ? moment.tz(time, timeZone) : moment(time)).format(TIME_PATTERNS[style]);
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) {
    return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
  }
  return byteCount < 1e9
    ? `${formatNumber(byteCount / 1e6, 1)} MB`
    : `${formatNumber(byteCount / 1e9, 1)} GB`;
}

/** Returns "1 flight" or "2 flights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats SI values in the user's units. */
export interface Formatter {
  altitude: (altitudeM: number) => Quantity;
  area: (areaM2: number) => Quantity;
  /** Uses the short length unit below about a kilometre. */
  distance: (distanceM: number) => Quantity;
  length: (lengthM: number) => Quantity;
  mass: (massKg: number) => Quantity;
  speed: (speedMs: number) => Quantity;
  temperature: (celsius: number) => Quantity;
  units: DisplayUnits;
  verticalSpeed: (speedMs: number) => Quantity;
  volume: (volumeM3: number) => Quantity;
}

export function createFormatter(units: DisplayUnits): Formatter {
  const shortDistanceLimitM = units.distance === "km" ? 995 : 300;
  return {
    units,
    altitude: (altitudeM) => formatQuantity(altitudeM, units.altitude),
    area: (areaM2) => formatQuantity(areaM2, units.area, 1),
    distance: (distanceM) =>
      distanceM < shortDistanceLimitM
        ? createQuantity(
            formatNumber(Math.round(convertFromBaseUnit(distanceM, units.length) / 10) * 10),
            units.length
          )
        : formatQuantity(distanceM, units.distance, distanceM < 100_000 ? 1 : 0),
    length: (lengthM) => formatQuantity(lengthM, units.length),
    mass: (massKg) => formatQuantity(massKg, units.mass),
    speed: (speedMs) => formatQuantity(speedMs, units.speed, units.speed === "m/s" ? 1 : 0),
    temperature: (celsius) =>
      createQuantity(
        formatNumber(convertFromCelsius(celsius, units.temperature)),
        units.temperature
      ),
    verticalSpeed: (speedMs) =>
      units.verticalSpeed === "m/s"
        ? formatQuantity(speedMs, "m/s", 1)
        : formatFeetPerMinute(speedMs),
    volume: (volumeM3) => formatQuantity(volumeM3, units.volume),
  };
}
