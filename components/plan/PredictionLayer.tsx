import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import type { LandingSpread } from "@/domain/landing/predictLanding";
import { listTimeMarks } from "@/domain/planning/timeMarks";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { useMapScale } from "@/hooks/useMapScale";
import { type EllipseKind, EllipseLayer } from "./EllipseLayer";
import { TrackLine } from "./TrackLine";
import { LandingMarker, TimeMarker } from "./TrackMarkers";

/** Every update resends all vertices to the native map. */
const MAX_DRAWN_POINT_COUNT = 240;
/** In screen points. */
const RUN_RADIUS = 1.6;

interface LandingSpreads {
  calibrated: Pick<LandingSpread, "ellipse">;
  nominal: LandingSpread;
}

function SpreadLayer({
  calibrated,
  framedEllipse,
  nominal,
}: LandingSpreads & { framedEllipse: EllipseKind }): ReactNode {
  const runRadiusM = RUN_RADIUS * useMapScale();
  const { Circle } = useMapComponents();
  const { primary } = useColors();
  return (
    <>
      <EllipseLayer
        ellipse={calibrated.ellipse}
        isFilled={framedEllipse === "calibrated"}
        kind="calibrated"
      />
      <EllipseLayer ellipse={nominal.ellipse} kind="nominal" />
      {nominal.runs.map((run, index) => (
        <Circle
          center={convertToLatLng(run)}
          fillColor={primary}
          // biome-ignore lint/suspicious/noArrayIndexKey: runs are seeded, so the index is a run's identity.
          key={index}
          radius={runRadiusM}
          strokeColor={primary}
          strokeWidth={0}
          testID="landing-run"
        />
      ))}
    </>
  );
}

interface PredictionLayerProps {
  /** The ellipse that the map's camera frames. The calibrated one is filled only then. */
  framedEllipse?: EllipseKind;
  hasTimeMarks?: boolean;
  /** Null draws the track alone. */
  prediction: LandingSpreads | null;
  /** Evenly spaced in time. */
  track: readonly TimedPosition[];
}

/** A predicted track with its time marks and landing point, and both ellipses with the nominal runs. */
export function PredictionLayer({
  framedEllipse = "calibrated",
  hasTimeMarks = true,
  prediction,
  track,
}: PredictionLayerProps): ReactNode {
  const colors = useColors();
  const metersPerPoint = useMapScale();
  const landing = track.at(-1);
  if (!landing) {
    return null;
  }
  const points = sampleTrack(track, MAX_DRAWN_POINT_COUNT);

  const timeMarks = hasTimeMarks ? listTimeMarks(track, metersPerPoint) : [];
  return (
    <>
      {prediction ? (
        <SpreadLayer
          calibrated={prediction.calibrated}
          framedEllipse={framedEllipse}
          nominal={prediction.nominal}
        />
      ) : null}
      <TrackLine color={colors.background} points={points} width={7} />
      <TrackLine color={colors.primary} points={points} testID="predicted-track" width={4} />
      {timeMarks.map((mark) => (
        <TimeMarker {...mark} key={mark.minute} />
      ))}
      <LandingMarker position={landing} />
    </>
  );
}
