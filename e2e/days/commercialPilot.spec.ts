import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { addBalloon } from "../support/plan";

/** 20 US gallons of propane. */
const TANK_CAPACITY_KG = 38.08;

test("a commercial pilot flies twice in imperial units, and exports the day", async ({ phone }) => {
  test.slow();
  await phone.start({ preferences: { unitSystem: "imperial" } });
  await addBalloon(phone, {
    burnKgPerHour: 2 * TANK_CAPACITY_KG,
    tanks: ["a", "b", "c", "d"].map((id) => ({ capacityKg: TANK_CAPACITY_KG, id })),
  });

  await test.step("the morning flight, with a last reading on the ground", async () => {
    await startRecording(phone);
    await flyBalloon(phone, 300, 10);
    await phone.tap("Log fuel");
    await phone.choose("gal");
    await phone.choose("Amount left");
    await phone.tap("Log 10 gal left");
    await expect(phone.getText(/in 1 h 1[45] min\) for 30 min reserve/)).toBeVisible();
    await landBalloon(phone);
    await phone.tap("Confirm landing");
    await phone.tap(/^Log fuel/);
    await phone.tap("Log 6 gal left");
    await phone.getField("Name (optional)").fill("Sunrise ride");
    await phone.tap("Save flight");
    await expect(phone.getText(/^14 gal used$/)).toBeVisible();
    await phone.tap(/Export GPX/);
    await expect
      .poll(async () => (await phone.getOutputs("file"))[0]?.content)
      .toContain("<name>Sunrise ride</name>");
    await phone.tap("Back");
  });

  await test.step("the evening flight, offline and on a tank that was not refilled", async () => {
    await phone.run("endBalloonSimulation");
    await phone.run("advanceTime", 10 * 3_600_000);
    await startRecording(phone);
    await phone.tap("Tank 1, 20 gal left");
    await phone.tap("Log 6 gal left");
    await flyBalloon(phone, 0, 1);
    await phone.setSimulator({ isOffline: true });
    await flyBalloon(phone, 300, 8);
    await phone.tap("Log fuel");
    await phone.tap("Empty");
    await expect(phone.getButton("Tank 1 · Empty, 0 gal left")).toBeVisible();
    await landBalloon(phone);
    await phone.tap("Confirm landing");
    await phone.tap("Save flight");
    await expect(phone.getText("Tank 1: 6 gal before take-off")).toBeVisible();
    await expect(phone.getText(/^6 gal used$/)).toBeVisible();
    await phone.tap("Back");
  });

  await phone.openTab("Logbook");
  await phone.tap("Export logbook as CSV");
  // 6 and 14 gal at 4.2 lb a gallon, newest first.
  await expect
    .poll(async () => (await phone.getOutputs("file"))[1]?.content)
    .toMatch(/used \(lb\).*,25\.2,.*Sunrise ride.*,58\.8,/s);
});
