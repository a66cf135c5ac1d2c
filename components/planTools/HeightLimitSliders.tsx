import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import { Row } from "@/components/ui/Stacks";
import type { BalloonType } from "@/domain/balloon/balloonProfile";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { type AltitudeUnit, convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";
import { useFormatter } from "@/hooks/useFormatter";
import { useSolverSettings } from "@/hooks/usePlanToolSettings";
import { planToolsText } from "@/i18n/planTools";
import { setMaxHeight, setMinHeight } from "@/store/usePlanToolsStore";

const SLIDER_STEPS: Record<AltitudeUnit, number> = { ft: 100, m: 50 };
const MAX_HEIGHT_M: Record<BalloonType, number> = { gas: 6000, hotAir: 3000 };
const MIN_SLIDER_WIDTH = 120;

interface HeightSliderProps {
  heightM: number;
  label: string;
  maxHeightM: number;
  onChange: (heightM: number) => void;
}

function HeightSlider({ heightM, label, maxHeightM, onChange }: HeightSliderProps): ReactNode {
  const format = useFormatter();
  const { fontScale } = useWindowDimensions();
  const unit = format.units.altitude;
  const step = SLIDER_STEPS[unit];
  const valueText = planToolsText.limits.height(format.altitude(heightM).text);
  return (
    <View style={{ flexBasis: MIN_SLIDER_WIDTH * fontScale, flexGrow: 1 }}>
      <AppText color="secondaryText" variant="label">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{valueText}</AppText>
      <Slider
        label={label}
        max={step * Math.ceil(convertFromBaseUnit(maxHeightM, unit) / step)}
        min={step}
        onChange={(value) => onChange(convertToBaseUnit(value, unit))}
        step={step}
        value={convertFromBaseUnit(heightM, unit)}
        valueText={valueText}
      />
    </View>
  );
}

/** The lowest and highest cruise that the solvers may use. */
export function HeightLimitSliders({ plan }: { plan: FlightPlan }): ReactNode {
  const limits = useSolverSettings();
  const maxHeightM = Math.max(limits.maxHeightM, MAX_HEIGHT_M[plan.profile?.type ?? "hotAir"]);
  const { highest, lowest } = planToolsText.limits;
  return (
    <Row gap="lg" isWrapping>
      <HeightSlider
        heightM={limits.minHeightM}
        label={lowest}
        maxHeightM={maxHeightM}
        onChange={(heightM) => setMinHeight(limits, heightM)}
      />
      <HeightSlider
        heightM={limits.maxHeightM}
        label={highest}
        maxHeightM={maxHeightM}
        onChange={(heightM) => setMaxHeight(limits, heightM)}
      />
    </Row>
  );
}
