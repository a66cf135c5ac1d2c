import {
  callServer,
  confirmDialog,
  createEmail,
  createGroup,
  signIn,
  signInWithCode,
} from "../support/account";
import { acceptChase, askDriver, DRIVER_POSITION } from "../support/chase";
import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { addPlan, getMarkerPosition } from "../support/plan";

test("a driver goes from an invite link through a chase with lost signal to the next flight", async ({
  phone: pilot,
  secondPhone: driver,
}) => {
  test.slow();
  await pilot.start({ isPremium: true });
  const owner = await signIn(pilot, "Test Pilot");
  const group = await createGroup(owner, "Morning crew");

  await test.step("join from a fresh install", async () => {
    const email = createEmail();
    await driver.start({
      isFreshInstall: true,
      route: `/join/${group.invite.code}`,
      simulator: { position: DRIVER_POSITION },
    });
    await driver.tap("Sign in to join");
    await signInWithCode(driver, email, ` ${email.toUpperCase()} `);
    await driver.getField("Your name").fill("Test Driver");
    await driver.tap("Done");
    await driver.tap("I’m a driver");
    await driver.tap("Ask to join");
    await expect(driver.getText(/Request sent/)).toBeVisible();
    await driver.tap("Done");
    await driver.tap("Continue");
    await driver.tap("Continue");
    await driver.tap("Allow location");
    await driver.openTab("Chase");
    await expect(driver.getText(/Once an admin of Morning crew/)).toBeVisible();
    const membersPath = `/groups/${group.id}/members`;
    const { items } = await callServer(owner.token, "GET", `${membersPath}?state=requested`);
    await callServer(owner.token, "POST", `${membersPath}/${items[0].userId}/approve`);
    await expect(driver.getText("No pilot to chase yet")).toBeVisible();
  });

  await test.step("see the plan, then the flight", async () => {
    await addPlan(pilot);
    await askDriver(pilot);
    await acceptChase(pilot, driver);
    await expect(driver.getText(/^Planned: launch/)).toBeVisible();
    await startRecording(pilot);
    await flyBalloon(pilot, 0, 1);
    await flyBalloon(pilot, 300, 6);
    await expect(driver.getText(/assumes they start down now/)).toBeVisible();
    await expect(driver.page.getByTestId("calibrated-ellipse").last()).toBeAttached();
  });

  await test.step("lose the signal on both sides for ten minutes", async () => {
    await driver.setSimulator({ isOffline: true });
    await pilot.setSimulator({ isOffline: true });
    await flyBalloon(pilot, 250, 10);
    await driver.run("advanceTime", 10 * 60_000);
    await expect(driver.getText(/^Signal lost/)).toBeVisible();
    await expect(driver.getText(/^Last known landing area/)).toBeVisible();
    await pilot.setSimulator({ isOffline: false });
    await driver.setSimulator({ isOffline: false });
    await expect(driver.getText(/^Live/)).toBeVisible();
    await expect(driver.page.getByTestId("flown-track")).toHaveCount(1);
  });

  await test.step("navigate to the landed balloon", async () => {
    await landBalloon(pilot);
    await pilot.tap("Confirm landing");
    await driver.tap("Navigate to the pilot");
    const [{ summary }] = await driver.getOutputs("directions");
    const { lat, lon } = await getMarkerPosition(driver, "partner-marker");
    expect(summary.split(",").map(Number)).toEqual([
      expect.closeTo(lat, 3),
      expect.closeTo(lon, 3),
    ]);
    await driver.tap("Send: On my way");
    await expect(pilot.getText("Test Driver: On my way")).toBeVisible();
    await pilot.tap("Save flight");
    await driver.setSimulator({ position: { ...DRIVER_POSITION, lat, lon } });
    await driver.tap("Balloon recovered");
    await confirmDialog(driver, "Balloon recovered");
    await expect(driver.getText("Nobody sees your position")).toBeVisible();
  });

  await test.step("start afresh for the evening flight", async () => {
    await pilot.openRoute("/crew");
    await expect(pilot.getText("Test Driver marked the balloon as recovered")).toBeVisible();
    await pilot.tap(/Ask Test Driver again/);
    await driver.tap("Accept");
    await expect(driver.getText(/^Planned: launch/)).toBeVisible();
    await expect(driver.page.getByTestId("flown-track")).toHaveCount(0);
  });
});
