import type { ReactNode } from "react";
import { Section } from "@/components/ui/Section";
import { WindArrow } from "@/components/winds/WindArrow";
import { sampleTrack } from "@/domain/planning/trackSampling";
import type { EpochMillis } from "@/domain/time/epoch";
import { MAX_SAMPLE_AGE_MILLIS } from "@/domain/wind/field/driftSamples";
import type { WindLayer } from "@/domain/wind/windLayer";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { formatFlightDuration, logbookText } from "@/i18n/logbook";
import { describeWind, windsText } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { TimedList } from "./TimedList";

const PREVIEW_ROW_COUNT = 5;

const text = logbookText.winds;

interface MeasuredWindsProps {
  durationMillis: number;
  formatClock: (time: EpochMillis) => string;
  /** Ascending. */
  layers: readonly WindLayer[];
}

export function MeasuredWinds({
  durationMillis,
  formatClock,
  layers,
}: MeasuredWindsProps): ReactNode {
  const format = useFormatter();
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const rows = layers
    .map((layer) => ({
      key: layer.altitudeM,
      leading: (
        <WindArrow
          directionDeg={layer.directionDeg}
          isCalm={layer.speedMs < CALM_SPEED_MS}
          size={22}
        />
      ),
      subtitle: windsText.msl(format.altitude(layer.altitudeM).text),
      time: formatClock(layer.validAt),
      title: describeWind(layer, sense, format),
    }))
    .reverse();
  const footnote =
    durationMillis > MAX_SAMPLE_AGE_MILLIS
      ? `${text.method} ${text.lastHours(formatFlightDuration(MAX_SAMPLE_AGE_MILLIS))}`
      : text.method;
  return (
    <Section footnote={footnote} title={text.title}>
      <TimedList previewRows={sampleTrack(rows, PREVIEW_ROW_COUNT)} rows={rows} />
    </Section>
  );
}
