import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Radius, Space } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { AppText } from "./AppText";
import { Row } from "./Stacks";

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
}

export function Card({ children, style, title, trailing, ...viewProps }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...viewProps}
    >
      {title ? (
        <Row gap="xs" isSpread isWrapping>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {trailing}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.card, borderWidth: 1, gap: Space.md, padding: Space.lg },
});
