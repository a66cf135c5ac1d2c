import type { ReactNode } from "react";
import { signInForTest } from "@/dev/commands/account";
import { addSampleFlight } from "@/dev/commands/sampleFlights";
import type { SectionProps } from "@/dev/panel/ControlPanel";

const TEST_LOGINS = [
  { displayName: "Test Pilot", email: "pilot@example.com" },
  { displayName: "Test Driver", email: "driver@example.com" },
  { displayName: "Test Organiser", email: "organiser@example.com" },
];

export default function Account({ services }: SectionProps): ReactNode {
  return (
    <fieldset>
      <legend>Test logins and flights</legend>
      {TEST_LOGINS.map((login) => (
        <button key={login.email} onClick={() => signInForTest(services, login)} type="button">
          {login.displayName}
        </button>
      ))}
      <button onClick={() => addSampleFlight(services)} type="button">
        Add a sample flight
      </button>
    </fieldset>
  );
}
