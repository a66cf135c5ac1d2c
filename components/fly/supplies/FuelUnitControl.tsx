import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { FuelUnit, SupplyUnit } from "@/domain/consumables/supplyUnits";
import { supplyText } from "@/i18n/supplies";

const UNIT_OPTIONS = (["kg", "lb", "L", "gal", "%"] as const).map((value) => ({
  label: supplyText.entry.units[value],
  value,
}));

interface FuelUnitControlProps {
  onChange: (unit: FuelUnit) => void;
  unit: SupplyUnit;
}

export function FuelUnitControl({ onChange, unit }: FuelUnitControlProps): ReactNode {
  return (
    <SegmentedControl
      label={supplyText.entry.unit}
      onChange={onChange}
      options={UNIT_OPTIONS}
      value={UNIT_OPTIONS.find(({ value }) => value === unit)?.value ?? null}
    />
  );
}
