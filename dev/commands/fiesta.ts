import { createFiestaSnapshot, createFiestaTracks } from "@/dev/sampleFiesta";
import type { Services } from "@/services/services";
import { ACCOUNT_QUERY_KEY, createTracksQuery } from "@/store/account/queries";
import { applyGroupPositions } from "@/store/chase/useGroupFeedStore";
import { queryClient } from "@/store/queryClient";

/** Fills the open map of a group with tracks and live balloons, until the server next answers. */
export function showSampleFiesta(
  { clock }: Services,
  { groupId, pilotCount }: { groupId: string; pilotCount: number }
): void {
  queryClient.setQueryData(
    [ACCOUNT_QUERY_KEY, ...createTracksQuery(groupId).key],
    createFiestaTracks(pilotCount, clock.getTime())
  );
  applyGroupPositions(createFiestaSnapshot(groupId, pilotCount, clock.getTime()));
}
