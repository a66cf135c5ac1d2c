import {
  convertFromBaseUnit,
  convertToBaseUnit,
  type DisplayUnits,
  type Unit,
} from "@/domain/units/units";

export interface ScaleBar {
  unit: Unit;
  value: number;
  widthPoints: number;
}

/** Returns the longest round distance, 1, 2 or 5 times a power of ten, within `maxWidthPoints`. */
export function getScaleBar(
  metersPerPoint: number,
  maxWidthPoints: number,
  units: Pick<DisplayUnits, "distance" | "length">
): ScaleBar {
  const maxDistanceM = metersPerPoint * maxWidthPoints;
  const unit =
    convertFromBaseUnit(maxDistanceM, units.distance) >= 1 ? units.distance : units.length;
  const maxValue = convertFromBaseUnit(maxDistanceM, unit);
  const power = 10 ** Math.floor(Math.log10(maxValue));
  const value = power * ([5, 2].find((step) => step * power <= maxValue) ?? 1);
  return { unit, value, widthPoints: convertToBaseUnit(value, unit) / metersPerPoint };
}
