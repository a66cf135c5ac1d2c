import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AlternativeScreen } from "@/components/planTools/compare/AlternativeScreen";

export default function AlternativeRoute(): ReactNode {
  const { index } = useLocalSearchParams<{ index?: string }>();
  return <AlternativeScreen index={Number(index)} />;
}
