import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Circle, Polygon, Polyline } from "react-native-svg";
import { getBounds } from "@/domain/geo/bounds";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { Ellipse, LatLon } from "@/domain/geo/position";
import { getScreenPoint, type Viewport } from "@/domain/maps/viewport";
import { useColors } from "@/hooks/useColors";
import { getSvgPoints, samplePositions } from "./svgPoints";
import { TileBackdrop } from "./TileBackdrop";

const ELLIPSE_SEGMENT_COUNT = 32;

interface MapThumbnailProps {
  ellipse?: Ellipse | null;
  kind: "planned" | "flown";
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
  track: readonly LatLon[];
}

/** A still picture of a track over the map, without a native map view. */
export function MapThumbnail({ ellipse, kind, style, track }: MapThumbnailProps): ReactNode {
  const colors = useColors();
  const color = kind === "planned" ? colors.primary : colors.balloon;
  const positions = samplePositions(track);
  const outline = ellipse ? getEllipseOutline(ellipse, ELLIPSE_SEGMENT_COUNT) : [];

  function renderShapes(viewport: Viewport): ReactNode {
    const line = {
      fill: "none",
      points: getSvgPoints(viewport, positions),
      strokeLinecap: "round",
      strokeLinejoin: "round",
    } as const;
    const start = getScreenPoint(viewport, positions[0]);
    const end = getScreenPoint(viewport, positions.at(-1) ?? positions[0]);
    return (
      <>
        {ellipse ? (
          <Polygon
            fill={colors.primary}
            fillOpacity={0.16}
            points={getSvgPoints(viewport, outline)}
            stroke={colors.primary}
          />
        ) : null}
        <Polyline {...line} stroke={colors.background} strokeWidth={5} />
        <Polyline {...line} stroke={color} strokeWidth={2.5} />
        <Circle
          cx={start.x}
          cy={start.y}
          fill={colors.background}
          r={3}
          stroke={color}
          strokeWidth={2}
        />
        <Circle
          cx={end.x}
          cy={end.y}
          fill={color}
          r={4}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      </>
    );
  }

  return (
    <TileBackdrop
      bounds={positions.length > 0 ? getBounds([...positions, ...outline]) : null}
      renderShapes={renderShapes}
      style={style}
    />
  );
}
