import { createFix, START_TIME } from "@/__tests__/support/flightTracks";
import {
  createLinkedPhone,
  createShare,
  DRIVER,
  PILOT,
  TRACK,
} from "@/__tests__/support/linkedPhone";
import { readTrack } from "@/services/flights/trackFile";
import { enqueueWrite } from "@/store/account/writeQueue";
import { handleEvent } from "@/store/chase/handleEvent";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useReachabilityStore } from "@/store/chase/useReachabilityStore";
import { sendCrewMessage, shareTrackedFixes, syncLiveSharing } from "@/store/liveSharing";
import { markLanding, saveRecording } from "@/store/recording/flightActions";
import { useRecordingStore } from "@/store/useRecordingStore";

describe("the pilot's phone", () => {
  async function flyThroughOutage() {
    const linked = await createLinkedPhone();
    await linked.phone.start();
    await linked.phone.deliverPoints(TRACK.slice(0, 100));
    linked.server.isReachable = false;
    await linked.phone.deliverPoints(TRACK.slice(100, 900));
    linked.phone.killProcess();
    linked.server.isReachable = true;
    const outageIndex = linked.server.messages.length;
    await linked.phone.deliverPoints(TRACK.slice(900, 901));
    return { ...linked, outageIndex };
  }

  test("sends the newest position first after an outage", async () => {
    const { outageIndex, server } = await flyThroughOutage();
    expect(server.messages[outageIndex]).toMatchObject({
      position: { phase: "flying", t: TRACK[900].t },
      type: "position",
    });
  });

  test("sends every recorded point once, with its original time, across an outage and a kill", async () => {
    const { getMessages, phone } = await flyThroughOutage();
    const recordedPoints = await readTrack(
      phone.services.files,
      useRecordingStore.getState().flight
    );
    expect(getMessages("track_point").flatMap(({ points }) => points.map(({ t }) => t))).toEqual(
      recordedPoints.map(({ t }) => t)
    );
  });

  test("shares its landing prediction while the screen is locked", async () => {
    const { getMessages, phone } = await createLinkedPhone();
    await phone.start();
    phone.state.isForeground = false;
    await phone.deliverPoints(TRACK.slice(0, 300));
    await phone.deliverPoints(TRACK.slice(300, 305));
    expect(getMessages("prediction").at(-1).prediction).toMatchObject({
      basis: "descendNow",
      estimate: { landing: { lat: expect.any(Number) } },
    });
  });

  test("keeps tracking after the flight is saved, until the recovery ends", async () => {
    const { phone } = await createLinkedPhone();
    await phone.start();
    await phone.deliverPoints(TRACK);
    await markLanding(phone.services);
    await saveRecording(phone.services, { name: "", notes: "" });
    await syncLiveSharing(phone.services);
    expect(await phone.services.location.isTracking()).toBe(true);
    await enqueueWrite(phone.services, { isRecovered: true, kind: "endChase", linkId: "link" });
    await syncLiveSharing(phone.services);
    expect(await phone.services.location.isTracking()).toBe(false);
  });

  test("keeps sending the landing time after the flight is saved and the app restarted", async () => {
    const { getMessages, phone } = await createLinkedPhone();
    await phone.start();
    await phone.deliverPoints(TRACK);
    await markLanding(phone.services);
    await syncLiveSharing(phone.services);
    const { endedAt } = useRecordingStore.getState().flight;
    await saveRecording(phone.services, { name: "", notes: "" });
    phone.killProcess();
    await phone.deliverPoints([{ ...TRACK.at(-1), t: endedAt + 36_000_000 }]);
    expect(getMessages("position").at(-1).position).toMatchObject({
      landedAt: endedAt,
      phase: "landed",
    });
  });

  test("leaves a group out at once, while the request to stop still waits", async () => {
    const { getMessages, phone } = await createLinkedPhone(PILOT, {
      shares: [createShare("club"), createShare("event")],
    });
    await phone.start();
    await enqueueWrite(phone.services, { groupId: "event", kind: "stopLiveShare" });
    await phone.deliverPoints(TRACK.slice(0, 5));
    expect(getMessages("position").at(-1).groupIds).toEqual(["club"]);
  });

  test("shows no position to a group outside a flight", async () => {
    const { phone, server } = await createLinkedPhone(PILOT, { shares: [createShare("club")] });
    await shareTrackedFixes(phone.services, [createFix(TRACK[0])]);
    expect(server.messages).toEqual([]);
  });

  test("keeps a message through an outage", async () => {
    const { getMessages, phone, server } = await createLinkedPhone();
    server.isReachable = false;
    await sendCrewMessage(phone.services, "link", "needHelp");
    server.isReachable = true;
    await syncLiveSharing(phone.services);
    expect(getMessages("message")).toMatchObject([{ kind: "needHelp" }]);
  });
});

describe("the driver's phone", () => {
  const createPositionEvent = (t, phase = "flying") => ({
    position: { flightId: null, lat: 50, lon: 11.5, phase, t },
    type: "position",
    userId: "pilot",
  });
  const createPredictionEvent = (lat) => ({
    prediction: { estimate: { landing: { lat, lon: 11.5 } }, intendedField: null },
    type: "prediction",
    userId: "pilot",
  });

  test("keeps the marker at 10:05 when 10:01 arrives late", async () => {
    const { phone } = await createLinkedPhone(DRIVER);
    handleEvent(phone.services, createPositionEvent(START_TIME + 300_000));
    handleEvent(phone.services, createPositionEvent(START_TIME + 60_000));
    expect(useChaseStore.getState().partnerPosition.t).toBe(START_TIME + 300_000);
  });

  test("is notified once when the pilot lands", async () => {
    const { phone } = await createLinkedPhone(DRIVER);
    phone.services.alerts.showNotification.mockResolvedValue();
    for (const phase of ["flying", "landed", "landed"]) {
      handleEvent(phone.services, createPositionEvent(START_TIME, phase));
    }
    expect(phone.getAlertTitles()).toEqual(["Test Pilot has landed"]);
  });

  test("knows that its position does not arrive while the server is down", async () => {
    const { phone, server } = await createLinkedPhone(DRIVER);
    server.isReachable = false;
    await shareTrackedFixes(phone.services, [createFix(TRACK[0])]);
    expect(useReachabilityStore.getState().isServerReachable).toBe(false);
  });

  test("announces the landing area only once it has moved far", async () => {
    const { phone } = await createLinkedPhone(DRIVER);
    phone.services.alerts.showNotification.mockResolvedValue();
    handleEvent(phone.services, createPositionEvent(START_TIME));
    for (const lat of [50.1, 50.11, 50.13]) {
      handleEvent(phone.services, createPredictionEvent(lat));
    }
    expect(phone.getAlertTitles()).toEqual(["The landing area moved 3.3 km north"]);
  });
});
