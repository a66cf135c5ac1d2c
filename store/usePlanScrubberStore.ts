import { create } from "zustand";

/** The part of the planned flight, from 0 to 1, at which the map and the altitude chart show the balloon. */
export const usePlanScrubberStore = create<{ progress: number }>(() => ({ progress: 0 }));
