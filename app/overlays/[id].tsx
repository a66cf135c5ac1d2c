import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OverlayScreen } from "@/components/overlays/OverlayScreen";

export default function OverlayRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OverlayScreen id={id} />;
}
