import type { LandingTimeline } from "@/domain/assessment/landingTimeline";
import type { RankedField } from "@/domain/assessment/rankFields";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import type { LandingPrediction } from "@/domain/landing/predictLanding";

const ELLIPSE_SEGMENT_COUNT = 16;
const MARGIN_M = 150;

export function getAreaBounds(
  prediction: LandingPrediction,
  fields: readonly RankedField[]
): Bounds {
  const outline = getEllipseOutline(prediction.calibrated.ellipse, ELLIPSE_SEGMENT_COUNT);
  return expandBounds(
    getBounds([prediction.landing, ...outline, ...fields.map(({ field }) => field)]),
    MARGIN_M
  );
}

export function getFieldBounds({ field, outline }: RankedField): Bounds {
  return expandBounds(getBounds([...outline, field.access ?? field]), MARGIN_M);
}

export function getTimelineBounds(
  { landing }: LandingPrediction,
  { segments }: LandingTimeline
): Bounds {
  return expandBounds(getBounds([landing, ...segments.flatMap(({ path }) => path)]), MARGIN_M);
}
