import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { FloatingChip } from "@/components/ui/FloatingChip";
import type { IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, TouchTarget } from "@/constants/Layout";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindStatus } from "@/domain/wind/windStatus";
import { useNow } from "@/hooks/useNow";
import { describeWindStatus, windsText } from "@/i18n/winds";

const WARNING_ICONS = { offline: "cloud-off-outline", stale: "clock-alert-outline" } as const;

interface WindStatusChipProps {
  /** Draws the chip for use over the map. */
  floating?: boolean;
  /** Opens the Winds screen when omitted. */
  onPress?: () => void;
  status: WindStatus;
}

function getAppearance(status: WindStatus): { icon: IconName; tone: "primary" | "warning" } {
  if (status.warning) {
    return { icon: WARNING_ICONS[status.warning], tone: "warning" };
  }
  return status.source === "none" && status.problem !== "loading"
    ? { icon: "alert-outline", tone: "warning" }
    : { icon: "weather-windy", tone: "primary" };
}

/** The winds' source, age and warning. */
export function WindStatusChip({
  floating = false,
  onPress = () => router.push("/winds"),
  status,
}: WindStatusChipProps): ReactNode {
  const description = describeWindStatus(status, useNow(MILLIS_PER_MINUTE));
  const label = status.warning ? `${windsText[status.warning]} · ${description}` : description;
  const appearance = getAppearance(status);
  return floating ? (
    <FloatingChip label={label} onPress={onPress} {...appearance} />
  ) : (
    <Touchable onPress={onPress} style={styles.touchArea}>
      <Badge label={label} {...appearance} />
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
