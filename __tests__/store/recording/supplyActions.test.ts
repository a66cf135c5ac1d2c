import { getSupplies } from "@/domain/consumables/supplies";
import { markLanding } from "@/store/recording/flightActions";
import { logSupplyEntry, undoSupplyEvent } from "@/store/recording/supplyActions";
import { resumeTracking } from "@/store/tracking";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import {
  createGasProfile,
  createHotAirProfile,
  createTrack,
  LAUNCH_LEGS,
  START_TIME,
} from "../../support/flightTracks";
import { createRecordingPhone } from "../../support/recordingPhone";

const RESERVE_TITLE = "Land now to keep your reserve";

async function startPhone(profile, launchKg = null) {
  const phone = await createRecordingPhone();
  await phone.start({ launchKg, profile });
  return phone;
}

function logUse(phone, value, supplyId = "tank-1") {
  return logSupplyEntry(phone.services, supplyId, { mode: "used", value });
}

function getRemaining() {
  const { events, profile } = useRecordingStore.getState().flight;
  return getSupplies(profile, events).map(({ remaining }) => remaining);
}

test("35 kg from a 40 kg tank alerts with sound, haptics and a notification", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await logUse(phone, 35);
  expect(phone.services.alerts.playAlertSound).toHaveBeenCalledTimes(1);
  expect(phone.services.alerts.playHaptic).toHaveBeenCalledWith("warning");
  expect(phone.getAlertTitles()).toEqual(["Fuel is critically low"]);
});

test("a reading after the landing raises no alert", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await markLanding(phone.services);
  await logUse(phone, 37);
  expect(phone.getAlertTitles()).toEqual([]);
});

test("a further entry in the red does not alert again", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await logUse(phone, 35);
  await logUse(phone, 1);
  expect(phone.getAlertTitles()).toHaveLength(1);
});

test("crossing again after an undo alerts again", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await undoSupplyEvent(phone.services, (await logUse(phone, 35)).event);
  await logUse(phone, 36);
  expect(phone.getAlertTitles()).toHaveLength(2);
});

test("one nearly empty tank of two says to switch", async () => {
  const phone = await startPhone(createHotAirProfile(40, 40));
  await logUse(phone, 37, "tank-2");
  expect(phone.getAlertTitles()).toEqual(["Tank 2 is nearly empty"]);
});

test("the alert gives the remainder in the unit of the gauges", async () => {
  const phone = await startPhone(createHotAirProfile(40, 40));
  useSupplyEntryStore.setState({ fuelUnit: "%" });
  await logUse(phone, 36);
  const [{ body }] = phone.services.alerts.showNotification.mock.lastCall;
  expect(body).toBe("Switch tanks. 55% left in all.");
});

test("ballast alerts at 10%", async () => {
  const phone = await startPhone(createGasProfile(700));
  await logUse(phone, 630, "ballast");
  expect(phone.getAlertTitles()).toEqual(["Ballast is critically low"]);
});

test("a rejected entry changes nothing", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await logUse(phone, 41);
  expect(getRemaining()).toEqual([40]);
});

test("an undo of an entry that is no longer the last changes nothing", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  const { event } = await logUse(phone, 5);
  await logUse(phone, 3);
  await undoSupplyEvent(phone.services, event);
  expect(getRemaining()).toEqual([32]);
});

test("entries survive a kill", async () => {
  const phone = await startPhone(createHotAirProfile(40));
  await logUse(phone, 12);
  phone.killProcess();
  await resumeTracking(phone.services);
  expect(getRemaining()).toEqual([28]);
});

test("a plan with part-filled tanks starts the gauges at its fuel", async () => {
  await startPhone(createHotAirProfile(40, 20), 45);
  expect(getRemaining()).toEqual([30, 15]);
});

describe("20 kg at 30 kg/h with a 30 min reserve", () => {
  const track = createTrack([...LAUNCH_LEGS, { seconds: 900, speedMs: 3 }]);
  /** The first fixes after the latest landing time, and before the scheduled alert. */
  const CROSSING_INDEX = 338;

  test("alerts once from background fixes, also across a kill", async () => {
    const phone = await startPhone(createHotAirProfile(20));
    phone.state.isForeground = false;
    await phone.deliverPoints(track.slice(0, 300));
    expect(phone.getAlertTitles()).toEqual([]);
    await phone.deliverPoints(track.slice(300, CROSSING_INDEX));
    phone.killProcess();
    await phone.deliverPoints(track.slice(CROSSING_INDEX));
    expect(phone.getAlertTitles()).toEqual([RESERVE_TITLE]);
  });

  test("an alert from a fix cancels the scheduled one", async () => {
    const phone = await startPhone(createHotAirProfile(20));
    await phone.deliverPoints(track.slice(0, 300));
    phone.services.alerts.cancelNotification = jest.fn();
    await phone.deliverPoints(track.slice(300, CROSSING_INDEX));
    expect(phone.services.alerts.cancelNotification).toHaveBeenCalledWith("flight/reserve");
  });

  test("fixes that return after the scheduled alert do not repeat it", async () => {
    const phone = await startPhone(createHotAirProfile(20));
    await phone.deliverPoints(track.slice(0, 300));
    phone.killProcess();
    await phone.deliverPoints(track.slice(400));
    expect(phone.getAlertTitles()).toEqual([]);
  });

  test("without notification permission, fixes that return raise the alert", async () => {
    const phone = await createRecordingPhone();
    phone.services.alerts.requestNotificationPermission = () => Promise.resolve(false);
    await phone.start({ profile: createHotAirProfile(20) });
    await phone.deliverPoints(track.slice(0, 300));
    await phone.deliverPoints(track.slice(400));
    expect(phone.services.alerts.playAlertSound).toHaveBeenCalledTimes(1);
  });

  test("schedules the alert at take-off, for when fixes stop", async () => {
    const phone = await startPhone(createHotAirProfile(20));
    await phone.deliverPoints(track.slice(0, 80));
    const [notification, time] = phone.services.alerts.showNotification.mock.lastCall;
    expect(notification.title).toBe(RESERVE_TITLE);
    expect((time - START_TIME) / 60_000).toBeCloseTo(11.5, 0);
  });
});
