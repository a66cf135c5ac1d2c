import { getEntryPresets } from "@/domain/consumables/entryPresets";

test("amounts used stay below the remainder", () => {
  expect(getEntryPresets("used", 8, 40, "fuel")).toEqual([2, 3, 5]);
});

test("ballast amounts range from a scoop to a few bags", () => {
  expect(getEntryPresets("used", 700, 700, "ballast")).toEqual([1, 2, 5, 10, 15, 20, 30, 50]);
});

test("amounts used reach most of a 20 gal tank", () => {
  expect(getEntryPresets("used", 20, 20, "fuel")).toEqual([1, 2, 3, 5, 10, 15]);
});

test("gauge readings span the tank from below the present level", () => {
  expect(getEntryPresets("remaining", 80, 100, "fuel")).toEqual([70, 60, 50, 40, 30, 20, 10]);
});

test("gauge readings get finer as the tank empties", () => {
  expect(getEntryPresets("remaining", 30, 100, "fuel")).toEqual([25, 20, 15, 10, 5]);
});

test.each(["used", "remaining"])("an empty tank has no %s presets", (mode) => {
  expect(getEntryPresets(mode, 0, 40, "fuel")).toEqual([]);
});
