import { getDistanceM } from "@/domain/geo/geodesy";
import { expect, test } from "./support/fixtures";
import { addPlan, getMarkerPosition } from "./support/plan";
import { startWithPlan, typeTarget } from "./support/planTools";

test("a compared profile is edited and becomes the plan", async ({ phone }) => {
  await startWithPlan(phone);
  await phone.tap("Compare");
  await phone.tap("Add a profile");
  await expect(phone.page.getByTestId("compared-track")).toHaveCount(4);
  await phone.tap("Edit D");
  await phone.getField(/altitude/i).fill("620");
  await phone.tap("Done");
  await phone.tap("Fly profile D");

  await phone.tap("Compare");
  await expect(phone.page.getByRole("radio", { name: /^Profile A, 620 m AGL/ })).toBeVisible();
  await expect(
    phone.page.getByRole("radio", { name: /^Profile D, 150 › 500 › 200 m AGL/ })
  ).toBeVisible();
});

test("a launch time from the window becomes the plan's", async ({ phone }) => {
  await startWithPlan(phone);
  await phone.tap(/Launch window/);
  await expect(phone.getText(/have no failed check/)).toBeVisible({ timeout: 60_000 });
  await phone.choose(/^\w+ 10:00, lands/);
  await phone.tap(/^Launch \w+ 10:00/);
  await expect(phone.getButton(/10:00/)).toBeVisible();
  await expect(phone.getText("Before you fly")).toBeVisible();
});

test("offline, the launch window asks for a connection, and opens when there is one", async ({
  phone,
}) => {
  await phone.start({ isPremium: true, route: "/plan/window" });
  await phone.setSimulator({ isOffline: true });
  await phone.run("addSamplePlan");
  await expect(phone.getText(/Connect to Wi-Fi or mobile data/)).toBeVisible();
  await phone.run("updatePlanDraft", { launchTime: null });
  await phone.run("addSampleWinds", { kind: "pibal", rows: [[100, 200, 2]] });
  await expect(phone.getText(/Connect to Wi-Fi or mobile data/)).toBeVisible();
  await phone.setSimulator({ isOffline: false });
  await expect(phone.getButton(/^Launch \w+ \d\d:\d\d/)).toBeVisible({ timeout: 60_000 });
});

test("the solved altitudes bring the plan to its target", async ({ phone }) => {
  const target = await startWithPlan(phone);
  await phone.run("updatePlanDraft", { altitudeSteps: [{ altitudeM: 900, fromMin: 0 }] });
  await phone.tap(/Reachable area/);
  await expect(phone.page.getByTestId("reachable-area")).toBeAttached();
  await phone.tap("Fly to a target");
  await typeTarget(phone, target);
  await expect(phone.getText("Within reach")).toBeVisible();
  await phone.tap("Fly these altitudes");

  await phone.openTab("Map");
  await expect
    .poll(async () => getDistanceM(await getMarkerPosition(phone, "landing-marker"), target))
    .toBeLessThan(150);
});

test("a field out of reach leads to the saved site that reaches it", async ({ phone }) => {
  const field = await startWithPlan(phone);
  await phone.run("updatePlanDraft", {
    launch: { elevationM: 60, lat: 53.6, lon: 13.38, name: null },
  });
  await phone.tap(/Fly to a target/);
  await typeTarget(phone, field);
  await expect(phone.getText("Out of reach")).toBeVisible();
  await phone.tap("Find where to launch");
  await phone.tap(/West meadow.*from the field/);
  await expect(phone.getText("Within reach")).toBeVisible();
});

test("a link to a tool opens the Paywall for a free user", async ({ phone }) => {
  await phone.start();
  await addPlan(phone);
  await phone.openRoute("/plan/reach");
  await phone.tap("See Premium");
  await expect(phone.getButton("Subscribe")).toBeVisible();
});
