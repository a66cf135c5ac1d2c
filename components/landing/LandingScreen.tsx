import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MapScaffold } from "@/components/map/MapScaffold";
import { openNewPlace } from "@/components/places/placeNavigation";
import type { EllipseKind } from "@/components/plan/EllipseLayer";
import { BalloonMarker } from "@/components/plan/TrackMarkers";
import { hasLandingOptions } from "@/domain/assessment/assessLanding";
import { assessSurfaceWind } from "@/domain/assessment/landingConditions";
import type { RankedField } from "@/domain/assessment/rankFields";
import { containsPosition } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { useLayoutSize } from "@/hooks/useLayoutSize";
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
  if (view === "timeline") {
    return getTimelineBounds(prediction, assessment.timeline);
  }
  return getAreaBounds(prediction, assessment.fields, getFramedEllipse(landing, view));
}

interface LandingScreenProps {
  initialFieldId?: string;
  isInFlight: boolean;
  landing: AssessedLanding;
  /** A badge that says why every figure may be out of date. Over the map it would hide the fields. */
  warning: ReactNode;
}

export function LandingScreen({
  initialFieldId,
  isInFlight,
  landing,
  warning,
}: LandingScreenProps): ReactNode {
  const { assessment, prediction } = landing;
  const [chosenView, setChosenView] = useState<LandingView>("fields");
  const view = hasLandingOptions(assessment, prediction) ? chosenView : "reasons";
  const findField = (id?: string) => assessment.fields.find(({ field }) => field.id === id);
  const [selectedField, setSelectedField] = useState(findField(initialFieldId));
  const rankedSelection = findField(selectedField?.field.id);
  // In flight a dropped field's sheet stays open, so that no button changes under the pilot's thumb.
  if (rankedSelection !== selectedField && (rankedSelection || !isInFlight)) {
    setSelectedField(rankedSelection);
  }
  const selectField = (id: string) => setSelectedField(findField(id));
  const { handleLayout, height } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const isCompact = height > 0 && height / fontScale < MIN_REGULAR_HEIGHT;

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
    <View onLayout={handleLayout} style={styles.screen}>
      <MapScaffold
        backLabel={landingText.title}
        focusBounds={camera.bounds}
        isUserPositionHidden
        onLongPress={openNewPlace}
        sheet={
          selectedField ? (
            <FieldSheet
              isInFlight={isInFlight}
              isRanked={rankedSelection !== undefined}
              landingWind={assessSurfaceWind(prediction.landingWind, landing.limits)}
              onClose={() => setSelectedField(undefined)}
              ranked={selectedField}
              warning={warning}
            />
          ) : (
            <OverviewSheet
              isCompact={isCompact}
              isInFlight={isInFlight}
              landing={landing}
              onSelectField={selectField}
              onViewChange={setChosenView}
              view={view}
              warning={warning}
            />
          )
        }
      >
        <LandingLayers
          framedEllipse={getFramedEllipse(landing, view)}
          landing={landing}
          onSelectField={selectField}
          selectedField={selectedField}
          view={view}
        />
        <BalloonMarker
          label={isInFlight ? landingText.start.flight : landingText.start.plan}
          position={landing.request.start}
        />
      </MapScaffold>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
