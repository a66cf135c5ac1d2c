import type { ReactNode } from "react";
import { SharingChip } from "@/components/chase/SharingStatus";
import { FlightMap } from "@/components/fly/map/FlightMap";
import { MapScaffold } from "@/components/map/MapScaffold";
import { PlanMap } from "@/components/plan/PlanMap";
import { LoadingState } from "@/components/ui/EmptyState";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { CrewLayers } from "./CrewLayers";

export function HomeScreen(): ReactNode {
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const flight = useRecordingStore((state) => state.flight);
  const isFlightLoading = useRecordingStore((state) => state.loadStatus === "loading");
  // A stored flight would otherwise replace the plan's map just after it has mounted.
  if (isFlightLoading) {
    return <LoadingState />;
  }
  if (flight?.state === "recording") {
    return (
      <FlightMap flight={flight}>
        <CrewLayers />
      </FlightMap>
    );
  }
  return isDriver ? (
    <MapScaffold status={<SharingChip />}>
      <CrewLayers />
    </MapScaffold>
  ) : (
    <PlanMap>
      <CrewLayers />
    </PlanMap>
  );
}
