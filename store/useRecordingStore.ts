import { create } from "zustand";
import type { Flight } from "@/domain/recording/flight";
import type { FlightPhase } from "@/domain/recording/flightPhase";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import type { Hazard } from "@/domain/recording/hazards";
import type { Height, InstrumentReading } from "@/domain/recording/instruments";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import type { ElevationSample } from "@/domain/terrain/terrain";

/** A snapshot of the flight in progress. The functions in store/recording/ change it. */
export interface RecordingState {
  /** Null when no flight is recording or waiting to be saved. */
  flight: Flight | null;
  /** Returns the flown track thinned for drawing. A function, so that only a visible map pays for it. */
  getPath: () => TrackPoint[][];
  /** The ground below `reading`. */
  ground: ElevationSample | null;
  /** True while a write has failed, usually because the disk is full. */
  hasUnsavedData: boolean;
  hazards: Hazard[];
  height: Height | null;
  /** True while the newest fix was dropped for its accuracy. */
  isSignalPoor: boolean;
  /** `failed` means that the stored flight could not be read. It stays on disk. */
  loadStatus: "loading" | "loaded" | "failed";
  phase: FlightPhase;
  reading: InstrumentReading | null;
  /** Null while recording. */
  summary: FlightSummary | null;
}

export const useRecordingStore = create<RecordingState>(() => ({
  flight: null,
  getPath: () => [],
  ground: null,
  hasUnsavedData: false,
  hazards: [],
  height: null,
  isSignalPoor: false,
  loadStatus: "loading",
  phase: { kind: "beforeTakeoff" },
  reading: null,
  summary: null,
}));
