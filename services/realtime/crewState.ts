import type { Write } from "@/services/account/writes";
import type { ApiSchemas } from "@/services/api/client";
import type { ChaseLink } from "./protocol";

/** Who is linked with the user, and who sees them. */
export interface CrewState {
  /** The active link, or the user's own request as a pilot. */
  link: ChaseLink | null;
  /** Pilots who ask the user to drive. */
  requests: ChaseLink[];
  shares: Pick<ApiSchemas["LiveShareView"], "groupId" | "role">[];
}

function createRequestedLink(
  id: string,
  pilot: ApiSchemas["Person"],
  driver: ApiSchemas["Person"]
): ChaseLink {
  return {
    driver,
    endedAt: null,
    endedBy: null,
    endReason: null,
    id,
    pilot,
    requestedAt: 0,
    state: "requested",
  };
}

/** Returns `crew` as it will be once the queued `write` is applied. */
export function applyWriteToCrew(
  crew: CrewState,
  write: Write,
  user: ApiSchemas["Person"]
): CrewState {
  const { link, requests, shares } = crew;
  const omitShare = (groupId: string): CrewState["shares"] =>
    shares.filter((share) => share.groupId !== groupId);
  switch (write.kind) {
    case "requestChase":
      return link?.id === write.linkId
        ? crew
        : { ...crew, link: createRequestedLink(write.linkId, user, write.driver) };
    case "acceptChase": {
      const request = requests.find(({ id }) => id === write.linkId);
      return request
        ? {
            ...crew,
            link: { ...request, state: "active" },
            requests: requests.filter((other) => other !== request),
          }
        : crew;
    }
    case "endChase":
      return {
        ...crew,
        link: link?.id === write.linkId ? null : link,
        requests: requests.filter(({ id }) => id !== write.linkId),
      };
    case "startLiveShare":
      return {
        ...crew,
        shares: [...omitShare(write.groupId), { groupId: write.groupId, role: write.role }],
      };
    case "stopLiveShare":
    case "leaveGroup":
    case "deleteGroup":
      return { ...crew, shares: omitShare(write.groupId) };
    case "stopAllLiveShares":
      return { ...crew, shares: [] };
    default:
      return crew;
  }
}
