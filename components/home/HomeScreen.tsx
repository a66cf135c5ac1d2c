import type { ReactNode } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";
import { PlanMap } from "@/components/plan/PlanMap";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { CrewLayers } from "./CrewLayers";

export function HomeScreen(): ReactNode {
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const HomeMap = isDriver ? MapScaffold : PlanMap;
  return (
    <HomeMap>
      <CrewLayers />
    </HomeMap>
  );
}
