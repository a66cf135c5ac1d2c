import type { ReactNode } from "react";
import { PlaceLayer } from "@/components/places/PlaceLayer";
import type { EllipseKind } from "@/components/plan/EllipseLayer";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { TrackLine } from "@/components/plan/TrackLine";
import { addOpacity } from "@/constants/Colors";
import type { LandingTimeline } from "@/domain/assessment/landingTimeline";
import type { RankedField } from "@/domain/assessment/rankFields";
import { getBearingDeg, getDestination } from "@/domain/geo/geodesy";
import type { Bounds } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useGroundColors } from "@/hooks/useGroundColors";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { FieldMarkers } from "./FieldMarkers";
import { AccessMarker, IntendedFieldLayer } from "./IntendedFieldLayer";

const ARROW_BARB_M = 35;
const ARROW_BARB_ANGLE_DEG = 28;

/** An arrow through the field along the surface wind, and the crew's access point. */
function ApproachLayer({ ranked }: { ranked: RankedField }): ReactNode {
  const { text } = useColors();
  const [entry, exit] = ranked.approach.clearLine;
  const getBarb = (angleDeg: number) =>
    getDestination(exit, getBearingDeg(exit, entry) + angleDeg, ARROW_BARB_M);
  return (
    <>
      <TrackLine color={text} isDashed points={[entry, exit]} width={2} />
      <TrackLine
        color={text}
        points={[getBarb(-ARROW_BARB_ANGLE_DEG), exit, getBarb(ARROW_BARB_ANGLE_DEG)]}
        width={2}
      />
      {ranked.field.access ? <AccessMarker position={ranked.field.access} /> : null}
    </>
  );
}

function TimelineLayer({ timeline }: { timeline: LandingTimeline }): ReactNode {
  const { text } = useColors();
  const groundColors = useGroundColors();
  return (
    <>
      <TrackLine color={text} points={timeline.segments.flatMap(({ path }) => path)} width={9} />
      {timeline.segments.map(({ fromMin, kind, path }) => (
        <TrackLine color={groundColors[kind]} key={`${kind}-${fromMin}`} points={path} width={6} />
      ))}
    </>
  );
}

/** Where the balloon lands if it stays up longer than predicted. */
function LaterLandingsLine({ assessment, prediction }: AssessedLanding): ReactNode {
  const { primary } = useColors();
  const points = assessment.timeline.segments
    .filter(({ toMin }) => toMin >= prediction.durationMin)
    .flatMap(({ path }) => path);
  return <TrackLine color={addOpacity(primary, 0.45)} points={points} width={2} />;
}

interface LandingLayersProps {
  bounds: Bounds;
  framedEllipse: EllipseKind;
  hasTimeline: boolean;
  landing: AssessedLanding;
  onSelectField: (fieldId: string) => void;
  selectedField: RankedField | undefined;
}

export function LandingLayers({
  bounds,
  framedEllipse,
  hasTimeline,
  landing,
  onSelectField,
  selectedField,
}: LandingLayersProps): ReactNode {
  const { assessment, prediction } = landing;
  const intendedField = useIntendedFieldStore((state) => state.field);
  const isIntendedRanked = assessment.fields.some(({ field }) => field.id === intendedField?.id);
  // The ellipses and runs would cover a single field or the timeline's colours.
  const hasSpread = !(selectedField || hasTimeline);
  return (
    <>
      <PlaceLayer bounds={bounds} />
      {hasTimeline ? null : <LaterLandingsLine {...landing} />}
      {hasTimeline ? (
        <TimelineLayer timeline={assessment.timeline} />
      ) : (
        <PredictionLayer
          framedEllipse={framedEllipse}
          hasTimeMarks={false}
          prediction={hasSpread ? prediction : null}
          track={prediction.track}
        />
      )}
      <FieldMarkers
        fields={assessment.fields}
        onSelect={onSelectField}
        selectedId={selectedField?.field.id ?? intendedField?.id}
      />
      {selectedField ? <ApproachLayer ranked={selectedField} /> : null}
      {intendedField && !isIntendedRanked ? <IntendedFieldLayer field={intendedField} /> : null}
    </>
  );
}
