import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { startWithPlan, typeTarget } from "../support/planTools";

test("compare profiles and launch window", async ({ phone }) => {
  await startWithPlan(phone);
  await phone.tap("Compare");
  await phone.choose(/^Profile C.*(checked|pass|caution|problem)/);
  await captureScreen(phone, "tools-compare");
  await phone.tap("Add a profile");
  await phone.tap("Edit D");
  await captureScreen(phone, "tools-compare-editor");
  await phone.tap("Done");
  await phone.tap(/^Back, Compare/);

  await phone.tap(/Launch window/);
  await expect(phone.getText(/have no failed check/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, "tools-window");
  await phone.choose(/^\w+ 08:30/);
  await phone.choose(/^\w+ 08:00/);
  await phone.choose(/^\w+ 07:30/);
  await captureScreen(phone, "tools-window-early");
});

test("reachable area and target", async ({ phone }) => {
  const landing = await startWithPlan(phone);
  await phone.tap(/Reachable area/);
  await expect(phone.page.getByTestId("reachable-area")).toBeAttached();
  await captureScreen(phone, "tools-reach");
  await phone.tap("Fly to a target");
  await captureScreen(phone, "tools-target-empty");
  await typeTarget(phone, landing);
  await expect(phone.getText("Within reach")).toBeVisible();
  await captureScreen(phone, "tools-target");
  await phone.choose("Launch area");
  await expect(phone.getText("Launch inside the shaded area")).toBeVisible();
  await captureScreen(phone, "tools-launch-area");
  await phone.choose("Altitudes");
  await typeTarget(phone, { lat: 53.48, lon: 13.24 });
  await expect(phone.getText("Out of reach")).toBeVisible();
  await captureScreen(phone, "tools-target-out-of-reach");
});

test("planning tools without their prerequisites", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan/window" });
  await captureScreen(phone, "tools-no-plan");
  await phone.setSimulator({ isOffline: true });
  await phone.run("addSamplePlan");
  await expect(phone.getButton("Try again")).toBeVisible();
  await captureScreen(phone, "tools-window-unreachable");
  await phone.openRoute("/plan/reach");
  await expect(phone.getButton("Type winds")).toBeVisible();
  await captureScreen(phone, "tools-no-wind");
  await phone.openRoute("/plan/window");
  await phone.run("updatePlanDraft", { windSource: "manual" });
  await expect(phone.getButton("Use the forecast")).toBeVisible();
  await captureScreen(phone, "tools-window-typed-winds");
  await phone.setSimulator({ isOffline: false });
  await phone.run("lapseSubscription");
  await expect(phone.getButton("See Premium")).toBeVisible();
  await captureScreen(phone, "tools-locked");
});
