import type { LatLon } from "./position";

export type CoordinateFormat = "decimal" | "degreesMinutes";
export type CoordinateError =
  | "empty"
  | "syntax"
  | "ambiguous"
  | "minutes"
  | "latitude"
  | "longitude";
export type CoordinateResult =
  | { kind: "position"; position: LatLon }
  | { kind: "error"; error: CoordinateError };

const MAX_TEXT_LENGTH = 120;
const HEMISPHERE = /[NSEW]/g;
const NUMBER = /[+-]?\d+(?:\.\d+)?/g;
const SUPPORTED_CHARACTERS = /^[\d\sNSEW.,;/:+°º˚'’′"”″()-]+$/;
const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LO?NG?(?:ITUDE)?|GEO)\b[:=]?/g;
const LONGITUDE_FIRST = /^\W*LO?N/;
const COMMA_BETWEEN_DIGITS = /(\d),(?=\d)/g;
const TWO_INTEGERS = /^[+-]?\d+,\d+$/;
const LEADING_HEMISPHERE = /^[\s(]*[NSEW]/;
const AFTER_HEMISPHERE = /(?<=[NSEW])/;
const BEFORE_HEMISPHERE = /(?=[NSEW])/;
const BEFORE_DEGREES = /(?<![\d.+-])(?=[+-]?[\d.]+\s*[°º˚])/;
const LIST_SEPARATOR = /[,;/]/;
const DIGIT = /\d/;
const EAST_OR_WEST = /[EW]/;
const NORTH_OR_SOUTH = /[NS]/;
const SOUTH_OR_WEST = /[SW]/;

/** Splits `text` into its two angles, by the strongest separator that it has. */
function splitAngles(text: string): string[] | null {
  const hemisphereSeparator = LEADING_HEMISPHERE.test(text) ? BEFORE_HEMISPHERE : AFTER_HEMISPHERE;
  for (const separator of [hemisphereSeparator, LIST_SEPARATOR, BEFORE_DEGREES]) {
    const parts = text.split(separator).filter((part) => DIGIT.test(part));
    if (parts.length === 2) {
      return parts;
    }
  }
  const numbers = text.match(NUMBER) ?? [];
  if (numbers.length % 2 !== 0 || text.match(HEMISPHERE)) {
    return null;
  }
  const middle = numbers.length / 2;
  return [numbers.slice(0, middle).join(" "), numbers.slice(middle).join(" ")];
}

/** Parses degrees with optional minutes and seconds. */
function parseAngle(text: string): number | CoordinateError {
  const numbers = text.match(NUMBER) ?? [];
  const [degrees, minutes = 0, seconds = 0] = numbers.map((number) => Math.abs(Number(number)));
  const hemisphereCount = text.match(HEMISPHERE)?.length ?? 0;
  const hasInnerFraction = numbers.slice(0, -1).some((number) => number.includes("."));
  const hasInnerSign = numbers.slice(1).some((number) => !DIGIT.test(number[0]));
  if (numbers.length < 1 || numbers.length > 3 || hasInnerFraction || hasInnerSign) {
    return "syntax";
  }
  // The sign is read from the text, because the degrees of -0° 30′ have none as a number.
  const isNegative = text.includes("-");
  if (hemisphereCount > 1 || (isNegative && hemisphereCount === 1 && !SOUTH_OR_WEST.test(text))) {
    return "ambiguous";
  }
  if (minutes >= 60 || seconds >= 60) {
    return "minutes";
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return isNegative || SOUTH_OR_WEST.test(text) ? -magnitude : magnitude;
}

function parsePosition(text: string): LatLon | CoordinateError {
  const upperText = text.trim().toUpperCase().replace(/[−–]/g, "-");
  const bareText = upperText.replace(AXIS_LABEL, " ").trim();
  if (!SUPPORTED_CHARACTERS.test(bareText)) {
    return "syntax";
  }
  if (TWO_INTEGERS.test(bareText)) {
    return "ambiguous";
  }
  const parts = splitAngles(
    bareText.includes(".") ? bareText : bareText.replace(COMMA_BETWEEN_DIGITS, "$1.")
  );
  if (!parts) {
    return "syntax";
  }
  const isLongitudeFirst =
    LONGITUDE_FIRST.test(upperText) || EAST_OR_WEST.test(parts[0]) || NORTH_OR_SOUTH.test(parts[1]);
  const [latText, lonText] = isLongitudeFirst ? [parts[1], parts[0]] : parts;
  if (EAST_OR_WEST.test(latText) || NORTH_OR_SOUTH.test(lonText)) {
    return "ambiguous";
  }
  const lat = parseAngle(latText);
  const lon = parseAngle(lonText);
  if (typeof lat === "string") {
    return lat;
  }
  if (typeof lon === "string") {
    return lon;
  }
  if (Math.abs(lat) > 90) {
    return "latitude";
  }
  return Math.abs(lon) > 180 ? "longitude" : { lat, lon };
}

/**
 * Parses a latitude and a longitude, each in degrees with optional minutes and seconds, signed or
 * with a hemisphere letter, and with a decimal point or comma.
 */
export function parseCoordinates(text: string): CoordinateResult {
  if (text.trim() === "") {
    return { error: "empty", kind: "error" };
  }
  const parsed = text.length > MAX_TEXT_LENGTH ? "syntax" : parsePosition(text);
  return typeof parsed === "string"
    ? { error: parsed, kind: "error" }
    : { kind: "position", position: parsed };
}

function formatDegreesMinutes(angleDeg: number, hemispheres: "NS" | "EW"): string {
  const thousandthsOfMinute = Math.round(Math.abs(angleDeg) * 60_000);
  const degrees = Math.floor(thousandthsOfMinute / 60_000);
  const minutes = ((thousandthsOfMinute % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${degrees}° ${minutes}′ ${hemispheres[angleDeg < 0 ? 1 : 0]}`;
}

/** Formats to about a metre. The decimal form has a decimal point in every locale, as maps apps expect. */
export function formatCoordinates(position: LatLon, format: CoordinateFormat = "decimal"): string {
  return format === "decimal"
    ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`
    : `${formatDegreesMinutes(position.lat, "NS")}, ${formatDegreesMinutes(position.lon, "EW")}`;
}
