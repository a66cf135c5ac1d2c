import { readFileSync } from "node:fs";
import { createRecord } from "@/__tests__/support/planRecords";
import { createBriefingHtml } from "@/components/plan/briefing/briefingHtml";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import {
  deleteSavedPlan,
  deleteSavedPlans,
  listSavedPlans,
  readSavedPlan,
  writeSavedPlan,
} from "@/services/plans/savedPlans";
import { getFormatter } from "@/store/usePreferencesStore";

const RECORD = createRecord();

describe("saved plans", () => {
  it("reads back what was saved", async () => {
    const files = createMemoryFiles();

    await writeSavedPlan(files, "a", "Morning", RECORD);

    expect(await readSavedPlan(files, "a")).toMatchObject({
      record: JSON.parse(JSON.stringify(RECORD)),
      summary: { name: "Morning" },
    });
  });

  it("lists the most recently saved plan first", async () => {
    const files = createMemoryFiles();
    await writeSavedPlan(files, "a", "Older", RECORD);
    await writeSavedPlan(files, "b", "Newer", { ...RECORD, recordedAt: RECORD.recordedAt + 1 });

    const { summaries } = await listSavedPlans(files);

    expect(summaries.map(({ name }) => name)).toEqual(["Newer", "Older"]);
  });

  it("reports a damaged plan and lists the others", async () => {
    const files = createMemoryFiles();
    await writeSavedPlan(files, "a", "Intact", RECORD);
    await files.write("plans/b/summary.json", '{"version":1,"cont');

    expect(await listSavedPlans(files)).toMatchObject({
      summaries: [{ name: "Intact" }],
      unreadableIds: ["b"],
    });
  });

  it.each([undefined, 7, [], { name: "Partial" }])("reports a summary of %j", async (content) => {
    const files = createMemoryFiles();
    await files.write("plans/a/summary.json", JSON.stringify({ content, version: 1 }));

    expect(await listSavedPlans(files)).toEqual({ summaries: [], unreadableIds: ["a"] });
  });

  it("rejects a record without a track", async () => {
    const files = createMemoryFiles();
    await writeSavedPlan(files, "a", "Morning", RECORD);
    const content = { ...RECORD, track: [] };
    await files.write("plans/a/record.json", JSON.stringify({ content, version: 1 }));

    await expect(readSavedPlan(files, "a")).rejects.toThrow("plans/a/record.json");
  });

  it("deletes a damaged plan and keeps the others", async () => {
    const files = createMemoryFiles();
    await writeSavedPlan(files, "a", "Intact", RECORD);
    await files.write("plans/b/summary.json", "{");

    await deleteSavedPlans(files, (await listSavedPlans(files)).unreadableIds);

    expect(await listSavedPlans(files)).toMatchObject({
      summaries: [{ name: "Intact" }],
      unreadableIds: [],
    });
  });

  it("deletes one plan and keeps the other", async () => {
    const files = createMemoryFiles();
    await writeSavedPlan(files, "a", "Deleted", RECORD);
    await writeSavedPlan(files, "b", "Kept", RECORD);

    await deleteSavedPlan(files, "a");

    expect((await listSavedPlans(files)).summaries).toMatchObject([{ name: "Kept" }]);
  });

  it("reads nothing outside the plans directory for an id from a link", async () => {
    const files = createMemoryFiles();
    const readText = jest.spyOn(files, "readText");

    await readSavedPlan(files, "../flights");

    expect(readText).toHaveBeenCalledWith("plans/%2E%2E%2Fflights/summary.json");
  });

  it("opens a plan in format version 1 and briefs it", async () => {
    const files = createMemoryFiles();
    for (const name of ["record.json", "summary.json"]) {
      await files.write(
        `plans/sample/${name}`,
        readFileSync(`__tests__/fixtures/formats/v1/savedPlan/${name}`, "utf8")
      );
    }

    const { record, summary } = await readSavedPlan(files, "sample");
    const html = createBriefingHtml(
      { hasEllipses: true, name: summary.name, record },
      getFormatter()
    );

    expect(summary).toMatchObject({ durationMin: 5, name: "Short hop" });
    expect(html).toContain("Load 520 of 825 kg");
    expect(html).not.toMatch(/undefined|NaN/);
  });
});
