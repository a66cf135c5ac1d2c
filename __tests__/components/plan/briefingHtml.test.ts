import { createGasProfile } from "@/__tests__/support/flightTracks";
import { createRecord } from "@/__tests__/support/planRecords";
import { createBriefingHtml } from "@/components/plan/briefing/briefingHtml";
import { formatCoordinates } from "@/domain/geo/coordinates";
import { getRecordedLanding } from "@/domain/planning/planRecord";
import { getFormatter } from "@/store/usePreferencesStore";

function renderBriefing(record, overrides = {}) {
  return createBriefingHtml(
    { hasEllipses: true, name: "Morning", record, ...overrides },
    getFormatter()
  );
}

describe("createBriefingHtml", () => {
  const record = createRecord();

  it.each([
    ["the route sketch", "<polyline"],
    ["the winds", "From 270° · 11 km/h"],
    ["the take-off mass", "<td>Take-off mass</td><td>520 kg</td>"],
    ["the endurance", "<td>Endurance</td><td>2 h</td>"],
    ["the sunrise in the launch site's time zone", "Sunrise 04:3"],
    ["the size of the calibrated ellipse", "<td>If the wind shifts</td><td>±"],
    ["the landing coordinates", formatCoordinates(getRecordedLanding(record))],
  ])("holds %s", (_, expected) => {
    expect(renderBriefing(record)).toContain(expected);
  });

  it("keeps names as text", () => {
    const occupants = [{ massKg: 80, name: "<img src=x>" }];

    const html = renderBriefing(createRecord({ load: { occupants } }), { name: "A & B </title>" });

    expect(html).toContain("<h1>A &amp; B &lt;/title&gt;</h1>");
    expect(html).not.toContain("<img");
  });

  it("draws no ellipses for a free user", () => {
    expect(renderBriefing(record, { hasEllipses: false })).not.toContain("<polygon");
  });

  it("gives a gas plan a ballast budget", () => {
    expect(renderBriefing(createRecord({ profile: createGasProfile(600) }))).toContain(
      "Ballast needed"
    );
  });

  it("says that the load is not checked when the plan has no balloon", () => {
    expect(renderBriefing(createRecord({ profile: null }))).toContain("Load and fuel not checked");
  });
});
