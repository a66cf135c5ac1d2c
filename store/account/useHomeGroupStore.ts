import { createPersistedStore } from "@/store/persistence";

/** The group whose tracks and live balloons also appear on the home map. */
export const useHomeGroupStore = createPersistedStore<{ groupId: string | null }>(
  { name: "homeGroup", version: 1 },
  () => ({ groupId: null })
);
