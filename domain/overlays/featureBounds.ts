import { getBounds } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import { getFeaturePositions, type OverlayFeature } from "./overlay";

const boundsByGeometry = new WeakMap<OverlayFeature["geometry"], Bounds>();

/** Computed once for each geometry, which an edit of the feature's properties keeps. */
export function getFeatureBounds({ geometry }: Pick<OverlayFeature, "geometry">): Bounds {
  const bounds = boundsByGeometry.get(geometry) ?? getBounds(getFeaturePositions({ geometry }));
  boundsByGeometry.set(geometry, bounds);
  return bounds;
}

/** `features` must not be empty. */
export function getFeaturesBounds(features: readonly OverlayFeature[]): Bounds {
  return getBounds(
    features.map(getFeatureBounds).flatMap(({ east, north, south, west }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ])
  );
}
