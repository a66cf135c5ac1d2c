import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { chaseText } from "@/i18n/chase";
import type { AppNotification } from "@/services/alerts";
import type { ApiSchemas } from "@/services/api/client";
import type { ChaseLink } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { getFormatter, usePreferencesStore } from "@/store/usePreferencesStore";
import { getPilotView } from "./pilotView";
import { getServerTime } from "./serverClock";
import { type ChaseState, useChaseStore } from "./useChaseStore";

/** A driver has to change the route for a move of this size. */
const FAR_MOVE_M = 2000;

function notify(
  { alerts }: Services,
  notification: Pick<AppNotification, "body" | "id" | "title"> & Partial<AppNotification>
): void {
  const route = usePreferencesStore.getState().mode === "driver" ? "/chase" : "/crew";
  // The screens show the same news, so a notification that the system refuses loses nothing.
  alerts.showNotification({ priority: "notice", route, ...notification }).catch(() => undefined);
}

export function getPartner(
  link: ChaseLink,
  accountId: string | null | undefined
): ApiSchemas["Person"] {
  return link.pilot.id === accountId ? link.driver : link.pilot;
}

function announceLinkChanges(services: Services, state: ChaseState, previous: ChaseState): void {
  const { accountId, endedLink, link, requests } = state;
  for (const request of requests.filter(
    ({ id }) => !previous.requests.some((known) => known.id === id)
  )) {
    notify(services, {
      body: chaseText.request.body,
      id: request.id,
      title: chaseText.request.title(request.pilot.displayName),
    });
  }
  if (
    link?.state === "active" &&
    link.pilot.id === accountId &&
    previous.link?.state === "requested"
  ) {
    notify(services, {
      body: chaseText.accepted.body,
      id: link.id,
      title: chaseText.accepted.title(link.driver.displayName),
    });
  }
  if (
    endedLink?.endReason &&
    endedLink.id === previous.link?.id &&
    endedLink.endedBy !== accountId
  ) {
    const title = chaseText.ended[endedLink.endReason](
      getPartner(endedLink, accountId).displayName
    );
    notify(services, { body: chaseText.endedBody, id: endedLink.id, title });
  }
}

function announceMessages(
  services: Services,
  { accountId, link, messages }: ChaseState,
  previous: ChaseState
): void {
  if (!link) {
    return;
  }
  const newMessages = messages.filter(
    ({ id, senderId }) =>
      senderId !== accountId && !previous.messages.some((known) => known.id === id)
  );
  for (const { id, kind } of newMessages) {
    const title = getPartner(link, accountId).displayName;
    notify(services, {
      body: chaseText.messages[kind],
      id,
      priority: kind === "needHelp" ? "alert" : "notice",
      title,
    });
    if (kind === "needHelp") {
      services.alerts.playAlertSound().catch(() => undefined);
    }
  }
}

/** The driver is usually in a maps app, on the way to a predicted point. */
function announcePhaseChange(services: Services, state: ChaseState, previous: ChaseState): void {
  const { link, partnerPosition } = state;
  const phase = partnerPosition?.phase;
  const previousPhase = previous.partnerPosition?.phase;
  if (
    link &&
    previousPhase &&
    phase !== previousPhase &&
    (phase === "flying" || phase === "landed")
  ) {
    const { body, title } = chaseText.phaseChanges[phase];
    notify(services, { body, id: "pilot-phase", title: title(link.pilot.displayName) });
  }
}

function announceLandingMove(services: Services, state: ChaseState): void {
  const { destination, phase } = getPilotView(state, getServerTime(services));
  if (!destination || destination.kind === "balloon" || phase !== "flying") {
    return;
  }
  const landingAnchor = { lat: destination.position.lat, lon: destination.position.lon };
  if (!state.landingAnchor) {
    useChaseStore.setState({ landingAnchor });
    return;
  }
  const distanceM = getDistanceM(state.landingAnchor, landingAnchor);
  if (distanceM >= FAR_MOVE_M) {
    const bearingDeg = getBearingDeg(state.landingAnchor, landingAnchor);
    useChaseStore.setState({
      landingAnchor,
      landingMove: { bearingDeg, distanceM, t: services.clock.getTime() },
    });
    const title = chaseText.moved.title(getFormatter().distance(distanceM).text, bearingDeg);
    notify(services, { body: chaseText.moved.body, id: "landing-moved", title });
  }
}

/** Notifies the user of what the current state has that `previous` did not. */
export function announceChanges(services: Services, previous: ChaseState): void {
  const state = useChaseStore.getState();
  announceLinkChanges(services, state, previous);
  announceMessages(services, state, previous);
  announcePhaseChange(services, state, previous);
  announceLandingMove(services, state);
}

export function announceGroupChange(
  services: Services,
  { change, groupId, groupName }: ApiSchemas["GroupChangedEvent"]
): void {
  const body = chaseText.groupChanges[change];
  if (body) {
    notify(services, { body, id: `group-${groupId}`, route: "/groups", title: groupName });
  }
}
