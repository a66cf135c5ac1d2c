import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SoundingScreen } from "@/components/winds/entry/SoundingScreen";

export default function SoundingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <SoundingScreen id={id} kind="sounding" />;
}
