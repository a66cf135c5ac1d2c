import { expect, test } from "./support/fixtures";

const getGasMode = (phone) => phone.page.getByRole("radio", { name: /Gas pilot/ });

test("a purchase resumes the action that opened the Paywall", async ({ phone }) => {
  await phone.start({ route: "/settings" });
  await getGasMode(phone).click();
  await phone.tap("Subscribe");
  await expect(getGasMode(phone)).toBeChecked();
});

test("a purchase unlocks premium and lasts offline", async ({ phone }) => {
  await phone.start({ route: "/settings" });
  await phone.tap(/Driftline Premium/);
  await phone.tap("Subscribe");
  await expect(phone.getText(/Active until/)).toBeVisible();
  await phone.setSimulator({ isOffline: true });
  await phone.restart("/settings");
  await getGasMode(phone).click();
  await expect(getGasMode(phone)).toBeChecked();
});

test("a failed purchase gives the reason", async ({ phone }) => {
  await phone.start({ route: "/paywall", simulator: { billingOutcome: "failure" } });
  await phone.tap("Subscribe");
  await expect(phone.getText(/didn’t go through/)).toBeVisible();
});

test("after a lapse a premium action opens the Paywall", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/settings" });
  await phone.run("lapseSubscription");
  await expect(phone.getText(/Ended on/)).toBeVisible();
  await getGasMode(phone).click();
  await expect(phone.getButton("Subscribe")).toBeVisible();
});
