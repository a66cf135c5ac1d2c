import fc from "fast-check";
import { assessSubject, createSubject, createZones } from "@/__tests__/support/landingAssessment";
import { getSampleBox, getSamplePosition, sampleGround } from "@/__tests__/support/sampleGround";
import { measureApproach } from "@/domain/assessment/fieldApproach";
import { getDistanceToOutlineM } from "@/domain/assessment/localPlane";
import { predictLanding } from "@/domain/landing/predictLanding";

const MEADOW_CENTER = getSamplePosition(700, 650);
const MEADOW_OUTLINE = getSampleBox(500, 500, 900, 800);
const NORTH_WIND = { directionDeg: 0 };

function rankFields(overrides = {}, windOptions = NORTH_WIND, landing = MEADOW_CENTER) {
  return assessSubject(sampleGround, createSubject(sampleGround, landing, windOptions), overrides)
    .fields;
}

function findMeadow(fields) {
  return fields.find(({ field }) => field.kind === "meadow");
}

function createPlace(kind, position) {
  return { ...position, id: "place", kind, name: "Farm", notes: "", radiusM: 100 };
}

test("a clear meadow at the predicted landing ranks first", () => {
  expect(rankFields()[0]).toMatchObject({ field: { kind: "meadow" }, level: "good", rank: 1 });
});

test("a field with nothing mapped is never rated good", () => {
  const levels = rankFields()
    .filter(({ field }) => field.kind === "unmapped")
    .map(({ level }) => level);
  expect(levels.length).toBeGreaterThan(0);
  expect(levels).not.toContain("good");
});

test("a field 360 m farther along a 2 m/s drift is reached by descending 3 min later", () => {
  const subject = createSubject(sampleGround, getSamplePosition(700, 290), NORTH_WIND);
  const { descent } = findMeadow(assessSubject(sampleGround, subject).fields);
  expect(descent.descentStartMin - subject.prediction.descentStartMin).toBeCloseTo(3, 0);
});

test("a field just past the searched 15 minutes gets its own landing time", () => {
  const subject = createSubject(sampleGround, getSamplePosition(700, -1400), NORTH_WIND);
  const { descent } = findMeadow(assessSubject(sampleGround, subject).fields);
  expect(descent.landingMin - subject.prediction.durationMin).toBeCloseTo(17, 0);
});

test("after sunset a field ahead is still suggested, with a caution", () => {
  const options = { ...NORTH_WIND, startTime: Date.parse("2026-06-20T20:00:00Z") };
  const { reasons } = findMeadow(rankFields({}, options, getSamplePosition(700, -800)));
  expect(reasons[0]).toEqual({ kind: "outsideDaylight", level: "caution" });
});

test("a power line downwind is the field's first reason", () => {
  expect(findMeadow(rankFields({}, { directionDeg: 270 })).reasons[0]).toMatchObject({
    hazard: { distanceM: expect.closeTo(103, -1), kind: "powerLine", side: "downwind" },
    level: "caution",
  });
});

test("a strong wind makes a field too short", () => {
  const [{ reasons }] = rankFields({}, { directionDeg: 0, speedMs: 25 });
  expect(reasons.find(({ kind }) => kind === "clearLength").level).not.toBe("good");
});

test("there are no fields without a detailed map", () => {
  expect(rankFields({}, NORTH_WIND, getSamplePosition(20_000, 650))).toEqual([]);
});

test("calm air still gives the field below", () => {
  expect(rankFields({}, { speedMs: 0 })[0].field.kind).toBe("meadow");
});

test("in calm air a field is reached by the planned descent", () => {
  const [{ descent }] = rankFields({}, { durationMin: 30, speedMs: 0 });
  expect(Math.abs(descent.landingMin - 30)).toBeLessThanOrEqual(1);
});

test.each([
  ["covers it", getSampleBox(400, 400, 950, 900)],
  ["cuts a corner", getSampleBox(850, 750, 950, 900)],
  ["lies inside it", getSampleBox(520, 520, 560, 560)],
  ["crosses it between its vertices", getSampleBox(540, 300, 545, 1000)],
])("a field is left out when a zone %s", (_name, zoneOutline) => {
  expect(findMeadow(rankFields({ zones: createZones(zoneOutline) }))).toBeUndefined();
});

test("a field that touches a place to avoid is left out", () => {
  expect(
    findMeadow(rankFields({ places: [createPlace("avoid", getSamplePosition(450, 650))] }))
  ).toBeUndefined();
});

test("a welcome place lifts its field", () => {
  const { field, rank } = rankFields()[2];
  const fields = rankFields({ places: [createPlace("welcome", field)] });
  expect(fields.find((ranked) => ranked.field.id === field.id).rank).toBeLessThan(rank);
});

test("the intended field stays in the ranking when it is not among the best", () => {
  const rankedIds = rankFields().map(({ field }) => field.id);
  const { field: outsider } = rankFields({}, NORTH_WIND, getSamplePosition(500, 1500)).find(
    ({ field }) => !rankedIds.includes(field.id)
  );
  expect(rankFields({ intendedFieldId: outsider.id }).map(({ field }) => field.id)).toContain(
    outsider.id
  );
});

test("a field of the previous ranking stays ahead of a slightly better one", () => {
  const previous = rankFields().find(({ rank }) => rank === 4);
  const fields = rankFields({ previousFields: [previous] });
  expect(fields.find(({ field }) => field.id === previous.field.id).rank).toBeLessThan(4);
});

test("a field that a low balloon has passed is not suggested", () => {
  const { limits, request: plannedRequest } = createSubject(
    sampleGround,
    MEADOW_CENTER,
    NORTH_WIND
  );
  const request = {
    ...plannedRequest,
    end: { kind: "descendAfter", startMin: 0 },
    start: { ...plannedRequest.start, ...getSamplePosition(700, 950), altM: 330 },
  };
  const subject = { limits, prediction: predictLanding(request), request };
  expect(findMeadow(assessSubject(sampleGround, subject).fields)).toBeUndefined();
});

test("a field with the edge of the map downwind needs caution", () => {
  const landing = getSamplePosition(150, 1500);
  const [{ field: edgeField }] = rankFields({}, NORTH_WIND, landing);
  const fields = rankFields({ intendedFieldId: edgeField.id }, { directionDeg: 90 }, landing);
  const { reasons } = fields.find(({ field }) => field.id === edgeField.id);
  expect(reasons[0]).toMatchObject({
    hazard: { kind: "mapEdge", side: "downwind" },
    level: "caution",
  });
});

describe("measureApproach", () => {
  test.each([
    [90, 400],
    [180, 300],
    [45, 300 * Math.SQRT2],
  ])("the clear length along %i° is %i m", (driftDeg, expectedM) => {
    const { clearLengthM } = measureApproach(MEADOW_CENTER, MEADOW_OUTLINE, driftDeg, sampleGround);
    expect(clearLengthM).toBeCloseTo(expectedM, -1);
  });

  test.each([
    [90, ["downwind"]],
    [270, ["approach"]],
    [0, []],
  ])("drifting toward %i° the power line is on the sides %j", (driftDeg, expectedSides) => {
    const { hazards } = measureApproach(MEADOW_CENTER, MEADOW_OUTLINE, driftDeg, sampleGround);
    expect(hazards.map(({ side }) => side)).toEqual(expectedSides);
  });

  test("a forest just past the edge is found", () => {
    const outline = getSampleBox(200, 1700, 500, 1980);
    const { hazards } = measureApproach(getSamplePosition(350, 1850), outline, 180, sampleGround);
    expect(hazards).toEqual([{ distanceM: 30, kind: "forest", side: "downwind" }]);
  });
});

test("the distance to an outline is that to the box it describes", () => {
  const coordinates = fc.integer({ max: 1400, min: 0 });
  fc.assert(
    fc.property(coordinates, coordinates, (xM, yM) => {
      const expectedM = Math.hypot(
        Math.max(0, 500 - xM, xM - 900),
        Math.max(0, 500 - yM, yM - 800)
      );
      expect(
        Math.abs(getDistanceToOutlineM(getSamplePosition(xM, yM), MEADOW_OUTLINE) - expectedM)
      ).toBeLessThan(2);
    }),
    { seed: 1 }
  );
});
