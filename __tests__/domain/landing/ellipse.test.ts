import { randomLcg, randomNormal } from "d3-random";
import { fitEllipse, isInsideEllipse } from "@/domain/landing/ellipse";
import { applyOffset } from "@/domain/landing/offset";

const ORIGIN = { lat: 50, lon: 11 };

function createOffsetSource(bearingDeg) {
  const drawNormal = randomNormal.source(randomLcg(3))();
  const bearing = (bearingDeg * Math.PI) / 180;
  return () => {
    const alongM = 900 * drawNormal();
    const acrossM = 200 * drawNormal();
    return {
      eastM: alongM * Math.sin(bearing) + acrossM * Math.cos(bearing),
      northM: alongM * Math.cos(bearing) - acrossM * Math.sin(bearing),
    };
  };
}

it.each([30, 90, 135])("finds a major axis at %d° from north", (bearingDeg) => {
  const offsets = Array.from({ length: 2000 }, createOffsetSource(bearingDeg));
  expect(fitEllipse(ORIGIN, offsets).bearingDeg).toBeCloseTo(bearingDeg, -0.5);
});

it("widens an ellipse from 50 samples by the factor 5.03", () => {
  const offsets = Array.from({ length: 50 }, (_, index) => ({
    eastM: index % 2 ? 7 : -7,
    northM: 0,
  }));
  const variance = 50;
  expect(fitEllipse(ORIGIN, offsets).semiMajorM ** 2 / variance).toBeCloseTo(5.03);
});

it("contains nine in ten new samples when fitted to 50", () => {
  const drawOffset = createOffsetSource(60);
  const hits = Array.from({ length: 3000 }, () => {
    const ellipse = fitEllipse(ORIGIN, Array.from({ length: 50 }, drawOffset));
    return isInsideEllipse(ellipse, applyOffset(ORIGIN, drawOffset()));
  });
  expect(hits.filter(Boolean).length / hits.length).toBeCloseTo(0.9, 1.5);
});
