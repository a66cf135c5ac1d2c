import type { ReactNode } from "react";
import { lapseSubscription } from "@/dev/commands/phone";
import { SimulatorSelect } from "@/dev/panel/controls";

export default function Billing(): ReactNode {
  return (
    <fieldset>
      <legend>Billing</legend>
      <SimulatorSelect
        label="Next purchase"
        name="billingOutcome"
        options={["success", "cancel", "failure"]}
      />
      <button onClick={lapseSubscription} type="button">
        Lapse now
      </button>
    </fieldset>
  );
}
