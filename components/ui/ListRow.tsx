import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import type { Tone } from "@/constants/Colors";
import { Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Icon, type IconName, IconTile } from "./Icon";
import { Fill, Row } from "./Stacks";
import { Touchable } from "./Touchable";

interface RowContentProps {
  /** Stands beside the title, and moves under it when both do not fit. */
  badge?: ReactNode;
  icon?: IconName;
  /** Replaces the icon, for a thumbnail or a number. */
  leading?: ReactNode;
  subtitle?: string;
  title: string;
  tone?: Tone;
}

function RowContent({ badge, icon, leading, subtitle, title, tone }: RowContentProps): ReactNode {
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;
  return (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Fill>
        {badge ? (
          <Row gap="xs" isSpread isWrapping>
            {titleText}
            {badge}
          </Row>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText color="secondaryText" variant="caption">
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  accessibilityLabel?: string;
  /** Buttons beside the row, outside its own touch area. */
  actions?: ReactNode;
  onPress?: () => void;
  /** An icon or a short value before the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  accessibilityLabel,
  actions,
  onPress,
  trailing,
  ...content
}: ListRowProps): ReactNode {
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[styles.row, styles.grow]}
        >
          <RowContent {...content} />
          {trailing}
          {actions ? null : <Icon name="chevron-right" />}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.grow]}>
          <RowContent {...content} />
          {trailing}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
  value: boolean;
}

export function SwitchRow({
  isDisabled = false,
  onChange,
  value,
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        accessibilityLabel={content.title}
        disabled={isDisabled}
        hitSlop={Space.md}
        onValueChange={onChange}
        value={value}
      />
    </View>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
}

const CHOICE_ICONS = {
  radio: { selected: "check-circle", unselected: "circle-outline" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
} as const;

export function ChoiceRow({
  isSelected,
  onPress,
  role = "radio",
  ...content
}: ChoiceRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-checked={isSelected} onPress={onPress} role={role} style={styles.row}>
      <RowContent {...content} />
      <Icon
        color={isSelected ? colors.primary : colors.outlineStrong}
        name={CHOICE_ICONS[role][isSelected ? "selected" : "unselected"]}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "center", flexDirection: "row", paddingRight: Space.sm },
  container: { flexDirection: "row" },
  grow: { flex: 1 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: Space.md,
    minHeight: TouchTarget.inFlight,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
  },
});
