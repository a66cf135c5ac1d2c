import type { ReactNode } from "react";
import { addSampleBalloon, addSamplePlan } from "@/dev/commands/plan";
import type { SectionProps } from "@/dev/panel/ControlPanel";

export default function Plan({ services }: SectionProps): ReactNode {
  return (
    <fieldset>
      <legend>Sample plan</legend>
      <button onClick={() => addSamplePlan(services)} type="button">
        Balloon and plan
      </button>
      <button onClick={() => addSampleBalloon(services, { type: "gas" })} type="button">
        Gas balloon
      </button>
    </fieldset>
  );
}
