import {
  callServer,
  confirmDialog,
  createUser,
  getDate,
  pickDate,
  requestMembership,
  signIn,
} from "../support/account";
import { expect, test } from "../support/fixtures";
import { flyBalloon, startRecording } from "../support/flight";

test("an organiser runs an event from its creation to the handover", async ({
  phone: organiser,
  secondPhone: pilot,
}) => {
  test.slow();
  await organiser.start({ isPremium: true, route: "/groups" });
  await pilot.start({ isPremium: true });
  const { token } = await signIn(organiser, "Test Organiser");
  await signIn(pilot, "Test Pilot");
  const liveMembers = organiser.page.getByTestId("live-member");
  const liveSwitch = pilot.page.getByRole("switch", { name: "Share my position" });

  await organiser.tap("Create group");
  await organiser.getField("Group name").fill("Autumn meet");
  await organiser.choose("Event");
  await organiser.tap("Create group");
  await organiser.tap(/Invite people/);
  await organiser.tap("Copy link");
  await organiser.tap("Back");
  const [group] = (await callServer(token, "GET", "/groups")).items;

  await test.step("approve, reject and remove people", async () => {
    const [{ summary: link }] = await organiser.getOutputs("clipboard");
    await pilot.openRoute(new URL(link).pathname);
    await pilot.tap("Ask to join");
    await requestMembership(await createUser("Unknown Pilot"), group);
    await requestMembership(await createUser("Test Driver", "driver"), group);
    await organiser.tap("Approve Test Pilot");
    await organiser.tap("Approve Test Driver");
    await organiser.tap("Reject Unknown Pilot");
    await confirmDialog(organiser, "Reject");
    await organiser.tap(/^Members/);
    await organiser.tap(/Test Driver/);
    await organiser.tap("Remove from group");
    await confirmDialog(organiser, "Remove from group");
    await organiser.tap("Back");
    await expect(organiser.getText("2 members")).toBeVisible();
  });

  await test.step("see a pilot only during a flight", async () => {
    await pilot.tap("Open group");
    await liveSwitch.click();
    await pilot.tap("Back");
    await organiser.tap(/Group map/);
    await expect(organiser.getText("No shared flights yet")).toBeVisible();
    await expect(liveMembers).toHaveCount(0);
    await startRecording(pilot);
    await flyBalloon(pilot, 0, 1);
    await flyBalloon(pilot, 300, 4);
    await organiser.choose("Test Pilot");
    await expect(organiser.getText(/^In the air · [\d,]+ m MSL/)).toBeVisible();
    await expect(organiser.page.getByTestId("flown-track")).toHaveCount(1);
    await organiser.tap(/^Back/);
  });

  await test.step("see nobody once the event has expired", async () => {
    await organiser.tap("Edit group");
    await organiser.tap(/First day/);
    await pickDate(organiser, group.startDate, getDate(-2));
    await organiser.tap(/Last day/);
    await pickDate(organiser, group.endDate, getDate(-1));
    await organiser.tap("Save");
    await expect(organiser.getText(/^Expired$/)).toBeVisible();
    await organiser.tap(/Group map/);
    await expect(liveMembers).toHaveCount(0);
    await organiser.tap(/^Back/);
  });

  await test.step("extend the event and hand it over", async () => {
    await organiser.tap(/^Extend group$/);
    await organiser.tap(/^Extend to/);
    await organiser.tap(/Hand over the group/);
    await organiser.tap(/Test Pilot/);
    await confirmDialog(organiser, "Make owner");
    await organiser.tap("Leave group");
    await confirmDialog(organiser, "Leave group");
    await expect(organiser.getText("No groups yet")).toBeVisible();
    await pilot.openRoute(`/groups/${group.id}`);
    await expect(pilot.getText(/^Owner$/)).toBeVisible();
    await expect(pilot.getText(/^Active$/)).toBeVisible();
  });
});
