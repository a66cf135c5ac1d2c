import { Fragment, type ReactNode } from "react";
import { containsPosition } from "@/domain/geo/bounds";
import { getDestination } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { getMetersPerPoint, type Viewport } from "@/domain/maps/viewport";
import { convertFromBaseUnit } from "@/domain/units/units";
import { useColorScheme } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useMapColors } from "@/hooks/useMapColors";
import { useMapComponents } from "@/hooks/useMapComponents";
import { formatInputNumber } from "@/i18n/formatter";
import { mapText } from "@/i18n/map";
import { convertToLatLng } from "./coordinates";
import { MapLabel } from "./MapLabel";
import { MapMarker } from "./MapMarker";

const MIN_RING_RADIUS_POINTS = 6;
const MIN_LABEL_SPACING_POINTS = 26;
/** Nearly north, so that the outer ring's label fits a portrait screen. */
const LABEL_BEARING_DEG = 340;

interface RingLayerProps {
  center: LatLon;
  radiiM: readonly number[];
  viewport: Viewport;
}

/** Distance rings around a launch field. `radiiM` is ascending. */
export function RingLayer({ center, radiiM, viewport }: RingLayerProps): ReactNode {
  const { Circle } = useMapComponents();
  const unit = useFormatter().units.distance;
  const theme = useColorScheme();
  const color = useMapColors().ring;
  const metersPerPoint = getMetersPerPoint(viewport);
  return radiiM.map((radiusM, index) => {
    if (radiusM / metersPerPoint < MIN_RING_RADIUS_POINTS) {
      return null;
    }
    const labelPosition = getDestination(center, LABEL_BEARING_DEG, radiusM);
    const spacingPoints = (radiusM - (radiiM[index - 1] ?? 0)) / metersPerPoint;
    const distance = `${formatInputNumber(convertFromBaseUnit(radiusM, unit))} ${unit}`;
    return (
      <Fragment key={radiusM}>
        <Circle
          center={convertToLatLng(center)}
          radius={radiusM}
          strokeColor={color}
          strokeWidth={1}
          testID="overlay-ring"
        />
        {spacingPoints >= MIN_LABEL_SPACING_POINTS &&
        containsPosition(viewport.bounds, labelPosition) ? (
          <MapMarker
            appearanceKey={`${theme} ${distance}`}
            label={mapText.ring(distance)}
            position={labelPosition}
          >
            <MapLabel color="secondaryText" text={distance} />
          </MapMarker>
        ) : null}
      </Fragment>
    );
  });
}
