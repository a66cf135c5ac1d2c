import { getEntryPresets } from "@/domain/consumables/entryPresets";

test("amounts used stay below the remainder", () => {
  expect(getEntryPresets("used", 8, 40)).toEqual([1, 2, 3, 4, 5]);
});

test("ballast amounts scale with what is carried", () => {
  expect(getEntryPresets("used", 700, 700)).toEqual([10, 20, 30, 40, 50, 100, 150]);
});

test("gauge readings count down from below the present level", () => {
  expect(getEntryPresets("remaining", 80, 100)).toEqual([75, 70, 65, 60, 55, 50, 45]);
});

test.each(["used", "remaining"])("an empty tank has no %s presets", (mode) => {
  expect(getEntryPresets(mode, 0, 40)).toEqual([]);
});
