import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { flyBalloon, startRecording } from "../support/flight";
import { addGasPlan } from "../support/landing";
import { addBalloon, addPlan } from "../support/plan";

test("landing area", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addPlan(phone);
  await phone.tap("Assess landing area");
  await expect(phone.getButton("Aim for field 1")).toBeVisible();
  await captureScreen(phone, "landing-fields");
  await phone.choose("Timeline");
  await captureScreen(phone, "landing-timeline");
  await phone.choose("Reasons");
  await captureScreen(phone, "landing-reasons");
  await phone.choose("Fields");
  await phone.tap(/^Field 1: .*Descend/);
  await captureScreen(phone, "landing-field");
  await phone.tap("Aim for field 1");
  await phone.tap("Save as a place");
  await phone.getField("Name").fill("Meadow behind the mill");
  await phone.getField("Notes").fill("Gate on the north side. Call before driving in.");
  await captureScreen(phone, "place-editor");
  await phone.tap("Save place");
  await phone.tap("Back to all fields");
  await captureScreen(phone, "landing-intended");
  await phone.tap(/^Your places/);
  await captureScreen(phone, "places");
});

test("landing states", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/places" });
  await captureScreen(phone, "places-empty");
  await phone.openRoute("/landing");
  await captureScreen(phone, "landing-no-plan");
  await addPlan(phone, { launch: { elevationM: 100, lat: 48.5, lon: 1.5, name: null } });
  await expect(phone.getText("Ground not assessed")).toBeVisible();
  await captureScreen(phone, "landing-not-assessed");
  await phone.setSimulator({ isOffline: true });
  await addPlan(phone, {
    launch: { elevationM: 60, lat: 53.45, lon: 13.3, name: null },
    windSource: "manual",
  });
  await phone.run("addSampleWinds", { rows: [[100, 180, 1]] });
  await expect(phone.getText("This map isn’t on your phone")).toBeVisible();
  await captureScreen(phone, "landing-offline");
  await phone.setSimulator({ isOffline: false });
  await phone.run("lapseSubscription");
  await expect(phone.getButton("See Premium")).toBeVisible();
  await captureScreen(phone, "landing-locked");
});

test("landing area in strong and stale winds", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences: { unitSystem: "imperial" } });
  await addPlan(phone, { durationMin: 20, windSource: "manual" });
  await phone.run("addSampleWinds", { rows: [[100, 270, 8]] });
  await phone.run("advanceTime", 4 * 3_600_000);
  await phone.restart("/landing");
  await expect(phone.getText(/4 h.* old/)).toBeVisible();
  await captureScreen(phone, "landing-stale-winds");
  await phone.tap(/^Field 1: .*Descend/);
  await captureScreen(phone, "landing-field-strong-wind");
});

test("landing area in flight", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addBalloon(phone);
  await startRecording(phone);
  await flyBalloon(phone, 0, 1);
  await flyBalloon(phone, 400, 12);
  await phone.openRoute("/landing?source=flight");
  await expect(phone.getButton("Aim for field 1")).toBeVisible();
  await captureScreen(phone, "landing-flight");
  await phone.tap(/^Field 1: .*Descend/);
  await captureScreen(phone, "landing-flight-field");
  await phone.tap("Back to all fields");
  await phone.run("setBalloon", { hasSignal: false });
  await phone.run("advanceTime", 120_000);
  await expect(phone.getText(/^Out of date · no fix for/)).toBeVisible();
  await captureScreen(phone, "landing-flight-stale");
  await phone.tap(/^Field 1: .*Descend/);
  await phone.run("setBalloon", { hasSignal: true });
  await flyBalloon(phone, 400, 45);
  await expect(phone.getText("No longer among the best fields")).toBeVisible();
  await captureScreen(phone, "landing-flight-field-dropped");
});

test("landing area of a gas plan", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addGasPlan(phone);
  await phone.openRoute("/landing");
  await expect(phone.getText("Too far ahead to choose a field")).toBeVisible();
  await captureScreen(phone, "landing-gas");
});
