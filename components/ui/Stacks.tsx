import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Space } from "@/constants/Layout";

interface StackProps extends ViewProps {
  gap?: keyof typeof Space;
}

export function Column({ gap = "md", style, ...viewProps }: StackProps): ReactNode {
  return <View style={[{ gap: Space[gap] }, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  /** Continues on a new line when the children do not fit, as with large text. */
  isWrapping?: boolean;
}

export function Row({
  gap = "md",
  isSpread = false,
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: Space[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Takes the remaining width of a `Row`. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { alignItems: "center", flexDirection: "row" },
  spread: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
});
