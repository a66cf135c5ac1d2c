import { router } from "expo-router";
import type { ReactNode } from "react";
import { getNewOfflineAreaHref } from "@/components/offline/offlineAreaHref";
import { Notice } from "@/components/ui/Notice";
import { containsPosition } from "@/domain/geo/bounds";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import { useMapRegions } from "@/hooks/useMapRegions";
import { landingText } from "@/i18n/landing";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { getAreaBounds } from "./landingBounds";

const text = landingText.missingMap;

/** Says why the ground is not assessed: the server has no map there, or the phone lacks it. */
export function MissingMapNotice({ prediction }: { prediction: LandingPrediction }): ReactNode {
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const isOnServer = useMapRegions().some(
    ({ bounds, hasGround }) => hasGround && containsPosition(bounds, prediction.landing)
  );
  if (!isOnServer) {
    return <Notice {...text.unavailable} icon="map-outline" />;
  }
  if (!isConnected) {
    return <Notice {...text.offline} icon="cloud-off-outline" tone="warning" />;
  }
  const { action, ...notLoaded } = text.notLoaded;
  const href = getNewOfflineAreaHref(getAreaBounds(prediction, []));
  return (
    <Notice
      {...notLoaded}
      action={{ label: action, onPress: () => router.push(href) }}
      icon="map-outline"
    />
  );
}
