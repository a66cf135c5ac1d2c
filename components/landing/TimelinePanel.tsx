import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Column, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { findLandingWindows, type LandingTimeline } from "@/domain/assessment/landingTimeline";
import { landingText, timelineLabels } from "@/i18n/landing";
import { describeDescent, formatMinute, formatMinuteRange } from "@/i18n/minutes";
import { GroundLegend } from "./GroundLegend";
import { TimelineChart, type TimelineMark } from "./TimelineChart";

const text = landingText.timeline;
const LIMIT_ICONS: [keyof typeof text.limits, IconName][] = [
  ["sunriseMin", "weather-sunset-up"],
  ["reserveStartMin", "gauge-low"],
  ["enduranceMin", "gauge-empty"],
  ["sunsetMin", "weather-sunset-down"],
];
/** A limit that is further beyond the timeline does not bear on this landing. */
const LIMIT_HORIZON_MIN = 60;

function listMarks(timeline: LandingTimeline, landingMin: number): TimelineMark[] {
  const lastMin = Math.max(...timeline.segments.map(({ toMin }) => toMin)) + LIMIT_HORIZON_MIN;
  const limitMarks = LIMIT_ICONS.flatMap(([key, icon]) => {
    const minute = timeline[key];
    return minute !== null && minute >= 0 && minute <= lastMin
      ? [{ icon, label: text.limits[key], minute }]
      : [];
  });
  return [{ icon: "airballoon", label: text.predicted, minute: landingMin }, ...limitMarks];
}

interface TimelinePanelProps {
  isInFlight: boolean;
  landingMin: number;
  timeline: LandingTimeline;
}

export function TimelinePanel({ isInFlight, landingMin, timeline }: TimelinePanelProps): ReactNode {
  const marks = listMarks(timeline, landingMin);
  const kinds = [...new Set(timeline.segments.map(({ kind }) => kind))];
  const windows = findLandingWindows(timeline);
  return (
    <>
      <Column gap="sm">
        <AppText variant="captionStrong">
          {isInFlight ? text.captionFlight : text.captionPlan}
        </AppText>
        <TimelineChart marks={marks} timeline={timeline} />
        <GroundLegend items={kinds.map((kind) => ({ kind, label: timelineLabels[kind] }))} />
        <Row gap="xs" isWrapping>
          {marks.map(({ icon, label, minute }) => (
            <Row gap="xs" key={label} style={styles.mark}>
              <Icon name={icon} size={15} />
              <AppText
                color="secondaryText"
                variant="caption"
              >{`${label} ${formatMinute(minute)}`}</AppText>
            </Row>
          ))}
        </Row>
      </Column>
      {windows.length === 0 ? (
        <Notice {...text.noWindow} tone="warning" />
      ) : (
        <ListGroup>
          {windows.map((window) => (
            <ListRow
              icon="timer-outline"
              key={window.fromMin}
              subtitle={`${describeDescent(window.descentStartMin, isInFlight)} · ${window.hasUnmappedGround ? text.windowUnmapped : text.windowOpen}`}
              title={text.window(formatMinuteRange(window), isInFlight)}
              tone={window.hasUnmappedGround ? "primary" : "success"}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { marginRight: Space.sm } });
