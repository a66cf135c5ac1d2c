import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightScreen } from "@/components/logbook/detail/FlightScreen";

export default function FlightRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightScreen flightId={id} />;
}
