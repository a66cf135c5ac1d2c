import { type SimulatedBalloonState, useSimulatedBalloonStore } from "@/dev/balloon/balloonStore";
import {
  advanceBalloon,
  packBalloon,
  setTargetHeight,
  shiftPhoneClock,
} from "@/dev/balloon/simulatedBalloon";
import { advanceClock } from "@/dev/simulator";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { ACTIVE_FLIGHT_BACKUP_PATH, ACTIVE_FLIGHT_PATH } from "@/services/flights/paths";
import type { Services } from "@/services/services";
import { refreshLivePrediction } from "@/store/recording/livePrediction";

/** Flies for `durationMin` at once, toward `heightM` above the ground, and then on in real time. */
export async function flyBalloon(
  services: Services,
  { durationMin, heightM }: { durationMin: number; heightM: number }
): Promise<void> {
  setTargetHeight(heightM);
  advanceClock(durationMin * MILLIS_PER_MINUTE);
  await advanceBalloon(services);
  await refreshLivePrediction(services);
}

export function setBalloon(_services: Services, changes: Partial<SimulatedBalloonState>): void {
  useSimulatedBalloonStore.setState(changes);
}

export function changeClock(_services: Services, shiftMillis: number): Promise<void> {
  return shiftPhoneClock(shiftMillis);
}

export function endBalloonSimulation(): Promise<void> {
  return packBalloon();
}

/** Replaces the record of the flight in progress and its backup. The next start reads `text`. */
export async function overwriteActiveFlight({ files }: Services, text: string): Promise<void> {
  await files.write(ACTIVE_FLIGHT_PATH, text);
  await files.write(ACTIVE_FLIGHT_BACKUP_PATH, text);
}
