import { type ReactNode, useState } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";
import { openNewPlace } from "@/components/places/placeNavigation";
import { MapSheet } from "@/components/ui/MapSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import type { RankedField } from "@/domain/assessment/rankFields";
import { containsPosition } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { EllipseLegend } from "./EllipseLegend";
import { FieldList } from "./FieldList";
import { FieldSheet } from "./FieldSheet";
import { IntendedFieldButton } from "./IntendedFieldButton";
import { LandingLayers } from "./LandingLayers";
import {
  getAreaBounds,
  getFieldBounds,
  getRankingBounds,
  getTimelineBounds,
} from "./landingBounds";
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
  if (view === "timeline") {
    return getTimelineBounds(prediction, assessment.timeline);
  }
  return view === "fields"
    ? getRankingBounds(prediction, assessment.fields)
    : getAreaBounds(prediction, assessment.fields);
}

interface LandingScreenProps {
  initialFieldId?: string;
  isInFlight: boolean;
  landing: AssessedLanding;
  /** Shown over the map. */
  warning?: ReactNode;
}

export function LandingScreen({
  initialFieldId,
  isInFlight,
  landing,
  warning,
}: LandingScreenProps): ReactNode {
  const { assessment, prediction } = landing;
  const [view, setView] = useState<LandingView>("fields");
  const [selectedId, setSelectedId] = useState(initialFieldId);
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const findField = (id: string | undefined) =>
    assessment.fields.find(({ field }) => field.id === id);
  const selectedField = findField(selectedId);
  if (selectedId && !selectedField) {
    // The field has left the ranking. Its sheet must not reopen by itself if it returns.
    setSelectedId(undefined);
  }
  const suggestedField = findField(intendedId) ?? assessment.fields[0];
  const areaBounds = getAreaBounds(prediction, assessment.fields);

  // In flight the camera stays still between predictions, until the landing drifts out of its bounds.
  const cameraKey = selectedField?.field.id ?? view;
  const [camera, setCamera] = useState({
    bounds: getFocusBounds(landing, view, selectedField),
    key: cameraKey,
  });
  if (
    camera.key !== cameraKey ||
    !(selectedField || containsPosition(camera.bounds, prediction.landing))
  ) {
    setCamera({ bounds: getFocusBounds(landing, view, selectedField), key: cameraKey });
  }

  const overview = (
    <MapSheet
      footer={
        suggestedField && view === "fields" ? (
          <IntendedFieldButton isInFlight={isInFlight} ranked={suggestedField} />
        ) : null
      }
      header={
        <Column gap="sm">
          <VerdictSummary assessment={assessment} />
          {view === "timeline" ? null : <EllipseLegend />}
        </Column>
      }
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
      status={warning}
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
