import { DEFAULT_HEIGHTS_M } from "@/domain/planning/defaultHeights";
import type { AltitudeUnit } from "@/domain/units/units";
import { usePlanDraftStore } from "./usePlanDraftStore";
import { createPlanToolDefaults, usePlanToolsStore } from "./usePlanToolsStore";

/** Sets the first plan's heights to round figures in `unit`. A draft that has a launch point is kept. */
export function applyDefaultHeights(unit: AltitudeUnit): void {
  const { draft, setAltitudeSteps } = usePlanDraftStore.getState();
  if (!draft.launch) {
    setAltitudeSteps([{ altitudeM: DEFAULT_HEIGHTS_M[unit].cruise, fromMin: 0 }], 0);
    usePlanToolsStore.setState(createPlanToolDefaults(unit));
  }
}
