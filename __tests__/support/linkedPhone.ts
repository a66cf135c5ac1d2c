import { useSessionStore } from "@/store/account/useSessionStore";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { createTrack, DESCENT_LEG, LAUNCH_LEGS } from "./flightTracks";
import { createRecordingPhone } from "./recordingPhone";

export const PILOT = { displayName: "Test Pilot", id: "pilot" };
export const DRIVER = { displayName: "Test Driver", id: "driver" };
export const LINK = { driver: DRIVER, id: "link", pilot: PILOT, state: "active" };
export const createShare = (groupId, role = "pilot") => ({ groupId, role });
export const TRACK = createTrack([...LAUNCH_LEGS, { seconds: 1800, speedMs: 3 }, DESCENT_LEG]);

/** Returns a phone without a React tree or a socket, and a server that acknowledges what reaches it. */
export async function createLinkedPhone(account = PILOT, crew = { link: LINK }) {
  const phone = await createRecordingPhone();
  const server = { isReachable: true, messages: [] };
  phone.services.network.fetch = async (request) => {
    if (!(server.isReachable && request.url.endsWith("/live/messages"))) {
      throw new TypeError("Network request failed");
    }
    const { messages } = await request.json();
    server.messages.push(...messages);
    return Response.json({
      events: messages.map(({ id }) => ({
        id,
        refusal: null,
        serverTime: phone.state.now - phone.state.clockErrorMillis,
        type: "ack",
      })),
    });
  };
  useSessionStore.setState({ account });
  useChaseStore.setState({ accountId: account.id, ...crew });
  const getMessages = (type) => server.messages.filter((message) => message.type === type);
  return { getMessages, phone, server };
}
