import { Dimensions } from "react-native";
import { useSimulatorStore } from "@/dev/simulator";

/**
 * Reports the simulator's `fontScale` to `useWindowDimensions`; react-native-web always reports 1.
 * Call it before the first render, so that its listener runs before those of the components.
 */
export function startSimulatedFontScale(): void {
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = useSimulatorStore.getState().fontScale;
  });
  useSimulatorStore.subscribe((state, previous) => {
    if (state.fontScale !== previous.fontScale) {
      window.visualViewport?.dispatchEvent(new Event("resize"));
    }
  });
}
