import { getDestination } from "@/domain/geo/geodesy";
import { listTimeMarks } from "@/domain/planning/timeMarks";

function createHourTrack(bearingDeg, metersPerMinute) {
  return Array.from({ length: 61 }, (_, minute) => ({
    ...getDestination({ lat: 50, lon: 11 }, bearingDeg, minute * metersPerMinute),
    altM: 500,
    t: minute * 60_000,
  }));
}

describe("listTimeMarks", () => {
  it.each([
    [10, [15, 30, 45]],
    [40, [30]],
  ])("at %d m per pixel marks the minutes %j", (metersPerPixel, expected) => {
    expect(
      listTimeMarks(createHourTrack(90, 100), metersPerPixel).map(({ minute }) => minute)
    ).toEqual(expected);
  });

  it("marks nothing in calm air", () => {
    expect(listTimeMarks(createHourTrack(90, 0), 10)).toEqual([]);
  });

  it("puts the label below a westward track", () => {
    expect(listTimeMarks(createHourTrack(270, 100), 10)[0].labelOffset.y).toBeGreaterThan(11);
  });
});
