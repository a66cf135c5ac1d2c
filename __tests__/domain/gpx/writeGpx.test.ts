import fc from "fast-check";
import moment from "moment";
import "moment/locale/de";
import { createTrack } from "../../support/flightTracks";
import { parseGpx, writeGpx } from "../../support/gpxFiles";

const TRACK = createTrack([{ seconds: 4, speedMs: 3 }]);

test("a name is escaped", () => {
  expect(writeGpx(TRACK, { name: "A & B" })).toContain("<name>A &amp; B</name>");
});

test("under a German locale, numbers have decimal points and every point has a UTC time", () => {
  moment.locale("de");
  const spy = jest.spyOn(Number.prototype, "toLocaleString").mockReturnValue("50,0");
  const points = writeGpx(TRACK).match(/<trkpt.*/g);
  spy.mockRestore();
  expect(points).toEqual([
    '<trkpt lat="50.000000" lon="11.500000"><ele>400.0</ele><time>2026-07-02T05:00:00Z</time></trkpt>',
    '<trkpt lat="50.000000" lon="11.500084"><ele>400.1</ele><time>2026-07-02T05:00:02Z</time></trkpt>',
    '<trkpt lat="50.000000" lon="11.500168"><ele>400.0</ele><time>2026-07-02T05:00:04Z</time></trkpt>',
  ]);
});

test("a gap starts a new segment", () => {
  const track = createTrack([{ seconds: 4 }, { isGap: true, seconds: 120 }, { seconds: 4 }]);
  expect(writeGpx(track).match(/<trkseg>/g)).toHaveLength(2);
});

test("a longitude that rounds to 180 is written as -180", () => {
  expect(writeGpx([{ ...TRACK[0], lon: 179.999_999_9 }])).toContain('lon="-180.000000"');
});

test("characters that XML cannot hold are removed", () => {
  expect(writeGpx(TRACK, { name: "a\u0000b\ud800🎈" })).toContain("<name>ab🎈</name>");
});

test("any notes come back as the same text", () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom("</desc>", "]]>", "&amp;", "<!--", "\n", "ü🎈")
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const notes = fragments.join("").trim();
      expect(parseGpx(writeGpx(TRACK, { notes })).flights[0].notes).toBe(notes);
    }),
    { seed: 1 }
  );
});

test("any track comes back with every point", () => {
  const createDecimal = (limit, scale) =>
    fc.integer({ max: limit * scale - 1, min: -limit * scale }).map((value) => value / scale);
  const point = fc.record({
    altM: createDecimal(2000, 10),
    lat: createDecimal(90, 1e6),
    lon: createDecimal(180, 1e6),
    t: fc.integer({ max: TRACK[0].t + 1e7, min: TRACK[0].t }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(point, { minLength: 2, selector: ({ t }) => t }), (points) => {
      const track = points
        .map((fields) => ({ ...fields }))
        .sort((first, second) => first.t - second.t);
      expect(parseGpx(writeGpx(track)).flights[0].points).toMatchObject(track);
    }),
    { seed: 1 }
  );
});
