import { expect, test } from "./support/fixtures";

test("acceptance 1: a fresh install opens the map, with no flights and no profiles", async ({
  phone,
}) => {
  await phone.start({ isFreshInstall: true });
  await phone.tap("Continue");
  await phone.tap("Continue");
  await phone.tap("Allow location");
  await expect(phone.page.getByTestId("map")).toBeVisible();

  await phone.openTab("Logbook");
  await expect(phone.getText("No flights yet")).toBeVisible();

  await phone.openTab("Plan");
  await phone.tap("Balloons");
  await expect(phone.getText("No balloons yet")).toBeVisible();
  await expect(phone.getButton("Create profile")).toBeVisible();
});

test("the system's back gesture returns to the previous onboarding step", async ({ phone }) => {
  await phone.start({ isFreshInstall: true });
  await phone.tap("Continue");
  await phone.choose("Imperial");
  await phone.tap("Continue");
  await expect(phone.getText("Your position")).toBeVisible();
  await phone.page.goBack();
  await expect(phone.page.getByRole("radio", { name: "Imperial" })).toBeChecked();
});
