import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";
import { AppText, type ColorName } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: "primary", border: "primary", content: "onAccent" },
  secondary: { fill: "surface", border: "outline", content: "text" },
  tonal: { fill: "primaryContainer", border: "primaryContainer", content: "primary" },
  danger: { fill: "errorContainer", border: "errorContainer", content: "error" },
  text: { fill: null, border: null, content: "primary" },
} satisfies Record<
  string,
  { fill: ColorName | null; border: ColorName | null; content: ColorName }
>;

interface ButtonProps {
  accessibilityLabel?: string;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The size for use in flight and by drivers. */
  isLarge?: boolean;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  variant?: keyof typeof VARIANTS;
}

export function Button({
  accessibilityLabel,
  icon,
  isBusy = false,
  isDisabled = false,
  isLarge = false,
  label,
  onPress,
  style,
  variant = "primary",
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { alerts } = useServices();
  const { fill, border, content } = VARIANTS[variant];

  function handlePress(): void {
    if (variant === "primary") {
      alerts.playHaptic("action");
    }
    onPress();
  }

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        fill && border
          ? [styles.filled, { backgroundColor: colors[fill], borderColor: colors[border] }]
          : null,
        isLarge && styles.large,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <Spinner color={colors[content]} /> : null}
      {icon && !isBusy ? <Icon color={colors[content]} name={icon} size={20} /> : null}
      <AppText
        color={content}
        isCentered
        style={styles.label}
        variant={isLarge ? "subheading" : "bodyStrong"}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: Radius.button,
    flexDirection: "row",
    gap: Space.sm,
    justifyContent: "center",
    minHeight: TouchTarget.standard,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.sm,
  },
  disabled: { opacity: 0.45 },
  filled: {
    borderWidth: 1,
    minHeight: TouchTarget.standard + Space.xs,
    paddingHorizontal: Space.lg,
  },
  label: { flexShrink: 1 },
  large: { minHeight: TouchTarget.inFlight },
});
