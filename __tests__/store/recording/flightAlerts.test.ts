import { getTilePath } from "@/services/maps/tileFiles";
import { createTrack, LAUNCH_LEGS, START_TIME } from "../../support/flightTracks";
import { createRecordingPhone } from "../../support/recordingPhone";
import { getSamplePosition, SAMPLE_TILE, SAMPLE_TILE_BYTES } from "../../support/sampleGround";

const GROUND_ALTITUDE_M = 300;
const SPEED_MS = 5;

/** Takes off at `start` in the sample tile, climbs to `heightM`, and drifts with the screen locked. */
async function flyOverSampleTile({ direction, heightM, seconds, start }) {
  const phone = await createRecordingPhone();
  await phone.services.files.write(
    getTilePath({ ...SAMPLE_TILE, layer: "ground" }),
    SAMPLE_TILE_BYTES
  );
  await phone.start();
  phone.state.isForeground = false;
  const [groundLeg] = LAUNCH_LEGS;
  const legs = [groundLeg, { seconds: 20, climbMs: heightM / 20 }, { seconds: seconds - 20 }];
  const track = createTrack(legs, GROUND_ALTITUDE_M).map((point) => {
    const driftM = SPEED_MS * Math.max(0, (point.t - START_TIME) / 1000 - groundLeg.seconds);
    const position = getSamplePosition(
      start.x + direction.x * driftM,
      start.y + direction.y * driftM
    );
    return { ...point, ...position };
  });
  for (let index = 0; index < track.length; index += 10) {
    await phone.deliverPoints(track.slice(index, index + 10));
  }
  return phone;
}

const TOWARD_POWER_LINE = { direction: { x: 1, y: 0 }, seconds: 160, start: { x: 100, y: 650 } };

test("a low approach to a mapped power line alerts once", async () => {
  const phone = await flyOverSampleTile({ ...TOWARD_POWER_LINE, heightM: 50 });
  expect(phone.getAlertTitles()).toEqual([expect.stringMatching(/^Power line 4\d0 m ahead$/)]);
});

test("a high approach to the power line does not alert", async () => {
  const phone = await flyOverSampleTile({ ...TOWARD_POWER_LINE, heightM: 200 });
  expect(phone.getAlertTitles()).toEqual([]);
});

test("level flight toward a slope alerts once", async () => {
  const phone = await flyOverSampleTile({
    direction: { x: 0, y: 1 },
    heightM: 60,
    seconds: 200,
    start: { x: 300, y: 1500 },
  });
  expect(phone.getAlertTitles()).toEqual([expect.stringMatching(/^Rising ground .* ahead$/)]);
});
