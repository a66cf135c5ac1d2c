import { unwrapResponse } from "@/services/api/client";
import { LiveSocket } from "@/services/realtime/LiveSocket";
import type { Acknowledgement, ClientMessage } from "@/services/realtime/protocol";
import type { Services } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";
import { callSignedIn, expireSession } from "@/store/account/connection";
import { refetchAccountData } from "@/store/account/queries";
import { handleEvent } from "./handleEvent";
import { useGroupFeedStore } from "./useGroupFeedStore";
import { useReachabilityStore } from "./useReachabilityStore";

/** Android ends a background job after 15 s. */
const HTTP_TIMEOUT_MILLIS = 6000;

let socket: LiveSocket | null = null;

async function transmitMessages(
  services: Services,
  messages: ClientMessage[]
): Promise<Acknowledgement[]> {
  const liveSocket = socket;
  if (liveSocket?.isOpen) {
    return Promise.all(messages.map((message) => liveSocket.send(message)));
  }
  const { events } = await callSignedIn(
    services,
    ({ api }) => unwrapResponse(api.POST("/live/messages", { body: { messages } })),
    HTTP_TIMEOUT_MILLIS
  );
  for (const event of events) {
    handleEvent(services, event);
  }
  return events.filter((event) => event.type === "ack");
}

/** Sends over the socket when it is open, and otherwise over HTTP. Rejects when there is no answer. */
export async function sendMessages(
  services: Services,
  messages: ClientMessage[]
): Promise<Acknowledgement[]> {
  try {
    const acknowledgements = await transmitMessages(services, messages);
    useReachabilityStore.setState({ isServerReachable: true });
    return acknowledgements;
  } catch (error) {
    useReachabilityStore.setState({ isServerReachable: false });
    throw error;
  }
}

function sendWatchedGroups(services: Services): void {
  const groupIds = [...new Set(useGroupFeedStore.getState().watchedGroupIds)];
  if (socket?.isOpen) {
    // A failure reconnects the socket, which sends the groups again.
    socket.send({ groupIds, id: services.createId(), type: "watch_groups" }).catch(() => undefined);
  }
}

/** Keeps a socket open until the returned function is called. `onOpen` runs after each connection. */
export function openSocket(services: Services, token: string, onOpen: () => void): Unsubscribe {
  const liveSocket = new LiveSocket({
    network: services.network,
    onEvent: (event) => handleEvent(services, event),
    onOpen: () => {
      useReachabilityStore.setState({ isServerReachable: true });
      sendWatchedGroups(services);
      // Changes to groups during the outage were not announced.
      refetchAccountData();
      onOpen();
    },
    onUnauthorized: expireSession,
    token,
  });
  socket = liveSocket;
  liveSocket.connect();
  const unsubscribeFunctions = [
    services.network.subscribe((isConnected) => isConnected && liveSocket.connect()),
    services.lifecycle.subscribe((isForeground) => isForeground && liveSocket.connect()),
    useGroupFeedStore.subscribe(
      (state, previous) =>
        state.watchedGroupIds !== previous.watchedGroupIds && sendWatchedGroups(services)
    ),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) {
      unsubscribe();
    }
    liveSocket.close();
  };
}
