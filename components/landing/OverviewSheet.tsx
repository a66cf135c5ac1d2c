import type { ReactNode } from "react";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import { isLandingAreaTooWide } from "@/domain/assessment/assessLanding";
import type { Bounds } from "@/domain/geo/position";
import { getEllipseRadiusM } from "@/domain/landing/ellipse";
import { useFormatter } from "@/hooks/useFormatter";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { EllipseLegend } from "./EllipseLegend";
import { FieldList } from "./FieldList";
import { IntendedFieldButton } from "./IntendedFieldButton";
import { ReasonList } from "./ReasonList";
import { TimelinePanel } from "./TimelinePanel";
import { VerdictSummary } from "./VerdictSummary";

const VIEWS = ["fields", "timeline", "reasons"] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ label: landingText.views[value], value }));

export type LandingView = (typeof VIEWS)[number];

interface OverviewSheetProps {
  bounds: Bounds;
  /** Leaves out the footer and moves the legend to the end, to make room for the view. */
  isCompact: boolean;
  isInFlight: boolean;
  landing: AssessedLanding;
  onSelectField: (fieldId: string) => void;
  onViewChange: (view: LandingView) => void;
  view: LandingView;
}

function ViewContent({
  bounds,
  isInFlight,
  landing,
  onSelectField,
  view,
}: OverviewSheetProps): ReactNode {
  const format = useFormatter();
  const { assessment, prediction } = landing;
  if (view === "reasons") {
    return <ReasonList reasons={assessment.verdict.reasons} />;
  }
  if (isLandingAreaTooWide(prediction)) {
    const { body, title } = landingText.tooWide;
    const radius = format.distance(getEllipseRadiusM(prediction.calibrated.ellipse)).text;
    return <Notice body={body(radius)} icon="map-marker-radius-outline" title={title} />;
  }
  return view === "fields" ? (
    <FieldList
      assessment={assessment}
      bounds={bounds}
      isInFlight={isInFlight}
      onSelect={onSelectField}
    />
  ) : (
    <TimelinePanel
      isInFlight={isInFlight}
      landingMin={prediction.durationMin}
      timeline={assessment.timeline}
    />
  );
}

/** The verdict, above the fields, the timeline or the reasons. */
export function OverviewSheet(props: OverviewSheetProps): ReactNode {
  const { isCompact, isInFlight, landing, onViewChange, view } = props;
  const { fields } = landing.assessment;
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const suggestedField = fields.find(({ field }) => field.id === intendedId) ?? fields[0];
  const legend = view === "timeline" ? null : <EllipseLegend isInFlight={isInFlight} />;
  return (
    <MapSheet
      footer={
        suggestedField && view === "fields" && !isCompact ? (
          <IntendedFieldButton isInFlight={isInFlight} ranked={suggestedField} />
        ) : null
      }
      header={
        <Column gap="sm">
          <VerdictSummary
            assessment={landing.assessment}
            basis={isInFlight ? landingText.basis(landing.prediction.descentStartMin) : null}
          />
          {isCompact ? null : legend}
        </Column>
      }
    >
      <SegmentedControl
        label={landingText.views.label}
        onChange={onViewChange}
        options={VIEW_OPTIONS}
        value={view}
      />
      <ViewContent {...props} />
      {isCompact ? legend : null}
    </MapSheet>
  );
}
