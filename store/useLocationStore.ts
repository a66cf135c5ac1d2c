import { create } from "zustand";
import type { LocationFix } from "@/domain/recording/locationFix";
import type { LocationPermission, LocationService } from "@/services/location";

interface LocationState {
  /** The latest foreground fix. */
  fix: LocationFix | null;
  /** Null until the system has answered. */
  permission: LocationPermission | null;
}

export const useLocationStore = create<LocationState>(() => ({ fix: null, permission: null }));

export async function refreshLocationPermission(location: LocationService): Promise<void> {
  useLocationStore.setState({ permission: await location.getPermission() });
}

/** Asks the user where the system still allows that, and returns the resulting permission. */
export async function requestLocationPermission(
  location: LocationService
): Promise<LocationPermission> {
  const permission = await location.requestPermission();
  useLocationStore.setState({ permission });
  return permission;
}
