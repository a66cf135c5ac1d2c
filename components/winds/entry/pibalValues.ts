import { lazy, object } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { convertFromBaseUnit, convertToBaseUnit, type DisplayUnits } from "@/domain/units/units";
import { convertToTrueBearing, type NorthReference } from "@/domain/wind/conventions";
import { MIN_ELEVATION_DEG, type PibalAscent } from "@/domain/wind/pibal";
import { createRowsSchema } from "./rowsSchema";

export const MAX_READING_COUNT = 20;
const MIN_ASCENT_RATE_MS = 0.5;
const MAX_ASCENT_RATE_MS = 6;

export interface ReadingValues {
  azimuth: string;
  elevation: string;
}

export interface PibalValues {
  ascentRate: string;
  ascentRateUnit: DisplayUnits["verticalSpeed"];
  intervalSeconds: number;
  north: NorthReference;
  /** One for each interval since the release. */
  readings: ReadingValues[];
}

export const EMPTY_READING: ReadingValues = { azimuth: "", elevation: "" };

const readingSchema = object({
  azimuth: createNumberSchema({ max: 360, min: 0 }),
  elevation: createNumberSchema({ max: 90, min: MIN_ELEVATION_DEG }),
});

/** A blank row is a missed reading. */
export function isTaken({ azimuth, elevation }: Partial<ReadingValues>): boolean {
  return Boolean(azimuth?.trim() || elevation?.trim());
}

function createAscentRateSchema(unit: PibalValues["ascentRateUnit"]) {
  return createNumberSchema({
    max: convertFromBaseUnit(MAX_ASCENT_RATE_MS, unit),
    min: convertFromBaseUnit(MIN_ASCENT_RATE_MS, unit),
    unit,
  });
}

export const pibalSchema = lazy(({ ascentRateUnit, readings }: PibalValues) =>
  object({
    ascentRate: createAscentRateSchema(ascentRateUnit),
    readings: createRowsSchema(readings.map(isTaken), readingSchema),
  })
);

/** Returns the ascent with the readings that are valid so far, or null while the rate is invalid. */
export function convertPibalValues(
  values: PibalValues,
  declinationDeg: number
): Pick<PibalAscent, "ascentRateMs" | "readings"> | null {
  const rateSchema = createAscentRateSchema(values.ascentRateUnit);
  if (!rateSchema.isValidSync(values.ascentRate)) {
    return null;
  }
  const readings = values.readings.flatMap((reading, index) => {
    if (!(isTaken(reading) && readingSchema.isValidSync(reading))) {
      return [];
    }
    const { azimuth, elevation } = readingSchema.cast(reading);
    return {
      azimuthDeg: convertToTrueBearing(azimuth, values.north, declinationDeg),
      elapsedSeconds: (index + 1) * values.intervalSeconds,
      elevationDeg: elevation,
    };
  });
  return {
    ascentRateMs: convertToBaseUnit(rateSchema.cast(values.ascentRate), values.ascentRateUnit),
    readings,
  };
}
