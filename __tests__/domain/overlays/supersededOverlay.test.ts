import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import { findSupersededOverlay } from "@/domain/overlays/supersededOverlay";

const FIESTA_ZONES = FIESTA_OVERLAY.features;
const DISTANT_ZONES = FIESTA_ZONES.map((feature) => ({
  ...feature,
  geometry: {
    type: "Polygon",
    coordinates: [feature.geometry.coordinates[0].map(([lon, lat]) => [lon + 10, lat])],
  },
}));
const CLUB_OVERLAY = { id: "club", name: "Club", features: DISTANT_ZONES, source: "kml" };

test.each([
  ["an overlay's name", { name: "Club", features: DISTANT_ZONES }, "club"],
  ["a full set of zones at the fiesta", { name: "PZ", features: FIESTA_ZONES }, "fiesta"],
  ["one zone at the fiesta", { name: "PZ", features: FIESTA_ZONES.slice(0, 1) }, undefined],
  ["zones elsewhere", { name: "PZ", features: DISTANT_ZONES }, undefined],
])("a file with %s", (_, imported, expectedId) => {
  expect(findSupersededOverlay([CLUB_OVERLAY, FIESTA_OVERLAY], imported)?.id).toBe(expectedId);
});
