import { useSimulatorStore } from "@/dev/simulator";
import type { Network } from "@/services/network";
import { browserFiles } from "./browserFiles";

const isOffline = (): boolean => useSimulatorStore.getState().isOffline;

const fetchUnlessOffline: typeof fetch = (input, init) =>
  isOffline()
    ? Promise.reject(new TypeError("The simulated phone is offline."))
    : fetch(input, init);

const subscribe: Network["subscribe"] = (listener) =>
  useSimulatorStore.subscribe((state, previous) => {
    if (state.isOffline !== previous.isOffline) {
      listener(!state.isOffline);
    }
  });

/** Stands in for a connection that fails before it opens. */
function createFailingSocket(): WebSocket {
  const socket = Object.assign(new EventTarget(), {
    close: () => undefined,
    readyState: WebSocket.CLOSED,
  });
  setTimeout(() => socket.dispatchEvent(new CloseEvent("close", { code: 1006 })));
  return socket as unknown as WebSocket;
}

/** A browser cannot set handshake headers, so the development server takes the token from the query. */
function createSocket(url: string, token: string): WebSocket {
  if (isOffline()) {
    return createFailingSocket();
  }
  const socket = new WebSocket(`${url}?token=${encodeURIComponent(token)}`);
  const unsubscribe = subscribe(() => socket.close());
  socket.addEventListener("close", unsubscribe);
  return socket;
}

export const browserNetwork: Network = {
  createSocket,
  fetch: fetchUnlessOffline,
  isConnected: () => Promise.resolve(!isOffline()),
  // Browser tests name their own server.
  serverUrl:
    localStorage.getItem("serverUrl") ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    "http://localhost:8000",
  subscribe,
  async uploadFile({ fields, filePath, headers, url }) {
    const bytes = (await browserFiles.readBytes(filePath)) as Uint8Array<ArrayBuffer>;
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      body.append(name, value);
    }
    body.append("file", new Blob([bytes]), filePath.split("/").at(-1));
    const response = await fetchUnlessOffline(url, { body, headers, method: "POST" });
    return { body: await response.text(), status: response.status };
  },
};
