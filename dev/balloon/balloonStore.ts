import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { TimedPosition } from "@/domain/recording/trackPoint";

export interface SimulatedBalloonState {
  accuracyM: number;
  hasSignal: boolean;
  launchAltitudeM: number;
  /** Null while the balloon is packed away and the simulated phone stands still. */
  position: TimedPosition | null;
  /** How far the time of the fixes is ahead of the phone's clock. */
  receiverOffsetMillis: number;
  /** Simulated seconds per real second. */
  speedFactor: number;
  /** Above the ground. Zero lands the balloon. */
  targetHeightM: number;
}

export const useSimulatedBalloonStore = create<SimulatedBalloonState>()(
  persist(
    (): SimulatedBalloonState => ({
      accuracyM: 5,
      hasSignal: true,
      launchAltitudeM: 0,
      position: null,
      receiverOffsetMillis: 0,
      speedFactor: 1,
      targetHeightM: 0,
    }),
    { name: "simulatedBalloon" }
  )
);
