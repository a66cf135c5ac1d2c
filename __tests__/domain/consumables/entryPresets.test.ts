import { getEntryPresets } from "@/domain/consumables/entryPresets";

test("amounts used stay below the remainder", () => {
  expect(getEntryPresets("used", 8, 40, "fuel")).toEqual([1, 2, 3, 4, 5]);
});

test("ballast amounts range from a scoop to a few bags", () => {
  expect(getEntryPresets("used", 700, 700, "ballast")).toEqual([1, 2, 5, 10, 15, 30, 50]);
});

test("gauge readings count down from below the present level", () => {
  expect(getEntryPresets("remaining", 80, 100, "fuel")).toEqual([75, 70, 65, 60, 55, 50, 45]);
});

test.each(["used", "remaining"])("an empty tank has no %s presets", (mode) => {
  expect(getEntryPresets(mode, 0, 40, "fuel")).toEqual([]);
});
