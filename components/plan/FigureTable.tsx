import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stacks";
import type { Figure } from "@/i18n/planFigures";

export function FigureTable({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Column gap="sm">
      {figures.map(({ isTotal, label, value }) => (
        <Row gap="xs" isSpread isWrapping key={label}>
          <AppText
            color={isTotal ? "text" : "secondaryText"}
            variant={isTotal ? "bodyStrong" : "body"}
          >
            {label}
          </AppText>
          <AppText style={styles.value} variant={isTotal ? "bodyStrong" : "body"}>
            {value}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, fontVariant: ["tabular-nums"] } });
