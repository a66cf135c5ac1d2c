import { type SimulatedBalloonState, useSimulatedBalloonStore } from "@/dev/balloon/balloonStore";
import { advanceBalloon, setTargetHeight } from "@/dev/balloon/simulatedBalloon";
import { advanceClock } from "@/dev/simulator";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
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
