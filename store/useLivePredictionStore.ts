import { create } from "zustand";
import type { LiveLanding } from "@/domain/recording/liveLanding";
import type { EpochMillis } from "@/domain/time/epoch";
import type { WindStatus } from "@/domain/wind/windStatus";

interface LivePredictionState {
  /** When the pilot means to start down. Null follows the intended field, or else assumes now. */
  descentAt: EpochMillis | null;
  /** Null on the ground, and until a wind is known. */
  landing: LiveLanding | null;
  /** The forecast or sounding that the prediction uses beside the flight's own winds. */
  windStatus: WindStatus | null;
}

export const useLivePredictionStore = create<LivePredictionState>(() => ({
  descentAt: null,
  landing: null,
  windStatus: null,
}));
