const light = {
  background: "#ffffff",
  surface: "#f3f6f9",
  outline: "#dbe3ea",
  /** The border of a control, which needs 3:1 against its background. */
  outlineStrong: "#7d8b98",
  text: "#12202b",
  secondaryText: "#566573",
  primary: "#1463b8",
  primaryContainer: "#e0ecf8",
  /** Text and icons on a fill of any accent colour. */
  onAccent: "#ffffff",
  balloon: "#c1440d",
  balloonContainer: "#fff4ee",
  success: "#1e7a45",
  successContainer: "#e3f2e9",
  warning: "#965c00",
  warningContainer: "#f9f0de",
  error: "#c62828",
  errorContainer: "#fcecec",
  powerLine: "#c2185b",
  terrain: "#d9cdb4",
  sun: "#ffd27a",
  scrim: "#0b131b99",
  shadow: "#0b131b38",
  /** Distinct colours for tracks and profiles that share one map or chart. */
  series: ["#1463b8", "#c1440d", "#1e7a45", "#7b3fbf", "#00727d", "#a3316f", "#7a6400", "#44546a"],
};

export type Palette = typeof light;

const dark: Palette = {
  background: "#0b131b",
  surface: "#15212c",
  outline: "#293948",
  outlineStrong: "#667a8c",
  text: "#f1f5f9",
  secondaryText: "#9cadbc",
  primary: "#7cbcff",
  primaryContainer: "#1c3248",
  onAccent: "#0b131b",
  balloon: "#ff9a5c",
  balloonContainer: "#382a24",
  success: "#5fd08f",
  successContainer: "#18352c",
  warning: "#ffc24d",
  warningContainer: "#37311f",
  error: "#ff7b72",
  errorContainer: "#3a2329",
  powerLine: "#ff6fae",
  terrain: "#4a4535",
  sun: "#c9d9ea",
  scrim: "#000000b3",
  shadow: "#00000080",
  series: ["#7cbcff", "#ff9a5c", "#5fd08f", "#c59bff", "#4fd6e0", "#ff8fc7", "#e3d05a", "#b8c4d4"],
};

export const Colors = { light, dark };
export type ColorScheme = keyof typeof Colors;

export type Tone = "primary" | "balloon" | "success" | "warning" | "error" | "neutral";

export function getToneColors(colors: Palette, tone: Tone): { container: string; content: string } {
  if (tone === "neutral") {
    return { container: colors.outline, content: colors.secondaryText };
  }
  return { container: colors[`${tone}Container`], content: colors[tone] };
}

/** Returns the six-digit hex `color` with `opacity` in [0, 1]. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
