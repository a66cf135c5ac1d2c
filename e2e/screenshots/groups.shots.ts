import { readFileSync } from "node:fs";
import {
  addMember,
  callServer,
  createEmail,
  createGroup,
  createUser,
  getDate,
  requestMembership,
  signIn,
} from "../support/account";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

async function shareSampleFlight(phone, options) {
  await phone.openRoute(`/share-flight?flightId=${await phone.run("addSampleFlight", options)}`);
  await phone.page.getByRole("switch", { name: "Tollense morning crew" }).click();
  await expect(phone.getText(/^Shared$/)).toBeVisible();
}

test("sign-in and account", async ({ phone }) => {
  await phone.start({ route: "/groups" });
  await captureScreen(phone, "groups-signed-out");
  await phone.tap("Sign in");
  await phone.tap("Send code");
  await captureScreen(phone, "sign-in-email");
  const email = createEmail();
  await phone.getField("Email address").fill(email);
  await phone.tap("Send code");
  const { code } = await callServer(null, "GET", `/dev/codes?email=${email}`);
  await phone.getField("Code").fill(code === "000000" ? "111111" : "000000");
  await phone.tap(/^Sign in$/);
  await captureScreen(phone, "sign-in-wrong-code");
  await phone.getField("Code").fill(code);
  await phone.tap(/^Sign in$/);
  await phone.getField("Your name").fill("Test Pilot");
  await captureScreen(phone, "sign-in-name");
  await phone.tap("Done");
  await expect(phone.getText("No groups yet")).toBeVisible();
  await captureScreen(phone, "groups-empty");
  await phone.openRoute("/account");
  await captureScreen(phone, "account");
  await phone.tap("Delete account");
  await captureScreen(phone, "account-delete");
  await phone.tap("Delete account");
  await expect(phone.getText("Your account is deleted.")).toBeVisible();
  await phone.openRoute("/about");
  await captureScreen(phone, "about");
});

test("joining", async ({ phone }) => {
  const group = await createGroup(
    await createUser("Test Organiser"),
    "Mecklenburg lakes balloon meet",
    { type: "event" }
  );
  await phone.start({ route: "/scan" });
  await captureScreen(phone, "scan");
  await phone.setSimulator({ isCameraAllowed: false });
  await phone.restart("/scan");
  await captureScreen(phone, "scan-camera-denied");
  await phone.getField("Invite code").fill("AAAAA-AAAAA");
  await phone.tap("Find group");
  await expect(phone.getText("Invite not found")).toBeVisible();
  await captureScreen(phone, "join-invalid");
  await signIn(phone, "Test Driver");
  await phone.openRoute(`/join/${group.invite.code}`);
  await expect(phone.getButton("I’m a driver")).toBeVisible();
  await captureScreen(phone, "join-premium");
  await phone.tap("I’m a driver");
  await phone.tap("Ask to join");
  await expect(phone.getText(/Request sent/)).toBeVisible();
  await captureScreen(phone, "join-requested");
  await phone.tap("Done");
  await phone.openTab("Chase");
  await captureScreen(phone, "chase-unapproved");
});

test("groups", async ({ phone, secondPhone }) => {
  await phone.start({ isPremium: true });
  await secondPhone.start({ isPremium: true });
  const owner = await signIn(phone, "Test Pilot");
  const organiser = await createUser("Test Organiser");
  const group = await createGroup(owner, "Tollense morning crew");
  await createGroup(owner, "Winter meet", { endDate: getDate(-3), type: "event" });
  const event = await createGroup(organiser, "Mecklenburg lakes balloon meet", { type: "event" });
  await callServer(organiser.token, "POST", `/groups/${event.id}/invitations`, {
    email: owner.account.email,
  });
  await addMember(owner, group, await signIn(secondPhone, "Second Pilot"));
  await addMember(owner, group, await createUser("Test Driver", "driver"));
  await requestMembership(await createUser("Student Pilot"), group);
  await requestMembership(await createUser("Weekend Driver", "driver"), group);
  await shareSampleFlight(secondPhone, { ageDays: 3, bearingDeg: 50, name: "Training flight" });
  await secondPhone.page.close();
  await shareSampleFlight(phone, { name: "Lake crossing" });
  await captureScreen(phone, "share-flight");
  await phone.tap("Done");
  await phone.openTab("Groups");
  await captureScreen(phone, "groups");
  await phone.tap("Create group");
  await phone.pickFile("Add a picture", {
    buffer: readFileSync("assets/images/icon.png"),
    mimeType: "image/png",
    name: "picture.png",
  });
  await phone.getField("Group name").fill("Balloon school");
  await captureScreen(phone, "group-editor");
  await phone.tap("Create group");
  await expect(phone.getText(/^Active$/)).toBeVisible();
  await phone.tap("Back");
  await phone.tap(/Tollense morning crew/);
  await captureScreen(phone, "group");
  for (const [label, name] of [
    [/Group map/, "group-map"],
    [/Shared flights/, "group-flights"],
    [/Invite people/, "group-invite"],
    [/Hand over the group/, "group-transfer"],
  ]) {
    await phone.tap(label);
    await captureScreen(phone, name);
    await phone.tap(/^Back/);
  }
  await phone.openRoute("/choose-driver");
  await expect(phone.getButton(/Test Driver/)).toBeVisible();
  await captureScreen(phone, "choose-driver");
  await phone.tap("Close");
  await phone.tap(/^Members/);
  await captureScreen(phone, "group-members");
  await phone.tap(/Test Driver/);
  await captureScreen(phone, "group-member-actions");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.tap(/Winter meet/);
  await captureScreen(phone, "group-expired");
  await phone.tap(/^Extend group$/);
  await captureScreen(phone, "group-extend");
  await phone.setSimulator({ isOffline: true });
  await phone.tap(/^Extend to/);
  await phone.tap("Back");
  await captureScreen(phone, "groups-offline");
});
