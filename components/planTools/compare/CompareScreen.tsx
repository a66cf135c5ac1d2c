import { Fragment, type ReactNode, useMemo, useState } from "react";
import { createAltitudeDisplay } from "@/components/plan/altitude/chartScales";
import { TrackLine } from "@/components/plan/TrackLine";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import { applyHeightSteps, convertToHeightSteps } from "@/domain/solvers/comparison";
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useAlternatives } from "@/hooks/usePlanToolSettings";
import { usePlanVariants } from "@/hooks/usePlanVariants";
import { compareText } from "@/i18n/planTools";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { setAlternative, setAlternatives } from "@/store/usePlanToolsStore";
import { applyToPlan } from "../applyToPlan";
import { PlanToolGate, type PlanToolProps } from "../PlanToolGate";
import { ToolMap } from "../ToolMap";
import { ToolSheet } from "../ToolSheet";
import { VariantChecks } from "../VariantChecks";
import { ProfileActions } from "./ProfileActions";
import { ProfileMarkers } from "./ProfileMarkers";
import { ProfileTable } from "./ProfileTable";
import { PROFILE_LETTERS } from "./profileNames";

function Comparison({ inputs, plan }: PlanToolProps): ReactNode {
  const colors = useColors();
  const { units } = useFormatter();
  const alternatives = useAlternatives();
  const reference = usePlanDraftStore((state) => state.draft.altitudeReference);
  const setAltitudeSteps = usePlanDraftStore((state) => state.setAltitudeSteps);
  const [chosenIndex, setChosenIndex] = useState(0);
  const plans = useMemo(
    () => [plan, ...alternatives.map((steps) => applyHeightSteps(plan, steps))],
    [alternatives, plan]
  );
  const variants = usePlanVariants(plans, inputs);
  const selectedIndex = Math.min(chosenIndex, alternatives.length);
  const selected = variants.at(selectedIndex);
  const letter = PROFILE_LETTERS[selectedIndex];

  /** Swaps the selected profile with the plan's own, so that neither is lost. */
  function flySelectedProfile(): void {
    const swapProfiles = (): void => {
      setAlternative(
        alternatives,
        selectedIndex - 1,
        convertToHeightSteps(plan.altitudeSteps, plan)
      );
      setAltitudeSteps(plans[selectedIndex].altitudeSteps, plan.launch.elevationM);
    };
    applyToPlan(compareText.used(letter), swapProfiles, () => setAlternatives(alternatives));
    goBack();
  }

  const sheet = (
    <ToolSheet
      footer={
        selectedIndex === 0 ? (
          <Button label={compareText.keep} onPress={goBack} variant="secondary" />
        ) : (
          <Button label={compareText.use(letter)} onPress={flySelectedProfile} />
        )
      }
      header={
        <ProfileTable
          display={createAltitudeDisplay(plan, reference, units.altitude)}
          onSelect={setChosenIndex}
          selectedIndex={selectedIndex}
          variants={variants}
        />
      }
    >
      <ProfileActions onSelect={setChosenIndex} plan={plan} selectedIndex={selectedIndex} />
      {selected ? <VariantChecks variant={selected} /> : null}
      <AppText color="secondaryText" variant="caption">
        {compareText.legend}
      </AppText>
    </ToolSheet>
  );

  return (
    <ToolMap
      focusPoints={variants.flatMap(({ track }) => track)}
      launch={plan.launch}
      sheet={sheet}
      title={compareText.title}
    >
      {selected?.summary ? (
        <TrackLine
          color={colors.series[selectedIndex]}
          isDashed
          points={getEllipseOutline(selected.summary.ellipse)}
          width={2}
        />
      ) : null}
      {variants.map(({ track }, index) => (
        <Fragment key={PROFILE_LETTERS[index]}>
          <TrackLine
            color={colors.background}
            points={track}
            width={index === selectedIndex ? 8 : 6}
          />
          <TrackLine
            color={colors.series[index]}
            points={track}
            testID="compared-track"
            width={index === selectedIndex ? 5 : 3}
          />
        </Fragment>
      ))}
      <ProfileMarkers
        landings={variants.map(({ landing }) => landing)}
        onSelect={setChosenIndex}
        selectedIndex={selectedIndex}
      />
    </ToolMap>
  );
}

export function CompareScreen(): ReactNode {
  return (
    <PlanToolGate
      description={compareText.description}
      icon="chart-multiline"
      renderTool={(props) => <Comparison {...props} />}
      title={compareText.title}
    />
  );
}
