import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { EllipseLayer } from "@/components/plan/EllipseLayer";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { getToneColors } from "@/constants/Colors";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useMapScale } from "@/hooks/useMapScale";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { getVariantStatus } from "../variantStatus";

/** In screen points. */
const DOT_RADIUS = 4;

interface WindowLayerProps {
  selected: PlanVariant;
  variants: readonly PlanVariant[];
}

/** A dot where each launch time lands, and the track and landing area of the selected one. */
export function WindowLayer({ selected, variants }: WindowLayerProps): ReactNode {
  const { Circle } = useMapComponents();
  const colors = useColors();
  const radiusM = DOT_RADIUS * useMapScale();
  return (
    <>
      {selected.summary ? (
        <EllipseLayer ellipse={selected.summary.ellipse} isFilled={false} kind="calibrated" />
      ) : null}
      {variants.map(({ landing, plan, summary }) => (
        <Circle
          center={convertToLatLng(landing)}
          fillColor={getToneColors(colors, getVariantStatus(summary).tone).content}
          key={plan.launchTime}
          radius={radiusM}
          strokeColor={colors.background}
          strokeWidth={1}
        />
      ))}
      <PredictionLayer hasTimeMarks={false} prediction={null} track={selected.track} />
    </>
  );
}
