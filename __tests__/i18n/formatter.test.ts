import { getDisplayUnits } from "@/domain/units/units";
import { createFormatter, formatBearing, formatDuration, formatNumber } from "@/i18n/formatter";

const createFormat = (preferences) =>
  createFormatter(getDisplayUnits({ altitudeUnit: null, speedUnit: null, ...preferences }));

test("imperial altitudes are in feet", () => {
  expect(createFormat({ unitSystem: "imperial" }).altitude(1547).text).toBe("5,075 ft");
});

test("knots can be chosen within the metric system", () => {
  expect(createFormat({ speedUnit: "kt", unitSystem: "metric" }).speed(5.144).text).toBe("10 kt");
});

test("a short distance is in metres", () => {
  expect(createFormat({ unitSystem: "metric" }).distance(243).text).toBe("240 m");
});

test("a bearing that rounds to 360 is north", () => {
  expect(formatBearing(359.7)).toBe("000°");
});

test("a duration that rounds to the hour has no 60 minutes", () => {
  expect(formatDuration(119.8)).toBe("2 h");
});

test("a negative number that rounds to zero has no sign", () => {
  expect(formatNumber(-0.01, 1)).toBe("0.0");
});
