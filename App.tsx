import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/services";

const routeContext = require.context("./app");

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
