import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShareFlightScreen } from "@/components/groups/ShareFlightScreen";

export default function ShareFlightRoute(): ReactNode {
  const { flightId } = useLocalSearchParams<{ flightId: string }>();
  return <ShareFlightScreen flightId={flightId} />;
}
