import { ACTIVE_FLIGHT_PATH } from "@/services/flights/paths";
import { listFlightSummaries } from "@/services/flights/savedFlights";
import { readTrack } from "@/services/flights/trackFile";
import {
  abandonUnreadableFlight,
  continueRecording,
  discardRecording,
  markLanding,
  saveRecording,
  setFieldElevation,
} from "@/store/recording/flightActions";
import { handleTrackedFixes, resumeTracking } from "@/store/tracking";
import { setTrackingReason } from "@/store/trackingReasons";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import {
  createFix,
  createTrack,
  DESCENT_LEG,
  LAUNCH_LEGS,
  START_TIME,
} from "../support/flightTracks";
import { createRecordingPhone } from "../support/recordingPhone";

const { getState } = useRecordingStore;
const NO_DETAILS = { name: "", notes: "" };
const LANDED_TRACK = createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 120 }]);

async function startPhone() {
  const phone = await createRecordingPhone();
  await phone.start();
  return phone;
}

async function readStoredTimes(phone) {
  return (await readTrack(phone.services.files, getState().flight)).map(({ t }) => t);
}

describe("starting", () => {
  test.each(["denied", "approximate"])(
    "with %s permission creates no flight",
    async (permission) => {
      const phone = await createRecordingPhone();
      phone.services.location.requestPermission = () => Promise.resolve(permission);
      expect(await phone.start()).toBe("noPermission");
      expect(await phone.services.files.list("flights")).toEqual([]);
    }
  );

  test("with the location service off creates no flight", async () => {
    const phone = await createRecordingPhone();
    phone.services.location.startTracking = () => Promise.reject(new Error("Location is off"));
    expect(await phone.start()).toBe("trackingFailed");
    expect(await phone.services.files.list("flights")).toEqual([]);
  });

  test("on a full disk leaves tracking off", async () => {
    const phone = await createRecordingPhone();
    phone.state.isDiskFull = true;
    expect(await phone.start()).toBe("storageFailed");
    expect(await phone.services.location.isTracking()).toBe(false);
  });

  test("twice keeps the first flight", async () => {
    const phone = await startPhone();
    const { id } = getState().flight;
    await phone.start();
    expect(getState().flight.id).toBe(id);
  });
});

describe("fixes", () => {
  test("60 background fixes in one event are each stored at their own timestamp", async () => {
    const phone = await startPhone();
    phone.state.isForeground = false;
    const [first] = createTrack([]);
    const points = Array.from({ length: 60 }, (_, index) => ({
      ...first,
      t: START_TIME + index * 5000,
    }));
    await phone.deliverPoints(points);
    expect(await readStoredTimes(phone)).toEqual(points.map(({ t }) => t));
  });

  test("overlapping events store each fix once", async () => {
    const phone = await startPhone();
    const track = createTrack([{ seconds: 60 }]);
    await Promise.all([
      phone.deliverPoints(track.slice(0, 20)),
      phone.deliverPoints(track.slice(10)),
    ]);
    expect(await readStoredTimes(phone)).toEqual(track.map(({ t }) => t));
  });

  test("a late fix leaves the instruments at the newest one", async () => {
    const phone = await startPhone();
    const track = createTrack([{ seconds: 300, speedMs: 3 }]);
    await phone.deliverPoints([track[150]]);
    await phone.deliverPoints([track[30]]);
    expect(getState().reading.t).toBe(track[150].t);
  });

  test("a current fix shows after one that was dated next year", async () => {
    const phone = await startPhone();
    const track = createTrack([{ seconds: 2, speedMs: 3 }]);
    await handleTrackedFixes(phone.services, [createFix(track[0], { t: Date.UTC(2027, 6, 2) })]);
    await phone.deliverPoints([track[1]]);
    expect(getState().reading).toMatchObject({ lon: track[1].lon, t: track[1].t });
  });

  test("an ellipsoid height at the fiesta field is raised by the 21.5 m of the geoid", async () => {
    const phone = await startPhone();
    const position = {
      altitudeDatum: "ellipsoid",
      altitudeM: 1525.5,
      lat: 35.196_52,
      lon: -106.597_17,
    };
    await phone.deliverPoints(createTrack([]), position);
    expect(getState().reading.altM).toBeCloseTo(1547, 0);
  });

  test("an inaccurate fix is dropped and reported until the next good one", async () => {
    const phone = await startPhone();
    const [first, second] = createTrack([{ seconds: 2 }]);
    await phone.deliverPoints([first], { accuracyM: 80 });
    expect(getState()).toMatchObject({ isSignalPoor: true, reading: null });
    await phone.deliverPoints([second]);
    expect(getState().isSignalPoor).toBe(false);
  });

  test("a full disk alerts at the first fix, and only then", async () => {
    const phone = await startPhone();
    const [first, second] = createTrack([{ seconds: 2 }]);
    phone.state.isDiskFull = true;
    await phone.deliverPoints([first]);
    await phone.deliverPoints([second]);
    expect(phone.getAlertTitles()).toEqual(["Phone storage is full"]);
  });

  test("the field elevation corrects later fixes", async () => {
    const phone = await startPhone();
    const track = createTrack([{ seconds: 40 }]);
    await phone.deliverPoints(track.slice(0, 10));
    await setFieldElevation(phone.services, 365);
    await phone.deliverPoints(track.slice(10));
    expect(getState().reading.altM).toBeCloseTo(365, 0);
  });
});

describe("an intended field that was chosen two days ago", () => {
  const field = { chosenAt: START_TIME - 48 * 3_600_000, id: "field", lat: 50, lon: 11.5 };

  test("is cleared when the app opens without a flight", async () => {
    const phone = await createRecordingPhone();
    useIntendedFieldStore.setState({ field });
    await resumeTracking(phone.services);
    expect(useIntendedFieldStore.getState().field).toBeNull();
  });

  test("is kept when the app opens during a flight", async () => {
    const phone = await startPhone();
    useIntendedFieldStore.setState({ field });
    await resumeTracking(phone.services);
    expect(useIntendedFieldStore.getState().field).toBe(field);
  });
});

describe("after a kill", () => {
  test("a truncated flight record is read from its backup", async () => {
    const phone = await startPhone();
    const { flight } = getState();
    await phone.services.files.write(ACTIVE_FLIGHT_PATH, '{"version":1,"con');
    phone.killProcess();
    await resumeTracking(phone.services);
    expect(getState().flight).toEqual(flight);
  });

  test("giving up a flight that cannot be read allows a new one", async () => {
    const phone = await startPhone();
    await phone.services.files.write(ACTIVE_FLIGHT_PATH, '{"version":2}');
    phone.killProcess();
    await resumeTracking(phone.services);
    await abandonUnreadableFlight(phone.services);
    expect(await phone.start()).toBe("started");
  });

  test("giving up a flight that cannot be read puts its track in the logbook", async () => {
    const phone = await startPhone();
    await phone.deliverPoints(LANDED_TRACK);
    await phone.services.files.write(ACTIVE_FLIGHT_PATH, '{"version":2}');
    phone.killProcess();
    await resumeTracking(phone.services);
    await abandonUnreadableFlight(phone.services);
    expect(await listFlightSummaries(phone.services.files)).toMatchObject([
      { pointCount: LANDED_TRACK.length, source: "recovered" },
    ]);
  });

  test("a flight that cannot be read does not fail the location task", async () => {
    const phone = await startPhone();
    await phone.services.files.write(ACTIVE_FLIGHT_PATH, '{"version":2}');
    phone.killProcess();
    await expect(phone.deliverPoints(createTrack([]))).resolves.toBeUndefined();
  });

  test("the background task alone resumes the flight, with the gap as a gap", async () => {
    const phone = await startPhone();
    const track = createTrack([...LAUNCH_LEGS, { seconds: 300, speedMs: 3 }]);
    await phone.deliverPoints(track.slice(0, 80));
    phone.killProcess();
    phone.state.isForeground = false;
    await phone.deliverPoints(track.slice(-10));
    expect(getState().getPath()).toHaveLength(2);
    expect(getState().phase.kind).toBe("airborne");
  });

  test("opening the app starts tracking again", async () => {
    const phone = await startPhone();
    await phone.services.location.stopTracking();
    phone.killProcess();
    await resumeTracking(phone.services);
    expect(await phone.services.location.isTracking()).toBe(true);
  });

  test("a flight that cannot be read is reported and not replaced", async () => {
    const phone = await startPhone();
    await phone.services.files.write(ACTIVE_FLIGHT_PATH, '{"version":2}');
    phone.killProcess();
    await resumeTracking(phone.services);
    expect(getState().loadStatus).toBe("failed");
    await expect(phone.start()).rejects.toThrow("format version 2");
  });
});

describe("landing", () => {
  test("asks once and keeps recording", async () => {
    const phone = await startPhone();
    await phone.deliverPoints(LANDED_TRACK.slice(0, -5));
    await phone.deliverPoints(LANDED_TRACK.slice(-5));
    expect(phone.getAlertTitles()).toEqual(["Have you landed?"]);
    expect(await readStoredTimes(phone)).toHaveLength(LANDED_TRACK.length);
  });

  test("saves the time from take-off to touchdown", async () => {
    const phone = await startPhone();
    await phone.deliverPoints(LANDED_TRACK);
    await markLanding(phone.services);
    await saveRecording(phone.services, NO_DETAILS);
    const [summary] = await listFlightSummaries(phone.services.files);
    expect(summary.durationMillis / 60_000).toBeCloseTo(5, 0);
    expect(getState().flight).toBeNull();
  });

  test("a save that fails leaves the flight to be saved again", async () => {
    const phone = await startPhone();
    await markLanding(phone.services);
    phone.state.isDiskFull = true;
    await expect(saveRecording(phone.services, NO_DETAILS)).rejects.toThrow("No space");
    phone.state.isDiskFull = false;
    await saveRecording(phone.services, NO_DETAILS);
    expect(await listFlightSummaries(phone.services.files)).toHaveLength(1);
  });

  test("can be undone", async () => {
    const phone = await startPhone();
    await markLanding(phone.services);
    await continueRecording(phone.services, NO_DETAILS);
    await phone.deliverPoints(createTrack([]));
    expect(await readStoredTimes(phone)).toEqual([START_TIME]);
  });

  test("a discarded flight leaves no track behind", async () => {
    const phone = await startPhone();
    await phone.deliverPoints(LANDED_TRACK);
    await markLanding(phone.services);
    await discardRecording(phone.services);
    expect(await phone.services.files.list("flights")).toEqual([
      { isDirectory: false, name: "index.json" },
    ]);
  });

  test("a flight can be discarded to free a full disk", async () => {
    const phone = await startPhone();
    await phone.deliverPoints(LANDED_TRACK);
    await markLanding(phone.services);
    phone.state.isDiskFull = true;
    await discardRecording(phone.services);
    expect(await phone.services.files.list("flights")).toEqual([]);
  });

  test("tracking continues until sharing ends too", async () => {
    const phone = await startPhone();
    await setTrackingReason(phone.services, "pilotSharing", true);
    await markLanding(phone.services);
    expect(await phone.services.location.isTracking()).toBe(true);
    await setTrackingReason(phone.services, "pilotSharing", false);
    expect(await phone.services.location.isTracking()).toBe(false);
  });
});
