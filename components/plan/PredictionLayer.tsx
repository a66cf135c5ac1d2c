import type { ReactNode } from "react";
import { convertToLatLng } from "@/components/map/coordinates";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { Ellipse } from "@/domain/geo/position";
import type { LandingSpread } from "@/domain/landing/predictLanding";
import { listTimeMarks } from "@/domain/planning/timeMarks";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { useColors } from "@/hooks/useColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { type EllipseKind, EllipseLayer } from "./EllipseLayer";
import { TrackLine } from "./TrackLine";
import { LandingMarker, TimeMarker } from "./TrackMarkers";

/** Every update resends all vertices to the native map. */
const MAX_DRAWN_POINT_COUNT = 240;
/** About the width in pixels that a map gives to a prediction when it frames it. */
const FRAME_SIZE = 260;
const MIN_FRAMED_EXTENT_M = 1000;
const EXTENT_POINT_COUNT = 12;
const RUN_RADIUS = 1.6;

interface LandingSpreads {
  calibrated: Pick<LandingSpread, "ellipse">;
  nominal: LandingSpread;
}

/** Estimates the scale of a map that frames `track` and `ellipse`. */
function getFramedMetersPerPixel(track: readonly TimedPosition[], ellipse?: Ellipse): number {
  const radiusM = ellipse?.semiMajorM ?? 0;
  const reachM = Math.max(...track.map((point) => getDistanceM(point, ellipse ?? track[0])));
  return Math.max(MIN_FRAMED_EXTENT_M, Math.max(reachM, radiusM) + radiusM) / FRAME_SIZE;
}

function SpreadLayer({
  calibrated,
  framedEllipse,
  nominal,
  runRadiusM,
}: LandingSpreads & { framedEllipse: EllipseKind; runRadiusM: number }): ReactNode {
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
  /** The ellipse that the map's camera frames, which sets the size of the runs and the spacing of the marks. */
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
  const landing = track.at(-1);
  if (!landing) {
    return null;
  }
  const points = sampleTrack(track, MAX_DRAWN_POINT_COUNT);
  const metersPerPixel = getFramedMetersPerPixel(
    sampleTrack(points, EXTENT_POINT_COUNT),
    prediction?.[framedEllipse].ellipse
  );
  const timeMarks = hasTimeMarks ? listTimeMarks(track, metersPerPixel) : [];
  return (
    <>
      {prediction ? (
        <SpreadLayer
          calibrated={prediction.calibrated}
          framedEllipse={framedEllipse}
          nominal={prediction.nominal}
          runRadiusM={RUN_RADIUS * metersPerPixel}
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
