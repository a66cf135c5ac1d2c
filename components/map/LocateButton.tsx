import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import type { Bounds } from "@/domain/geo/position";
import { useServices } from "@/hooks/useServices";
import { useSurroundings } from "@/hooks/useStartBounds";
import { commonText } from "@/i18n/common";
import { mapText } from "@/i18n/map";
import { showToast } from "@/store/useFeedbackStore";
import { requestLocationPermission, useLocationStore } from "@/store/useLocationStore";

/** Moves the map to the user, or says why it cannot. */
export function LocateButton({ onLocate }: { onLocate: (bounds: Bounds) => void }): ReactNode {
  const { links, location } = useServices();
  const surroundings = useSurroundings(useLocationStore((state) => state.fix));

  async function handlePress(): Promise<void> {
    if (surroundings) {
      onLocate(surroundings);
    } else if ((await requestLocationPermission(location)) === "denied") {
      const { action, title } = commonText.location.denied;
      showToast(title, { label: action, onPress: links.openAppSettings });
    } else {
      showToast(mapText.waitingForPosition);
    }
  }

  return (
    <IconButton
      icon={surroundings ? "crosshairs-gps" : "crosshairs-question"}
      isFloating
      label={mapText.locate}
      onPress={handlePress}
    />
  );
}
