import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { createFlight } from "@/domain/recording/flight";
import { FlightRecorder } from "@/services/flights/FlightRecorder";
import {
  ACTIVE_FLIGHT_BACKUP_PATH,
  ACTIVE_FLIGHT_PATH,
  getFlightPath,
  INDEX_PATH,
} from "@/services/flights/paths";
import {
  importFlight,
  listFlightSummaries,
  readSavedFlight,
} from "@/services/flights/savedFlights";
import { writeTrack } from "@/services/flights/trackFile";
import { createTrack, DESCENT_LEG, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";

const FLIGHT = createFlight({ id: "flight-1", name: "Lake crossing", startedAt: START_TIME });
const AIRBORNE_TRACK = createTrack(LAUNCH_LEGS);
const LANDED_TRACK = createTrack([...LAUNCH_LEGS, DESCENT_LEG, { seconds: 120 }]);

describe("a flight in progress whose record and backup are damaged", () => {
  async function createDamagedFiles(track, text = '{"version":1,"con') {
    const files = createMemoryFiles();
    await writeTrack(files, FLIGHT, track);
    await files.write(ACTIVE_FLIGHT_PATH, text);
    await files.write(ACTIVE_FLIGHT_BACKUP_PATH, text);
    return files;
  }

  test.each(['{"version":1,"con', "", "null", '{"version":1}'])(
    "resumes in the air from its track, after the text %j",
    async (text) => {
      const recorder = await FlightRecorder.resume(await createDamagedFiles(AIRBORNE_TRACK, text));
      expect(recorder.isAirborne).toBe(true);
      expect(recorder.track).toHaveLength(AIRBORNE_TRACK.length);
    }
  );

  test("reaches the logbook with the time from take-off to touchdown", async () => {
    const files = await createDamagedFiles(LANDED_TRACK);
    const recorder = await FlightRecorder.resume(files);
    await recorder.markLanding(START_TIME + 3_600_000);
    await recorder.save();
    const [summary] = await listFlightSummaries(files);
    expect(summary.durationMillis / 60_000).toBeCloseTo(5, 0);
  });

  test("does not take the track of a saved flight", async () => {
    const files = await createDamagedFiles([]);
    await importFlight(files, { ...FLIGHT, id: "saved" }, LANDED_TRACK);
    expect(await FlightRecorder.resume(files)).toBeNull();
  });
});

describe("a saved flight whose record is damaged", () => {
  async function createDamagedFiles() {
    const files = createMemoryFiles();
    await importFlight(files, FLIGHT, LANDED_TRACK);
    await files.write(getFlightPath(FLIGHT.id), "{");
    return files;
  }

  test("opens with the name that the index kept", async () => {
    const { flight } = await readSavedFlight(await createDamagedFiles(), FLIGHT.id);
    expect(flight).toMatchObject({ name: "Lake crossing", source: "recovered" });
  });

  test("stays in the list when the index is damaged too", async () => {
    const files = await createDamagedFiles();
    await files.write(INDEX_PATH, "{");
    expect(await listFlightSummaries(files)).toMatchObject([{ id: FLIGHT.id }]);
  });
});
