import type { LaunchSite } from "@/domain/planning/launchSite";
import { createPersistedStore } from "./persistence";
import { upsertById } from "./upsertById";

interface LaunchSiteState {
  deleteSite: (id: string) => void;
  /** Replaces the site with the same id, or adds it. */
  saveSite: (site: LaunchSite) => void;
  sites: LaunchSite[];
}

export const useLaunchSiteStore = createPersistedStore<LaunchSiteState>(
  { name: "launchSites", version: 1 },
  (set) => ({
    sites: [],
    saveSite: (site) => set(({ sites }) => ({ sites: upsertById(sites, site) })),
    deleteSite: (id) => set(({ sites }) => ({ sites: sites.filter((site) => site.id !== id) })),
  })
);
