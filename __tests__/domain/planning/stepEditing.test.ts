import { addStep, MAX_STEP_COUNT, moveStep } from "@/domain/planning/stepEditing";

const STEPS = [
  { altitudeM: 600, fromMin: 0 },
  { altitudeM: 900, fromMin: 10 },
  { altitudeM: 700, fromMin: 40 },
];
const LIMITS = { durationMin: 60, minAltitudeM: 400 };

describe("moveStep", () => {
  it("keeps the first step at minute 0", () => {
    const [step] = moveStep(STEPS, 0, { altitudeM: 650, fromMin: 5 }, LIMITS);

    expect(step).toEqual({ altitudeM: 650, fromMin: 0 });
  });

  it.each([
    [1, -5, 1],
    [1, 55, 39],
    [2, 90, 59],
  ])("stops step %d, dragged to minute %d, at minute %d", (index, fromMin, expectedMin) => {
    const steps = moveStep(STEPS, index, { altitudeM: 900, fromMin }, LIMITS);

    expect(steps[index].fromMin).toBe(expectedMin);
  });

  it("stops at the minimum altitude", () => {
    expect(moveStep(STEPS, 1, { altitudeM: 0, fromMin: 10 }, LIMITS)[1].altitudeM).toBe(400);
  });
});

describe("addStep", () => {
  it("splits the longest step", () => {
    expect(addStep(STEPS, 60, "m")?.map((step) => step.fromMin)).toEqual([0, 10, 25, 40]);
  });

  it("returns null at the step limit", () => {
    const steps = Array.from({ length: MAX_STEP_COUNT }, (_, index) => ({
      altitudeM: 500,
      fromMin: index,
    }));

    expect(addStep(steps, 600, "m")).toBeNull();
  });
});
