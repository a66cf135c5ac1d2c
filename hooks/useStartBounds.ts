import { useState } from "react";
import { containsPosition, expandBounds, getBounds } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { useLocationStore } from "@/store/useLocationStore";
import { useMapDataStore } from "@/store/useMapDataStore";
import { useMapViewStore } from "@/store/useMapViewStore";

const DETAIL_RADIUS_M = 2000;
/** Closer than this, the overview has too few features to tell where the map is. */
const OVERVIEW_RADIUS_M = 10_000;

/** Returns the bounds that show `position`: close up over a detailed region, and wider elsewhere. */
export function useSurroundings(position: LatLon | null, minRadiusM = 0): Bounds | null {
  const isOverviewOnly = useMapDataStore(
    ({ hasRequestedRegions, regions }) =>
      hasRequestedRegions &&
      !(position && regions?.some(({ bounds }) => containsPosition(bounds, position)))
  );
  const radiusM = Math.max(minRadiusM, isOverviewOnly ? OVERVIEW_RADIUS_M : DETAIL_RADIUS_M);
  return position && expandBounds(getBounds([position]), radiusM);
}

/** Returns where a map without a subject opens: at the first fix, or until then where it was last. */
export function useStartBounds(minRadiusM?: number): Bounds | null {
  const [lastBounds] = useState(() => useMapViewStore.getState().lastBounds);
  const [firstFix, setFirstFix] = useState<LatLon | null>(null);
  const fix = useLocationStore((state) => firstFix ?? state.fix);
  if (fix !== firstFix) {
    setFirstFix(fix);
  }
  return useSurroundings(fix, minRadiusM) ?? lastBounds;
}
