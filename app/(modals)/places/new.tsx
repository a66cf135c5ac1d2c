import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlaceEditorScreen } from "@/components/places/PlaceEditorScreen";

export default function NewPlaceRoute(): ReactNode {
  const { coordinates } = useLocalSearchParams<{ coordinates?: string }>();
  return <PlaceEditorScreen coordinates={coordinates} />;
}
