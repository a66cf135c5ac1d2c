import { create } from "zustand";

/** False while the latest live message had no answer, which also happens on a connected phone. */
export const useReachabilityStore = create<{ isServerReachable: boolean }>(() => ({
  isServerReachable: true,
}));
