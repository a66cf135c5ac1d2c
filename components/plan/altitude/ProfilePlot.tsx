import { area, line } from "d3-shape";
import type { ReactNode } from "react";
import Svg, { G, Line, Path, Text } from "react-native-svg";
import { FontFamily } from "@/constants/Typography";
import { listMarkMinutes } from "@/domain/planning/trackSampling";
import { useColors } from "@/hooks/useColors";
import { formatNumber } from "@/i18n/formatter";
import {
  type AltitudeDisplay,
  CHART_HEIGHT,
  CHART_MARGIN,
  type ChartScales,
  listTickAltitudes,
  type ProfilePoint,
} from "./chartScales";

const MAX_AXIS_MINUTES = 300;

interface ProfilePlotProps {
  display: AltitudeDisplay;
  profile: readonly ProfilePoint[];
  scales: ChartScales;
  width: number;
}

/** The axes, the terrain and the altitude line. */
export function ProfilePlot({ display, profile, scales, width }: ProfilePlotProps): ReactNode {
  const colors = useColors();
  const { x, y } = scales;
  const [, durationMin] = x.domain();
  const [unitMin, timeUnit] = durationMin > MAX_AXIS_MINUTES ? [60, "h"] : [1, "min"];
  const baseY = CHART_HEIGHT - CHART_MARGIN.bottom;
  const labelProps = { fill: colors.secondaryText, fontFamily: FontFamily.regular, fontSize: 11 };
  const getX = (point: ProfilePoint): number => x(point.minute);
  const drawTerrain = area<ProfilePoint>(getX, baseY, (point) => Math.min(baseY, y(point.groundM)));
  const drawAltitude = line<ProfilePoint>(getX, (point) => y(point.altM));
  return (
    <Svg aria-hidden height={CHART_HEIGHT} width={width}>
      <Path d={drawTerrain(profile) ?? ""} fill={colors.terrain} />
      {listTickAltitudes(scales, display).map((altitudeM) => (
        <G key={altitudeM}>
          <Line
            opacity={0.25}
            stroke={colors.outlineStrong}
            x1={x(0)}
            x2={x(durationMin)}
            y1={y(altitudeM)}
            y2={y(altitudeM)}
          />
          <Text {...labelProps} textAnchor="end" x={CHART_MARGIN.left - 8} y={y(altitudeM) + 4}>
            {formatNumber(display.toFigure(altitudeM))}
          </Text>
        </G>
      ))}
      {[0, ...listMarkMinutes(durationMin)].map((minute) => (
        <Text {...labelProps} key={minute} textAnchor="middle" x={x(minute)} y={CHART_HEIGHT - 4}>
          {formatNumber(minute / unitMin)}
        </Text>
      ))}
      <Text {...labelProps} x={x(durationMin) - 6} y={CHART_HEIGHT - 4}>
        {`${formatNumber(durationMin / unitMin, durationMin % unitMin === 0 ? 0 : 1)} ${timeUnit}`}
      </Text>
      <Path
        d={drawAltitude(profile) ?? ""}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3}
      />
    </Svg>
  );
}
