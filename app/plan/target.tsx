import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TargetScreen } from "@/components/planTools/target/TargetScreen";

export default function TargetRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const lat = Number.parseFloat(parameters.lat ?? "");
  const lon = Number.parseFloat(parameters.lon ?? "");
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return <TargetScreen initialTarget={isValid ? { lat, lon } : null} />;
}
