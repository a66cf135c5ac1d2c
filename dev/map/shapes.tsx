import type { Path, PathOptions } from "leaflet";
import type { ReactNode } from "react";
import {
  Circle as LeafletCircle,
  Polygon as LeafletPolygon,
  Polyline as LeafletPolyline,
  useMap,
} from "react-leaflet";
import type { MapCircleProps, MapPolygonProps, MapPolylineProps } from "react-native-maps";
import { convertPath } from "./coordinates";

type ShapeProps = Pick<
  MapPolygonProps,
  "fillColor" | "lineCap" | "lineDashPattern" | "strokeColor" | "strokeWidth" | "testID"
>;

function getShapeOptions({
  fillColor,
  lineCap,
  lineDashPattern,
  strokeColor,
  strokeWidth = 1,
  testID,
}: ShapeProps): {
  interactive: boolean;
  pathOptions: PathOptions;
  eventHandlers: { add: (event: { target: Path }) => void };
} {
  return {
    eventHandlers: {
      add: ({ target }) => testID && target.getElement()?.setAttribute("data-testid", testID),
    },
    interactive: false,
    pathOptions: {
      color: strokeColor,
      dashArray: lineDashPattern,
      fill: Boolean(fillColor),
      fillColor,
      fillOpacity: 1,
      lineCap,
      weight: strokeWidth,
    },
  };
}

export function Polyline({
  coordinates,
  fillColor: _fillColor,
  ...props
}: MapPolylineProps): ReactNode {
  const centerLon = useMap().getCenter().lng;
  return (
    <LeafletPolyline positions={convertPath(coordinates, centerLon)} {...getShapeOptions(props)} />
  );
}

export function Polygon({ coordinates, holes = [], ...props }: MapPolygonProps): ReactNode {
  const centerLon = useMap().getCenter().lng;
  const rings = [coordinates, ...holes].map((ring) => convertPath(ring, centerLon));
  return <LeafletPolygon positions={rings} {...getShapeOptions(props)} />;
}

export function Circle({ center, radius, ...props }: MapCircleProps): ReactNode {
  const [position] = convertPath([center], useMap().getCenter().lng);
  return <LeafletCircle center={position} radius={radius} {...getShapeOptions(props)} />;
}
