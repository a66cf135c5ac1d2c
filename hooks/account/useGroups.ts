import { toBase64 } from "@exodus/bytes/base64.js";
import { useQuery } from "@tanstack/react-query";
import { isGroupExpired } from "@/domain/groups/groupDates";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useServices } from "@/hooks/useServices";
import {
  applyWriteToGroups,
  applyWriteToMembers,
  applyWriteToShares,
  type Group,
  type Member,
} from "@/services/account/applyWrites";
import { readMedia } from "@/services/account/media";
import { readSharedTrack } from "@/services/account/sharedTracks";
import type { ApiSchemas } from "@/services/api/client";
import { callSignedIn } from "@/store/account/connection";
import {
  ACCOUNT_QUERY_KEY,
  createMembersQuery,
  createSharedFlightQuery,
  createSharesQuery,
  createTracksQuery,
  groupsQuery,
} from "@/store/account/queries";
import { useSessionStore } from "@/store/account/useSessionStore";
import { type ServerData, useAccountQuery, useIsPending } from "./useAccountQuery";

const MEDIA_TIMEOUT_MILLIS = 120_000;

/** Returns the memberships, invitations and requests. `status` follows the server's clock, also offline. */
export function useGroups(): ServerData<Group[]> {
  const account = useSessionStore((state) => state.account);
  const now = useServerNow(MILLIS_PER_MINUTE);
  const groups = useAccountQuery(groupsQuery, (data, write) =>
    account ? applyWriteToGroups(data, write, account) : data
  );
  return {
    ...groups,
    data: groups.data?.map((group) => ({
      ...group,
      status: isGroupExpired(group, now) ? "expired" : "active",
    })),
  };
}

/** Returns whether the group exists on this phone only, so that the server cannot be asked about it. */
function useIsUnsent(groupId: string | null): boolean {
  return useIsPending((write) => write.kind === "createGroup" && write.group.id === groupId);
}

export function useMembers(group: Group): ServerData<Member[]> {
  const isUnsent = useIsUnsent(group.id);
  const members = useAccountQuery(isUnsent ? null : createMembersQuery(group), (data, write) =>
    applyWriteToMembers(data, write, group.id)
  );
  const owner: Member = {
    displayName: group.owner.displayName,
    isDriver: false,
    role: "owner",
    state: "active",
    userId: group.owner.id,
  };
  return isUnsent ? { ...members, data: [owner] } : members;
}

const NO_TRACKS: ApiSchemas["SharedTrack"][] = [];

export function useGroupTracks(groupId: string | null): ServerData<ApiSchemas["SharedTrack"][]> {
  const isUnsent = useIsUnsent(groupId);
  const tracks = useAccountQuery(groupId && !isUnsent ? createTracksQuery(groupId) : null);
  return isUnsent ? { ...tracks, data: NO_TRACKS } : tracks;
}

/** Returns the ids of the groups with which the flight is shared. */
export function useFlightShares(flightId: string): ServerData<string[]> {
  return useAccountQuery(createSharesQuery(flightId), (data, write) =>
    applyWriteToShares(data, write, flightId)
  );
}

export function useSharedFlight(
  pilotId: string,
  flightId: string
): ServerData<{ flight: ApiSchemas["SharedFlight"]; points: TrackPoint[] }> {
  const services = useServices();
  const flight = useAccountQuery(createSharedFlightQuery(pilotId, flightId));
  const trackId = flight.data?.trackId ?? "";
  const track = useQuery({
    enabled: trackId !== "",
    queryFn: () =>
      callSignedIn(
        services,
        (connection) => readSharedTrack(connection, trackId),
        MEDIA_TIMEOUT_MILLIS
      ),
    queryKey: [ACCOUNT_QUERY_KEY, "media", trackId],
    staleTime: "static",
  });
  return {
    ...flight,
    data: flight.data && track.data && { flight: flight.data, points: track.data },
    error: flight.error ?? track.error,
    refetch: () => (track.isError ? track.refetch() : flight.refetch()),
  };
}

/** Returns a URI for an `Image`, or undefined while the picture is not available. */
export function useImageUri(imageId: string | null): string | undefined {
  const services = useServices();
  return useQuery({
    enabled: imageId !== null,
    queryFn: async () => {
      const bytes = await callSignedIn(
        services,
        (connection) => readMedia(connection, imageId as string),
        MEDIA_TIMEOUT_MILLIS
      );
      return `data:image/jpeg;base64,${toBase64(bytes as Uint8Array<ArrayBuffer>)}`;
    },
    queryKey: [ACCOUNT_QUERY_KEY, "media", imageId],
    staleTime: "static",
  }).data;
}
