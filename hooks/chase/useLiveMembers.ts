import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect } from "react";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { useServices } from "@/hooks/useServices";
import { useSessionStore } from "@/store/account/useSessionStore";
import { updateLiveTrack, useLiveTrackStore } from "@/store/chase/liveTracks";
import { type LiveMember, useGroupFeedStore, watchGroup } from "@/store/chase/useGroupFeedStore";

const TRACK_REFRESH_MILLIS = 10_000;

/** Returns the other members who share their position with the group, while the screen is in front. */
export function useLiveMembers(groupId: string | null): LiveMember[] {
  const isFocused = useIsFocused();
  const accountId = useSessionStore((state) => state.account?.id);
  const latestMembers = useGroupFeedStore((state) =>
    groupId ? state.membersByGroupId[groupId] : undefined
  );
  // An event has hundreds of members, so an update is rendered in slices.
  const members = useDeferredValue(latestMembers);
  useEffect(() => (groupId && isFocused ? watchGroup(groupId) : undefined), [groupId, isFocused]);
  return [...(members?.values() ?? [])].filter(({ userId }) => userId !== accountId);
}

export function useLiveTrack(userId: string, flightId: string): TimedPosition[] | undefined {
  const services = useServices();
  useEffect(() => {
    const updateTrack = (): Promise<void> => updateLiveTrack(services, userId, flightId);
    updateTrack();
    const timer = setInterval(updateTrack, TRACK_REFRESH_MILLIS);
    return () => clearInterval(timer);
  }, [flightId, services, userId]);
  return useLiveTrackStore((state) => state[flightId]?.points);
}
