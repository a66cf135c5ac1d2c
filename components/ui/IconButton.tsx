import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Radius, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import type { ColorName } from "./AppText";
import { getFloatingStyle } from "./floatingStyle";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  color?: ColorName;
  icon: IconName;
  isDisabled?: boolean;
  /** Draws a disc with a shadow, for use over the map. */
  isFloating?: boolean;
  isLarge?: boolean;
  label: string;
  onPress: () => void;
}

export function IconButton({
  color = "text",
  icon,
  isDisabled = false,
  isFloating = false,
  isLarge = false,
  label,
  onPress,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const size = isLarge ? TouchTarget.inFlight : TouchTarget.standard;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { height: size, width: size },
        isFloating && getFloatingStyle(colors),
        isDisabled && styles.disabled,
      ]}
    >
      <Icon color={colors[color]} name={icon} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: Radius.pill, justifyContent: "center" },
  disabled: { opacity: 0.4 },
});
