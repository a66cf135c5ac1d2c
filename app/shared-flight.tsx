import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SharedFlightScreen } from "@/components/logbook/detail/SharedFlightScreen";

export default function SharedFlightRoute(): ReactNode {
  const { flightId = "", pilotId = "" } = useLocalSearchParams<{
    flightId?: string;
    pilotId?: string;
  }>();
  return <SharedFlightScreen flightId={flightId} pilotId={pilotId} />;
}
