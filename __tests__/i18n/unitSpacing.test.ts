import { bindUnitsToNumbers } from "@/i18n/unitSpacing";

test.each(["1,200 ft", "7.5 km", "−1.5 m/s", "3,000 m³", "15 °C", "2 days", "45 min"])(
  "%s cannot wrap",
  (text) => {
    expect(bindUnitsToNumbers(text)).toBe(text.replace(" ", "\u00a0"));
  }
);

test("a sentence can still wrap between its quantities", () => {
  expect(bindUnitsToNumbers("Land in 1 h 05 min")).toBe("Land in 1\u00a0h 05\u00a0min");
});

test.each(["Field 2 has a slope", "3 masts", "Tank 1 · Low", "5 mètres"])(
  "%s has no unit and is unchanged",
  (text) => {
    expect(bindUnitsToNumbers(text)).toBe(text);
  }
);
