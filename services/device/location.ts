import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { LocationFix } from "@/domain/recording/locationFix";
import { commonText } from "@/i18n/common";
import type { LocationPermission, LocationService, TrackedFixHandler } from "@/services/location";

const TASK_NAME = "driftline-tracking";
const FIX_INTERVAL_MILLIS = 2000;

function getPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** iOS reports an unknown value as a negative number, and Android as zero. */
function getKnownValue(value: number | null): number | null {
  return Platform.OS === "ios" && value === 0 ? 0 : getPositive(value);
}

function getAltitudeM({
  altitude,
  altitudeAccuracy,
}: Location.LocationObjectCoords): number | null {
  const isUnknown = Platform.OS === "ios" ? (altitudeAccuracy ?? 0) < 0 : altitude === 0;
  return isUnknown ? null : altitude;
}

function convertFix(
  { coords, timestamp }: Location.LocationObject,
  altitudeDatum: LocationFix["altitudeDatum"]
): LocationFix {
  const speedMs = getKnownValue(coords.speed);
  return {
    accuracyM: getPositive(coords.accuracy),
    altitudeAccuracyM: getPositive(coords.altitudeAccuracy),
    altitudeDatum,
    altitudeM: getAltitudeM(coords),
    headingDeg: speedMs ? getKnownValue(coords.heading) : null,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMs,
    t: Math.round(timestamp),
  };
}

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.status === Location.PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
  }
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

/** Call at module scope: an event for a task that is not defined unregisters the task. */
export function defineLocationTask(handleFixes: TrackedFixHandler): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // A failure arrives without data, and the updates continue after it.
    if (data?.locations) {
      await handleFixes(data.locations.map((location) => convertFix(location, "ellipsoid")));
    }
  });
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  isTracking: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),

  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  startTracking: (purpose) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType:
        purpose === "flight"
          ? Location.ActivityType.Airborne
          : Location.ActivityType.AutomotiveNavigation,
      // A distance filter would hide the fixes that show that the balloon has stopped.
      distanceInterval: 0,
      foregroundService: {
        killServiceOnDestroy: false,
        notificationBody: commonText.tracking[purpose],
        notificationTitle: commonText.appName,
      },
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      timeInterval: FIX_INTERVAL_MILLIS,
    }),

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  async watchPosition(listener) {
    // Only the iOS watch reports MSL. Tasks and Android report the height above the ellipsoid.
    const altitudeDatum = Platform.OS === "ios" ? "msl" : "ellipsoid";
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: FIX_INTERVAL_MILLIS },
      (location) => listener(convertFix(location, altitudeDatum))
    );
    return () => subscription.remove();
  },
};
