import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MapScaffold } from "@/components/map/MapScaffold";
import { openNewPlace } from "@/components/places/placeNavigation";
import type { EllipseKind } from "@/components/plan/EllipseLayer";
import { isLandingAreaTooWide } from "@/domain/assessment/assessLanding";
import type { RankedField } from "@/domain/assessment/rankFields";
import { containsPosition } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { FieldSheet } from "./FieldSheet";
import { LandingLayers } from "./LandingLayers";
import {
  getAreaBounds,
  getFieldBounds,
  getRankingEllipse,
  getTimelineBounds,
} from "./landingBounds";
import { type LandingView, OverviewSheet } from "./OverviewSheet";

/** In points at the standard text size. On a shorter screen, the sheet's footer would hide the fields. */
const MIN_REGULAR_HEIGHT = 700;

function getFramedEllipse(
  { assessment, prediction }: AssessedLanding,
  view: LandingView
): EllipseKind {
  return view === "fields" ? getRankingEllipse(prediction, assessment.fields) : "calibrated";
}

function getFocusBounds(
  landing: AssessedLanding,
  view: LandingView,
  selectedField: RankedField | undefined
): Bounds {
  const { assessment, prediction } = landing;
  if (selectedField) {
    return getFieldBounds(selectedField);
  }
  if (view === "timeline" && !isLandingAreaTooWide(prediction)) {
    return getTimelineBounds(prediction, assessment.timeline);
  }
  return getAreaBounds(prediction, assessment.fields, getFramedEllipse(landing, view));
}

interface LandingScreenProps {
  initialFieldId?: string;
  isInFlight: boolean;
  landing: AssessedLanding;
  /** Shown over the map. */
  status: ReactNode;
}

export function LandingScreen({
  initialFieldId,
  isInFlight,
  landing,
  status,
}: LandingScreenProps): ReactNode {
  const { assessment, prediction } = landing;
  const [view, setView] = useState<LandingView>("fields");
  const [selectedId, setSelectedId] = useState(initialFieldId);
  const [isCompact, setIsCompact] = useState(false);
  const { fontScale } = useWindowDimensions();
  const selectedField = assessment.fields.find(({ field }) => field.id === selectedId);
  if (selectedId && !selectedField) {
    // The field has left the ranking. Its sheet must not reopen by itself if it returns.
    setSelectedId(undefined);
  }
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

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height / fontScale < MIN_REGULAR_HEIGHT)
      }
      style={styles.screen}
    >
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
            <OverviewSheet
              bounds={areaBounds}
              isCompact={isCompact}
              isInFlight={isInFlight}
              landing={landing}
              onSelectField={setSelectedId}
              onViewChange={setView}
              view={view}
            />
          )
        }
        status={status}
      >
        <LandingLayers
          bounds={areaBounds}
          framedEllipse={getFramedEllipse(landing, view)}
          hasTimeline={view === "timeline" && !selectedField && !isLandingAreaTooWide(prediction)}
          landing={landing}
          onSelectField={setSelectedId}
          selectedField={selectedField}
        />
      </MapScaffold>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
