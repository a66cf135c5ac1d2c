import { createSupplyEvent, findNewlyCritical, getSupplies } from "@/domain/consumables/supplies";
import { convertToSupplyAmount } from "@/domain/consumables/supplyUnits";
import { createGasProfile, createHotAirProfile } from "../../support/flightTracks";

function getTanksAfter(capacitiesKg, usedKg) {
  const events = usedKg.map((amount, index) => ({ amount, tankId: `tank-${index + 1}` }));
  return getSupplies(createHotAirProfile(...capacitiesKg), events);
}

const [FULL_TANK] = getTanksAfter([40], []);

test.each([
  [31.9, "normal"],
  [32, "low"],
  [35.9, "low"],
  [36, "critical"],
])("one of two 40 kg tanks with %d kg used is %s", (usedKg, level) => {
  expect(getTanksAfter([40, 40], [usedKg])[0].level).toBe(level);
});

test("5 kg in the only 40 kg tank is critical", () => {
  expect(getTanksAfter([40], [35])).toMatchObject([{ level: "critical", remaining: 5 }]);
});

test("ballast uses the percentages only", () => {
  const events = [{ amount: 35, kind: "ballast", tankId: null }];
  expect(getSupplies(createGasProfile(40), events)[0]).toMatchObject({
    level: "low",
    remaining: 5,
  });
});

test("vented gas does not count against the ballast", () => {
  const supplies = getSupplies(createGasProfile(700), [{ amount: 50, kind: "gas", tankId: null }]);
  expect(supplies.map(({ remaining }) => remaining)).toEqual([700, 950]);
});

test("a gauge reading is stored as the amount used", () => {
  const { event } = createSupplyEvent(FULL_TANK, { mode: "remaining", value: 30 }, 0);
  expect(event).toMatchObject({ amount: 10, remaining: 30, tankId: "tank-1" });
});

test.each([
  ["used", 40.1, "aboveRemaining"],
  ["remaining", 40.1, "aboveRemaining"],
  ["used", 0, "invalid"],
  ["used", -1, "invalid"],
  ["remaining", Number.NaN, "invalid"],
])("%s %d kg of 40 kg is rejected as %s", (mode, value, reason) => {
  expect(createSupplyEvent(FULL_TANK, { mode, value }, 0)).toEqual({ reason, status: "rejected" });
});

test("the exact remainder is accepted despite rounding error", () => {
  const [tank] = getTanksAfter([0.3], [0.1]);
  expect(createSupplyEvent(tank, { mode: "used", value: 0.2 }, 0).event.remaining).toBe(0);
});

test.each([
  [10, "L", 5.03],
  [10, "gal", 19.04],
  [25, "%", 10],
  [10, "lb", 4.54],
])("%d %s of a 40 kg tank is %d kg", (value, unit, expectedKg) => {
  expect(convertToSupplyAmount(value, unit, FULL_TANK)).toBeCloseTo(expectedKg, 2);
});

test("a tank that is already critical does not cross again", () => {
  expect(findNewlyCritical(getTanksAfter([40, 40], [37]), getTanksAfter([40, 40], [39]))).toEqual(
    []
  );
});

test("falling to 5 kg in all is a crossing even when every tank was critical", () => {
  const before = getTanksAfter([40, 40], [36, 36]);
  expect(findNewlyCritical(before, getTanksAfter([40, 40], [36, 40]))).toHaveLength(2);
});
