import { createMemoryServices } from "@/dev/createMemoryServices";
import { createFlight } from "@/domain/recording/flight";
import { readSharedTrack } from "@/services/account/sharedTracks";
import { ServerUnavailableError } from "@/services/api/errors";
import { deleteFlight, importFlight, listFlightSummaries } from "@/services/flights/savedFlights";
import { callSignedIn } from "@/store/account/connection";
import { revokeStoredToken, signOut, startSession } from "@/store/account/session";
import { deleteSharedCopy } from "@/store/account/sharedCopies";
import { getSignedInAccount } from "@/store/account/useSessionStore";
import { enqueueWrite, flushWriteQueue, useWriteQueueStore } from "@/store/account/writeQueue";
import { editLogbookFlight } from "@/store/logbook";
import { loadPersistedStores } from "@/store/persistence";
import { countEvent, sendTelemetry } from "@/store/telemetry";
import { updatePreferences } from "@/store/usePreferencesStore";

const ACCOUNT = {
  displayName: "Test Pilot",
  email: "pilot@example.com",
  id: "user",
  mode: "hotAir",
  premium: false,
  premiumUntil: null,
  theme: "system",
  units: "metric",
};
const LEAVE_GROUP = { groupId: "first", kind: "leaveGroup" };
const ACCEPT_INVITATION = { groupId: "second", kind: "acceptInvitation" };

const accept = () => new Response(null, { status: 204 });
const failToConnect = () => Promise.reject(new TypeError("Network request failed"));
const refuse = (status, message) => () => Response.json({ code: "refused", message }, { status });
const getQueueLength = () => useWriteQueueStore.getState().queuedWrites.length;

/** Returns a signed-in phone, and a server that records requests and answers with `server.respond`. */
async function createSignedInPhone() {
  const server = { requests: [], respond: accept, uploads: [] };
  const services = createMemoryServices();
  services.network.fetch = async (request) => {
    const { headers, method, url } = request;
    server.requests.push({
      body: await request.text(),
      headers,
      line: `${method} ${new URL(url).pathname}`,
    });
    return server.respond(request);
  };
  services.network.uploadFile = async ({ filePath }) => {
    server.uploads.push(await services.files.readText(filePath));
    return { body: "", status: 204 };
  };
  await loadPersistedStores(services.storage);
  await startSession(services, { account: ACCOUNT, isNewAccount: false, token: "token" });
  return { server, services };
}

function addFlight(services, fields = {}) {
  const points = [0, 60_000].map((t) => ({
    accuracyM: 5,
    altM: 100,
    headingDeg: 0,
    lat: 53 + t / 1e7,
    lon: 13,
    speedMs: 3,
    t,
  }));
  return importFlight(
    services.files,
    createFlight({ endedAt: 60_000, id: "flight", startedAt: 0, ...fields }),
    points
  );
}

test("writes made offline are sent in order", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = failToConnect;
  await enqueueWrite(services, LEAVE_GROUP);
  await enqueueWrite(services, ACCEPT_INVITATION);
  Object.assign(server, { requests: [], respond: accept });
  await flushWriteQueue(services);
  expect(server.requests.map(({ line }) => line)).toEqual([
    "POST /groups/first/leave",
    "POST /groups/second/accept",
  ]);
});

test("a retry repeats the idempotency key", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = failToConnect;
  await enqueueWrite(services, LEAVE_GROUP);
  const [{ id }] = useWriteQueueStore.getState().queuedWrites;
  await flushWriteQueue(services);
  expect(server.requests.map(({ headers }) => headers.get("Idempotency-Key"))).toEqual([id, id]);
});

test("a refused write leaves the queue with the server's reason", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = refuse(409, "This group has expired.");
  await enqueueWrite(services, ACCEPT_INVITATION);
  expect(useWriteQueueStore.getState()).toMatchObject({
    queuedWrites: [],
    refusals: [{ reason: "This group has expired." }],
  });
});

test.each([
  ["an error page", () => new Response("<h1>Bad gateway</h1>", { status: 502 })],
  ["a captive portal", () => new Response("<h1>Sign in to the network</h1>", { status: 200 })],
  ["a rate limit", refuse(429, "Too many requests.")],
])("%s keeps the write queued", async (_name, respond) => {
  const { server, services } = await createSignedInPhone();
  server.respond = respond;
  await enqueueWrite(services, LEAVE_GROUP);
  expect(getQueueLength()).toBe(1);
});

test("a 401 ends the session and keeps the queue", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = refuse(401, "Sign in again.");
  await enqueueWrite(services, LEAVE_GROUP);
  expect(getSignedInAccount()).toBeNull();
  expect(getQueueLength()).toBe(1);
});

test("another account never sends the previous account's queue", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = refuse(401, "Sign in again.");
  await enqueueWrite(services, LEAVE_GROUP);
  await startSession(services, {
    account: { ...ACCOUNT, id: "other" },
    isNewAccount: false,
    token: "other",
  });
  expect(getQueueLength()).toBe(0);
});

test("a sign-out without a connection revokes the token later", async () => {
  const { server, services } = await createSignedInPhone();
  server.respond = failToConnect;
  await signOut(services);
  Object.assign(server, { requests: [], respond: accept });
  await revokeStoredToken(services);
  expect(server.requests.map(({ line }) => line)).toEqual(["POST /auth/sign-out"]);
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("a sign-out keeps the logbook", async () => {
  const { services } = await createSignedInPhone();
  await addFlight(services);
  await signOut(services);
  expect(await listFlightSummaries(services.files)).toHaveLength(1);
});

test("sharing a flight sends its track and none of its notes", async () => {
  const { server, services } = await createSignedInPhone();
  await addFlight(services, { notes: "Private remark" });
  server.respond = ({ method }) =>
    method === "GET" ? Response.json({ groupIds: [], trackId: null }) : accept();
  await enqueueWrite(services, { flightId: "flight", groupId: "first", kind: "shareFlight" });
  expect(JSON.parse(server.uploads[0]).points).toHaveLength(2);
  expect(JSON.stringify(server)).not.toContain("Private remark");
});

test("sharing a flight on a full disk names the cause", async () => {
  const { server, services } = await createSignedInPhone();
  await addFlight(services);
  server.respond = () => Response.json({ groupIds: [], trackId: null });
  services.files.write = () => Promise.reject(new Error("No space left on device"));
  await enqueueWrite(services, { flightId: "flight", groupId: "first", kind: "shareFlight" });
  expect(useWriteQueueStore.getState().refusals[0].reason).toContain("storage is full");
});

test("a shared track that arrived as an error page is downloaded again", async () => {
  const { server, services } = await createSignedInPhone();
  const readTrack = () => callSignedIn(services, (connection) => readSharedTrack(connection, "id"));
  server.respond = () => new Response("<h1>Sign in to the network</h1>");
  await expect(readTrack()).rejects.toThrow(ServerUnavailableError);
  server.respond = () => Response.json({ points: [], version: 1 });
  expect(await readTrack()).toEqual([]);
});

describe("editing a flight", () => {
  /** Shares a flight, edits it while the server lists `groupIds`, and returns the edit's uploads. */
  async function editSharedFlight(details, groupIds) {
    const { server, services } = await createSignedInPhone();
    await addFlight(services, { name: "Morning" });
    server.respond = ({ method }) =>
      method === "GET" ? Response.json({ groupIds, trackId: "track" }) : accept();
    await enqueueWrite(services, { flightId: "flight", groupId: "first", kind: "shareFlight" });
    server.requests = [];
    await editLogbookFlight(services, "flight", details);
    await flushWriteQueue(services);
    return server.requests.filter(({ line }) => line === "PUT /flights/flight");
  }

  test("sends a new name to its groups", async () => {
    const [{ body }] = await editSharedFlight({ name: "Dawn", notes: "" }, ["first"]);
    expect(JSON.parse(body).name).toBe("Dawn");
  });

  test("uploads nothing when only the notes change", async () => {
    expect(await editSharedFlight({ name: "Morning", notes: "Calm" }, ["first"])).toEqual([]);
  });

  test("uploads nothing after its last share ended", async () => {
    expect(await editSharedFlight({ name: "Dawn", notes: "" }, [])).toEqual([]);
  });

  test("while signed out sends the new name at the next sign-in", async () => {
    const { server, services } = await createSignedInPhone();
    await addFlight(services, { name: "Morning" });
    server.respond = ({ method }) =>
      method === "GET" ? Response.json({ groupIds: ["first"], trackId: "track" }) : accept();
    await enqueueWrite(services, { flightId: "flight", groupId: "first", kind: "shareFlight" });
    await signOut(services);
    await editLogbookFlight(services, "flight", { name: "Dawn", notes: "" });
    await startSession(services, { account: ACCOUNT, isNewAccount: false, token: "token" });
    expect(JSON.parse(server.requests.at(-1).body).name).toBe("Dawn");
  });

  test("that was never shared sends nothing", async () => {
    const { server, services } = await createSignedInPhone();
    await addFlight(services);
    await editLogbookFlight(services, "flight", { name: "Dawn", notes: "" });
    await flushWriteQueue(services);
    expect(server.requests).toEqual([]);
  });
});

describe("deleting a flight", () => {
  const SHARE_FLIGHT = { flightId: "flight", groupId: "first", kind: "shareFlight" };

  test("that was never shared sends nothing", async () => {
    const { server, services } = await createSignedInPhone();
    await deleteSharedCopy(services, "flight");
    expect(server.requests).toEqual([]);
  });

  test("whose share still waits reports no refusal", async () => {
    const { server, services } = await createSignedInPhone();
    await addFlight(services);
    server.respond = failToConnect;
    await enqueueWrite(services, SHARE_FLIGHT);
    await deleteFlight(services.files, "flight");
    server.respond = accept;
    await deleteSharedCopy(services, "flight");
    expect(useWriteQueueStore.getState()).toEqual({ queuedWrites: [], refusals: [] });
  });

  test("while signed out deletes the server's copy at the next sign-in", async () => {
    const { server, services } = await createSignedInPhone();
    await addFlight(services);
    server.respond = ({ method }) =>
      method === "GET" ? Response.json({ groupIds: [], trackId: null }) : accept();
    await enqueueWrite(services, SHARE_FLIGHT);
    await signOut(services);
    await deleteSharedCopy(services, "flight");
    await startSession(services, { account: ACCOUNT, isNewAccount: false, token: "token" });
    expect(server.requests.at(-1).line).toBe("DELETE /flights/flight");
  });
});

describe("usage counts", () => {
  const BUILD = { appVersion: "1.0.0", platform: "ios" };

  test("are not sent by default", async () => {
    const { server, services } = await createSignedInPhone();
    countEvent("usage", "screen:settings");
    await sendTelemetry(services.network, BUILD);
    expect(server.requests).toEqual([]);
  });

  test("carry no token", async () => {
    const { server, services } = await createSignedInPhone();
    updatePreferences({ isTelemetryEnabled: true });
    countEvent("usage", "screen:settings");
    await sendTelemetry(services.network, BUILD);
    expect(server.requests.map(({ headers }) => headers.has("Authorization"))).toEqual([false]);
  });
});
