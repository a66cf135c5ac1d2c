import type { ComponentProps, ReactNode } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";
import { BalloonMarker } from "@/components/plan/TrackMarkers";
import { WindStatusChip } from "@/components/winds/WindStatusChip";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import { usePlanResult } from "@/hooks/usePlanResult";
import { planText } from "@/i18n/plan";

const FOCUS_MARGIN_M = 400;

interface ToolMapProps
  extends Pick<
    ComponentProps<typeof MapScaffold>,
    "children" | "onLongPress" | "onPress" | "sheet"
  > {
  /** The camera frames these and the launch point. */
  focusPoints: readonly LatLon[];
  launch: LatLon;
  title: string;
}

/** The map of a planning tool, with the launch point and any warning about the wind. */
export function ToolMap({
  children,
  focusPoints,
  launch,
  title,
  ...props
}: ToolMapProps): ReactNode {
  const { windStatus } = usePlanResult();
  return (
    <MapScaffold
      {...props}
      backLabel={title}
      focusBounds={expandBounds(getBounds([launch, ...focusPoints]), FOCUS_MARGIN_M)}
      status={windStatus.warning ? <WindStatusChip floating status={windStatus} /> : null}
    >
      {children}
      <BalloonMarker label={planText.launchPoint} position={launch} />
    </MapScaffold>
  );
}
