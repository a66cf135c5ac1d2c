import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { reverseDirection } from "@/domain/geo/angles";
import type { DisplayUnits } from "@/domain/units/units";
import { getDeclinationDeg } from "@/domain/wind/conventions";
import type { WindObservation } from "@/domain/wind/observation";
import { getTableHeightsM } from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { useSaveObservation } from "@/hooks/useSaveObservation";
import { useServices } from "@/hooks/useServices";
import type { WindContext } from "@/hooks/useWindContext";
import { windEntryText } from "@/i18n/windEntry";
import { describeWindPlace } from "@/i18n/winds";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { WindContextGate } from "../WindContextGate";
import { ConventionControls } from "./ConventionControls";
import { SoundingRows } from "./SoundingRows";
import {
  convertSoundingValues,
  createSoundingValues,
  type SoundingValues,
  soundingSchema,
} from "./soundingValues";

type TypedKind = "sounding" | "reading";

interface SoundingFormProps {
  context: WindContext;
  editedSounding?: WindObservation;
  kind: TypedKind;
}

function getInitialValues(
  { context, editedSounding, kind }: SoundingFormProps,
  units: DisplayUnits
): SoundingValues {
  if (kind === "reading") {
    // In flight, the GPS track and ground speed are the wind.
    const { altM, groundSpeedMs, headingDeg } = context.flightReading ?? {};
    const directionDeg = typeof headingDeg === "number" ? reverseDirection(headingDeg) : undefined;
    const level = { altitudeM: altM, directionDeg, speedMs: groundSpeedMs ?? undefined };
    return createSoundingValues([level], units, { altitudeReference: "msl", directionSense: "to" });
  }
  const { directionSense } = useWindPreferencesStore.getState();
  if (editedSounding) {
    const { groundM } = context.site;
    const isAgl = editedSounding.groundM === groundM;
    const editedLevels = editedSounding.layers.map((layer) => ({
      ...layer,
      altitudeM: layer.altitudeM - (isAgl ? groundM : 0),
    }));
    return createSoundingValues(editedLevels, units, {
      altitudeReference: isAgl ? "agl" : "msl",
      directionSense,
    });
  }
  const levels = getTableHeightsM(units.altitude, false)
    .filter((_, index) => index % 2 === 0)
    .map((altitudeM) => ({ altitudeM }));
  return createSoundingValues(levels, units, { altitudeReference: "agl", directionSense });
}

function SoundingForm(props: SoundingFormProps): ReactNode {
  const { context, editedSounding, kind } = props;
  const { site } = context;
  const { clock } = useServices();
  const format = useFormatter();
  const [initialValues] = useState(() => getInitialValues(props, format.units));
  const [declinationDeg] = useState(() => getDeclinationDeg(site, clock.getTime()));
  const form = useFormik({
    initialValues,
    onSubmit: submitSounding,
    validationSchema: soundingSchema,
  });
  // Read apart from `form`, so that a keystroke does not render the controls again.
  const {
    setFieldValue,
    values: { conventions },
  } = form;
  const saveAndClose = useSaveObservation(form.values.rows !== initialValues.rows);

  function submitSounding(values: SoundingValues): void {
    // A correction does not make a sounding newer.
    const observedAt = editedSounding?.observedAt ?? clock.getTime();
    const layers = convertSoundingValues(values, site.groundM, declinationDeg).map((level) => ({
      ...level,
      source: kind === "sounding" ? ("manual" as const) : ("measured" as const),
      validAt: observedAt,
    }));
    const groundM = values.conventions.altitudeReference === "agl" ? site.groundM : undefined;
    saveAndClose({ groundM, id: editedSounding?.id, kind, layers, observedAt, position: site });
  }

  const { hint, save, title } = windEntryText[kind];
  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={save} />} kind="modal" title={title}>
        <ConventionControls
          declinationDeg={declinationDeg}
          onChange={(changes) => setFieldValue("conventions", { ...conventions, ...changes })}
          values={conventions}
        />
        <SoundingRows />
        <AppText color="secondaryText" variant="caption">
          {hint} {describeWindPlace(context, format)}.
        </AppText>
      </Screen>
    </FormikProvider>
  );
}

/** Takes typed winds: a sounding, which `id` can name for editing, or in-flight readings. */
export function SoundingScreen({ id, kind }: { id?: string; kind: TypedKind }): ReactNode {
  const editedSounding = useWindObservationStore((state) =>
    state.observations.find(
      (observation) => observation.id === id && observation.kind === "sounding"
    )
  );
  return (
    <WindContextGate
      isMeasurement={kind === "reading"}
      kind="modal"
      title={windEntryText[kind].title}
    >
      {(context) => <SoundingForm context={context} editedSounding={editedSounding} kind={kind} />}
    </WindContextGate>
  );
}
