import { createGroup, signIn } from "./support/account";
import { SERVER_URL } from "./support/configuration";
import { expect, test } from "./support/fixtures";

test("a server that answers with an error page leaves the last answer on screen, with its age", async ({
  phone,
}) => {
  await phone.start({ isPremium: true });
  await createGroup(await signIn(phone, "Test Pilot"), "Morning crew");
  await phone.openTab("Groups");
  await expect(phone.getText("Morning crew")).toBeVisible();

  await phone.page.route(`${SERVER_URL}/**`, (route) =>
    route.fulfill({ body: "<h1>Bad gateway</h1>", contentType: "text/html", status: 502 })
  );
  await phone.restart("/groups");
  await expect(phone.getText(/Showing what it said .* ago/)).toBeVisible();
  await expect(phone.getText("Morning crew")).toBeVisible();
});

test("a setting changed on a full disk is reported, and saved once there is space", async ({
  phone,
}) => {
  await phone.start({ route: "/settings" });
  await phone.setSimulator({ isDiskFull: true });
  await phone.choose("Imperial");
  await expect(phone.getText(/aren’t saved yet/)).toBeVisible();

  await phone.setSimulator({ isDiskFull: false });
  await phone.tap("Try again");
  await expect(phone.getText(/aren’t saved yet/)).toBeHidden();
  await phone.restart("/settings");
  await expect(phone.page.getByRole("radio", { name: "Imperial" })).toBeChecked();
});

test("a truncated stored value is reported, and the app still opens", async ({ phone }) => {
  await phone.start();
  await phone.page.evaluate(() => localStorage.setItem("store/homeGroup", '{"state":{"gro'));
  await phone.restart();
  await expect(phone.getText(/was damaged/)).toBeVisible();
  await expect(phone.page.getByTestId("map")).toBeVisible();
});
