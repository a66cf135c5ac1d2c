import { createFiestaSnapshot, createFiestaTracks } from "@/dev/sampleFiesta";
import type { Services } from "@/services/services";
import { ACCOUNT_QUERY_KEY, createTracksQuery } from "@/store/account/queries";
import { applyGroupPositions } from "@/store/chase/useGroupFeedStore";
import { queryClient } from "@/store/queryClient";

const PILOT_COUNT = 550;

/** Fills the open map of a group with tracks and live balloons, until the server next answers. */
export function showSampleFiesta({ clock }: Services, groupId: string): void {
  queryClient.setQueryData(
    [ACCOUNT_QUERY_KEY, ...createTracksQuery(groupId).key],
    createFiestaTracks(PILOT_COUNT, clock.getTime())
  );
  applyGroupPositions(createFiestaSnapshot(groupId, PILOT_COUNT, clock.getTime()));
}
