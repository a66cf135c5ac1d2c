import type { OverlayFeature, ZoneClass } from "./overlay";

/** A polygon's kind is its class. */
export type FeatureKind = ZoneClass | "point" | "line";

const FEATURE_KINDS: readonly FeatureKind[] = [
  "noOverflight",
  "noLanding",
  "unrestricted",
  "point",
  "line",
];

export function getFeatureKind({ geometry, properties }: OverlayFeature): FeatureKind {
  if (geometry.type === "Polygon") {
    return properties.zoneClass;
  }
  return geometry.type === "Point" ? "point" : "line";
}

/** Returns the kinds that occur in `features`, strictest first. */
export function countFeatureKinds(
  features: readonly OverlayFeature[]
): { count: number; kind: FeatureKind }[] {
  const kinds = features.map(getFeatureKind);
  return FEATURE_KINDS.map((kind) => ({
    count: kinds.filter((other) => other === kind).length,
    kind,
  })).filter(({ count }) => count > 0);
}

/** Gives `zoneClass` to the polygons whose class the file's colours did not tell. */
export function setAssumedClass(
  features: readonly OverlayFeature[],
  zoneClass: ZoneClass
): OverlayFeature[] {
  return features.map((feature) =>
    feature.properties.isClassAssumed
      ? { ...feature, properties: { ...feature.properties, zoneClass } }
      : feature
  );
}
