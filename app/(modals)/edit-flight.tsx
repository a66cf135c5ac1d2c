import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightEditorScreen } from "@/components/logbook/detail/FlightEditorScreen";

export default function FlightEditorRoute(): ReactNode {
  const { flightId = "" } = useLocalSearchParams<{ flightId?: string }>();
  return <FlightEditorScreen flightId={flightId} />;
}
