import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ExistingProfileScreen } from "@/components/balloons/ProfileEditorScreen";

export default function BalloonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExistingProfileScreen id={id} />;
}
