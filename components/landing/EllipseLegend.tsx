import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { landingText } from "@/i18n/landing";

const LINE_WIDTH = 20;

export function EllipseLegend({ isInFlight }: { isInFlight: boolean }): ReactNode {
  const colors = useColors();
  const { calibrated, nominal, unsteered } = landingText.ellipses;
  const labels = { calibrated: isInFlight ? calibrated : unsteered, nominal };
  return (
    <Row gap="xs" isWrapping>
      {(["nominal", "calibrated"] as const).map((kind) => (
        <Row gap="xs" key={kind} style={styles.item}>
          <Svg aria-hidden height={4} width={LINE_WIDTH}>
            <Line
              stroke={colors.primary}
              strokeDasharray={kind === "calibrated" ? "5 2.5" : undefined}
              strokeWidth={2.5}
              x1={0}
              x2={LINE_WIDTH}
              y1={2}
              y2={2}
            />
          </Svg>
          <AppText color="secondaryText" style={styles.label} variant="caption">
            {labels[kind]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { marginRight: Space.sm, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
