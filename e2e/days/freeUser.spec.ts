import { expect, test } from "../support/fixtures";
import { recordFlight } from "../support/flight";

const ALICE_SPRINGS = { altitudeM: 545, lat: -23.83, lon: 133.88 };

test("a free user plans without location, then flies offline with no detailed map", async ({
  phone,
}) => {
  await phone.start({ isFreshInstall: true, simulator: { position: ALICE_SPRINGS } });

  await test.step("plans with location off", async () => {
    await phone.tap("Continue");
    await phone.tap("Continue");
    await phone.tap("Not now");
    await phone.openTab("Plan");
    await phone.tap("Choose launch point");
    await phone.getField("Coordinates").fill("23.83 S, 133.88 E");
    await phone.tap("Launch from here");
    await expect(phone.getText(/^Lands [\d.]+ km/)).toBeVisible();
  });

  await test.step("meets the Paywall, and leaves it with the plan intact", async () => {
    await phone.tap("Add step");
    await expect(phone.getButton("Subscribe")).toBeVisible();
    await phone.tap("Close");
    await expect(phone.getText(/^Lands [\d.]+ km/)).toBeVisible();
  });

  await test.step("allows location and records offline", async () => {
    await phone.setSimulator({ isOffline: true });
    await phone.openTab("Fly");
    await phone.tap("Allow location");
    await recordFlight(phone);
    await phone.tap("Save flight");
  });

  await test.step("exports the flight", async () => {
    await phone.tap(/Export GPX/);
    await expect.poll(() => phone.getOutputs("file")).toHaveLength(1);
  });
});
