import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { object } from "yup";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { coordinatesSchema } from "@/components/plan/launch/launchForm";
import { IconButton } from "@/components/ui/IconButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Fill, Row } from "@/components/ui/Stacks";
import { formatCoordinates, parseCoordinates } from "@/domain/geo/coordinates";
import type { LatLon } from "@/domain/geo/position";
import { launchText } from "@/i18n/plan";
import { targetText } from "@/i18n/planTools";

/** `steps` finds the altitudes from the launch point; `launch` finds the launch points. */
export type TargetMode = "steps" | "launch";

export interface TargetChoice {
  mode: TargetMode;
  onModeChange: (mode: TargetMode) => void;
  onTargetChange: (target: LatLon) => void;
  target: LatLon | null;
}

const SCHEMA = object({ coordinates: coordinatesSchema });
const MODE_OPTIONS = (["steps", "launch"] as const).map((value) => ({
  label: targetText.modes[value],
  value,
}));

function TargetForm({
  onSubmit,
  target,
}: {
  onSubmit: (target: LatLon) => void;
  target: LatLon | null;
}): ReactNode {
  const form = useFormik({
    initialValues: { coordinates: target ? formatCoordinates(target) : "" },
    onSubmit: ({ coordinates }) => {
      const result = parseCoordinates(coordinates);
      if (result.kind === "position") {
        onSubmit(result.position);
      }
    },
    validationSchema: SCHEMA,
  });
  return (
    <FormikProvider value={form}>
      <TextField
        autoCorrect={false}
        hint={launchText.coordinatesHint}
        label={launchText.coordinates}
        name="coordinates"
        onSubmitEditing={form.submitForm}
        selectTextOnFocus
      />
      <SubmitButton label={targetText.typeSubmit} />
    </FormikProvider>
  );
}

/** Chooses what to find, and offers typing the target in place of a tap on the map. */
export function TargetControls({
  mode,
  onModeChange,
  onTargetChange,
  target,
}: TargetChoice): ReactNode {
  const [isTyping, setIsTyping] = useState(false);

  function submitTarget(position: LatLon): void {
    setIsTyping(false);
    onTargetChange(position);
  }

  return (
    <Row gap="xs">
      <Fill>
        <SegmentedControl
          label={targetText.mode}
          onChange={onModeChange}
          options={MODE_OPTIONS}
          value={mode}
        />
      </Fill>
      <IconButton
        color="primary"
        icon="keyboard-outline"
        label={targetText.type}
        onPress={() => setIsTyping(true)}
      />
      <ModalSheet isVisible={isTyping} onClose={() => setIsTyping(false)} title={targetText.marker}>
        <TargetForm onSubmit={submitTarget} target={target} />
      </ModalSheet>
    </Row>
  );
}
