import moment from "moment-timezone";
import { BRIEFING_ITEMS } from "../../domain/planning/planDraft";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { addBalloon, addPlan, FIESTA_FIELD } from "../support/plan";

function scrollTo(phone, text, block = "start") {
  return phone
    .getText(text)
    .evaluate((element, edge) => element.scrollIntoView({ block: edge }), block);
}

test("readme pictures", async ({ phone }) => {
  const morning = moment.tz("Europe/Berlin").add(1, "day").startOf("day").hour(9);
  const launchTime = morning.valueOf();
  const position = { lat: 53.531, lon: 13.178 };
  await phone.start({
    isPremium: true,
    preferences: { speedUnit: "kt" },
    simulator: { position: { ...position, altitudeM: 55 } },
  });
  await phone.run("advanceTime", launchTime - 3 * 60_000 - Date.now());
  await phone.restart();
  await addPlan(phone, {
    altitudeSteps: [
      { altitudeM: 200, fromMin: 0 },
      { altitudeM: 600, fromMin: 12 },
      { altitudeM: 300, fromMin: 26 },
    ],
    confirmedItems: { launchTime, value: BRIEFING_ITEMS },
    durationMin: 40,
    launch: { ...position, elevationM: 55, name: "Mill meadow" },
    launchTime,
    windSource: "manual",
  });
  await phone.run("addSampleWinds", {
    kind: "pibal",
    rows: [
      [65, 200, 1.3],
      [250, 192, 1.9],
      [350, 176, 2],
      [650, 140, 2.4],
      [1000, 125, 3.5],
    ],
  });
  await expect(phone.getButton("Assess landing area")).toBeVisible();
  await captureScreen(phone, "readme-map");
  await phone.openTab("Plan");
  await captureScreen(phone, "readme-plan");
  await phone.tap("Show on map");
  await phone.tap("Assess landing area");
  await expect(phone.getButton(/^Aim for field/)).toBeVisible();
  await captureScreen(phone, "readme-landing");
});

test("lapsed gas plan", async ({ phone }) => {
  await phone.start({ preferences: { unitSystem: "imperial" }, route: "/plan" });
  await addPlan(phone);
  await addBalloon(phone, { type: "gas" });
  await expect(phone.getText(/^Lands/)).toBeVisible();
  await captureScreen(phone, "plan-lapsed");
});

test("first use", async ({ phone }) => {
  await phone.start();
  await captureScreen(phone, "plan-map-empty");
  await phone.openTab("Plan");
  await captureScreen(phone, "plan-empty");
  await phone.tap("Balloons");
  await captureScreen(phone, "balloons-empty");
  await phone.tap("Create profile");
  await phone.getField(/^Envelope volume/).fill("105000");
  await phone.tap("Save profile");
  await captureScreen(phone, "balloon-errors");
  await scrollTo(phone, "How you fly");
  await captureScreen(phone, "balloon-limits");
});

test("free plan", async ({ phone }) => {
  await phone.start();
  await phone.longPressMap();
  await expect(phone.getButton("Assess landing area")).toBeVisible();
  await captureScreen(phone, "plan-free-map");
  await phone.openTab("Plan");
  await captureScreen(phone, "plan-free");
  await phone.tap(/^Duration/);
  await captureScreen(phone, "plan-free-altitude");
  await phone.tap("Done");
  await phone.tap("Winds: Forecast");
  await captureScreen(phone, "plan-wind-source");
  await phone.choose(/My own winds/);
  await captureScreen(phone, "plan-no-wind");
  await phone.tap("Saved plans");
  await captureScreen(phone, "saved-plans-locked");
});

test("premium plan", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addPlan(phone);
  await expect(phone.getButton("Assess landing area")).toBeVisible();
  await captureScreen(phone, "plan-map");
  await phone.tap(/^If the wind shifts/);
  await captureScreen(phone, "plan-map-spread");
  await phone.openTab("Plan");
  await captureScreen(phone, "plan");
  await scrollTo(phone, "Before you fly");
  await captureScreen(phone, "plan-checks");
  await scrollTo(phone, "Explore");
  await captureScreen(phone, "plan-tools");
  await phone.tap(/Surface wind/);
  await captureScreen(phone, "plan-check-wind");
  await phone.tap("Close");
  await phone.tap(/Yours to check/);
  await captureScreen(phone, "plan-check-briefing");
});

test("editors", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone);
  await phone.tap(/West meadow/);
  await captureScreen(phone, "plan-launch");
  await phone.tap("Close");
  await phone.tap(/^Launch:/);
  await captureScreen(phone, "plan-time");
  await phone.tap("Close");
  await phone.tap("Exact values");
  await captureScreen(phone, "plan-steps");
  await phone.tap("Done");
  await phone.tap(/Load \d/);
  await captureScreen(phone, "plan-load");
  await scrollTo(phone, "Masses");
  await captureScreen(phone, "plan-load-figures");
});

test("gas plan and zones", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences: { unitSystem: "imperial" }, route: "/plan" });
  await addPlan(phone, { altitudeSteps: [{ altitudeM: 100, fromMin: 0 }], launch: FIESTA_FIELD });
  await expect(phone.getText(/Sandia Pueblo/)).toBeVisible();
  await scrollTo(phone, "Before you fly");
  await captureScreen(phone, "plan-checks-zone");
  await addBalloon(phone, { type: "gas" });
  const altitudeSteps = [
    { altitudeM: 2000, fromMin: 0 },
    { altitudeM: 2800, fromMin: 1200 },
  ];
  await phone.run("updatePlanDraft", { altitudeSteps, durationMin: 2880 });
  await expect(phone.getText(/2 sunsets/)).toBeVisible();
  await scrollTo(phone, "Altitude steps", "center");
  await captureScreen(phone, "plan-gas");
  await phone.tap("Exact values");
  await captureScreen(phone, "plan-gas-steps");
  await phone.tap("Done");
  await phone.tap(/ballast/);
  await captureScreen(phone, "plan-check-ballast");
  await phone.tap("Close");
  await phone.tap(/^Balloon:/);
  await captureScreen(phone, "balloons");
  await phone.tap("Edit Night Owl");
  await captureScreen(phone, "balloon-gas");
});

test("saved plans and briefing", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone);
  await phone.tap("Save plan");
  await captureScreen(phone, "plan-save");
  await phone.tap("Save plan");
  await phone.tap(/^Options for/);
  await captureScreen(phone, "saved-plan-menu");
  await phone.tap("Duplicate");
  await expect(phone.getText(/\(copy\)/)).toBeVisible();
  await captureScreen(phone, "saved-plans");
  await phone.getText(/\(copy\)/).click();
  await captureScreen(phone, "saved-plan");
  await phone.run("advanceTime", 2 * 86_400_000);
  await phone.tap("Rerun with fresh winds");
  await expect(phone.getText(/^Now lands/)).toBeVisible();
  await captureScreen(phone, "saved-plan-rerun");
  await phone.tap(/^Options for/);
  await phone.tap("Share briefing");
  const [briefing] = await phone.getOutputs("pdf");
  const paper = await phone.page.context().newPage();
  await paper.setViewportSize({ height: 1040, width: 711 });
  await paper.setContent(briefing.content);
  await paper.screenshot({ path: "screenshots/briefing.light.png" });
});
