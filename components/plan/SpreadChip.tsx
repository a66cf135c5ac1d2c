import type { ReactNode } from "react";
import { FloatingChip } from "@/components/ui/FloatingChip";
import type { Ellipse } from "@/domain/geo/position";
import { useFormatter } from "@/hooks/useFormatter";
import { planText } from "@/i18n/plan";
import type { EllipseKind } from "./EllipseLayer";

interface SpreadChipProps {
  calibratedEllipse: Ellipse;
  framedEllipse: EllipseKind;
  onChange: (framedEllipse: EllipseKind) => void;
}

/** States the size of the calibrated ellipse, which is often wider than the map, and zooms out to it and back. */
export function SpreadChip({
  calibratedEllipse,
  framedEllipse,
  onChange,
}: SpreadChipProps): ReactNode {
  const label = planText.map.spread(useFormatter().distance(calibratedEllipse.semiMajorM).text);
  const isZoomedOut = framedEllipse === "calibrated";
  return (
    <FloatingChip
      accessibilityLabel={`${label}. ${isZoomedOut ? planText.map.showTrack : planText.map.showSpread}`}
      icon={isZoomedOut ? "arrow-collapse" : "arrow-expand"}
      label={label}
      onPress={() => onChange(isZoomedOut ? "nominal" : "calibrated")}
    />
  );
}
