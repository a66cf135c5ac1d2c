import type { ApiSchemas } from "@/services/api/client";
import { readTrackPage } from "@/services/flights/trackFile";
import type { ClientMessage, SharedPlan } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { type Audience, hasAudience } from "./audience";
import { createPosition, createSharedPrediction, pickTimedPosition } from "./payloads";
import type { ReceivedFix } from "./positionTime";
import { useChaseStore } from "./useChaseStore";
import { useOutboxStore } from "./useOutboxStore";

/** The server takes 500 points a message, and a stored point is longer than 32 bytes. */
const TRACK_PAGE_BYTES = 16_000;

export interface OutgoingMessage {
  message: ClientMessage;
  /** Records that the message needs no repeat. */
  onDelivered: () => void;
}

/** The latest values of this process, and the sources of what the server has acknowledged. */
export interface SenderState {
  deliveredSources: Record<string, unknown[] | undefined>;
  fix: ReceivedFix | null;
  /** Undefined until the planner has run, as in the background task. */
  plan: SharedPlan | null | undefined;
}

/** Returns a message of `type`, unless one made from the same `sources` has been delivered. */
function listIfChanged(
  sender: SenderState,
  type: ClientMessage["type"],
  sources: unknown[],
  createMessage: () => ClientMessage
): OutgoingMessage[] {
  if (sender.deliveredSources[type]?.every((source, index) => source === sources[index])) {
    return [];
  }
  const onDelivered = (): void => {
    sender.deliveredSources[type] = sources;
  };
  return [{ message: createMessage(), onDelivered }];
}

function listPosition(
  services: Services,
  sender: SenderState,
  { groupIds, isDriver, linkId }: Audience
): OutgoingMessage[] {
  const sharedFlight = isDriver ? null : useOutboxStore.getState().flight;
  const latest = createPosition(services, sender.fix, isDriver, sharedFlight);
  if (!latest) {
    return [];
  }
  const { position, sourceTime } = latest;
  const sources = [linkId, groupIds.join(), sourceTime, position.phase, position.flightId];
  return listIfChanged(sender, "position", sources, () => ({
    groupIds,
    id: services.createId(),
    position,
    type: "position",
  }));
}

function listPrediction(
  services: Services,
  sender: SenderState,
  linkId: string
): OutgoingMessage[] {
  // Saving a flight clears its intended field, whose road access the driver still needs.
  if (useOutboxStore.getState().flight && !useRecordingStore.getState().flight) {
    return [];
  }
  const sources = [
    linkId,
    useLivePredictionStore.getState().landing,
    useIntendedFieldStore.getState().field,
  ];
  return listIfChanged(sender, "prediction", sources, () => ({
    id: services.createId(),
    prediction: createSharedPrediction(services),
    type: "prediction",
  }));
}

function listPlan({ createId }: Services, sender: SenderState, linkId: string): OutgoingMessage[] {
  const { plan } = sender;
  return plan === undefined
    ? []
    : listIfChanged(sender, "plan", [linkId, plan], () => ({ id: createId(), plan, type: "plan" }));
}

/** The server does not echo a message to its sender, so a delivered one joins the conversation here. */
function markMessageSent({ id, kind, linkId, t }: ApiSchemas["CrewMessage"]): void {
  useOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter((message) => message.id !== id),
  }));
  useChaseStore.setState(({ accountId, link, messages }) =>
    link?.id === linkId && !messages.some((message) => message.id === id)
      ? { messages: [...messages, { id, kind, linkId, senderId: accountId ?? "", t }] }
      : {}
  );
}

function listCrewMessages(): OutgoingMessage[] {
  return useOutboxStore
    .getState()
    .unsentMessages.map((message) => ({ message, onDelivered: () => markMessageSent(message) }));
}

async function listTrackPage({ createId, files }: Services): Promise<OutgoingMessage[]> {
  const { audienceKey, flight, trackCursor } = useOutboxStore.getState();
  if (!flight) {
    return [];
  }
  const { nextCursor, points } = await readTrackPage(files, flight, trackCursor, TRACK_PAGE_BYTES);
  const message: ClientMessage = {
    flightId: flight.id,
    id: createId(),
    points: points.map(pickTimedPosition),
    type: "track_point",
  };
  const onDelivered = (): void =>
    useOutboxStore.setState((outbox) =>
      outbox.flight?.id === flight.id && outbox.audienceKey === audienceKey
        ? { trackCursor: nextCursor }
        : {}
    );
  return nextCursor > trackCursor ? [{ message, onDelivered }] : [];
}

/** Without this, groups would keep seeing the last position and the track after the flight. */
function listWithdrawal({ createId }: Services, sender: SenderState): OutgoingMessage[] {
  const onDelivered = (): void => {
    sender.deliveredSources = {};
    useOutboxStore.setState({ hasSharedPosition: false });
  };
  return useOutboxStore.getState().hasSharedPosition
    ? [{ message: { groupIds: [], id: createId(), position: null, type: "position" }, onDelivered }]
    : [];
}

/** Returns what the server lacks, most urgent first: the newest position, and the track's backlog last. */
export async function listOutgoingMessages(
  services: Services,
  sender: SenderState,
  audience: Audience
): Promise<OutgoingMessage[]> {
  const { hasPendingChange, isDriver, isLinkPending, linkId } = audience;
  // The server would relay to the partner of an ended chase, or refuse messages for an accepted one.
  if (isLinkPending) {
    return [];
  }
  if (!hasAudience(audience)) {
    return [...listWithdrawal(services, sender), ...listCrewMessages()];
  }
  return [
    ...listPosition(services, sender, audience),
    ...listCrewMessages(),
    ...(linkId && !isDriver
      ? [...listPrediction(services, sender, linkId), ...listPlan(services, sender, linkId)]
      : []),
    ...(isDriver || hasPendingChange ? [] : await listTrackPage(services)),
  ];
}
