import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { EllipseLayer } from "@/components/plan/EllipseLayer";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { getToneColors } from "@/constants/Colors";
import { getDistanceM } from "@/domain/geo/geodesy";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { getVariantStatus } from "../variantStatus";

/** A dot's radius, as a fraction of the longest drift, which the camera frames. */
const DOT_RADIUS_FRACTION = 0.014;

interface WindowLayerProps {
  selected: PlanVariant;
  variants: readonly PlanVariant[];
}

/** A dot where each launch time lands, and the track and landing area of the selected one. */
export function WindowLayer({ selected, variants }: WindowLayerProps): ReactNode {
  const { Circle } = useMapComponents();
  const colors = useColors();
  const longestM = Math.max(
    ...variants.map(({ landing, plan }) => getDistanceM(plan.launch, landing))
  );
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
          radius={DOT_RADIUS_FRACTION * longestM}
          strokeColor={colors.background}
          strokeWidth={1}
        />
      ))}
      <PredictionLayer hasTimeMarks={false} prediction={null} track={selected.track} />
    </>
  );
}
