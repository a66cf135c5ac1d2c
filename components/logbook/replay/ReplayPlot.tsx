import { type ScaleLinear, scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import type { ReactNode } from "react";
import Svg, { G, Line, Path, Text } from "react-native-svg";
import { FontFamily } from "@/constants/Typography";
import type { Replay } from "@/domain/logbook/replay";
import { listMarkMinutes } from "@/domain/planning/trackSampling";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { formatDuration, formatNumber } from "@/i18n/formatter";
import { formatFlightDuration } from "@/i18n/logbook";

export const PLOT_HEIGHT = 132;
export const PLOT_MARGIN = { bottom: 20, left: 40, right: 8, top: 8 };

const MIN_RANGE_M = 100;
const RANGE_PADDING = 0.08;
const TICK_COUNT = 3;
/** A time label needs this much room before the one at the end of the axis. */
const MIN_END_LABEL_DISTANCE = 72;

export interface PlotScales {
  /** Epoch milliseconds to pixels. */
  x: ScaleLinear<number, number>;
  /** Metres above mean sea level to pixels. */
  y: ScaleLinear<number, number>;
}

export interface PlotContent {
  /** Marked on the time axis. */
  eventTimes: readonly EpochMillis[];
  /** With its times shifted so that it starts at the take-off. */
  plannedTrack: readonly TimedPosition[];
  replay: Replay;
}

export function getAltitudeRangeM(points: readonly TimedPosition[]): [number, number] {
  const altitudesM = points.map(({ altM }) => altM);
  return [Math.min(...altitudesM), Math.max(...altitudesM)];
}

export function createPlotScales(
  replay: Replay,
  plannedTrack: readonly TimedPosition[],
  width: number
): PlotScales {
  const { durationMillis, profile, startedAt } = replay;
  const [lowestM, highestM] = getAltitudeRangeM([...profile.flat(), ...plannedTrack]);
  const rangeM = Math.max(MIN_RANGE_M, highestM - lowestM);
  return {
    x: scaleLinear(
      [startedAt, startedAt + durationMillis],
      [PLOT_MARGIN.left, width - PLOT_MARGIN.right]
    ),
    y: scaleLinear(
      [lowestM - RANGE_PADDING * rangeM, lowestM + (1 + RANGE_PADDING) * rangeM],
      [PLOT_HEIGHT - PLOT_MARGIN.bottom, PLOT_MARGIN.top]
    ),
  };
}

/** The part of the altitude chart that stays the same during a replay. */
export function ReplayPlot({
  eventTimes,
  plannedTrack,
  replay,
  scales: { x, y },
}: PlotContent & { scales: PlotScales }): ReactNode {
  const colors = useColors();
  const unit = useFormatter().units.altitude;
  const [left, right] = x.range();
  const [baseY] = y.range();
  const [, endedAt] = x.domain();
  const ticks = scaleLinear(
    y.domain().map((altitudeM) => convertFromBaseUnit(altitudeM, unit)),
    [0, 1]
  ).ticks(TICK_COUNT);
  const getMinuteX = (minute: number): number => x(replay.startedAt + minute * MILLIS_PER_MINUTE);
  const markMinutes = listMarkMinutes(replay.durationMillis / MILLIS_PER_MINUTE).filter(
    (minute) => right - getMinuteX(minute) >= MIN_END_LABEL_DISTANCE
  );
  const drawLine = line<TimedPosition>(
    ({ t }) => x(t),
    ({ altM }) => y(altM)
  );
  const drawArea = area<TimedPosition>(
    ({ t }) => x(t),
    baseY,
    ({ altM }) => y(altM)
  );
  const labelProps = { fill: colors.secondaryText, fontFamily: FontFamily.regular, fontSize: 11 };
  return (
    <Svg height={PLOT_HEIGHT} width={right + PLOT_MARGIN.right}>
      {ticks.map((tick) => {
        const tickY = y(convertToBaseUnit(tick, unit));
        return (
          <G key={tick}>
            <Line stroke={colors.outline} x1={left} x2={right} y1={tickY} y2={tickY} />
            <Text {...labelProps} textAnchor="end" x={left - 6} y={tickY + 4}>
              {formatNumber(tick)}
            </Text>
          </G>
        );
      })}
      {[0, ...markMinutes].map((minute) => (
        <Text
          {...labelProps}
          key={minute}
          textAnchor="middle"
          x={getMinuteX(minute)}
          y={PLOT_HEIGHT - 4}
        >
          {minute === 0 ? "0" : formatDuration(minute)}
        </Text>
      ))}
      <Text {...labelProps} textAnchor="end" x={right + PLOT_MARGIN.right} y={PLOT_HEIGHT - 4}>
        {formatFlightDuration(replay.durationMillis)}
      </Text>
      <Path
        d={replay.profile.map((segment) => drawArea(segment)).join("")}
        fill={colors.balloon}
        fillOpacity={0.14}
      />
      <Path
        d={drawLine(plannedTrack.filter(({ t }) => t <= endedAt)) ?? ""}
        fill="none"
        stroke={colors.outlineStrong}
        strokeWidth={1.5}
      />
      <Path
        d={replay.profile.map((segment) => drawLine(segment)).join("")}
        fill="none"
        stroke={colors.balloon}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2.5}
      />
      <Path
        d={eventTimes
          .filter((time) => time >= replay.startedAt && time <= endedAt)
          .map((time) => `M${x(time)} ${baseY - 8}l5 8h-10z`)
          .join("")}
        fill={colors.primary}
      />
    </Svg>
  );
}
