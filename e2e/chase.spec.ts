import {
  acceptChase,
  askDriver,
  DRIVER_POSITION,
  getPartnerMarker,
  startCrew,
} from "./support/chase";
import { expect, test } from "./support/fixtures";
import { startRecording } from "./support/flight";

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
