import { type Href, router } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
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
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);

  useEffect(() => network.subscribe(setConnected), [network]);

  useEffect(
    () => alerts.subscribeToNotificationTaps((route) => router.navigate(route as Href)),
    [alerts]
  );

  useEffect(() => {
    const refreshStatus = (): void => {
      network.isConnected().then(setConnected);
      refreshLocationPermission(location);
      refreshPurchase(billing);
    };
    refreshStatus();
    return lifecycle.subscribe((hasReturned) => hasReturned && refreshStatus());
  }, [billing, lifecycle, location, network]);

  useEffect(() => {
    if (permission !== "granted" && permission !== "approximate") {
      useLocationStore.setState({ fix: null });
      return;
    }
    if (!isForeground) {
      return;
    }
    // The watch is rejected while location services are off. The return from Settings starts it again.
    const watch = location
      .watchPosition((fix) => useLocationStore.setState({ fix }))
      .catch(() => null);
    return () => {
      watch.then((unsubscribe) => unsubscribe?.());
    };
  }, [isForeground, location, permission]);
}
