import type { ColorScheme } from "./Colors";

/** Zone colours, and the colours of the tiles as in server/driftline/maps/render/palette.py. */
const light = {
  noOverflight: "#c62828",
  noLanding: "#c98a00",
  unrestricted: "#44546a",
  ring: "#44546ab3",
  powerLine: "#c2185b",
  mast: "#8e1245",
  windTurbine: "#8e1245",
  farmland: "#f8edc9",
  meadow: "#e8f1cb",
  untagged: "#f7f4ec",
  forest: "#b7d7ac",
  builtUp: "#e4dfdf",
  water: "#a5d0f0",
  airfield: "#584da3",
  overview: "#e7ecf0",
  overviewShapes: {
    border: "#6b5f85a6",
    builtUp: "#7a687229",
    grid: "#44546a1f",
    river: "#2b8ad680",
    road: "#cf8f1f8c",
    water: "#3ca1e947",
  },
  town: "#33414e",
  road: "#ffffff",
  roadCasing: "#b0a99f",
  track: "#8d7757",
  railway: "#757c85",
  contour: "#9a7b4a8f",
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  noOverflight: "#ff7b72",
  noLanding: "#ffc24d",
  unrestricted: "#b8c4d4",
  ring: "#b8c4d4b3",
  powerLine: "#ff6fae",
  mast: "#ff9cc8",
  windTurbine: "#ff9cc8",
  farmland: "#2c2d27",
  meadow: "#223026",
  untagged: "#18212b",
  forest: "#123a2c",
  builtUp: "#2b303c",
  water: "#17466b",
  airfield: "#b5abf7",
  overview: "#222e3a",
  overviewShapes: {
    border: "#a9abd1a6",
    builtUp: "#b9bed629",
    grid: "#b8c4d41a",
    river: "#4a9fe380",
    road: "#d6b46873",
    water: "#0a6ec247",
  },
  town: "#d5dee7",
  road: "#6b7888",
  roadCasing: "#10161d",
  track: "#94896f",
  railway: "#8792a0",
  contour: "#c4b08a5c",
};

export const MapColors: Record<ColorScheme, MapPalette> = { dark, light };
