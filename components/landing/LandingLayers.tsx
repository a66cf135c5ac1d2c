import type { ReactNode } from "react";
import { PlaceLayer } from "@/components/places/PlaceLayer";
import type { EllipseKind } from "@/components/plan/EllipseLayer";
import { PredictionLayer } from "@/components/plan/PredictionLayer";
import { TrackLine } from "@/components/plan/TrackLine";
import { LandingMarker } from "@/components/plan/TrackMarkers";
import { addOpacity } from "@/constants/Colors";
import type { RankedField } from "@/domain/assessment/rankFields";
import { getBearingDeg, getDestination } from "@/domain/geo/geodesy";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { useColors } from "@/hooks/useColors";
import { useGroundColors } from "@/hooks/useGroundColors";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { FieldMarkers } from "./FieldMarkers";
import { FieldOutline } from "./FieldOutline";
import { AccessMarker, IntendedFieldLayer } from "./IntendedFieldLayer";
import { getAreaBounds } from "./landingBounds";
import type { LandingView } from "./OverviewSheet";

const ARROW_BARB_M = 35;
const ARROW_BARB_ANGLE_DEG = 28;

/** An arrow through the field along the surface wind. */
function ApproachArrow({ ranked }: { ranked: RankedField }): ReactNode {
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
    </>
  );
}

function TimelineLayer({ assessment: { timeline }, prediction }: AssessedLanding): ReactNode {
  const { text } = useColors();
  const groundColors = useGroundColors();
  return (
    <>
      <TrackLine color={text} points={timeline.segments.flatMap(({ path }) => path)} width={9} />
      {timeline.segments.map(({ fromMin, kind, path }) => (
        <TrackLine color={groundColors[kind]} key={`${kind}-${fromMin}`} points={path} width={6} />
      ))}
      <LandingMarker position={prediction.landing} />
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
  framedEllipse: EllipseKind;
  landing: AssessedLanding;
  onSelectField: (fieldId: string) => void;
  selectedField: RankedField | undefined;
  view: LandingView;
}

export function LandingLayers({
  framedEllipse,
  landing,
  onSelectField,
  selectedField,
  view,
}: LandingLayersProps): ReactNode {
  const { assessment, prediction } = landing;
  const { secondaryText } = useColors();
  const intendedField = useIntendedFieldStore((state) => state.field);
  // At the scale of the other views, the markers would overlap and hide the subject.
  const fields = view === "fields" || selectedField ? assessment.fields : [];
  const isCalm = prediction.landingWind.speedMs < CALM_SPEED_MS;
  const access = selectedField?.field.access ?? null;
  const isIntendedDrawn = fields.some(({ field }) => field.id === intendedField?.id);
  const flaggedField = isIntendedDrawn ? null : intendedField;
  return (
    <>
      <PlaceLayer bounds={getAreaBounds(prediction, assessment.fields)} />
      {view === "timeline" && !selectedField ? (
        <TimelineLayer {...landing} />
      ) : (
        <>
          <LaterLandingsLine {...landing} />
          <PredictionLayer
            framedEllipse={framedEllipse}
            hasTimeMarks={false}
            prediction={selectedField ? null : prediction}
            track={prediction.track}
          />
        </>
      )}
      <FieldMarkers
        fields={fields}
        onSelect={onSelectField}
        reservedPositions={[access, flaggedField].filter((position) => position !== null)}
        selectedId={selectedField?.field.id ?? intendedField?.id}
      />
      {selectedField && !fields.includes(selectedField) ? (
        <FieldOutline color={secondaryText} isEmphasized outline={selectedField.outline} />
      ) : null}
      {selectedField && !isCalm ? <ApproachArrow ranked={selectedField} /> : null}
      {access ? <AccessMarker position={access} /> : null}
      {flaggedField ? <IntendedFieldLayer field={flaggedField} /> : null}
    </>
  );
}
