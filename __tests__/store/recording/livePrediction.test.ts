import { getBearingDeg, getDestination, getDistanceM } from "@/domain/geo/geodesy";
import { markLanding } from "@/store/recording/flightActions";
import { refreshLivePrediction, setDescentTime } from "@/store/recording/livePrediction";
import { useEntitlementStore } from "@/store/useEntitlementStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { loadWindInputs } from "@/store/windInputs";
import {
  createHotAirProfile,
  createTrack,
  LAUNCH_LEGS,
  START_TIME,
} from "../../support/flightTracks";
import { createRecordingPhone } from "../../support/recordingPhone";

/** Starts at about the elevation that the world terrain has at the launch point. */
const TRACK = createTrack([
  ...LAUNCH_LEGS,
  { seconds: 200, speedMs: 3, climbMs: 2 },
  { seconds: 300, speedMs: 3 },
]);
const POSITION = TRACK.at(-1);

const getLanding = () => useLivePredictionStore.getState().landing;

async function startPhone({ premiumUntil = START_TIME + 86_400_000 } = {}) {
  const phone = await createRecordingPhone();
  useEntitlementStore.setState({ accountPremiumUntil: premiumUntil });
  await phone.start({ profile: createHotAirProfile(40, 40) });
  return phone;
}

test("there is no prediction before the take-off", async () => {
  const phone = await startPhone();
  await phone.deliverPoints(TRACK.slice(0, 25));
  expect(getLanding()).toBeNull();
});

test("with the screen locked and no forecast, the flight's own winds give an assessed prediction", async () => {
  const phone = await startPhone();
  phone.state.isForeground = false;
  await phone.deliverPoints(TRACK);
  expect(getBearingDeg(POSITION, getLanding().prediction.landing)).toBeCloseTo(90, -1);
  expect(getLanding().assessment.verdict.kind).toBe("notAssessed");
});

test("a chosen descent time counts down", async () => {
  const phone = await startPhone();
  await phone.deliverPoints(TRACK.slice(0, -60));
  await setDescentTime(phone.services, phone.state.now + 10 * 60_000);
  await phone.deliverPoints(TRACK.slice(-60));
  expect(getLanding().prediction.descentStartMin).toBeCloseTo(8, 0);
});

test("an intended field downwind gets a descent that reaches it", async () => {
  const phone = await startPhone();
  await phone.deliverPoints(TRACK);
  useIntendedFieldStore
    .getState()
    .setField({ ...getDestination(POSITION, 90, 4000), id: "field-1" });
  await refreshLivePrediction(phone.services);
  expect(getLanding().steering.missM).toBeLessThan(100);
  expect(getLanding().steering.landingMin).toBeCloseTo(4000 / 3 / 60, -1);
});

test("without a chosen time, the prediction ends at the intended field", async () => {
  const phone = await startPhone();
  const field = { ...getDestination(POSITION, 90, 4000), id: "field-1" };
  useIntendedFieldStore.getState().setField(field);
  await phone.deliverPoints(TRACK);
  expect(getLanding().basis).toBe("intendedField");
  expect(getDistanceM(getLanding().prediction.landing, field)).toBeLessThan(150);
});

test("a field upwind leaves the prediction at descending now", async () => {
  const phone = await startPhone();
  useIntendedFieldStore
    .getState()
    .setField({ ...getDestination(POSITION, 270, 4000), id: "field-1" });
  await phone.deliverPoints(TRACK);
  expect(getLanding().basis).toBe("assumedNow");
});

test("a premium lapse in flight leaves the assessment on", async () => {
  const phone = await startPhone({ premiumUntil: START_TIME + 1000 });
  await phone.deliverPoints(TRACK);
  expect(getLanding().assessment).not.toBeNull();
});

test("the free tier gets the landing point without the assessment", async () => {
  const phone = await startPhone({ premiumUntil: 0 });
  await phone.deliverPoints(TRACK);
  expect(getLanding().assessment).toBeNull();
});

test("measured winds are published for the Winds screen", async () => {
  const phone = await startPhone();
  await phone.deliverPoints(TRACK);
  const request = { endAt: POSITION.t, position: POSITION, source: "best", startAt: POSITION.t };
  const { inputs } = await loadWindInputs(phone.services, request);
  expect(inputs.layers.at(-1)).toMatchObject({
    directionDeg: expect.closeTo(270, 0),
    source: "measured",
  });
});

test("the prediction ends with the flight", async () => {
  const phone = await startPhone();
  await phone.deliverPoints(TRACK);
  await Promise.all([refreshLivePrediction(phone.services), markLanding(phone.services)]);
  expect(getLanding()).toBeNull();
});

test("a prohibited zone ahead alerts once while the balloon approaches it", async () => {
  const phone = await startPhone();
  const towardSandia = createTrack(
    [{ seconds: 30 }, { seconds: 30, climbMs: 2, speedMs: 5 }, { seconds: 300, speedMs: 5 }],
    1547
  ).map((point) => ({ ...point, lat: 35.196 + (point.lon - 11.5) * 0.64, lon: -106.597 }));
  for (let index = 0; index < towardSandia.length; index += 10) {
    await phone.deliverPoints(towardSandia.slice(index, index + 10));
  }
  expect(useRecordingStore.getState().hazards).toMatchObject([{ kind: "zone" }]);
  expect(phone.getAlertTitles()).toEqual([expect.stringMatching(/^Prohibited zone .* ahead$/)]);
});
