import type { PilotPlace } from "@/domain/assessment/pilotPlace";
import { createPersistedStore } from "./persistence";
import { upsertById } from "./upsertById";

interface PilotPlaceState {
  deletePlace: (id: string) => void;
  places: PilotPlace[];
  savePlace: (place: PilotPlace) => void;
}

export const usePilotPlaceStore = createPersistedStore<PilotPlaceState>(
  { name: "pilotPlaces", version: 1 },
  (set) => ({
    places: [],
    deletePlace: (id) =>
      set(({ places }) => ({ places: places.filter((place) => place.id !== id) })),
    savePlace: (place) => set(({ places }) => ({ places: upsertById(places, place) })),
  })
);
