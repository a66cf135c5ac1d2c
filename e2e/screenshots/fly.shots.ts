import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { addBalloon, addPlan } from "../support/plan";

test("hot-air flight", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/fly" });
  await captureScreen(phone, "fly-first-use");
  await addPlan(phone);
  await phone.page.getByRole("switch", { name: "Fly the plan" }).click();
  await captureScreen(phone, "fly-preflight");
  await startRecording(phone);
  await flyBalloon(phone, 0, 2);
  await captureScreen(phone, "fly-before-takeoff");
  await phone.tap(/Set field elevation/);
  await captureScreen(phone, "fly-field-elevation");
  await phone.tap("Close");

  await flyBalloon(phone, 150, 6);
  await flyBalloon(phone, 600, 12);
  await phone.tap("Log fuel");
  await phone.getField("Other amount").fill("25");
  await phone.tap("Log this amount");
  await phone.tap(/^Tank 2/);
  await captureScreen(phone, "fly-log-fuel");
  await phone.tap("Log 10 kg used");
  await flyBalloon(phone, 300, 1);
  await expect(phone.getButton("Undo")).toBeHidden();
  await captureScreen(phone, "fly-instruments");
  await phone.page.setViewportSize({ width: 720, height: 390 });
  await captureScreen(phone, "fly-landscape");
  await phone.page.setViewportSize({ width: 390, height: 844 });

  await flyBalloon(phone, 300, 4);
  await phone.openTab("Map");
  await phone.tap("Start down in 5 min");
  await captureScreen(phone, "fly-map");
  await phone.tap(/^Field 1:/);
  await phone.tap("Aim for field 1");
  await phone.tap(/^Back, /);
  await expect(phone.getText(/for your field/)).toBeVisible();
  await captureScreen(phone, "fly-map-steering");
  await landBalloon(phone);
  await captureScreen(phone, "fly-map-landing-prompt");
  await phone.openTab("Fly");
  await captureScreen(phone, "fly-landing-prompt");
  await phone.tap("Confirm landing");
  await captureScreen(phone, "fly-landed");
});

test("warnings on the free tier", async ({ phone }) => {
  const position = { altitudeM: 1547, lat: 35.2, lon: -106.6 };
  await phone.start({
    preferences: { unitSystem: "imperial" },
    route: "/fly",
    simulator: { permission: "denied", position },
  });
  await addBalloon(phone, { tanks: [{ capacityKg: 20, id: "tank" }] });
  await phone.tap("Start recording");
  await captureScreen(phone, "fly-location-denied");
  await phone.setSimulator({ permission: "granted" });
  await startRecording(phone);
  await flyBalloon(phone, 100, 5);
  await expect(phone.getText(/prohibited zone/i)).toBeVisible();
  await phone.openTab("Map");
  await captureScreen(phone, "fly-map-hazard");
  await phone.openTab("Fly");
  await phone.run("setBalloon", { accuracyM: 80 });
  await flyBalloon(phone, 100, 7);
  await captureScreen(phone, "fly-weak-signal-reserve");
  await phone.run("setBalloon", { accuracyM: 5 });
  await phone.setSimulator({ isDiskFull: true });
  await flyBalloon(phone, 600, 5);
  await captureScreen(phone, "fly-storage-full");
});

test("gas flight", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences: { mode: "gas" } });
  await addBalloon(phone, { type: "gas" });
  await startRecording(phone);
  await flyBalloon(phone, 1000, 30);
  await phone.tap("Log ballast");
  await captureScreen(phone, "fly-log-ballast");
  await phone.tap("Log 30 kg used");
  await flyBalloon(phone, 1200, 60);
  await captureScreen(phone, "fly-gas");
  await phone.run("setBalloon", { hasSignal: false });
  await flyBalloon(phone, 1200, 46 * 60);
  await phone.run("setBalloon", { hasSignal: true });
  await flyBalloon(phone, 1200, 3);
  await captureScreen(phone, "fly-gas-second-day");
  await phone.tap("Mark landing");
  await phone.tap("End flight");
  await captureScreen(phone, "fly-gas-landed");
  await phone.run("overwriteActiveFlight", "{");
  await phone.restart("/fly");
  await expect(phone.getText("Flight recovered from its track")).toBeVisible();
  await captureScreen(phone, "fly-recovered");
  await phone.run("overwriteActiveFlight", '{"version":2}');
  await phone.restart("/fly");
  await expect(phone.getButton("Start a new flight instead")).toBeVisible();
  await captureScreen(phone, "fly-unreadable");
});

test("passenger balloon in imperial units", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences: { unitSystem: "imperial" } });
  const tanks = ["a", "b", "c", "d", "e"].map((id) => ({ capacityKg: 38, id }));
  await addBalloon(phone, { burnKgPerHour: 85, tanks });
  await phone.run("setBalloon", { receiverOffsetMillis: -3_600_000 });
  await flyBalloon(phone, 0, 0);
  await startRecording(phone);
  await expect(phone.getText("The phone’s clock is 1 h fast")).toBeVisible({ timeout: 30_000 });
  await captureScreen(phone, "fly-clock-fast");
  await flyBalloon(phone, 3100, 24);
  await phone.tap("Log fuel");
  await phone.choose("gal");
  await captureScreen(phone, "fly-imperial-log-fuel");
  await phone.tap("Empty");
  await captureScreen(phone, "fly-imperial");
  await phone.openTab("Map");
  await captureScreen(phone, "fly-imperial-map");
});
