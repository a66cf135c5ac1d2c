import fc from "fast-check";
import { clusterPositions } from "@/domain/chase/clusters";
import { chooseDestination } from "@/domain/chase/destination";
import { mergeTrack } from "@/domain/chase/mergeTrack";
import { getSignalState } from "@/domain/chase/signal";

const createPoint = (t) => ({ altM: 500, lat: 53, lon: 13, t });

test("points that arrive in any order, with repeats, give one track in time order", () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(50))), (batches) => {
      const track = batches.reduce(
        (merged, times) => mergeTrack(merged, times.map(createPoint)),
        []
      );
      expect(track.map(({ t }) => t)).toEqual(
        [...new Set(batches.flat())].sort((first, second) => first - second)
      );
    }),
    { seed: 1 }
  );
});

test.each([
  [5000, "live"],
  [60_000, "delayed"],
  [600_000, "lost"],
])("a position that is %d ms old is %s", (ageMillis, state) => {
  expect(getSignalState(ageMillis)).toBe(state);
});

describe("the driver's destination", () => {
  const access = { lat: 53.501, lon: 13.3 };
  const field = { access, lat: 53.5, lon: 13.3 };
  const inFlight = {
    balloon: { lat: 53.5, lon: 13.2 },
    field,
    hasLanded: false,
    predictedLanding: { lat: 53.5, lon: 13.25 },
  };

  test("is the intended field's access point", () => {
    expect(chooseDestination(inFlight).position).toBe(access);
  });

  test("is the predicted landing without an intended field", () => {
    expect(chooseDestination({ ...inFlight, field: null }).position).toBe(
      inFlight.predictedLanding
    );
  });

  test("is the balloon once it has landed somewhere else", () => {
    expect(chooseDestination({ ...inFlight, hasLanded: true }).position).toBe(inFlight.balloon);
  });
});

test("550 balloons across the antimeridian make at most 50 clusters that hold them all", () => {
  const positions = Array.from({ length: 550 }, (_, index) => ({
    lat: (index % 25) / 25,
    lon: (index % 2 ? 1 : -1) * (179.5 + index / 1200),
  }));
  const clusters = clusterPositions(positions, { east: -179.5, north: 1, south: 0, west: 179.5 });
  expect(clusters.length).toBeLessThanOrEqual(50);
  expect(clusters.flat()).toHaveLength(550);
});

test("balloons side by side share one marker across a cell's edge", () => {
  const positions = Array.from({ length: 30 }, (_, index) => ({
    lat: 0.55,
    lon: 0.385 + index / 1000,
  }));
  expect(clusterPositions(positions, { east: 1, north: 1, south: 0, west: 0 })).toHaveLength(1);
});
