import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stacks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import {
  convertToHeightSteps,
  MAX_ALTERNATIVE_COUNT,
  suggestProfile,
} from "@/domain/solvers/comparison";
import { useAlternatives, useToolHeights } from "@/hooks/usePlanToolSettings";
import { commonText } from "@/i18n/common";
import { compareText } from "@/i18n/planTools";
import { showToast } from "@/store/useFeedbackStore";
import { setAlternatives } from "@/store/usePlanToolsStore";
import { PROFILE_LETTERS } from "./profileNames";

interface ProfileActionsProps {
  onSelect: (index: number) => void;
  plan: FlightPlan;
  /** 0 is the plan's own profile. */
  selectedIndex: number;
}

/** Edits or removes the selected profile, or adds one. */
export function ProfileActions({ onSelect, plan, selectedIndex }: ProfileActionsProps): ReactNode {
  const alternatives = useAlternatives();
  const suggestedHeightsM = useToolHeights().alternatives;
  const letter = PROFILE_LETTERS[selectedIndex];

  function editProfile(): void {
    router.push(
      selectedIndex === 0
        ? "/plan/steps"
        : { params: { index: selectedIndex - 1 }, pathname: "/plan/alternative" }
    );
  }

  function addProfile(): void {
    const ownSteps = convertToHeightSteps(plan.altitudeSteps, plan);
    setAlternatives([
      ...alternatives,
      suggestProfile([ownSteps, ...alternatives], suggestedHeightsM),
    ]);
    onSelect(alternatives.length + 1);
  }

  function removeProfile(): void {
    setAlternatives(alternatives.filter((_, index) => index !== selectedIndex - 1));
    onSelect(0);
    showToast(compareText.removed(letter), {
      label: commonText.undo,
      onPress: () => setAlternatives(alternatives),
    });
  }

  return (
    <Row gap="sm" isWrapping>
      <Button
        icon="pencil-outline"
        label={compareText.edit(letter)}
        onPress={editProfile}
        style={styles.action}
        variant="tonal"
      />
      {alternatives.length < MAX_ALTERNATIVE_COUNT ? (
        <Button
          icon="plus"
          label={compareText.add}
          onPress={addProfile}
          style={styles.action}
          variant="tonal"
        />
      ) : null}
      {selectedIndex > 0 ? (
        <IconButton
          color="secondaryText"
          icon="trash-can-outline"
          label={compareText.remove(letter)}
          onPress={removeProfile}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
