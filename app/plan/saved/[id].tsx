import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SavedPlanScreen } from "@/components/plan/saved/SavedPlanScreen";

export default function SavedPlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedPlanScreen id={id} />;
}
