import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { convertToBaseUnit } from "@/domain/units/units";
import { DEFAULT_ZONE_FLOOR, type Overlay, type OverlayFeature } from "./overlay";

export const FIESTA_OVERLAY_ID = "fiesta";

const LAUNCH_FIELD: LatLon = { lat: 35.196_52, lon: -106.597_17 };
const RING_RADII_MILES = [1, 3, 5, 10];
const DESCRIPTION =
  "Approximate outline, not the official one. Import the organiser's file before you fly.";

function createZone(name: string, outline: LatLon[]): OverlayFeature {
  return {
    geometry: { coordinates: [outline.map(({ lat, lon }) => [lon, lat])], type: "Polygon" },
    properties: {
      description: DESCRIPTION,
      floor: DEFAULT_ZONE_FLOOR,
      isClassAssumed: false,
      name,
      zoneClass: "noOverflight",
    },
    type: "Feature",
  };
}

function createOutline(vertices: [lat: number, lon: number][]): LatLon[] {
  return [...vertices, vertices[0]].map(([lat, lon]) => ({ lat, lon }));
}

function createCircle(center: LatLon, radiusM: number): LatLon[] {
  return getEllipseOutline({ ...center, bearingDeg: 0, semiMajorM: radiusM, semiMinorM: radiusM });
}

/** Areas near the Albuquerque fiesta that are known to be restricted. Not the official geometry. */
export const FIESTA_OVERLAY: Overlay = {
  features: [
    createZone(
      "Sandia Pueblo",
      createOutline([
        [35.212, -106.619],
        [35.238, -106.588],
        [35.282, -106.6],
        [35.299, -106.579],
        [35.293, -106.548],
        [35.303, -106.54],
        [35.272, -106.482],
        [35.209, -106.503],
        [35.186, -106.479],
      ])
    ),
    createZone(
      "Petroglyph National Monument",
      createOutline([
        [35.101, -106.761],
        [35.111, -106.781],
        [35.169, -106.781],
        [35.183, -106.759],
        [35.19, -106.686],
        [35.167, -106.672],
        [35.118, -106.728],
      ])
    ),
    createZone(
      "Kirtland Air Force Base",
      createOutline([
        [35.028, -106.623],
        [35.065, -106.605],
        [35.069, -106.534],
        [35.045, -106.531],
        [35.039, -106.39],
        [34.945, -106.356],
        [34.941, -106.568],
      ])
    ),
    createZone("Albuquerque Sunport", createCircle({ lat: 35.04, lon: -106.609 }, 3000)),
    createZone("Double Eagle II airport", createCircle({ lat: 35.145, lon: -106.795 }, 2000)),
  ],
  id: FIESTA_OVERLAY_ID,
  name: "Albuquerque fiesta 2026",
  ringCenter: LAUNCH_FIELD,
  ringRadiiM: RING_RADII_MILES.map((miles) => convertToBaseUnit(miles, "mi")),
  source: "builtin",
};
