import type { ReactNode } from "react";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { requestLocationPermission, useLocationStore } from "@/store/useLocationStore";
import { Notice } from "./Notice";

/** Explains a missing location permission and leads to its fix. Renders nothing when it is granted. */
export function LocationNotice(): ReactNode {
  const { links, location } = useServices();
  const permission = useLocationStore((state) => state.permission);
  if (permission === null || permission === "granted") {
    return null;
  }
  const { title, body, action } = commonText.location[permission];
  const onPress =
    permission === "undetermined"
      ? () => requestLocationPermission(location)
      : links.openAppSettings;
  return (
    <Notice
      action={{ label: action, onPress }}
      body={body}
      icon="map-marker-off-outline"
      title={title}
      tone="warning"
    />
  );
}
