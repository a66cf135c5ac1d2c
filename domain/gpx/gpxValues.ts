import type { EpochMillis } from "@/domain/time/epoch";
import { parseDecimal } from "@/domain/units/parseDecimal";
import type { GpxField } from "./gpxFileError";

const SCHEMA_DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
const RANGES = {
  ele: { max: 60_000, min: -2000 },
  lat: { max: 90, min: -90 },
  lon: { max: 180, min: -180 },
};

/** GPX times are UTC unless they state an offset. */
function parseTime(text: string): EpochMillis {
  const match = DATE_TIME.exec(text);
  if (!match) {
    return Number.NaN;
  }
  const millis = (match[3] ?? "").padEnd(3, "0").slice(0, 3);
  const offset = match[4] ? `${match[4]}:${match[5] ?? "00"}` : "Z";
  return Date.parse(`${match[1]}T${match[2]}.${millis}${offset}`);
}

function parseNumber(field: keyof typeof RANGES, text: string): number {
  if (SCHEMA_DECIMAL.test(text)) {
    return Number(text);
  }
  const result = parseDecimal(text);
  if (result.kind === "number") {
    return result.value;
  }
  // A coordinate has no thousands to group. An elevation such as "1,200" stays ambiguous.
  return result.kind === "ambiguous" && field !== "ele" ? result.asDecimal : Number.NaN;
}

export function isInRange(field: keyof typeof RANGES, value: number): boolean {
  return value >= RANGES[field].min && value <= RANGES[field].max;
}

/** Returns null when `text` is not a valid value of `field`. */
export function parseGpxValue(field: GpxField, text: string): number | null {
  if (field === "time") {
    const time = parseTime(text);
    return Number.isNaN(time) ? null : time;
  }
  const value = parseNumber(field, text);
  return isInRange(field, value) ? value : null;
}
