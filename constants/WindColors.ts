import type { ColorScheme, Palette } from "./Colors";

/** The speeds at which the fill changes. 3.6 and 7.7 m/s are 7 and 15 kt, common surface limits. */
const SPEED_THRESHOLDS_MS = [2, 3.6, 5.5, 7.7, 11];

const WindSpeedFills: Record<ColorScheme, string[]> = {
  light: ["#dcedf7", "#cdeee8", "#c9efc9", "#e6efb4", "#f8dcae", "#f7c2bb"],
  dark: ["#1c3448", "#17423f", "#1f482b", "#43481b", "#5a3d19", "#622b2b"],
};

/** Indices in `Palette.series`, from cool near the ground to warm aloft. */
const HEIGHT_SERIES = [2, 4, 0, 3, 5, 1];

export function getWindSpeedFill(scheme: ColorScheme, speedMs: number): string {
  return WindSpeedFills[scheme][SPEED_THRESHOLDS_MS.filter((limit) => speedMs >= limit).length];
}

export function getHeightColor(colors: Palette, heightIndex: number): string {
  return colors.series[HEIGHT_SERIES[heightIndex % HEIGHT_SERIES.length]];
}
