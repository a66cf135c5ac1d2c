import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { refreshPurchase } from "@/store/useEntitlementStore";
import { refreshLocationPermission, useLocationStore } from "@/store/useLocationStore";
import { useServices } from "./useServices";

function setConnected(isConnected: boolean): void {
  useConnectivityStore.setState({ isConnected });
}

/** Keeps the stores for connectivity, location and entitlement in step with the phone. */
export function useDeviceStatus(): void {
  const { alerts, billing, lifecycle, location, network } = useServices();
  const permission = useLocationStore((state) => state.permission);

  useEffect(() => network.subscribe(setConnected), [network]);

  useEffect(
    () => alerts.subscribeToNotificationTaps((route) => router.navigate(route as Href)),
    [alerts]
  );

  useEffect(() => {
    const refreshStatus = (isForeground: boolean): void => {
      if (isForeground) {
        network.isConnected().then(setConnected);
        refreshLocationPermission(location);
        refreshPurchase(billing);
      }
    };
    refreshStatus(true);
    return lifecycle.subscribe(refreshStatus);
  }, [billing, lifecycle, location, network]);

  useEffect(() => {
    if (permission !== "granted" && permission !== "approximate") {
      useLocationStore.setState({ fix: null });
      return;
    }
    // The watch is rejected while the phone's location services are off; the position stays unknown.
    const watch = location
      .watchPosition((fix) => useLocationStore.setState({ fix }))
      .catch(() => null);
    return () => {
      watch.then((unsubscribe) => unsubscribe?.());
    };
  }, [location, permission]);
}
