import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Space, TouchTarget } from "@/constants/Layout";
import type { Ellipse } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { planText } from "@/i18n/plan";
import type { EllipseKind } from "./EllipseLayer";

interface SpreadRowProps {
  calibratedEllipse: Ellipse;
  framedEllipse: EllipseKind;
  onChange: (framedEllipse: EllipseKind) => void;
}

/** States the size of the calibrated ellipse, which is often wider than the map, and zooms out to it and back. */
export function SpreadRow({
  calibratedEllipse,
  framedEllipse,
  onChange,
}: SpreadRowProps): ReactNode {
  const colors = useColors();
  const radius = useFormatter().distance(calibratedEllipse.semiMajorM).text;
  const isZoomedOut = framedEllipse === "calibrated";
  return (
    <Touchable
      onPress={() => onChange(isZoomedOut ? "nominal" : "calibrated")}
      style={styles.target}
    >
      <Row gap="sm">
        <Icon color={colors.primary} name="selection-ellipse" size={20} />
        <Fill>
          <AppText variant="captionStrong">{planText.map.spread(radius)}</AppText>
        </Fill>
        <AppText color="primary" variant="captionStrong">
          {isZoomedOut ? planText.map.showTrack : planText.map.showSpread}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", marginVertical: -Space.md, minHeight: TouchTarget.standard },
});
