import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { commonText } from "@/i18n/common";

export function NotFoundScreen(): ReactNode {
  const { action, body, title } = commonText.notFound;
  return (
    <Screen title={commonText.appName}>
      <EmptyState
        action={{ label: action, onPress: () => router.replace("/") }}
        body={body}
        icon="link-off"
        title={title}
      />
    </Screen>
  );
}
