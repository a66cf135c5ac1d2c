import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/Colors";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Fill } from "./Stacks";
import { Touchable } from "./Touchable";

const TONE_ICONS: Record<Tone, IconName> = {
  balloon: "airballoon",
  error: "alert-octagon-outline",
  neutral: "information-outline",
  primary: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
};

interface NoticeProps {
  action?: { label: string; onPress: () => void };
  body?: string;
  icon?: IconName;
  title?: string;
  tone?: Tone;
}

/** An inline banner with at most one action. */
export function Notice({ action, body, icon, title, tone = "primary" }: NoticeProps): ReactNode {
  const { container, content } = getToneColors(useColors(), tone);
  const isUrgent = tone === "error" || tone === "warning";
  return (
    <View
      role={isUrgent ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: container }]}
    >
      <Icon color={content} name={icon ?? TONE_ICONS[tone]} size={20} />
      <Fill>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        {body ? <AppText variant="caption">{body}</AppText> : null}
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText style={{ color: content }} variant="bodyStrong">
              {action.label}
            </AppText>
          </Touchable>
        ) : null}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: "flex-start",
    borderRadius: Radius.icon,
    justifyContent: "center",
    marginBottom: -Space.md,
    marginLeft: -Space.sm,
    marginTop: -Space.xs,
    minHeight: TouchTarget.standard,
    padding: Space.sm,
  },
  notice: { borderRadius: Radius.button, flexDirection: "row", gap: Space.md, padding: Space.md },
});
