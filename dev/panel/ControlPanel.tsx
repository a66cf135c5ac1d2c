import type { ComponentType, ReactNode } from "react";
import type { Services } from "@/services/services";

export interface SectionProps {
  services: Services;
}

const sectionModules = require.context("./sections");

/** Shows the default export of every module in sections/. */
export function ControlPanel({ services }: SectionProps): ReactNode {
  return (
    <aside className="panel">
      <h2>Simulated phone</h2>
      {sectionModules.keys().map((key) => {
        const Section = sectionModules<{ default: ComponentType<SectionProps> }>(key).default;
        return <Section key={key} services={services} />;
      })}
    </aside>
  );
}
