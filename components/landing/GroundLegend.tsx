import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { TimelineKind } from "@/domain/assessment/landingTimeline";
import { useGroundColors } from "@/hooks/useGroundColors";

export function GroundLegend({
  items,
}: {
  items: readonly { kind: TimelineKind; label: string }[];
}): ReactNode {
  const groundColors = useGroundColors();
  return (
    <Row gap="xs" isWrapping>
      {items.map(({ kind, label }) => (
        <Row gap="xs" key={kind} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: groundColors[kind] }]} />
          <AppText color="secondaryText" variant="caption">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { marginRight: Space.sm },
  swatch: { borderRadius: 4, height: 8, width: 8 },
});
