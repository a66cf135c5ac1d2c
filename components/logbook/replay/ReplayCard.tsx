import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Slider } from "@/components/ui/Slider";
import { Column, Row } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import type { ConsumableEvent } from "@/domain/consumables/consumableEvent";
import { getReplayFrame, type Replay } from "@/domain/logbook/replay";
import type { PlannedFlight } from "@/domain/recording/flight";
import { MILLIS_PER_DAY, MILLIS_PER_HOUR, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { usePlayback } from "@/hooks/logbook/usePlayback";
import { useColors } from "@/hooks/useColors";
import { formatElapsed } from "@/i18n/formatter";
import { formatLocalTime, logbookText } from "@/i18n/logbook";
import { ReplayChart } from "./ReplayChart";
import { ReplayMap } from "./ReplayMap";
import { PLOT_MARGIN } from "./ReplayPlot";
import { ReplayReadout } from "./ReplayReadout";

const SPEEDS = [1, 10, 60, 300];
const LONG_FLIGHT_SPEEDS = [10, 60, 600, 3600];
const LONG_FLIGHT_MILLIS = 6 * MILLIS_PER_HOUR;
const DEFAULT_SPEED_INDEX = 2;
const NO_EVENTS: ConsumableEvent[] = [];

const text = logbookText.replay;

function LegendItem({
  color,
  icon,
  label,
}: {
  color: string;
  icon: IconName;
  label: string;
}): ReactNode {
  return (
    <Row gap="xs">
      <Icon color={color} name={icon} size={icon === "triangle" ? 10 : 16} />
      <AppText color="secondaryText" variant="caption">
        {label}
      </AppText>
    </Row>
  );
}

interface ReplayCardProps {
  events?: readonly ConsumableEvent[];
  plan?: PlannedFlight | null;
  replay: Replay;
  timeZone: string | undefined;
}

/** The map, the readings and the altitude chart of a flight, all at one time that can be played. */
export function ReplayCard({
  events = NO_EVENTS,
  plan,
  replay,
  timeZone,
}: ReplayCardProps): ReactNode {
  const colors = useColors();
  const { durationMillis, startedAt } = replay;
  const speeds = durationMillis > LONG_FLIGHT_MILLIS ? LONG_FLIGHT_SPEEDS : SPEEDS;
  const [speed, setSpeed] = useState(speeds[DEFAULT_SPEED_INDEX]);
  const { elapsedMillis, isPlaying, seek, togglePlaying } = usePlayback(durationMillis, speed);
  const frame = getReplayFrame(replay, elapsedMillis);
  const eventTimes = useMemo(
    () => events.map(({ t }) => t).filter((t) => t > startedAt),
    [events, startedAt]
  );
  const plannedTrack = useMemo(
    () =>
      plan?.track.map((point) => ({ ...point, t: startedAt + point.t - plan.track[0].t })) ?? [],
    [plan, startedAt]
  );
  const hasWeekday = durationMillis > MILLIS_PER_DAY;
  const timePattern = hasWeekday ? "ddd HH:mm" : "HH:mm:ss";
  return (
    <Card style={styles.card}>
      <ReplayMap plannedTrack={plannedTrack} position={frame} replay={replay} />
      <Column gap="sm" style={styles.controls}>
        <ReplayReadout
          frame={frame}
          hasWeekday={hasWeekday}
          time={formatLocalTime(frame.t, timePattern, timeZone)}
        />
        <View>
          <ReplayChart
            eventTimes={eventTimes}
            frame={frame}
            onSeek={seek}
            plannedTrack={plannedTrack}
            replay={replay}
          />
          <View style={styles.scrubber}>
            <Slider
              label={text.scrubber}
              max={durationMillis / MILLIS_PER_SECOND}
              min={0}
              onChange={(seconds) => seek(seconds * MILLIS_PER_SECOND)}
              value={elapsedMillis / MILLIS_PER_SECOND}
              valueText={formatElapsed(elapsedMillis)}
            />
          </View>
          <Row gap="sm" isWrapping>
            <Touchable
              aria-label={isPlaying ? text.pause : text.play}
              onPress={togglePlaying}
              style={[styles.play, { backgroundColor: colors.balloon }]}
            >
              <Icon color={colors.onAccent} name={isPlaying ? "pause" : "play"} size={28} />
            </Touchable>
            <View style={styles.speeds}>
              <SegmentedControl
                label={text.speed}
                onChange={setSpeed}
                options={speeds.map((value) => ({ label: `${value}×`, value }))}
                value={speed}
              />
            </View>
          </Row>
        </View>
        {plan || eventTimes.length > 0 ? (
          <Row isWrapping style={styles.legend}>
            <LegendItem color={colors.balloon} icon="minus-thick" label={text.legend.flown} />
            {plan ? (
              <LegendItem color={colors.outlineStrong} icon="minus" label={text.legend.planned} />
            ) : null}
            {eventTimes.length > 0 ? (
              <LegendItem
                color={colors.primary}
                icon="triangle"
                label={events[0].kind === "fuel" ? text.legend.fuel : text.legend.ballast}
              />
            ) : null}
          </Row>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: "hidden", padding: 0 },
  controls: { padding: Space.md },
  legend: { justifyContent: "center" },
  play: {
    alignItems: "center",
    borderRadius: Radius.pill,
    height: TouchTarget.standard,
    justifyContent: "center",
    width: TouchTarget.standard,
  },
  speeds: { flexGrow: 1, maxWidth: "100%" },
  // The thumb's centre then lies under the chart's cursor.
  scrubber: { marginLeft: PLOT_MARGIN.left - Space.sm },
});
