import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { FieldRow } from "@/components/forms/FieldRow";
import { NumberField, TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import type { BalloonType } from "@/domain/balloon/balloonProfile";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import { balloonText } from "@/i18n/balloons";
import { FuelFields } from "./FuelFields";
import type { ProfileFormValues } from "./profileFormValues";
import { changeVolumeUnit } from "./profileUnits";

const MAX_NAME_LENGTH = 60;
const text = balloonText.form;
const TYPE_OPTIONS = (["hotAir", "gas"] as const).map((value) => ({
  label: balloonText.types[value],
  value,
}));
const GAS_OPTIONS = (["hydrogen", "helium"] as const).map((value) => ({
  label: balloonText.gasTypes[value],
  value,
}));

const VOLUME_OPTIONS = (["m³", "ft³"] as const).map((value) => ({ label: value, value }));

/** Makers state volumes in either unit, whatever units the pilot flies in. */
function VolumeField(): ReactNode {
  const { setValues, values } = useFormikContext<ProfileFormValues>();
  return (
    <FieldRow weights={[3, 2]}>
      <NumberField label={text.envelopeVolume} name="envelopeVolume" unit={values.volumeUnit} />
      <Column gap="xs">
        <AppText aria-hidden color="secondaryText" variant="captionStrong">
          {text.volumeUnit}
        </AppText>
        <SegmentedControl
          label={text.volumeUnit}
          onChange={(unit) => setValues(changeVolumeUnit(values, unit))}
          options={VOLUME_OPTIONS}
          value={values.volumeUnit}
        />
      </Column>
    </FieldRow>
  );
}

function GasFields(): ReactNode {
  const { units } = useFormatter();
  const { setFieldValue, values } = useFormikContext<ProfileFormValues>();
  return (
    <Section title={text.gas}>
      <SegmentedControl
        label={text.gasType}
        onChange={(gasType) => setFieldValue("gasType", gasType)}
        options={GAS_OPTIONS}
        value={values.gasType}
      />
      <NumberField
        hint={text.gasVolumeHint}
        label={text.gasVolume}
        name="gasVolume"
        unit={values.volumeUnit}
      />
      <NumberField label={text.ballast} name="ballast" unit={units.mass} />
    </Section>
  );
}

export function ProfileFields(): ReactNode {
  const { units } = useFormatter();
  const { requirePremium } = usePremium();
  const { setFieldValue, values } = useFormikContext<ProfileFormValues>();

  function changeType(type: BalloonType): void {
    if (type === "gas") {
      requirePremium("gas", () => setFieldValue("type", type));
    } else {
      setFieldValue("type", type);
    }
  }

  return (
    <>
      <SegmentedControl
        label={text.type}
        onChange={changeType}
        options={TYPE_OPTIONS}
        value={values.type}
      />
      <TextField
        autoCapitalize="words"
        label={text.name}
        maxLength={MAX_NAME_LENGTH}
        name="name"
        placeholder={text.namePlaceholder}
      />
      <VolumeField />
      {values.type === "gas" ? <GasFields /> : <FuelFields />}
      <Section footnote={text.massesHint} title={text.masses}>
        <NumberField
          hint={text.emptyMassHint[values.type]}
          label={text.emptyMass}
          name="emptyMass"
          unit={units.mass}
        />
        <NumberField label={text.maxTakeoffMass} name="maxTakeoffMass" unit={units.mass} />
        {values.type === "hotAir" ? (
          <NumberField
            label={text.envelopeTemperature}
            name="envelopeTemperature"
            unit={units.temperature}
          />
        ) : null}
      </Section>
      <Section title={text.limits}>
        <FieldRow>
          <NumberField label={text.climbRate} name="climbRate" unit={units.verticalSpeed} />
          <NumberField label={text.descentRate} name="descentRate" unit={units.verticalSpeed} />
        </FieldRow>
        <FieldRow>
          <NumberField label={text.surfaceWindLimit} name="surfaceWindLimit" unit={units.speed} />
          <NumberField label={text.reserve} name="reserve" unit="min" />
        </FieldRow>
      </Section>
    </>
  );
}
