import { type ReactNode, useEffect } from "react";
import { useSimulatedBalloonStore } from "@/dev/balloon/balloonStore";
import {
  advanceBalloon,
  FIX_INTERVAL_MILLIS,
  packBalloon,
  setTargetHeight,
} from "@/dev/balloon/simulatedBalloon";
import type { SectionProps } from "@/dev/panel/ControlPanel";
import { advanceClock } from "@/dev/simulator";

const TARGET_HEIGHTS_M = [30, 150, 300, 600, 1000];
const SPEED_FACTORS = [1, 5, 20, 60];
const { setState } = useSimulatedBalloonStore;

export default function Balloon({ services }: SectionProps): ReactNode {
  const { accuracyM, hasSignal, position, speedFactor, targetHeightM } = useSimulatedBalloonStore();
  const isLaunched = position !== null;

  useEffect(() => {
    if (!isLaunched) {
      return;
    }
    const timer = setInterval(() => {
      advanceClock((speedFactor - 1) * FIX_INTERVAL_MILLIS);
      advanceBalloon(services);
    }, FIX_INTERVAL_MILLIS);
    return () => clearInterval(timer);
  }, [isLaunched, services, speedFactor]);

  return (
    <fieldset>
      <legend>Balloon</legend>
      {TARGET_HEIGHTS_M.map((heightM) => (
        <button
          disabled={isLaunched && heightM === targetHeightM}
          key={heightM}
          onClick={() => setTargetHeight(heightM)}
          type="button"
        >
          Fly at {heightM} m
        </button>
      ))}
      <button disabled={targetHeightM === 0} onClick={() => setTargetHeight(0)} type="button">
        Land
      </button>
      <button disabled={!isLaunched} onClick={packBalloon} type="button">
        Pack away
      </button>
      <label>
        Speed
        <select
          onChange={({ target }) => setState({ speedFactor: Number(target.value) })}
          value={speedFactor}
        >
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>
              {factor}×
            </option>
          ))}
        </select>
      </label>
      <label>
        <input
          checked={hasSignal}
          onChange={({ target }) => setState({ hasSignal: target.checked })}
          type="checkbox"
        />
        Signal in flight
      </label>
      <label>
        Accuracy in metres
        <input
          onChange={({ target }) => setState({ accuracyM: Number(target.value) })}
          type="number"
          value={accuracyM}
        />
      </label>
    </fieldset>
  );
}
