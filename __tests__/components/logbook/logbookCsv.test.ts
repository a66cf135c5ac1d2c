import Papa from "papaparse";
import { createLogbookCsvTask } from "@/components/logbook/logbookCsv";
import { runTask } from "@/domain/tasks/task";
import { getDisplayUnits } from "@/domain/units/units";
import { createSummary } from "../../support/flightSummaries";

function exportRow(fields, unitSystem = "metric") {
  const units = getDisplayUnits({ altitudeUnit: null, speedUnit: null, unitSystem });
  const csv = runTask(createLogbookCsvTask([createSummary(fields)], units));
  return Papa.parse(csv, { header: true }).data[0];
}

test("a row has local times and the pilot's units", () => {
  expect(exportRow({ thumbnail: [{ lat: 35.2, lon: -106.6 }] }, "imperial")).toMatchObject({
    "Distance (mi)": "7.46",
    "Duration (min)": "60",
    "Highest (ft MSL)": "3281",
    "Launch longitude": "-106.6",
    "Take-off (local)": "2026-07-01 23:00",
    "Time zone": "America/Denver",
  });
});

test.each(["=1+1", "+49 170", "-5 °C", "@home", " =1", "\t1", "=1\nsecond line"])(
  "the text %j cannot run as a formula",
  (notes) => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  }
);

test("commas, quotes and line breaks stay inside their cell", () => {
  const notes = 'Said "hello", then;\nleft';
  expect(exportRow({ notes }).Notes).toBe(notes);
});

test("the fuel used is in the pilot's unit", () => {
  expect(exportRow({ usedKg: 50 }, "imperial")["Fuel or ballast used (lb)"]).toBe("110.2");
});

test("an unknown altitude is an empty cell", () => {
  expect(exportRow({ maxAltitudeM: null, thumbnail: [] })["Highest (m MSL)"]).toBe("");
});
