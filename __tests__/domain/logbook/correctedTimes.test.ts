import { createTimeEntries, parseTimeEntries } from "@/domain/logbook/correctedTimes";

const recordedTimes = {
  landedAt: Date.parse("2026-03-28T07:50:10+01:00"),
  takeoffAt: Date.parse("2026-03-28T06:45:50+01:00"),
};
const CONTEXT = { now: Date.parse("2026-06-01T00:00Z"), recordedTimes, timeZone: "Europe/Berlin" };

function parseWithLanding(landing) {
  const entries = createTimeEntries(recordedTimes, CONTEXT.timeZone);
  return parseTimeEntries({ ...entries, landedAt: { ...entries.landedAt, ...landing } }, CONTEXT);
}

test.each(["07:50", "7.50"])("the recorded minute, typed as %s, is no correction", (time) => {
  expect(parseWithLanding({ time })).toEqual({ correctedTimes: null, status: "accepted" });
});

test("a correction makes both times whole minutes in the launch's time zone", () => {
  expect(parseWithLanding({ time: "8:15" }).correctedTimes).toEqual({
    landedAt: Date.parse("2026-03-28T08:15+01:00"),
    takeoffAt: Date.parse("2026-03-28T06:45+01:00"),
  });
});

test.each([
  ["invalid", { time: "25:00" }],
  ["skipped", { date: "2026-03-29", time: "02:30" }],
  ["future", { date: "2026-06-02" }],
  ["order", { time: "06:45" }],
  ["tooLong", { date: "2026-05-01" }],
])('the error "%s" refuses the landing %j', (error, landing) => {
  expect(parseWithLanding(landing)).toEqual({ error, field: "landedAt", status: "refused" });
});
