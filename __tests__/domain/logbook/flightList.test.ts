import { createSearchIndexTask, getFlightTotals, searchFlights } from "@/domain/logbook/flightList";
import { runTask } from "@/domain/tasks/task";
import { formatFlightTimes, getFlightSearchText } from "@/i18n/logbook";
import { createSummary } from "../../support/flightSummaries";

const SUMMARIES = [
  createSummary({ balloonName: "Blue Heron", id: "farm", notes: "Landed at Müller’s farm" }),
  createSummary({
    id: "fiesta",
    startedAt: Date.UTC(2025, 10, 1, 0, 30),
    thumbnail: [{ lat: 35.2, lon: -106.6 }],
  }),
];

test.each([
  ["MULLER", ["farm"]],
  ["farm heron", ["farm"]],
  ["farm october", []],
  ["friday 31 oct", ["fiesta"]],
  ["2025-10", ["fiesta"]],
  ["evening", ["fiesta"]],
  [".*", []],
])("searching for '%s' finds %j", (query, expectedIds) => {
  const index = runTask(createSearchIndexTask(SUMMARIES, getFlightSearchText));
  expect(searchFlights(index, query).map(({ id }) => id)).toEqual(expectedIds);
});

test("the totals add up the flights", () => {
  expect(getFlightTotals(SUMMARIES)).toEqual({
    distanceM: 24_000,
    durationMillis: 7_200_000,
    flightCount: 2,
  });
});

test("a landing on another day shows its date", () => {
  expect(
    formatFlightTimes(Date.UTC(2026, 8, 4, 19), Date.UTC(2026, 8, 7, 6), "Europe/Berlin")
  ).toBe("Fri 4 Sep 2026, 21:00 – Mon 7 Sep, 08:00 CEST");
});
