import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewAreaScreen } from "@/components/offline/NewAreaScreen";
import { parseBoundsParams } from "@/components/offline/offlineAreaHref";

export default function NewAreaRoute(): ReactNode {
  const params = useLocalSearchParams();
  return (
    <NewAreaScreen
      proposedBounds={parseBoundsParams(params)}
      proposedName={String(params.name ?? "")}
    />
  );
}
