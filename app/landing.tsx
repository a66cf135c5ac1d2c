import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightLandingScreen } from "@/components/landing/FlightLandingScreen";
import { PlanLandingScreen } from "@/components/landing/PlanLandingScreen";

export default function LandingRoute(): ReactNode {
  const { field, source } = useLocalSearchParams<{ field?: string; source?: string }>();
  return source === "flight" ? (
    <FlightLandingScreen initialFieldId={field} />
  ) : (
    <PlanLandingScreen />
  );
}
