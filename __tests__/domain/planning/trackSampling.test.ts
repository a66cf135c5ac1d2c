import { listMarkMinutes, sampleTrack } from "@/domain/planning/trackSampling";

describe("sampleTrack", () => {
  it("keeps both ends", () => {
    expect(sampleTrack([0, 1, 2, 3, 4, 5, 6], 3)).toEqual([0, 3, 6]);
  });

  it("returns a short track whole", () => {
    expect(sampleTrack([0], 3)).toEqual([0]);
  });
});

describe("listMarkMinutes", () => {
  it.each([
    [5, []],
    [60, [15, 30, 45]],
    [62, [15, 30, 45]],
    [72 * 60, [1440, 2880]],
  ])("marks a flight of %d min at %j", (durationMin, expected) => {
    expect(listMarkMinutes(durationMin)).toEqual(expected);
  });
});
