import type { ReactNode } from "react";
import { TrackLine } from "@/components/plan/TrackLine";
import type { LatLon } from "@/domain/geo/position";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { getEndpoints } from "@/domain/recording/trackWindow";
import { useColors } from "@/hooks/useColors";

/** Draws each stretch of `path` as a solid line, and each gap between two as a thin dashed one. */
export function FlownTrackLayer({
  path,
}: {
  path: readonly (readonly TimedPosition[])[];
}): ReactNode {
  const colors = useColors();
  return (
    <>
      {path.slice(1).map(([next], index) => (
        <TrackLine
          color={colors.secondaryText}
          isDashed
          key={next.t}
          points={[getEndpoints(path[index]).last, next]}
          testID="track-gap"
          width={2}
        />
      ))}
      {path.map((segment) => (
        <TrackLine
          color={colors.balloon}
          key={segment[0].t}
          points={segment}
          testID="flown-track"
          width={4}
        />
      ))}
    </>
  );
}

export function PlannedTrackLayer({ track }: { track: readonly LatLon[] }): ReactNode {
  const colors = useColors();
  return <TrackLine color={colors.outlineStrong} points={track} testID="planned-track" width={2} />;
}
