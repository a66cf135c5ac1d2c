import type { ReactNode } from "react";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import { hasLandingOptions, isLandingAreaTooWide } from "@/domain/assessment/assessLanding";
import { getEllipseRadiusM } from "@/domain/landing/ellipse";
import { useFormatter } from "@/hooks/useFormatter";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { EllipseLegend } from "./EllipseLegend";
import { FieldList } from "./FieldList";
import { GroundShares } from "./GroundShares";
import { clearIntendedField, IntendedFieldButton } from "./IntendedFieldButton";
import { MissingMapNotice } from "./MissingMapNotice";
import { ReasonList } from "./ReasonList";
import { TimelinePanel } from "./TimelinePanel";
import { VerdictSummary } from "./VerdictSummary";

const VIEWS = ["fields", "timeline", "reasons"] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ label: landingText.views[value], value }));

export type LandingView = (typeof VIEWS)[number];

interface OverviewSheetProps {
  /** Leaves out the footer and moves the shares to the reasons, to make room for the fields. */
  isCompact: boolean;
  isInFlight: boolean;
  landing: AssessedLanding;
  onSelectField: (fieldId: string) => void;
  onViewChange: (view: LandingView) => void;
  view: LandingView;
  warning: ReactNode;
}

function NoOptionsNotice({ landing: { prediction } }: { landing: AssessedLanding }): ReactNode {
  const format = useFormatter();
  if (!isLandingAreaTooWide(prediction)) {
    return <MissingMapNotice prediction={prediction} />;
  }
  const { body, title } = landingText.tooWide;
  const radius = format.distance(getEllipseRadiusM(prediction.calibrated.ellipse)).text;
  return <Notice body={body(radius)} icon="map-marker-radius-outline" title={title} />;
}

function ViewContent(props: OverviewSheetProps): ReactNode {
  const { isCompact, isInFlight, landing, onSelectField, view } = props;
  const { assessment, prediction } = landing;
  switch (view) {
    case "fields":
      return <FieldList isInFlight={isInFlight} landing={landing} onSelect={onSelectField} />;
    case "timeline":
      return (
        <TimelinePanel
          isInFlight={isInFlight}
          landingMin={prediction.durationMin}
          timeline={assessment.timeline}
        />
      );
    default:
      return (
        <>
          {isCompact ? <GroundShares shares={assessment.shares} /> : null}
          <EllipseLegend isInFlight={isInFlight} />
          <ReasonList reasons={assessment.verdict.reasons} />
        </>
      );
  }
}

/** The verdict, above the fields, the timeline or the reasons. */
export function OverviewSheet(props: OverviewSheetProps): ReactNode {
  const { isCompact, isInFlight, landing, onViewChange, view, warning } = props;
  const { assessment, prediction } = landing;
  const { intended } = landingText;
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const intendedField = assessment.fields.find(({ field }) => field.id === intendedId);
  const suggestedField = intendedField ?? assessment.fields[0];
  return (
    <MapSheet
      footer={
        suggestedField && view === "fields" && !isCompact ? (
          <IntendedFieldButton
            field={suggestedField.field}
            isInFlight={isInFlight}
            rank={suggestedField.rank}
          />
        ) : null
      }
      header={
        <Column gap="sm">
          {warning}
          <VerdictSummary
            assessment={assessment}
            basis={isInFlight ? landingText.basis(prediction.descentStartMin) : null}
            hasShares={!isCompact}
          />
        </Column>
      }
    >
      {intendedId && !intendedField ? (
        <Notice
          {...intended.outOfReach}
          action={{ label: intended.clear, onPress: clearIntendedField }}
          icon="flag-outline"
          tone="warning"
        />
      ) : null}
      {hasLandingOptions(assessment, prediction) ? (
        <SegmentedControl
          label={landingText.views.label}
          onChange={onViewChange}
          options={VIEW_OPTIONS}
          value={view}
        />
      ) : (
        <NoOptionsNotice landing={landing} />
      )}
      <ViewContent {...props} />
    </MapSheet>
  );
}
