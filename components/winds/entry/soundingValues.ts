import { lazy, object } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { convertFromBaseUnit, convertToBaseUnit, type DisplayUnits } from "@/domain/units/units";
import {
  applyDirectionSense,
  convertToTrueBearing,
  MAX_WIND_SPEED_MS,
  MIN_WIND_ALTITUDE_M,
  type WindConventions,
} from "@/domain/wind/conventions";
import type { ForecastLevel } from "@/domain/wind/forecast";
import { formatInputNumber } from "@/i18n/formatter";
import { windEntryText } from "@/i18n/windEntry";
import { createRowsSchema } from "./rowsSchema";

export const MAX_FORM_ROWS = 20;
const MAX_TYPED_ALTITUDE_M = 15_000;

export interface RowValues {
  /** Identifies the row while others are added and removed. */
  key: number;
  height: string;
  direction: string;
  speed: string;
}

export interface SoundingValues {
  conventions: WindConventions;
  rows: RowValues[];
}

/** A row without a wind is ignored, so that a suggested height need not be deleted. */
function hasWind({ direction, speed }: Partial<RowValues>): boolean {
  return Boolean(direction?.trim() || speed?.trim());
}

function createRowSchema({ altitudeReference, altitudeUnit, speedUnit }: WindConventions) {
  return object({
    direction: createNumberSchema({ max: 360, min: 0 }),
    height: createNumberSchema({
      isCoarse: true,
      max: convertFromBaseUnit(MAX_TYPED_ALTITUDE_M, altitudeUnit),
      min: altitudeReference === "agl" ? 0 : convertFromBaseUnit(MIN_WIND_ALTITUDE_M, altitudeUnit),
    }),
    speed: createNumberSchema({ max: convertFromBaseUnit(MAX_WIND_SPEED_MS, speedUnit), min: 0 }),
  });
}

export const soundingSchema = lazy(({ conventions, rows }: SoundingValues) => {
  const rowSchema = createRowSchema(conventions);
  const heights = rows.map((row) =>
    hasWind(row) ? rowSchema.cast(row, { assert: false })?.height : null
  );
  const repeatedIndex = heights.findIndex(
    (height, index) =>
      typeof height === "number" && heights.indexOf(height) !== index && !Number.isNaN(height)
  );
  return object({
    rows: createRowsSchema(rows.map(hasWind), rowSchema).test(
      (_, { createError }) =>
        repeatedIndex < 0 ||
        createError({
          message: windEntryText.sounding.repeatedHeight,
          path: `rows[${repeatedIndex}].height`,
        })
    ),
  });
});

/** Converts valid `values` to true "from" winds above mean sea level. */
export function convertSoundingValues(
  { conventions, rows }: SoundingValues,
  groundM: number,
  declinationDeg: number
): ForecastLevel[] {
  const { altitudeReference, altitudeUnit, directionSense, north, speedUnit } = conventions;
  const rowSchema = createRowSchema(conventions);
  return rows.filter(hasWind).map((row) => {
    const { direction, height, speed } = rowSchema.cast(row);
    return {
      altitudeM:
        (altitudeReference === "agl" ? groundM : 0) + convertToBaseUnit(height, altitudeUnit),
      directionDeg: applyDirectionSense(
        convertToTrueBearing(direction, north, declinationDeg),
        directionSense
      ),
      speedMs: convertToBaseUnit(speed, speedUnit),
    };
  });
}

/** Returns a row for each of `levels`, in true directions and the user's units. */
export function createSoundingValues(
  levels: readonly Partial<ForecastLevel>[],
  units: DisplayUnits,
  {
    altitudeReference,
    directionSense,
  }: Pick<WindConventions, "altitudeReference" | "directionSense">
): SoundingValues {
  return {
    conventions: {
      altitudeReference,
      altitudeUnit: units.altitude,
      directionSense,
      north: "true",
      speedUnit: units.speed,
    },
    rows: levels.map(({ altitudeM, directionDeg, speedMs }, key) => ({
      direction:
        directionDeg === undefined
          ? ""
          : formatInputNumber(applyDirectionSense(directionDeg, directionSense), 0),
      height:
        altitudeM === undefined
          ? ""
          : formatInputNumber(convertFromBaseUnit(altitudeM, units.altitude), 0),
      key,
      speed:
        speedMs === undefined ? "" : formatInputNumber(convertFromBaseUnit(speedMs, units.speed)),
    })),
  };
}
