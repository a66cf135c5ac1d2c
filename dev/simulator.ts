import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { EpochMillis } from "@/domain/time/epoch";
import type { Entitlement } from "@/services/billing";
import type { LocationPermission } from "@/services/location";

export type BillingOutcome = "success" | "cancel" | "failure";

/** The state of the simulated phone. The control panel and the browser tests change it. */
export interface SimulatorState {
  billingOutcome: BillingOutcome;
  clockOffsetMillis: number;
  /** The system text size that layouts see. The screenshots enlarge the text itself. */
  fontScale: number;
  /** False simulates a build without a store adapter. It is read at start. */
  hasBilling: boolean;
  /** False simulates an Android build without a Google Maps key. It is read at start. */
  hasMapKey: boolean;
  isCameraAllowed: boolean;
  isDiskFull: boolean;
  isForeground: boolean;
  isOffline: boolean;
  /** While true, the receiver reports `position` every 2 s. Turn it off to emit fixes yourself. */
  isReportingPosition: boolean;
  isTracking: boolean;
  permission: LocationPermission;
  /** What the user answers when the app asks for the permission. */
  permissionAnswer: LocationPermission;
  position: { altitudeM: number; lat: number; lon: number };
  /** The subscription that the simulated store has on record. */
  subscription: Entitlement | null;
}

export const useSimulatorStore = create<SimulatorState>()(
  persist(
    (): SimulatorState => ({
      billingOutcome: "success",
      clockOffsetMillis: 0,
      fontScale: 1,
      hasBilling: true,
      hasMapKey: true,
      isCameraAllowed: true,
      isDiskFull: false,
      isForeground: true,
      isOffline: false,
      isReportingPosition: true,
      isTracking: false,
      permission: "undetermined",
      permissionAnswer: "granted",
      // A field south-west of Neubrandenburg, in the demo region.
      position: { altitudeM: 60, lat: 53.515, lon: 13.175 },
      subscription: null,
    }),
    { name: "simulator", partialize: ({ isForeground: _isForeground, ...state }) => state }
  )
);

export function updateSimulator(changes: Partial<SimulatorState>): void {
  useSimulatorStore.setState(changes);
}

export function getSimulatedTime(): EpochMillis {
  return Date.now() + useSimulatorStore.getState().clockOffsetMillis;
}

/** The part of `clockOffsetMillis` that was set in this page, and did not pass as time. */
let clockChangeMillis = 0;

export function getSimulatedMonotonicMillis(): number {
  return getSimulatedTime() - clockChangeMillis;
}

/** Sets the clock by `shiftMillis` while no time passes. */
export function shiftClock(shiftMillis: number): void {
  clockChangeMillis += shiftMillis;
  advanceClock(shiftMillis);
}

export function advanceClock(durationMillis: number): void {
  useSimulatorStore.setState((state) => ({
    clockOffsetMillis: state.clockOffsetMillis + durationMillis,
  }));
}
