import type { SavedPlanSummary } from "@/domain/planning/planRecord";
import { type Formatter, formatCount, formatDuration, formatTime } from "./formatter";

export const savedPlanText = {
  title: "Saved plans",
  plan: "Saved plan",
  empty: {
    title: "No saved plans yet",
    body: "Save a plan the evening before, then rerun it with the morning’s winds to see how far the landing moved.",
    action: "Make a plan",
  },
  listFailed: { title: "Your plans couldn’t be read", body: "Nothing has been deleted." },
  unreadable: (count: number): string =>
    `${formatCount(count, "plan")} couldn’t be read. The files are kept.`,
  deleteUnreadable: {
    title: (count: number): string => `Delete ${formatCount(count, "plan")} that couldn’t be read?`,
    body: "This can’t be undone. Your other plans stay.",
  },
  missing: {
    title: "This plan can’t be opened",
    body: "It has been deleted, or its file is damaged.",
  },
  writeFailed: "That wasn’t saved. The phone may be full: free some space and try again.",
  save: "Save plan",
  saveAsNew: "Save as a new plan",
  replace: (name: string): string => `Replace ${name}`,
  name: "Plan name",
  options: (name: string): string => `Options for ${name}`,
  edit: "Edit in Plan",
  opened: (name: string): string => `${name} is now your plan`,
  rename: "Rename",
  duplicate: "Duplicate",
  copyName: (name: string): string => `${name} (copy)`,
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteBody: "Its track and winds are deleted with it.",
  landing: (coordinates: string, winds: string): string => `Lands at ${coordinates}\n${winds}`,
  rerun: {
    action: "Rerun with fresh winds",
    moved: (displacement: string): string => `Now lands ${displacement}`,
    comparison: (winds: string, newLaunch: string | null): string =>
      `${newLaunch ? `The launch moved to ${newLaunch}. ` : ""}The saved track is dashed. ${winds}.`,
    keep: "Keep the new result",
    failed: "The plan couldn’t be rerun. Try again.",
  },
};

export function describeSavedPlan(summary: SavedPlanSummary, format: Formatter): string {
  const { distanceM, durationMin, launchTime, timeZone } = summary;
  const launch = `${formatTime(launchTime, "day", timeZone)}, ${formatTime(launchTime, "time", timeZone)}`;
  return `${launch}\n${formatDuration(durationMin)} · ${format.distance(distanceM).text}`;
}
