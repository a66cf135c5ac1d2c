import moment from "moment-timezone";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { FIESTA_FIELD } from "../support/plan";
import { fillPibalReading } from "../support/winds";

const TIME_ZONE = "America/Denver";
const EVENING = moment.tz(TIME_ZONE).startOf("day").hour(21);
const LAUNCH = EVENING.clone().add(1, "day").hour(7).minute(30);

test.use({ locale: "en-US", timezoneId: TIME_ZONE });

async function createBalloon(phone: Phone) {
  await phone.tap(/Load and fuel not checked/);
  await phone.getField("Name").fill("N123AB");
  await phone.getField(/^Envelope volume/).fill("120,000");
  await phone.choose("gal");
  await phone.getField(/^Tank 1/).fill("15");
  await phone.tap("Add tank");
  await phone.tap("Add tank");
  await phone.getField("Fuel use, gal/h").fill("20");
  await phone.getField(/^Empty mass/).fill("620");
  await phone.tap("Save profile");
}

async function fillLoadSheet(phone: Phone) {
  await phone.tap(/Load not checked/);
  await phone.getField(/^Air temperature/).fill("28");
  await phone.getField(/^Pilot’s mass/).fill("190");
  await phone.tap("Add person");
  await phone.getField(/^Mass 2/).fill("375");
  await phone.tap("Done");
}

test("a commercial pilot in Albuquerque plans the evening before, and briefs after a pibal", async ({
  phone,
}) => {
  const { elevationM: altitudeM, lat, lon } = FIESTA_FIELD;
  const clockOffsetMillis = EVENING.valueOf() - Date.now();
  await phone.start({
    isFreshInstall: true,
    simulator: { clockOffsetMillis, position: { altitudeM, lat, lon } },
  });
  await phone.tap("Continue");
  await phone.choose(/^kt$/);
  await phone.tap("Continue");
  await phone.tap("Allow location");

  await phone.tap(/^Plan a flight/);
  await phone.getField("Coordinates").fill("N35 11.791 W106 35.830");
  await phone.getField(/^Elevation/).fill("5,075");
  await phone.getField(/^Site name/).fill("Fiesta Park");
  await phone.tap("Launch from here");
  await phone.openTab("Plan");
  await phone.run("updatePlanDraft", { launchTime: LAUNCH.valueOf() });
  await createBalloon(phone);
  await fillLoadSheet(phone);

  // 120,000 ft³ at 212 °F lift 2,194 lb at 6,075 ft, and 45 gal last 135 min at 20 gal/h.
  await expect(phone.getButton(/^OK: Load 1,374 of 2,194 lb/)).toBeVisible();
  await expect(phone.getButton(/^OK: Fuel for 2 h 15 min/)).toBeVisible();
  await expect(phone.getText(/^Lands .* (north-)?east/)).toBeVisible();

  await phone.setSimulator({ isOffline: true });
  await phone.run("advanceTime", LAUNCH.diff(EVENING) - 15 * 60_000);
  await phone.tap(/^Fiesta Park/);
  await phone.tap(/^Use my position/);
  await phone.tap(/^Winds:/);
  await phone.tap("Track a pibal");
  await phone.choose("True");
  for (const time of ["1:00", "2:00", "3:00", "4:00"]) {
    await fillPibalReading(phone, time, 180, 45);
    await phone.tap("Add a reading");
  }
  await phone.tap("Save pibal winds");

  await expect(phone.getButton("Winds: Forecast + measured")).toBeVisible();
  await expect(phone.getText(/^Lands .* south/)).toBeVisible();

  await phone.tap("Share briefing");
  await expect.poll(async () => (await phone.getOutputs("pdf")).length).toBe(1);
  const [{ content }] = await phone.getOutputs("pdf");
  expect(content).toContain("<h1>Fiesta Park, ");
  expect(content).toContain("<td>1,000 ft AGL (6,075 MSL)</td><td>From 000° · 3 kt*</td>");
  expect(content).toContain("189 lb (45 gal)");
});
