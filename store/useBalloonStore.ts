import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { createPersistedStore } from "./persistence";
import { upsertById } from "./upsertById";

interface BalloonState {
  deleteProfile: (id: string) => void;
  profiles: BalloonProfile[];
  /** Replaces the profile with the same id, or adds it. */
  saveProfile: (profile: BalloonProfile) => void;
}

export const useBalloonStore = createPersistedStore<BalloonState>(
  { name: "balloons", version: 1 },
  (set) => ({
    profiles: [],
    saveProfile: (profile) => set(({ profiles }) => ({ profiles: upsertById(profiles, profile) })),
    deleteProfile: (id) =>
      set(({ profiles }) => ({ profiles: profiles.filter((profile) => profile.id !== id) })),
  })
);
