import { convertTypedAmount } from "@/domain/consumables/supplyUnits";

/** 19.8 kg is 43.65 lb, which is displayed as 44 lb. */
const TANK = { capacity: 40, id: "tank-1", kind: "fuel", level: "normal", remaining: 19.8 };

test("the displayed remainder is accepted although it is rounded up", () => {
  expect(convertTypedAmount(44, "lb", TANK)).toBe(TANK.remaining);
});

test("an amount above the displayed remainder stays above the remainder", () => {
  expect(convertTypedAmount(44.2, "lb", TANK)).toBeGreaterThan(TANK.remaining);
});
