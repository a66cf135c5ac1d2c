import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { FloatingChip } from "@/components/ui/FloatingChip";
import type { IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { Tone } from "@/constants/Colors";
import { Radius, TouchTarget } from "@/constants/Layout";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindStatus } from "@/domain/wind/windStatus";
import { useNow } from "@/hooks/useNow";
import { describeWindStatus, windsText } from "@/i18n/winds";

const WARNING_ICONS = {
  clock: "clock-alert-outline",
  offline: "cloud-off-outline",
  stale: "clock-alert-outline",
} as const;

interface WindStatusChipProps {
  /** Draws the chip for use over the map. */
  floating?: boolean;
  /** Opens the Winds screen when omitted. */
  onPress?: () => void;
  status: WindStatus;
}

function useStatusAppearance(status: WindStatus): { icon: IconName; label: string; tone: Tone } {
  const label = describeWindStatus(status, useNow(MILLIS_PER_MINUTE));
  const { problem, source, warning } = status;
  if (warning) {
    return {
      icon: WARNING_ICONS[warning],
      label: `${windsText[warning]} · ${label}`,
      tone: "warning",
    };
  }
  return source === "none" && problem !== "loading"
    ? { icon: "alert-outline", label, tone: "warning" }
    : { icon: "weather-windy", label, tone: "primary" };
}

export function WindStatusBadge({ status }: { status: WindStatus }): ReactNode {
  return <Badge {...useStatusAppearance(status)} />;
}

/** The winds' source, age and warning. */
export function WindStatusChip({
  floating = false,
  onPress = () => router.push("/winds"),
  status,
}: WindStatusChipProps): ReactNode {
  const appearance = useStatusAppearance(status);
  return floating ? (
    <FloatingChip onPress={onPress} {...appearance} />
  ) : (
    <Touchable onPress={onPress} style={styles.touchArea}>
      <Badge {...appearance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    alignSelf: "flex-start",
    borderRadius: Radius.card,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TouchTarget.standard,
  },
});
