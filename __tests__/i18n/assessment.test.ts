import { assessSubject, createSubject } from "@/__tests__/support/landingAssessment";
import { getSamplePosition, sampleGround } from "@/__tests__/support/sampleGround";
import { getDisplayUnits } from "@/domain/units/units";
import { describeReason, describeVerdict, formatShare } from "@/i18n/assessment";
import { createFieldMessage, describeFieldReason, summarizeField } from "@/i18n/fields";
import { createFormatter } from "@/i18n/formatter";

function createUnitFormatter(unitSystem) {
  return createFormatter(getDisplayUnits({ altitudeUnit: null, speedUnit: null, unitSystem }));
}

const format = createUnitFormatter("metric");

test("no verdict or reason says safe, or shows a missing figure", () => {
  const texts = [
    [700, 650],
    [1800, 2500],
    [3000, 1000],
    [2000, 3500],
    [20_000, 0],
  ].flatMap(([xM, yM]) => {
    const { fields, verdict } = assessSubject(
      sampleGround,
      createSubject(sampleGround, getSamplePosition(xM, yM))
    );
    return [
      describeVerdict(verdict),
      ...verdict.reasons.map((reason) => describeReason(reason, format)),
      ...fields.map((field) => summarizeField(field, true, format)),
      ...fields.flatMap(({ reasons }) =>
        reasons.map((reason) => describeFieldReason(reason, format))
      ),
    ];
  });
  expect(JSON.stringify(texts)).not.toMatch(/safe|NaN|undefined|null|∞/i);
});

test("the absence of power lines is a statement about the map", () => {
  expect(describeReason({ kind: "powerLine", level: "unknown", share: 0 }, format).title).toBe(
    "No power line mapped"
  );
});

test("the power line radius is in the pilot's units", () => {
  const reason = { kind: "powerLine", level: "caution", share: 0.12 };
  expect(describeReason(reason, createUnitFormatter("imperial")).detail).toBe(
    "12% of landings within 330 ft"
  );
});

test("a field's length stays in feet beyond a fifth of a mile", () => {
  const reason = { kind: "clearLength", level: "good", clearLengthM: 400, neededLengthM: 160 };
  expect(describeFieldReason(reason, createUnitFormatter("imperial")).title).toBe(
    "1,310 ft clear along the wind"
  );
});

test("the message to a crew has the field's and the access point's coordinates", () => {
  const field = {
    access: { lat: 53.5, lon: 13.25 },
    areaM2: 46_000,
    kind: "meadow",
    lat: 53.501,
    lon: 13.251,
  };
  expect(createFieldMessage(field, format)).toBe(
    "Landing field (Meadow, 4.6 ha): 53.50100, 13.25100\nDrive to: 53.50000, 13.25000"
  );
});

test("a rare share is not rounded to zero", () => {
  expect(formatShare(0.002)).toBe("under 1%");
});

test("polar night is described as a day without sunrise", () => {
  const reason = { kind: "daylight", level: "poor", light: "night", untilSunsetMin: null };
  expect(describeReason(reason, format).detail).toBe("The sun doesn’t rise on this day");
});

test("calm air has no direction", () => {
  const wind = { directionDeg: 0, gustMs: null, isEstimate: false, speedMs: 0 };
  const reason = { kind: "surfaceWind", level: "good", limitMs: 5, wind };
  expect(describeReason(reason, format).title).toBe("Landing wind calm");
});
