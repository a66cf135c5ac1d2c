import {
  acceptChase,
  askDriver,
  DRIVER_POSITION,
  getPartnerMarker,
  startCrew,
} from "./support/chase";
import { expect, test } from "./support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "./support/flight";
import { addPlan, getMarkerPosition } from "./support/plan";

test("acceptance 10: the driver's marker moves on the pilot's map within 10 s", async ({
  phone: pilot,
  secondPhone: driver,
}) => {
  await startCrew(pilot, driver);
  await askDriver(pilot);
  await acceptChase(pilot, driver);
  await expect(getPartnerMarker(pilot)).toHaveAttribute("data-lat", String(DRIVER_POSITION.lat));

  await driver.setSimulator({ position: { ...DRIVER_POSITION, lat: 53.52 } });
  await expect(getPartnerMarker(pilot)).toHaveAttribute("data-lat", "53.52", { timeout: 10_000 });
});

test("a chase runs from the plan through ten minutes without signal to the recovery", async ({
  phone: pilot,
  secondPhone: driver,
}) => {
  test.slow();
  await startCrew(pilot, driver);
  await addPlan(pilot);
  await askDriver(pilot);
  await acceptChase(pilot, driver);
  await expect(driver.getText(/^Planned: launch/)).toBeVisible();

  await startRecording(pilot);
  await flyBalloon(pilot, 0, 1);
  await flyBalloon(pilot, 300, 6);
  await expect(driver.getText(/assumes they start down now/)).toBeVisible();
  await expect(driver.page.getByTestId("calibrated-ellipse").last()).toBeAttached();

  await pilot.setSimulator({ isOffline: true });
  await flyBalloon(pilot, 250, 10);
  await expect(driver.getText(/^Delayed/)).toBeVisible({ timeout: 40_000 });
  await pilot.setSimulator({ isOffline: false });
  await expect(driver.getText(/^Live/)).toBeVisible();
  await expect(driver.page.getByTestId("flown-track")).toHaveCount(1);

  await landBalloon(pilot);
  await pilot.tap("Confirm landing");
  await expect(driver.getText(/^On the ground at/)).toBeVisible();
  await driver.tap("Navigate to the pilot");
  const [{ summary }] = await driver.getOutputs("directions");
  const balloon = await getMarkerPosition(driver, "partner-marker");
  expect(summary.split(",").map(Number)).toEqual([
    expect.closeTo(balloon.lat, 3),
    expect.closeTo(balloon.lon, 3),
  ]);

  await driver.tap("Send: On my way");
  await pilot.openRoute("/crew");
  await expect(pilot.getText(/Test Driver: On my way/)).toBeVisible();
  await pilot.tap("Balloon recovered");
  await pilot.page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Balloon recovered" })
    .click();
  await expect(driver.getText("Test Pilot marked the balloon as recovered")).toBeVisible();
});

test("a group sees a live balloon until its pilot stops all sharing", async ({
  phone: pilot,
  secondPhone: viewer,
}) => {
  const { group } = await startCrew(pilot, viewer);
  await startRecording(pilot);
  await pilot.openRoute("/crew");
  await pilot.page.getByRole("switch", { name: "Morning crew" }).click();
  await viewer.openRoute(`/groups/${group.id}/map`);
  await expect(viewer.page.getByTestId("live-member")).toHaveCount(1);

  await pilot.tap("Stop all sharing");
  await expect(viewer.page.getByTestId("live-member")).toHaveCount(0);
});
