import { addMember, callServer, createGroup, signIn } from "./support/account";
import { expect, test } from "./support/fixtures";
import { flyBalloon, getInstrument, startRecording } from "./support/flight";
import { createGpxFile, getReplayLatitude, tapReplayChart } from "./support/logbook";

test("acceptance 6: a five-minute recording shows in the logbook with its duration, and replays", async ({
  phone,
}) => {
  await phone.start({ route: "/logbook" });
  await expect(phone.getText("No flights yet")).toBeVisible();
  await startRecording(phone);
  await flyBalloon(phone, 300, 5);
  await phone.tap("Stop recording");
  await phone.tap("End flight");
  await phone.tap("Save flight");
  await expect(phone.getButton("Play replay")).toBeVisible();
  await phone.tap("Back");

  await phone.openTab("Logbook");
  // The balloon also flies on in real time while the test taps.
  await phone.tap(/flight.*[56] min · /);
  const launchLatitude = await getReplayLatitude(phone);
  await phone.choose("10×");
  await phone.tap("Play replay");
  await expect.poll(() => getReplayLatitude(phone)).not.toBe(launchLatitude);
  await phone.choose("300×");
  await expect(phone.getButton("Play replay")).toBeVisible();
  const scrubber = phone.page.getByRole("slider", { name: "Time in the flight" });
  await expect(scrubber).toHaveAttribute("aria-valuetext", /^0:0[456]:\d\d$/);
});

test("an imported flight is shown in its own time zone, and is not imported twice", async ({
  phone,
}) => {
  await phone.start({ preferences: { mode: "driver" }, route: "/logbook" });
  const file = createGpxFile("Mass ascension");
  await phone.tap("Import GPX");
  await phone.pickFile("Choose a file", { ...file, buffer: file.buffer.subarray(0, 500) });
  await expect(phone.getText(/damaged or cut off at line \d/)).toBeVisible();
  await phone.pickFile("Choose another file", file);
  await expect(phone.getText("With 181 track points.")).toBeVisible();
  await phone.pickFile("Choose another file", file);
  await expect(phone.getText("1 flight is already in your logbook")).toBeVisible();

  await phone.tap("Open flight");
  await expect(phone.getText(/Sat 4 Oct 2025, 07:00 – 07:30 MDT/)).toBeVisible();
  await tapReplayChart(phone, 0.99);
  await expect(getInstrument(phone, "Time")).toHaveAccessibleName("Time: 07:30:00");
  expect(Number(await getReplayLatitude(phone))).toBeCloseTo(35.136, 3);

  await test.step("a corrected landing time counts in the flight, the totals and the CSV", async () => {
    await phone.tap("Edit flight");
    await phone.getField("Landing time").fill("6.50");
    await phone.tap("Save");
    await expect(phone.getText("Must be after the take-off")).toBeVisible();
    await phone.getField("Landing time").fill("7.45");
    await phone.tap("Save");
    await expect(phone.getText(/07:00 – 07:45 MDT.*Times corrected/s)).toBeVisible();
    await phone.tap("Back");
    await expect(getInstrument(phone, "Time aloft")).toHaveAccessibleName("Time aloft: 45 min");
    await phone.tap("Export logbook as CSV");
    await expect
      .poll(async () => (await phone.getOutputs("file")).at(-1)?.content)
      .toContain('"2025-10-04 07:00","2025-10-04 07:45"');
  });
});

test("a flight is renamed, found, exported and deleted", async ({ phone }) => {
  await phone.start({ route: "/logbook" });
  await phone.run("addSampleFlight", { ageDays: 2, name: "Lake crossing" });
  await phone.run("addSampleFlight", { name: "Checkride" });
  await phone.tap(/Checkride/);
  await phone.tap("Edit flight");
  await phone.getField("Name").fill("A & B");
  await phone.getField("Notes").fill("=Landed at Müller’s farm");
  await phone.tap("Save");
  await expect(phone.page.getByRole("heading", { name: "A & B" })).toBeVisible();
  await phone.tap(/Export GPX/);
  await expect
    .poll(async () => (await phone.getOutputs("file"))[0]?.content)
    .toContain("<name>A &amp; B</name>");

  await phone.tap("Back");
  await phone.tap("Export logbook as CSV");
  await expect.poll(async () => (await phone.getOutputs("file"))[1]?.content).toContain("'=Landed");
  await phone.getField("Search flights").fill("muller");
  await expect(getInstrument(phone, "Flights")).toHaveAccessibleName("Flights: 1");

  await phone.tap(/A & B/);
  await phone.tap("Delete flight");
  await phone.tap("Cancel");
  await phone.tap("Delete flight");
  await phone.tap(/^Delete$/);
  await phone.tap("Clear search");
  await expect(phone.getButton(/Lake crossing/)).toBeVisible();
  await expect(getInstrument(phone, "Flights")).toHaveAccessibleName("Flights: 1");
});

test("a member replays a shared flight until its pilot deletes it", async ({
  phone,
  secondPhone,
}) => {
  await phone.start({ isPremium: true, route: "/logbook" });
  await secondPhone.start({ preferences: { mode: "driver" }, route: "/groups" });
  const pilot = await signIn(phone, "Test Pilot");
  const group = await createGroup(pilot, "Club");
  await addMember(pilot, group, await signIn(secondPhone, "Test Driver"));
  const flightId = await phone.run("addSampleFlight", { name: "Lake crossing" });
  await phone.restart(`/logbook/${flightId}`);
  await phone.tap(/Share with groups/);
  await phone.page.getByRole("switch", { name: "Club" }).click();
  await expect(phone.getText(/^Shared$/)).toBeVisible();
  await phone.tap("Done");
  await expect(phone.getText("Shared with 1 group")).toBeVisible();

  await secondPhone.openRoute(`/shared-flight?pilotId=${pilot.account.id}&flightId=${flightId}`);
  await expect(secondPhone.getText(/Flown by Test Pilot/)).toBeVisible();
  await expect(secondPhone.getButton(/Delete|Edit/)).toBeHidden();
  const launchLatitude = await getReplayLatitude(secondPhone);
  await secondPhone.tap("Play replay");
  await expect.poll(() => getReplayLatitude(secondPhone)).not.toBe(launchLatitude);

  await phone.tap("Delete flight");
  await expect(phone.getText(/leaves every group/)).toBeVisible();
  await phone.tap(/^Delete$/);
  await expect(phone.getText("No flights yet")).toBeVisible();
  await expect
    .poll(
      async () => (await callServer(pilot.token, "GET", `/flights/${flightId}/shares`)).groupIds
    )
    .toEqual([]);
});
