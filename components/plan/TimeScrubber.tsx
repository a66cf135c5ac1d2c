import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import { useFormatter } from "@/hooks/useFormatter";
import { useScrubbedPoint } from "@/hooks/useScrubbedPoint";
import { formatTime } from "@/i18n/formatter";
import { planText } from "@/i18n/plan";
import { describeWind } from "@/i18n/winds";
import { usePlanScrubberStore } from "@/store/usePlanScrubberStore";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";

const MAX_SLIDER_STEP_COUNT = 120;

interface TimeScrubberProps {
  durationMin: number;
  timeZone: string;
  track: readonly SimulatedPoint[];
}

export function TimeScrubber({ durationMin, timeZone, track }: TimeScrubberProps): ReactNode {
  const format = useFormatter();
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const progress = usePlanScrubberStore((state) => state.progress);
  const point = useScrubbedPoint(track);
  const readout = planText.scrubber.readout(
    formatTime(point.t, durationMin > 12 * 60 ? "weekdayTime" : "time", timeZone),
    format.altitude(point.altM).text,
    describeWind(point.wind, sense, format)
  );
  const stepCount = Math.min(MAX_SLIDER_STEP_COUNT, Math.round(durationMin));
  return (
    <View>
      <Slider
        label={planText.scrubber.label}
        max={stepCount}
        min={0}
        onChange={(step) => usePlanScrubberStore.setState({ progress: step / stepCount })}
        step={1}
        value={Math.round(progress * stepCount)}
        valueText={readout}
      />
      <AppText color="secondaryText" isCentered variant="caption">
        {readout}
      </AppText>
    </View>
  );
}
