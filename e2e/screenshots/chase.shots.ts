import { confirmDialog, createGroup, signIn } from "../support/account";
import { captureScreen } from "../support/capture";
import { acceptChase, askDriver, DRIVER_POSITION, startCrew } from "../support/chase";
import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { addPlan, getMarkerPosition } from "../support/plan";

test("chase", async ({ phone: pilot, secondPhone: driver }) => {
  const { group } = await startCrew(pilot, driver);
  await addPlan(pilot);
  await captureScreen(driver, "chase-waiting");
  await askDriver(pilot);
  await captureScreen(pilot, "crew-waiting");
  await captureScreen(driver, "chase-request");
  await pilot.page.getByRole("switch", { name: "Morning crew" }).click();
  await acceptChase(pilot, driver);
  await expect(driver.getText(/^Planned: launch/)).toBeVisible();
  await captureScreen(driver, "chase-plan");

  // The flight fast-forwards the clock by this much.
  await pilot.run("advanceTime", -15 * 60_000);
  await startRecording(pilot);
  await flyBalloon(pilot, 0, 1);
  await flyBalloon(pilot, 600, 14);
  await expect(driver.getText(/assumes they start down now/)).toBeVisible();
  await captureScreen(driver, "chase-live");
  await driver.tap(/^More/);
  await expect(driver.getButton(/^Copy coordinates/)).toBeVisible();
  // A small screen has the message buttons in the menu, and any other screen behind it.
  await driver.getButton("Send: On my way").dispatchEvent("click");
  await captureScreen(driver, "chase-menu");
  await driver.tap("Close");
  await driver.openRoute(`/groups/${group.id}/map`);
  await driver.choose("Test Pilot");
  await captureScreen(driver, "group-map-live");
  await driver.tap(/^Back/);
  await pilot.openTab("Map");
  await captureScreen(pilot, "flight-map-with-driver");
  await pilot.run("setBalloon", { accuracyM: 80 });
  await flyBalloon(pilot, 600, 1);
  await captureScreen(pilot, "flight-map-warning-while-sharing");
  await pilot.run("setBalloon", { accuracyM: 5 });
  await pilot.openRoute("/crew");
  await captureScreen(pilot, "crew-active");
  await pilot.tap("Send: Need help");
  await expect(driver.getText(/Need help/)).toBeVisible();
  await captureScreen(driver, "chase-need-help");
  await pilot.tap("Send: Landing soon");
  await expect(driver.getText(/“Landing soon”/)).toBeVisible();
  await pilot.tap("Back");
  await pilot.openTab("Fly");
  await flyBalloon(pilot, 200, 6);
  await landBalloon(pilot);
  await pilot.tap("Confirm landing");
  await expect(driver.getText(/^On the ground since/)).toBeVisible();
  await expect(driver.getText(/“Landing soon”/)).toBeHidden();
  await captureScreen(driver, "chase-landed");
  await driver.setSimulator({ isOffline: true });
  await driver.run("advanceTime", 8 * 60_000);
  await expect(driver.getText(/^Signal lost/)).toBeVisible();
  await captureScreen(driver, "chase-signal-lost");
  const { lat, lon } = await getMarkerPosition(driver, "partner-marker");
  await driver.setSimulator({ position: { ...DRIVER_POSITION, lat: lat + 0.0007, lon } });
  await expect(driver.getButton("Balloon recovered")).toBeVisible();
  await captureScreen(driver, "chase-arrived");
  await driver.run("advanceTime", 10 * 3_600_000);
  await driver.setSimulator({ isForeground: false });
  await driver.setSimulator({ isForeground: true });
  await expect(driver.getText(/^The last flight landed/)).toBeVisible();
  await captureScreen(driver, "chase-old-flight");
  await driver.run("advanceTime", -10 * 3_600_000);
  await driver.setSimulator({ isForeground: false });
  await driver.setSimulator({ isForeground: true, isOffline: false });
  await driver.tap("Balloon recovered");
  await confirmDialog(driver, "Balloon recovered");
  await expect(driver.getText(/clock is .* fast/)).toBeVisible();
  await captureScreen(driver, "chase-clock-fast");
  await pilot.openRoute("/crew");
  await captureScreen(pilot, "crew-ask-again");
});

test("new driver", async ({ phone }) => {
  await phone.start({
    preferences: { mode: "driver" },
    route: "/chase",
    simulator: { permission: "denied" },
  });
  await signIn(phone, "Test Driver");
  await expect(phone.getText("Join your pilot’s group")).toBeVisible();
  await captureScreen(phone, "chase-no-group-no-location");
});

test("fiesta", async ({ phone }) => {
  await phone.start({ isPremium: true });
  const pilot = await signIn(phone, "Test Pilot");
  const group = await createGroup(pilot, "Autumn fiesta", { type: "event" });
  await phone.openRoute(`/groups/${group.id}/map`);
  await expect(phone.getText("No shared flights yet")).toBeVisible();
  // The server's empty answers can still be on their way, and replace the sample.
  await expect(async () => {
    await phone.run("showSampleFiesta", { groupId: group.id, pilotCount: 550 });
    await expect(phone.page.getByTestId("shared-track")).toHaveCount(550);
    await expect(phone.getText("550 live now")).toBeVisible();
  }).toPass();
  await captureScreen(phone, "group-map-fiesta");
  await phone.tap("Find a pilot");
  await phone.getField("Pilot’s name").fill("pilot 43");
  await captureScreen(phone, "group-map-search");
  await phone.tap("Test Pilot 431");
  await expect(phone.page.getByTestId("shared-track")).toHaveCount(1);
});
