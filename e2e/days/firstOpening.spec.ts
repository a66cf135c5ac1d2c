import { expect, test } from "../support/fixtures";

const CAPPADOCIA = { altitudeM: 1100, lat: 38.66, lon: 34.83 };

test("a new user with no signal and no detailed map sees where they are", async ({ phone }) => {
  await phone.start({ isFreshInstall: true, simulator: { isOffline: true, position: CAPPADOCIA } });
  await phone.tap("Continue");
  await phone.tap("Continue");
  await phone.tap("Allow location");

  await expect(phone.page.getByTestId("user-position")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "Nevşehir", exact: true })).toBeVisible();
  await expect(phone.getText("Power lines not shown")).toBeVisible();

  await phone.longPressMap();
  await expect(phone.page.getByTestId("planned-balloon")).toBeVisible();
});
