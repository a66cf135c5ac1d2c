import type { ApiSchemas } from "@/services/api/client";
import type { LivePosition, ServerEvent } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { scheduleGroupRefetch } from "@/store/account/groupRefetch";
import { getSignedInAccount } from "@/store/account/useSessionStore";
import { addLiveTrackPoints, updateLiveTrack } from "./liveTracks";
import { announceChanges, announceGroupChange } from "./notices";
import { updateServerOffset } from "./serverClock";
import { type ChaseState, claimChaseState, useChaseStore } from "./useChaseStore";
import { applyGroupPositions } from "./useGroupFeedStore";

function fetchPartnerTrack(services: Services): void {
  const { accountId, link, partnerPosition } = useChaseStore.getState();
  if (
    link?.driver.id === accountId &&
    link &&
    partnerPosition?.flightId &&
    services.lifecycle.isForeground()
  ) {
    updateLiveTrack(services, link.pilot.id, partnerPosition.flightId);
  }
}

function applyPosition(
  services: Services,
  position: LivePosition,
  previous: LivePosition | null
): void {
  if (previous && position.t < previous.t) {
    return;
  }
  useChaseStore.setState({ partnerPosition: position });
  if (position.flightId !== previous?.flightId) {
    useChaseStore.setState({ landingAnchor: null, landingMove: null });
    fetchPartnerTrack(services);
  }
}

function applyChaseState(
  services: Services,
  event: ApiSchemas["ChaseStateEvent"],
  previous: ChaseState
): void {
  const { serverTime, type: _type, ...state } = event;
  const isSameFlight =
    state.link?.id === previous.link?.id &&
    state.partnerPosition?.flightId === previous.partnerPosition?.flightId;
  useChaseStore.setState(
    isSameFlight ? state : { ...state, landingAnchor: null, landingMove: null }
  );
  updateServerOffset(services, serverTime);
  fetchPartnerTrack(services);
}

function appendOnce<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ id }) => id !== item.id), item];
}

function applyEvent(services: Services, event: ServerEvent, previous: ChaseState): unknown {
  switch (event.type) {
    case "ack":
      return updateServerOffset(services, event.serverTime);
    case "chase_state":
      return applyChaseState(services, event, previous);
    case "chase_request":
      return useChaseStore.setState({ requests: appendOnce(previous.requests, event.link) });
    case "live_shares":
      return useChaseStore.setState({
        shares: event.shares.map(({ groupId, role }) => ({ groupId, role })),
      });
    case "position":
      return applyPosition(services, event.position, previous.partnerPosition);
    case "track_point":
      return addLiveTrackPoints(event.flightId, event.points);
    case "prediction":
      return useChaseStore.setState({ partnerPrediction: event.prediction });
    case "plan":
      return useChaseStore.setState({ partnerPlan: event.plan });
    case "message":
      return useChaseStore.setState({ messages: appendOnce(previous.messages, event.message) });
    case "group_positions":
      return applyGroupPositions(event);
    case "group_changed":
      scheduleGroupRefetch(event);
      return announceGroupChange(services, event);
    default:
      return event satisfies never;
  }
}

/** Applies an event from the socket or from an HTTP answer. */
export function handleEvent(services: Services, event: ServerEvent): void {
  const account = getSignedInAccount();
  if (!account) {
    return;
  }
  const previous = claimChaseState(account.id);
  applyEvent(services, event, previous);
  announceChanges(services, previous);
}
