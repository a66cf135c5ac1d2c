import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { FontFamily } from "@/constants/Typography";
import { getHeightColor } from "@/constants/WindColors";
import { reverseDirection } from "@/domain/geo/angles";
import { convertFromBaseUnit } from "@/domain/units/units";
import { getSteeringRangeDeg, type HeightWind } from "@/domain/wind/windTable";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { describeWind, windsText } from "@/i18n/winds";
import {
  type ChartLabel,
  getHalfWidth,
  LABEL_FONT_SIZE,
  layOutSteeringChart,
} from "./steeringLayout";

const CHART_HEIGHT = 190;
const MAX_RAY_COUNT = 6;

function Label({
  color,
  font,
  label,
}: {
  color: string;
  font: string;
  label: ChartLabel | null;
}): ReactNode {
  const colors = useColors();
  if (!label) {
    return null;
  }
  const halfWidth = getHalfWidth(label.text);
  return (
    <G transform={`translate(${label.x} ${label.y})`}>
      <Rect fill={colors.surface} height={14} rx={4} width={2 * halfWidth} x={-halfWidth} y={-7} />
      <Text fill={color} fontFamily={font} fontSize={LABEL_FONT_SIZE} textAnchor="middle" y={4}>
        {label.text}
      </Text>
    </G>
  );
}

function SteeringChart({
  width,
  winds,
}: {
  width: number;
  winds: readonly HeightWind[];
}): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const vectors = winds.map((wind) => ({
    bearingDeg: reverseDirection(wind.directionDeg),
    label: format.altitude(wind.heightAglM).text,
    speed: convertFromBaseUnit(wind.speedMs, format.units.speed),
  }));
  const size = { height: CHART_HEIGHT, width };
  const { origin, rays, rings } = layOutSteeringChart(vectors, format.units.speed, size);
  const coloredRays = rays.map((ray, index) => ({
    ...ray,
    color: getHeightColor(colors, index),
    key: winds[index].heightAglM,
  }));
  return (
    <Svg {...size}>
      {rings.map(({ radius }) => (
        <Circle
          cx={origin.x}
          cy={origin.y}
          fill="none"
          key={radius}
          r={radius}
          stroke={colors.outlineStrong}
          strokeOpacity={0.35}
        />
      ))}
      {rings.map(({ label, radius }) => (
        <Label color={colors.secondaryText} font={FontFamily.regular} key={radius} label={label} />
      ))}
      <Path d="M8 1 L13 14 L8 11 L3 14 Z" fill={colors.secondaryText} />
      <Label
        color={colors.secondaryText}
        font={FontFamily.semiBold}
        label={{ text: windsText.steering.north, x: 8, y: 23 }}
      />
      {coloredRays.map(({ color, key, label, tip }) => (
        <G key={key}>
          <Label color={color} font={FontFamily.semiBold} label={label} />
          <Line
            stroke={color}
            strokeLinecap="round"
            strokeWidth={2.5}
            x1={origin.x}
            x2={tip.x}
            y1={origin.y}
            y2={tip.y}
          />
          <Circle cx={tip.x} cy={tip.y} fill={color} r={4.5} />
        </G>
      ))}
      <Circle
        cx={origin.x}
        cy={origin.y}
        fill={colors.surface}
        r={4}
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** Shows which height goes where, as rays from the balloon. `winds` ascend and are not empty. */
export function SteeringCard({
  timeText,
  winds,
}: {
  timeText: string;
  winds: readonly HeightWind[];
}): ReactNode {
  const format = useFormatter();
  const { handleLayout, width } = useLayoutSize();
  const stride = Math.ceil(winds.length / MAX_RAY_COUNT);
  const shownWinds = winds.filter((_, index) => index % stride === 0 || index === winds.length - 1);
  const topHeightM = Math.max(...winds.map((wind) => wind.heightAglM));
  const range = windsText.steering.range(
    Math.round(getSteeringRangeDeg(winds)),
    windsText.agl(format.altitude(topHeightM).text)
  );
  const rays = shownWinds.map(
    (wind) =>
      `${windsText.agl(format.altitude(wind.heightAglM).text)}: ${describeWind(wind, "to", format)}`
  );
  return (
    <Card
      title={windsText.steering.title(timeText)}
      trailing={
        <AppText color="secondaryText" variant="caption">
          {range}
        </AppText>
      }
    >
      <View
        accessible
        aria-label={windsText.steering.describe(rays.join(". "))}
        onLayout={handleLayout}
        role="img"
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 ? <SteeringChart width={width} winds={shownWinds} /> : null}
      </View>
    </Card>
  );
}
