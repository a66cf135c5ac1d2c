import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useWindContext, type WindContext } from "@/hooks/useWindContext";
import { windsText } from "@/i18n/winds";

interface WindContextGateProps {
  children: (context: WindContext) => ReactNode;
  /** Takes the phone's position before the launch point. */
  isMeasurement?: boolean;
  kind: "page" | "modal";
  title: string;
}

/** Renders a wind screen once its place is known, and otherwise says how to set one. */
export function WindContextGate({
  children,
  isMeasurement = false,
  kind,
  title,
}: WindContextGateProps): ReactNode {
  const context = useWindContext(isMeasurement);
  if (context !== null && context !== "loading") {
    return children(context);
  }
  const { action, ...message } = windsText.noPlace;
  return (
    <Screen kind={kind} title={title}>
      {context === "loading" ? (
        <LoadingState />
      ) : (
        <EmptyState
          action={{ label: action, onPress: () => router.dismissTo("/") }}
          icon="map-marker-outline"
          {...message}
        />
      )}
    </Screen>
  );
}
