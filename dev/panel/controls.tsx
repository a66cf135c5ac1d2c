import type { ReactNode } from "react";
import { type SimulatorState, updateSimulator, useSimulatorStore } from "@/dev/simulator";

interface ControlProps {
  label: string;
  name: keyof SimulatorState;
}

export function SimulatorCheckbox({ label, name }: ControlProps): ReactNode {
  const isChecked = useSimulatorStore((state) => state[name] === true);
  return (
    <label>
      <input
        checked={isChecked}
        onChange={(event) => updateSimulator({ [name]: event.target.checked })}
        type="checkbox"
      />
      {label}
    </label>
  );
}

export function SimulatorSelect({
  label,
  name,
  options,
}: ControlProps & { options: string[] }): ReactNode {
  const value = useSimulatorStore((state) => String(state[name]));
  return (
    <label>
      {label}
      <select onChange={(event) => updateSimulator({ [name]: event.target.value })} value={value}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
