import type { ReactNode } from "react";
import { SimulatorCheckbox, SimulatorSelect } from "@/dev/panel/controls";
import { type SimulatorState, updateSimulator, useSimulatorStore } from "@/dev/simulator";

const PRESETS: Record<string, SimulatorState["position"]> = {
  "Demo region": useSimulatorStore.getInitialState().position,
  Albuquerque: { altitudeM: 1547, lat: 35.196_52, lon: -106.597_17 },
  "No detailed map": { altitudeM: 1100, lat: 38.643, lon: 34.829 },
};

export default function Location(): ReactNode {
  const position = useSimulatorStore((state) => state.position);
  return (
    <fieldset>
      <legend>Location</legend>
      <SimulatorSelect
        label="Permission"
        name="permission"
        options={["undetermined", "granted", "approximate", "denied"]}
      />
      <SimulatorCheckbox label="GPS signal" name="isReportingPosition" />
      {(["lat", "lon", "altitudeM"] as const).map((key) => (
        <label key={key}>
          {key}
          <input
            onChange={({ target }) =>
              updateSimulator({ position: { ...position, [key]: Number(target.value) } })
            }
            step={key === "altitudeM" ? 10 : 0.001}
            type="number"
            value={position[key]}
          />
        </label>
      ))}
      {Object.entries(PRESETS).map(([name, preset]) => (
        <button key={name} onClick={() => updateSimulator({ position: preset })} type="button">
          {name}
        </button>
      ))}
    </fieldset>
  );
}
