import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ExistingPlaceScreen } from "@/components/places/PlaceEditorScreen";

export default function PlaceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExistingPlaceScreen id={id} />;
}
