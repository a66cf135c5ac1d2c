import { getEndurance, isReserveReached } from "@/domain/consumables/endurance";
import { createGasProfile, createHotAirProfile } from "../../support/flightTracks";

const MINUTE = 60_000;
const HOT_AIR_FLIGHT = { events: [], profile: createHotAirProfile(30, 30), takeoffAt: 0 };

test("60 kg at 30 kg/h last two hours, and the reserve starts 30 min earlier", () => {
  expect(getEndurance(HOT_AIR_FLIGHT, 0)).toEqual({
    endsAt: 120 * MINUTE,
    latestLandingAt: 90 * MINUTE,
  });
});

test("the latest landing time stays fixed between entries", () => {
  expect(getEndurance(HOT_AIR_FLIGHT, 50 * MINUTE).latestLandingAt).toBe(90 * MINUTE);
});

test("an entry restarts the count from its remainder", () => {
  const events = [{ amount: 30, kind: "fuel", t: 40 * MINUTE, tankId: "tank-1" }];
  expect(getEndurance({ ...HOT_AIR_FLIGHT, events }, 45 * MINUTE).endsAt).toBe(100 * MINUTE);
});

test("endurance does not count down before the take-off", () => {
  const flight = { ...HOT_AIR_FLIGHT, takeoffAt: null };
  expect(getEndurance(flight, 20 * MINUTE).endsAt).toBe(140 * MINUTE);
});

test("the reserve is reached at the latest landing time", () => {
  expect(isReserveReached(HOT_AIR_FLIGHT, 89 * MINUTE)).toBe(false);
  expect(isReserveReached(HOT_AIR_FLIGHT, 90 * MINUTE)).toBe(true);
});

describe("ballast", () => {
  const events = [{ amount: 100, kind: "ballast", t: 10 * MINUTE, tankId: null }];
  const flight = { events, profile: createGasProfile(700), takeoffAt: 0 };

  test("has an unknown endurance in the first hour", () => {
    expect(getEndurance(flight, 30 * MINUTE)).toBeNull();
  });

  test("lasts as long as the flight's average use allows", () => {
    expect(getEndurance(flight, 600 * MINUTE).endsAt).toBe(4200 * MINUTE);
  });
});
