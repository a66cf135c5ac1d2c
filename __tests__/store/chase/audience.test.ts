import { createFix, START_TIME } from "@/__tests__/support/flightTracks";
import {
  createLinkedPhone,
  createShare,
  DRIVER,
  LINK,
  PILOT,
  TRACK,
} from "@/__tests__/support/linkedPhone";
import { useSessionStore } from "@/store/account/useSessionStore";
import { enqueueWrite, flushWriteQueue } from "@/store/account/writeQueue";
import { getCrew } from "@/store/chase/crew";
import { handleEvent } from "@/store/chase/handleEvent";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { sendCrewMessage, shareTrackedFixes, syncLiveSharing } from "@/store/liveSharing";
import { discardRecording, markLanding, saveRecording } from "@/store/recording/flightActions";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";

const REQUEST = { ...LINK, state: "requested" };
const FIELD = { access: { lat: 50, lon: 11.5 }, id: "field", lat: 50, lon: 11.5, outline: [] };

async function launchBalloon(phone) {
  await phone.start();
  await phone.deliverPoints(TRACK.slice(0, 200));
}

async function saveFlight(phone) {
  await markLanding(phone.services);
  await saveRecording(phone.services, { name: "", notes: "" });
  await syncLiveSharing(phone.services);
}

function acceptWrites({ services: { network } }) {
  const { fetch } = network;
  network.fetch = (request) =>
    request.url.endsWith("/live/messages")
      ? fetch(request)
      : Promise.resolve(new Response(null, { status: 204 }));
}

describe("a group", () => {
  test("stops seeing the pilot once the flight is saved", async () => {
    const { getMessages, phone } = await createLinkedPhone(PILOT, {
      shares: [createShare("club")],
    });
    await launchBalloon(phone);
    await saveFlight(phone);
    expect(getMessages("position").at(-1).position).toBeNull();
  });

  test.each([
    ["saved", (services) => saveRecording(services, { name: "", notes: "" })],
    ["discarded", discardRecording],
  ])("loses a %s flight while the driver still gets the position", async (_name, endFlight) => {
    const { getMessages, phone } = await createLinkedPhone(PILOT, {
      link: LINK,
      shares: [createShare("club")],
    });
    await launchBalloon(phone);
    await markLanding(phone.services);
    await endFlight(phone.services);
    await syncLiveSharing(phone.services);
    expect(getMessages("position").at(-1)).toMatchObject({
      groupIds: [],
      position: { phase: "landed" },
    });
  });

  test("keeps the track while a restarted app reads the flight", async () => {
    const { getMessages, phone } = await createLinkedPhone(PILOT, {
      shares: [createShare("club")],
    });
    await launchBalloon(phone);
    phone.killProcess();
    await syncLiveSharing(phone.services);
    expect(getMessages("position").at(-1).position).not.toBeNull();
  });

  test("chosen for flights does not see the same user drive", async () => {
    const { getMessages, phone } = await createLinkedPhone(DRIVER, {
      link: LINK,
      shares: [createShare("club", "pilot"), createShare("crews", "driver")],
    });
    await shareTrackedFixes(phone.services, [createFix(TRACK[0])]);
    expect(getMessages("position").at(-1).groupIds).toEqual(["crews"]);
  });

  test("gets the whole track again after sharing was stopped and started offline", async () => {
    const { getMessages, phone, server } = await createLinkedPhone(PILOT, {
      shares: [createShare("club")],
    });
    await launchBalloon(phone);
    const [{ points }] = getMessages("track_point");
    await enqueueWrite(phone.services, { kind: "stopAllLiveShares" });
    await syncLiveSharing(phone.services);
    await enqueueWrite(phone.services, { groupId: "club", kind: "startLiveShare", role: "pilot" });
    await syncLiveSharing(phone.services);
    server.messages = [];
    acceptWrites(phone);
    await flushWriteQueue(phone.services);
    await syncLiveSharing(phone.services);
    expect(getMessages("track_point")[0].points).toEqual(points);
  });
});

describe("the driver", () => {
  test("keeps the field's road access after the pilot saves the flight", async () => {
    const { getMessages, phone } = await createLinkedPhone();
    useIntendedFieldStore.setState({ field: FIELD });
    await launchBalloon(phone);
    await saveFlight(phone);
    expect(getMessages("prediction").at(-1).prediction.intendedField).toEqual(FIELD);
  });

  test("is not told of a landing after a recording that never took off", async () => {
    const { getMessages, phone } = await createLinkedPhone();
    await phone.start();
    await phone.deliverPoints(TRACK.slice(0, 3));
    await markLanding(phone.services);
    await discardRecording(phone.services);
    await phone.deliverPoints(TRACK.slice(3, 4));
    expect(getMessages("position").at(-1).position.phase).toBe("preparing");
  });

  test("still sees a landed pilot who had to sign in again", async () => {
    const { getMessages, phone } = await createLinkedPhone();
    await launchBalloon(phone);
    await saveFlight(phone);
    useSessionStore.setState({ isExpired: true });
    await syncLiveSharing(phone.services);
    useSessionStore.setState({ isExpired: false });
    await phone.deliverPoints(TRACK.slice(200, 201));
    expect(getMessages("position").at(-1).position.phase).toBe("landed");
  });

  test("gets no position from a cell tower", async () => {
    const { phone, getMessages } = await createLinkedPhone();
    await shareTrackedFixes(phone.services, [createFix(TRACK[0], { accuracyM: 1500 })]);
    expect(getMessages("position")).toEqual([]);
  });

  test("gets no position while the end of the chase waits in the queue", async () => {
    const { getMessages, phone } = await createLinkedPhone(PILOT, {
      link: LINK,
      shares: [createShare("club")],
    });
    await enqueueWrite(phone.services, { isRecovered: false, kind: "endChase", linkId: "link" });
    await launchBalloon(phone);
    expect(getMessages("position")).toEqual([]);
  });

  test("sends a message only after the queued acceptance", async () => {
    const { getMessages, phone } = await createLinkedPhone(DRIVER, { requests: [REQUEST] });
    await enqueueWrite(phone.services, { kind: "acceptChase", linkId: "link" });
    await sendCrewMessage(phone.services, "link", "onMyWay");
    expect(getMessages("message")).toEqual([]);
    acceptWrites(phone);
    await flushWriteQueue(phone.services);
    await syncLiveSharing(phone.services);
    expect(getMessages("message")).toMatchObject([{ kind: "onMyWay" }]);
  });

  test("is not told that the landing area moved when a second flight begins", async () => {
    const { phone } = await createLinkedPhone(DRIVER);
    for (const [flightId, lat] of [
      ["first", 50],
      ["second", 51],
    ]) {
      handleEvent(phone.services, {
        ...useChaseStore.getState(),
        partnerPosition: { flightId, lat, lon: 11.5, phase: "flying", t: START_TIME },
        partnerPrediction: { estimate: { landing: { lat, lon: 11.5 } }, intendedField: null },
        serverTime: START_TIME,
        type: "chase_state",
      });
    }
    expect(phone.getAlertTitles()).toEqual([]);
  });
});

describe("an accepted write", () => {
  test("stays in force until the server's event arrives", async () => {
    const { phone } = await createLinkedPhone();
    acceptWrites(phone);
    await enqueueWrite(phone.services, { isRecovered: false, kind: "endChase", linkId: "link" });
    expect(getCrew().link).toBeNull();
  });

  test("does not reopen a request that has been declined since", async () => {
    const { phone } = await createLinkedPhone(PILOT, { endedLink: { ...LINK, state: "ended" } });
    acceptWrites(phone);
    await enqueueWrite(phone.services, { driver: DRIVER, kind: "requestChase", linkId: "link" });
    expect(getCrew().link).toBeNull();
  });
});
