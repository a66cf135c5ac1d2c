import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import type { LandingSpread } from "@/domain/landing/predictLanding";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { EllipseLayer } from "./EllipseLayer";
import { TrackLine } from "./TrackLine";
import { LandingMarker, TimeMarks } from "./TrackMarkers";

/** Every update resends all vertices to the native map. */
const MAX_DRAWN_POINT_COUNT = 240;
/** A run's radius, as a fraction of the calibrated ellipse, which the camera usually frames. */
const RUN_RADIUS_FRACTION = 0.018;

interface LandingSpreads {
  calibrated: Pick<LandingSpread, "ellipse">;
  nominal: LandingSpread;
}

function SpreadLayer({ calibrated, nominal }: LandingSpreads): ReactNode {
  const { Circle } = useMapComponents();
  const { primary } = useColors();
  const radiusM = calibrated.ellipse.semiMajorM * RUN_RADIUS_FRACTION;
  return (
    <>
      <EllipseLayer ellipse={calibrated.ellipse} kind="calibrated" />
      <EllipseLayer ellipse={nominal.ellipse} kind="nominal" />
      {nominal.runs.map((run, index) => (
        <Circle
          center={convertToLatLng(run)}
          fillColor={primary}
          // biome-ignore lint/suspicious/noArrayIndexKey: runs are seeded, so the index is a run's identity.
          key={index}
          radius={radiusM}
          strokeColor={primary}
          strokeWidth={0}
          testID="landing-run"
        />
      ))}
    </>
  );
}

interface PredictionLayerProps {
  hasTimeMarks?: boolean;
  /** Null draws the track alone. */
  prediction: LandingSpreads | null;
  /** Evenly spaced in time. */
  track: readonly TimedPosition[];
}

/** A predicted track with its time marks and landing point, and both ellipses with the nominal runs. */
export function PredictionLayer({
  hasTimeMarks = true,
  prediction,
  track,
}: PredictionLayerProps): ReactNode {
  const colors = useColors();
  const landing = track.at(-1);
  if (!landing) {
    return null;
  }
  const points = sampleTrack(track, MAX_DRAWN_POINT_COUNT);
  return (
    <>
      {prediction ? (
        <SpreadLayer calibrated={prediction.calibrated} nominal={prediction.nominal} />
      ) : null}
      <TrackLine color={colors.background} points={points} width={7} />
      <TrackLine color={colors.primary} points={points} testID="predicted-track" width={4} />
      {hasTimeMarks ? <TimeMarks track={track} /> : null}
      <LandingMarker position={landing} />
    </>
  );
}
