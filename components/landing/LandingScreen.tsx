import { type ReactNode, useState } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";
import { openNewPlace } from "@/components/places/placeNavigation";
import { MapSheet } from "@/components/ui/MapSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { RankedField } from "@/domain/assessment/rankFields";
import type { Bounds } from "@/domain/geo/position";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { EllipseLegend } from "./EllipseLegend";
import { FieldList } from "./FieldList";
import { FieldSheet } from "./FieldSheet";
import { IntendedFieldButton } from "./IntendedFieldButton";
import { LandingLayers } from "./LandingLayers";
import { getAreaBounds, getFieldBounds, getTimelineBounds } from "./landingBounds";
import { ReasonList } from "./ReasonList";
import { TimelinePanel } from "./TimelinePanel";
import { VerdictSummary } from "./VerdictSummary";

const VIEWS = ["fields", "timeline", "reasons"] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ label: landingText.views[value], value }));

type LandingView = (typeof VIEWS)[number];

function getFocusBounds(
  { assessment, prediction }: AssessedLanding,
  view: LandingView,
  selectedField: RankedField | undefined
): Bounds {
  if (selectedField) {
    return getFieldBounds(selectedField);
  }
  return view === "timeline"
    ? getTimelineBounds(assessment.timeline)
    : getAreaBounds(prediction, assessment.fields);
}

interface LandingScreenProps {
  initialFieldId?: string;
  isInFlight: boolean;
  landing: AssessedLanding;
}

export function LandingScreen({
  initialFieldId,
  isInFlight,
  landing,
}: LandingScreenProps): ReactNode {
  const { assessment, prediction } = landing;
  const [view, setView] = useState<LandingView>("fields");
  const [selectedId, setSelectedId] = useState(initialFieldId);
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const findField = (id: string | undefined) =>
    assessment.fields.find(({ field }) => field.id === id);
  const selectedField = findField(selectedId);
  const suggestedField = findField(intendedId) ?? assessment.fields[0];
  const areaBounds = getAreaBounds(prediction, assessment.fields);

  // The camera moves when the pilot changes the view, and not with each new prediction in flight.
  const cameraKey = selectedField?.field.id ?? String(view === "timeline");
  const [camera, setCamera] = useState({
    bounds: getFocusBounds(landing, view, selectedField),
    key: cameraKey,
  });
  if (camera.key !== cameraKey) {
    setCamera({ bounds: getFocusBounds(landing, view, selectedField), key: cameraKey });
  }

  const overview = (
    <MapSheet
      footer={
        suggestedField && view === "fields" ? (
          <IntendedFieldButton isInFlight={isInFlight} ranked={suggestedField} />
        ) : null
      }
      header={<VerdictSummary assessment={assessment} />}
    >
      <SegmentedControl
        label={landingText.views.label}
        onChange={setView}
        options={VIEW_OPTIONS}
        value={view}
      />
      {view === "fields" && (
        <FieldList
          assessment={assessment}
          bounds={areaBounds}
          isInFlight={isInFlight}
          onSelect={setSelectedId}
        />
      )}
      {view === "timeline" && (
        <TimelinePanel
          isInFlight={isInFlight}
          landingMin={prediction.durationMin}
          timeline={assessment.timeline}
        />
      )}
      {view === "reasons" && <ReasonList reasons={assessment.verdict.reasons} />}
    </MapSheet>
  );
  return (
    <MapScaffold
      backLabel={landingText.title}
      focusBounds={camera.bounds}
      onLongPress={openNewPlace}
      sheet={
        selectedField ? (
          <FieldSheet
            isInFlight={isInFlight}
            onClose={() => setSelectedId(undefined)}
            ranked={selectedField}
          />
        ) : (
          overview
        )
      }
      status={selectedField || view === "timeline" ? null : <EllipseLegend />}
    >
      <LandingLayers
        bounds={areaBounds}
        hasTimeline={view === "timeline" && !selectedField}
        landing={landing}
        onSelectField={setSelectedId}
        selectedField={selectedField}
      />
    </MapScaffold>
  );
}
