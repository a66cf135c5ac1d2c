import type { Services } from "@/services/services";
import { getSignedInAccount } from "@/store/account/useSessionStore";
import { setTrackingReason, useTrackingStore } from "@/store/trackingReasons";
import { useLocationStore } from "@/store/useLocationStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { getCrew } from "./useChaseStore";
import { useOutboxStore } from "./useOutboxStore";

/** Who gets this phone's position now. */
export interface Audience {
  groupIds: string[];
  isDriver: boolean;
  /** The active chase link. */
  linkId: string | null;
}

/** Starts the track again for a new audience or a new flight, and forgets a flight whose recovery is over. */
function updateSharedFlight(audienceKey: string | null): void {
  const outbox = useOutboxStore.getState();
  const { flight, loadStatus } = useRecordingStore.getState();
  const ownFlight = flight && { altitudeOffsetM: flight.altitudeOffsetM, id: flight.id };
  if (audienceKey !== outbox.audienceKey) {
    useOutboxStore.setState({ audienceKey, flight: ownFlight, problem: null, trackCursor: 0 });
  } else if (
    loadStatus === "loaded" &&
    ownFlight &&
    JSON.stringify(ownFlight) !== JSON.stringify(outbox.flight)
  ) {
    useOutboxStore.setState({
      flight: ownFlight,
      trackCursor: ownFlight.id === outbox.flight?.id ? outbox.trackCursor : 0,
    });
  }
}

/** Groups see a pilot from the start of a recording until the flight is saved and the recovery is over. */
export function resolveAudience(): Audience {
  const { link, sharedGroupIds } = getCrew();
  const activeLink = link?.state === "active" ? link : null;
  const linkId = activeLink?.id ?? null;
  const isDriver = activeLink
    ? activeLink.driver.id === getSignedInAccount()?.id
    : usePreferencesStore.getState().mode === "driver";
  updateSharedFlight(linkId ?? (sharedGroupIds.length > 0 ? "groups" : null));
  const isOnFlight =
    useRecordingStore.getState().flight !== null ||
    (linkId !== null && useOutboxStore.getState().flight !== null);
  return { groupIds: isDriver || isOnFlight ? sharedGroupIds : [], isDriver, linkId };
}

export function hasAudience({ groupIds, linkId }: Audience): boolean {
  return linkId !== null || groupIds.length > 0;
}

/** Keeps fixes coming on a locked screen: for a driver throughout, and for a pilot until the recovery ends. */
export async function updateTrackingReasons(services: Services, audience: Audience): Promise<void> {
  const { permission } = useLocationStore.getState();
  // The permission is unknown in the background task, where fixes are proof of it.
  const isAllowed = permission === "granted" || permission === null;
  const neededReasons = [
    ["driverSharing", isAllowed && audience.isDriver && hasAudience(audience)],
    [
      "pilotSharing",
      isAllowed &&
        !audience.isDriver &&
        audience.linkId !== null &&
        useOutboxStore.getState().flight !== null,
    ],
  ] as const;
  for (const [reason, isNeeded] of neededReasons) {
    if (useTrackingStore.getState().reasons.includes(reason) !== isNeeded) {
      await setTrackingReason(services, reason, isNeeded);
    }
  }
}
