import {
  addMember,
  callServer,
  confirmDialog,
  createGroup,
  createUser,
  getDate,
  pickDate,
  requestMembership,
  signIn,
  signInWithCode,
} from "./support/account";
import { expect, test } from "./support/fixtures";

function getShareSwitch(phone, groupName) {
  return phone.page.getByRole("switch", { name: groupName });
}

test("acceptance 7: unsharing a flight from one group leaves it in the other", async ({
  phone,
  secondPhone,
}) => {
  await phone.start({ isPremium: true });
  await secondPhone.start({ preferences: { mode: "driver" } });
  const pilot = await signIn(phone, "Test Pilot");
  const viewer = await signIn(secondPhone, "Test Driver");
  const groups = [await createGroup(pilot, "Group A"), await createGroup(pilot, "Group B")];
  for (const group of groups) {
    await addMember(pilot, group, viewer);
  }
  const flightId = await phone.run("addSampleFlight", { name: "Lake crossing" });

  await phone.openRoute(`/share-flight?flightId=${flightId}`);
  await getShareSwitch(phone, "Group A").click();
  await getShareSwitch(phone, "Group B").click();
  await expect(phone.page.getByText("Shared", { exact: true })).toHaveCount(2);
  await getShareSwitch(phone, "Group A").click();
  await expect(phone.getText("Not shared")).toBeVisible();

  await secondPhone.openTab("Groups");
  await secondPhone.tap(/Group B/);
  await secondPhone.tap(/Shared flights/);
  await expect(secondPhone.getText("Test Pilot · Lake crossing")).toBeVisible();
  await secondPhone.tap("Back");
  await secondPhone.tap("Back");
  await secondPhone.tap(/Group A/);
  await secondPhone.tap(/Shared flights/);
  await expect(secondPhone.getText("No shared flights yet")).toBeVisible();
});

test("acceptance 8: a group that ended yesterday is read-only until it is extended", async ({
  phone,
  secondPhone,
}) => {
  await phone.start({ isPremium: true });
  await secondPhone.start({ isPremium: true });
  const owner = await signIn(phone, "Test Organiser");
  const group = await createGroup(owner, "Spring meet");
  await addMember(owner, group, await signIn(secondPhone, "Test Pilot"));
  const flightId = await secondPhone.run("addSampleFlight");

  await phone.openTab("Groups");
  await phone.tap(/Spring meet/);
  await phone.tap("Edit group");
  await phone.tap(/Last day/);
  await pickDate(phone, group.endDate, getDate(-1));
  await phone.tap("Save");
  await expect(phone.getText(/^Expired$/)).toBeVisible();
  await secondPhone.restart(`/share-flight?flightId=${flightId}`);
  await expect(getShareSwitch(secondPhone, "Spring meet")).toBeDisabled();

  await phone.tap(/^Extend group$/);
  await phone.tap(/^Extend to/);
  await expect(phone.getText(/^Active$/)).toBeVisible();
  await secondPhone.restart(`/share-flight?flightId=${flightId}`);
  await getShareSwitch(secondPhone, "Spring meet").click();
  await expect(secondPhone.getText(/^Shared$/)).toBeVisible();
});

test("acceptance 9: scanning the group's QR code leads to an approved membership", async ({
  phone,
  secondPhone,
}) => {
  await phone.start({ isPremium: true });
  await secondPhone.start({ preferences: { mode: "driver" } });
  await signIn(phone, "Test Pilot");
  await signIn(secondPhone, "Test Driver");
  await phone.openTab("Groups");
  await phone.tap("Create group");
  await phone.getField("Group name").fill("Morning crew");
  await phone.tap("Create group");
  await phone.tap(/Invite people/);
  const qrImage = await phone.page.getByRole("img", { name: /QR code/ }).screenshot();

  await secondPhone.openTab("Groups");
  await secondPhone.tap("Scan QR code");
  await secondPhone.page.getByTestId("camera").waitFor();
  await secondPhone.run("scanImage", `data:image/png;base64,${qrImage.toString("base64")}`);
  await secondPhone.tap("Ask to join");
  await expect(secondPhone.getText(/Request sent/)).toBeVisible();

  await phone.tap("Back");
  await phone.tap("Approve Test Driver");
  await phone.tap(/^Members/);
  await expect(phone.getText("Driver · Active")).toBeVisible();
});

test("a group created offline is sent after a restart", async ({ phone }) => {
  await phone.start({ isPremium: true });
  const { token } = await signIn(phone, "Test Pilot");
  await phone.openTab("Groups");
  await expect(phone.getText("No groups yet")).toBeVisible();
  await phone.setSimulator({ isOffline: true });
  await phone.tap("Create group");
  await phone.getField("Group name").fill("Offline crew");
  await phone.tap("Create group");
  await phone.restart("/groups");
  await expect(phone.getText("Pending")).toBeVisible();

  await phone.setSimulator({ isOffline: false });
  await expect(phone.getText("Pending")).toBeHidden();
  expect((await callServer(token, "GET", "/groups")).items).toMatchObject([
    { name: "Offline crew" },
  ]);
});

test("a 401 returns to sign-in and keeps the queued change", async ({ phone }) => {
  await phone.start({ isPremium: true });
  const user = await signIn(phone, "Test Pilot");
  await createGroup(user, "First name");
  await phone.openTab("Groups");
  await phone.tap(/First name/);
  await phone.setSimulator({ isOffline: true });
  await phone.tap("Edit group");
  await phone.getField("Group name").fill("Second name");
  await phone.tap("Save");
  await callServer(user.token, "POST", "/auth/sign-out");
  await phone.setSimulator({ isOffline: false });

  await expect(phone.getText(/to send 1 waiting change/)).toBeVisible();
  await signInWithCode(phone, user.account.email);
  await expect(phone.getText("Second name")).toBeVisible();
  await expect(phone.getText(/^Active$/)).toBeVisible();
});

test("Approve all works offline, and leaves out a request that it did not count", async ({
  phone,
}) => {
  await phone.start({ isPremium: true });
  const owner = await signIn(phone, "Test Organiser");
  const group = await createGroup(owner, "Autumn meet", { type: "event" });
  for (let index = 0; index < 7; index += 1) {
    await requestMembership(await createUser(`Test Pilot ${index}`), group);
  }
  await phone.openTab("Groups");
  await phone.tap(/Autumn meet/);
  await phone.tap("Approve all 7");
  await requestMembership(await createUser("Late Pilot"), group);
  await expect(phone.getText("8 requests")).toBeAttached();
  await phone.setSimulator({ isOffline: true });
  await confirmDialog(phone, "Approve all 7");
  await expect(phone.getText("8 members")).toBeVisible();

  await phone.restart();
  await phone.setSimulator({ isOffline: false });
  await expect
    .poll(() => callServer(owner.token, "GET", `/groups/${group.id}`))
    .toMatchObject({ memberCount: 8, requestCount: 1 });
});
