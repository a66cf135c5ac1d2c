import { Formik } from "formik";
import type { ReactNode } from "react";
import { object, string } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { NumberField } from "@/components/forms/TextField";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { ZoneRule } from "@/domain/overlays/overlay";
import { convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";
import { useFormatter } from "@/hooks/useFormatter";
import { commonText } from "@/i18n/common";
import { formatInputNumber } from "@/i18n/formatter";
import { overlayText } from "@/i18n/overlays";
import { ZoneClassPicker } from "./ZoneClassPicker";

const MAX_FLOOR_M = 20_000;
const DATUM_OPTIONS = (["agl", "msl"] as const).map((value) => ({
  label: overlayText.zone.datums[value],
  value,
}));

interface ZoneRuleFormProps {
  /** Rejects when the rule cannot be saved. */
  onSave: (rule: ZoneRule) => Promise<void>;
  rule: ZoneRule;
}

export function ZoneRuleForm({ onSave, rule }: ZoneRuleFormProps): ReactNode {
  const unit = useFormatter().units.altitude;
  const floorSchema = createNumberSchema({
    isCoarse: true,
    max: convertFromBaseUnit(MAX_FLOOR_M, unit),
    min: 1,
    unit,
  });
  const initialValues = {
    datum: rule.floor.datum,
    floor: formatInputNumber(convertFromBaseUnit(rule.floor.altitudeM, unit), 0),
    zoneClass: rule.zoneClass,
  };

  function createRule({ datum, floor, zoneClass }: typeof initialValues): ZoneRule {
    // The field shows a rounded figure, which must not replace the exact one unless it was edited.
    const isFloorEdited = zoneClass === "noOverflight" && floor !== initialValues.floor;
    const altitudeM = isFloorEdited
      ? convertToBaseUnit(floorSchema.cast(floor), unit)
      : rule.floor.altitudeM;
    return { floor: { altitudeM, datum }, zoneClass };
  }

  return (
    <Formik
      initialValues={initialValues}
      onSubmit={(values, { setStatus }) =>
        onSave(createRule(values)).catch(() => setStatus(overlayText.saveFailed))
      }
      validationSchema={object({
        floor: string().when("zoneClass", ([zoneClass], schema) =>
          zoneClass === "noOverflight" ? floorSchema : schema
        ),
      })}
    >
      {({ setFieldValue, status, values }) => (
        <>
          <ZoneClassPicker
            onChange={(zoneClass) => setFieldValue("zoneClass", zoneClass)}
            value={values.zoneClass}
          />
          {values.zoneClass === "noOverflight" ? (
            <>
              <NumberField label={overlayText.zone.floor} name="floor" unit={unit} />
              <SegmentedControl
                label={overlayText.zone.datum}
                onChange={(datum) => setFieldValue("datum", datum)}
                options={DATUM_OPTIONS}
                value={values.datum}
              />
            </>
          ) : null}
          {status ? <Notice body={status} tone="error" /> : null}
          <SubmitButton label={commonText.save} />
        </>
      )}
    </Formik>
  );
}
