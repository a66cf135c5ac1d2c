import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { getFloatingStyle } from "@/components/ui/floatingStyle";
import { Row } from "@/components/ui/Stacks";
import { Radius, Space } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { landingText } from "@/i18n/landing";

const LINE_WIDTH = 20;

export function EllipseLegend(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.legend, getFloatingStyle(colors)]}>
      {(["nominal", "calibrated"] as const).map((kind) => (
        <Row gap="sm" key={kind}>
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
          <AppText color="secondaryText" variant="caption">
            {landingText.ellipses[kind]}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: "flex-start",
    borderRadius: Radius.icon,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
    pointerEvents: "none",
  },
});
