import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { JoinScreen } from "@/components/groups/JoinScreen";

export default function JoinRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen code={code} />;
}
