import { LiveSocket } from "@/services/realtime/LiveSocket";

const READY_STATES = { closing: 2, open: 1 };
const PING = { id: "ping", type: "ping" };

function connectSocket() {
  const sockets = [];
  const createSocket = () => {
    const socket = Object.assign(new EventTarget(), {
      close: jest.fn(),
      emit: (type, fields) => socket.dispatchEvent(Object.assign(new Event(type), fields)),
      readyState: READY_STATES.open,
      receive: (event) => socket.emit("message", { data: JSON.stringify(event) }),
      send: jest.fn(),
    });
    sockets.push(socket);
    return socket;
  };
  const onUnauthorized = jest.fn();
  const liveSocket = new LiveSocket({
    network: { createSocket, serverUrl: "https://example.com" },
    onEvent: jest.fn(),
    onOpen: jest.fn(),
    onUnauthorized,
    token: "token",
  });
  liveSocket.connect();
  sockets[0].receive({ shares: [], type: "live_shares" });
  return { liveSocket, onUnauthorized, sockets };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("a message resolves with its acknowledgement", async () => {
  const { liveSocket, sockets } = connectSocket();
  const answer = liveSocket.send(PING);
  sockets[0].receive({ id: "ping", refusal: null, serverTime: 1, type: "ack" });
  expect(await answer).toMatchObject({ id: "ping" });
});

test("a message without an answer replaces the connection", async () => {
  const { liveSocket, sockets } = connectSocket();
  const answer = liveSocket.send(PING);
  jest.advanceTimersByTime(9000);
  await expect(answer).rejects.toThrow("closed before");
  expect(sockets).toHaveLength(2);
});

test("a socket that has begun to close is not open", () => {
  const { liveSocket, sockets } = connectSocket();
  expect(liveSocket.isOpen).toBe(true);
  sockets[0].readyState = READY_STATES.closing;
  expect(liveSocket.isOpen).toBe(false);
});

test("the delay grows with each failed connection", () => {
  const { sockets } = connectSocket();
  const delays = [1, 2, 3, 4].map(() => {
    const closedAt = jest.now();
    sockets.at(-1).emit("close", { code: 1006 });
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAt;
  });
  expect(delays[3]).toBeGreaterThan(3 * delays[0]);
});

test("a revoked token ends the attempts", () => {
  const { onUnauthorized, sockets } = connectSocket();
  sockets[0].emit("close", { code: 4401 });
  jest.advanceTimersByTime(60_000);
  expect(onUnauthorized).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
