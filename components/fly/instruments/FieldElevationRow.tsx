import { Formik } from "formik";
import { type ReactNode, useState } from "react";
import { object } from "yup";
import { createNumberSchema } from "@/components/forms/numberSchema";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { NumberField } from "@/components/forms/TextField";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Column } from "@/components/ui/Stacks";
import { isPreciseElevation } from "@/domain/terrain/terrain";
import { convertFromBaseUnit, convertToBaseUnit } from "@/domain/units/units";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { formatInputNumber } from "@/i18n/formatter";
import { setFieldElevation } from "@/store/recording/flightActions";
import { useRecordingStore } from "@/store/useRecordingStore";

const text = flyText.fieldElevation;
/** GPS is never this far off, so a larger correction is a typing error or the wrong unit. */
const MAX_CORRECTION_M = 150;

function FieldElevationForm({
  gpsAltitudeM,
  onDone,
}: {
  gpsAltitudeM: number;
  onDone: () => void;
}): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const ground = useRecordingStore((state) => state.ground);
  const mapElevationM = ground && isPreciseElevation(ground) ? ground.elevationM : null;
  const unit = format.units.altitude;
  const schema = object({
    elevation: createNumberSchema({
      isCoarse: true,
      max: convertFromBaseUnit(gpsAltitudeM + MAX_CORRECTION_M, unit),
      min: convertFromBaseUnit(gpsAltitudeM - MAX_CORRECTION_M, unit),
      unit,
    }),
  });

  async function handleSubmit(values: { elevation: string }): Promise<void> {
    await setFieldElevation(services, convertToBaseUnit(schema.cast(values).elevation, unit));
    onDone();
  }

  const gpsHint = text.gpsValue(format.altitude(gpsAltitudeM).text);
  return (
    <Formik
      initialValues={{
        elevation: formatInputNumber(convertFromBaseUnit(mapElevationM ?? gpsAltitudeM, unit), 0),
      }}
      onSubmit={handleSubmit}
      validationSchema={schema}
    >
      <Column>
        <NumberField
          hint={
            mapElevationM === null
              ? gpsHint
              : `${gpsHint} ${text.mapValue(format.altitude(mapElevationM).text)}`
          }
          isSigned
          label={text.label}
          name="elevation"
          unit={unit}
        />
        <SubmitButton label={text.submit} />
      </Column>
    </Formik>
  );
}

export function FieldElevationRow({ offsetM }: { offsetM: number }): ReactNode {
  const format = useFormatter();
  const altitudeM = useRecordingStore((state) => state.reading?.altM ?? null);
  const [isOpen, setIsOpen] = useState(false);
  if (altitudeM === null) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="altimeter"
          onPress={() => setIsOpen(true)}
          subtitle={offsetM === 0 ? text.hint : text.applied(format.altitude(offsetM).text)}
          title={text.title}
        />
      </ListGroup>
      <ModalSheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={text.title}>
        <FieldElevationForm gpsAltitudeM={altitudeM - offsetM} onDone={() => setIsOpen(false)} />
      </ModalSheet>
    </>
  );
}
