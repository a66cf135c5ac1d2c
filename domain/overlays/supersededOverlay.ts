import { boundsOverlap } from "@/domain/maps/offlineArea";
import { getFeaturesBounds } from "./featureBounds";
import type { Overlay } from "./overlay";

type ImportedOverlay = Pick<Overlay, "features" | "name">;

/** A file with fewer zones, such as one of targets, adds to the built-in ones instead. */
function isOfficialVersionOf(imported: ImportedOverlay, builtin: Overlay): boolean {
  const polygons = imported.features.filter(({ geometry }) => geometry.type === "Polygon");
  return (
    builtin.features.length > 0 &&
    polygons.length >= builtin.features.length &&
    boundsOverlap(getFeaturesBounds(polygons), getFeaturesBounds(builtin.features))
  );
}

/** Returns the overlay of which `imported` is a newer version: one of its name, or the built-in one. */
export function findSupersededOverlay(
  overlays: readonly Overlay[],
  imported: ImportedOverlay
): Overlay | undefined {
  return (
    overlays.find(({ name }) => name === imported.name) ??
    overlays.find(
      (overlay) => overlay.source === "builtin" && isOfficialVersionOf(imported, overlay)
    )
  );
}
