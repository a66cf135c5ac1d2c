import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { windsText } from "@/i18n/winds";
import { setDirectionSense, useWindPreferencesStore } from "@/store/useWindPreferencesStore";

export const SENSE_OPTIONS = [
  { label: windsText.sense.from, value: "from" },
  { label: windsText.sense.to, value: "to" },
] as const;

/** Chooses how directions are quoted. Arrows and predictions do not change with it. */
export function SenseControl(): ReactNode {
  const sense = useWindPreferencesStore((state) => state.directionSense);
  return (
    <SegmentedControl
      label={windsText.layers.sense}
      onChange={setDirectionSense}
      options={SENSE_OPTIONS}
      value={sense}
    />
  );
}
