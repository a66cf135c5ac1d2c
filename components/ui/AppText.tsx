import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { Palette } from "@/constants/Colors";
import {
  LARGE_FONT_SIZE,
  MAX_FONT_SCALE,
  type TextVariant,
  Typography,
} from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";
import { bindUnitsToNumbers } from "@/i18n/unitSpacing";

export type ColorName = Exclude<keyof Palette, "series">;

interface AppTextProps extends TextProps {
  children: ReactNode;
  color?: ColorName;
  isCentered?: boolean;
  variant?: TextVariant;
}

export function AppText({
  children,
  color = "text",
  isCentered = false,
  style,
  variant = "body",
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const typography = Typography[variant];
  // Selectable text can be copied, so it keeps its plain spaces.
  const shouldBindUnits = typeof children === "string" && !textProps.selectable;
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE[typography.fontSize >= LARGE_FONT_SIZE ? "large" : "body"]
      }
      style={[typography, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...textProps}
    >
      {shouldBindUnits ? bindUnitsToNumbers(children) : children}
    </Text>
  );
}
