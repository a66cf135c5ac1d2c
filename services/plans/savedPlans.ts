import {
  type PlanRecord,
  type SavedPlanSummary,
  summarizePlan,
} from "@/domain/planning/planRecord";
import { isPlanRecord, isPlanSummary } from "@/domain/planning/planRecordShape";
import type { FileStore } from "@/services/files";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";

// Each plan is a directory with a small summary for the list, and its record.
const PLANS_DIRECTORY = "plans";

export interface SavedPlan {
  record: PlanRecord;
  summary: SavedPlanSummary;
}

export interface SavedPlanList {
  /** The most recently saved first. */
  summaries: SavedPlanSummary[];
  /** Their files are left as they are. */
  unreadableIds: string[];
}

/** An id can come from a link, so it is encoded to stay one path segment. */
function getPlanDirectory(id: string): string {
  return `${PLANS_DIRECTORY}/${encodeURIComponent(id).replaceAll(".", "%2E")}`;
}

/** Returns null for a missing file, and rejects for content that fails `isValid`. */
async function readPlanFile<Content>(
  files: FileStore,
  path: string,
  isValid: (content: Content) => boolean
): Promise<Content | null> {
  const content = await readVersionedFile<Content>(files, path);
  if (content !== null && !(content && isValid(content))) {
    throw new Error(`${path} lacks a required field or has one of the wrong type.`);
  }
  return content;
}

function readSummary(files: FileStore, id: string): Promise<SavedPlanSummary | null> {
  return readPlanFile<SavedPlanSummary>(
    files,
    `${getPlanDirectory(id)}/summary.json`,
    isPlanSummary
  );
}

export function writeSummary(files: FileStore, summary: SavedPlanSummary): Promise<void> {
  return writeVersionedFile(files, `${getPlanDirectory(summary.id)}/summary.json`, summary);
}

/** Creates or replaces a plan. The summary is written last, so the list never names a missing record. */
export async function writeSavedPlan(
  files: FileStore,
  id: string,
  name: string,
  record: PlanRecord
): Promise<void> {
  await writeVersionedFile(files, `${getPlanDirectory(id)}/record.json`, record);
  await writeSummary(files, summarizePlan(id, name, record));
}

/** Returns null for a plan that does not exist, and rejects for one that is damaged. */
export async function readSavedPlan(files: FileStore, id: string): Promise<SavedPlan | null> {
  const summary = await readSummary(files, id);
  const record = await readPlanFile<PlanRecord>(
    files,
    `${getPlanDirectory(id)}/record.json`,
    isPlanRecord
  );
  return summary && record && { record, summary };
}

export async function listSavedPlans(files: FileStore): Promise<SavedPlanList> {
  const directories = (await files.list(PLANS_DIRECTORY)).filter((entry) => entry.isDirectory);
  const reads = await Promise.allSettled(directories.map(({ name }) => readSummary(files, name)));
  const summaries = reads.flatMap((read) => (read.status === "fulfilled" && read.value) || []);
  return {
    summaries: summaries.sort((first, second) => second.savedAt - first.savedAt),
    unreadableIds: directories
      .filter((_, index) => reads[index].status === "rejected")
      .map(({ name }) => name),
  };
}

export function deleteSavedPlan(files: FileStore, id: string): Promise<void> {
  return files.delete(getPlanDirectory(id));
}

export async function deleteSavedPlans(files: FileStore, ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => deleteSavedPlan(files, id)));
}
