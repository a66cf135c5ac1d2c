import { DEFAULT_CRUISE_HEIGHT_M } from "@/domain/planning/defaultHeights";
import type { AltitudeUnit } from "@/domain/units/units";
import { usePlanDraftStore } from "./usePlanDraftStore";

/** Sets the first plan's heights to round figures in `unit`. A draft that has a launch point is kept. */
export function applyDefaultHeights(unit: AltitudeUnit): void {
  const { draft, setAltitudeSteps } = usePlanDraftStore.getState();
  if (!draft.launch) {
    setAltitudeSteps([{ altitudeM: DEFAULT_CRUISE_HEIGHT_M[unit], fromMin: 0 }], 0);
  }
}
