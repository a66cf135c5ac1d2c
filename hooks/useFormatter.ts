import { useMemo } from "react";
import { getDisplayUnits } from "@/domain/units/units";
import { createFormatter, type Formatter } from "@/i18n/formatter";
import { usePreferencesStore } from "@/store/usePreferencesStore";

export function useFormatter(): Formatter {
  const unitSystem = usePreferencesStore((state) => state.unitSystem);
  const altitudeUnit = usePreferencesStore((state) => state.altitudeUnit);
  const speedUnit = usePreferencesStore((state) => state.speedUnit);
  return useMemo(
    () => createFormatter(getDisplayUnits({ altitudeUnit, speedUnit, unitSystem })),
    [altitudeUnit, speedUnit, unitSystem]
  );
}
