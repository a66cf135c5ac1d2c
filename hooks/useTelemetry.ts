import { useSegments } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";
import { version } from "@/package.json";
import { countEvent, sendTelemetry } from "@/store/telemetry";
import { useServices } from "./useServices";

/** Counts screen views by route pattern, and sends the counts when the app leaves the foreground. */
export function useTelemetry(): void {
  const { lifecycle, network } = useServices();
  const routePattern = useSegments().join("/");
  useEffect(() => countEvent("usage", `screen:${routePattern}`), [routePattern]);
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          sendTelemetry(network, { appVersion: version, platform: Platform.OS });
        }
      }),
    [lifecycle, network]
  );
}
