import type { EllipseKind } from "@/components/plan/EllipseLayer";
import type { LandingTimeline } from "@/domain/assessment/landingTimeline";
import type { RankedField } from "@/domain/assessment/rankFields";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import type { LandingPrediction } from "@/domain/landing/predictLanding";

const ELLIPSE_SEGMENT_COUNT = 16;
const MARGIN_M = 150;
/** At the scale of a larger ellipse, fields are specks and their markers overlap. */
const MAX_FRAMED_SEMI_MAJOR_M = 3000;

export function getAreaBounds(
  prediction: LandingPrediction,
  fields: readonly RankedField[],
  spread: EllipseKind = "calibrated"
): Bounds {
  const outline = getEllipseOutline(prediction[spread].ellipse, ELLIPSE_SEGMENT_COUNT);
  return expandBounds(
    getBounds([prediction.landing, ...outline, ...fields.map(({ field }) => field)]),
    MARGIN_M
  );
}

/** Returns the outer ellipse where it is small, and otherwise the inner one, around the ranked fields. */
export function getRankingEllipse(
  { calibrated }: LandingPrediction,
  fields: readonly RankedField[]
): EllipseKind {
  const isWhole = fields.length === 0 || calibrated.ellipse.semiMajorM <= MAX_FRAMED_SEMI_MAJOR_M;
  return isWhole ? "calibrated" : "nominal";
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
