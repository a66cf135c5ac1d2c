import type { ReactNode } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";
import { useColors } from "@/hooks/useColors";
import { commonText } from "@/i18n/common";

/** The platform's own indicator, which takes no time on the JavaScript thread. */
export function Spinner(props: ActivityIndicatorProps): ReactNode {
  const colors = useColors();
  return <ActivityIndicator aria-label={commonText.loading} color={colors.primary} {...props} />;
}
