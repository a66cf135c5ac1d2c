import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Text } from "react-native-svg";
import { FontFamily } from "@/constants/Typography";
import { boundsOverlap } from "@/domain/maps/offlineArea";
import { isAreaKind } from "@/domain/maps/overview/vectorTile";
import { getScreenPoint, type Viewport } from "@/domain/maps/viewport";
import { useMapColors } from "@/hooks/useMapColors";
import { useVectorOverview } from "@/hooks/useVectorOverview";
import { getSvgPoints } from "./svgPoints";

/** The overview's shapes and places as a still picture, for a thumbnail that has no tiles. */
export function OverviewBackdrop({ viewport }: { viewport: Viewport }): ReactNode {
  const colors = useMapColors();
  const overview = useVectorOverview(viewport, true);
  if (!overview) {
    return null;
  }
  const shapes = overview.shapes.filter(({ bounds }) => boundsOverlap(bounds, viewport.bounds));
  return (
    <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
      {shapes.map(({ key, kind, paths }) => (
        <Path
          d={paths.map((path) => `M${getSvgPoints(viewport, path)}`).join("")}
          fill={isAreaKind(kind) ? colors.overviewShapes[kind] : "none"}
          fillRule="evenodd"
          key={key}
          stroke={isAreaKind(kind) ? "none" : colors.overviewShapes[kind]}
        />
      ))}
      {overview.places.map((place) => {
        const { x, y } = getScreenPoint(viewport, place);
        return (
          <Fragment key={`${x} ${y}`}>
            <Circle cx={x} cy={y} fill={colors.town} r={1.5} />
            <Text
              fill={colors.town}
              fontFamily={FontFamily.semiBold}
              fontSize={8}
              textAnchor="middle"
              x={x}
              y={y + 10}
            >
              {place.name}
            </Text>
          </Fragment>
        );
      })}
    </Svg>
  );
}
