import { useState } from "react";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { useLocationStore } from "@/store/useLocationStore";
import { useMapViewStore } from "@/store/useMapViewStore";

const SURROUNDINGS_RADIUS_M = 2000;

export function getSurroundings(position: LatLon, radiusM = SURROUNDINGS_RADIUS_M): Bounds {
  return expandBounds(getBounds([position]), radiusM);
}

/** Returns where a map without a subject opens: at the first fix, or until then where it was last. */
export function useStartBounds(radiusM = SURROUNDINGS_RADIUS_M): Bounds | null {
  const [lastBounds] = useState(() => useMapViewStore.getState().lastBounds);
  const [firstFix, setFirstFix] = useState<LatLon | null>(null);
  const fix = useLocationStore((state) => firstFix ?? state.fix);
  if (fix !== firstFix) {
    setFirstFix(fix);
  }
  return fix ? getSurroundings(fix, radiusM) : lastBounds;
}
