import type { ChaseLink } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { useSessionStore } from "@/store/account/useSessionStore";
import { setTrackingReason, useTrackingStore } from "@/store/trackingReasons";
import { useLocationStore } from "@/store/useLocationStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { getCrew } from "./crew";
import { useChaseStore } from "./useChaseStore";
import { type SharedFlight, useOutboxStore } from "./useOutboxStore";

/** Who gets this phone's position now. */
export interface Audience {
  groupIds: string[];
  /** True while a queued write changes the audience, which can make the server delete the track. */
  hasPendingChange: boolean;
  isDriver: boolean;
  /** True while the server still has another active link than `linkId`. */
  isLinkPending: boolean;
  /** The active chase link. */
  linkId: string | null;
}

function getActiveLinkId(link: ChaseLink | null): string | null {
  return link?.state === "active" ? link.id : null;
}

/** Returns the flight being recorded, or else `previous` if a recovery follows it. */
function resolveSharedFlight(previous: SharedFlight | null): SharedFlight | null {
  const { flight, loadStatus } = useRecordingStore.getState();
  if (flight) {
    const { altitudeOffsetM, endedAt, id, takeoffAt } = flight;
    // The viewer orders the track by time, so its times must not follow a change of the clock.
    return { altitudeOffsetM, endedAt, hasTakenOff: takeoffAt !== null, id, timeOffsetMillis: 0 };
  }
  return loadStatus !== "loaded" || previous?.hasTakenOff ? previous : null;
}

/** Starts the track again for a new audience or a new flight, and forgets a flight whose recovery is over. */
function updateSharedFlight(audienceKey: string | null): void {
  const outbox = useOutboxStore.getState();
  const isSameAudience = audienceKey === outbox.audienceKey;
  const flight = resolveSharedFlight(isSameAudience ? outbox.flight : null);
  if (!isSameAudience || flight?.id !== outbox.flight?.id) {
    useOutboxStore.setState({ audienceKey, flight, trackCursor: 0 });
  } else if (JSON.stringify(flight) !== JSON.stringify(outbox.flight)) {
    useOutboxStore.setState({ flight });
  }
}

/** After a restart, a flight that is still being read would look finished and be withdrawn. */
export function isSharedFlightLoading(): boolean {
  return (
    useOutboxStore.getState().flight !== null &&
    useRecordingStore.getState().loadStatus === "loading"
  );
}

/** Groups see a pilot from the start of a recording until the flight is saved or discarded. */
export function resolveAudience(): Audience {
  const { hasPendingChange, isDriver, link, sharedGroupIds } = getCrew();
  const linkId = getActiveLinkId(link);
  // The link outlasts an expired session, and so does its recovery.
  if (!useSessionStore.getState().isExpired) {
    updateSharedFlight(linkId ?? ([...sharedGroupIds].sort().join() || null));
  }
  const isOnFlight = useRecordingStore.getState().flight !== null;
  return {
    groupIds: isDriver || isOnFlight ? sharedGroupIds : [],
    hasPendingChange,
    isDriver,
    isLinkPending: linkId !== getActiveLinkId(useChaseStore.getState().link),
    linkId,
  };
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
